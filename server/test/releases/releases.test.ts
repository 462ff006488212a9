import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, inject, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/platform/database/open';
import { readSettings } from '../../src/platform/settings';
import { Member } from '../support/Company';
import { TestServer } from '../support/TestServer';
import { FIXTURES, storeOf } from './stores';

const postgresUrl = inject('postgresUrl');
const store = storeOf(postgresUrl);

async function rowsByTable(environment) {
  const db = openDatabase(readSettings(environment));
  const rows = {};
  // The jobs table is left out, since a start reschedules its own work.
  for (const { name } of await db.introspection.getTables()) {
    if (name !== 'jobs') rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  await db.destroy();
  return rows;
}

test.each(readdirSync(FIXTURES))('what release %s stored opens whole', async (release) => {
  const folder = join(FIXTURES, release, store.name);
  const { at, token, answers, enrolled } = JSON.parse(readFileSync(join(folder, 'record.json')));
  const server = await TestServer.create({ postgresUrl });
  onTestFinished(() => server.dispose());
  const { environment } = server;
  cpSync(join(folder, 'data'), environment.DATA_DIR, { recursive: true });
  store.load(environment, gunzipSync(readFileSync(join(folder, 'database.gz'))));
  const stored = await rowsByTable(environment);
  expect(stored.todos.length).toBeGreaterThan(0);

  server.clock.set(at);
  await server.listen();
  // A migration that moves data must say here where it went.
  stored.todos = stored.todos.map(({ searchBits, shelf, ...todo }) => ({ ...todo, state: shelf }));
  expect(await rowsByTable(environment)).toMatchObject(stored);
  for (const [path, answer] of Object.entries(answers)) {
    const { body, bytes } = await server.as(token).send('GET', path);
    expect(body ?? { bytes: bytes.length }, path).toMatchObject(answer);
  }
  const member = Object.assign(new Member(server, enrolled), { secret: enrolled.secret });
  expect(await (await member.renew()).get('/me')).toMatchObject({ id: enrolled.user.id });
});
