import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { AirportDatabaseFile } from '@/domain/airport/databaseFile';

/** One element a line, so a diff shows which records changed. */
function formatJsonArray(elements: unknown[]): string {
  return `[\n${elements.map((element) => JSON.stringify(element)).join(',\n')}\n]`;
}

/** A running Metro watches the files and must never read a partial one. */
function writeFileAtomically(path: string, json: string): void {
  const temporaryPath = `${path}.tmp`;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporaryPath, `${json}\n`);
  renameSync(temporaryPath, path);
}

/** Writes the bundled snapshot and the update file. */
export function writeDatabaseFiles(file: AirportDatabaseFile, outputDirectory: string): void {
  const jsonByPath = {
    'assets/data/airports.json': formatJsonArray(file.airports),
    'assets/data/firs.json': `{"type":"FeatureCollection","features":${formatJsonArray(file.firs.features)}}`,
    'assets/data/meta.json': JSON.stringify(file.meta),
    'dist/airport-database.json': JSON.stringify(file),
  };
  for (const [path, json] of Object.entries(jsonByPath))
    writeFileAtomically(join(outputDirectory, path), json);
}
