import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';

/** Calls `startRefresh` on mount, on return to the foreground, and when the connection returns. */
export function useRefreshTrigger(startRefresh: () => unknown): void {
  const { network } = useServices();

  function startInForeground(): void {
    // iOS mounts the UI for a background task too, and that task orders its own requests.
    if (AppState.currentState !== 'background') startRefresh();
  }

  const handleNetworkChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) startInForeground();
  });
  useForegroundEffect(startInForeground);
  useEffect(() => network.addChangeListener((isOnline) => handleNetworkChange(isOnline)), [network]);
}
