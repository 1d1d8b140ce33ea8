import fc from 'fast-check';

import { decodeNotam } from '@/domain/notam/decodeNotam';
import { NOW } from '@tests/support/factories';

import { parseFeature } from './parseFeature';

function buildFeature(fields: object, notamTranslation?: unknown): unknown {
  const notam = { number: 'A0101/27', text: 'TWY A CLSD', ...fields };
  return { type: 'Feature', properties: { coreNOTAMData: { notam, notamTranslation } } };
}

it('renames the fields whose names are specific to the source', () => {
  const feature = buildFeature({
    id: 'NMS_ID_1',
    accountId: 'EGGNYNYX',
    cancelationDate: '2027-03-01T08:00:00Z',
  });

  expect(parseFeature(feature)).toMatchObject({
    sourceId: 'NMS_ID_1',
    issuer: 'EGGNYNYX',
    cancellationDate: '2027-03-01T08:00:00Z',
  });
});

it('reads the FIR and the levels', () => {
  const fields = { affectedFir: 'EDGG', minimumFl: '010', maximumFl: '045' };

  expect(parseFeature(buildFeature(fields))).toMatchObject(fields);
});

it.each([
  ['true', true],
  [true, true],
  ['false', false],
  [undefined, false],
])('reads estimated %p as %p', (estimated, expected) => {
  expect(parseFeature(buildFeature({ estimated })).isEstimated).toBe(expected);
});

it('takes the longest translation of each format', () => {
  const feature = buildFeature({}, [
    { type: 'ICAO', formattedText: 'A0101/27 NOTAMN' },
    { type: 'ICAO', formattedText: 'A0101/27 NOTAMN E) TWY A CLSD' },
    { type: 'LOCAL_FORMAT', simpleText: '!BOS 03/014 BED TWY A CLSD' },
  ]);

  expect(parseFeature(feature)).toMatchObject({
    icaoMessage: 'A0101/27 NOTAMN E) TWY A CLSD',
    domesticMessage: '!BOS 03/014 BED TWY A CLSD',
  });
});

it('keeps a valid message beside invalid translations', () => {
  const feature = buildFeature({}, [42, { formattedText: null, simpleText: '!BOS 03/014 BED TWY A CLSD' }]);

  expect(parseFeature(feature).domesticMessage).toBe('!BOS 03/014 BED TWY A CLSD');
});

it('ignores the marker of a missing translation', () => {
  const feature = buildFeature({}, [{ type: 'ICAO', formattedText: 'NOT AVAILABLE' }]);

  expect(parseFeature(feature).icaoMessage).toBeUndefined();
});

it('accepts unknown fields', () => {
  expect(parseFeature(buildFeature({ addedLater: [1] })).isMalformed).toBeUndefined();
});

it('keeps the valid fields of a record with an invalid field', () => {
  expect(parseFeature(buildFeature({ effectiveStart: 42 }))).toMatchObject({
    number: 'A0101/27',
    text: 'TWY A CLSD',
    effectiveStart: undefined,
    isMalformed: true,
  });
});

it('marks a record without a number as malformed', () => {
  expect(parseFeature(buildFeature({ number: undefined }))).toMatchObject({
    text: 'TWY A CLSD',
    isMalformed: true,
  });
});

it('keeps the JSON of a feature with an unknown structure as its text', () => {
  expect(parseFeature({ body: 'AD CLSD' })).toEqual({ text: '{"body":"AD CLSD"}', isMalformed: true });
});

it('gives a decodable record for any JSON value in any position', () => {
  const features = fc.oneof(
    fc.jsonValue(),
    fc
      .tuple(
        fc.dictionary(
          fc.constantFrom('number', 'text', 'effectiveEnd', 'radius', 'schedule'),
          fc.jsonValue(),
        ),
        fc.jsonValue(),
      )
      .map(([fields, translations]) => buildFeature(fields, translations)),
  );

  fc.assert(
    fc.property(features, (feature) => {
      const notam = decodeNotam(parseFeature(feature), {
        location: 'EGLL',
        fetchedAt: NOW,
        airportPosition: null,
      });
      expect(notam.summary).not.toBe('');
    }),
    { seed: 1, numRuns: 500 },
  );
});
