import type { PersonRef } from '@groupware/core/people';
import type { FieldChange } from '@groupware/core/todos';
import type { Acting, Scope } from '../../../platform/work';
import type { Change } from './commit';
import { applyEdits, differingFields, fieldsOf } from './edits';
import type { Fields } from './edits';
import type { StoredTodo } from '../storage/stored';

/** The timeline says that these changed, without their values. */
const UNQUOTED: (keyof Fields)[] = ['notes', 'steps', 'attachmentIds', 'remindBeforeMin'];

/** Edits as a change, with a timeline entry that says what differs. `assignee` is a new one. */
export async function editing(
  scope: Acting<Scope>,
  before: StoredTodo,
  edits: Partial<Fields>,
  assignee?: PersonRef,
): Promise<Change> {
  const after = await applyEdits(scope, before, edits);
  const [from, to] = [fieldsOf(before), fieldsOf(after)];
  const changes = differingFields(before, to)
    // A reminder that only follows the time is not news.
    .filter((field) => field !== 'remindBeforeMin' || field in edits)
    .map((field) => {
      if (UNQUOTED.includes(field)) return { field };
      const change = { field, from: from[field], to: to[field] };
      return field === 'assigneeId' ? { ...change, toName: assignee?.name } : change;
    }) as FieldChange[];
  return { before, after, entries: changes.length > 0 ? [{ kind: 'changed', changes }] : [] };
}

export const unchanged = (todo: StoredTodo): Change => ({ before: todo, after: todo, entries: [] });
