import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/platform/database/open';
import { prepared } from '../../src/platform/database/prepared';
import { transact } from '../../src/platform/work';
import { sharedServer } from '../support';

const { platform } = await sharedServer();

const add = (db, key) =>
  db.insertInto('counters').values({ key, count: 1, expiresAt: 9e12 }).execute();
const keysLike = prepared((db, { pattern }) =>
  db.selectFrom('counters').select('key').where('key', 'like', pattern).orderBy('key'),
);

test('of transactions that run together, one that fails takes nothing else with it', async () => {
  const outcomes = await Promise.allSettled(
    ['a1', 'a2', 'a3'].map((key) =>
      transact(platform, async ({ db }) => {
        await add(db, key);
        if (key === 'a2') throw new Error('Refused');
      }),
    ),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await keysLike(platform.db, { pattern: 'a_' })).toEqual([{ key: 'a1' }, { key: 'a3' }]);
});

test('a write is seen from outside only once it has been committed', async () => {
  await transact(platform, async ({ db }) => {
    await add(db, 'b1');
    await nextTurn();
    expect(await keysLike(db, { pattern: 'b_' })).toHaveLength(1);
    expect(await keysLike(platform.db, { pattern: 'b_' })).toHaveLength(0);
  });
  expect(await keysLike(platform.db, { pattern: 'b_' })).toHaveLength(1);
});

test('when SQLite runs out of room, exactly the acknowledged writes are there', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'groupware-'));
  const db = openDatabase({ dataDir });
  onTestFinished(() => db.destroy().then(() => rmSync(dataDir, { recursive: true })));
  await sql`create table notes (id integer, body text)`.execute(db);
  await db.transaction().execute((writer) => sql`pragma max_page_count = 20`.execute(writer));
  const write = (id, size) =>
    db
      .insertInto('notes')
      .values({ id, body: 'x'.repeat(size) })
      .execute();

  const outcomes = await Promise.allSettled([write(0, 10), write(1, 500_000), write(2, 10)]);
  expect(outcomes[1].reason.code).toBe('SQLITE_FULL');
  await write(3, 10);
  const acknowledged = [0, 2].filter((id) => outcomes[id].status === 'fulfilled');
  const stored = await db.selectFrom('notes').select('id').execute();
  expect(stored.map(({ id }) => id)).toEqual([...acknowledged, 3]);
});
