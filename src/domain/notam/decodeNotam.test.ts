import fc from 'fast-check';

import { decodeText } from '@tests/support/decodeRecord';
import { NOW } from '@tests/support/factories';

import { decodeNotam } from './decodeNotam';
import type { NotamRecord } from './notamRecord';
import { convertToPlainLanguage } from './plainLanguage';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const FRAGMENTS =
  `A0101/27 NOTAMN NOTAMC Q) A) B) C) D) E) F) G) EGTT/QMRLC/IV/NBO/A/000/999/5130N00030W005 QFALC QOBCE
  QRTCA QFATT !BOS 2703010900 2703010900-PERM 2027-03-01T09:00:00Z 9999999999 EST PERM RWY 09/27 TWY AD CLSD U/S
  EXC BTN AND TO OBST CRANE 300FT AGL SFC-400FT FL100 DLY 0800-1600 SR-SS 513000N0003000W RADIUS 5NM FICON IAP
  REF TRIGGER <pre> &amp; &#0; constructor __proto__ ( ) . , : - /`.split(/\s+/);

const FIELD_NAMES =
  `number type classification location issued effectiveStart effectiveEnd cancellationDate selectionCode
  minimumFl maximumFl lowerLimit upperLimit coordinates radius schedule text icaoMessage domesticMessage`.split(
    /\s+/,
  );

const anyText = fc
  .array(
    fc.oneof({ arbitrary: fc.constantFrom(...FRAGMENTS, '\r\n'), weight: 9 }, fc.string({ unit: 'binary' })),
  )
  .map((fragments) => fragments.join(' '));
const anyRecord: fc.Arbitrary<NotamRecord> = fc.record(
  Object.fromEntries(FIELD_NAMES.map((name) => [name, anyText])),
  { requiredKeys: [] },
);

it('decodes any record to a NOTAM that survives storage as JSON', () => {
  fc.assert(
    fc.property(anyRecord, (record) => {
      const notam = decodeNotam(record, { location: 'EGLL', fetchedAt: NOW, airportPosition: null });
      expect(JSON.parse(JSON.stringify(notam))).toEqual(notam);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives any text a summary on one line', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(decodeText(text).summary).toMatch(/^[^\r\n]+$/);
    }),
    PROPERTY_OPTIONS,
  );
});

it('finds a closure in a sentence of its own after any text', () => {
  const textWithoutHeader = anyText.filter((text) => !text.includes('A0101/27'));

  fc.assert(
    fc.property(textWithoutHeader, (text) => {
      expect(decodeText(`${text}. RWY 14/32 CLSD.`).closedRunways).toContain('14/32');
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps every digit of any text in plain language', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(convertToPlainLanguage(text).match(/\d/g)).toEqual(text.match(/\d/g));
    }),
    PROPERTY_OPTIONS,
  );
});
