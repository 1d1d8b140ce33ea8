import type { PlatformComponents } from '@/components/platformComponents';
import type { DevicePorts } from '@/ports/ports';

/** What differs between a phone and the browser preview. */
export interface DevPlatform {
  ports: DevicePorts;
  components: PlatformComponents;
}
