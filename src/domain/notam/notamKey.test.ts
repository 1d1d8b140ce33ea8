import { buildNotamRecord } from '@tests/support/factories';

import { getNotamKey } from './notamKey';

const KEY = getNotamKey(buildNotamRecord(), 'EGLL');

it.each([{ issuer: 'EDDZYNYX' }, { number: 'A0102/27' }, { year: '2026' }, { location: 'LON' }])(
  'differs for a record with %p',
  (overrides) => {
    expect(getNotamKey(buildNotamRecord(overrides), 'EGLL')).not.toBe(KEY);
  },
);

it('differs for another requested location', () => {
  expect(getNotamKey(buildNotamRecord(), 'EGTT')).not.toBe(KEY);
});

it('stays the same when the source corrects the text or the times', () => {
  expect(getNotamKey(buildNotamRecord({ text: 'TWY B CLSD', endHours: 5 }), 'EGLL')).toBe(KEY);
});

it('tells records without a number apart by their text', () => {
  expect(getNotamKey({ text: 'TWY A CLSD' }, 'EGLL')).not.toBe(getNotamKey({ text: 'TWY B CLSD' }, 'EGLL'));
});
