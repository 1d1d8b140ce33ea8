import { parseFeature } from '@/adapters/faa/parseFeature';
import type { LocationKind } from '@/domain/location/location';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/time/time';
import type { Clock } from '@/ports/device';
import type { FakeNotamSource } from '@dev/fakes/fakeNotamSource';

import { convertToFeature } from './convertToFeature';
import { formatIcaoRecord, type NotamReference } from './formatRecord';
import { createRandom } from './random';
import { findSampleLocations, type SampleLocation } from './sampleLocations';
import { canUseTemplate, createSampleNotice } from './sampleNotice';
import type { NotamTemplate } from './templates/template';

/** Each method changes only the source, and returns the number of the NOTAM that it issues. */
export interface SampleEditor {
  /** Issues a closure or a restriction that starts in 3 h. */
  addSampleNotam(sourceCode: string): string;
  /** Issues a NOTAMR with a changed text and end. */
  replaceSampleNotam(sourceCode: string): string;
  /** Issues a NOTAMC. */
  cancelSampleNotam(sourceCode: string): string;
}

/** Above every serial of the initial samples. */
const MIN_SERIAL = 5000;
const SERIAL_RANGE = 4000;
const START_DELAY_MS = 3 * MS_PER_HOUR;
const VALIDITY_MS = 72 * MS_PER_HOUR;

const NEW_NOTAM_TEMPLATES: Record<LocationKind, NotamTemplate> = {
  airport: { qCode: 'QMRLC', text: 'RWY {runway} CLSD FOR URGENT REPAIR NEAR TWY {taxiway}.' },
  fir: {
    qCode: 'QRTCA',
    text: 'TEMPO RESTRICTED AREA WI {radius}NM RADIUS OF {position} ({locality}) FOR FIREFIGHTING.',
    radiusNm: [4, 9],
    levels: { lower: 0, upper: [45, 65] },
  },
};
const NO_RUNWAY_TEMPLATE: NotamTemplate = { qCode: 'QFALC', text: 'AD CLSD DUE TO FLOODING.' };

function getLocation(sourceCode: string): SampleLocation {
  const [location] = findSampleLocations(sourceCode);
  if (!location) throw new RangeError(`sourceCode "${sourceCode}" is not a bundled airport or FIR`);
  return location;
}

export function createSampleEditor(notamSource: FakeNotamSource, clock: Clock): SampleEditor {
  // Edits do not outlive a launch, and a number from an earlier launch would not count as new.
  let nextSerial = MIN_SERIAL + (Math.floor(clock.getNow() / MS_PER_SECOND) % SERIAL_RANGE);

  function issueNotam(sourceCode: string, template: NotamTemplate, reference?: NotamReference): string {
    const serial = nextSerial++;
    const issuedAt = Math.floor(clock.getNow() / MS_PER_MINUTE) * MS_PER_MINUTE;
    const startAt = reference ? issuedAt : issuedAt + START_DELAY_MS;
    const notice = createSampleNotice(
      template,
      getLocation(sourceCode),
      issuedAt,
      createRandom(String(serial)),
    );
    const validity = { issuedAt, startAt, endAt: startAt + VALIDITY_MS, isEstimatedEnd: false };
    const record = parseFeature(
      convertToFeature(formatIcaoRecord({ ...notice, ...validity }, serial, reference)),
    );
    notamSource.setRecords(sourceCode, [...notamSource.getRecords(sourceCode), record]);
    return record.number ?? '';
  }

  /** Removes the first NOTAM of the location, with its international copy. */
  function removeFirstRecord(sourceCode: string): NotamRecord {
    const records = notamSource.getRecords(sourceCode);
    const target = records.find(({ type }) => type !== 'C');
    if (!target) throw new RangeError(`sourceCode "${sourceCode}" has no NOTAM to withdraw`);
    const copyText = `${target.location} ${target.text}`;
    notamSource.setRecords(
      sourceCode,
      records.filter((record) => record !== target && record.text !== copyText),
    );
    return target;
  }

  return {
    addSampleNotam(sourceCode) {
      const location = getLocation(sourceCode);
      const template = NEW_NOTAM_TEMPLATES[location.kind];
      return issueNotam(sourceCode, canUseTemplate(template, location) ? template : NO_RUNWAY_TEMPLATE);
    },
    replaceSampleNotam(sourceCode) {
      const { number = '', selectionCode: qCode = 'QXXXX', text, schedule } = removeFirstRecord(sourceCode);
      return issueNotam(
        sourceCode,
        { qCode, schedule, text: `${text} EXP DLA OF UP TO 20 MIN.` },
        { type: 'R', number },
      );
    },
    cancelSampleNotam(sourceCode) {
      const { number = '', selectionCode: qCode = 'QXXXX' } = removeFirstRecord(sourceCode);
      return issueNotam(sourceCode, { qCode, text: 'NORMAL OPS RESUMED.' }, { type: 'C', number });
    },
  };
}
