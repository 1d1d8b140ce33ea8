import type { AlertRuleDraft } from '@/domain/alert/alertRule';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { MS_PER_HOUR } from '@/domain/time/time';
import { clearCachedNotams } from '@/services/refresh/notamCache';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { buildAlertRuleDraft, buildClosureRecord, buildHourlyRecords } from '@tests/support/alertFixtures';
import { NOW } from '@tests/support/factories';
import { buildSuccessorRecord, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { createTestContext, startTestContext, type TestContext } from '@tests/support/testPorts';

import { deleteAlertRule, saveAlertRule } from './alertRules';
import { syncAlerts } from './syncAlerts';

const CLOSURE_TITLE = 'EGLL: Runway 09L/27R closed';

let context: TestContext;
let ruleId: string;

/** The source also lists a NOTAM in force, so that its response is never empty. */
async function refreshWith(...records: NotamRecord[]): Promise<void> {
  context.notamSource.setRecords('EGLL', [TAXIWAY_RECORD, ...records]);
  await refreshRoutes(context);
}

async function changeRule(overrides: Partial<AlertRuleDraft>): Promise<void> {
  await saveAlertRule(context, { ruleId, draft: buildAlertRuleDraft(overrides) });
  await syncAlerts(context);
}

function advanceHours(hourCount: number): void {
  context.clock.advanceBy(hourCount * MS_PER_HOUR);
}

function getPendingHours(): number[] {
  return context.notifier.getPending().map(({ at }) => (at - NOW) / MS_PER_HOUR);
}

function getDeliveredTitles(): string[] {
  return context.notifier.getDelivered().map(({ title }) => title);
}

beforeEach(async () => {
  context = await createTestContext();
  ruleId = (await saveAlertRule(context, { draft: buildAlertRuleDraft({ leadHours: 2 }) })).id;
});

describe('a pending alert', () => {
  beforeEach(() => refreshWith(buildClosureRecord(10)));

  it('is scheduled for a location that no route contains', () => {
    expect(getPendingHours()).toEqual([8]);
  });

  it('causes no call and no write in a second run', async () => {
    const spies = [
      jest.spyOn(context.notifier, 'schedule'),
      jest.spyOn(context.notifier, 'cancel'),
      jest.spyOn(context.database, 'write'),
    ];

    await syncAlerts(context);

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0]);
  });

  it('follows a changed start', async () => {
    await refreshWith(buildClosureRecord(12));

    expect(getPendingHours()).toEqual([10]);
  });

  it('follows a changed lead time', async () => {
    await changeRule({ leadHours: 6 });

    expect(getPendingHours()).toEqual([4]);
  });

  it('follows a changed text', async () => {
    await refreshWith({ ...buildClosureRecord(10), text: 'AD CLSD' });

    expect(context.notifier.getPending()).toMatchObject([{ title: 'EGLL: Aerodrome closed' }]);
  });

  it('is merged with a later NOTAM that has the same start', async () => {
    await refreshWith(buildClosureRecord(10), {
      ...buildClosureRecord(10),
      number: 'A0201/27',
      text: 'AD CLSD',
    });

    expect(context.notifier.getPending()).toMatchObject([
      { target: { type: 'notams', location: { code: 'EGLL' } } },
    ]);
  });

  it('is cancelled with its NOTAM', async () => {
    await refreshWith();

    expect(getPendingHours()).toEqual([]);
  });

  it('is replaced by the alert of its NOTAMR', async () => {
    await refreshWith(buildSuccessorRecord(buildClosureRecord(20), 'R', 'A0210/27'));

    expect(getPendingHours()).toEqual([18]);
  });

  it('is cancelled when its rule is disabled', async () => {
    await changeRule({ enabled: false });

    expect(getPendingHours()).toEqual([]);
  });

  it('is cancelled when its rule is deleted', async () => {
    await deleteAlertRule(context, ruleId);
    await syncAlerts(context);

    expect(getPendingHours()).toEqual([]);
  });

  it('is cancelled when its rule moves to a location that is not loaded', async () => {
    await changeRule({ target: { kind: 'airport', code: 'LSZH' } });

    expect(getPendingHours()).toEqual([]);
  });

  it('is suspended for as long as the subscription is inactive', async () => {
    await context.entitlementStore.saveChanges({ active: false });
    await syncAlerts(context);
    expect(getPendingHours()).toEqual([]);

    await context.entitlementStore.saveChanges({ active: true });
    await syncAlerts(context);
    expect(getPendingHours()).toEqual([8]);
  });

  it('survives a failed fetch', async () => {
    context.notamSource.setFailure('unavailable');
    await refreshWith();

    expect(getPendingHours()).toEqual([8]);
  });

  it('survives a cleared cache that cannot be loaded again', async () => {
    await clearCachedNotams(context);
    context.network.setAirplaneMode(true);
    await refreshRoutes(context);

    expect(getPendingHours()).toEqual([8]);
  });

  it('follows a changed lead time while the cache is empty', async () => {
    await clearCachedNotams(context);
    await changeRule({ leadHours: 6 });

    expect(getPendingHours()).toEqual([4]);
  });

  it('is scheduled again after the system has discarded it', async () => {
    await context.notifier.cancel(context.notifier.getPending()[0]!.identifier);
    await syncAlerts(context);

    expect(getPendingHours()).toEqual([8]);
  });

  it('is not posted again after the system has delivered it', async () => {
    advanceHours(9);
    await syncAlerts(context);

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });
});

