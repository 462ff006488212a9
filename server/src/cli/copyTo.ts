import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { groupware } from '../groupware';
import { migrate } from '../platform/database/migrations';
import { openDatabase } from '../platform/database/open';
import { SQLITE_FILE } from '../platform/database/sqlite';
import { StartupError } from '../platform/errors';
import { migrationsOf } from '../platform/platform';
import type { Settings } from '../platform/settings';
import { lockForServing } from './serveLock';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

/** With the widest table's columns, this stays under PostgreSQL's limit on parameters. */
const BATCH_SIZE = 500;

/** `groupware copy-to <address>`: fills an empty PostgreSQL database from the SQLite one. */
export async function copyTo(settings: Settings, [databaseUrl = '']: string[]) {
  const { dataDir } = settings;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new StartupError('Usage: groupware copy-to postgres://user@host/database');
  }
  if (settings.databaseUrl) throw new StartupError('Unset DATABASE_URL: this copies from SQLite.');
  if (!existsSync(join(dataDir, SQLITE_FILE))) {
    throw new StartupError(`${dataDir} has no ${SQLITE_FILE}.`);
  }

  // Whatever a running server wrote after the copy would be left behind.
  const lock = lockForServing(dataDir);
  const source = openDatabase(settings);
  const target = openDatabase({ ...settings, databaseUrl }, { patient: true });
  try {
    const migrations = migrationsOf(groupware.features);
    await migrate(source, migrations);
    await requireEmpty(target as unknown as AnyDb);
    await migrate(target, migrations);
    const count = await target
      .transaction()
      .execute((into) => copyAll(source as unknown as AnyDb, into as unknown as AnyDb));
    console.log(`All ${count} rows have arrived. Set DATABASE_URL, keep DATA_DIR, and start.`);
  } finally {
    await Promise.all([source.destroy(), target.destroy()]);
    lock.close();
  }
}

const tablesOf = async (db: AnyDb) => (await db.introspection.getTables()).map(({ name }) => name);

async function rowsIn(db: AnyDb, table: string) {
  const counting = db.selectFrom(table).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}

/** Tables without rows are allowed, so that a copy that failed can be run again. */
async function requireEmpty(target: AnyDb) {
  for (const table of await tablesOf(target)) {
    if ((await rowsIn(target, table)) > 0) {
      throw new StartupError(`That database is not empty: it has rows in ${table}.`);
    }
  }
}

async function copyAll(source: AnyDb, target: AnyDb) {
  // Rows refer to each other in circles, so the references are checked once all are there.
  const { rows: references } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    target,
  );
  for (const { owner, name } of references) {
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(target);
  }
  let total = 0;
  for (const table of await tablesOf(source)) total += await copyTable(source, target, table);
  for (const { owner, name, definition } of references) {
    const constraint = sql`${sql.id(name)} ${sql.raw(definition)}`;
    await sql`alter table ${sql.raw(owner)} add constraint ${constraint}`.execute(target);
  }
  return total;
}

async function copyTable(source: AnyDb, target: AnyDb, table: string) {
  for (let after: unknown = 0; ;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .select('rowid as rowid')
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(BATCH_SIZE)
      .execute();
    if (rows.length === 0) break;
    after = rows.at(-1)?.rowid;
    await target
      .insertInto(table)
      .values(rows.map(({ rowid: _, ...row }) => row))
      .execute();
  }
  const [sent, arrived] = [await rowsIn(source, table), await rowsIn(target, table)];
  if (sent === arrived) return sent;
  throw new StartupError(`${table} has ${sent} rows, but ${arrived} arrived. Nothing was copied.`);
}
