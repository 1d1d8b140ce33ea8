import type { Airport } from '@/domain/airport/airport';
import type { Timestamp } from '@/domain/time/time';

export type LocationKind = 'airport' | 'fir';

/** Some codes name both an airport and a FIR (UAAA), so `code` alone identifies only the request. */
export interface LocationId {
  kind: LocationKind;
  code: string;
}

export interface NamedLocation extends LocationId {
  /** `Zurich Airport`, `London FIR`, or the code when the airport database lacks the location. */
  name: string;
  /** Null for a FIR, and for an airport that the airport database lacks. */
  airport: Airport | null;
}

export type FetchFailure =
  | 'offline'
  | 'timeout'
  | 'unavailable'
  | 'throttled'
  | 'refused'
  | 'invalidResponse'
  | 'notConfigured'
  | 'unconfirmedEmpty'
  | 'storage';

export interface FetchState {
  /** Time of the last successful fetch, or null when the location was never loaded. */
  fetchedAt: Timestamp | null;
  /** Set when the latest attempt failed. */
  failure: FetchFailure | null;
}

export const NEVER_FETCHED: FetchState = { fetchedAt: null, failure: null };
