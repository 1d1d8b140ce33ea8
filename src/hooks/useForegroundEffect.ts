import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount, each time the app returns to the foreground, and when `changeKey` changes. */
export function useForegroundEffect(effect: () => void, changeKey?: string): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runEffect();
    });
    return () => subscription.remove();
  }, [changeKey]);
}
