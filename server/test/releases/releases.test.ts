import { cpSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { Member } from '../support/Company';
import { testClock, TestServer } from '../support/TestServer';

const FIXTURES = join(import.meta.dirname, 'fixtures');

function rowsByTable(file) {
  const database = new Database(file, { readonly: true });
  // The jobs table is left out, since a start reschedules its own work.
  const names =
    "select name from sqlite_schema where type = 'table' and name not in ('jobs', 'kysely_migration')";
  const tables = database.prepare(names).pluck().all();
  const rows = tables.map((table) => [table, database.prepare(`select * from "${table}"`).all()]);
  database.close();
  return Object.fromEntries(rows);
}

test.each(readdirSync(FIXTURES))('what release %s stored opens whole', async (release) => {
  const { at, token, answers, enrolled } = JSON.parse(
    readFileSync(join(FIXTURES, release, 'record.json')),
  );
  const dataDir = mkdtempSync(join(tmpdir(), 'groupware-'));
  const file = join(dataDir, 'groupware.db');
  cpSync(join(FIXTURES, release, 'data'), dataDir, { recursive: true });
  writeFileSync(file, gunzipSync(readFileSync(`${file}.gz`)));
  const stored = rowsByTable(file);

  const clock = testClock();
  clock.set(at);
  const server = await TestServer.start({ env: { DATA_DIR: dataDir }, clock });
  onTestFinished(() => server.dispose());

  // A migration that moves data must say here where it went.
  expect(rowsByTable(file)).toMatchObject(stored);
  for (const [path, answer] of Object.entries(answers)) {
    const { body, bytes } = await server.as(token).send('GET', path);
    expect(body ?? { bytes: bytes.length }, path).toMatchObject(answer);
  }
  const member = Object.assign(new Member(server, enrolled), { secret: enrolled.secret });
  expect(await (await member.renew()).get('/me')).toMatchObject({ id: enrolled.user.id });
});
