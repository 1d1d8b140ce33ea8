import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEFAULT_FILTER } from '@/domain/filter/filter';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { MS_PER_HOUR } from '@/domain/time/time';
import { saveFilter, saveFlightDetails } from '@/services/routes/routeActions';
import { addHoursToNow, buildFlight, buildNotamRecord } from '@tests/support/factories';
import { layOutMap, moveMap, tapMap, tapMarker } from '@tests/support/mapActions';
import { mapCommands } from '@tests/support/mapsMock';
import { getListedIds, getRowName, openHomeRoute, renderOpenRoute } from '@tests/support/notamScreens';
import {
  type LoadedRoute,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testPorts';

const AREA_CENTER = { lat: 52, lon: -1 };

function buildFirRecord(number: string, text: string): NotamRecord {
  return buildNotamRecord({ location: 'EGTT', number, text });
}

const LARGE_AREA_RECORD = buildFirRecord('B0001/27', 'TEMPO DANGER AREA WI 20NM RADIUS OF 520000N 0010000W');
const SMALL_AREA_RECORD = buildFirRecord('B0002/27', 'PJE WI 5NM RADIUS OF 520000N 0010000W');

async function openMap(): Promise<void> {
  await pressControl('Map', 'radio');
  await layOutMap();
}

async function renderRouteMap(records: NotamRecord[]): Promise<LoadedRoute> {
  const loadedRoute = await renderOpenRoute(records);
  await openMap();
  return loadedRoute;
}

describe('NOTAMs on the map', () => {
  it('marks a closure without a position at its airport', async () => {
    await renderRouteMap([buildNotamRecord({ text: 'AD CLSD DUE TO AIR DISPLAY' })]);

    expect(await screen.findByLabelText('EGLL, 1 NOTAM, critical')).toBeOnTheScreen();
  });

  it.each([
    ['0800-1000', 'Active until 10:00Z'],
    ['1200-1400', 'Next in 3 h'],
  ])(
    'gives a closure for %s the status "%s" in the list, on the map and in the detail',
    async (schedule, status) => {
      const record = buildNotamRecord({ text: 'AD CLSD', schedule });
      await renderOpenRoute([record]);
      expect(await screen.findByText(status)).toBeOnTheScreen();

      await openMap();
      await tapMarker(/^EGLL, 1 NOTAM/);
      expect(screen.getByText(status)).toBeOnTheScreen();

      await pressControl(getRowName(record));
      await screen.findByRole('heading', { name: record.number });
      expect(screen.getByText(status)).toBeOnTheScreen();
    },
  );

  it("opens an airport's most severe NOTAM first", async () => {
    await renderRouteMap([TAXIWAY_RECORD, RUNWAY_RECORD]);

    await tapMarker(/^EGLL, 2 NOTAMs/);

    expect(getListedIds()).toEqual([RUNWAY_RECORD.number]);
  });

  it('pages through overlapping areas from the smallest', async () => {
    await renderRouteMap([LARGE_AREA_RECORD, SMALL_AREA_RECORD]);

    tapMap(AREA_CENTER);
    const firstPage = getListedIds();
    await pressControl('Next NOTAM');

    expect([firstPage, getListedIds()]).toEqual([[SMALL_AREA_RECORD.number], [LARGE_AREA_RECORD.number]]);
  });

  it('opens the detail from the card', async () => {
    await renderRouteMap([SMALL_AREA_RECORD]);
    tapMap(AREA_CENTER);

    await pressControl(getRowName(SMALL_AREA_RECORD));

    expect(await screen.findByRole('heading', { name: SMALL_AREA_RECORD.number })).toBeOnTheScreen();
  });

  it('counts NOTAMs, not markers, in a cluster', async () => {
    await renderRouteMap([
      buildFirRecord('B0011/27', 'CRANE AT 520000N 0010000W'),
      buildFirRecord('B0012/27', 'MAST AT 520000N 0010000W'),
      buildFirRecord('B0013/27', 'CRANE AT 520000N 0005200W'),
    ]);

    await moveMap(AREA_CENTER, 1);
    await tapMarker(/^3 NOTAMs/);

    expect(screen.getByText('1 of 3 here')).toBeOnTheScreen();
  });

  it('lists the NOTAMs that cannot be drawn', async () => {
    const firWideRecord = buildFirRecord('B0003/27', 'GNSS INTERFERENCE POSSIBLE');
    await renderRouteMap([RUNWAY_RECORD, firWideRecord]);

    await pressControl('1 not drawn');

    expect(await screen.findByRole('button', { name: getRowName(firWideRecord) })).toBeOnTheScreen();
  });
});

describe('what the map leaves out', () => {
  async function renderRunwayOnlyMap(): Promise<void> {
    const { context, route } = await renderRouteMap([TAXIWAY_RECORD, RUNWAY_RECORD]);
    const filter = { ...DEFAULT_FILTER, categories: ['runway' as const] };
    await applyExternalChange(() => saveFilter(context, { routeId: route.id, filter }));
    await screen.findByLabelText(/^EGLL, 1 NOTAM/);
  }

  it('shows what the filter hides on request', async () => {
    await renderRunwayOnlyMap();

    await pressControl('1 hidden');
    await pressControl('Show them on the map');

    expect(await screen.findByLabelText(/^EGLL, 2 NOTAMs/)).toBeOnTheScreen();
  });

  it("ignores the route's filter for all stored NOTAMs", async () => {
    await renderRunwayOnlyMap();

    await pressControl('All stored', 'radio');

    expect(await screen.findByLabelText(/^EGLL, 2 NOTAMs/)).toBeOnTheScreen();
  });

  it('follows the flight details', async () => {
    const { context, route } = await renderRouteMap([
      buildNotamRecord({ number: 'A0201/27', text: 'TWY B CLSD', endHours: 2 }),
      buildNotamRecord({ number: 'A0202/27', text: 'AD CLSD', startHours: 11 }),
    ]);
    const flight = buildFlight({ departureAt: addHoursToNow(12) });

    await applyExternalChange(() => saveFlightDetails(context, { routeId: route.id, flight }));

    expect(await screen.findByLabelText('EGLL, 1 NOTAM, critical')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1 hidden' })).toBeOnTheScreen();
  });
});

describe('incomplete data', () => {
  it('keeps the map and adds a status line when offline', async () => {
    const { context } = await renderRouteMap([RUNWAY_RECORD]);

    await applyExternalChange(() => context.network.setAirplaneMode(true));

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^EGLL, 1 NOTAM/)).toBeOnTheScreen();
  });

  it('offers a refresh when the data is 30 hours old', async () => {
    const { context } = await renderRouteMap([RUNWAY_RECORD]);

    await applyExternalChange(() => context.clock.advanceBy(30 * MS_PER_HOUR));

    expect(await screen.findByRole('button', { name: 'Refresh' })).toBeOnTheScreen();
  });

  it('does not present a failed first load as an airport without NOTAMs', async () => {
    const context = await createTestContext();
    context.notamSource.setFailure('refused');
    await saveListRoute(context, ['EGLL']);
    await renderApp(context);
    await openHomeRoute();

    await openMap();

    expect(await screen.findByLabelText('EGLL, NOTAMs not loaded')).toBeOnTheScreen();
    expect(screen.getByText(/not because there are none/)).toBeOnTheScreen();
  });
});

