import type { AppConfig } from '@/adapters/appConfig';
import { createDevicePorts } from '@/adapters/devicePorts';
import { createNativeComponents } from '@/components/nativeComponents';

import type { DevPlatform } from './devPlatform';

export function createPhonePlatform(databaseName: string, config: AppConfig): DevPlatform {
  return { ports: createDevicePorts(databaseName), components: createNativeComponents(config) };
}
