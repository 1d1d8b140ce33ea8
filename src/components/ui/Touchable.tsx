import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  accessibilityLabel: string;
}

/** The base of every control: requires a label, and shows its pressed and disabled states. */
export function Touchable({ className = '', role = 'button', ...props }: TouchableProps): ReactNode {
  const opacityClass = props.disabled ? 'opacity-50' : 'opacity-100';
  return <Pressable role={role} className={`${opacityClass} active:opacity-60 ${className}`} {...props} />;
}
