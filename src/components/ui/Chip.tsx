import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Sets `label` in the monospaced font. */
  isCode?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
}

export function getSelectionClasses(isSelected: boolean): string {
  return isSelected ? 'border border-accent bg-accent-soft' : 'border border-stroke bg-surface';
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, role = 'button', isSelected = false, isCode, icon, trailingIcon, count } = props;
  const tone = isSelected ? 'accent' : 'primary';
  const spacingClasses = trailingIcon ? 'gap-1 pl-3.5 pr-2.5' : 'gap-1.5 px-3';

  return (
    <Touchable
      role={role}
      accessibilityLabel={props.accessibilityLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      hitSlop={3}
      className={`min-h-[38px] min-w-12 max-w-full flex-row justify-center items-center rounded-full py-1 ${spacingClasses} ${getSelectionClasses(isSelected)}`}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant={isCode ? 'codeBold' : 'control'} tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" tone="secondary">
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
