import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RefreshControl } from 'react-native';

import * as displayText from '@/domain/list/displayText';
import { MS_PER_HOUR } from '@/domain/time/time';
import * as bookmarkHook from '@/hooks/bookmarks/useIsBookmarked';
import { saveRoute } from '@/services/routes/saveRoute';
import { buildFlightPath, buildNotamRecord, buildRouteDraft } from '@tests/support/factories';
import { chooseMenuAction, getListedIds, openHomeRoute, renderOpenRoute } from '@tests/support/notamScreens';
import {
  createLoadedRoute,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext, startTestContext } from '@tests/support/testPorts';

const EMPTY_AIRFIELD_MESSAGE = 'No NOTAMs returned; the source may not cover this airfield';

afterEach(() => jest.restoreAllMocks());

describe('Route NOTAMs', () => {
  it('check 5: shows stored NOTAMs with an offline banner in airplane mode', async () => {
    const { context } = await createLoadedRoute([RUNWAY_RECORD]);
    await renderApp(context);
    await applyExternalChange(() => context.network.setAirplaneMode(true));
    await applyExternalChange(() => context.clock.advanceBy(2 * MS_PER_HOUR));

    await openHomeRoute();

    expect(await screen.findByText('Offline – showing data from 1 Mar 09:00Z')).toBeOnTheScreen();
    expect(screen.getByText('RWY 09L/27R CLSD')).toBeOnTheScreen();
  });

  it('states the severity, identity, status and times of a NOTAM in words', async () => {
    await renderOpenRoute([RUNWAY_RECORD]);

    expect(await screen.findByText('Runway 09L/27R closed')).toBeOnTheScreen();
    expect(screen.getByText('Critical · Runway · EGLL A0102/27')).toBeOnTheScreen();
    expect(screen.getByText('In force')).toBeOnTheScreen();
    expect(screen.getByText('28 Feb 09:00Z – 11 Mar 09:00Z')).toBeOnTheScreen();
  });

  it('updates a status as the clock advances', async () => {
    const { context } = await renderOpenRoute([buildNotamRecord({ startHours: 1 })]);
    await screen.findByText('Starts in 1 h');

    await applyExternalChange(() => context.clock.advanceBy(MS_PER_HOUR));

    expect(await screen.findByText('In force')).toBeOnTheScreen();
  });

  it.each(['Grouped', 'Chronological', 'Compact'])(
    'reports a failed location, not an empty one, in %s',
    async (layout) => {
      const context = await createTestContext({ records: [RUNWAY_RECORD] });
      context.notamSource.setFailure('unavailable', ['EGKK']);
      await saveListRoute(context, ['EGLL', 'EGKK']);
      await renderApp(context);
      await openHomeRoute();

      await pressControl(layout, 'radio');

      expect(await screen.findByText('Not loaded. The NOTAM source is down.')).toBeOnTheScreen();
      expect(screen.queryByText(EMPTY_AIRFIELD_MESSAGE)).toBeNull();
    },
  );

  it('marks the header of a location whose update failed', async () => {
    const { context } = await renderOpenRoute([RUNWAY_RECORD]);
    context.notamSource.setFailure('timeout', ['EGLL']);
    await applyExternalChange(() => context.clock.advanceBy(3 * MS_PER_HOUR));

    await pressControl('Refresh');

    expect(
      await screen.findAllByRole('button', { name: /^EGLL .*Update failed · loaded 3 h ago/ }),
    ).not.toHaveLength(0);
    expect(getListedIds()).toEqual([RUNWAY_RECORD.number]);
  });

  it('refreshes a stale route when it is opened', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    await renderApp(context);
    await screen.findByRole('button', { name: /^Home, / });
    context.notamSource.addRecord(RUNWAY_RECORD);
    await applyExternalChange(() => context.clock.advanceBy(MS_PER_HOUR));

    await openHomeRoute();

    expect(await screen.findByText('A0102/27')).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    const { context } = await renderOpenRoute([TAXIWAY_RECORD]);
    context.notamSource.addRecord(RUNWAY_RECORD);

    await applyExternalChange(() => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh'));

    expect(await screen.findByText('A0102/27')).toBeOnTheScreen();
  });

  it('counts the critical NOTAMs of a collapsed location in its header', async () => {
    await renderOpenRoute([{ ...RUNWAY_RECORD, location: 'EGKK', icaoLocation: 'EGKK' }], ['EGLL', 'EGKK']);

    await pressControl(/^EGKK · /);

    expect(screen.getByRole('button', { name: /^EGKK .*1 critical$/, expanded: false })).toBeOnTheScreen();
    expect(getListedIds()).toEqual([]);
  });

  it('remembers the layout after a restart', async () => {
    const { context } = await renderOpenRoute([RUNWAY_RECORD]);
    await pressControl('Compact', 'radio');
    screen.unmount();

    await renderApp(await startTestContext(context));
    await openHomeRoute();

    expect(screen.getByRole('radio', { name: 'Compact' })).toBeChecked();
  });

  it('re-renders one row when one of 5,000 NOTAMs is starred', async () => {
    const records = range(5000).map((index) => buildNotamRecord({ number: `A${1000 + index}/27` }));
    await renderOpenRoute(records);
    await screen.findAllByText('Taxiway A closed');
    const [notamId] = getListedIds();
    const cardRenderSpy = jest.spyOn(displayText, 'getPreviewText');
    const starRenderSpy = jest.spyOn(bookmarkHook, 'useIsBookmarked');

    await userEvent.press(screen.getByLabelText(`Bookmark ${notamId}`));
    await screen.findByLabelText(`Remove bookmark ${notamId}`);

    expect(new Set(starRenderSpy.mock.calls.flat()).size).toBe(1);
    expect(cardRenderSpy).not.toHaveBeenCalled();
    expect(getListedIds().length).toBeLessThan(50);
  });

  it('reverses a flight path from the menu', async () => {
    const context = await createTestContext();
    await saveRoute(context, { draft: buildRouteDraft({ geometry: buildFlightPath() }) });
    await renderApp(context);
    await openHomeRoute();

    await chooseMenuAction('Reverse route');

    expect(await screen.findByText('EGLL · Arrival')).toBeOnTheScreen();
  });
});
