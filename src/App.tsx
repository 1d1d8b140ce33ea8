import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { Startup } from '@/components/app/Startup';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { type PlatformComponents, PlatformComponentsContext } from '@/components/platformComponents';
import { ThemedView } from '@/components/ui/ThemedView';
import { ToastHost } from '@/components/ui/ToastHost';
import { createQueryClient } from '@/hooks/queryClient';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { ServiceContext } from '@/services/serviceContext';

import './global.css';

export interface AppProps {
  getServiceContext(): Promise<ServiceContext>;
  components: PlatformComponents;
  /** Rendered above every screen, with access to the services. */
  Overlay?: ComponentType;
}

export function App({ getServiceContext, components, Overlay }: AppProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <PlatformComponentsContext value={components}>
            <ThemedView>
              <Startup getServiceContext={getServiceContext}>
                <ThemeProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  {Overlay && <Overlay />}
                  <ToastHost />
                </ThemeProvider>
              </Startup>
            </ThemedView>
          </PlatformComponentsContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
