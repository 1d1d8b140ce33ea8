import { FEET_PER_METER } from '@/domain/geo/units';

/** A number up to this one, typed without a unit, is a flight level. */
const MAX_BARE_FLIGHT_LEVEL = 660;
/** A number below this one, typed without a unit, is in hours. */
const MIN_BARE_MINUTES = 20;

const WHITESPACE = /\s+/g;
/** Examples: `1:35`, `1+35`, `1h35`, `1hr35min`. */
const HOURS_AND_MINUTES = /^(\d{1,2})(?:[:+]|h|hrs?|hours?)([0-5]?\d)(?:h|m|mins?|minutes?)?$/;
/** As in a flight plan or a timetable. Examples: `0135`, `1.35`. */
const CLOCK_DURATION = /^(\d\d|\d(?=\.))\.?([0-5]\d)$/;
/** Examples: `95`, `95min`, `1.5h`, `1,5hours`. */
const DURATION_WITH_UNIT = /^(\d{1,3}|\d{0,2}[.,]\d{1,2})(h|hrs?|hours?|m|mins?|minutes?)?$/;
/** Examples: `fl350`, `f085`, `a045`, `flightlevel350`. */
const HUNDREDS_OF_FEET = /^(?:fl?|a|flightlevel)-?(\d{1,3})$/;
/** Examples: `4500`, `4500ftamsl`, `4.5k`, `1500m`. */
const ALTITUDE_WITH_UNIT = /^(\d+|\d+[.,]\d(?=k))(k)?(ft\.?|feet|['’]|m|meters?|metres?)?(?:a?msl)?$/;
/** Example: the comma in `4,500`. */
const THOUSANDS_SEPARATOR = /[,.'’](?=\d{3}(?!\d))/;

function normalizeInput(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(WHITESPACE, '');
}

/** Returns null when `text` is no duration. An ambiguous number gets the longer reading, which hides less. */
export function parseDurationMinutes(text: string): number | null {
  const input = normalizeInput(text);
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(input) ?? CLOCK_DURATION.exec(input) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);

  const [, numberText, unit] = DURATION_WITH_UNIT.exec(input) ?? [];
  if (!numberText) return null;
  const value = Number(numberText.replace(',', '.'));
  const isHours = unit ? unit.startsWith('h') : value < MIN_BARE_MINUTES;
  return Math.round(isHours ? value * 60 : value);
}

/** Returns null when `text` is no altitude. An ambiguous number gets the higher reading, which hides less. */
export function parseAltitudeFt(text: string): number | null {
  const input = normalizeInput(text).replace(THOUSANDS_SEPARATOR, '');
  const [, hundreds] = HUNDREDS_OF_FEET.exec(input) ?? [];
  if (hundreds) return Number(hundreds) * 100;

  const [, numberText, thousandsSuffix, unit] = ALTITUDE_WITH_UNIT.exec(input) ?? [];
  if (!numberText) return null;
  const value = Number(numberText.replace(',', '.')) * (thousandsSuffix ? 1000 : 1);
  if (!unit && !thousandsSuffix && value <= MAX_BARE_FLIGHT_LEVEL) return value * 100;
  return Math.round(unit?.startsWith('m') ? value * FEET_PER_METER : value);
}
