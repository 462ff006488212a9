import { existsSync, statSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve, sep } from 'node:path';
import Database from 'better-sqlite3';
import { SQLITE_FILE } from '../platform/database/sqlite';
import { StartupError } from '../platform/errors';
import { KEY_FILE } from '../platform/secrets';
import type { Settings } from '../platform/settings';

/** `groupware backup <folder>`: copies the database, files and key, while the server runs. */
export async function backup(settings: Settings, [folder]: string[]) {
  const { dataDir } = settings;
  const target = checkedFolder(settings, folder, 'backup');
  requireDataFolder(dataDir);
  if (existsSync(target)) throw new StartupError(`${target} exists. Name a new folder.`);

  // Under another name until it is whole, so that a backup that was cut short never passes for one.
  const draft = `${target}.partial`;
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft, { recursive: true, mode: 0o700 });
  // Before and after the snapshot: that also catches files deleted or added while it was taken.
  await copyFiles(dataDir, draft);
  withDatabase(dataDir, (source) => source.prepare('vacuum into ?').run(join(draft, SQLITE_FILE)));
  await copyFiles(dataDir, draft);
  await rename(draft, target);
  console.log(`Backed up to ${target}`);
}

/** `groupware restore <folder>`: fills a `DATA_DIR` that has no database yet. */
export async function restore(settings: Settings, [folder]: string[]) {
  const { dataDir } = settings;
  const source = checkedFolder(settings, folder, 'restore');
  requireDataFolder(source);
  if ([SQLITE_FILE, KEY_FILE].some((name) => existsSync(join(dataDir, name)))) {
    throw new StartupError(
      `${dataDir} holds data. Move it aside, or set DATA_DIR to a new folder.`,
    );
  }
  if (!isIntact(source)) throw new StartupError(`The database in ${source} is damaged.`);

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await copyFiles(source, dataDir);
  // Last, so that a restore that was cut short leaves no database to start on.
  const draft = join(dataDir, `${SQLITE_FILE}.partial`);
  await rm(draft, { force: true });
  withDatabase(source, (saved) => saved.prepare('vacuum into ?').run(draft));
  await rename(draft, join(dataDir, SQLITE_FILE));
  console.log(`Restored into ${dataDir}`);
}

function checkedFolder(
  { databaseUrl, dataDir }: Settings,
  folder: string | undefined,
  command: string,
) {
  if (databaseUrl) {
    throw new StartupError('DATABASE_URL is set: use pg_dump and a copy of DATA_DIR instead.');
  }
  if (!folder) throw new StartupError(`Usage: groupware ${command} <folder>`);
  if ((resolve(folder) + sep).startsWith(dataDir + sep)) {
    throw new StartupError('Name a folder outside DATA_DIR.');
  }
  return resolve(folder);
}

function requireDataFolder(folder: string) {
  const missing = [SQLITE_FILE, KEY_FILE].find((name) => !existsSync(join(folder, name)));
  if (missing) throw new StartupError(`${folder} has no ${missing}.`);
}

function withDatabase<Result>(folder: string, use: (database: Database.Database) => Result) {
  const database = new Database(join(folder, SQLITE_FILE), { readonly: true });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

function isIntact(folder: string) {
  try {
    return withDatabase(folder, (saved) => saved.pragma('quick_check', { simple: true })) === 'ok';
  } catch {
    return false;
  }
}

/** Everything but the database, skipping what has been copied whole already. */
async function copyFiles(from: string, to: string): Promise<void> {
  const sizeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.size;
  const wanted = (source: string, copy: string) => {
    if (dirname(source) === from && basename(source).startsWith(SQLITE_FILE)) return false;
    const found = statSync(source, { throwIfNoEntry: false });
    return found !== undefined && (found.isDirectory() || found.size !== sizeOf(copy));
  };
  await cp(from, to, { recursive: true, filter: wanted });
}
