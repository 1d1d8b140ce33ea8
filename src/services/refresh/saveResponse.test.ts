import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/time/time';
import { loadNotamDetail } from '@/services/briefing/loadNotamDetail';
import { addHoursToNow, buildNotamRecord, NOW } from '@tests/support/factories';
import {
  buildSuccessorRecord,
  CRANE_RECORD,
  createLoadedRoute,
  getSortedIds,
  RUNWAY_RECORD,
  TAXIWAY_RECORD,
} from '@tests/support/refreshFixtures';

const REPLACEMENT_RECORD = buildSuccessorRecord(RUNWAY_RECORD, 'R', 'A0110/27');
const CANCELLATION_RECORD = buildSuccessorRecord(RUNWAY_RECORD, 'C', 'A0111/27');

describe('a NOTAM that is missing from a response', () => {
  it('is marked cancelled', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD, RUNWAY_RECORD]);

    await refreshWith([TAXIWAY_RECORD]);

    expect(await loadBriefing()).toMatchObject({
      items: [{ notam: { notamId: 'A0101/27' } }],
      withdrawnItems: [
        { notam: { notamId: 'A0102/27', withdrawal: { reason: 'cancelled', byNotamId: null } } },
      ],
    });
  });

  it('is live and new when it reappears', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD, RUNWAY_RECORD]);
    await refreshWith([TAXIWAY_RECORD]);

    await refreshWith([TAXIWAY_RECORD, RUNWAY_RECORD]);

    const newItems = (await loadBriefing()).items.filter(({ isNew }) => isNew);
    expect(newItems).toMatchObject([{ notam: { notamId: 'A0102/27', withdrawal: null } }]);
  });

  it('has expired, and is not cancelled, when its fixed end has passed', async () => {
    const shortRecord = buildNotamRecord({ number: 'A0105/27', endHours: 1 });
    const { context, loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD, shortRecord]);
    context.clock.advanceBy(2 * MS_PER_HOUR);

    await refreshWith([TAXIWAY_RECORD]);

    const { items, withdrawnItems } = await loadBriefing();
    expect(getSortedIds(items)).toEqual(['A0101/27', 'A0105/27']);
    expect(withdrawnItems).toEqual([]);
  });

  it('is deleted 30 days later', async () => {
    const permanentRecord = { ...RUNWAY_RECORD, effectiveEnd: 'PERM' };
    const { context, loadBriefing, refreshWith } = await createLoadedRoute([permanentRecord]);
    const { key } = (await loadBriefing()).items[0]!.notam;
    await refreshWith([TAXIWAY_RECORD]);
    context.clock.advanceBy(30 * MS_PER_DAY);

    await refreshWith([TAXIWAY_RECORD]);

    expect(await loadNotamDetail(context, key)).toBeNull();
  });
});

