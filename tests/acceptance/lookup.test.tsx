import { screen } from '@testing-library/react-native';

import { buildNotamRecord } from '@tests/support/factories';
import { getListedIds } from '@tests/support/notamScreens';
import { RUNWAY_RECORD, TAXIWAY_RECORD } from '@tests/support/refreshFixtures';
import { pressControl, pressSubmitButton, renderApp } from '@tests/support/renderApp';
import { chooseLocation, fillField, findRouteCard } from '@tests/support/routeActions';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

const FIR_RECORD = buildNotamRecord({ location: 'EGTT', number: 'J0001/27', text: 'DANGER AREA ACT' });

let context: TestContext;

async function lookUpLocation(code: string): Promise<void> {
  await renderApp(context);
  await chooseLocation('Look up an airport or FIR', code);
}

describe('Lookup', () => {
  beforeEach(async () => {
    context = await createTestContext({ records: [TAXIWAY_RECORD, RUNWAY_RECORD, FIR_RECORD] });
  });

  it('fetches only the chosen location', async () => {
    await lookUpLocation('EGLL');

    expect(await screen.findByText('A0102/27')).toBeOnTheScreen();
    expect(context.notamSource.requestedCodes).toEqual(['EGLL']);
  });

  it('narrows the list with a search', async () => {
    await lookUpLocation('EGLL');

    await fillField('Search text or NOTAM ID', 'rwy09l');

    expect(getListedIds()).toEqual(['A0102/27']);
  });

  it('does not present a failed fetch as "no NOTAMs"', async () => {
    context.notamSource.setFailure('unavailable');

    await lookUpLocation('EGLL');

    expect(await screen.findByText("Couldn't load EGLL")).toBeOnTheScreen();
    expect(screen.queryByText(/No NOTAMs/)).toBeNull();
  });

  it('says that the source may not cover an airfield that returns nothing', async () => {
    await lookUpLocation('EGKA');

    expect(
      await screen.findByText('No NOTAMs returned; the source may not cover this airfield'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['EGLL', 'London Heathrow'],
    ['EGTT', 'London FIR'],
  ])('saves %s as a route named "%s"', async (code, expectedName) => {
    await lookUpLocation(code);

    await pressSubmitButton('Save as route');
    await screen.findByRole('button', { name: 'Route menu' });
    await pressControl('Back');

    expect(await findRouteCard(expectedName)).toBeOnTheScreen();
  });
});
