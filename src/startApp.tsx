import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Ports } from '@/ports/ports';
import { startServices } from '@/services/startServices';

import { App, type AppProps } from './App';

export interface AppDependencies extends Omit<AppProps, 'getServiceContext'> {
  ports: Ports;
}

/** Must be called while the entry point is evaluated. */
export function startApp({ ports, ...appProps }: AppDependencies): void {
  void SplashScreen.preventAutoHideAsync();
  const getServiceContext = startServices(ports);
  registerRootComponent(() => <App getServiceContext={getServiceContext} {...appProps} />);
}