describe('NOTAMR and NOTAMC', () => {
  it.each([
    ['is no longer listed', [REPLACEMENT_RECORD]],
    ['is still listed', [RUNWAY_RECORD, REPLACEMENT_RECORD]],
  ])('marks a target that %s as replaced', async (_description, records) => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([RUNWAY_RECORD]);

    await refreshWith(records);

    expect(await loadBriefing()).toMatchObject({
      items: [{ notam: { notamId: 'A0110/27' } }],
      withdrawnItems: [{ notam: { withdrawal: { reason: 'replaced', byNotamId: 'A0110/27' } } }],
    });
  });

  it('lists neither a NOTAMC nor its target', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([RUNWAY_RECORD]);

    await refreshWith([RUNWAY_RECORD, CANCELLATION_RECORD]);

    expect(await loadBriefing()).toMatchObject({
      items: [],
      withdrawnItems: [{ notam: { withdrawal: { reason: 'cancelled', byNotamId: 'A0111/27' } } }],
    });
  });

  it('applies a NOTAMC for two FIRs under both', async () => {
    const firIds = ['EGTT', 'EGPX'];
    const targets = firIds.map((location) => buildNotamRecord({ location, text: 'MIL EXER' }));
    const { context, loadBriefing, refreshWith } = await createLoadedRoute(targets, ['EGLL', 'EGPH']);
    const icaoMessage = 'A0120/27 NOTAMC A0101/27 A) EGTT EGPX B) 2703010900';
    const cancellation = { ...targets[0], number: 'A0120/27', type: 'C', icaoMessage };
    firIds.forEach((firId, index) => context.notamSource.setRecords(firId, [targets[index], cancellation]));

    await refreshWith([]);

    const withdrawal = { reason: 'cancelled', byNotamId: 'A0120/27' };
    expect(await loadBriefing()).toMatchObject({
      items: [],
      withdrawnItems: [{ notam: { withdrawal }, copies: [{ withdrawal }] }],
    });
  });

  it('does not report a NOTAMC that leaves the source as a change', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD, CANCELLATION_RECORD]);

    await refreshWith([TAXIWAY_RECORD]);

    expect((await loadBriefing()).withdrawnItems).toEqual([]);
  });

  it('corrects "cancelled" to "replaced" when the NOTAMR arrives later', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD, RUNWAY_RECORD]);
    await refreshWith([TAXIWAY_RECORD]);

    await refreshWith([TAXIWAY_RECORD, REPLACEMENT_RECORD]);

    expect((await loadBriefing()).withdrawnItems).toMatchObject([
      { notam: { withdrawal: { reason: 'replaced' } } },
    ]);
  });

  it("leaves another issuer's NOTAM with the target's number", async () => {
    const foreignRecord = { ...RUNWAY_RECORD, issuer: 'LSSNYNYX', text: 'AD CLSD' };
    const { loadBriefing, refreshWith } = await createLoadedRoute([RUNWAY_RECORD, foreignRecord]);

    await refreshWith([foreignRecord, CANCELLATION_RECORD]);

    expect((await loadBriefing()).items).toMatchObject([{ notam: { text: 'AD CLSD' } }]);
  });

  it("leaves another location's NOTAM with the target's number", async () => {
    const gatwickRecord = buildNotamRecord({ number: RUNWAY_RECORD.number, location: 'EGKK' });
    const { loadBriefing, refreshWith } = await createLoadedRoute(
      [RUNWAY_RECORD, gatwickRecord],
      ['EGLL', 'EGKK'],
    );

    await refreshWith([CANCELLATION_RECORD]);

    expect((await loadBriefing()).items).toMatchObject([{ notam: { location: 'EGKK' } }]);
  });

  it('lists a NOTAMR that names its own number', async () => {
    const { loadBriefing } = await createLoadedRoute([buildSuccessorRecord(RUNWAY_RECORD, 'R', 'A0102/27')]);

    expect(getSortedIds((await loadBriefing()).items)).toEqual(['A0102/27']);
  });
});

describe('the end of a NOTAM', () => {
  it('drops a NOTAM only when its fixed end is over 24 hours past', async () => {
    const { loadBriefing } = await createLoadedRoute([
      buildNotamRecord({ number: 'A0023/27', startHours: -48, endHours: -23 }),
      buildNotamRecord({ number: 'A0025/27', startHours: -48, endHours: -25 }),
    ]);

    expect(getSortedIds((await loadBriefing()).items)).toEqual(['A0023/27']);
  });

  it('keeps a NOTAM past its estimated end while the source lists it', async () => {
    const record = buildNotamRecord({ startHours: -200, endHours: -100, isEstimated: true });
    const { loadBriefing, refreshWith } = await createLoadedRoute([record]);

    await refreshWith([record]);

    expect(getSortedIds((await loadBriefing()).items)).toEqual(['A0101/27']);
  });

  it('cancels a NOTAM that goes missing after its estimated end', async () => {
    const record = buildNotamRecord({ startHours: -200, endHours: -100, isEstimated: true });
    const { loadBriefing, refreshWith } = await createLoadedRoute([record]);

    await refreshWith([CRANE_RECORD]);

    expect(getSortedIds((await loadBriefing()).withdrawnItems)).toEqual(['A0101/27']);
  });

  it('cancels a listed NOTAM once its cancellation date has passed', async () => {
    const record = buildNotamRecord({ cancellationDate: new Date(addHoursToNow(1)).toISOString() });
    const { context, loadBriefing, refreshWith } = await createLoadedRoute([record]);
    context.clock.advanceBy(MS_PER_HOUR);

    await refreshWith([record]);

    expect(getSortedIds((await loadBriefing()).withdrawnItems)).toEqual(['A0101/27']);
  });
});

