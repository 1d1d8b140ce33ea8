import { decodeDomesticText, decodeIcaoMessage } from '@tests/support/decodeRecord';

import { formatLimits, parseLimit } from './limits';

function decodeLimits(levels: string, trailingItems = ''): string | null {
  return formatLimits(
    decodeIcaoMessage(`Q) EGTT/QRTCA/IV/BO/W/${levels}/5130N00030W025 A) EGTT E) AREA ACT\n${trailingItems}`),
  );
}

it.each([
  ['GND', 'SFC', 0, 'SFC'],
  ['UNL', 'UNL', null, 'UNL'],
  ['FL95', 'FL', 9500, 'FL095'],
  ['F240', 'FL', 24000, 'FL240'],
  ['4500FT AMSL', 'AMSL', 4500, '4,500 ft AMSL'],
  ['12,000 MSL', 'AMSL', 12000, '12,000 ft AMSL'],
  ['300FT AGL)', 'AGL', 300, '300 ft AGL'],
  ['00150M AGL', 'AGL', 492, '150 m AGL'],
  ['1640FT (500M) AMSL', 'AMSL', 1640, '1,640 ft AMSL'],
  ['320', 'unknown', 320, '320 ft'],
])('parses %s', (text, datum, feet, label) => {
  expect(parseLimit(text)).toEqual({ datum, feet, label });
});

it.each([
  ['000/115', 'SFC – FL115'],
  ['245/999', 'FL245 – UNL'],
  ['000/999', null],
])('reads the Q-line levels %s as %p', (levels, expected) => {
  expect(decodeLimits(levels)).toBe(expected);
});

it('prefers items F and G, with their datum, to the Q-line', () => {
  expect(decodeLimits('025/060', 'F) 500FT AGL G) FL060')).toBe('500 ft AGL – FL060');
});

it('leaves an unreadable item F unknown instead of using the Q-line', () => {
  expect(decodeLimits('025/060', 'F) SEE TEXT G) FL060')).toBe('Up to FL060');
});

it('uses the Q-line when the parts of a message have different limits', () => {
  expect(decodeLimits('000/200', 'F) SFC G) FL100\nAREA 2 ACT\nF) FL100 G) FL200')).toBe('SFC – FL200');
});

it.each([
  ['SFC-3500FT', 'SFC – 3,500 ft AMSL'],
  ['800FT-3000FT AGL', '800 ft AGL – 3,000 ft AGL'],
  ['7000FT UP TO BUT NOT INCLUDING FL180', '7,000 ft AMSL – FL180'],
])('reads the US band %s', (band, expected) => {
  expect(formatLimits(decodeDomesticText(`AIRSPACE R9901 ACT ${band}`))).toBe(expected);
});

it.each([
  ['several bands', 'AIRSPACE AREA A SFC-3000FT, AREA B SFC-9000FT'],
  ['a band and lower altitudes', 'NAV GPS MAY NOT BE AVBL FL300-UNL, 90NM RADIUS AT 100FT AGL'],
])('gives no limits for a US notice with %s', (_description, body) => {
  expect(formatLimits(decodeDomesticText(body))).toBeNull();
});
