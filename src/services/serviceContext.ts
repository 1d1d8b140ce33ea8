import { Mutex } from 'async-mutex';

import { type StoredEntitlement, UNCHECKED_ENTITLEMENT } from '@/domain/billing/access';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Ports } from '@/ports/ports';
import { type Database, openDatabase } from '@/storage/database';
import { createFirCache, type FirCache } from '@/storage/firCache';
import { loadPersistedStore, type PersistedStore } from '@/stores/persistedStore';
import { createRefreshStore, type RefreshStore } from '@/stores/refreshStore';

import { installBundledAirportDatabase } from './airports/installBundledAirportDatabase';
import { decodeOutdatedNotams } from './refresh/decodeOutdatedNotams';

/** The first parameter of every service. The UI and the background task share one instance. */
export interface ServiceContext extends Ports {
  database: Database;
  firCache: FirCache;
  settingsStore: PersistedStore<Settings>;
  entitlementStore: PersistedStore<StoredEntitlement>;
  refreshStore: RefreshStore;
  /** Serializes the services that post or schedule notifications, so overlapping runs send none twice. */
  notificationMutex: Mutex;
}

export async function createServiceContext(ports: Ports): Promise<ServiceContext> {
  const [settingsStore, entitlementStore] = await Promise.all([
    loadPersistedStore(ports.keyValueStorage, 'settings', DEFAULT_SETTINGS),
    loadPersistedStore(ports.keyValueStorage, 'entitlement', UNCHECKED_ENTITLEMENT),
  ]);
  const database = await openDatabase(await ports.openDatabaseConnection());
  await installBundledAirportDatabase(database);
  await decodeOutdatedNotams(database);

  return {
    ...ports,
    database,
    firCache: createFirCache(database),
    settingsStore,
    entitlementStore,
    refreshStore: createRefreshStore(),
    notificationMutex: new Mutex(),
  };
}
