import type { NewTodo, TodoChanges } from '@groupware/core/todos';
import { TODO_FIELDS } from '@groupware/core/todos';
import { conflict } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { requireColleague } from '../../people';
import { requireAllowed } from '../policy';
import { blankTodo } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { todoForUpdate } from '../storage/stored';
import { presentTodo } from '../views/presenting';
import { withFilesAttached } from './attachments';
import { commitOne } from './commit';
import { applyEdits, differingFields, editing, tidyEdits } from './edits';
import { withStatus } from './finishing';
import { checkedSource } from './sources';

export async function createTodo(work: Acting<Work>, { source, ...details }: NewTodo) {
  if (details.assigneeId) await requireColleague(work, details.assigneeId, 'assigneeId');
  const blank = blankTodo(work);
  if (source) blank.source = await checkedSource(work, source);
  const edits = await withFilesAttached(work, blank.id, tidyEdits(details, []));
  const after = await applyEdits(work, blank, edits);
  return commitOne(work, { after, entries: [{ kind: 'created' }] });
}

export async function changeTodo(work: Acting<Work>, id: string, changes: TodoChanges) {
  const { expected, status, ...given } = changes;
  const before = await todoForUpdate(work, id);
  const edits = tidyEdits(given, before.steps);
  const edited = differingFields(before, edits);
  requireAllowed(work.actor, before, ...edited.map((field) => TODO_FIELDS[field].needs));
  if (expected) await requireAsExpected(work, before, expected);

  const assignee =
    edits.assigneeId && edited.includes('assigneeId')
      ? await requireColleague(work, edits.assigneeId, 'assigneeId')
      : undefined;
  const edit = await editing(work, before, await withFilesAttached(work, id, edits), assignee);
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
