import { hash } from 'node:crypto';
import { inBatches } from '../../platform/database';
import type { Acting, Scope, Work } from '../../platform/work';
import { allMyTodos } from '../todos';
import type { Draft } from './draft';
import { paced } from './paced';
import type { ImportedRow } from './tables';

/** Leaves out ticks, so that a later export of the same list adds only what is new in it. */
function contentOf({ todo, dueWords }: Draft) {
  const { title, notes, due, dueTime, priority, labels, steps, repeat } = todo;
  const titles = steps?.map((step) => step.title);
  const content = [title, notes, dueWords ?? [due, dueTime], priority, labels, titles, repeat];
  return JSON.stringify(content).normalize();
}

/** The drafts that the caller has neither imported before nor exported, with their fingerprints. */
export async function findNew(scope: Acting<Scope>, drafts: Draft[]) {
  const exported = drafts.some(({ sourceId }) => sourceId) ? await allMyTodos(scope) : [];
  const ownIds = new Set(exported.map(({ id }) => id));
  const copies = new Map<string, number>();
  const fresh = new Map<string, Draft>();

  for await (const draft of paced(drafts)) {
    const content = hash('sha256', scope.actor.id + contentOf(draft), 'base64url').slice(0, 22);
    // Two rows that say the same are two to-dos.
    const copy = (copies.get(content) ?? 0) + 1;
    copies.set(content, copy);
    if (!ownIds.has(draft.sourceId ?? '')) fresh.set(`${content}${copy}`, draft);
  }

  for await (const batch of paced(inBatches([...fresh.keys()]))) {
    const known = await scope.db
      .selectFrom('importedRows')
      .select('fingerprint')
      .where('fingerprint', 'in', batch)
      .execute();
    for (const { fingerprint } of known) fresh.delete(fingerprint);
  }
  return [...fresh].map(([fingerprint, draft]) => ({ fingerprint, draft }));
}

/** Gives the ids of the to-dos to add. Of two imports of one file at once, one gets each row. */
export async function claimRows({ db }: Work, rows: ImportedRow[]) {
  const claimed = new Set<string>();
  // In the order of the index, which is faster and keeps two imports from waiting on each other.
  for (const batch of inBatches(rows.sort((a, b) => (a.fingerprint < b.fingerprint ? -1 : 1)))) {
    const inserted = await db
      .insertInto('importedRows')
      .values(batch)
      .onConflict((taken) => taken.doNothing())
      .returning('todoId')
      .execute();
    for (const { todoId } of inserted) claimed.add(todoId);
  }
  return claimed;
}
