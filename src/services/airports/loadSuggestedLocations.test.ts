import { createLoadedRoute } from '@tests/support/refreshFixtures';

import { loadSuggestedLocations } from './loadSuggestedLocations';

it("suggests only the airports of the user's routes to a search for any location", async () => {
  const { context } = await createLoadedRoute([], ['EGLL', 'LSZH']);

  expect(await loadSuggestedLocations(context, ['airport', 'fir'])).toMatchObject([
    { code: 'EGLL' },
    { code: 'LSZH' },
  ]);
});

it('suggests the national lists to a search for a FIR', async () => {
  const { context } = await createLoadedRoute([]);

  expect(await loadSuggestedLocations(context, ['fir'])).toContainEqual(
    expect.objectContaining({ code: 'KFDC' }),
  );
});
