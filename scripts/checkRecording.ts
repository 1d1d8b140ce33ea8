/**
 * Fetches two routes with the production client from the mock server, which replays a recording, into a file
 * database. Fails unless every served record is accounted for, before and after a restart without the server.
 * With a directory of recorded responses, also fails unless each of their records decodes.
 */
import Sqlite from 'better-sqlite3';
import { countBy, difference } from 'es-toolkit';
import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFaaNotamSource } from '@/adapters/faa/faaNotamSource';
import { parseFeature } from '@/adapters/faa/parseFeature';
import type { RouteBriefing } from '@/domain/briefing/briefing';
import { containsPosition, getBoundedPolygons } from '@/domain/geo/polygon';
import { interpolateGreatCircle } from '@/domain/geo/sphere';
import type { Notam } from '@/domain/notam/notam';
import { getNotamKey } from '@/domain/notam/notamKey';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { Route, RouteGeometry } from '@/domain/route/route';
import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/time/time';
import { loadRouteBriefing } from '@/services/briefing/loadRouteBriefing';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { saveRoute } from '@/services/routes/saveRoute';
import { createServiceContext, type ServiceContext } from '@/services/serviceContext';
import { startMockFaaServer } from '@dev/mockServer/mockFaaServer';
import { loadRecording, type Recording } from '@dev/mockServer/recording';
import { buildFlightPath, buildRouteDraft } from '@tests/support/factories';
import { createNodeSqliteConnection } from '@tests/support/nodeSqliteConnection';
import { createTestPorts } from '@tests/support/testPorts';

import { decodeFeature } from './decodeFeature';

const USAGE = 'Usage: tsx scripts/checkRecording.ts RECORDING_PATH [RESPONSES_DIRECTORY]';

type Outcome = 'listed' | 'mergedCopy' | 'cancellation' | 'superseded' | 'expired' | 'unaccounted';

/** Uses only the records' own fields, so that it does not repeat a mistake of the decoder. */
function explainOmission(record: NotamRecord, records: NotamRecord[], { recordedAt }: Recording): Outcome {
  if (record.type === 'C') return 'cancellation';
  const references = [`NOTAMR ${record.number}`, `NOTAMC ${record.number}`];
  if (records.some(({ icaoMessage }) => references.some((reference) => icaoMessage?.includes(reference))))
    return 'superseded';
  const isExpired = !record.isEstimated && Date.parse(record.effectiveEnd ?? '') < recordedAt - MS_PER_DAY;
  return isExpired ? 'expired' : 'unaccounted';
}

/** Removes one match, so that two records with one key need two NOTAMs. */
function removeNotam(notams: Notam[], key: string): boolean {
  const index = notams.findIndex((notam) => notam.key === key || notam.key.startsWith(`${key}#`));
  if (index >= 0) notams.splice(index, 1);
  return index >= 0;
}

function checkRecords({ route, locations, items }: RouteBriefing, recording: Recording): void {
  const listedNotams = items.map(({ notam }) => notam);
  const copies = items.flatMap((item) => item.copies);
  assert.deepEqual(
    listedNotams.filter(({ isDecoded }) => !isDecoded),
    [],
    'Every listed NOTAM must be decoded',
  );

  console.log(`\n${route.name}: ${items.length} NOTAMs listed`);
  for (const { code, airport } of locations) {
    const records = recording.getFeatures(airport?.sourceCode ?? code).map(parseFeature);
    const counts = countBy(records, (record): Outcome => {
      const key = getNotamKey(record, code);
      if (removeNotam(listedNotams, key)) return 'listed';
      return removeNotam(copies, key) ? 'mergedCopy' : explainOmission(record, records, recording);
    });
    console.log(`  ${code} ${String(records.length).padStart(4)} served ${JSON.stringify(counts)}`);
    assert.ok(
      !counts.unaccounted,
      `${counts.unaccounted} records of ${code} are neither listed nor explained`,
    );
    assert.ok(!airport || counts.listed > 0, `The recording has no NOTAM for airport ${code}`);
  }
  assert.deepEqual([...listedNotams, ...copies], [], 'Every listed NOTAM must have a served record');
}

