import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { readAppConfig } from '@/adapters/appConfig';
import { createStoreBilling } from '@/adapters/billing/storeBilling';
import type { StoreBillingModule } from '@/adapters/billing/storeBillingModule';
import { createDevicePorts } from '@/adapters/devicePorts';
import { createFaaNotamSource } from '@/adapters/faa/faaNotamSource';
import { createNativeComponents } from '@/components/nativeComponents';
import { type AppDependencies, startApp } from '@/startApp';

function createProductionDependencies(): AppDependencies {
  const config = readAppConfig();
  const devicePorts = createDevicePorts('clearway.db');
  const billingModule = requireNativeModule<StoreBillingModule>('StoreBilling');
  const storeName = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

  return {
    ports: {
      ...devicePorts,
      appVersion: config.appVersion,
      urls: config.urls,
      notamSource: createFaaNotamSource(config.notamApi, devicePorts.network),
      billing: createStoreBilling(billingModule, devicePorts.network, storeName),
    },
    components: createNativeComponents(config),
  };
}

startApp(createProductionDependencies());
