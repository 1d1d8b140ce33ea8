import type { ReactNode } from 'react';

import { RADII, SHADOWS } from '@/constants/tokens';

import { Glass } from './Glass';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  /** `floating` is for use over the map, and `plain` inside a card. */
  variant?: 'surface' | 'primary' | 'floating' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, accessibilityLabel, onPress, variant = 'surface', tone = 'accent', isDisabled } = props;
  const isPrimary = variant === 'primary';
  const surfaceClasses = variant === 'surface' ? 'border border-stroke bg-surface' : '';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-control ${surfaceClasses}`}
      style={isPrimary ? { boxShadow: SHADOWS.brand } : undefined}
    >
      {isPrimary && <Gradient name="violet" borderRadius={RADII.control} />}
      {variant === 'floating' && <Glass borderRadius={RADII.control} className="absolute inset-0" />}
      <Icon name={icon} size={22} tone={isPrimary ? 'inverse' : tone} />
    </Touchable>
  );
}