describe('an alert that fired immediately', () => {
  beforeEach(() => refreshWith(buildClosureRecord(1.5)));

  it.each<[string, () => Promise<unknown>]>([
    ['a restart', async () => (context = await startTestContext(context))],
    ['a cleared cache', () => clearCachedNotams(context).then(() => syncAlerts(context))],
    ['a response that omits its NOTAM', () => refreshWith()],
    ['its rule is switched off and on', () => changeRule({ enabled: false }).then(() => changeRule({}))],
    ['a longer lead time', () => changeRule({ leadHours: 24 })],
  ])('does not repeat after %s', async (_, runStep) => {
    await runStep();
    await refreshWith(buildClosureRecord(1.5));

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });

  it('fires again when its NOTAM starts earlier than announced', async () => {
    await refreshWith(buildClosureRecord(0.5));

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE, CLOSURE_TITLE]);
  });

  it('is scheduled for a shorter lead time that is still ahead', async () => {
    await changeRule({ leadHours: 1 });

    expect(getPendingHours()).toEqual([0.5]);
  });
});

describe('alerts beyond the soonest 60', () => {
  beforeEach(() => refreshWith(...buildHourlyRecords(75)));

  it('are scheduled as earlier ones are delivered', async () => {
    advanceHours(5);
    await syncAlerts(context);

    expect(getPendingHours()).toEqual(Array.from({ length: 60 }, (_, index) => index + 6));
  });

  it('fire immediately when the next run finds them overdue', async () => {
    advanceHours(61.5);
    await syncAlerts(context);

    expect(getDeliveredTitles().slice(59)).toEqual(['EGLL: Taxiway A60 closed', 'EGLL: Taxiway A61 closed']);
  });
});

describe('without the permission', () => {
  async function setPermission(status: 'granted' | 'denied'): Promise<void> {
    context.notifier.setPermissionStatus(status);
    await syncAlerts(context);
  }

  it('holds a due alert until the permission is granted', async () => {
    await setPermission('denied');
    await refreshWith(buildClosureRecord(1));

    await setPermission('granted');

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });

  it('posts an alert that the system discarded in the meantime', async () => {
    await refreshWith(buildClosureRecord(3));
    await setPermission('denied');
    advanceHours(2);

    await setPermission('granted');

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });

  it('leaves pending notifications with the system', async () => {
    await refreshWith(buildClosureRecord(3));

    await setPermission('denied');

    expect(getPendingHours()).toEqual([1]);
  });
});

describe('faults', () => {
  it('posts once when runs overlap', async () => {
    await refreshWith(buildClosureRecord(10));
    await saveAlertRule(context, { ruleId, draft: buildAlertRuleDraft({ leadHours: 24 }) });

    await Promise.all([syncAlerts(context), syncAlerts(context)]);

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });

  it('repeats a failed post in the next run', async () => {
    jest.spyOn(context.notifier, 'post').mockRejectedValueOnce(new Error('Simulated failure'));
    await Promise.allSettled([refreshWith(buildClosureRecord(1))]);

    await syncAlerts(context);

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });

  it('does not count an alert as delivered when scheduling it failed', async () => {
    await refreshWith(buildClosureRecord(10));
    jest.spyOn(context.notifier, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));
    await expect(changeRule({ leadHours: 9 })).rejects.toThrow('1 of 2 Notifier calls failed');

    advanceHours(2);
    await syncAlerts(context);

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });

  it('posts once when the first write fails', async () => {
    await refreshWith(buildClosureRecord(10));
    context.sqlite.exec(
      "CREATE TRIGGER fault BEFORE INSERT ON scheduled_alerts BEGIN SELECT RAISE(FAIL, 'full'); END",
    );
    await expect(changeRule({ leadHours: 24 })).rejects.toThrow('scheduled_alerts');

    context.sqlite.exec('DROP TRIGGER fault');
    await syncAlerts(context);

    expect(getDeliveredTitles()).toEqual([CLOSURE_TITLE]);
  });
});
