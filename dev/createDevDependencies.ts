import { Platform } from 'react-native';

import type { AppConfig } from '@/adapters/appConfig';
import { createFaaNotamSource } from '@/adapters/faa/faaNotamSource';
import { parseFeature } from '@/adapters/faa/parseFeature';
import type { AppDependencies } from '@/startApp';

import type { DevPlatform } from './devPlatform';
import { createAdjustableClock } from './fakes/adjustableClock';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeNotamSource } from './fakes/fakeNotamSource';
import { createFakeNotifier } from './fakes/fakeNotifier';
import { createFaultyDatabase } from './fakes/faultyDatabase';
import { createRecordingNotifier } from './fakes/recordingNotifier';
import { createSwitchableNetwork } from './fakes/switchableNetwork';
import { parseLaunchOptions } from './launchOptions';
import { createDevOverlay } from './panel/createDevOverlay';
import { createSampleDownloadPorts } from './sampleDownload';
import { createSampleFeatures } from './samples/sampleFeatures';

export function createDevDependencies(platform: DevPlatform, config: AppConfig): AppDependencies {
  const isPreview = Platform.OS === 'web';
  const apiUrl = config.notamApi.baseUrl;
  const options = parseLaunchOptions(
    isPreview ? window.location.search : '',
    process.env.EXPO_PUBLIC_DEV_START_TIME,
  );

  const clock = createAdjustableClock(platform.ports.clock);
  if (options.now !== undefined) clock.setNow(options.now);

  const billing = createFakeBilling(clock);
  billing.setState({ subscription: options.subscription, availability: options.store });

  const { openDatabaseConnection, setDatabaseFault } = createFaultyDatabase(
    platform.ports.openDatabaseConnection,
  );
  if (options.database === 'broken') setDatabaseFault('broken');

  const network = createSwitchableNetwork(platform.ports.network);
  const sampleSource = createFakeNotamSource(network, (sourceCode) =>
    createSampleFeatures(sourceCode, clock.getNow()).map(parseFeature),
  );
  const notifier = platform.ports.notifier
    ? createRecordingNotifier(platform.ports.notifier, clock)
    : createFakeNotifier(clock, options.permission);

  return {
    ports: {
      ...platform.ports,
      ...createSampleDownloadPorts(platform, config),
      appVersion: config.appVersion,
      openDatabaseConnection,
      clock,
      network,
      billing,
      notifier,
      notamSource: apiUrl ? createFaaNotamSource(config.notamApi, network) : sampleSource,
    },
    components: platform.components,
    Overlay: createDevOverlay(
      { clock, network, billing, notifier, notamSource: sampleSource, setDatabaseFault },
      options,
      { isPreview, apiUrl },
    ),
  };
}
