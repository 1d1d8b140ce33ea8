import { range } from 'es-toolkit';

import { diffTexts } from './textDiff';

function buildText(prefix: string, wordCount: number): string {
  return range(wordCount)
    .map((index) => `${prefix}${index}`)
    .join(' ');
}

describe('diffTexts', () => {
  it('marks a changed designator as a whole', () => {
    expect(diffTexts('RWY 09L/27R CLSD', 'RWY 09R/27L CLSD')).toEqual([
      { kind: 'unchanged', text: 'RWY' },
      { kind: 'removed', text: '09L/27R' },
      { kind: 'added', text: '09R/27L' },
      { kind: 'unchanged', text: 'CLSD' },
    ]);
  });

  it('ignores a moved line end', () => {
    expect(diffTexts('TWY A\nCLSD', 'TWY\nA CLSD')).toEqual([{ kind: 'unchanged', text: 'TWY A CLSD' }]);
  });

  it('abridges the middle of a long unchanged run', () => {
    const text = buildText('W', 100);

    expect(diffTexts(text, `${text} CLSD`)[0]?.text).toContain('W11 […] W88');
  });

  it('reports a rewritten long text as one replacement', () => {
    const segments = diffTexts(buildText('OLD', 5000), buildText('NEW', 5000));

    expect(segments.map(({ kind }) => kind)).toEqual(['removed', 'added']);
  });
});
