import type { Airport } from '@/domain/airport/airport';
import type { BriefingItem, BriefingLocation } from '@/domain/briefing/briefing';
import { DEFAULT_FILTER } from '@/domain/filter/filter';
import type { FlightDetails } from '@/domain/flight/flight';
import type { Notam } from '@/domain/notam/notam';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { FlightPathGeometry, Route, RouteDraft } from '@/domain/route/route';
import { MS_PER_HOUR, type Timestamp } from '@/domain/time/time';

/** A Monday. */
export const NOW = Date.parse('2027-03-01T09:00:00Z');

export function addHoursToNow(hourCount: number): Timestamp {
  return NOW + hourCount * MS_PER_HOUR;
}

interface NotamRecordOverrides extends NotamRecord {
  /** Start and end as offsets from `NOW`. */
  startHours?: number;
  endHours?: number;
}

export function buildNotamRecord(overrides: NotamRecordOverrides = {}): NotamRecord {
  const { startHours = -24, endHours = 240, location = 'EGLL', ...fields } = overrides;
  return {
    number: 'A0101/27',
    year: '2027',
    type: 'N',
    classification: 'INTL',
    issuer: 'EGGNYNYX',
    location,
    icaoLocation: location,
    issued: new Date(addHoursToNow(-48)).toISOString(),
    effectiveStart: new Date(addHoursToNow(startHours)).toISOString(),
    effectiveEnd: new Date(addHoursToNow(endHours)).toISOString(),
    text: 'TWY A CLSD',
    ...fields,
  };
}

export function buildNotam(overrides: Partial<Notam> = {}): Notam {
  const { location = 'EGLL', notamId = 'A0101/27', text = 'TWY A CLSD' } = overrides;
  return {
    key: `${location}|${notamId}`,
    duplicateKey: `${notamId}|${text}`,
    notamId,
    location,
    issuer: 'EGGNYNYX',
    format: 'icao',
    messageType: 'new',
    referencedNotamId: null,
    issuedAt: addHoursToNow(-48),
    fetchedAt: NOW,
    withdrawal: null,
    firId: 'EGTT',
    qCode: null,
    traffic: null,
    purpose: null,
    scope: null,
    effectiveStart: addHoursToNow(-24),
    hasUnreadableStart: false,
    effectiveEnd: addHoursToNow(240),
    isPermanent: false,
    isEstimatedEnd: false,
    schedule: null,
    parsedSchedule: null,
    lowerLimit: null,
    upperLimit: null,
    lat: null,
    lon: null,
    radiusNm: null,
    isFirWide: false,
    areas: [],
    textPositions: [],
    hasUnknownShape: false,
    text,
    rawText: text,
    isDecoded: true,
    category: 'taxiway',
    summary: 'Taxiway A closed',
    severity: 'caution',
    closure: null,
    closedRunways: [],
    isChecklist: false,
    isTrigger: false,
    ...overrides,
  };
}

export function buildAirport(overrides: Partial<Airport> = {}): Airport {
  return {
    icao: 'EGLL',
    iata: 'LHR',
    faaId: null,
    sourceCode: overrides.icao ?? 'EGLL',
    name: 'London Heathrow Airport',
    city: 'London',
    countryCode: 'GB',
    lat: 51.4706,
    lon: -0.4619,
    elevationFt: 83,
    timezone: 'Europe/London',
    size: 'large',
    runways: ['09L/27R', '09R/27L'],
    firIds: ['EGTT'],
    ...overrides,
  };
}

export function buildFlightPath(overrides: Partial<FlightPathGeometry> = {}): FlightPathGeometry {
  return {
    type: 'flightpath',
    departureIcao: 'EGLL',
    arrivalIcao: 'LSZH',
    alternateIcaos: [],
    corridorNm: 25,
    includeEnRouteAirports: false,
    ...overrides,
  };
}

/** IFR for an hour from `NOW`, up to 5,000 ft. */
export function buildFlight(overrides: Partial<FlightDetails> = {}): FlightDetails {
  return { departureAt: NOW, durationMinutes: 60, maxAltitudeFt: 5000, flightRules: 'IFR', ...overrides };
}

export function buildRouteDraft(overrides: Partial<RouteDraft> = {}): RouteDraft {
  return {
    name: 'Home',
    geometry: { type: 'airportList', listedIcaos: ['EGLL'] },
    addedAirportIcaos: [],
    addedFirIds: [],
    removedFirIds: [],
    notifyNew: false,
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    ...buildRouteDraft(),
    id: 'route-1',
    shape: { paths: [], bufferNm: 0 },
    airportIcaos: ['EGLL'],
    firIds: ['EGTT'],
    sortIndex: 0,
    filter: DEFAULT_FILTER,
    flight: null,
    lastViewedAt: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildBriefingLocation(overrides: Partial<BriefingLocation> = {}): BriefingLocation {
  const { kind = 'airport', code = 'EGLL' } = overrides;
  const airport = kind === 'airport' ? buildAirport({ icao: code }) : null;
  return {
    kind,
    code,
    name: airport?.name ?? 'London FIR',
    airport,
    role: kind === 'airport' ? 'listed' : 'fir',
    fetchedAt: NOW,
    failure: null,
    mergedNotamCount: 0,
    ...overrides,
  };
}

export function buildBriefingItem(
  notam: Partial<Notam> = {},
  overrides: Partial<BriefingItem> = {},
): BriefingItem {
  const location = overrides.location ?? buildBriefingLocation();
  return {
    notam: buildNotam({ location: location.code, ...notam }),
    location,
    copies: [],
    isNew: false,
    ...overrides,
  };
}
