import {
  MAX_UPDATE_FILE_BYTES,
  parseDatabaseUpdate,
  type UpdateRefusal,
} from '@/domain/airport/databaseUpdate';
import type { DownloadOptions, FileDownloader } from '@/ports/device';
import type { ServiceContext } from '@/services/serviceContext';
import { getAirportDatabaseMeta, replaceAirportDatabase } from '@/storage/airportRepository';

type DownloadFailure = 'cancelled' | 'oversized' | 'downloadFailed';

export type UpdateOutcome = 'updated' | 'notConfigured' | 'offline' | DownloadFailure | UpdateRefusal;

/** Aborts as soon as the announced or the received size exceeds `MAX_UPDATE_FILE_BYTES`. */
async function downloadUpdateFile(
  fileDownloader: FileDownloader,
  url: string,
  { signal, onProgress }: DownloadOptions,
): Promise<{ text: string } | { failure: DownloadFailure }> {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());

  const text = await fileDownloader
    .downloadText(url, {
      signal: controller.signal,
      onProgress(progress) {
        if (Math.max(progress.receivedBytes, progress.totalBytes ?? 0) > MAX_UPDATE_FILE_BYTES)
          controller.abort();
        onProgress(progress);
      },
    })
    .catch(() => null);

  if (signal.aborted) return { failure: 'cancelled' };
  if (controller.signal.aborted) return { failure: 'oversized' };
  return text === null ? { failure: 'downloadFailed' } : { text };
}

/** Any outcome but `updated`, and a rejection by the storage, leaves the stored database unchanged. */
export async function updateAirportDatabase(
  { urls, network, fileDownloader, database }: ServiceContext,
  options: DownloadOptions,
): Promise<UpdateOutcome> {
  if (!urls.airportDatabase) return 'notConfigured';
  if (!(await network.isOnline())) return 'offline';

  const download = await downloadUpdateFile(fileDownloader, urls.airportDatabase, options);
  if ('failure' in download) return download.failure;

  const update = parseDatabaseUpdate(download.text, await database.read(getAirportDatabaseMeta));
  if (typeof update === 'string') return update;

  await database.write(['airports'], (orm) => replaceAirportDatabase(orm, update));
  return 'updated';
}
