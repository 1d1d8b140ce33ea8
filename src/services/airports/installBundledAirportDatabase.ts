import { convertToAirportDatabase } from '@/domain/airport/databaseFile';
import { isNewerDatabase } from '@/domain/airport/databaseVersion';
import { getAirportDatabaseMeta, replaceAirportDatabase } from '@/storage/airportRepository';
import { BUNDLED_META, loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';
import type { Database } from '@/storage/database';

/** Loads the bundled snapshot only on the first launch, and when it is newer than the stored database. */
export async function installBundledAirportDatabase(database: Database): Promise<void> {
  const storedMeta = await database.read(getAirportDatabaseMeta);
  if (!isNewerDatabase(BUNDLED_META, storedMeta)) return;

  const airportDatabase = convertToAirportDatabase(loadBundledDatabaseFile());
  try {
    await database.write(['airports'], (orm) => replaceAirportDatabase(orm, airportDatabase));
  } catch (error) {
    // A failed upgrade, as on a full disk, must not block access to stored NOTAMs. The next launch retries it.
    if (!storedMeta) throw error;
  }
}
