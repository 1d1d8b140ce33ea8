import type { NetworkStatus } from '@/ports/device';

import { createListenerSet } from './listenerSet';

export interface SwitchableNetwork extends NetworkStatus {
  setAirplaneMode(isEnabled: boolean): void;
}

const ALWAYS_ONLINE: NetworkStatus = { isOnline: async () => true, addChangeListener: () => () => {} };

export function createSwitchableNetwork(baseNetwork = ALWAYS_ONLINE): SwitchableNetwork {
  const { addListener, emitEvent } = createListenerSet<boolean>();
  let isAirplaneMode = false;
  baseNetwork.addChangeListener((isOnline) => emitEvent(isOnline && !isAirplaneMode));

  return {
    isOnline: async () => !isAirplaneMode && (await baseNetwork.isOnline()),
    addChangeListener: addListener,
    setAirplaneMode(isEnabled) {
      isAirplaneMode = isEnabled;
      emitEvent(!isEnabled);
    },
  };
}
