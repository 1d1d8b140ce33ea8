import type { AirportDatabaseMeta } from '@/domain/airport/airport';
import { DATABASE_FORMAT_VERSION, type AirportDatabaseFile } from '@/domain/airport/databaseFile';
import meta from '@assets/data/meta.json';

export const BUNDLED_META: AirportDatabaseMeta = meta;

/**
 * `require` defers evaluation of the large files to the one launch that installs them. The builder has
 * already validated them.
 */
export function loadBundledDatabaseFile(): AirportDatabaseFile {
  return {
    formatVersion: DATABASE_FORMAT_VERSION,
    meta: BUNDLED_META,
    airports: require('@assets/data/airports.json'),
    firs: require('@assets/data/firs.json'),
  };
}
