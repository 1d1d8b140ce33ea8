import { uniqBy } from 'es-toolkit';

import { parseFeature } from '@/adapters/faa/parseFeature';
import { convertToAirportDatabase } from '@/domain/airport/databaseFile';
import { containsPosition, getBoundedPolygons } from '@/domain/geo/polygon';
import { decodeNotam } from '@/domain/notam/decodeNotam';
import { type Notam, NOTAM_CATEGORIES } from '@/domain/notam/notam';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { getNotamStatus } from '@/domain/notam/status';
import { MS_PER_DAY } from '@/domain/time/time';
import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';
import { createFixedClock } from '@dev/fakes/adjustableClock';
import { createFakeNotamSource } from '@dev/fakes/fakeNotamSource';
import { createSwitchableNetwork } from '@dev/fakes/switchableNetwork';
import { addHoursToNow, NOW } from '@tests/support/factories';

import { createSampleEditor } from './sampleEditor';
import { createSampleFeatures } from './sampleFeatures';

const { airports, firs } = convertToAirportDatabase(loadBundledDatabaseFile());

function createRecords(code: string, now = NOW): NotamRecord[] {
  return createSampleFeatures(code, now).map(parseFeature);
}

function decodeSamples(location: string, records = createRecords(location)): Notam[] {
  return records.map((record) => decodeNotam(record, { location, fetchedAt: NOW, airportPosition: null }));
}

describe('createSampleFeatures', () => {
  const sourceCodes = [
    ...firs.map(({ id }) => id),
    ...airports.filter((_, index) => index % 150 === 0).map(({ sourceCode }) => sourceCode),
  ];
  const notams = [...new Set(sourceCodes)].flatMap((code) => decodeSamples(code));

  it('is deterministic', () => {
    expect(createSampleFeatures('LSZH', NOW)).toEqual(createSampleFeatures('LSZH', NOW));
  });

  it('gives every FIR NOTAMs', () => {
    const locations = new Set(notams.map(({ location }) => location));

    expect(firs.map(({ id }) => id).filter((id) => !locations.has(id))).toEqual([]);
  });

  it('gives every NOTAM a unique key', () => {
    expect(uniqBy(notams, ({ key }) => key).length).toBe(notams.length);
  });

  it('writes only what the production decoder can read', () => {
    const unreadable = notams.filter(
      (notam) => !notam.isDecoded || notam.hasUnknownShape || (notam.schedule && !notam.parsedSchedule),
    );

    expect(unreadable.slice(0, 5).map(({ rawText }) => rawText)).toEqual([]);
  });

  it("names only the airport's real runways", () => {
    const closedRunways = decodeSamples('LSZH').flatMap((notam) => notam.closedRunways);

    expect(closedRunways).not.toEqual([]);
    expect(['10/28', '14/32', '16/34']).toEqual(expect.arrayContaining(closedRunways));
  });

  it('does not use a helipad as a runway', () => {
    expect(decodeSamples('LSZH').filter(({ text }) => /RWY \d\dH/.test(text))).toEqual([]);
  });

  it.each(['EGLL', 'KJFK'])('has a runway NOTAM at %s that starts within 24 h', (code) => {
    const upcomingNotams = decodeSamples(code).filter(
      ({ effectiveStart }) => effectiveStart > NOW && effectiveStart < addHoursToNow(24),
    );

    expect(upcomingNotams.map(({ category }) => category)).toContain('runway');
  });

  it.each(['LSAS', 'KZNY', 'EGGX', 'NZZO'])('centres the circles of %s inside its boundary', (firId) => {
    const polygons = getBoundedPolygons(firs.find(({ id }) => id === firId)!.boundary);
    const circles = decodeSamples(firId).flatMap(({ areas }) =>
      areas.filter((area) => area.type === 'circle'),
    );

    expect(circles).not.toEqual([]);
    expect(
      circles.filter(({ center }) => !polygons.some((polygon) => containsPosition(polygon, center))),
    ).toEqual([]);
  });

  it('covers every category with one large airport and its FIR', () => {
    const categories = [...decodeSamples('EGLL'), ...decodeSamples('EGTT')].map(({ category }) => category);

    expect(new Set(categories)).toEqual(new Set(NOTAM_CATEGORIES));
  });

  it.each([NOW, NOW + 1000 * MS_PER_DAY])('has active, future and expired NOTAMs at time %d', (now) => {
    const statuses = decodeSamples('EGLL', createRecords('EGLL', now)).map(
      (notam) => getNotamStatus(notam, now).kind,
    );

    expect(statuses).toEqual(expect.arrayContaining(['active', 'betweenPeriods', 'future', 'expired']));
  });

  it('gives each international copy at a US airport a domestic duplicate', () => {
    const getDuplicateKeys = (format: Notam['format']) =>
      decodeSamples('KJFK')
        .filter((notam) => notam.format === format)
        .map(({ duplicateKey }) => duplicateKey);

    expect(getDuplicateKeys('icao')).not.toEqual([]);
    expect(getDuplicateKeys('domestic')).toEqual(expect.arrayContaining(getDuplicateKeys('icao')));
  });

  it('leaves some small airfields empty', () => {
    const smallAirports = airports.filter(({ size }) => size === 'small').slice(0, 20);

    expect(new Set(smallAirports.map(({ sourceCode }) => createRecords(sourceCode).length === 0))).toEqual(
      new Set([true, false]),
    );
  });

  it('has no NOTAMs for an unknown code', () => {
    expect(createSampleFeatures('QQQQ', NOW)).toEqual([]);
  });
});

describe.each(['EGLL', 'KJFK', 'EGTT'])('createSampleEditor at %s', (code) => {
  const [firstNotam] = decodeSamples(code);

  function editSamples(methodName: keyof ReturnType<typeof createSampleEditor>): Notam[] {
    const source = createFakeNotamSource(createSwitchableNetwork(), createRecords);
    createSampleEditor(source, createFixedClock(NOW))[methodName](code);
    return decodeSamples(code, source.getRecords(code));
  }

  it('adds a critical NOTAM that starts in 3 h', () => {
    expect(editSamples('addSampleNotam').at(-1)).toMatchObject({
      severity: 'critical',
      effectiveStart: addHoursToNow(3),
    });
  });

  it.each([
    ['replaceSampleNotam', 'replacement'],
    ['cancelSampleNotam', 'cancellation'],
  ] as const)('%s puts a %s in place of the first NOTAM', (methodName, messageType) => {
    const editedNotams = editSamples(methodName);

    expect(editedNotams.at(-1)).toMatchObject({ messageType });
    expect(editedNotams.map(({ duplicateKey }) => duplicateKey)).not.toContain(firstNotam!.duplicateKey);
  });
});
