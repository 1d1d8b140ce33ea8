import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/contexts/theme';

/** The spinner ends with the gesture: a refresh can take a minute, and BriefingStatus shows its progress. */
export function useRefreshControlProps(): RefreshControlProps {
  const { colors } = useTheme();
  return {
    refreshing: false,
    tintColor: colors.accent,
    colors: [colors.accent],
    progressBackgroundColor: colors.solid,
  };
}