describe('Locate me', () => {
  it('requests the position only when tapped', async () => {
    const { context } = await renderOpenRoute([]);
    const requestPosition = jest
      .spyOn(context.positionProvider, 'requestPosition')
      .mockResolvedValue({ status: 'found', position: AREA_CENTER });
    await openMap();
    expect(requestPosition).not.toHaveBeenCalled();

    await pressControl('Locate me');

    expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  });

  it('moves the map to the position', async () => {
    const { context } = await renderRouteMap([]);
    jest
      .spyOn(context.positionProvider, 'requestPosition')
      .mockResolvedValue({ status: 'found', position: { lat: 47, lon: 8 } });

    await pressControl('Locate me');
    await screen.findByLabelText('Your position');

    expect(mapCommands.animateCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ center: { latitude: expect.closeTo(47, 1), longitude: expect.closeTo(8) } }),
      expect.anything(),
    );
  });

  it('offers the system settings after a refusal', async () => {
    await renderRouteMap([]);

    await pressControl('Locate me');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('map provider', () => {
  async function openStoredMap(hasGoogleMapsApiKey: boolean): Promise<void> {
    await renderApp(await createTestContext(), { hasGoogleMapsApiKey });
    await pressControl('Map');
  }

  it('is Google with a key', async () => {
    await openStoredMap(true);

    expect(await layOutMap()).toHaveProp('provider', 'google');
  });

  if (Platform.OS === 'ios') {
    it("is the system's without a key", async () => {
      await openStoredMap(false);

      expect((await layOutMap()).props.provider).toBeUndefined();
    });
  } else {
    it('is replaced by an explanation without a key', async () => {
      await openStoredMap(false);

      expect(await screen.findByText("The map isn't available")).toBeOnTheScreen();
      expect(screen.queryByTestId('map-surface')).toBeNull();
    });
  }
});
