import Sqlite from 'better-sqlite3';
import { noop, once } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { Timestamp } from '@/domain/time/time';
import type { Ports } from '@/ports/ports';
import { installBundledAirportDatabase } from '@/services/airports/installBundledAirportDatabase';
import type { ServiceContext } from '@/services/serviceContext';
import { startServices } from '@/services/startServices';
import { openDatabase } from '@/storage/database';
import { type AdjustableClock, createAdjustableClock, createFixedClock } from '@dev/fakes/adjustableClock';
import {
  createFakeBackgroundScheduler,
  type FakeBackgroundScheduler,
} from '@dev/fakes/fakeBackgroundScheduler';
import { createFakeBilling, type FakeBilling } from '@dev/fakes/fakeBilling';
import { createFakeFileDownloader } from '@dev/fakes/fakeFileDownloader';
import { createFakeNotamSource, type FakeNotamSource } from '@dev/fakes/fakeNotamSource';
import { createFakeNotifier, type FakeNotifier } from '@dev/fakes/fakeNotifier';
import { createSwitchableNetwork, type SwitchableNetwork } from '@dev/fakes/switchableNetwork';

import { NOW } from './factories';
import { createNodeSqliteConnection } from './nodeSqliteConnection';

/** One simulated device. Its database and key-value storage outlive the app, so tests can restart the app. */
export interface TestPorts extends Ports {
  sqlite: Sqlite.Database;
  notamSource: FakeNotamSource;
  billing: FakeBilling;
  notifier: FakeNotifier;
  clock: AdjustableClock;
  network: SwitchableNetwork;
  backgroundScheduler: FakeBackgroundScheduler;
}

export type TestContext = TestPorts & ServiceContext;

export interface TestPortsOptions {
  records?: NotamRecord[];
  now?: Timestamp;
  /** False simulates a first launch by someone who never subscribed. */
  isSubscribed?: boolean;
}

/** Installing the airports is slow, so a test file does it once and each test starts from a copy. */
const getSeededDatabaseImage = once(async () => {
  const sqlite = new Sqlite(':memory:');
  await installBundledAirportDatabase(await openDatabase(createNodeSqliteConnection(sqlite)));
  return sqlite.serialize();
});

export async function createTestPorts(options: TestPortsOptions = {}): Promise<TestPorts> {
  const { records = [], now = NOW, isSubscribed = true } = options;
  const sqlite = new Sqlite(await getSeededDatabaseImage());
  const clock = createAdjustableClock(createFixedClock(now));
  const network = createSwitchableNetwork();
  const notamSource = createFakeNotamSource(network);
  records.forEach(notamSource.addRecord);

  const billing = createFakeBilling(clock);
  const storedValues = new Map<string, string>();
  if (isSubscribed) {
    const entitlement = { ...(await billing.getEntitlement()), checkedAt: now, wasEverActive: true };
    storedValues.set('entitlement', JSON.stringify(entitlement));
  } else {
    billing.setState({ subscription: 'none' });
  }

  return {
    sqlite,
    appVersion: '1.0.0',
    urls: {
      airportDatabase: 'https://example.com/airport-database.json',
      terms: 'https://example.com/terms',
      privacy: 'https://example.com/privacy',
    },
    createUuid: () => randomUUID(),
    setNativeAppearance: noop,
    openDatabaseConnection: async () => createNodeSqliteConnection(sqlite),
    keyValueStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    notamSource,
    billing,
    notifier: createFakeNotifier(clock, 'granted'),
    clock,
    network,
    backgroundScheduler: createFakeBackgroundScheduler(),
    fileDownloader: createFakeFileDownloader(() => ''),
    shareSheet: { shareText: async () => {}, sharePdf: async () => {} },
    positionProvider: { requestPosition: async () => ({ status: 'denied' }) },
    dialogs: { requestConfirmation: async () => true },
  };
}

/** Starts the services without UI. A second call with the same `ports` simulates a restart. */
export async function startTestContext(ports: TestPorts): Promise<TestContext> {
  const getServiceContext = startServices(ports);
  return (await getServiceContext()) as TestContext;
}

export async function createTestContext(options?: TestPortsOptions): Promise<TestContext> {
  return startTestContext(await createTestPorts(options));
}
