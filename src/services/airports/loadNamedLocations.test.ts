import { createTestContext } from '@tests/support/testPorts';

import { loadNamedLocations } from './loadNamedLocations';

it('names each location in the given order, by its code when it is unknown', async () => {
  const locations = await loadNamedLocations(await createTestContext(), [
    { kind: 'fir', code: 'EGTT' },
    { kind: 'airport', code: 'QQQQ' },
    { kind: 'airport', code: 'EGLL' },
    { kind: 'fir', code: 'LFXX' },
  ]);

  expect(locations.map(({ name }) => name)).toEqual([
    'London FIR',
    'QQQQ',
    'London Heathrow Airport',
    'France national notices',
  ]);
});
