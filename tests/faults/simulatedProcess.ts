import { noop } from 'es-toolkit';

import type { DatabaseConnection } from '@/ports/databaseConnection';
import type { Ports } from '@/ports/ports';
import { createServiceContext, type ServiceContext } from '@/services/serviceContext';
import type { RecordedNotification } from '@dev/fakes/fakeNotifier';
import type { TestPorts } from '@tests/support/testPorts';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|COMMIT|VACUUM)/i;
const WRITE_FAULT = new Error('Simulated SQLITE_FULL');

export type DevicePorts = Omit<TestPorts, 'notamSource'> & Pick<Ports, 'notamSource'>;

/** One run of the app on a device whose database and notifications outlive it. */
export interface SimulatedProcess {
  context: ServiceContext;
  /** Fails `failureCount` writes after the next `successCount` have succeeded. */
  setWriteFault(successCount: number, failureCount: number): void;
  /** Ends the process in the middle of `work`, after `statementCount` statements, or else when `work` ends. */
  killDuring(work: Promise<unknown>, statementCount: number): Promise<void>;
}

/** Drizzle wraps the error of a statement. */
export function isWriteFault(error: unknown): boolean {
  return error === WRITE_FAULT || (error as Error).cause === WRITE_FAULT;
}

/** `onUncommittedPost` receives each notification that was posted in a transaction which was then lost. */
export async function launchProcess(
  ports: DevicePorts,
  onUncommittedPost: (notification: RecordedNotification) => void,
): Promise<SimulatedProcess> {
  const connection = await ports.openDatabaseConnection();
  let writeFault = { successCount: 0, failureCount: 0 };
  let remainingStatementCount = Infinity;
  let reportKill: () => void = noop;
  let deliveredCountAtBegin = 0;

  function reportUncommittedPosts(): void {
    ports.notifier.getDelivered().slice(deliveredCountAtBegin).forEach(onUncommittedPost);
  }

  async function runStatement<Result>(sql: string, execute: () => Promise<Result>): Promise<Result> {
    if (remainingStatementCount-- <= 0) {
      reportKill();
      return new Promise(noop);
    }
    if (WRITE_STATEMENT.test(sql) && writeFault.successCount-- <= 0 && writeFault.failureCount-- > 0) {
      throw WRITE_FAULT;
    }
    if (sql.startsWith('BEGIN')) deliveredCountAtBegin = ports.notifier.getDelivered().length;
    if (sql === 'ROLLBACK') reportUncommittedPosts();
    return execute();
  }

  const faultyConnection: DatabaseConnection = {
    executeScript: (sql) => runStatement(sql, () => connection.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      runStatement(sql, () => connection.executeStatement(sql, parameters)),
  };

  return {
    context: await createServiceContext({ ...ports, openDatabaseConnection: async () => faultyConnection }),
    setWriteFault(successCount, failureCount) {
      writeFault = { successCount, failureCount };
    },
    async killDuring(work, statementCount) {
      remainingStatementCount = statementCount;
      await Promise.race([work, new Promise<void>((resolve) => (reportKill = resolve))]);
      remainingStatementCount = 0;
      if (!ports.sqlite.inTransaction) return;
      reportUncommittedPosts();
      ports.sqlite.exec('ROLLBACK');
    },
  };
}
