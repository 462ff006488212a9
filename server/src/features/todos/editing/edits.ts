import { isDeepStrictEqual } from 'node:util';
import type { PersonRef } from '@groupware/core/people';
import type { TimeOfDay } from '@groupware/core/time';
import type { Repeat } from '@groupware/core/repeats';
import type {
  FieldChange,
  FieldName,
  Step,
  StepInput,
  TodoEdits,
  TodoFields,
} from '@groupware/core/todos';
import { tidyLabels, TODO_FIELDS } from '@groupware/core/todos';
import { invalidField } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Acting, Scope } from '../../../platform/work';
import { fieldsOf } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { firstOccurrence, repeatOf, workingDaysOf } from '../timing/repeats';
import type { Change } from './change';

/** What a caller sent, in the form in which it is stored. Fields that were left out stay out. */
export function tidyEdits(edits: TodoEdits, presentSteps: Step[]): Partial<TodoFields> {
  const { title, notes, labels, steps, attachmentIds, repeat } = edits;
  const tidy = {
    ...edits,
    title: title?.trim(),
    notes: notes?.trim() === '' ? null : notes && notes.replace(/\r\n?/g, '\n'),
    labels: labels === undefined ? undefined : tidyLabels(labels ?? []),
    steps: steps === undefined ? undefined : tidySteps(steps ?? [], presentSteps),
    attachmentIds: attachmentIds === null ? [] : attachmentIds,
    repeat: repeat && repeatOf(repeat),
  };
  return Object.fromEntries(Object.entries(tidy).filter(([, value]) => value !== undefined));
}

function tidySteps(given: StepInput[], present: Step[]): Step[] {
  const unclaimed = new Set(present);
  return given.map(({ id, title, done }) => {
    const known = [...unclaimed].find((step) => (id ? step.id === id : step.title === title));
    if (known) unclaimed.delete(known);
    return { id: known?.id ?? newId(), title: title.trim(), done: done ?? known?.done ?? false };
  });
}

/** The names of the given fields whose values are not the to-do's. */
export function differingFields(todo: StoredTodo, given: Partial<TodoFields>) {
  const present = fieldsOf(todo);
  const names = Object.keys(given) as FieldName[];
  return names.filter((name) => !isDeepStrictEqual(given[name], present[name]));
}

/** Applies edits, and whatever must follow from them. */
export async function applyEdits(
  scope: Acting<Scope>,
  before: StoredTodo,
  edits: Partial<TodoFields>,
) {
  const cleared = edits.due === null && before.due !== null && { dueTime: null, repeat: null };
  const { repeat, ...fields } = { ...fieldsOf(before), ...cleared, ...edits };
  const todo: StoredTodo = { ...before, ...fields };

  if (!repeat) todo.series = null;
  else if (!todo.due) {
    if (before.series?.repeat.rule === repeat.rule) {
      throw invalidField('due', 'A repeat needs a day. Choose one, or turn the repeat off.');
    }
    const start = await seriesStart(scope, repeat, todo.timeZone, todo.dueTime);
    if (!start) throw invalidField('repeat', 'This repeat has no day from today on.');
    Object.assign(todo, start);
  } else if (todo.due === before.due && before.series?.repeat.rule === repeat.rule) {
    todo.series = { ...before.series, repeat };
  } else todo.series = { repeat, anchor: todo.due, ruleDay: todo.due };

  if (todo.dueTime && !todo.due) throw invalidField('due', 'Choose a day for this time.');
  if (edits.remindBeforeMin !== undefined) todo.reminderChosen = 1;
  if (!todo.reminderChosen) todo.remindBeforeMin = todo.dueTime ? 0 : null;

  if (todo.listId !== before.listId) Object.assign(todo, { list: null, followerIds: [] });
  if (todo.listId !== before.listId || todo.sectionId !== before.sectionId) {
    Object.assign(todo, { sectionRank: null, orderKey: null });
  }

  const isReassigned = todo.assigneeId !== before.assigneeId;
  if (!todo.due || todo.due === todo.originalDue) todo.originalDue = null;
  if (isReassigned) todo.blockedBy = null;
  if (isReassigned || !todo.due || (todo.extension && todo.extension.due <= todo.due)) {
    todo.extension = null;
  }
  return todo;
}

export const seriesStart = (
  scope: Acting<Scope>,
  repeat: Repeat,
  timeZone: string,
  dueTime: TimeOfDay | null = null,
) =>
  firstOccurrence(repeat, {
    now: scope.now,
    timeZone,
    dueTime,
    isWorkingDay: workingDaysOf(scope),
  });

/** Edits as a change, with a timeline entry that says what differs. `assignee` is a new one. */
export async function editing(
  scope: Acting<Scope>,
  before: StoredTodo,
  edits: Partial<TodoFields>,
  assignee?: PersonRef,
): Promise<Change> {
  const after = await applyEdits(scope, before, edits);
  const [from, to] = [fieldsOf(before), fieldsOf(after)];
  const changes = differingFields(before, to)
    // A reminder that only follows the time is not news.
    .filter((field) => field !== 'remindBeforeMin' || field in edits)
    .map((field) => {
      if (TODO_FIELDS[field].timeline === 'named') return { field };
      const change = { field, from: from[field], to: to[field] };
      return field === 'assigneeId' ? { ...change, toName: assignee?.name } : change;
    }) as FieldChange[];
  return { before, after, entries: changes.length > 0 ? [{ kind: 'changed', changes }] : [] };
}
