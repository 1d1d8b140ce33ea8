import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '@/domain/time/time';
import { chooseMenuAction, getRowName, openHomeRoute, renderOpenRoute } from '@tests/support/notamScreens';
import {
  buildSuccessorRecord,
  getSortedIds,
  type LoadedRoute,
  RUNWAY_RECORD,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl } from '@tests/support/renderApp';

const NEW_ROW_NAME = getRowName(RUNWAY_RECORD, 'New');

describe('a new NOTAM', () => {
  let loadedRoute: LoadedRoute;

  beforeEach(async () => {
    loadedRoute = await renderOpenRoute([TAXIWAY_RECORD]);
    await applyExternalChange(() => loadedRoute.refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]));
    await screen.findByRole('button', { name: 'Changes: 1 new' });
  });

  it('stays new after its detail is opened', async () => {
    await pressControl(NEW_ROW_NAME);
    await screen.findByRole('radio', { name: 'Original' });

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: NEW_ROW_NAME })).toBeOnTheScreen();
  });

  it('stays new after the map is opened', async () => {
    await pressControl('Map', 'radio');
    await screen.findByRole('radio', { name: 'Map', checked: true });

    await pressControl('List', 'radio');

    expect(await screen.findByRole('button', { name: NEW_ROW_NAME })).toBeOnTheScreen();
  });

  it('stays new after Back ends selection mode', async () => {
    await chooseMenuAction('Select NOTAMs');

    await pressControl('Back');

    const { items } = await loadedRoute.loadBriefing();
    expect(getSortedIds(items.filter(({ isNew }) => isNew))).toEqual([RUNWAY_RECORD.number]);
  });

  it('is no longer new after the route is left', async () => {
    await pressControl('Back');

    await openHomeRoute();

    expect(
      await screen.findByRole('button', { name: getRowName(RUNWAY_RECORD, 'In force') }),
    ).toBeOnTheScreen();
  });
});

describe('Changes', () => {
  it('marks the words that a replacement changed', async () => {
    const { refreshWith } = await renderOpenRoute([TAXIWAY_RECORD]);
    const successor = buildSuccessorRecord({ ...TAXIWAY_RECORD, text: 'TWY B CLSD' }, 'R', 'A0200/27');
    await applyExternalChange(() => refreshWith([successor]));

    await pressControl('Changes: 1 replaced');

    expect(
      await screen.findByLabelText('unchanged: TWY, removed: A, added: B, unchanged: CLSD'),
    ).toBeOnTheScreen();
  });

  it('lists a NOTAM that was cancelled early', async () => {
    const { refreshWith } = await renderOpenRoute([TAXIWAY_RECORD, RUNWAY_RECORD]);
    await applyExternalChange(() => refreshWith([TAXIWAY_RECORD]));

    await pressControl('Changes: 1 cancelled');

    expect(
      await screen.findByRole('button', { name: getRowName(RUNWAY_RECORD, 'Cancelled') }),
    ).toBeOnTheScreen();
  });

  it('reports no change after the first load', async () => {
    await renderOpenRoute([TAXIWAY_RECORD]);

    await chooseMenuAction('Changes');

    expect(await screen.findByText('Nothing has changed')).toBeOnTheScreen();
  });

  it('does not report "nothing has changed" for a stale route', async () => {
    const { context } = await renderOpenRoute([TAXIWAY_RECORD]);
    await applyExternalChange(() => context.clock.advanceBy(3 * MS_PER_HOUR));

    await chooseMenuAction('Changes');

    expect(await screen.findByText('Changes may be missing')).toBeOnTheScreen();
  });
});
