import { range } from 'es-toolkit';

import type { BriefingItem } from '@/domain/briefing/briefing';
import type { Notam } from '@/domain/notam/notam';
import { buildAlertRule } from '@tests/support/alertFixtures';
import { addHoursToNow, buildBriefingItem, NOW } from '@tests/support/factories';

import { type AlertPlan, type AlertPlanInput, planAlerts } from './planAlerts';

function buildItem(startHours: number, overrides: Partial<Notam> = {}): BriefingItem {
  return buildBriefingItem({
    notamId: `A${startHours}/27`,
    effectiveStart: addHoursToNow(startHours),
    ...overrides,
  });
}

function planItems(items: BriefingItem[], overrides: Partial<AlertPlanInput> = {}): AlertPlan {
  return planAlerts({
    rules: [{ rule: buildAlertRule(), items }],
    storedAlerts: [],
    pendingIdentifiers: new Set(),
    isPermissionGranted: true,
    now: NOW,
    ...overrides,
  });
}

it('plans a notification at the start minus the lead time', () => {
  expect(planItems([buildItem(3)]).futureNotifications).toMatchObject([
    { fireAt: addHoursToNow(1), title: 'EGLL: Taxiway A closed', body: 'A3/27 takes effect 1 Mar 12:00Z.' },
  ]);
});

it.each([1, 2])('makes a NOTAM that starts in %d h due immediately', (startHours) => {
  expect(planItems([buildItem(startHours)])).toMatchObject({
    dueNotifications: [expect.anything()],
    futureNotifications: [],
  });
});

it.each([-1, 0])('plans nothing for a NOTAM that starts in %d h', (startHours) => {
  expect(planItems([buildItem(startHours)]).alerts).toEqual([]);
});

it('plans nothing for a checklist', () => {
  expect(planItems([buildItem(3, { isChecklist: true })]).alerts).toEqual([]);
});

it('merges alerts with one time, most severe first', () => {
  const closure = buildItem(3, { notamId: 'B9/27', summary: 'Aerodrome closed', severity: 'critical' });
  const others = range(4).map((index) => buildItem(3, { notamId: `B${index}/27` }));

  expect(planItems([...others, closure]).futureNotifications).toMatchObject([
    {
      title: 'EGLL: 5 NOTAMs from 1 Mar 12:00Z',
      body: 'Aerodrome closed · Taxiway A closed · Taxiway A closed · 2 more',
    },
  ]);
});

it('merges overdue alerts with different times', () => {
  expect(planItems([buildItem(2), buildItem(1)]).dueNotifications).toMatchObject([
    { title: 'EGLL: 2 NOTAMs from 1 Mar 10:00Z' },
  ]);
});

it('keeps the soonest 60 notifications across rules', () => {
  const rules = [
    { rule: buildAlertRule({ id: 'later' }), items: range(43, 83).map((hours) => buildItem(hours)) },
    { rule: buildAlertRule({ id: 'sooner' }), items: range(3, 43).map((hours) => buildItem(hours)) },
  ];

  const fireTimes = planItems([], { rules }).futureNotifications.map(({ fireAt }) => fireAt);

  expect(fireTimes).toEqual(range(1, 61).map(addHoursToNow));
});

it('derives the same notifications from any order of the NOTAMs', () => {
  const items = [buildItem(3), buildItem(3, { notamId: 'B1/27' })];

  expect(planItems([...items].reverse()).futureNotifications).toEqual(planItems(items).futureNotifications);
});

it('does not repeat an alert when another copy of its NOTAM becomes the listed one', () => {
  const copy = buildItem(1);
  const original = { ...buildItem(1, { notamId: '03/001' }), copies: [copy.notam] };

  expect(planItems([original], { storedAlerts: planItems([copy]).alerts }).dueNotifications).toEqual([]);
});

it('makes an alert due when the system still holds it after its time', () => {
  const { alerts, futureNotifications } = planItems([buildItem(3)]);
  const pendingIdentifiers = new Set(futureNotifications.map(({ identifier }) => identifier));

  const plan = planItems([buildItem(3)], { storedAlerts: alerts, pendingIdentifiers, now: addHoursToNow(2) });

  expect(plan.dueNotifications).toHaveLength(1);
});

it('discards a delivered alert once its NOTAM has started', () => {
  const storedAlerts = planItems([buildItem(1)]).alerts;

  expect(planItems([], { storedAlerts, now: addHoursToNow(1) }).alerts).toEqual([]);
});
