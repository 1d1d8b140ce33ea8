import type { PlatformComponents } from '@/components/platformComponents';
import type { DevicePorts } from '@/ports/ports';

/** What differs between a phone and the browser preview. */
export interface DevPlatform {
  /** The browser has no notifier. */
  ports: Omit<DevicePorts, 'notifier'> & Partial<Pick<DevicePorts, 'notifier'>>;
  components: PlatformComponents;
}
