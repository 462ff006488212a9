import type { User } from '@groupware/core/people';
import { inBatches } from '../../../platform/database';
import { newId } from '../../../platform/ids';
import type { Scope, Work } from '../../../platform/work';
import { getUsers } from '../../people';
import { recountLists } from '../lists/counts';
import { settleInLists } from '../lists/settling';
import { lockLists } from '../lists/stored';
import { recountLabels } from '../storage/labels';
import type { StoredTodo } from '../storage/record';
import { toRow } from '../storage/rows';
import type { EntryRow } from '../storage/tables';
import { upsertRows } from '../storage/upsert';
import { tellOfChanges } from '../teamwork/notifications';
import { withRunsJoined } from '../teamwork/runs';
import { withMoments } from '../timing/moments';
import { reminder, syncReminders } from '../timing/reminders';
import { publish } from '../views/live';
import { todoFiles } from './attachments';
import type { Change, ReadyChange } from './change';

/** With the person in whose name it writes. */
type Authored<Context> = Context & { actor: User };

export function makeReady({ actor, now }: Authored<Scope>, change: Change, assigneeZone: string) {
  const { before, entries } = change;
  // Following a person to another zone hands back the very same to-do: nobody has edited it.
  const version = before ? before.version + Number(change.after !== before) : 0;
  const after = withMoments({ ...change.after, version }, { before, assigneeZone, now });
  const entryRows = entries.map((entry): EntryRow => {
    const content = JSON.stringify(entry);
    return { id: newId(), todoId: after.id, authorId: actor.id, content, createdAt: now };
  });
  return { before, after, entries, row: toRow(after, assigneeZone), entryRows };
}

/** The one way in which to-dos are written. Each table takes one statement a batch. */
export async function writeRows(work: Work, changes: ReadyChange[]) {
  await upsertRows(
    work.db,
    changes.map(({ row }) => row),
  );
  for (const batch of inBatches(changes.flatMap(({ entryRows }) => entryRows))) {
    await work.db.insertInto('todoEntries').values(batch).execute();
  }
  await syncReminders(work, changes);
}

/** A to-do's day ends where its assignee is or, without one, in its own zone. */
async function loadZones(work: Authored<Work>, changes: Change[]) {
  const assigneeIds = changes.flatMap(({ after }) => after.assigneeId ?? []);
  const others = await getUsers(
    work,
    assigneeIds.filter((id) => id !== work.actor.id),
  );
  const zones = new Map<string | null, string>(
    [work.actor, ...others].map(({ id, timeZone }) => [id, timeZone]),
  );
  return (todo: StoredTodo) => zones.get(todo.assigneeId) ?? todo.timeZone;
}

/** Each person gets one notification, whether one to-do changes or thousands. */
export async function commit(work: Authored<Work>, proposed: Change[]): Promise<ReadyChange[]> {
  const lists = await lockLists(
    work,
    proposed.flatMap(({ before, after }) => [before?.listId ?? null, after.listId]),
  );
  const changes = await settleInLists(work, lists, proposed);
  const zoneOf = await loadZones(work, changes);
  const ready = changes.map((change) => makeReady(work, change, zoneOf(change.after)));
  const were = ready.flatMap(({ before }) => before ?? []);
  const are = ready.map(({ after }) => after);
  await recountLists(work, lists, were, are);
  await writeRows(work, await withRunsJoined(work, ready));
  await recountLabels(work, were, are);
  await tellOfChanges(work, work.actor, ready);
  publish(work, [...were, ...are]);
  return ready;
}

/** Commits one to-do's change, with whatever follows from it, and gives the to-do as saved. */
export async function commitOne(work: Authored<Work>, change: Change, ...consequences: Change[]) {
  const [saved = change] = await commit(work, [change, ...consequences]);
  return saved.after;
}

/** Removes locked to-dos for good, with no stay in the trash. */
export async function erase(work: Work, todos: StoredTodo[]) {
  const ids = todos.map(({ id }) => id);
  if (ids.length === 0) return;
  await work.db.deleteFrom('todos').where('id', 'in', ids).execute();
  await todoFiles.detach(work, ids);
  await reminder.cancel(work, ...ids);
  await recountLists(
    work,
    await lockLists(
      work,
      todos.map(({ listId }) => listId),
    ),
    todos,
    [],
  );
  await recountLabels(work, todos, []);
  publish(work, todos);
}
