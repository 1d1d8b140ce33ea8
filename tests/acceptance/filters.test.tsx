import { screen, waitFor } from '@testing-library/react-native';

import { buildNotamRecord } from '@tests/support/factories';
import { getListedIds, openHomeRoute, renderOpenRoute } from '@tests/support/notamScreens';
import { pressControl } from '@tests/support/renderApp';
import { fillField } from '@tests/support/routeActions';

const SEARCH_LABEL = 'Search text or NOTAM ID';
const RECORDS = [
  buildNotamRecord({ number: 'A0001/27', text: 'RWY 09L/27R CLSD', startHours: 3 }),
  buildNotamRecord({ number: 'A0002/27', text: 'RWY 09R/27L CLSD', startHours: -3 }),
  buildNotamRecord({ number: 'A0003/27', text: 'RWY 09L/27R CLSD', startHours: 30 }),
  buildNotamRecord({ number: 'A0004/27', text: 'TWY A CLSD', startHours: 3 }),
];
const ALL_IDS = RECORDS.map(({ number }) => number);

async function applyRunwayWindowFilter(): Promise<void> {
  await pressControl('Filters');
  await pressControl('Runway, 3', 'checkbox');
  await pressControl('24 h', 'checkbox');
  await pressControl('Apply · 1 NOTAM');
  await screen.findByRole('button', { name: 'Filters, 2' });
}

describe('Filters', () => {
  beforeEach(() => renderOpenRoute(RECORDS));

  it('check 8: lists only runway NOTAMs that start within 24 h', async () => {
    await applyRunwayWindowFilter();

    expect(getListedIds()).toEqual(['A0001/27']);
  });

  it('check 8: lists every NOTAM again after Reset', async () => {
    await applyRunwayWindowFilter();

    await pressControl('Filters, 2');
    await pressControl('Reset');

    await waitFor(() => expect(getListedIds()).toEqual(ALL_IDS));
  });

  it('counts the hidden NOTAMs and the closures among them', async () => {
    await applyRunwayWindowFilter();

    expect(screen.getByText(/^3 hidden, including 2 closures/)).toBeOnTheScreen();
  });

  it('names a closure that is already in force and adds it with one press', async () => {
    await applyRunwayWindowFilter();

    await pressControl('Add 1 already in force, EGLL Runway 09R/27L closed');

    await waitFor(() => expect(getListedIds()).toEqual(['A0001/27', 'A0002/27']));
  });

  it('lists every NOTAM again after Clear', async () => {
    await applyRunwayWindowFilter();

    await pressControl('Clear');

    await waitFor(() => expect(getListedIds()).toEqual(ALL_IDS));
  });

  it('keeps the filter when the route is reopened', async () => {
    await applyRunwayWindowFilter();

    await pressControl('Back');
    await openHomeRoute();

    await waitFor(() => expect(getListedIds()).toEqual(['A0001/27']));
  });

  it('narrows the list with the quick search', async () => {
    await pressControl('Search NOTAMs');

    await fillField(SEARCH_LABEL, ' taxiway ');

    expect(getListedIds()).toEqual(['A0004/27']);
  });

  it('does not present a location without matches as one without NOTAMs', async () => {
    await pressControl('Search NOTAMs');

    await fillField(SEARCH_LABEL, 'crane');

    expect(screen.getByText('No matches at EGLL')).toBeOnTheScreen();
    expect(screen.queryByText(/may not cover this airfield/)).toBeNull();
  });
});
