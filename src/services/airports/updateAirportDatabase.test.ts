import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { saveRoute } from '@/services/routes/saveRoute';
import { getAirportDatabaseMeta, getAirports } from '@/storage/airportRepository';
import { BUNDLED_META, loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';
import { createFakeFileDownloader } from '@dev/fakes/fakeFileDownloader';
import { buildNotamRecord, buildRouteDraft } from '@tests/support/factories';
import { createTestContext } from '@tests/support/testPorts';

import { updateAirportDatabase } from './updateAirportDatabase';

const BUNDLED_FILE = loadBundledDatabaseFile();

function buildFileText({ version = '2099-01-01', airports = BUNDLED_FILE.airports, formatVersion = 1 } = {}) {
  const meta = { ...BUNDLED_META, version, recordCount: airports.length };
  return JSON.stringify({ ...BUNDLED_FILE, formatVersion, meta, airports });
}

function runUpdate(context, fileText, options = {}) {
  return updateAirportDatabase(
    { ...context, fileDownloader: options.fileDownloader ?? createFakeFileDownloader(() => fileText) },
    { signal: new AbortController().signal, onProgress: () => {}, ...options },
  );
}

it('installs a newer database', async () => {
  const context = await createTestContext();

  expect(await runUpdate(context, buildFileText())).toBe('updated');
  expect(await context.database.read(getAirportDatabaseMeta)).toMatchObject({ version: '2099-01-01' });
});

it('accepts a file saved with a byte order mark and a trailing line end', async () => {
  expect(await runUpdate(await createTestContext(), `\uFEFF${buildFileText()}\r\n`)).toBe('updated');
});

it.each([
  ['an empty file', 'empty', () => ' \n'],
  ['a web page', 'html', () => '<!doctype html><title>Sign in</title>'],
  ['a truncated file', 'truncated', () => buildFileText().slice(0, 100_000)],
  ['a CSV file', 'malformed', () => 'id,ident\n1,EGLL'],
  ['JSON of another shape', 'malformed', () => 'null'],
  ['a file without airports', 'malformed', () => buildFileText({ airports: [] })],
  ['a later format', 'newerFormat', () => buildFileText({ formatVersion: 2 })],
  ['an older version', 'older', () => buildFileText({ version: '2020-01-01' })],
  ['the same version', 'upToDate', () => JSON.stringify(BUNDLED_FILE)],
  [
    'under half of the airports',
    'tooFewAirports',
    () => buildFileText({ airports: BUNDLED_FILE.airports.slice(0, 10_000) }),
  ],
])('keeps the stored database for %s', async (_, expectedOutcome, getFileText) => {
  const context = await createTestContext();

  expect(await runUpdate(context, getFileText())).toBe(expectedOutcome);
  expect(await context.database.read(getAirportDatabaseMeta)).toEqual(BUNDLED_META);
});

it.each([
  ['announced', { receivedBytes: 1, totalBytes: 50_000_001 }],
  ['received', { receivedBytes: 50_000_001, totalBytes: null }],
])('aborts a download whose %s size is over 50 MB', async (_, progress) => {
  const fileDownloader = {
    downloadText: (_url, { signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', reject);
        onProgress(progress);
      }),
  };

  expect(await runUpdate(await createTestContext(), '', { fileDownloader })).toBe('oversized');
});

it('reports a cancelled download', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  expect(await runUpdate(await createTestContext(), buildFileText(), options)).toBe('cancelled');
});

it('reports a failed download', async () => {
  const fileDownloader = { downloadText: () => Promise.reject(new Error('HTTP 404')) };

  expect(await runUpdate(await createTestContext(), '', { fileDownloader })).toBe('downloadFailed');
});

it('rolls back a replacement that fails at its last statement', async () => {
  const context = await createTestContext();
  context.sqlite.exec(
    "CREATE TRIGGER fail BEFORE INSERT ON airport_database_meta BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  const airports = BUNDLED_FILE.airports.filter(([icao]) => icao !== 'EGLL');

  await expect(runUpdate(context, buildFileText({ airports }))).rejects.toThrow('airport_database_meta');

  expect(await context.database.read((orm) => getAirports(orm, ['EGLL']))).toHaveLength(1);
});

it('still loads a route whose airport the update removed', async () => {
  const context = await createTestContext({ records: [buildNotamRecord()] });
  const route = await saveRoute(context, { draft: buildRouteDraft() });
  await runUpdate(
    context,
    buildFileText({ airports: BUNDLED_FILE.airports.filter(([icao]) => icao !== 'EGLL') }),
  );

  await refreshRoutes(context);

  const { items } = await loadRouteBriefing(context, route.id);
  expect(items).toMatchObject([
    { notam: { notamId: 'A0101/27' }, location: { code: 'EGLL', airport: null } },
  ]);
});
