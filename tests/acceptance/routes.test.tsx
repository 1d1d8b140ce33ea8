import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { saveRoute } from '@/services/routes/saveRoute';
import { getRoutes } from '@/storage/routeRepository';
import { buildFlightPath, buildRouteDraft } from '@tests/support/factories';
import {
  createLoadedRoute,
  RUNWAY_RECORD,
  saveListRoute,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl, renderApp } from '@tests/support/renderApp';
import { chooseRouteOption, findRouteCard, openRouteForm } from '@tests/support/routeActions';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

async function findCardText(text: string) {
  return within(await findRouteCard('Home')).findByText(text);
}

describe('route cards', () => {
  it('check 1: a fresh install shows "No routes yet", and New route opens the form', async () => {
    await renderApp(await createTestContext());
    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();

    await openRouteForm();

    expect(screen.getByRole('heading', { name: 'New route' })).toBeOnTheScreen();
  });

  it('counts NOTAMs, new NOTAMs and closures', async () => {
    const { context, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);
    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    await renderApp(context);

    expect(await findRouteCard('Home')).toHaveAccessibleName(
      'Home, Airport list, EGLL, 2 NOTAMs, 1 new, 1 closure, updated just now',
    );
  });

  it('says "Not loaded" and not 0 when the first fetch fails', async () => {
    const context = await createTestContext();
    await saveListRoute(context, ['EGLL']);
    context.notamSource.setFailure('unavailable');

    await renderApp(context);

    expect(await findCardText('Not loaded')).toBeOnTheScreen();
    expect(screen.queryByText('0')).toBeNull();
  });

  it('names a failed location until a retry succeeds', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    context.notamSource.setFailure('timeout', ['EGLL']);
    await refreshRoutes(context);
    await renderApp(context);
    expect(await findCardText('EGLL not updated')).toBeOnTheScreen();

    context.notamSource.setFailure(null);
    await pressControl('Retry');

    expect(await findCardText('Not read yet')).toBeOnTheScreen();
  });

  it('shows an offline badge without a connection', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    await renderApp(context);

    await applyExternalChange(() => context.network.setAirplaneMode(true));

    expect(await findCardText('Offline')).toBeOnTheScreen();
  });

  it('does not report an unreadable database as "No routes yet"', async () => {
    const context = await createTestContext();
    context.sqlite.exec('ALTER TABLE routes RENAME TO unreadable_routes');

    await renderApp(context);

    expect(await screen.findByText("Couldn't read your routes")).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    const { context } = await createLoadedRoute([TAXIWAY_RECORD]);
    await renderApp(context);
    await findRouteCard('Home');
    context.notamSource.addRecord(RUNWAY_RECORD);

    await applyExternalChange(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await findCardText('1 closure')).toBeOnTheScreen();
  });
});

describe('route options', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext();
    await saveListRoute(context, ['EGLL']);
    await saveRoute(context, {
      draft: buildRouteDraft({ name: 'London – Zurich', geometry: buildFlightPath() }),
    });
    await refreshRoutes(context);
    await renderApp(context);
  });

  function getListedNames(): string[] {
    return screen.getAllByText(/^(Home|London – Zurich)$/).map(({ props }) => props.children);
  }

  async function loadStoredNames(): Promise<string[]> {
    return (await context.database.read(getRoutes)).map(({ name }) => name);
  }

  it('moves a route without a gesture', async () => {
    await chooseRouteOption('Home', 'Move down');

    expect(getListedNames()).toEqual(['London – Zurich', 'Home']);
    expect(await loadStoredNames()).toEqual(['London – Zurich', 'Home']);
  });

  it('restores the order when it cannot be saved', async () => {
    context.sqlite.pragma('query_only = ON');

    await chooseRouteOption('Home', 'Move down');

    expect(await screen.findByText("Couldn't save the new order. Try again.")).toBeOnTheScreen();
    await waitFor(() => expect(getListedNames()).toEqual(['Home', 'London – Zurich']));
  });

  it('deletes a route after confirmation', async () => {
    await chooseRouteOption('Home', 'Delete route');

    await waitFor(() => expect(getListedNames()).toEqual(['London – Zurich']));
  });

  it('keeps a route when the confirmation is declined', async () => {
    const requestConfirmation = jest.spyOn(context.dialogs, 'requestConfirmation').mockResolvedValue(false);

    await chooseRouteOption('Home', 'Delete route');

    expect(requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title: 'Delete “Home”?' }));
    expect(await loadStoredNames()).toContain('Home');
  });

  it('reverses a flight path', async () => {
    await chooseRouteOption('London – Zurich', 'Reverse route');

    expect(await findRouteCard('Zurich – London')).toHaveAccessibleName(/LSZH → EGLL/);
  });
});
