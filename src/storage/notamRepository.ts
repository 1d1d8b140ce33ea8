import { eq, inArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Notam } from '@/domain/notam/notam';
import type { NotamRecord } from '@/domain/notam/notamRecord';
import { mapInSlices } from '@/domain/refresh/mapInSlices';
import type { NotamState, StoredHeader } from '@/domain/refresh/reconcileNotams';
import type { Timestamp } from '@/domain/time/time';

import type { Orm } from './database';
import { selectJsonValues } from './jsonValues';
import { notams } from './schema/notams';

/** Keeps the serialization of one statement's parameter well under a frame. */
const ROWS_PER_STATEMENT = 100;

export interface StoredRow extends StoredHeader {
  recordJson: string;
}

export interface DecodedRecord {
  notam: Notam;
  record: NotamRecord;
}

export interface StoredRecord {
  key: string;
  record: NotamRecord;
  fetchedAt: Timestamp;
}

export async function getStoredRows(orm: Orm, location: string): Promise<StoredRow[]> {
  const rows = await orm.values<[string, string]>(sql`
    SELECT json_object(
      'key', ${notams.key},
      'duplicateKey', ${notams.duplicateKey},
      'notamId', ${notams.notamId},
      'issuer', ${notams.issuer},
      'messageType', ${notams.messageType},
      'referencedNotamId', ${notams.referencedNotamId},
      'effectiveEnd', ${notams.effectiveEnd},
      'isEstimatedEnd', json(iif(${notams.isEstimatedEnd}, 'true', 'false')),
      'isDecoded', json(iif(${notams.isDecoded}, 'true', 'false')),
      'withdrawal', json(${notams.withdrawalJson}),
      'firstSeenAt', ${notams.firstSeenAt}
    ), ${notams.recordJson}
    FROM ${notams} WHERE ${notams.location} = ${location}`);
  return mapInSlices(rows, ([headerJson, recordJson]) =>
    Object.assign(JSON.parse(headerJson), { recordJson }),
  );
}

export async function getStoredRecords(orm: Orm, location: string): Promise<StoredRecord[]> {
  const rows = await orm.values<[string, string, Timestamp]>(sql`
    SELECT ${notams.key}, ${notams.recordJson}, ${notams.notamJson} ->> 'fetchedAt'
    FROM ${notams} WHERE ${notams.location} = ${location}`);
  return rows.map(([key, recordJson, fetchedAt]) => ({ key, record: JSON.parse(recordJson), fetchedAt }));
}

export async function getRecord(orm: Orm, key: string): Promise<NotamRecord | null> {
  const [row] = await orm.select({ recordJson: notams.recordJson }).from(notams).where(eq(notams.key, key));
  return row ? JSON.parse(row.recordJson) : null;
}

/** Inserts each NOTAM as first seen at `now`, or replaces the documents of a stored one and keeps its state. */
export async function saveDecodedRecords(
  orm: Orm,
  decodedRecords: readonly DecodedRecord[],
  now: Timestamp,
): Promise<void> {
  for (const batch of chunk(decodedRecords, ROWS_PER_STATEMENT)) {
    // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
    await orm.run(sql`
      INSERT INTO ${notams} (key, location, first_seen_at, notam, record)
      SELECT value ->> '$.notam.key', value ->> '$.notam.location', ${now}, value -> 'notam', value -> 'record'
      FROM ${selectJsonValues(batch)} WHERE true
      ON CONFLICT (key) DO UPDATE SET notam = excluded.notam, record = excluded.record`);
  }
}

export async function updateDecodedNotams(orm: Orm, decodedNotams: readonly Notam[]): Promise<void> {
  for (const batch of chunk(decodedNotams, ROWS_PER_STATEMENT)) {
    await orm.run(sql`
      UPDATE ${notams} SET notam = value FROM ${selectJsonValues(batch)} WHERE ${notams.key} = value ->> 'key'`);
  }
}

export async function saveNotamStates(orm: Orm, states: readonly NotamState[]): Promise<void> {
  for (const stateBatch of chunk(states, ROWS_PER_STATEMENT)) {
    await orm.run(sql`
      UPDATE ${notams} SET first_seen_at = value ->> 'firstSeenAt', withdrawal = value ->> 'withdrawal'
      FROM ${selectJsonValues(stateBatch)}
      WHERE ${notams.key} = value ->> 'key'
        AND (first_seen_at, withdrawal) IS NOT (value ->> 'firstSeenAt', value ->> 'withdrawal')`);
  }
}

export async function deleteNotams(orm: Orm, keys: readonly string[]): Promise<void> {
  await orm.delete(notams).where(inArray(notams.key, selectJsonValues(keys)));
}
