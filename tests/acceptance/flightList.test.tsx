import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { MS_PER_HOUR } from '@/domain/time/time';
import { saveFlightDetails } from '@/services/routes/routeActions';
import { addHoursToNow, buildFlight, buildNotamRecord } from '@tests/support/factories';
import { chooseMenuAction, getListedIds, getRowName, renderOpenRoute } from '@tests/support/notamScreens';
import { CRANE_RECORD, RUNWAY_RECORD, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl } from '@tests/support/renderApp';
import type { TestContext } from '@tests/support/testPorts';

const LATER_RECORD = buildNotamRecord({ number: 'A0900/27', startHours: 48 });
const FLIGHT = buildFlight({ departureAt: addHoursToNow(1) });

async function renderRouteWithFlight(): Promise<TestContext> {
  const { context, route } = await renderOpenRoute([RUNWAY_RECORD, LATER_RECORD]);
  await applyExternalChange(() => saveFlightDetails(context, { routeId: route.id, flight: FLIGHT }));
  await screen.findByRole('button', { name: getRowName(RUNWAY_RECORD, 'During your flight') });
  return context;
}

describe('a list with flight details', () => {
  it('collapses a NOTAM outside the flight time', async () => {
    await renderRouteWithFlight();

    expect(getListedIds()).toEqual([RUNWAY_RECORD.number]);
  });

  it.each(['Grouped', 'Chronological', 'Compact'])(
    'expands the counted row with reasons in %s',
    async (layout) => {
      await renderRouteWithFlight();
      await pressControl(layout, 'radio');

      await pressControl('1 outside your flight time');

      expect(screen.getByRole('button', { name: getRowName(LATER_RECORD) })).toHaveTextContent(/your flight/);
    },
  );

  it('lists everything again, with a notice, once the flight has ended', async () => {
    const context = await renderRouteWithFlight();

    await applyExternalChange(() => context.clock.advanceBy(6 * MS_PER_HOUR));

    expect(screen.getByText(/^Your flight has ended/)).toBeOnTheScreen();
    expect(getListedIds()).toEqual([RUNWAY_RECORD.number, LATER_RECORD.number]);
  });
});

describe('selection', () => {
  it('shares only the NOTAMs chosen after a long press', async () => {
    const { context } = await renderOpenRoute([TAXIWAY_RECORD, RUNWAY_RECORD, CRANE_RECORD]);
    const shareText = jest.spyOn(context.shareSheet, 'shareText');

    await userEvent.longPress(await screen.findByRole('button', { name: getRowName(RUNWAY_RECORD) }));
    await pressControl(getRowName(CRANE_RECORD), 'checkbox');
    await pressControl('Share 2 selected');
    await pressControl('As text');

    await waitFor(() => expect(shareText).toHaveBeenCalledTimes(1));
    const sharedIds = new Set(shareText.mock.calls[0][0].message.match(/A\d{4}\/27/g));
    expect(sharedIds).toEqual(new Set([RUNWAY_RECORD.number, CRANE_RECORD.number]));
  });

  it('ends on Back without leaving the route', async () => {
    await renderOpenRoute([RUNWAY_RECORD]);
    await chooseMenuAction('Select NOTAMs');
    await screen.findByRole('button', { name: 'Share 0 selected', disabled: true });

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Bookmark A0102/27' })).toBeOnTheScreen();
  });
});
