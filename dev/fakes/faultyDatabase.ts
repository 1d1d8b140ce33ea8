import type { DatabaseConnection } from '@/ports/databaseConnection';

import { createListenerSet } from './listenerSet';

/** `broken` fails to open the database. `failing` and `hanging` affect every SELECT statement. */
export const DATABASE_FAULTS = ['broken', 'failing', 'hanging'] as const;
type DatabaseFault = (typeof DATABASE_FAULTS)[number];

export interface FaultyDatabase {
  openDatabaseConnection(): Promise<DatabaseConnection>;
  /** Null ends the fault and resumes the suspended statements. */
  setDatabaseFault(fault: DatabaseFault | null): void;
}

const SELECT_STATEMENT = /^\s*select/i;

export function createFaultyDatabase(openBaseConnection: () => Promise<DatabaseConnection>): FaultyDatabase {
  const faultChanges = createListenerSet();
  let fault: DatabaseFault | null = null;

  async function applyReadFault(): Promise<void> {
    while (fault === 'hanging') await new Promise<void>((resolve) => faultChanges.addListener(resolve));
    if (fault === 'failing') throw new Error('Simulated SQLITE_IOERR: disk I/O error');
  }

  return {
    async openDatabaseConnection() {
      if (fault === 'broken') throw new Error('Simulated SQLITE_CANTOPEN: unable to open database file');
      const connection = await openBaseConnection();
      return {
        ...connection,
        async executeStatement(sql, parameters) {
          if (SELECT_STATEMENT.test(sql)) await applyReadFault();
          return connection.executeStatement(sql, parameters);
        },
      };
    },
    setDatabaseFault(nextFault) {
      fault = nextFault;
      faultChanges.emitEvent();
    },
  };
}
