import { uniqBy } from 'es-toolkit';

import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { Timestamp } from '@/domain/time/time';

import { convertToFeature } from './convertToFeature';
import {
  formatDomesticRecord,
  formatIcaoNumber,
  formatIcaoRecord,
  formatInternationalCopy,
} from './formatRecord';
import { createRandom, type Random } from './random';
import { findSampleLocations, type SampleLocation } from './sampleLocations';
import { canUseTemplate, createSampleNotice, type SampleNotice } from './sampleNotice';
import type { NotamTemplate } from './templates/template';

/** Leaves unused numbers for the NOTAMs that replacements refer to. */
const SERIAL_STEP = 7;
/** Q-codes of the movement area and of the ILS, such as `QMRLC`. */
const INTERNATIONAL_SUBJECT = /^Q[MI]/;

function pickTemplates(location: SampleLocation, random: Random): NotamTemplate[] {
  const { required, optional } = location.templates;
  const candidates = optional.flatMap((template) =>
    Array<NotamTemplate>(template.maxCount ?? 1).fill(template),
  );
  return [...required, ...random.shuffleItems(candidates)]
    .filter((template) => canUseTemplate(template, location))
    .slice(0, Math.max(0, random.getInteger(...location.notamCountRange)));
}

function formatRecords(notice: SampleNotice, serial: number): NotamRecord[] {
  const { domesticId, site, kind } = notice.location;
  if (domesticId) {
    const hasCopy =
      kind === 'airport' && site.airport?.size === 'large' && INTERNATIONAL_SUBJECT.test(notice.qCode);
    return [
      formatDomesticRecord(notice, serial),
      ...(hasCopy ? [formatInternationalCopy(notice, serial)] : []),
    ];
  }
  // A NOTAM with an estimated end is extended by replacing it.
  const reference = { type: 'R', number: formatIcaoNumber(notice, serial - 3) } as const;
  return [formatIcaoRecord(notice, serial, notice.isEstimatedEnd ? reference : undefined)];
}

/**
 * Invented NOTAMs for the airport and the FIR filed under `sourceCode`, as NMS Features. The content depends only
 * on `sourceCode`, and the times on `now`. An unknown code gives none.
 */
export function createSampleFeatures(sourceCode: string, now: Timestamp): object[] {
  return findSampleLocations(sourceCode).flatMap((location) => {
    const random = createRandom(`${location.kind} ${location.code}`);
    const firstSerial = random.getInteger(100, 3000);
    const notices = pickTemplates(location, random).map((template) =>
      createSampleNotice(template, location, now, random),
    );
    return uniqBy(notices, ({ text, schedule }) => `${text} ${schedule}`)
      .flatMap((notice, index) => formatRecords(notice, firstSerial + index * SERIAL_STEP))
      .map(convertToFeature);
  });
}
