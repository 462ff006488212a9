import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SQLITE_FILE } from '../platform/database/sqlite';
import { blameSetting, StartupError } from '../platform/errors';

/**
 * Two servers on one SQLite folder would not hear each other's live events. The lock is an open
 * transaction on an empty file, so the system lets go of it however the process ends.
 */
export function lockForServing(dataDir: string) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return new Database(join(dataDir, `${SQLITE_FILE}-serving`)).exec(
      'pragma journal_mode = memory; begin exclusive',
    );
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') return blameSetting('DATA_DIR')(error);
    throw new StartupError(
      `Another Groupware server is using ${dataDir}. Stop it first, or use PostgreSQL for several processes.`,
    );
  }
}
