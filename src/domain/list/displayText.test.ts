import { buildNotam } from '@tests/support/factories';

import { getPreviewText, splitIntoBlocks, wrapQLine } from './displayText';

describe('getPreviewText', () => {
  it('joins the lines of the body', () => {
    expect(getPreviewText(buildNotam({ text: 'RWY 09\n  CLSD' }))).toBe('RWY 09 CLSD');
  });

  it('ends a shortened body with an ellipsis', () => {
    expect(getPreviewText(buildNotam({ text: 'A'.repeat(5000) }))).toBe(`${'A'.repeat(400)}…`);
  });

  it('falls back to the whole message when the body is empty', () => {
    expect(getPreviewText(buildNotam({ text: '', rawText: 'A0101/27 NOTAMN' }))).toBe('A0101/27 NOTAMN');
  });

  it('says so when there is no text at all', () => {
    expect(getPreviewText(buildNotam({ text: ' ' }))).toMatch(/text of this NOTAM is missing/);
  });
});

describe('wrapQLine', () => {
  it('moves the position to its own line', () => {
    expect(wrapQLine('Q) EGTT/QMRLC/IV/NBO/A/000/999/5130N00030W005')).toBe(
      'Q) EGTT/QMRLC/IV/NBO/A/000/999/\n5130N00030W005',
    );
  });
});

describe('splitIntoBlocks', () => {
  it('splits a long text without losing a line', () => {
    const text = 'TWY A CLSD\n'.repeat(150);

    const blocks = splitIntoBlocks(text);

    expect(blocks).toHaveLength(3);
    expect(blocks.join('\n')).toBe(text);
  });
});
