// What release 1.0.0 stored must open whole in every later release. When a test here fails, add a migration.
import Sqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { RouteBriefing } from '@/domain/briefing/briefing';
import { DEFAULT_FILTER } from '@/domain/filter/filter';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { getNotamStatus } from '@/domain/notam/status';
import { searchLocations } from '@/services/airports/searchLocations';
import { syncAlerts } from '@/services/alerts/syncAlerts';
import { loadBookmarks } from '@/services/bookmarks/loadBookmarks';
import { loadNotamDetail } from '@/services/briefing/loadNotamDetail';
import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { getAirportDatabaseMeta } from '@/storage/airportRepository';
import { getAlertRules } from '@/storage/alertRepository';
import { getRoute, getRoutes } from '@/storage/routeRepository';
import { addHoursToNow, NOW } from '@tests/support/factories';
import { createNodeSqliteConnection } from '@tests/support/nodeSqliteConnection';
import { getSortedIds } from '@tests/support/refreshFixtures';
import { createTestPorts, startTestContext, type TestContext } from '@tests/support/testPorts';

import deviceState from './version4.json';

const DATABASE_SCRIPT = readFileSync(join(__dirname, 'version4.sql'), 'utf8');
const LAST_REFRESH_AT = addHoursToNow(-0.25);
const VFR_FLIGHT = { departureAt: NOW, durationMinutes: 60, maxAltitudeFt: 5000, flightRules: 'VFR' };

let context: TestContext;

function openFixtureDatabase(): Sqlite.Database {
  return new Sqlite(':memory:').exec(DATABASE_SCRIPT);
}

function readFixtureRecords(): NotamRecord[] {
  const statement = openFixtureDatabase().prepare<[], string>(
    'SELECT record FROM notams WHERE withdrawal IS NULL',
  );
  return statement
    .pluck()
    .all()
    .map((recordJson) => JSON.parse(recordJson));
}

function readSchema(sqlite: Sqlite.Database): unknown[] {
  return sqlite.prepare('SELECT name, sql FROM sqlite_schema ORDER BY name').all();
}

async function loadBriefing(routeId: string): Promise<RouteBriefing> {
  return (await loadRouteBriefing(context, routeId))!;
}

async function loadNewIds(routeId: string): Promise<string[]> {
  return getSortedIds((await loadBriefing(routeId)).items.filter(({ isNew }) => isNew));
}

beforeEach(async () => {
  const ports = await createTestPorts();
  for (const [key, value] of Object.entries(deviceState.keyValueEntries)) {
    await ports.keyValueStorage.setItem(key, value);
  }
  for (const { at, title, body, ...options } of deviceState.pendingNotifications) {
    await ports.notifier.schedule(at, title, body, options);
  }
  const sqlite = openFixtureDatabase();
  context = await startTestContext({
    ...ports,
    sqlite,
    openDatabaseConnection: async () => createNodeSqliteConnection(sqlite),
  });
});

it('migrates to the schema of a first launch', async () => {
  expect(readSchema(context.sqlite)).toEqual(readSchema((await createTestPorts()).sqlite));
});

describe('routes', () => {
  it('keep their order', async () => {
    const routeIds = (await context.database.read(getRoutes)).map(({ id }) => id);

    expect(routeIds).toEqual(['airport-list', 'flight-path', 'map-area', 'airport-radius']);
  });

  it.each([
    {
      id: 'flight-path',
      name: 'London – Edinburgh',
      geometry: {
        type: 'flightpath',
        departureIcao: 'EGLL',
        arrivalIcao: 'EGPH',
        alternateIcaos: ['EGPF'],
        corridorNm: 12.5,
        includeEnRouteAirports: true,
      },
      shape: {
        paths: [
          [{ lat: 51.5 }, { lat: 56 }],
          [{ lat: 56 }, { lat: 55.9 }],
        ],
        bufferNm: 12.5,
      },
      airportIcaos: ['EGLL', 'EGPH', 'EGPF'],
      firIds: ['EGTT', 'EGPX'],
      notifyNew: true,
      filter: {
        ...DEFAULT_FILTER,
        categories: ['runway', 'airspace'],
        status: 'active',
        windowHours: 24,
        includeInForce: true,
        hideExpired: true,
        text: 'clsd',
      },
      flight: {
        departureAt: addHoursToNow(3),
        durationMinutes: 75,
        maxAltitudeFt: 31_000,
        flightRules: 'IFR',
      },
    },
    {
      id: 'airport-radius',
      name: 'Around Edinburgh',
      geometry: { type: 'airportRadius', centerIcao: 'EGPH', radiusNm: 10 },
      addedAirportIcaos: ['EGPF'],
      airportIcaos: ['EGPH', 'EGPF'],
      notifyNew: false,
      filter: { ...DEFAULT_FILTER, text: 'crane' },
      flight: VFR_FLIGHT,
    },
    {
      id: 'airport-list',
      name: "Crew's bases",
      geometry: { type: 'airportList', listedIcaos: ['EGPF', 'EGLL'] },
      addedFirIds: ['KFDC'],
      removedFirIds: ['EGPX'],
      firIds: ['EGTT', 'KFDC'],
      filter: { ...DEFAULT_FILTER, categories: ['aerodrome', 'taxiway', 'navaid', 'obstacle', 'other'] },
      flight: VFR_FLIGHT,
    },
    {
      id: 'map-area',
      name: 'Midlands',
      geometry: {
        type: 'mapArea',
        pathCoords: [
          { lat: 52, lon: -1 },
          { lat: 53, lon: -2 },
        ],
        radiusNm: 20,
      },
      firIds: ['EGTT'],
      filter: {
        ...DEFAULT_FILTER,
        status: 'future',
        windowStartAt: addHoursToNow(1),
        windowEndAt: addHoursToNow(5),
      },
      flight: VFR_FLIGHT,
    },
  ])('keep the fields of $id', async (expectedRoute) => {
    expect(await context.database.read((orm) => getRoute(orm, expectedRoute.id))).toMatchObject(
      expectedRoute,
    );
  });
});

