import { delay } from 'es-toolkit';

import type { FileDownloader } from '@/ports/device';

const CHUNK_COUNT = 10;

/** Serves the result of `getFileText` for any URL, in chunks that are `chunkDelayMs` apart. */
export function createFakeFileDownloader(getFileText: () => string, chunkDelayMs = 0): FileDownloader {
  return {
    async downloadText(_url, { signal, onProgress }) {
      const text = getFileText();
      for (let chunkNumber = 1; chunkNumber <= CHUNK_COUNT; chunkNumber++) {
        await delay(chunkDelayMs, { signal });
        onProgress({ receivedBytes: (text.length * chunkNumber) / CHUNK_COUNT, totalBytes: text.length });
      }
      return text;
    },
  };
}
