import { useEffect, useRef, useState } from 'react';

import { describeSaveFailure } from '@/domain/text/storageMessages';
import { showToast, type ToastType } from '@/hooks/showToast';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { DownloadProgress } from '@/ports/device';
import { updateAirportDatabase, type UpdateOutcome } from '@/services/airports/updateAirportDatabase';

const DATABASE_KEPT_NOTE = 'Your current database is kept.';

function describeFailure(cause: string): [string, ToastType] {
  return [`${cause} ${DATABASE_KEPT_NOTE}`, 'error'];
}

const OUTCOME_TOASTS: Record<UpdateOutcome, [string, ToastType]> = {
  updated: ['Airport database updated.', 'success'],
  upToDate: ['The airport database is up to date.', 'success'],
  cancelled: [`Update cancelled. ${DATABASE_KEPT_NOTE}`, 'info'],
  notConfigured: describeFailure('This build has no address to download updates from.'),
  offline: describeFailure("You're offline."),
  downloadFailed: describeFailure("The download didn't finish. Try again later."),
  oversized: describeFailure('The file is larger than the 50 MB limit.'),
  empty: describeFailure('The downloaded file is empty.'),
  html: describeFailure('A web page arrived instead of the database. Your Wi-Fi may need a sign-in.'),
  truncated: describeFailure('The downloaded file is incomplete or damaged.'),
  malformed: describeFailure("The downloaded file isn't a valid airport database."),
  newerFormat: describeFailure('This update needs a newer version of Clearway.'),
  older: describeFailure('The downloaded database is older than yours.'),
  tooFewAirports: describeFailure('The downloaded database has fewer than half of your airports.'),
};

interface AirportDatabaseUpdate {
  /** Null while no update runs. */
  progress: DownloadProgress | null;
  startUpdate(): void;
  cancelUpdate(): void;
}

const NO_PROGRESS: DownloadProgress = { receivedBytes: 0, totalBytes: null };

/** Unmounting cancels the download, because nothing would show its progress. */
export function useAirportDatabaseUpdate(): AirportDatabaseUpdate {
  const [progress, setProgress] = useState(NO_PROGRESS);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending } = useServiceMutation(
    async (context, signal: AbortSignal) => {
      const outcome = await updateAirportDatabase(context, { signal, onProgress: setProgress });
      showToast(...OUTCOME_TOASTS[outcome]);
    },
    `${describeSaveFailure('the update')} ${DATABASE_KEPT_NOTE}`,
  );

  return {
    progress: isPending ? progress : null,
    startUpdate() {
      controllerRef.current = new AbortController();
      setProgress(NO_PROGRESS);
      mutate(controllerRef.current.signal);
    },
    cancelUpdate: () => controllerRef.current?.abort(),
  };
}
