import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { DevicePorts } from '@/ports/ports';

import { backgroundScheduler } from './backgroundScheduler';
import { dialogs } from './dialogs';
import { fileDownloader } from './fileDownloader';
import { networkStatus } from './networkStatus';
import { createNotifier } from './notifier';
import { positionProvider } from './positionProvider';
import { shareSheet } from './shareSheet';
import { openSqliteConnection } from './sqliteConnection';
import { systemClock } from './systemClock';

export function createDevicePorts(databaseName: string): DevicePorts {
  return {
    createUuid: randomUUID,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    openDatabaseConnection: () => openSqliteConnection(databaseName),
    keyValueStorage: AsyncStorage,
    notifier: createNotifier(),
    clock: systemClock,
    network: networkStatus,
    backgroundScheduler,
    fileDownloader,
    shareSheet,
    positionProvider,
    dialogs,
  };
}
