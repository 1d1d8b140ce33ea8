import { and, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { FlaggedNotam } from '@/domain/briefing/assembleBriefing';
import type { Notam } from '@/domain/notam/notam';

import type { Orm } from './database';
import { selectJsonValues } from './jsonValues';
import { routeBaselines } from './schema/locations';
import { notams } from './schema/notams';
import { routes } from './schema/routes';

export interface RouteCodes {
  routeId: string;
  /** Without duplicates. */
  codes: string[];
}

export interface NotamCounts {
  notamCount: number;
  newCount: number;
}

type NotamRow = [notamJson: string, withdrawalJson: string | null, isNew?: number | null];

const NOTAM_COLUMNS = sql`${notams.notamJson}, ${notams.withdrawalJson}`;
/** A NOTAMC is stored for the NOTAM that it names. Its own text can still read as a closure. */
const IS_NOTICE = sql`${notams.messageType} <> 'cancellation'`;
const IS_LISTED = sql`${notams.withdrawalJson} IS NULL AND ${IS_NOTICE}`;
/** Null, and so not true, while the location has no baseline. */
const IS_NEW = sql`${notams.firstSeenAt} > seen.seen_at`;

/** Joins the NOTAMs at the JSON array `codes` with `seen.seen_at`, the later of baseline and last view. */
function joinRouteNotams(routeId: SQL | string, codes: SQL | string): SQL {
  return sql`(
      SELECT code.value AS code, max(${routeBaselines.loadedAt}, coalesce(${routes.lastViewedAt}, 0)) AS seen_at
      FROM json_each(${codes}) AS code
      LEFT JOIN ${routeBaselines}
        ON ${routeBaselines.location} = code.value AND ${routeBaselines.routeId} = ${routeId}
      LEFT JOIN ${routes} ON ${routes.id} = ${routeBaselines.routeId}
    ) AS seen
    CROSS JOIN ${notams} ON ${notams.location} = seen.code`;
}

function parseNotam(row: NotamRow): Notam {
  const notam: Notam = JSON.parse(row[0]);
  notam.withdrawal = row[1] === null ? null : JSON.parse(row[1]);
  return notam;
}

async function selectNotams(orm: Orm, ...conditions: SQL[]): Promise<Notam[]> {
  const rows = await orm.values<NotamRow>(
    sql`SELECT ${NOTAM_COLUMNS} FROM ${notams} WHERE ${and(...conditions)}`,
  );
  return rows.map(parseNotam);
}

export function getListedNotams(orm: Orm, codes: readonly string[]): Promise<Notam[]> {
  return selectNotams(orm, inArray(notams.location, selectJsonValues(codes)), IS_LISTED);
}

export function getListedClosures(orm: Orm, codes: readonly string[]): Promise<Notam[]> {
  return selectNotams(
    orm,
    inArray(notams.location, selectJsonValues(codes)),
    IS_LISTED,
    isNotNull(notams.closure),
  );
}

export async function getNotam(orm: Orm, key: string): Promise<Notam | null> {
  return (await selectNotams(orm, eq(notams.key, key)))[0] ?? null;
}

async function findIssuerNotam(orm: Orm, { location, issuer }: Notam, condition: SQL): Promise<Notam | null> {
  const issuerConditions = [eq(notams.location, location), eq(notams.issuer, issuer)];
  return (await selectNotams(orm, ...issuerConditions, IS_NOTICE, condition))[0] ?? null;
}

export async function getReplacedNotam(orm: Orm, notam: Notam): Promise<Notam | null> {
  if (notam.referencedNotamId === null) return null;
  return findIssuerNotam(orm, notam, eq(notams.notamId, notam.referencedNotamId));
}

export async function getReplacingNotam(orm: Orm, notam: Notam): Promise<Notam | null> {
  const notamId = notam.withdrawal?.byNotamId;
  return notamId ? findIssuerNotam(orm, notam, eq(notams.notamId, notamId)) : null;
}

export async function getRouteNotams(orm: Orm, { routeId, codes }: RouteCodes): Promise<FlaggedNotam[]> {
  const rows = await orm.values<NotamRow>(sql`
    SELECT ${NOTAM_COLUMNS}, ${IS_NEW} FROM ${joinRouteNotams(routeId, JSON.stringify(codes))}
    WHERE ${IS_LISTED}`);
  return rows.map((row) => ({ notam: parseNotam(row), isNew: row[2] === 1 }));
}

/** The NOTAMs that were listed when the route was last seen, and have been withdrawn since. */
export async function getWithdrawnRouteNotams(orm: Orm, { routeId, codes }: RouteCodes): Promise<Notam[]> {
  const rows = await orm.values<NotamRow>(sql`
    SELECT ${NOTAM_COLUMNS} FROM ${joinRouteNotams(routeId, JSON.stringify(codes))}
    WHERE ${notams.withdrawalJson} ->> 'withdrawnAt' > seen.seen_at AND ${IS_NOTICE} AND NOT ${IS_NEW}`);
  return rows.map(parseNotam);
}

/** Counts notices as `assembleBriefing` lists them: copies count once, and as new only when all are new. */
export async function countRouteNotams(
  orm: Orm,
  routeCodes: readonly RouteCodes[],
): Promise<Map<string, NotamCounts>> {
  const rows = await orm.values<[string, string]>(sql`
    SELECT route.value ->> 'routeId', (
      SELECT json_object('notamCount', count(*), 'newCount', count(*) FILTER (WHERE is_new))
      FROM (
        SELECT min((${IS_NEW}) IS TRUE) AS is_new
        FROM ${joinRouteNotams(sql`route.value ->> 'routeId'`, sql`route.value -> 'codes'`)}
        WHERE ${IS_LISTED} GROUP BY ${notams.duplicateKey}
      )
    )
    FROM ${selectJsonValues(routeCodes)} AS route`);
  return new Map(rows.map(([routeId, countsJson]) => [routeId, JSON.parse(countsJson)]));
}

export async function countListedNotams(orm: Orm): Promise<number> {
  const [row] = await orm.values<[number]>(
    sql`SELECT count(DISTINCT ${notams.duplicateKey}) FROM ${notams} WHERE ${IS_LISTED}`,
  );
  return row?.[0] ?? 0;
}
