import { buildBriefingItem, buildNotam } from '@tests/support/factories';

import { searchItems } from './textSearch';

const ITEMS = [
  buildBriefingItem({ notamId: 'A0101/27', text: 'RWY 09L/27R CLSD', summary: 'Runway 09L/27R closed' }),
  buildBriefingItem({ notamId: 'A0102/27', text: 'ILS RWY 14 U/S', summary: 'Out of service' }),
  buildBriefingItem({ notamId: 'A0103/27', text: "USE ZÜRICH APRON. DETAILS AT HAWKE'S", summary: 'Apron' }),
];

function findIds(query: string, items = ITEMS): string[] {
  return searchItems(items, query).map(({ notam }) => notam.notamId);
}

describe('searchItems', () => {
  it.each(['A0101/27', 'a0101/27', '  a0101-27 ', 'A010127', 'a0101 27', '0101'])(
    'finds the ID typed as "%s"',
    (query) => {
      expect(findIds(query)).toEqual(['A0101/27']);
    },
  );

  it.each(['rwy09l', 'clsd rwy', 'RWY, CLSD'])('finds the original text typed as "%s"', (query) => {
    expect(findIds(query)).toEqual(['A0101/27']);
  });

  it('finds a word of the summary', () => {
    expect(findIds('closed')).toEqual(['A0101/27']);
  });

  it.each(['zurich', 'Zürich', 'hawke’s', 'hawkes'])('ignores accents and apostrophes in "%s"', (query) => {
    expect(findIds(query)).toEqual(['A0103/27']);
  });

  it('does not match inside a word', () => {
    expect(findIds('ils')).toEqual(['A0102/27']);
  });

  it('does not take U/S for the start of USE', () => {
    expect(findIds('u/s')).toEqual(['A0102/27']);
  });

  it('finds an item by the ID of a merged copy', () => {
    const item = buildBriefingItem({ notamId: '03/014' }, { copies: [buildNotam({ notamId: 'A0900/27' })] });

    expect(findIds('A0900/27', [item])).toEqual(['03/014']);
  });

  it.each(['', '   ', '.*', '(['])('hides nothing for "%s", which has no letter or digit', (query) => {
    expect(searchItems(ITEMS, query)).toEqual(ITEMS);
  });
});
