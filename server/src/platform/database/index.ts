import { Kysely, sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { fold } from '@groupware/core/text';
import type { Settings } from '../settings';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';

/**
 * Every table's row type. Each feature adds its own by declaration merging. Columns are text,
 * bigint (moments are epoch milliseconds), smallint or double precision: the two databases agree
 * on those.
 */
export interface Tables {}

export type Db = Kysely<Tables>;

/** A boolean as it is stored. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

export const openDatabase = ({ databaseUrl, dataDir }: Settings): Db =>
  new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir) });

/** Each word once: one ligature can fold into four, and SQLite limits a query's depth. */
export const searchWords = (search: string) => [...new Set(fold(search).trim().split(/\s+/))];

/** Matches rows whose folded column holds every word of a search, `%` and `_` as themselves. */
export function containsWords(foldedColumn: string, search: string): Expression<SqlBool> {
  const conditions = searchWords(search)
    .map((word) => `%${word.replace(/[!%_]/g, '!$&')}%`)
    .map((pattern) => sql`${sql.ref(foldedColumn)} like ${pattern} escape '!'`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** Keeps SQLite off this text column's index, where another picks out far fewer rows. */
export const equalsUnindexed = (column: string, value: string) =>
  sql<SqlBool>`${sql.ref(column)} || '' = ${value}`;

/** Splits rows or ids into batches that stay under both databases' limits on parameters. */
export function* inBatches<T>(items: readonly T[], size = 500): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
