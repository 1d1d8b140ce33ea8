import type { ReactNode } from 'react';

import { getSelectionClasses } from './Chip';
import { playHaptic } from './haptics';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionCardProps extends Pick<TouchableProps, 'accessibilityLabel' | 'className' | 'children'> {
  isSelected: boolean;
  onSelect(): void;
}

/** One of several mutually exclusive cards. */
export function OptionCard({ isSelected, onSelect, className = '', ...props }: OptionCardProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      className={`rounded-button ${getSelectionClasses(isSelected)} ${className}`}
      {...props}
    />
  );
}
