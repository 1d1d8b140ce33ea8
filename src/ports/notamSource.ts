import type { FetchFailure } from '@/domain/location/location';
import type { NotamRecord } from '@/domain/notam/notamRecord';

export type SourceFailure = Exclude<FetchFailure, 'storage' | 'unconfirmedEmpty'>;

export class NotamSourceError extends Error {
  readonly failure: SourceFailure;

  constructor(failure: SourceFailure, message: string) {
    super(message);
    this.name = 'NotamSourceError';
    this.failure = failure;
  }
}

export interface NotamSource {
  /** False in a build without a source URL, where every fetch fails with `notConfigured`. */
  readonly isConfigured: boolean;
  /**
   * Resolves with every record of one location, from a complete and valid response. Otherwise rejects with a
   * `NotamSourceError`. Concurrent calls are sent in call order, at the rate that the source allows.
   */
  fetchNotams(sourceCode: string): Promise<NotamRecord[]>;
}
