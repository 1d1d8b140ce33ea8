import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/time/time';
import { saveAlertRule } from '@/services/alerts/alertRules';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { getAlertRules } from '@/storage/alertRepository';
import { buildAlertRuleDraft, buildClosureRecord, buildHourlyRecords } from '@tests/support/alertFixtures';
import { addHoursToNow } from '@tests/support/factories';
import { createLoadedRoute, RUNWAY_RECORD } from '@tests/support/refreshFixtures';
import {
  applyExternalChange,
  pressControl,
  pressSubmitButton,
  renderApp,
  setSwitch,
} from '@tests/support/renderApp';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

const RULE_SWITCH = { name: 'EGLL alert, 2 h before' };
const RULE_CARD = /^EGLL · London Heathrow, /;

/** A device with a 2 h rule for EGLL, after its first fetch. */
async function createContextWithRule(records = [buildClosureRecord(3)]): Promise<TestContext> {
  const context = await createTestContext({ records });
  await saveAlertRule(context, { draft: buildAlertRuleDraft() });
  await refreshRoutes(context);
  return context;
}

async function openAlerts(context: TestContext): Promise<void> {
  await renderApp(context);
  await pressControl('Alerts');
}

/** Keeps the default lead time of 2 h. */
async function submitHeathrowAlert(): Promise<void> {
  await pressControl('Add alert');
  await pressControl('Choose airport or FIR');
  fireEvent.changeText(await screen.findByPlaceholderText('Search by code, name or city'), 'heathrow');
  await pressControl(/^EGLL, /);
  await pressSubmitButton('Save alert');
}

it('identifies an upcoming NOTAM by its number', async () => {
  const record = buildClosureRecord(3);
  await openAlerts(await createContextWithRule([record]));

  expect(await screen.findByText(`EGLL ${record.number} · today 12:00Z`)).toBeOnTheScreen();
});

it('turns background refresh on from the Alerts screen', async () => {
  const context = await createContextWithRule();
  await openAlerts(context);

  await pressControl('Turn on');

  await waitFor(() => expect(screen.queryByText(/^Background refresh is off/)).toBeNull());
});

