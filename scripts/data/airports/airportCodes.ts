import type { Airport } from '@/domain/airport/airport';

import type { AirportRow } from './csvRows';

export type AirportCodes = Pick<Airport, 'icao' | 'iata' | 'faaId' | 'sourceCode'>;

/** The United States and its territories, where `local_code` is the FAA id. */
const FAA_COUNTRY_CODES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS', 'UM'];

const ICAO_CODE = /^[A-Z]{4}$/; // EGLL
const FOUR_CHARACTER_CODE = /^[A-Z0-9]{4}$/; // CKN5
const IATA_CODE = /^[A-Z]{3}$/; // LHR
const FAA_ID = /^[A-Z0-9]{3,4}$/; // W63, 06FA

function getFaaId(row: AirportRow): string | null {
  return FAA_COUNTRY_CODES.includes(row.iso_country) && FAA_ID.test(row.local_code) ? row.local_code : null;
}

/** The FAA gives three-character ids to public fields and four-character ids to private strips. */
function isPublicUsAirport(row: AirportRow): boolean {
  return row.iso_country === 'US' && row.type.endsWith('_airport') && getFaaId(row)?.length === 3;
}

export function isMajorAirport(row: AirportRow): boolean {
  return row.type === 'large_airport' || row.type === 'medium_airport' || row.scheduled_service === 'yes';
}

/** Most fields without an ICAO code are private strips and helipads for which the source has no NOTAMs. */
function isKeptWithoutIcaoCode(row: AirportRow): boolean {
  return (
    isMajorAirport(row) ||
    (row.type === 'small_airport' && row.iso_country === 'CA') ||
    isPublicUsAirport(row)
  );
}

/**
 * Returns null for a field that the database leaves out. The `ident` column is never used: it keeps
 * withdrawn codes, some of which now belong to another location (SPIM is the Lima FIR).
 */
export function getAirportCodes(row: AirportRow): AirportCodes | null {
  const listedCode = row.icao_code || row.gps_code;
  if (row.type === 'closed' || !(ICAO_CODE.test(listedCode) || isKeptWithoutIcaoCode(row))) return null;

  const hasListedCode = FOUR_CHARACTER_CODE.test(listedCode);
  if (!hasListedCode && !isPublicUsAirport(row)) return null;

  const faaId = getFaaId(row);
  // OurAirports writes W63 as KW63 but leaves the prefix off similar fields, such as W29.
  const icao = hasListedCode ? listedCode : `K${faaId}`;
  return {
    icao,
    iata: IATA_CODE.test(row.iata_code) ? row.iata_code : null,
    faaId,
    // The source knows a US field without an assigned ICAO code only by its FAA id.
    sourceCode: faaId && !ICAO_CODE.test(row.icao_code) ? faaId : icao,
  };
}
