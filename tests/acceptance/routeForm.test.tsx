import { screen, waitFor, within } from '@testing-library/react-native';

import type { Route, RouteDraft } from '@/domain/route/route';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { saveRoute } from '@/services/routes/saveRoute';
import { getRoutes } from '@/storage/routeRepository';
import { buildFlightPath, buildNotamRecord, buildRouteDraft } from '@tests/support/factories';
import { pressControl, renderApp, setSwitch } from '@tests/support/renderApp';
import {
  chooseLocation,
  chooseRouteOption,
  fillField,
  findRouteCard,
  openRouteForm,
} from '@tests/support/routeActions';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

const ROUTE_NAME = 'London – Zurich';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openNewRoute(typeLabel?: string): Promise<void> {
  await renderApp(context);
  await openRouteForm(typeLabel);
}

/** Opens the form of a saved route, by default from EGLL to LSZH. */
async function openSavedRoute(
  overrides: Partial<RouteDraft> = {},
  changeDatabase?: () => void,
): Promise<void> {
  await saveRoute(context, {
    draft: buildRouteDraft({ name: ROUTE_NAME, geometry: buildFlightPath(), ...overrides }),
  });
  await refreshRoutes(context);
  changeDatabase?.();
  await renderApp(context);
  await chooseRouteOption(ROUTE_NAME, 'Edit route');
  await findFirChip('EGTT');
}

function findFirChip(firId: string) {
  return screen.findByRole('button', { name: new RegExp(`^Remove ${firId}`) });
}

async function saveForm(): Promise<Route> {
  await pressControl('Save route');
  await screen.findByText('Not read yet');
  return (await context.database.read(getRoutes))[0];
}

describe('flight path', () => {
  it('check 2: shows the FIRs of both airports and those crossed, then lists the route with its count', async () => {
    ['EGLL', 'LSZH', 'LFFF'].forEach((location, index) =>
      context.notamSource.addRecord(buildNotamRecord({ location, number: `A010${index}/27` })),
    );
    await openNewRoute();

    await chooseLocation('Departure', 'EGLL');
    await chooseLocation('Arrival', 'LSZH');
    for (const firId of ['EGTT', 'LFFF', 'LFEE', 'LSAS']) expect(await findFirChip(firId)).toBeOnTheScreen();
    await pressControl('Save route');

    expect(await within(await findRouteCard(ROUTE_NAME)).findByText('3')).toBeOnTheScreen();
  });

  it('clears an error once its field is corrected', async () => {
    await openSavedRoute();
    await chooseLocation('Arrival', 'EGLL');
    await pressControl('Save route');
    expect(await screen.findByText('Arrival must differ from departure')).toBeOnTheScreen();

    await chooseLocation('Departure', 'EIDW');

    await waitFor(() => expect(screen.queryByText('Arrival must differ from departure')).toBeNull());
  });

  it('reverses with one tap', async () => {
    await openSavedRoute();

    await pressControl('Reverse route');

    expect(await saveForm()).toMatchObject({ name: 'Zurich – London', airportIcaos: ['LSZH', 'EGLL'] });
  });

  it("adds an alternate's FIR", async () => {
    await openSavedRoute();

    await chooseLocation('Add alternate', 'LIMC');

    expect(await findFirChip('LIMM')).toBeOnTheScreen();
  });

  it('reports the cap on airports along the route', async () => {
    await openSavedRoute();

    await setSwitch('Airports along the route', true);

    expect(await screen.findByText(/^50 nearest of \d+, out to \d+ nm/)).toBeOnTheScreen();
  });

  it('stays editable after an airport has left the database', async () => {
    await openSavedRoute({}, () => context.sqlite.exec("DELETE FROM airports WHERE icao = 'LSZH'"));
    expect(screen.getByText(/^No longer in the airport database: LSZH/)).toBeOnTheScreen();

    await fillField('Corridor', '40');

    expect(await saveForm()).toMatchObject({ airportIcaos: ['EGLL', 'LSZH'], shape: { bufferNm: 40 } });
  });
});

describe('FIR chips', () => {
  it('saves a route without a removed FIR', async () => {
    await openSavedRoute();

    await pressControl(/^Remove LFFF/);

    expect((await saveForm()).firIds).not.toContain('LFFF');
  });

  it('restores a removed FIR when the geometry changes', async () => {
    await openSavedRoute({ removedFirIds: ['LFFF'] });
    expect(screen.queryByRole('button', { name: /^Remove LFFF/ })).toBeNull();

    await fillField('Corridor', '30');

    expect(await findFirChip('LFFF')).toBeOnTheScreen();
  });

  it('keeps an added national list when the geometry changes', async () => {
    await openSavedRoute();
    await chooseLocation('Add FIR', 'LFXX');

    await chooseLocation('Arrival', 'EIDW');

    expect((await saveForm()).firIds).toContain('LFXX');
  });
});

