/** Matches each position that takes a thousands separator: `12|345|678`. */
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Example: `12,500`. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(THOUSANDS_BOUNDARY, ',');
}

/** Examples: `1 NOTAM`, `1,084 NOTAMs`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
