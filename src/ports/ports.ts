import type { Appearance } from '@/domain/settings/settings';

import type { Billing } from './billing';
import type { DatabaseConnection } from './databaseConnection';
import type {
  BackgroundScheduler,
  Clock,
  Dialogs,
  FileDownloader,
  KeyValueStorage,
  NetworkStatus,
  PositionProvider,
  ShareSheet,
} from './device';
import type { NotamSource } from './notamSource';
import type { Notifier } from './notifier';

/** A null URL is not configured, which only a non-production build allows. */
export interface AppUrls {
  airportDatabase: string | null;
  terms: string | null;
  privacy: string | null;
}

/** The ports that need no account or configuration. */
export interface DevicePorts {
  createUuid(): string;
  /** Makes system dialogs, pickers and keyboards follow the app's appearance. */
  setNativeAppearance(appearance: Appearance): void;
  openDatabaseConnection(): Promise<DatabaseConnection>;
  keyValueStorage: KeyValueStorage;
  notifier: Notifier;
  clock: Clock;
  network: NetworkStatus;
  backgroundScheduler: BackgroundScheduler;
  fileDownloader: FileDownloader;
  shareSheet: ShareSheet;
  positionProvider: PositionProvider;
  dialogs: Dialogs;
}

/** Everything outside the app. An entry point supplies the implementations. */
export interface Ports extends DevicePorts {
  appVersion: string;
  urls: AppUrls;
  notamSource: NotamSource;
  billing: Billing;
}
