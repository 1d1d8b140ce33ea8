import { z } from 'zod';

import type { AirportDatabaseFile } from '@/domain/airport/databaseFile';

import { readAirports } from './airports/readAirports';
import { createDatabaseFile } from './createDatabaseFile';
import { buildFirCollection } from './firs/buildFirCollection';
import { FIR_TABLE } from './firs/firTable';
import { loadCountries } from './firs/loadCountries';
import { readFirCollection } from './firs/readFirCollection';
import { writeDatabaseFiles } from './writeDatabaseFiles';

const USAGE = 'Usage: npm run build:data -- CSV_DIRECTORY YYYY-MM-DD [FIR_GEOJSON]';

/** Writes nothing unless the whole database is valid. */
export function runBuild(commandArguments: string[], outputDirectory: string): AirportDatabaseFile {
  const [csvDirectory, version, firPath, ...extraArguments] = commandArguments;
  if (!csvDirectory || !version || extraArguments.length > 0) throw new Error(USAGE);
  if (!z.iso.date().safeParse(version).success) {
    throw new RangeError(`version must be a date in the format YYYY-MM-DD, received "${version}"`);
  }

  const airports = readAirports(csvDirectory);
  const firCollection = firPath ? readFirCollection(firPath) : buildFirCollection(FIR_TABLE, loadCountries());
  const file = createDatabaseFile(version, airports, firCollection);
  writeDatabaseFiles(file, outputDirectory);
  return file;
}
