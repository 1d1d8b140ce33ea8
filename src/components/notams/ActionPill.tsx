import type { ReactNode } from 'react';

import { Glass } from '@/components/ui/Glass';
import { Icon, type IconName } from '@/components/ui/Icon';
import { FloatingBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';

export interface PillAction {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

/** A row of actions that floats over the bottom of a screen. */
export function ActionPill({ actions }: { actions: PillAction[] }): ReactNode {
  const layoutClasses = useIsNarrow() ? 'min-w-[72px] py-1' : 'flex-row gap-1.5';
  return (
    <FloatingBar>
      <Glass borderRadius={RADII.sheet} className="max-w-full flex-row p-1">
        {actions.map(({ label, icon, onPress, accessibilityLabel, isPrimary, isDisabled }, index) => (
          <Touchable
            key={index}
            accessibilityLabel={accessibilityLabel ?? label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-12 shrink items-center justify-center rounded-full ${layoutClasses} ${isPrimary ? 'bg-brand px-5' : 'px-3'}`}
          >
            <Icon name={icon} size={19} tone={isPrimary ? 'inverse' : 'accent'} />
            <Text
              variant="control"
              tone={isPrimary ? 'inverse' : 'primary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="shrink"
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Glass>
    </FloatingBar>
  );
}
