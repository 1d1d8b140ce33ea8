import { FEET_PER_METER } from '@/domain/geo/units';
import { formatInteger } from '@/domain/text/formatCount';

import type { Message } from './message';
import type { AltitudeLimit, Notam } from './notam';
import type { NotamRecord } from './notamRecord';
import type { QLine } from './qLine';
import { isUsNotice } from './usNotice';

type Limits = Pick<Notam, 'lowerLimit' | 'upperLimit'>;

const FEET_PER_FLIGHT_LEVEL = 100;

const SURFACE: AltitudeLimit = { datum: 'SFC', feet: 0, label: 'SFC' };
const UNLIMITED: AltitudeLimit = { datum: 'UNL', feet: null, label: 'UNL' };
const NO_LIMITS: Limits = { lowerLimit: null, upperLimit: null };

/** Examples: `SFC`, `GND`. */
const SURFACE_WORD = /^(?:SFC|GND|SURFACE|GROUND)\b/;
/** Examples: `FL115`, `F250`, `NOT INCLUDING FL180`. */
const FLIGHT_LEVEL = /^(?:NOT INCLUDING )?FL? ?(\d{1,3})\b/;
/** Examples: `400FT AGL`, `1,500 FT`, `900M AMSL`, `259`. */
const HEIGHT = /^(\d{1,3},\d{3}|\d{1,6}(?:\.\d+)?) ?(?:(FT|FEET)|(M)(?!SL)|A?MSL|AGL|\)?$)/;
/** Examples: `AGL`, `ASFC`. */
const GROUND_DATUM = /AGL|SFC|GND/;
/** The limits in the body of a US notice. Examples: `SFC-400FT AGL`, `9000FT UP TO BUT NOT INCLUDING FL180`. */
const US_BAND =
  /\b(?:SFC|FL\d{3}|\d+FT(?:\s(?:AGL|MSL))?)(?:-|\sUP TO BUT NOT INCLUDING\s)(?:UNL|FL\d{3}|\d+FT(?:\s(?:AGL|MSL))?)/g;
/** Rules out most texts faster than `US_BAND`. Example: `-400FT`. */
const US_BAND_END = /-(?:UNL|FL|\d+FT)|NOT INCLUDING/;
/** Examples: `FL250`, `4000FT`. */
const ALTITUDE = /FL\d{3}|\dFT/;
/** Example: the dash of `SFC-400FT`. */
const US_BAND_SEPARATOR = /-|\sUP TO BUT NOT INCLUDING\s/;

function convertFlightLevel(level: number): AltitudeLimit {
  if (level === 0) return SURFACE;
  if (level === 999) return UNLIMITED;
  return { datum: 'FL', feet: level * FEET_PER_FLIGHT_LEVEL, label: `FL${String(level).padStart(3, '0')}` };
}

function findDatum(text: string): 'AGL' | 'AMSL' | 'unknown' {
  if (GROUND_DATUM.test(text)) return text.includes('MSL') ? 'unknown' : 'AGL';
  return text.includes('MSL') ? 'AMSL' : 'unknown';
}

/** Parses a value of item F or G. Returns null when it is unreadable. */
export function parseLimit(text: string): AltitudeLimit | null {
  if (SURFACE_WORD.test(text)) return SURFACE;
  if (text.startsWith('UNL')) return UNLIMITED;
  const level = FLIGHT_LEVEL.exec(text)?.[1];
  if (level) return convertFlightLevel(Number(level));
  const [, digits, , meterUnit] = HEIGHT.exec(text) ?? [];
  if (!digits) return null;
  const value = Number(digits.replace(',', ''));
  const datum = findDatum(text);
  const height = `${formatInteger(value)} ${meterUnit ? 'm' : 'ft'}`;
  return {
    datum,
    feet: Math.round(meterUnit ? value * FEET_PER_METER : value),
    label: datum === 'unknown' ? height : `${height} ${datum}`,
  };
}

/** A US altitude without a datum has that of its band: `500FT-4000FT AGL`. The default is sea level. */
function parseUsLimit(text: string, band: string): AltitudeLimit | null {
  return parseLimit(text.endsWith('FT') ? `${text} ${band.endsWith('AGL') ? 'AGL' : 'MSL'}` : text);
}

/** Returns null when `body` has no band, and no limits when its band may not cover the whole notice. */
function findUsLimits(body: string): Limits | null {
  const bands = US_BAND_END.test(body) ? body.match(US_BAND) : null;
  if (!bands) return null;
  const band = bands[0];
  // A GPS notice gives one band, then a radius for each lower altitude.
  const hasLowerAltitude = !band.startsWith('SFC') && ALTITUDE.test(body.replace(US_BAND, ''));
  if (hasLowerAltitude || bands.some((otherBand) => otherBand !== band)) return NO_LIMITS;
  const [lowerText = '', upperText = ''] = band.split(US_BAND_SEPARATOR);
  return { lowerLimit: parseUsLimit(lowerText, band), upperLimit: parseUsLimit(upperText, band) };
}

/** 000/999 is the default of a notice without limits. */
function hasDefaultLevels({ lowerLevel, upperLevel }: QLine): boolean {
  return lowerLevel === '000' && (upperLevel === '999' || upperLevel === '000');
}

function readLimit(itemText: string | undefined, qLineLevel: string | undefined): AltitudeLimit | null {
  if (itemText) return parseLimit(itemText);
  return qLineLevel ? parseLimit(`FL${qLineLevel}`) : null;
}

/** Items F and G override the Q-line, whose levels are rounded and can be converted from another datum. */
export function readLimits(record: NotamRecord, message: Message, qLine: QLine): Limits {
  const usLimits = isUsNotice(record) ? findUsLimits(message.text) : null;
  // Items F and G of a US notice are generated from its body, and can lose the datum.
  if (usLimits) return usLimits;
  const levels = hasDefaultLevels(qLine) ? null : qLine;
  return {
    lowerLimit: readLimit(message.items.F ?? record.lowerLimit, levels?.lowerLevel),
    upperLimit: readLimit(message.items.G ?? record.upperLimit, levels?.upperLevel),
  };
}

/** Examples: `SFC – FL115`, `Up to 400 ft AGL`. Null when neither limit is known. */
export function formatLimits({ lowerLimit, upperLimit }: Limits): string | null {
  if (lowerLimit && upperLimit) return `${lowerLimit.label} – ${upperLimit.label}`;
  if (upperLimit) return `Up to ${upperLimit.label}`;
  return lowerLimit ? `From ${lowerLimit.label}` : null;
}
