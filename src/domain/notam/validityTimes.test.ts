import { decodeDomesticText, decodeIcaoMessage, decodeRecord } from '@tests/support/decodeRecord';
import { addHoursToNow, NOW } from '@tests/support/factories';

import { parseNotamTime } from './validityTimes';

function decodeTimes(items: string) {
  return decodeIcaoMessage(`A0101/27 NOTAMN A) EGLL ${items} E) TWY A CLSD`);
}

it.each([
  '2027-03-05T23:59:00.000Z',
  '2027-03-05T23:59:00',
  '2027-03-06T01:59:00+02:00',
  '2703052359',
  '202703052359EST',
])('reads %s as 23:59 UTC', (text) => {
  expect(parseNotamTime(text)).toBe(Date.UTC(2027, 2, 5, 23, 59));
});

it('reads year 98 as 1998', () => {
  expect(parseNotamTime('9806010000')).toBe(Date.UTC(1998, 5, 1));
});

it.each(['2702290000', '2703017000', '270301090EST', '2027-02-30T00:00:00Z', 'WIE', ''])(
  'rejects %p',
  (text) => {
    expect(parseNotamTime(text)).toBeNull();
  },
);

it.each(['2703051452EST', '2703051452 EST', '2703051452/EST'])(
  'reads the end %s as an estimate in UTC',
  (end) => {
    expect(decodeTimes(`B) 2703010900 C) ${end}`)).toMatchObject({
      effectiveEnd: Date.UTC(2027, 2, 5, 14, 52),
      isEstimatedEnd: true,
    });
  },
);

it('reads an estimate from the flag alone', () => {
  expect(decodeRecord({ isEstimated: true }).isEstimatedEnd).toBe(true);
});

it('reads an estimate from a domestic validity alone', () => {
  const domesticMessage = '!BOS 03/014 BED TWY A CLSD 2702280900-2703110900EST';

  expect(decodeDomesticText('TWY A CLSD', { domesticMessage }).isEstimatedEnd).toBe(true);
});

it('does not take EST in the body for an estimate', () => {
  expect(decodeDomesticText('SVC TWR CLSD AT 1700 EST').isEstimatedEnd).toBe(false);
});

it('stores a permanent end as no date', () => {
  expect(decodeRecord({ effectiveEnd: 'PERM' })).toMatchObject({ effectiveEnd: null, isPermanent: true });
});

it('reads UFN as an open, estimated end', () => {
  expect(decodeTimes('B) 2703010900 C) UFN')).toMatchObject({
    effectiveEnd: null,
    isPermanent: false,
    isEstimatedEnd: true,
  });
});

it('treats a notice with an impossible start as already started', () => {
  expect(decodeTimes('B) 2703057000 C) 2703100900')).toMatchObject({
    hasUnreadableStart: true,
    effectiveStart: NOW,
  });
});

it.each([
  ['impossible', '2704310900'],
  ['before the start', '2702010900'],
])('gives no expiry for an end that is %s', (_description, end) => {
  expect(decodeTimes(`B) 2703010900 C) ${end}`)).toMatchObject({ effectiveEnd: null, isPermanent: false });
});

it('prefers the fields of the record to a stale translation', () => {
  const notam = decodeRecord({
    startHours: 2,
    endHours: 6,
    icaoMessage: 'A) EGLL B) 2601010000 C) 2601020000 E) TWY A CLSD',
  });

  expect(notam).toMatchObject({ effectiveStart: addHoursToNow(2), effectiveEnd: addHoursToNow(6) });
});