/** Tests points along the track, which is independent of the corridor algorithm that derived `firIds`. */
async function checkCrossedFirs(context: ServiceContext, { name, shape, firIds }: Route): Promise<void> {
  const [track = []] = shape.paths;
  const positions = track
    .slice(1)
    .flatMap((end, index) => interpolateGreatCircle(track[index] ?? end, end, 1));
  const crossedIds = (await context.firCache.getFirs())
    .filter(({ boundary }) =>
      getBoundedPolygons(boundary).some((polygon) =>
        positions.some((position) => containsPosition(polygon, position)),
      ),
    )
    .map(({ id }) => id);
  assert.ok(crossedIds.length > 2, `${name} must cross more than 2 FIRs, found [${crossedIds}]`);
  assert.deepEqual(difference(crossedIds, firIds), [], `firIds of ${name} must include every crossed FIR`);
  console.log(`\n${name} has every FIR under its track: ${crossedIds.join(' ')}`);
}

async function loadBriefings(context: ServiceContext, routes: Route[]): Promise<RouteBriefing[]> {
  const briefings = await Promise.all(routes.map(({ id }) => loadRouteBriefing(context, id)));
  return briefings.map(
    (briefing, index) => briefing ?? assert.fail(`Route ${routes[index]?.name} is missing`),
  );
}

function addRoute(context: ServiceContext, name: string, geometry: RouteGeometry): Promise<Route> {
  return saveRoute(context, { draft: buildRouteDraft({ name, geometry }) });
}

async function checkRoutes(recording: Recording, databasePath: string): Promise<void> {
  const server = await startMockFaaServer({ getFeatures: recording.getFeatures });
  const ports = await createTestPorts({ now: recording.recordedAt });
  const launchApp = (sqlite: Sqlite.Database): Promise<ServiceContext> =>
    createServiceContext({
      ...ports,
      notamSource: createFaaNotamSource({ baseUrl: server.url, ...server.credentials }, ports.network),
      openDatabaseConnection: async () => createNodeSqliteConnection(sqlite),
    });

  const sqlite = new Sqlite(databasePath);
  const context = await launchApp(sqlite);
  const airportList = await addRoute(context, 'EGLL, LSZH, KJFK', {
    type: 'airportList',
    listedIcaos: ['EGLL', 'LSZH', 'KJFK'],
  });
  const flightPath = await addRoute(
    context,
    'EGLL to LSZH',
    buildFlightPath({ departureIcao: 'EGLL', arrivalIcao: 'LSZH' }),
  );
  assert.deepEqual(await refreshRoutes(context), [], 'No location may fail while the server runs');
  const briefings = await loadBriefings(context, [airportList, flightPath]);
  briefings.forEach((briefing) => checkRecords(briefing, recording));
  await checkCrossedFirs(context, flightPath);
  console.log(
    `Responses by HTTP status: ${JSON.stringify(countBy(server.requests, ({ status }) => String(status)))}`,
  );

  await server.close();
  sqlite.close();
  ports.clock.advanceBy(MS_PER_HOUR);

  const reopenedSqlite = new Sqlite(databasePath);
  const restartedContext = await launchApp(reopenedSqlite);
  const failures = await refreshRoutes(restartedContext);
  const restoredBriefings = await loadBriefings(restartedContext, [airportList, flightPath]);
  reopenedSqlite.close();
  const getNotams = ({ items }: RouteBriefing): Notam[] => items.map(({ notam }) => notam);
  assert.deepEqual(
    restoredBriefings.map(getNotams),
    briefings.map(getNotams),
    'A restart must keep every NOTAM',
  );
  for (const { code, failure } of restoredBriefings.flatMap(({ locations }) => locations)) {
    assert.equal(failure, 'unavailable', `${code} must be marked as failed while the server is stopped`);
  }
  const notamCounts = restoredBriefings.map(({ items }) => items.length).join(' and ');
  console.log(
    `After a restart without the server: ${failures.length} locations failed, ${notamCounts} NOTAMs still listed`,
  );
}

function checkResponses(directory: string): void {
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    const features: unknown[] = JSON.parse(readFileSync(join(directory, fileName), 'utf8')).data.geojson;
    const decodedCount = features.filter((feature) => decodeFeature(feature, Date.now()).isDecoded).length;
    console.log(`${fileName}: ${decodedCount} of ${features.length} records decoded`);
    assert.equal(decodedCount, features.length, `Every record of ${fileName} must decode`);
  }
}

async function runChecks([recordingPath, responsesDirectory]: string[]): Promise<void> {
  if (!recordingPath) throw new Error(USAGE);
  if (responsesDirectory) checkResponses(responsesDirectory);

  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'clearway-'));
  try {
    await checkRoutes(loadRecording(recordingPath), join(temporaryDirectory, 'clearway.db'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

runChecks(process.argv.slice(2)).catch((error: unknown) => {
  console.error(String(error));
  // A failed check can leave the mock server listening.
  process.exit(1);
});
