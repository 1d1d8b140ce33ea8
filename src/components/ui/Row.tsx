import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Switch, type SwitchProps } from './Switch';
import { Text, type Tone } from './Text';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-[58px] flex-row items-center gap-3 py-2.5';

interface RowProps {
  title: string;
  icon: IconName;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Replaces the chevron of a row with `onPress`. Null leaves the end of the row empty. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Row(props: RowProps): ReactNode {
  const {
    title,
    icon,
    subtitle,
    subtitleTone = 'secondary',
    trailing,
    onPress,
    isDestructive,
    isDisabled,
  } = props;
  const content = (
    <>
      <IconTile icon={icon} isDestructive={isDestructive} />
      <View className="flex-1">
        <Text variant="label" tone={isDestructive ? 'critical' : 'primary'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? (subtitle ? `${title}, ${subtitle}` : title)}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={ROW_CLASSES}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Touchable>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'icon' | 'subtitle'> & Omit<SwitchProps, 'accessibilityLabel'>;

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const toggle = <Switch accessibilityLabel={rowProps.title} value={value} onValueChange={onValueChange} />;
  return <Row {...rowProps} trailing={<View>{toggle}</View>} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card className="px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-stroke" />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
