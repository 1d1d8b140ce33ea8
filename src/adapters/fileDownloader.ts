import { File, Paths } from 'expo-file-system';

import type { FileDownloader } from '@/ports/device';

export const fileDownloader: FileDownloader = {
  async downloadText(url, { signal, onProgress }) {
    const file = new File(Paths.cache, 'download.tmp');
    try {
      await File.downloadFileAsync(url, file, {
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({ receivedBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null }),
      });
      return await file.text();
    } finally {
      // Android leaves a partial file after a failed download.
      if (file.exists) file.delete();
    }
  },
};
