import { decodeDomesticText, decodeRecord } from '@tests/support/decodeRecord';

function getInternationalKey(overrides: Parameters<typeof decodeRecord>[0]): string {
  return decodeRecord({ location: 'BED', icaoLocation: 'KBED', issuer: 'KBED', ...overrides }).duplicateKey;
}

describe('US copies', () => {
  it.each([
    ['the same body', 'TWY A CLSD', { text: 'TWY A\nCLSD' }],
    ['a leading location id', 'TWY A CLSD', { text: 'BED TWY A CLSD' }],
    ['no keyword', 'NAV ILS RWY 11 U/S', { text: 'ILS RWY 11 U/S' }],
    ['the schedule in item D', 'TWY A CLSD DLY 0300-0900', { text: 'TWY A CLSD', schedule: 'DLY 0300-0900' }],
  ])('merges an international copy with %s', (_description, domesticBody, overrides) => {
    expect(getInternationalKey(overrides)).toBe(decodeDomesticText(domesticBody).duplicateKey);
  });

  it.each([
    { text: 'TWY A CLSD EXC HEL' },
    { startHours: -23 },
    { endHours: 241 },
    { schedule: 'DLY 0300-0900' },
    { location: 'BOS' },
    { icaoMessage: 'A) KBED E) TWY A CLSD F) SFC G) FL100' },
  ])('keeps a notice with %p apart', (overrides) => {
    expect(getInternationalKey(overrides)).not.toBe(decodeDomesticText('TWY A CLSD').duplicateKey);
  });

  it('keeps bodies apart that differ only by a decimal point', () => {
    expect(getInternationalKey({ text: 'UAS WI 1.5NM' })).not.toBe(
      getInternationalKey({ text: 'UAS WI 15NM' }),
    );
  });
});

describe('copies under several locations', () => {
  const { duplicateKey } = decodeRecord({ location: 'EGTT' });

  it('merges copies with the same number, times and text', () => {
    expect(decodeRecord({ location: 'EGPX' }).duplicateKey).toBe(duplicateKey);
  });

  it.each([{ number: 'A0102/27' }, { text: 'TWY B CLSD' }, { endHours: 241 }])(
    'keeps a notice with %p apart',
    (overrides) => {
      expect(decodeRecord({ location: 'EGPX', ...overrides }).duplicateKey).not.toBe(duplicateKey);
    },
  );
});
