import type { NamedLocation } from '@/domain/location/location';
import { useSetting } from '@/hooks/useSettings';

/** The zone for the local times of `location`. Null for a FIR, and while the local time setting is off. */
export function useLocalTimeZone(location: NamedLocation): string | null {
  const showLocalTime = useSetting('showLocalTime');
  return showLocalTime && location.airport ? location.airport.timezone : null;
}
