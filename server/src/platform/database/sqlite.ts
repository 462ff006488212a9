import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { CompiledQuery, DatabaseConnection, Dialect, Driver, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { GroupCommit } from './groupCommit';

export const SQLITE_FILE = 'groupware.db';

interface Statement {
  isReadOnly: boolean;
  run(parameters?: readonly unknown[]): QueryResult<unknown>;
}

function compile(database: Database.Database, sql: string): Statement {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  const isReadOnly = statement.readonly;
  if (!statement.reader) {
    const changes = (parameters: readonly unknown[]) => BigInt(statement.run(parameters).changes);
    return {
      isReadOnly,
      run: (parameters = []) => ({ rows: [], numAffectedRows: changes(parameters) }),
    };
  }
  // Rows come as arrays, since making the objects here takes half the time that the binding does.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (cells: unknown[]) => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = cells[index]));
    return row;
  };
  return { isReadOnly, run: (parameters = []) => ({ rows: statement.all(parameters).map(toRow) }) };
}

/** One handle on the file, with its prepared statements. */
class Handle {
  readonly database: Database.Database;
  private readonly statements: LRUCache<string, Statement>;

  constructor(path: string) {
    const database = (this.database = new Database(path));
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('cache_size = -4000');
    // In pages. A longer log means fewer syncs of the main file, and fewer copies of busy pages.
    database.pragma('wal_autocheckpoint = 4000');
    this.statements = new LRUCache({
      // Sized by their text, since a statement that inserts 500 rows is as heavy as 500 small ones.
      maxSize: 250_000,
      maxEntrySize: 100_000,
      sizeCalculation: (_, sql) => sql.length,
      memoMethod: (sql) => compile(database, sql),
    });
  }

  prepare(sql: string) {
    return this.statements.memo(sql);
  }

  /** A statement remembers its columns, which a migration may change. */
  forgetStatements() {
    this.statements.clear();
  }

  execute<Row>({ sql, parameters }: CompiledQuery) {
    return this.prepare(sql).run(parameters) as QueryResult<Row>;
  }
}

/** Reads outside a transaction use a handle of their own, so they see only what is on disk. */
class Connection implements DatabaseConnection {
  transaction?: Awaited<ReturnType<GroupCommit['begin']>>;

  constructor(
    private readonly reader: Handle,
    private readonly writer: Handle,
    private readonly commits: GroupCommit,
  ) {}

  async executeQuery<Row>(query: CompiledQuery) {
    if (query.sql.startsWith('alter ')) {
      for (const handle of [this.reader, this.writer]) handle.forgetStatements();
    }
    if (this.transaction) return this.writer.execute<Row>(query);
    if (this.reader.prepare(query.sql).isReadOnly) return this.reader.execute<Row>(query);
    await this.begin();
    try {
      const result = this.writer.execute<Row>(query);
      await this.end('commit');
      return result;
    } finally {
      await this.end('rollback');
    }
  }

  streamQuery(): never {
    throw new Error('Queries are paged, never streamed');
  }

  async begin() {
    this.transaction = await this.commits.begin();
  }

  async end(how: 'commit' | 'rollback') {
    const { transaction } = this;
    this.transaction = undefined;
    await transaction?.[how]();
  }
}

function sqliteDriver(path: string): Driver {
  const writer = new Handle(path);
  const reader = new Handle(path);
  const commits = new GroupCommit(writer.database, (sql) => writer.prepare(sql).run());
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(new Connection(reader, writer, commits)),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: (connection: Connection) => connection.begin(),
    commitTransaction: (connection: Connection) => connection.end('commit'),
    rollbackTransaction: (connection: Connection) => connection.end('rollback'),
    async destroy() {
      await commits.idle();
      reader.database.close();
      writer.database.close();
    },
  };
}

class TransactionalDdlAdapter extends SqliteAdapter {
  // A migration that is cut short must leave nothing behind.
  override get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = (dataDir: string): Dialect => ({
  createDriver: () => sqliteDriver(join(dataDir, SQLITE_FILE)),
  createAdapter: () => new TransactionalDdlAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
