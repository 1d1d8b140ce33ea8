import type { LocationKind } from '@/domain/location/location';
import { createTestContext, type TestContext } from '@tests/support/testPorts';

import { MAX_RESULT_COUNT, searchLocations } from './searchLocations';

let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
});

async function searchCodes(query: string, kinds: LocationKind[] = ['airport']): Promise<string[]> {
  return (await searchLocations(context, { query, kinds })).map(({ code }) => code);
}

describe('airport search', () => {
  it.each([
    ['EGLL', 'EGLL'],
    [' eg ll ', 'EGLL'],
    ['lhr', 'EGLL'],
    ['w63', 'KW63'],
    ['zurich', 'LSZH'],
    ['  ZÜRICH ', 'LSZH'],
    ['london', 'EGLL'],
    ['heathrow   london', 'EGLL'],
    ['sao paulo', 'SBGR'],
    ['o’hare', 'KORD'],
    ['la guardia', 'KLGA'],
    ['München', 'EDDM'],
    ['shoreham', 'EGKA'],
  ])('ranks for "%s" first %s', async (query, expectedIcao) => {
    expect((await searchCodes(query))[0]).toBe(expectedIcao);
  });

  it('ranks an exact code above larger airports whose name starts with it', async () => {
    const [first, second] = await searchLocations(context, { query: 'new', kinds: ['airport'] });

    expect([first.airport, second.airport]).toMatchObject([
      { iata: 'NEW', size: 'medium' },
      { size: 'large' },
    ]);
  });

  it('ranks larger airports first', async () => {
    const codes = await searchCodes('frankfurt');

    expect(codes.filter((code) => ['EDDF', 'EDFE'].includes(code))).toEqual(['EDDF', 'EDFE']);
  });

  it('limits the result count', async () => {
    expect(await searchCodes('a')).toHaveLength(MAX_RESULT_COUNT);
  });

  it.each(['', '   ', '*', '%', '[?]', "x'; DROP TABLE airports; --"])(
    'finds nothing for "%s"',
    async (query) => {
      expect(await searchCodes(query)).toEqual([]);
    },
  );

  it('refuses a query above the length limit', async () => {
    expect(await searchCodes('a '.repeat(100_000))).toEqual([]);
  });
});

describe('FIR search', () => {
  it.each(['egtt', 'London', 'london fir'])('finds only the FIR for "%s"', async (query) => {
    expect(await searchCodes(query, ['fir'])).toEqual(['EGTT']);
  });

  it.each([
    ['kfdc', 'KFDC'],
    ['gps', 'KGPS'],
    ['germany national', 'EDXX'],
  ])('finds for "%s" the national list %s', async (query, expectedCode) => {
    expect(await searchCodes(query, ['fir'])).toEqual([expectedCode]);
  });

  it('offers both the airport and the FIR of a shared code', async () => {
    expect(await searchLocations(context, { query: 'uaaa', kinds: ['airport', 'fir'] })).toMatchObject([
      { kind: 'airport', code: 'UAAA' },
      { kind: 'fir', code: 'UAAA' },
    ]);
  });
});
