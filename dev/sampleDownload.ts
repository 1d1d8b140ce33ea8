import type { AppConfig } from '@/adapters/appConfig';
import { MS_PER_DAY } from '@/domain/time/time';
import type { Ports } from '@/ports/ports';
import { loadBundledDatabaseFile } from '@/storage/bundledAirportDatabase';

import type { DevPlatform } from './devPlatform';
import { createFakeFileDownloader } from './fakes/fakeFileDownloader';

const AIRAC_CYCLE_MS = 28 * MS_PER_DAY;
const CHUNK_DELAY_MS = 400;

/** The bundled database, dated one AIRAC cycle later. */
function createSampleUpdateText(): string {
  const file = loadBundledDatabaseFile();
  const updatedAt = new Date(Date.parse(file.meta.version) + AIRAC_CYCLE_MS).toISOString();
  const version = updatedAt.slice(0, 'YYYY-MM-DD'.length);
  return JSON.stringify({ ...file, meta: { ...file.meta, version, updatedAt } });
}

/** Fills in the URLs that are not configured, and fakes the download unless its URL is configured. */
export function createSampleDownloadPorts(
  platform: DevPlatform,
  { urls }: AppConfig,
): Pick<Ports, 'urls' | 'fileDownloader'> {
  return {
    urls: {
      airportDatabase: urls.airportDatabase ?? 'https://example.com/airport-database.json',
      terms: urls.terms ?? 'https://example.com/terms',
      privacy: urls.privacy ?? 'https://example.com/privacy',
    },
    fileDownloader: urls.airportDatabase
      ? platform.ports.fileDownloader
      : createFakeFileDownloader(createSampleUpdateText, CHUNK_DELAY_MS),
  };
}
