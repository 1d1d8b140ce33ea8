import { fireEvent, screen } from '@testing-library/react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { MS_PER_DAY } from '@/domain/time/time';
import { buildNotamRecord } from '@tests/support/factories';
import { chooseMenuAction, getRowName, renderOpenRoute } from '@tests/support/notamScreens';
import { buildSuccessorRecord, type LoadedRoute, RUNWAY_RECORD } from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl } from '@tests/support/renderApp';

const EMPTY_TITLE = 'Star a NOTAM to keep it here';
const PERMANENT_RECORD = buildNotamRecord({ effectiveEnd: 'PERM' });

let loadedRoute: LoadedRoute;

async function openBookmarks(): Promise<void> {
  await pressControl('Back');
  await pressControl('Bookmarks');
  await screen.findByText('1 NOTAM kept for later');
}

describe('a bookmark', () => {
  beforeEach(async () => {
    loadedRoute = await renderOpenRoute([RUNWAY_RECORD, PERMANENT_RECORD]);
    await pressControl('Bookmark A0102/27');
    await screen.findByRole('button', { name: 'Remove bookmark A0102/27' });
  });

  it('check 7: stays in Bookmarks after its route is deleted', async () => {
    await chooseMenuAction('Delete route');
    await screen.findByText('No routes yet');

    await pressControl('Bookmarks');

    expect(await screen.findByText('A0102/27')).toBeOnTheScreen();
  });

  it.each([
    ['Cancelled', [PERMANENT_RECORD]],
    ['Replaced', [PERMANENT_RECORD, buildSuccessorRecord(RUNWAY_RECORD, 'R', 'A0200/27')]],
  ])('says "%s" after the source withdraws its NOTAM', async (expectedStatus, records) => {
    await applyExternalChange(() => loadedRoute.refreshWith(records));

    await openBookmarks();

    expect(screen.getByRole('button', { name: getRowName(RUNWAY_RECORD, expectedStatus) })).toBeOnTheScreen();
  });

  it('says "Expired" after its NOTAM has left the cache', async () => {
    await applyExternalChange(() => loadedRoute.context.clock.advanceBy(30 * MS_PER_DAY));
    await applyExternalChange(() => loadedRoute.refreshWith([PERMANENT_RECORD]));

    await openBookmarks();

    expect(screen.getByRole('button', { name: getRowName(RUNWAY_RECORD, 'Expired') })).toBeOnTheScreen();
  });

  it('is removed with the button that a swipe reveals', async () => {
    await openBookmarks();

    fireEvent(screen.UNSAFE_getAllByType(SwipeRow).at(-1)!, 'swipeGestureBegan');
    await pressControl('Remove A0102/27');

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  it('is removed with its star', async () => {
    await openBookmarks();

    await pressControl('Remove bookmark A0102/27');

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});
