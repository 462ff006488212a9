import { PostgresAdapter, sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import { inBatches } from './batches';
import type { Db, Tables } from '.';

const eachOf = <Column extends string>(columns: Column[], source: (column: Column) => string) =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(source(column))])) as Record<
    Column,
    RawBuilder<never>
  >;

/**
 * For `set`: an update that changes nothing, and so only holds its rows until the transaction ends.
 * Never name a key, since SQLite would visit every row that refers to it.
 */
export const noChangeTo = <Column extends string>(column: Column) =>
  eachOf([column], (name) => name);

/**
 * For `$call`: inside a transaction, the rows that a query reads stay as they are until it ends.
 * SQLite has no such clause and needs none, since it runs one transaction at a time.
 */
export const keptAsRead =
  (db: Db) =>
  <Query extends { forShare(): Query }>(query: Query) =>
    db.isTransaction && db.getExecutor().adapter instanceof PostgresAdapter
      ? query.forShare()
      : query;

/** For `doUpdateSet`: these columns take the values of the row that was to be inserted. */
export const asInserted = <Column extends string>(columns: Column[]) =>
  eachOf(columns, (name) => `excluded.${name}`);

/** Gives each row its own values, in one statement a batch. All must name the same columns. */
export async function updateEach<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: (Partial<Tables[Table]> & { id: string })[],
) {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id');
  for (const batch of inBatches<Record<string, unknown>>(rows, 200)) {
    const assignments = columns.map((name) => {
      const column = sql.id(name);
      const cases = batch.map((row) => sql`when ${row.id} then ${row[name]}`);
      // The `else` tells PostgreSQL the values' type.
      return sql`${column} = case id ${sql.join(cases, sql` `)} else ${column} end`;
    });
    const ids = sql.join(batch.map(({ id }) => id));
    await sql`update ${sql.id(table)} set ${sql.join(assignments)} where id in (${ids})`.execute(
      db,
    );
  }
}
