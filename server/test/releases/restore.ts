import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { inject, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/platform/database/open';
import { readSettings } from '../../src/platform/settings';
import { TestServer } from '../support/TestServer';
import { FIXTURES, storeOf } from './stores';

/** A server that holds what a release stored and has not started yet, with that release's record. */
export async function restoreRelease(release) {
  const postgresUrl = inject('postgresUrl');
  const store = storeOf(postgresUrl);
  const folder = join(FIXTURES, release, store.name);
  const record = JSON.parse(readFileSync(join(folder, 'record.json')));
  const server = await TestServer.create({ postgresUrl });
  onTestFinished(() => server.dispose());
  cpSync(join(folder, 'data'), server.environment.DATA_DIR, { recursive: true });
  store.load(server.environment, gunzipSync(readFileSync(join(folder, 'database.gz'))));
  server.clock.set(record.at);
  return { ...record, server };
}

/** Opens a server's database as it is, without migrating it. */
export async function withDatabase({ environment }, use) {
  const db = openDatabase(readSettings(environment));
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}
