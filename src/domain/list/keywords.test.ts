import fc from 'fast-check';

import { type KeywordKind, splitAtKeywords } from './keywords';

function findKeywords(text: string, kind: KeywordKind): string[] {
  return splitAtKeywords(text).flatMap((segment) => (segment.kind === kind ? segment.text : []));
}

describe('splitAtKeywords', () => {
  it('marks closures and outages, also across a line end', () => {
    expect(findKeywords('RWY 09 CLSD. ILS U/S. FUEL NOT\nAVBL', 'unavailable')).toEqual([
      'CLSD',
      'U/S',
      'NOT\nAVBL',
    ]);
  });

  it('marks an exception as a warning', () => {
    expect(findKeywords('AD CLSD EXC HEL', 'warning')).toEqual(['EXC']);
  });

  it('marks nothing inside a word', () => {
    expect(findKeywords('PILOTS USE ENCLOSED TWY U/SOUTH', 'unavailable')).toEqual([]);
  });

  it('marks item labels but not a bracket after a taxiway name', () => {
    const text = 'A) EGLL B) 2703010900 C) PERM\nE) TWY K (SOUTH OF B) CLSD';

    expect(findKeywords(text, 'itemLabel')).toEqual(['A)', 'B)', 'C)', 'E)']);
  });

  it('never changes the text', () => {
    const wordArbitrary = fc.oneof(fc.constantFrom('CLSD', 'U/S', 'EXC', 'E)', ' ', '\n'), fc.string());
    fc.assert(
      fc.property(fc.array(wordArbitrary), (words) => {
        const segments = splitAtKeywords(words.join(''));

        expect(segments.map(({ text }) => text).join('')).toBe(words.join(''));
      }),
      { seed: 1 },
    );
  });
});
