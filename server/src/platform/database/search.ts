import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { fold } from '@groupware/core/text';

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
