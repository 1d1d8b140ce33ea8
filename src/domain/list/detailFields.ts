import { compact } from 'es-toolkit';

import type { NamedLocation } from '@/domain/location/location';
import type { Notam } from '@/domain/notam/notam';
import { describeQCode } from '@/domain/notam/qCodes';
import { formatUtcDateTime } from '@/domain/time/formatTime';
import { formatLocalTime } from '@/domain/time/localTime';
import type { Timestamp } from '@/domain/time/time';

import { formatEnd, formatStart } from './validity';

interface DetailField {
  label: string;
  value: string;
  /** Secondary lines under the value. */
  notes: string[];
}

interface DetailFieldOptions {
  location: NamedLocation;
  firName: string | null;
  /** Adds local times. */
  timeZone: string | null;
  now: Timestamp;
}

type OptionalText = string | false | null | undefined;

function createField(label: string, value: OptionalText, notes: OptionalText[] = []): DetailField | null {
  return value ? { label, value, notes: compact(notes).filter((note) => note !== value) } : null;
}

/** Example: `47°27′N`. */
function formatCoordinate(degrees: number, hemispheres: 'NS' | 'EW'): string {
  const totalMinutes = Math.round(Math.abs(degrees) * 60);
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${Math.floor(totalMinutes / 60)}°${minutes}′${hemispheres[degrees < 0 ? 1 : 0]}`;
}

function createPositionField({ lat, lon, radiusNm, isFirWide }: Notam): DetailField | null {
  if (isFirWide) return createField('Position', 'Whole FIR');
  if (lat === null || lon === null) return null;
  return createField('Position', `${formatCoordinate(lat, 'NS')} ${formatCoordinate(lon, 'EW')}`, [
    radiusNm !== null && `Radius ${radiusNm} nm, approximate`,
  ]);
}

/** The decoded fields that `notam` has. */
export function listDetailFields(notam: Notam, options: DetailFieldOptions): DetailField[] {
  const { location, firName, timeZone, now } = options;

  function describeLocalTime(timestamp: Timestamp | null): string | null {
    if (timeZone === null || timestamp === null) return null;
    const localTime = formatLocalTime(timestamp, timeZone, now);
    return localTime ? `${localTime.dateTime} local (${localTime.utcOffset})` : 'Local time unavailable';
  }

  return compact([
    createField('Start', formatStart(notam), [
      !notam.hasUnreadableStart && describeLocalTime(notam.effectiveStart),
    ]),
    createField('End', formatEnd(notam), [
      describeLocalTime(notam.effectiveEnd),
      notam.isPermanent && 'Permanent',
      notam.isEstimatedEnd && 'Estimated: applies until withdrawn',
    ]),
    createField('Schedule', notam.schedule, ['Times are UTC']),
    createField('Lower limit', notam.lowerLimit?.label),
    createField('Upper limit', notam.upperLimit?.label),
    createField('Location', location.code, [location.name]),
    createField('FIR', notam.firId, [firName]),
    createField('Q-code', notam.qCode, [describeQCode(notam.qCode)]),
    createPositionField(notam),
    createField('Issued', notam.isDecoded && formatUtcDateTime(notam.issuedAt)),
  ]);
}
