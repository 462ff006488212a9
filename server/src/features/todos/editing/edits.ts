import { isDeepStrictEqual } from 'node:util';
import type { Repeat, RepeatInput, Step, StepInput, TodoEdits } from '@groupware/core/todos';
import { tidyLabels } from '@groupware/core/todos';
import { invalidField } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Acting, Scope } from '../../../platform/work';
import { firstOccurrence, workingDaysOf } from '../timing/repeats';
import type { StoredTodo } from '../storage/stored';
import { todayOf } from '../views/summaries';

/** A personal to-do with nothing filled in. */
export const blankTodo = ({ actor, now }: Acting<Scope>): StoredTodo => ({
  id: newId(),
  creatorId: actor.id,
  assigneeId: actor.id,
  title: '',
  notes: null,
  status: 'open',
  priority: null,
  due: null,
  dueTime: null,
  timeZone: actor.timeZone,
  originalDue: null,
  nextId: null,
  remindBeforeMin: null,
  reminderChosen: 0,
  blockedBy: null,
  commentCount: 0,
  createdAt: now,
  doneAt: null,
  deletedAt: null,
  version: 0,
  labels: [],
  steps: [],
  attachmentIds: [],
  series: null,
  extension: null,
  source: null,
  dueAt: null,
  overdueAt: null,
  remindAt: null,
});

/** The fields that a caller can set, in the form in which they are stored. */
export const fieldsOf = (todo: StoredTodo) => ({
  title: todo.title,
  notes: todo.notes,
  assigneeId: todo.assigneeId,
  due: todo.due,
  dueTime: todo.dueTime,
  timeZone: todo.timeZone,
  priority: todo.priority,
  labels: todo.labels,
  steps: todo.steps,
  attachmentIds: todo.attachmentIds,
  repeat: todo.series?.repeat ?? null,
  remindBeforeMin: todo.remindBeforeMin,
});
export type Fields = ReturnType<typeof fieldsOf>;

/** What a caller sent, in that same form. Fields that were left out stay out. */
export function tidyEdits(edits: TodoEdits, presentSteps: Step[]): Partial<Fields> {
  const { title, notes, labels, steps, attachmentIds, repeat } = edits;
  const tidy = {
    ...edits,
    title: title?.trim(),
    notes: notes?.trim() === '' ? null : notes && notes.replace(/\r\n?/g, '\n'),
    labels: labels === undefined ? undefined : tidyLabels(labels ?? []),
    steps: steps === undefined ? undefined : tidySteps(steps ?? [], presentSteps),
    attachmentIds: attachmentIds === null ? [] : attachmentIds,
    repeat: repeat && tidyRepeat(repeat),
  };
  return Object.fromEntries(Object.entries(tidy).filter(([, value]) => value !== undefined));
}

function tidyRepeat({ rule, from = 'due', nonWorkingDay = 'keep' }: RepeatInput): Repeat {
  return { rule, from, nonWorkingDay };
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
export function differingFields(todo: StoredTodo, given: Partial<Fields>) {
  const present = fieldsOf(todo);
  const names = Object.keys(given) as (keyof Fields)[];
  return names.filter((name) => !isDeepStrictEqual(given[name], present[name]));
}

/** Applies edits, and whatever must follow from them. */
export async function applyEdits(scope: Acting<Scope>, before: StoredTodo, edits: Partial<Fields>) {
  const cleared = edits.due === null && before.due !== null && { dueTime: null, repeat: null };
  const { repeat, ...fields } = { ...fieldsOf(before), ...cleared, ...edits };
  const todo: StoredTodo = { ...before, ...fields };

  if (!repeat) todo.series = null;
  else if (!todo.due) {
    const start = await seriesStart(scope, repeat, todo.timeZone);
    if (!start) throw invalidField('repeat', 'This repeat has no day from today on.');
    Object.assign(todo, start);
  } else if (todo.due === before.due && before.series?.repeat.rule === repeat.rule) {
    todo.series = { ...before.series, repeat };
  } else todo.series = { repeat, anchor: todo.due, ruleDay: todo.due };

  if (todo.dueTime && !todo.due) throw invalidField('due', 'Choose a day for this time.');
  if (edits.remindBeforeMin !== undefined) todo.reminderChosen = 1;
  if (!todo.reminderChosen) todo.remindBeforeMin = todo.dueTime ? 0 : null;

  const isReassigned = todo.assigneeId !== before.assigneeId;
  if (!todo.due || todo.due === todo.originalDue) todo.originalDue = null;
  if (isReassigned || !todo.due || (todo.extension && todo.extension.due <= todo.due)) {
    todo.extension = null;
  }
  return todo;
}

export const seriesStart = (scope: Acting<Scope>, repeat: Repeat, timeZone: string) =>
  firstOccurrence(repeat, { today: todayOf(scope), timeZone, isWorkingDay: workingDaysOf(scope) });
