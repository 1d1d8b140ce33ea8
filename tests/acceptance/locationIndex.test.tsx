import { screen, userEvent } from '@testing-library/react-native';

import { buildNotamRecord } from '@tests/support/factories';
import { openHomeRoute, renderOpenRoute } from '@tests/support/notamScreens';
import { RUNWAY_RECORD, saveListRoute, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { renderApp } from '@tests/support/renderApp';
import { createTestContext } from '@tests/support/testPorts';

const ZURICH_CLOSURE = { location: 'LSZH', number: 'A0500/27', text: 'RWY 16/34 CLSD' };

describe('the location index', () => {
  it('counts the closures of a later location', async () => {
    await renderOpenRoute([TAXIWAY_RECORD, buildNotamRecord(ZURICH_CLOSURE)], ['EGLL', 'LSZH']);

    expect(await screen.findByRole('button', { name: 'Go to LSZH, 1 NOTAM, 1 closure' })).toBeOnTheScreen();
  });

  it('does not count an expired closure', async () => {
    const expiredRecord = buildNotamRecord({ ...ZURICH_CLOSURE, endHours: -1 });
    await renderOpenRoute([TAXIWAY_RECORD, expiredRecord], ['EGLL', 'LSZH']);

    expect(await screen.findByRole('button', { name: 'Go to LSZH, 1 NOTAM' })).toBeOnTheScreen();
  });

  it('marks a location that has not loaded', async () => {
    const context = await createTestContext({ records: [TAXIWAY_RECORD] });
    context.notamSource.setFailure('unavailable', ['LSZH']);
    await saveListRoute(context, ['EGLL', 'LSZH']);
    await renderApp(context);

    await openHomeRoute();

    expect(await screen.findByRole('button', { name: 'Go to LSZH, Not loaded' })).toBeOnTheScreen();
  });
});

it('does not count an expired closure as critical in a collapsed header', async () => {
  const expiredRecord = buildNotamRecord({ number: 'A0500/27', text: 'RWY 09R/27L CLSD', endHours: -1 });
  await renderOpenRoute([RUNWAY_RECORD, expiredRecord]);
  const [header] = await screen.findAllByRole('button', { name: /^EGLL · London Heathrow, / });

  await userEvent.press(header);

  expect(header).toHaveAccessibleName(/, 1 critical$/);
});
