import { Migrator, PostgresAdapter, sql } from 'kysely';
import type { Kysely } from 'kysely';
import { StartupError } from '../errors';
import type { Db, Tables } from '.';
import { updateEach } from './updates';

/** Column names with their SQL definitions, in the words that both databases share. */
type Columns = Record<string, string>;

/** What a migration changes the schema with. */
export class Schema {
  constructor(readonly db: Kysely<unknown>) {}

  async createTable(name: string, columns: Columns, options: { primaryKey?: string[] } = {}) {
    const parts = Object.entries(columns).map(([column, type]) => this.column(column, type));
    if (options.primaryKey) parts.push(sql`primary key (${names(options.primaryKey)})`);
    await sql`create table ${sql.id(name)} (${sql.join(parts)})`.execute(this.db);
  }

  async addColumn(table: string, name: string, definition: string) {
    const column = this.column(name, definition);
    await sql`alter table ${sql.id(table)} add column ${column}`.execute(this.db);
  }

  /** Gives every stored row the values that `derive` works out from it. */
  async fill<Table extends keyof Tables>(
    table: Table,
    derive: (row: Tables[Table]) => Partial<Tables[Table]>,
  ) {
    type Row = Tables[Table] & { id: string };
    for (let after: string | undefined = ''; after !== undefined;) {
      const { rows }: { rows: Row[] } = await sql<Row>`
        select * from ${sql.id(table)} where id > ${after} order by id limit 1000`.execute(this.db);
      const derived = rows.map((row) => ({ ...derive(row), id: row.id }));
      await updateEach(this.db as Db, table, derived);
      after = rows.at(-1)?.id;
    }
  }

  /** `onlyWith` leaves out the rows in which that column is null, so writing them costs less. */
  async createIndex(
    table: string,
    columns: string[],
    options: { unique?: boolean; onlyWith?: string } = {},
  ) {
    const { unique, onlyWith } = options;
    const name = indexName(table, columns, onlyWith);
    let index = this.db.schema.createIndex(name).on(table).columns(columns);
    if (unique) index = index.unique();
    if (onlyWith) index = index.where(sql.ref(onlyWith), 'is not', null);
    await index.execute();
  }

  /** Takes what `createIndex` was given. */
  async dropIndex(table: string, columns: string[], options: { onlyWith?: string } = {}) {
    await this.db.schema.dropIndex(indexName(table, columns, options.onlyWith)).execute();
  }

  private column(name: string, definition: string) {
    // SQLite orders text by its bytes; this makes PostgreSQL agree.
    const onPostgres = this.db.getExecutor().adapter instanceof PostgresAdapter;
    const type = onPostgres ? definition.replace(/^text/, 'text collate "C"') : definition;
    return sql`${sql.id(name)} ${sql.raw(type)}`;
  }
}

const indexName = (table: string, columns: string[], onlyWith?: string) =>
  [table, ...columns, ...(onlyWith ? ['with', onlyWith] : [])].join('_');

const names = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

/** Migrations by name. They run in order of name, and a released one is never edited. */
export type Migrations = Record<string, (schema: Schema) => Promise<void>>;

export async function migrate(db: Db, migrations: Migrations) {
  const steps = Object.entries(migrations).map(
    ([name, up]) => [name, { up: (on: Kysely<unknown>) => up(new Schema(on)) }] as const,
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (!error) return;
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new StartupError('This database was written by a newer Groupware. Upgrade the server.');
  }
  throw error instanceof Error ? error : new Error('A migration failed', { cause: error });
}
