import type { NotamRecord } from '@/domain/notam/notamRecord';
import type { NetworkStatus } from '@/ports/device';
import { type NotamSource, NotamSourceError, type SourceFailure } from '@/ports/notamSource';

export interface FakeNotamSource extends NotamSource {
  /** The `sourceCode` of every call, in call order. */
  readonly requestedCodes: string[];
  getRecords(sourceCode: string): NotamRecord[];
  setRecords(sourceCode: string, records: NotamRecord[]): void;
  /** Files `record` under its `icaoLocation`, or else its `location`. */
  addRecord(record: NotamRecord): void;
  removeRecord(sourceCode: string, number: string): void;
  /** Fails the calls for `sourceCodes`, or all calls when it is omitted. Null ends the failure. */
  setFailure(failure: SourceFailure | null, sourceCodes?: string[]): void;
  getFailure(): SourceFailure | null;
  /** Holds every response until the returned function is called. */
  pauseResponses(): () => void;
}

export function createFakeNotamSource(
  network: NetworkStatus,
  createInitialRecords: (sourceCode: string) => NotamRecord[] = () => [],
): FakeNotamSource {
  const recordsByCode = new Map<string, NotamRecord[]>();
  const requestedCodes: string[] = [];
  let fault: { failure: SourceFailure; sourceCodes?: string[] } | null = null;
  let resumePromise = Promise.resolve();

  function getRecords(sourceCode: string): NotamRecord[] {
    const records = recordsByCode.get(sourceCode) ?? createInitialRecords(sourceCode);
    recordsByCode.set(sourceCode, records);
    return records;
  }

  return {
    isConfigured: true,
    requestedCodes,
    getRecords,
    async fetchNotams(sourceCode) {
      requestedCodes.push(sourceCode);
      await resumePromise;
      if (!(await network.isOnline()))
        throw new NotamSourceError('offline', `No connection for ${sourceCode}`);
      if (fault && (fault.sourceCodes?.includes(sourceCode) ?? true)) {
        throw new NotamSourceError(fault.failure, `Simulated failure "${fault.failure}" for ${sourceCode}`);
      }
      return getRecords(sourceCode);
    },
    setRecords(sourceCode, records) {
      recordsByCode.set(sourceCode, records);
    },
    addRecord(record) {
      const sourceCode = record.icaoLocation ?? record.location ?? '';
      recordsByCode.set(sourceCode, [...getRecords(sourceCode), record]);
    },
    removeRecord(sourceCode, number) {
      const remainingRecords = getRecords(sourceCode).filter((record) => record.number !== number);
      recordsByCode.set(sourceCode, remainingRecords);
    },
    setFailure(failure, sourceCodes) {
      fault = failure && { failure, sourceCodes };
    },
    getFailure: () => fault?.failure ?? null,
    pauseResponses() {
      let resumeResponses = (): void => {};
      resumePromise = new Promise((resolve) => (resumeResponses = resolve));
      return resumeResponses;
    },
  };
}