describe('irregular records', () => {
  it('keeps the text of a malformed record beside the rest of the response', async () => {
    const { loadBriefing } = await createLoadedRoute([
      TAXIWAY_RECORD,
      { location: 'EGLL', text: 'AD CLSD', isMalformed: true },
    ]);

    const texts = (await loadBriefing()).items.map(({ notam }) => [notam.text, notam.isDecoded]);
    expect(texts.sort()).toEqual([
      ['AD CLSD', false],
      ['TWY A CLSD', true],
    ]);
  });

  it('does not drop a malformed record because of its end time', async () => {
    const record = buildNotamRecord({ startHours: -200, endHours: -100, isMalformed: true });
    const { loadBriefing, refreshWith } = await createLoadedRoute([record]);

    await refreshWith([record]);

    expect(getSortedIds((await loadBriefing()).items)).toEqual(['A0101/27']);
  });

  it('keeps two different records that have one key', async () => {
    const { loadBriefing } = await createLoadedRoute([
      TAXIWAY_RECORD,
      { ...TAXIWAY_RECORD, text: 'AD CLSD' },
    ]);

    expect((await loadBriefing()).items.map(({ notam }) => notam.text).sort()).toEqual([
      'AD CLSD',
      'TWY A CLSD',
    ]);
  });

  it('reports no change when records with one key swap their order', async () => {
    const collidingRecord = { ...TAXIWAY_RECORD, text: 'AD CLSD' };
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD, collidingRecord]);

    await refreshWith([collidingRecord, TAXIWAY_RECORD]);

    expect(await loadBriefing()).toMatchObject({
      items: [{ isNew: false }, { isNew: false }],
      withdrawnItems: [],
    });
  });

  it('stores a repeated record once', async () => {
    const { loadBriefing } = await createLoadedRoute([TAXIWAY_RECORD, TAXIWAY_RECORD]);

    expect((await loadBriefing()).items).toMatchObject([{ copies: [] }]);
  });

  it('shows an amended text under the same number as new', async () => {
    const { loadBriefing, refreshWith } = await createLoadedRoute([TAXIWAY_RECORD]);

    await refreshWith([{ ...TAXIWAY_RECORD, text: 'TWY A AND B CLSD' }]);

    expect((await loadBriefing()).items).toMatchObject([
      { notam: { text: 'TWY A AND B CLSD' }, isNew: true },
    ]);
  });

  it('stores a long text with quotes and non-ASCII characters whole', async () => {
    const text = `ZÜRICH 47°27'N "TWR" \\ '); DROP TABLE notams; ${'TWY A CLSD. '.repeat(500)}END`;
    const { loadBriefing } = await createLoadedRoute([buildNotamRecord({ text })]);

    expect((await loadBriefing()).items).toMatchObject([{ notam: { text } }]);
  });

  it('does not decode an unchanged record again', async () => {
    const record = buildNotamRecord({ text: 'ZÜRICH "TWR" \\ 47°27\'N\r\nTWY A CLSD' });
    const { loadBriefing, refreshWith } = await createLoadedRoute([record]);

    await refreshWith([{ ...record }]);

    expect((await loadBriefing()).items).toMatchObject([{ notam: { fetchedAt: NOW } }]);
  });
});
