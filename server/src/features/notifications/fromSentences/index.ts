// Release 0.1.0 stored each notification as finished sentences. This reads that release's tables
// alone, and must never follow later changes to them.
import type { Kysely } from 'kysely';
import type { Db } from '../../../platform/database';
import { updateEach } from '../../../platform/database/updates';
import type { OldTables, Sentences } from './oldTables';
import { referencesOf } from './references';
import { loadTraces } from './traces';

const BATCH_SIZE = 400;

/** Gives every row the references that its sentences were made from. */
export async function replaceSentences(database: Kysely<unknown>) {
  const db = database as Kysely<OldTables>;
  const authorNamedIn = await loadAuthors(db);
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const rows: Sentences[] = await db
      .selectFrom('notifications')
      .selectAll()
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    const traces = await loadTraces(db, rows);
    const converted = rows.map((row) => {
      const { subject, byId = authorNamedIn(row), ...facts } = referencesOf(row, traces);
      return { id: row.id, subject, byId, facts: JSON.stringify(facts) };
    });
    await updateEach(database as Db, 'notifications', converted);
    lastId = rows.at(-1)?.id;
  }
}

/** For a deed that no record remembers: the colleague with whose name the title starts. */
async function loadAuthors(db: Kysely<OldTables>) {
  const users = await db.selectFrom('users').select(['id', 'workspaceId', 'name']).execute();
  const workspaceOf = new Map(users.map(({ id, workspaceId }) => [id, workspaceId]));
  const idOf = new Map(
    users.map(({ id, workspaceId, name }) => [`${workspaceId} ${name.replace(/\s+/g, ' ')}`, id]),
  );
  return ({ userId, title }: Sentences) => {
    const words = [workspaceOf.get(userId), ...title.split(' ')];
    const starts = words.map((_, dropped) => words.slice(0, words.length - dropped).join(' '));
    return starts.map((start) => idOf.get(start)).find(Boolean) ?? null;
  };
}
