import { joinWrappedLines } from './joinWrappedLines';

describe('joinWrappedLines', () => {
  const longLine = 'VEHICLES WILL CROSS THE NORTHERN GRASS STRIP DURING';

  it('joins a sentence that the issuer wrapped', () => {
    expect(joinWrappedLines(`${longLine}\nMOWING.`)).toBe(`${longLine} MOWING.`);
  });

  it.each([
    ['a short line', 'TWY A CLSD\nRWY 09 AVBL'],
    ['a finished sentence', `${longLine} MOWING.\nEXP DLA.`],
    ['a list', `${longLine}\n1. MOWING\n2. ROLLING`],
    ['a table', 'STAND 11   CODE C ACFT ONLY   PUSHBACK FACING WEST\nAPRON 2    CLSD'],
    ['parallel statements', `${longLine}\nVEHICLES WILL NOT USE TWY B`],
  ])('keeps the line ends of %s', (_description, text) => {
    expect(joinWrappedLines(text)).toBe(text);
  });
});
