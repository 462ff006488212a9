import { join } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, SqliteDialectConfig } from 'kysely';
import { LRUCache } from 'lru-cache';

export const SQLITE_FILE = 'groupware.db';

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction fails with BUSY, instead of waiting, when another process writes first.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  // A migration that is cut short must leave nothing behind.
  override get supportsTransactionalDdl() {
    return true;
  }
}

class DurableSqliteDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver() {
    return new ImmediateDriver(this.config);
  }

  override createAdapter() {
    return new TransactionalDdlAdapter();
  }
}

export function sqliteDialect(dataDir: string) {
  const database = new Database(join(dataDir, SQLITE_FILE));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    memoMethod: (source) => database.prepare(source),
  });
  return new DurableSqliteDialect({
    database: { prepare: (source) => statements.memo(source), close: () => database.close() },
  });
}
