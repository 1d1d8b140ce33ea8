import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '@/domain/time/time';
import { refreshRoutes } from '@/services/refresh/refreshRoutes';
import { getRowName, renderOpenRoute } from '@tests/support/notamScreens';
import { RUNWAY_RECORD, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { applyExternalChange, pressControl } from '@tests/support/renderApp';
import type { TestContext } from '@tests/support/testPorts';

function publishClosure(context: TestContext): Promise<void> {
  context.notamSource.addRecord(RUNWAY_RECORD);
  return applyExternalChange(() => refreshRoutes(context));
}

it('does not update the route cards while a route covers them', async () => {
  const { context } = await renderOpenRoute([TAXIWAY_RECORD]);

  await publishClosure(context);

  await screen.findByRole('button', { name: getRowName(RUNWAY_RECORD) });
  expect(screen.queryByText('1 closure', { includeHiddenElements: true })).toBeNull();
});

it('counts a closure that arrived while the route cards were covered', async () => {
  const { context } = await renderOpenRoute([TAXIWAY_RECORD]);
  await publishClosure(context);

  await pressControl('Back');

  expect(await screen.findByText('1 closure')).toBeOnTheScreen();
});

it('counts a closure that started while the route cards were covered', async () => {
  const { context } = await renderOpenRoute([{ ...RUNWAY_RECORD, effectiveStart: '2027-03-01T09:30:00Z' }]);
  await applyExternalChange(() => context.clock.advanceBy(MS_PER_HOUR));

  await pressControl('Back');

  expect(await screen.findByText('1 closure')).toBeOnTheScreen();
});

it('lists a closure that arrived while a detail screen covered the list', async () => {
  const { context } = await renderOpenRoute([TAXIWAY_RECORD]);
  await pressControl(getRowName(TAXIWAY_RECORD));
  await publishClosure(context);

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: getRowName(RUNWAY_RECORD) })).toBeOnTheScreen();
});

it('lists a closure that arrived while the map covered the list', async () => {
  const { context } = await renderOpenRoute([TAXIWAY_RECORD]);
  await pressControl('Map', 'radio');
  await publishClosure(context);

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: getRowName(RUNWAY_RECORD) })).toBeOnTheScreen();
});

it('keeps the list up to date below a sheet', async () => {
  const { context } = await renderOpenRoute([TAXIWAY_RECORD]);
  await pressControl('Filters');

  await publishClosure(context);

  const row = await screen.findByLabelText(getRowName(RUNWAY_RECORD), { includeHiddenElements: true });
  expect(row).toBeOnTheScreen();
});
