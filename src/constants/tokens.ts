/** The design tokens. tailwind.config.js turns them into class names; `useTheme` exposes them as values. */

const DARK_COLORS = {
  background: '#0a0a14',
  surface: 'rgba(255, 255, 255, 0.05)',
  /** An opaque surface, for sheets and for rows that cover other content. */
  solid: '#15151f',
  /** The tint of floating controls. It is nearly opaque because Android draws no blur behind it. */
  glass: 'rgba(21, 21, 31, 0.9)',
  /** Under `inverse` text. It differs from every surface that a toast can cover. */
  toast: '#3b3558',
  stroke: 'rgba(255, 255, 255, 0.12)',
  track: 'rgba(255, 255, 255, 0.1)',
  switchTrack: '#4b5064',
  scrim: 'rgba(0, 0, 0, 0.6)',
  primary: '#f1f5f9',
  secondary: '#a8b5c7',
  inverse: '#ffffff',
  brand: '#7c3aed',
  accent: '#b39dfb',
  accentSoft: 'rgba(139, 92, 246, 0.18)',
  critical: '#fca5a5',
  criticalSoft: 'rgba(239, 68, 68, 0.16)',
  caution: '#fcd34d',
  cautionSoft: 'rgba(245, 158, 11, 0.15)',
  live: '#34d399',
  liveSoft: 'rgba(16, 185, 129, 0.15)',
  violetGlow: '#2e1c57',
  blueGlow: '#101f3d',
};

export type ColorName = keyof typeof DARK_COLORS;
export type ColorScheme = 'dark' | 'light';

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#f5f7ff',
  surface: 'rgba(255, 255, 255, 0.85)',
  solid: '#fcfcff',
  glass: 'rgba(255, 255, 255, 0.93)',
  toast: '#262143',
  stroke: 'rgba(15, 23, 42, 0.1)',
  track: 'rgba(15, 23, 42, 0.08)',
  switchTrack: '#a8b1c2',
  scrim: 'rgba(15, 23, 42, 0.4)',
  primary: '#0f172a',
  secondary: '#475569',
  inverse: '#ffffff',
  brand: '#7c3aed',
  accent: '#6825d1',
  accentSoft: 'rgba(139, 92, 246, 0.14)',
  critical: '#a91616',
  criticalSoft: 'rgba(239, 68, 68, 0.12)',
  caution: '#8a3b0c',
  cautionSoft: 'rgba(245, 158, 11, 0.17)',
  live: '#036247',
  liveSoft: 'rgba(16, 185, 129, 0.15)',
  violetGlow: '#ddd2fd',
  blueGlow: '#d9e6fd',
};

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

/** Top-left and bottom-right stops. The last three are the NOTAM severities. */
export const GRADIENTS = {
  button: ['#7c3aed', '#6d28d9'],
  violet: ['#8b5cf6', '#6d28d9'],
  blue: ['#60a5fa', '#2563eb'],
  teal: ['#06b6d4', '#0e7490'],
  pink: ['#ec4899', '#be185d'],
  critical: ['#f87171', '#dc2626'],
  caution: ['#f59e0b', '#b45309'],
  information: ['#64748b', '#334155'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

/** Fills for bars, markers and map shapes in both schemes. Not for text. */
export const SEVERITY_COLORS = { critical: '#ef4444', caution: '#f59e0b', information: '#7c8ba1' } as const;

export const FONTS = {
  body: 'Quicksand_500Medium',
  label: 'Quicksand_600SemiBold',
  heading: 'Quicksand_700Bold',
  code: 'SpaceMono_400Regular',
  codeBold: 'SpaceMono_700Bold',
} as const;

export const RADII = { control: 14, input: 16, button: 20, card: 22, sheet: 28 } as const;

export const SHADOWS = {
  brand: '0 6px 20px rgba(124, 58, 237, 0.35)',
  floating: '0 8px 24px rgba(2, 6, 23, 0.25)',
} as const;

export const LAYOUT = { screenMargin: 20, columnWidth: 720, touchTarget: 44 } as const;

export const SOFT_SPRING = { type: 'spring', damping: 24, stiffness: 240, mass: 0.9 } as const;
