import { MS_PER_HOUR } from '@/domain/time/time';
import { saveFlightDetails } from '@/services/routes/routeActions';
import { addHoursToNow, buildFlight, buildNotamRecord } from '@tests/support/factories';
import {
  buildSuccessorRecord,
  CRANE_RECORD,
  createLoadedRoute,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { createTestContext } from '@tests/support/testPorts';

import { loadRouteSummaries } from './loadRouteSummaries';

const FIR_COPY_RECORD = { ...RUNWAY_RECORD, location: 'EGTT', icaoLocation: 'EGTT' };

it('reports the locations of a route that was never fetched as not loaded', async () => {
  const context = await createTestContext();
  await saveListRoute(context, ['EGLL']);

  expect(await loadRouteSummaries(context)).toMatchObject([
    { notamCount: 0, locations: [{ fetchedAt: null }, { fetchedAt: null }] },
  ]);
});

it('counts the copies of a new closure once', async () => {
  const { context, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
  context.notamSource.addRecord(FIR_COPY_RECORD);

  await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

  expect(await loadRouteSummaries(context)).toMatchObject([{ notamCount: 2, newCount: 1, closureCount: 1 }]);
});

it('does not count a further copy of a known notice as new', async () => {
  const { context, refreshWith } = await createLoadedRoute([FIR_COPY_RECORD]);

  await refreshWith([RUNWAY_RECORD]);

  expect(await loadRouteSummaries(context)).toMatchObject([{ notamCount: 1, newCount: 0 }]);
});

it('counts neither a NOTAMC nor the closure that it cancels', async () => {
  const { context, refreshWith } = await createLoadedRoute([CRANE_RECORD, RUNWAY_RECORD]);

  await refreshWith([CRANE_RECORD, buildSuccessorRecord(RUNWAY_RECORD, 'C', 'A0111/27')]);

  expect(await loadRouteSummaries(context)).toMatchObject([{ notamCount: 1, newCount: 0, closureCount: 0 }]);
});

it.each([
  ['before its daily period', 0, 0],
  ['during its daily period', 3, 1],
  ['after its end', 27, 0],
])('counts a scheduled closure by the clock: %s', async (_description, elapsedHours, closureCount) => {
  const record = buildNotamRecord({ text: 'RWY 09L/27R CLSD', schedule: 'DAILY 1100-1300', endHours: 10 });
  const { context } = await createLoadedRoute([record]);

  context.clock.advanceBy(elapsedHours * MS_PER_HOUR);

  expect(await loadRouteSummaries(context)).toMatchObject([{ closureCount }]);
});

it.each([
  ['during the flight', 12, 1],
  ['long after the flight', 1, 0],
])('counts a future closure by the flight time: %s', async (_description, departureHours, closureCount) => {
  const record = buildNotamRecord({ text: 'RWY 09L/27R CLSD', startHours: 12 });
  const { context, route } = await createLoadedRoute([record]);
  const flight = buildFlight({ departureAt: addHoursToNow(departureHours) });

  await saveFlightDetails(context, { routeId: route.id, flight });

  expect(await loadRouteSummaries(context)).toMatchObject([{ closureCount }]);
});

it('counts a closure whose schedule is unreadable', async () => {
  const { context } = await createLoadedRoute([{ ...RUNWAY_RECORD, schedule: 'WHEN NOTIFIED BY ATC' }]);

  expect(await loadRouteSummaries(context)).toMatchObject([{ closureCount: 1 }]);
});
