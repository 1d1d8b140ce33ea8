import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemedView } from '@/components/ui/ThemedView';
import { useServices } from '@/contexts/services';
import { ColorSchemeContext } from '@/contexts/theme';
import { useSetting } from '@/hooks/useSettings';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeAppearance } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemedView>{children}</ThemedView>
    </ColorSchemeContext>
  );
}
