import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { RADII, SHADOWS } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'min-h-14 px-5', tone: 'inverse' },
  secondary: { classes: 'min-h-14 border border-stroke bg-surface px-5', tone: 'primary' },
  link: { classes: 'min-h-11 px-3', tone: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isDisabled, isBusy, className = '' } = props;
  const { colors } = useTheme();
  const { classes, tone } = VARIANTS[variant];
  const isPrimary = variant === 'primary';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 ${classes} ${className}`}
      style={isPrimary && !isDisabled ? { boxShadow: SHADOWS.brand } : undefined}
    >
      {isPrimary && <Gradient name="button" borderRadius={RADII.button} />}
      {isBusy ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="headline" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