describe('adding an alert', () => {
  it('check 9: notifies 1 h later for a 2 h lead and a NOTAM that starts in 3 h', async () => {
    const context = await createTestContext({ records: [buildClosureRecord(3)] });
    context.notifier.setPermissionStatus('undetermined');
    await openAlerts(context);

    await submitHeathrowAlert();
    expect(await screen.findByText('2 h before · next today 10:00Z')).toBeOnTheScreen();
    await waitFor(() => expect(context.notifier.getPending()).toHaveLength(1));

    await applyExternalChange(() => context.clock.advanceBy(59 * MS_PER_MINUTE));
    expect(context.notifier.getDelivered()).toEqual([]);
    await applyExternalChange(() => context.clock.advanceBy(MS_PER_MINUTE));
    expect(context.notifier.getDelivered()).toMatchObject([{ title: 'EGLL: Runway 09L/27R closed' }]);
  });

  it('refuses a second rule with the same target and lead time', async () => {
    const context = await createContextWithRule();
    await openAlerts(context);

    await submitHeathrowAlert();

    expect(await screen.findByText(/^You already have an alert for EGLL 2 h before/)).toBeOnTheScreen();
    expect(await context.database.read(getAlertRules)).toHaveLength(1);
  });

  it('saves with a link to the system settings when the permission is denied', async () => {
    const context = await createTestContext({ records: [buildClosureRecord(3)] });
    context.notifier.setPermissionStatus('denied');
    await openAlerts(context);

    await submitHeathrowAlert();
    expect(await screen.findByRole('switch', RULE_SWITCH)).toBeChecked();
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('says that the next alert is unknown when the fetch fails', async () => {
    const context = await createTestContext();
    context.notamSource.setFailure('unavailable');
    await openAlerts(context);

    await submitHeathrowAlert();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('2 h before · next alert unknown')).toBeOnTheScreen();
    expect(screen.getByText('NOTAMs not loaded')).toBeOnTheScreen();
  });
});

describe('an existing alert', () => {
  it('is cancelled by its switch', async () => {
    const context = await createContextWithRule();
    await openAlerts(context);

    await setSwitch(RULE_SWITCH.name, false);

    expect(await screen.findByText('2 h before · off')).toBeOnTheScreen();
    await waitFor(() => expect(context.notifier.getPending()).toEqual([]));
  });

  it('is rescheduled by a new lead time', async () => {
    const context = await createContextWithRule();
    await openAlerts(context);

    await pressControl(RULE_CARD);
    await pressControl('Decrease lead time');
    await pressSubmitButton('Save alert');

    expect(await screen.findByText('1 h before · next today 11:00Z')).toBeOnTheScreen();
    await waitFor(() => expect(context.notifier.getPending()).toMatchObject([{ at: addHoursToNow(2) }]));
  });

  it('is deleted from its form', async () => {
    const context = await createContextWithRule();
    await openAlerts(context);

    await pressControl(RULE_CARD);
    await pressSubmitButton('Delete alert');

    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
    await waitFor(() => expect(context.notifier.getPending()).toEqual([]));
  });

  it('is scheduled on launch without a connection', async () => {
    const context = await createContextWithRule();
    await context.notifier.cancel(context.notifier.getPending()[0]!.identifier);
    context.network.setAirplaneMode(true);

    await renderApp(context);

    await waitFor(() => expect(context.notifier.getPending()).toHaveLength(1));
  });

  it('is scheduled once the permission is granted', async () => {
    const context = await createTestContext({ records: [buildClosureRecord(3)] });
    context.notifier.setPermissionStatus('undetermined');
    await saveAlertRule(context, { draft: buildAlertRuleDraft() });
    await openAlerts(context);

    await pressControl('Allow');

    await waitFor(() => expect(context.notifier.getPending()).toHaveLength(1));
  });

  it('says when the alerts that the device holds run out', async () => {
    await openAlerts(await createContextWithRule(buildHourlyRecords(61)));

    expect(await screen.findByText(/holds the next 60 alerts.* Wed 22:00Z/)).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  it('opens its NOTAM from a cold start', async () => {
    const context = await createContextWithRule([buildClosureRecord(1)]);
    context.notifier.tapNotification(context.notifier.getDelivered()[0]!.target);

    await renderApp(context);

    expect(await screen.findByRole('heading', { name: 'A0200/27' })).toBeOnTheScreen();
  });

  it('opens the NOTAMs of a merged alert', async () => {
    const context = await createContextWithRule([buildClosureRecord(3), ...buildHourlyRecords(1)]);
    await renderApp(context);

    await applyExternalChange(() =>
      context.notifier.tapNotification(context.notifier.getPending()[0]!.target),
    );

    expect((await screen.findAllByText(/From your alert/i))[0]).toBeOnTheScreen();
    expect(screen.getByText('Taxiway A1 closed')).toBeOnTheScreen();
  });

  it('opens its route', async () => {
    const { context, route } = await createLoadedRoute([RUNWAY_RECORD]);
    await renderApp(context);

    await applyExternalChange(() => context.notifier.tapNotification({ type: 'route', routeId: route.id }));

    expect(await screen.findByText('Runway 09L/27R closed')).toBeOnTheScreen();
  });

  it.each([
    [{ type: 'route', routeId: 'deleted' }, 'This route was deleted'],
    [{ type: 'notam', notamKey: 'deleted' }, 'No longer on this device'],
  ] as const)('explains the deleted target %j', async (target, expectedText) => {
    const context = await createTestContext();
    await renderApp(context);

    await applyExternalChange(() => context.notifier.tapNotification(target));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('waits behind the paywall until the subscription is active', async () => {
    const context = await createTestContext({ isSubscribed: false });
    context.notifier.tapNotification({ type: 'route', routeId: 'deleted' });
    await renderApp(context);
    expect(screen.queryByText('This route was deleted')).toBeNull();

    await applyExternalChange(() => context.billing.setState({ subscription: 'active' }));

    expect(await screen.findByText('This route was deleted')).toBeOnTheScreen();
  });
});

it('prefills the form from a NOTAM', async () => {
  const { context } = await createLoadedRoute([RUNWAY_RECORD]);
  await renderApp(context);
  await pressControl(/^Home, /);
  await pressControl(/^(?!Bookmark).*Runway 09L\/27R closed/);

  await pressControl('Alert for EGLL');
  await pressSubmitButton('Save alert');

  expect(await screen.findByText('Alert saved for EGLL, 2 h before')).toBeOnTheScreen();
  expect(await context.database.read(getAlertRules)).toMatchObject([
    { targetType: 'airport', targetId: 'EGLL' },
  ]);
});
