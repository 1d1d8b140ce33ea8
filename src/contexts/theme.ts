import { createContext, useContext } from 'react';

import { type ColorName, COLORS, type ColorScheme } from '@/constants/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { scheme: ColorScheme; colors: Record<ColorName, string> } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
