import { getNotamKey } from '@/domain/notam/notamKey';
import { buildNotamRecord, NOW } from '@tests/support/factories';
import { buildSuccessorRecord, createLoadedRoute, RUNWAY_RECORD } from '@tests/support/refreshFixtures';

import { loadNotamDetail } from './loadNotamDetail';

const REPLACEMENT_RECORD = buildSuccessorRecord(RUNWAY_RECORD, 'R', 'A0110/27');

it('links a NOTAMR to the NOTAM that it replaces', async () => {
  const { context } = await createLoadedRoute([RUNWAY_RECORD, REPLACEMENT_RECORD]);

  expect(await loadNotamDetail(context, getNotamKey(REPLACEMENT_RECORD, 'EGLL'))).toMatchObject({
    replaces: { notamId: 'A0102/27' },
    replacedBy: null,
  });
});

it('links a replaced NOTAM to its replacement', async () => {
  const { context } = await createLoadedRoute([RUNWAY_RECORD, REPLACEMENT_RECORD]);

  expect(await loadNotamDetail(context, getNotamKey(RUNWAY_RECORD, 'EGLL'))).toMatchObject({
    replaces: null,
    replacedBy: { notamId: 'A0110/27' },
  });
});

it('does not present a NOTAMC as a replacement', async () => {
  const { context } = await createLoadedRoute([
    RUNWAY_RECORD,
    buildSuccessorRecord(RUNWAY_RECORD, 'C', 'A0111/27'),
  ]);

  expect(await loadNotamDetail(context, getNotamKey(RUNWAY_RECORD, 'EGLL'))).toMatchObject({
    replacedBy: null,
  });
});

it.each([
  ['EGLL', 'airport'],
  ['EGTT', 'fir'],
])('gives a NOTAM of %s a location of kind "%s"', async (code, kind) => {
  const record = buildNotamRecord({ location: code });
  const { context } = await createLoadedRoute([record]);

  expect(await loadNotamDetail(context, getNotamKey(record, code))).toMatchObject({
    location: { code, kind, fetchedAt: NOW },
  });
});