describe('NOTAMs', () => {
  it('are listed without a refresh', async () => {
    const { items } = await loadBriefing('flight-path');

    expect(items.map(({ notam }) => [notam.notamId, notam.closure]).sort()).toEqual([
      ['A0102/27', 'runway'],
      ['A0103/27', null],
      ['A0104/27', 'aerodrome'],
      ['B0201/27', null],
    ]);
  });

  it('keep their area and limits', async () => {
    const [{ notam }] = (await loadBriefing('map-area')).items;

    expect(notam).toMatchObject({
      areas: [{ type: 'polygon', points: [{ lon: -1 }, { lon: -1 }, { lon: -0.75 }] }],
      lowerLimit: { feet: 0 },
      upperLimit: { feet: 6500 },
    });
  });

  it('keep their schedule', async () => {
    const [{ notam }] = (await loadBriefing('map-area')).items;

    expect(getNotamStatus(notam, NOW).activeUntil).toBe(Date.parse('2027-03-01T11:45Z'));
  });

  it("keep their location's fetch state", async () => {
    expect((await loadBriefing('airport-list')).locations.slice(-2)).toMatchObject([
      { code: 'EGTT', fetchedAt: LAST_REFRESH_AT, failure: null },
      { code: 'KFDC', fetchedAt: null, failure: 'timeout' },
    ]);
  });

  it('stay read in a route that was viewed after their arrival', async () => {
    expect(await loadNewIds('airport-list')).toEqual([]);
  });

  it('stay new in a route that was viewed before their arrival', async () => {
    expect(await loadNewIds('flight-path')).toEqual(['A0103/27', 'A0104/27']);
  });

  it('keep an unread replacement', async () => {
    expect((await loadBriefing('flight-path')).withdrawnItems).toMatchObject([
      { notam: { notamId: 'A0101/27', withdrawal: { reason: 'replaced', byNotamId: 'A0103/27' } } },
    ]);
  });

  it('keep their identity when a refresh decodes them again', async () => {
    // Any difference in a record makes the refresh derive its keys again.
    readFixtureRecords().forEach((record) =>
      context.notamSource.addRecord({ ...record, sourceId: 'changed' }),
    );

    expect(await refreshRoutes(context)).toEqual([]);

    expect(await loadNewIds('airport-list')).toEqual([]);
    expect((await loadBriefing('airport-list')).withdrawnItems).toEqual([]);
  });
});

it('keeps a bookmark with its withdrawal', async () => {
  expect(await loadBookmarks(context)).toMatchObject([
    {
      notam: { notamId: 'A0101/27', text: 'TWY A CLSD', withdrawal: { reason: 'replaced' } },
      createdAt: addHoursToNow(-2),
    },
  ]);
});

describe('notifications', () => {
  it('keep their alert rules', async () => {
    expect(await context.database.read(getAlertRules)).toMatchObject([
      { targetType: 'airport', targetId: 'EGLL', leadHours: 2, enabled: true },
      { targetType: 'fir', targetId: 'EGTT', leadHours: 48, enabled: false },
    ]);
  });

  it('stay pending once each', async () => {
    await syncAlerts(context);

    expect(context.notifier.getPending()).toMatchObject([{ at: addHoursToNow(8) }]);
  });

  it('still refer to a stored NOTAM', async () => {
    const [{ target }] = deviceState.pendingNotifications;

    expect(await loadNotamDetail(context, target.notamKey)).toMatchObject({ notam: { notamId: 'A0102/27' } });
  });

  it('are not repeated by the next background run', async () => {
    readFixtureRecords().forEach(context.notamSource.addRecord);

    await context.backgroundScheduler.runTask();

    expect(context.notamSource.requestedCodes).toContain('EGLL');
    expect(context.notifier.getDelivered()).toEqual([]);
  });
});

describe('a downloaded airport database', () => {
  it('is not replaced by the older bundled one', async () => {
    expect(await context.database.read(getAirportDatabaseMeta)).toMatchObject({ version: '2099-01-01' });
  });

  it('is searchable', async () => {
    expect(await searchLocations(context, { query: 'london', kinds: ['airport', 'fir'] })).toMatchObject([
      { airport: { icao: 'EGLL', lat: 51.5, runways: ['09L/27R', '09R/27L'], firIds: ['EGTT'] } },
      { name: 'London FIR' },
    ]);
  });

  it('keeps its boundaries', async () => {
    const boundary = { type: 'MultiPolygon' };

    expect(await context.firCache.getFirs()).toMatchObject([
      { id: 'EGTT', boundary },
      { id: 'EGPX', boundary },
    ]);
  });
});

it('keeps the settings', () => {
  expect(context.settingsStore.getState()).toMatchObject({
    showLocalTime: true,
    appearance: 'light',
    listLayout: 'compact',
    backgroundRefresh: true,
    refreshMinutes: 120,
    lastBackgroundRunAt: LAST_REFRESH_AT,
  });
});

it('keeps the entitlement', () => {
  expect(context.entitlementStore.getState()).toMatchObject({
    active: true,
    productId: 'clearway.subscription.12_months',
    expiresAt: Date.parse('2027-04-23T07:00Z'),
    checkedAt: addHoursToNow(-2),
    wasEverActive: true,
  });
});
