import { compact, uniq } from 'es-toolkit';

import { parseFeature } from '@/adapters/faa/parseFeature';
import type { Timestamp } from '@/domain/time/time';

import { readJsonLines } from '../../scripts/readJsonLines';

export interface Recording {
  recordCount: number;
  /** The latest issue time, which is close to the time of the recording. */
  recordedAt: Timestamp;
  /** Accepts the ICAO code or the US domestic identifier, as the real API does. */
  getFeatures(location: string): unknown[];
}

/** Reads a JSON Lines file of NMS Features. */
export function loadRecording(path: string): Recording {
  const lines = readJsonLines(path);
  const linesByLocation = new Map<string, string[]>();
  let recordedAt = 0;

  for (const line of lines) {
    const { location, icaoLocation, issued = '' } = parseFeature(JSON.parse(line));
    recordedAt = Math.max(recordedAt, Date.parse(issued) || 0);
    for (const code of uniq(compact([location, icaoLocation]))) {
      const locationLines = linesByLocation.get(code) ?? [];
      locationLines.push(line);
      linesByLocation.set(code, locationLines);
    }
  }

  return {
    recordCount: lines.length,
    recordedAt,
    getFeatures: (location) => (linesByLocation.get(location) ?? []).map((line): unknown => JSON.parse(line)),
  };
}
