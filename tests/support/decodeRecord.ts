import { decodeNotam } from '@/domain/notam/decodeNotam';
import type { Notam } from '@/domain/notam/notam';

import { buildNotamRecord, NOW } from './factories';

type RecordOverrides = Parameters<typeof buildNotamRecord>[0];

/** Decodes a record from `buildNotamRecord` at its own location. */
export function decodeRecord(overrides: RecordOverrides): Notam {
  const record = buildNotamRecord(overrides);
  return decodeNotam(record, { location: record.icaoLocation ?? '', fetchedAt: NOW, airportPosition: null });
}

export function decodeText(text: string, selectionCode?: string): Notam {
  return decodeRecord({ text, selectionCode });
}

/** Decodes a record that has a whole ICAO message and no other field. */
export function decodeIcaoMessage(icaoMessage: string): Notam {
  return decodeNotam({ icaoMessage }, { location: 'EGLL', fetchedAt: NOW, airportPosition: null });
}

export function decodeDomesticText(body: string, overrides: RecordOverrides = {}): Notam {
  return decodeRecord({
    number: '03/014',
    classification: 'DOM',
    issuer: 'BOS',
    location: 'BED',
    icaoLocation: 'KBED',
    text: body,
    domesticMessage: `!BOS 03/014 BED ${body} 2702280900-2703110900`,
    ...overrides,
  });
}