describe('airport and radius', () => {
  beforeEach(async () => {
    await openNewRoute('Airport + radius');
    await chooseLocation('Airport', 'EDDF');
  });

  it('check 3: blocks a radius of 600 with "Radius must be 5–500 nm"', async () => {
    await fillField('Radius', '600');

    await pressControl('Save route');

    expect(await screen.findByText('Radius must be 5–500 nm')).toBeOnTheScreen();
    expect(await context.database.read(getRoutes)).toEqual([]);
  });

  it('adds a large airport that the cap left out with one tap', async () => {
    await fillField('Radius', '100');

    await pressControl(/^EDDK/, 'checkbox');

    expect((await saveForm()).airportIcaos).toContain('EDDK');
  });
});

describe('airport list', () => {
  beforeEach(() => openNewRoute('Airport list'));

  it('saves pasted codes that were not added yet', async () => {
    await fillField('Paste codes', 'egll, LSZH; jfk');

    expect((await saveForm()).airportIcaos).toEqual(['EGLL', 'LSZH', 'KJFK']);
  });

  it('does not save while a pasted code is unknown', async () => {
    await fillField('Paste codes', 'egll qqqq');

    await pressControl('Save route');

    expect(await screen.findByText('No airport found for QQQQ.')).toBeOnTheScreen();
    expect(await context.database.read(getRoutes)).toEqual([]);
  });

  it('reorders airports', async () => {
    await fillField('Paste codes', 'EGLL LSZH KJFK');
    await pressControl('Add to list');

    await pressControl('Move KJFK up');

    expect((await saveForm()).airportIcaos).toEqual(['EGLL', 'KJFK', 'LSZH']);
  });
});

describe('map area', () => {
  it('opens the map for drawing', async () => {
    await openNewRoute('Map area');

    expect(await screen.findByText('Use this area')).toBeOnTheScreen();
  });

  it('blocks an area at sea whose only FIR was removed', async () => {
    await openSavedRoute({ geometry: { type: 'mapArea', pathCoords: [{ lat: 54, lon: 1.5 }], radiusNm: 5 } });
    await pressControl(/^Remove EGTT/);
    await waitFor(() => expect(screen.queryByRole('button', { name: /^Remove EGTT/ })).toBeNull());

    await pressControl('Save route');

    expect(await screen.findByText('Add at least one airport or FIR')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('requests the permission when the toggle is turned on', async () => {
    context.notifier.setPermissionStatus('undetermined');
    await openSavedRoute();

    await setSwitch('Notify on new NOTAMs', true);

    expect(await context.notifier.getPermissionStatus()).toBe('granted');
  });

  it('warns of a denied permission and still saves the toggle', async () => {
    context.notifier.setPermissionStatus('denied');
    await openSavedRoute();

    await setSwitch('Notify on new NOTAMs', true);

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
    expect((await saveForm()).notifyNew).toBe(true);
  });

  it('offers to turn on background refresh', async () => {
    await openSavedRoute({ notifyNew: true });

    await pressControl('Turn on');

    await waitFor(() => expect(context.settingsStore.getState().backgroundRefresh).toBe(true));
  });
});

describe('unsaved input', () => {
  it('stays when the user declines to discard it', async () => {
    jest.spyOn(context.dialogs, 'requestConfirmation').mockResolvedValue(false);
    await openNewRoute();
    await fillField('Route name', 'Monday');

    await pressControl('Close');

    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Monday');
  });

  it('is not assumed when only the type of a new route changed', async () => {
    jest.spyOn(context.dialogs, 'requestConfirmation').mockResolvedValue(false);
    await openNewRoute('Airport list');

    await pressControl('Close');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('can be saved again after a failed save', async () => {
    await openSavedRoute();
    await fillField('Route name', 'Monday');
    context.sqlite.pragma('query_only = ON');
    await pressControl('Save route');
    expect(await screen.findByText(/^Couldn't save the route/)).toBeOnTheScreen();

    context.sqlite.pragma('query_only = OFF');

    expect((await saveForm()).name).toBe('Monday');
  });
});
