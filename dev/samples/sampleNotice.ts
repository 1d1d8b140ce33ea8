import type { Position } from '@/domain/geo/sphere';
import type { Timestamp } from '@/domain/time/time';

import { fillPlaceholders, getStandardRunways, type PlaceholderInput } from './placeholders';
import type { Random } from './random';
import type { SampleLocation } from './sampleLocations';
import type { NotamTemplate } from './templates/template';
import { createValidity, type Validity } from './validity';

const AIRPORT_RADIUS_NM = 5;
const FIR_WIDE_RADIUS_NM = 999;

/** The content of one NOTAM, without its number and message format. */
export interface SampleNotice extends Validity, Pick<PlaceholderInput, 'levels' | 'year'> {
  location: SampleLocation;
  qCode: string;
  traffic: string;
  position: Position;
  radiusNm: number;
  schedule: string | undefined;
  text: string;
}

function pickLevels({ levels }: NotamTemplate, random: Random): SampleNotice['levels'] {
  if (!levels) return null;
  const upper = random.getInteger(...levels.upper);
  return { lower: levels.lower, upper: upper > 20 ? upper - (upper % 5) : upper };
}

export function canUseTemplate({ text }: NotamTemplate, { site }: SampleLocation): boolean {
  return !text.includes('RWY {') || getStandardRunways(site.airport).length > 0;
}

export function createSampleNotice(
  template: NotamTemplate,
  location: SampleLocation,
  now: Timestamp,
  random: Random,
): SampleNotice {
  const { qCode, traffic = 'IV', schedule } = template;
  const validity = createValidity(template, now, random);
  const { airport, position } = template.radiusNm ? location.pickNearbySite(random) : location.site;
  const defaultRadiusNm = location.kind === 'airport' ? AIRPORT_RADIUS_NM : FIR_WIDE_RADIUS_NM;
  const fields = {
    position,
    radiusNm: template.radiusNm ? random.getInteger(...template.radiusNm) : defaultRadiusNm,
    levels: pickLevels(template, random),
    year: new Date(validity.issuedAt).getUTCFullYear(),
  };
  const text = fillPlaceholders(template.text, { ...fields, airport }, random);
  return { ...validity, ...fields, location, qCode, traffic, schedule, text };
}
