import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { Member } from '../support/Company';
import { restoreRelease, withDatabase } from './restore';
import { FIXTURES } from './stores';

// PostgreSQL moves a row that a migration updates. Every table starts with its key.
const keyOf = (row) => Object.values(row).slice(0, 2).join();
const sorted = (rows) => rows.sort((one, other) => keyOf(one).localeCompare(keyOf(other)));

async function rowsByTable(db) {
  const rows = {};
  // The jobs table is left out, since a start reschedules its own work.
  for (const { name } of await db.introspection.getTables()) {
    if (name !== 'jobs') rows[name] = sorted(await db.selectFrom(name).selectAll().execute());
  }
  return rows;
}

test.each(readdirSync(FIXTURES))('what release %s stored opens whole', async (release) => {
  const { server, token, answers, enrolled } = await restoreRelease(release);
  const stored = await withDatabase(server, rowsByTable);
  expect(stored.todos.length).toBeGreaterThan(0);

  await server.listen();
  // A migration that moves data must say here where it went.
  stored.todos = stored.todos.map(({ searchBits, shelf, ...todo }) => ({ ...todo, state: shelf }));
  stored.todoLabelUses = stored.todoLabels.map(({ userId, ...uses }) => ({
    ...uses,
    audienceId: userId,
  }));
  delete stored.todoLabels;
  // Pay items have become changes from a month, which pay.test.ts compares with them.
  delete stored.payProfiles;
  // Names have a new key to sort by.
  for (const row of [...stored.files, ...stored.folders]) delete row.sortName;
  // Sentences are worded from references, which notifications.test.ts compares with them.
  stored.notifications = stored.notifications.map(({ title, body, link, ...row }) => row);
  for (const told of answers['/notifications'].items)
    told.link = expect.stringContaining(told.link);
  expect(await withDatabase(server, rowsByTable)).toMatchObject(stored);
  for (const [path, answer] of Object.entries(answers)) {
    const { body, bytes } = await server.as(token).send('GET', path);
    expect(body ?? { bytes: bytes.length }, path).toMatchObject(answer);
  }
  const member = Object.assign(new Member(server, enrolled), { secret: enrolled.secret });
  expect(await (await member.renew()).get('/me')).toMatchObject({ id: enrolled.user.id });
});
