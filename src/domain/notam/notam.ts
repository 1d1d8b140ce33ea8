import type { TextGeometry } from '@/domain/area/area';
import type { Schedule } from '@/domain/schedule/schedule';
import type { Timestamp } from '@/domain/time/time';

export const NOTAM_CATEGORIES = [
  'aerodrome',
  'runway',
  'taxiway',
  'navaid',
  'airspace',
  'obstacle',
  'other',
] as const;
export type NotamCategory = (typeof NOTAM_CATEGORIES)[number];

export type Severity = 'critical' | 'caution' | 'information';

/** Ascending order puts the most severe first. */
export const SEVERITY_RANK: Record<Severity, number> = { critical: 0, caution: 1, information: 2 };

export interface AltitudeLimit {
  /** `unknown` is a number that was published without a datum. */
  datum: 'SFC' | 'UNL' | 'FL' | 'AMSL' | 'AGL' | 'unknown';
  /** Feet above the datum: 11500 for FL115, 0 for SFC, null for UNL. */
  feet: number | null;
  /** Display text in the published unit: `FL115`, `400 ft AGL`, `900 m AMSL`. */
  label: string;
}

/** Why and when a NOTAM stopped being listed by the source. */
export interface Withdrawal {
  reason: 'cancelled' | 'replaced';
  withdrawnAt: Timestamp;
  /** The NOTAMR or NOTAMC that names it, or null when it is only missing from a response. */
  byNotamId: string | null;
}

/** A decoded notice. JSON-serializable, because it is stored and bookmarked whole. */
export interface Notam extends TextGeometry {
  /** Requested and filed location, issuer, number and year. Numbers alone collide, even at one location. */
  key: string;
  /** Equal for copies of one notice: under several locations, or US domestic and international. */
  duplicateKey: string;
  notamId: string;
  /** The `Airport.icao` or `Fir.id` that was requested. */
  location: string;
  issuer: string;
  format: 'icao' | 'domestic';
  messageType: 'new' | 'replacement' | 'cancellation';
  /** The target of a NOTAMR or NOTAMC. */
  referencedNotamId: string | null;
  issuedAt: Timestamp;
  fetchedAt: Timestamp;
  withdrawal: Withdrawal | null;

  firId: string | null;
  qCode: string | null;
  /** Q-line letters without padding: traffic `IV`, purpose `NBO`, scope `AE`. */
  traffic: string | null;
  purpose: string | null;
  scope: string | null;

  /** Falls back to `issuedAt` when `hasUnreadableStart` is set. */
  effectiveStart: Timestamp;
  hasUnreadableStart: boolean;
  /** Null when the end is permanent, missing or unreadable. */
  effectiveEnd: Timestamp | null;
  isPermanent: boolean;
  isEstimatedEnd: boolean;
  /** The schedule as published. */
  schedule: string | null;
  /** Null when there is no schedule, or when `schedule` is unreadable. */
  parsedSchedule: Schedule | null;

  /** Null when not stated or unreadable. */
  lowerLimit: AltitudeLimit | null;
  upperLimit: AltitudeLimit | null;
  /** The Q-line circle, which is approximate. `radiusNm` is null when it is unknown or 999. */
  lat: number | null;
  lon: number | null;
  radiusNm: number | null;
  /** By radius 999 or by the wording of the text. */
  isFirWide: boolean;

  /** Item E or the US body, without markup. */
  text: string;
  /** The whole message, without markup. */
  rawText: string;
  /** False for a malformed record, of which only the text is reliable. */
  isDecoded: boolean;
  category: NotamCategory;
  summary: string;
  severity: Severity;
  /** Set for any closure of an aerodrome or a runway, also a partial one or one with exceptions. */
  closure: 'aerodrome' | 'runway' | null;
  /** Certain, full closures only: `['16/34']`. */
  closedRunways: string[];
  isChecklist: boolean;
  isTrigger: boolean;
}
