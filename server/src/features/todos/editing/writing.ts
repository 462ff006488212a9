import { isDeepStrictEqual } from 'node:util';
import type { NewTodo, TodoChanges } from '@groupware/core/todos';
import { TODO_FIELDS } from '@groupware/core/todos';
import { conflict, invalidField } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { lockListsOfMove, withPlacement } from '../lists/moving';
import { requireAllowed } from '../policy';
import { blankTodo } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { todoForUpdate } from '../storage/stored';
import { comesRound, workingDaysOf } from '../timing/repeats';
import { presentTodo } from '../views/presenting';
import { withFilesAttached } from './attachments';
import type { Change } from './change';
import { commit, commitOne } from './commit';
import { applyEdits, differingFields, editing, tidyEdits } from './edits';
import { withStatus } from './finishing';
import { checkedSource } from './sources';

async function requireRepeatComesRound(work: Acting<Work>, before: StoredTodo, after: StoredTodo) {
  const { due, dueTime, timeZone, series } = after;
  if (!due || !series || isDeepStrictEqual(series, before.series)) return;
  const context = { now: work.now, timeZone, dueTime, isWorkingDay: workingDaysOf(work) };
  if (await comesRound({ due, series }, context)) return;
  const skips = series.repeat.nonWorkingDay === 'skip';
  throw invalidField(
    'repeat',
    `This repeat never ${skips ? 'falls on a working day' : 'comes round'}.`,
  );
}

async function creating(work: Acting<Work>, { source, ...details }: NewTodo): Promise<Change> {
  const blank = blankTodo(work);
  if (source) blank.source = await checkedSource(work, source);
  const unassigned = details.listId ? { assigneeId: null } : undefined;
  const { edits } = await withPlacement(work, blank, { ...unassigned, ...tidyEdits(details, []) });
  const after = await applyEdits(work, blank, await withFilesAttached(work, blank.id, edits));
  await requireRepeatComesRound(work, blank, after);
  return { after, entries: [{ kind: 'created' }] };
}

export const createTodo = async (work: Acting<Work>, todo: NewTodo) =>
  commitOne(work, await creating(work, todo));

export async function createTodos(work: Acting<Work>, todos: NewTodo[]) {
  const changes: Change[] = [];
  for (const todo of todos) changes.push(await creating(work, todo));
  return (await commit(work, changes)).map(({ after }) => after);
}

export async function changeTodo(work: Acting<Work>, id: string, changes: TodoChanges) {
  const { expected, status, ...given } = changes;
  if (given.listId) await lockListsOfMove(work, id, given.listId);
  const before = await todoForUpdate(work, id);
  const asked = tidyEdits(given, before.steps);
  const edited = differingFields(before, asked);
  requireAllowed(work.actor, before, ...edited.map((field) => TODO_FIELDS[field].needs));
  if (expected) await requireAsExpected(work, before, expected);

  const { edits, assignee } = await withPlacement(work, before, asked);
  const edit = await editing(work, before, await withFilesAttached(work, id, edits), assignee);
  await requireRepeatComesRound(work, before, edit.after);
  const [change = edit, ...next] = status ? await withStatus(work, [edit], status) : [];
  const isSame =
    change.entries.length === 0 && change.after.reminderChosen === before.reminderChosen;
  return isSame ? before : commitOne(work, change, ...next);
}

/** The refusal carries the to-do as it is now, so that the caller can show the other value. */
async function requireAsExpected(
  work: Acting<Work>,
  todo: StoredTodo,
  { status = todo.status, ...seen }: NonNullable<TodoChanges['expected']>,
) {
  const changed: string[] = differingFields(todo, tidyEdits(seen, todo.steps));
  if (status !== todo.status) changed.push('status');
  if (changed.length === 0) return;
  const current = await presentTodo(work, todo);
  throw conflict('This to-do was changed while you were editing it.', { changed, current });
}
