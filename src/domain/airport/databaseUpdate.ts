import { attempt } from 'es-toolkit';

import type { AirportDatabase, AirportDatabaseMeta } from './airport';
import { airportDatabaseFileSchema, convertToAirportDatabase, DATABASE_FORMAT_VERSION } from './databaseFile';
import { isNewerDatabase } from './databaseVersion';

export const MAX_UPDATE_FILE_BYTES = 50_000_000;

export type UpdateRefusal =
  'empty' | 'html' | 'truncated' | 'malformed' | 'newerFormat' | 'older' | 'upToDate' | 'tooFewAirports';

/** Returns the database in a downloaded file, or the reason why it must not replace the stored one. */
export function parseDatabaseUpdate(
  fileText: string,
  storedMeta: AirportDatabaseMeta | null,
): AirportDatabase | UpdateRefusal {
  const text = fileText.trim();
  if (text === '') return 'empty';
  if (text.startsWith('<')) return 'html';

  const [syntaxError, json] = attempt(() => JSON.parse(text));
  if (syntaxError) return text.startsWith('{') ? 'truncated' : 'malformed';
  if (json?.formatVersion > DATABASE_FORMAT_VERSION) return 'newerFormat';

  const { data: file } = airportDatabaseFileSchema.safeParse(json);
  if (!file) return 'malformed';
  if (storedMeta) {
    if (isNewerDatabase(storedMeta, file.meta)) return 'older';
    if (!isNewerDatabase(file.meta, storedMeta)) return 'upToDate';
    if (file.meta.recordCount < storedMeta.recordCount / 2) return 'tooFewAirports';
  }
  return convertToAirportDatabase(file);
}
