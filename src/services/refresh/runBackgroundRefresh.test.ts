import type { NotamRecord } from '@/domain/notam/notamRecord';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/time';
import { markRouteViewed } from '@/services/routes/routeActions';
import { addHoursToNow, buildNotamRecord } from '@tests/support/factories';
import {
  CRANE_RECORD,
  createLoadedRoute,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { startTestContext } from '@tests/support/testPorts';

import { clearCachedNotams } from './notamCache';
import { refreshLocations } from './refreshLocations';

async function createBackgroundFixture() {
  const loadedRoute = await createLoadedRoute([TAXIWAY_RECORD]);
  const { context } = loadedRoute;
  await context.settingsStore.saveChanges({ backgroundRefresh: true });
  context.notamSource.requestedCodes.length = 0;

  return {
    ...loadedRoute,
    /** Advances the clock by an hour, adds `records` to the source and runs the task. */
    runTask(...records: NotamRecord[]) {
      context.clock.advanceBy(MS_PER_HOUR);
      records.forEach(context.notamSource.addRecord);
      return context.backgroundScheduler.runTask();
    },
    getTitles: () => context.notifier.getDelivered().map(({ title }) => title),
  };
}

describe('the run', () => {
  it('fetches the stalest location first', async () => {
    const { context, runTask } = await createBackgroundFixture();
    context.clock.advanceBy(MS_PER_MINUTE);
    await refreshLocations(context, [{ kind: 'airport', code: 'EGLL' }]);
    await saveListRoute(context, ['EGKK']);
    context.notamSource.requestedCodes.length = 0;

    await runTask();

    expect(context.notamSource.requestedCodes).toEqual(['EGKK', 'EGTT', 'EGLL']);
  });

  it('records its time', async () => {
    const { context, runTask } = await createBackgroundFixture();

    await runTask();

    expect(context.settingsStore.getState().lastBackgroundRunAt).toBe(addHoursToNow(1));
  });

  it('fetches nothing while the switch is off', async () => {
    const { context, runTask } = await createBackgroundFixture();
    await context.settingsStore.saveChanges({ backgroundRefresh: false });

    await runTask();

    expect(context.notamSource.requestedCodes).toEqual([]);
  });

  it('fetches nothing without an entitlement', async () => {
    const { context, runTask } = await createBackgroundFixture();
    await context.entitlementStore.saveChanges({ active: false });

    await runTask();

    expect(context.notamSource.requestedCodes).toEqual([]);
  });

  it.each([
    ['continues after a renewal', 'active', ['EGLL', 'EGTT']],
    ['stops after a lapse', 'none', []],
  ] as const)(
    '%s that happened while the app was closed',
    async (_description, subscription, expectedCodes) => {
      const { context, runTask } = await createBackgroundFixture();
      context.billing.setState({ subscription });
      context.clock.advanceBy(90 * MS_PER_DAY);

      await runTask();

      expect(context.notamSource.requestedCodes).toEqual(expectedCodes);
    },
  );
});

describe('route notifications', () => {
  it('posts one for the route, with the count and the most severe summary', async () => {
    const { context, route, runTask } = await createBackgroundFixture();

    await runTask(CRANE_RECORD, RUNWAY_RECORD);

    expect(context.notifier.getDelivered()).toMatchObject([
      {
        title: 'Home: 2 new NOTAMs',
        body: 'EGLL: Runway 09L/27R closed',
        target: { type: 'route', routeId: route.id },
      },
    ]);
  });

  it('posts none for a route without notifyNew', async () => {
    const { context, route, runTask, getTitles } = await createBackgroundFixture();
    await saveListRoute(context, ['EGLL'], { routeId: route.id, notifyNew: false });

    await runTask(RUNWAY_RECORD);

    expect(getTitles()).toEqual([]);
  });

  it('posts none for the first load of an added location', async () => {
    const { context, route, runTask, getTitles } = await createBackgroundFixture();
    await saveListRoute(context, ['EGLL', 'EGKK'], { routeId: route.id, notifyNew: true });

    await runTask(buildNotamRecord({ location: 'EGKK', number: 'A0200/27' }));

    expect(getTitles()).toEqual([]);
  });

  it('posts none for the first load after the cache was cleared', async () => {
    const { context, runTask, getTitles } = await createBackgroundFixture();
    await clearCachedNotams(context);

    await runTask(RUNWAY_RECORD);

    expect(getTitles()).toEqual([]);
  });

  it('posts none for a NOTAM that the user has already viewed', async () => {
    const { context, route, refreshWith, runTask, getTitles } = await createBackgroundFixture();
    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);
    await markRouteViewed(context, route.id);

    await runTask();

    expect(getTitles()).toEqual([]);
  });

  it('posts none for a checklist alone', async () => {
    const { runTask, getTitles } = await createBackgroundFixture();

    await runTask(buildNotamRecord({ number: 'A0200/27', selectionCode: 'QKKKK', text: 'CHECKLIST' }));

    expect(getTitles()).toEqual([]);
  });

  it('announces a NOTAM once the permission is granted', async () => {
    const { context, runTask, getTitles } = await createBackgroundFixture();
    context.notifier.setPermissionStatus('denied');
    await runTask(RUNWAY_RECORD);
    context.notifier.setPermissionStatus('granted');

    await runTask();

    expect(getTitles()).toEqual(['Home: 1 new NOTAM']);
  });

  it('does not count an announced NOTAM again while it is unread', async () => {
    const { runTask, getTitles } = await createBackgroundFixture();
    await runTask(RUNWAY_RECORD);

    await runTask(CRANE_RECORD);

    expect(getTitles()).toEqual(['Home: 1 new NOTAM', 'Home: 1 new NOTAM']);
  });

  it('does not announce a later copy of an announced NOTAM', async () => {
    const { runTask, getTitles } = await createBackgroundFixture();
    await runTask(RUNWAY_RECORD);

    await runTask({ ...RUNWAY_RECORD, location: 'EGTT', icaoLocation: 'EGTT' });

    expect(getTitles()).toEqual(['Home: 1 new NOTAM']);
  });

  it('does not announce a NOTAM again when it reappears', async () => {
    const { context, runTask, getTitles } = await createBackgroundFixture();
    await runTask(RUNWAY_RECORD);
    context.notamSource.removeRecord('EGLL', 'A0102/27');
    await runTask();

    await runTask(RUNWAY_RECORD);

    expect(getTitles()).toEqual(['Home: 1 new NOTAM']);
  });

  it('posts once when two runs overlap', async () => {
    const { runTask, getTitles } = await createBackgroundFixture();

    await Promise.all([runTask(RUNWAY_RECORD), runTask()]);

    expect(getTitles()).toEqual(['Home: 1 new NOTAM']);
  });

  it('posts on the next run when posting failed', async () => {
    const { context, runTask, getTitles } = await createBackgroundFixture();
    jest.spyOn(context.notifier, 'post').mockRejectedValueOnce(new Error('Simulated notifier failure'));
    await expect(runTask(RUNWAY_RECORD)).rejects.toThrow('Simulated notifier failure');

    await runTask();

    expect(getTitles()).toEqual(['Home: 1 new NOTAM']);
  });

  it('announces what an interrupted run stored before the next run fetches anything', async () => {
    const { context, runTask, getTitles } = await createBackgroundFixture();
    const fetchNotams = jest.spyOn(context.notamSource, 'fetchNotams');
    fetchNotams.mockResolvedValueOnce([TAXIWAY_RECORD, RUNWAY_RECORD]).mockReturnValue(new Promise(() => {}));
    void runTask();
    await new Promise(context.database.addChangeListener);
    await startTestContext(context);

    const titlesAtFirstRequest = await new Promise((resolve) => {
      fetchNotams.mockImplementation(() => new Promise(() => resolve(getTitles())));
      void runTask();
    });

    expect(titlesAtFirstRequest).toEqual(['Home: 1 new NOTAM']);
  });
});
