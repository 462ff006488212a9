import { isDeepStrictEqual } from 'node:util';
import { MINUTE } from '@groupware/core/time';
import type { EntryContent, FieldChange } from '@groupware/core/todos';
import { inBatches } from '../../../platform/database';
import type { Work } from '../../../platform/work';
import type { ReadyChange } from '../editing/change';
import type { EntryRow } from '../storage/tables';

/** After a longer pause, an edit starts a line of its own. */
const LONGEST_PAUSE = 30 * MINUTE;

/** Each field from its first value to its last, unless that is where it began. */
function combined(earlier: FieldChange[], later: FieldChange[]) {
  const byField = new Map(earlier.map((change) => [change.field, change]));
  for (const change of later) {
    const first = byField.get(change.field);
    const whole = first && 'from' in first ? { ...change, from: first.from } : change;
    byField.set(change.field, whole as FieldChange);
  }
  return [...byField.values()].filter(
    (change) => !('from' in change && isDeepStrictEqual(change.from, change.to)),
  );
}

async function lastEntries({ db }: Work, todoIds: string[]) {
  const rows = new Map<string, EntryRow>();
  for (const batch of inBatches(todoIds)) {
    const lastIds = db
      .selectFrom('todoEntries')
      .select((entry) => entry.fn.max('id').as('id'))
      .where('todoId', 'in', batch)
      .groupBy('todoId');
    const found = await db
      .selectFrom('todoEntries')
      .selectAll()
      .where('id', 'in', lastIds)
      .execute();
    for (const row of found) rows.set(row.todoId, row);
  }
  return rows;
}

/** Makes a run of edits by one person one line: each takes the place of the line before it. */
export async function withRunsJoined(work: Work, changes: ReadyChange[]): Promise<ReadyChange[]> {
  const edits = changes.filter(({ entries }) => entries[0]?.kind === 'changed');
  const last = await lastEntries(
    work,
    edits.map(({ after }) => after.id),
  );
  const replacedIds: string[] = [];
  const joined = changes.map((change) => {
    const [[entry], [row, ...otherRows]] = [change.entries, change.entryRows];
    const previous = last.get(change.after.id);
    if (entry?.kind !== 'changed' || !row || previous?.authorId !== row.authorId) return change;
    const earlier = JSON.parse(previous.content) as EntryContent;
    if (earlier.kind !== 'changed' || previous.createdAt < work.now - LONGEST_PAUSE) return change;

    replacedIds.push(previous.id);
    const whole = { ...entry, changes: combined(earlier.changes, entry.changes) };
    const line = whole.changes.length > 0 ? [{ ...row, content: JSON.stringify(whole) }] : [];
    return { ...change, entryRows: [...line, ...otherRows] };
  });
  for (const batch of inBatches(replacedIds)) {
    await work.db.deleteFrom('todoEntries').where('id', 'in', batch).execute();
  }
  return joined;
}
