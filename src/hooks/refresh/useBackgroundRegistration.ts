import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { showToast } from '@/hooks/showToast';
import { useSetting } from '@/hooks/useSettings';

/** Keeps the system's background task in line with the switch and the interval in Settings. */
export function useBackgroundRegistration(): void {
  const { backgroundScheduler } = useServices();
  const isEnabled = useSetting('backgroundRefresh');
  const intervalMinutes = useSetting('refreshMinutes');

  useEffect(() => {
    if (isEnabled) {
      backgroundScheduler
        .registerTask(intervalMinutes)
        .catch(() => showToast("Background refresh isn't available. Check your device's settings.", 'error'));
    } else {
      // The task checks the switch itself, so one that stays registered does nothing.
      backgroundScheduler.unregisterTask().catch(noop);
    }
  }, [backgroundScheduler, isEnabled, intervalMinutes]);
}
