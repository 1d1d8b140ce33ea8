import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { networkStatus } from '@/adapters/networkStatus';
import { positionProvider } from '@/adapters/positionProvider';
import { openSqliteConnection } from '@/adapters/sqliteConnection';
import { systemClock } from '@/adapters/systemClock';
import type { FileDownloader } from '@/ports/device';
import type { DevPlatform } from '@dev/devPlatform';
import { createFakeBackgroundScheduler } from '@dev/fakes/fakeBackgroundScheduler';

import { BrowserDateTimeField } from './BrowserDateTimeField';
import { browserDialogs, browserShareSheet } from './browserDialogs';
import { BrowserMapCanvas } from './map/BrowserMapCanvas';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

import './browser.css';

const browserFileDownloader: FileDownloader = {
  async downloadText(url, { signal, onProgress }) {
    const response = await axios.get<string>(url, {
      signal,
      responseType: 'text',
      onDownloadProgress: ({ loaded, total }) =>
        onProgress({ receivedBytes: loaded, totalBytes: total ?? null }),
    });
    return response.data;
  },
};

export function createBrowserPlatform(databaseName: string): DevPlatform {
  suppressClickAfterDrag();
  return {
    ports: {
      createUuid: randomUUID,
      setNativeAppearance: noop,
      openDatabaseConnection: () => openSqliteConnection(databaseName),
      keyValueStorage: AsyncStorage,
      clock: systemClock,
      network: networkStatus,
      backgroundScheduler: createFakeBackgroundScheduler(),
      fileDownloader: browserFileDownloader,
      shareSheet: browserShareSheet,
      positionProvider,
      dialogs: browserDialogs,
    },
    components: { MapCanvas: BrowserMapCanvas, DateTimeField: BrowserDateTimeField },
  };
}
