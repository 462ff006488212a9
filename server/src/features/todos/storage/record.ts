import type { Day } from '@groupware/core/time';
import type { Repeat } from '@groupware/core/repeats';
import type { Extension, TodoFields, TodoStatus } from '@groupware/core/todos';
import { FIELD_NAMES, fieldTraits } from '@groupware/core/todos';
import type { Bit } from '../../../platform/database';
import { newId } from '../../../platform/ids';
import type { Acting, Scope } from '../../../platform/work';

/** A repeat with its place in the calendar. */
export interface Series {
  repeat: Repeat;
  /** The day that the rule counts from, which is how a 31st outlives February. */
  anchor: Day;
  /** The day that the rule gave this to-do, before a holiday or a person moved it. */
  ruleDay: Day;
}

/** What a to-do's rules need to know of its list. */
export interface ListFacts {
  name: string;
  ownerId: string;
  archivedAt: number | null;
}

/** A to-do as the server works with it. Each member but `list` is a column. */
export interface StoredTodo extends Omit<TodoFields, 'repeat'> {
  id: string;
  creatorId: string;
  status: TodoStatus;
  series: Series | null;
  /** The id of its repeat's first to-do, once there has been a second. */
  seriesId: string | null;
  nextId: string | null;
  extension: Extension | null;
  originalDue: Day | null;
  /** Until someone chooses, the reminder comes and goes with the time. */
  reminderChosen: Bit;
  blockedBy: string | null;
  commentCount: number;
  /** JSON, and never part of a presented to-do: see `editing/sources.ts`. */
  source: string | null;
  createdAt: number;
  doneAt: number | null;
  deletedAt: number | null;
  version: number;

  list: ListFacts | null;
  /** Its section's place in the list, from 1, or 0 outside any section. */
  sectionRank: number | null;
  /** Its place in that section. A commit puts one without a key last. */
  orderKey: string | null;
  followerIds: string[];

  // These follow from the rest and the assignee's zone: see `timing/moments.ts`.
  dueAt: number | null;
  overdueAt: number | null;
  remindAt: number | null;
}

const { repeat: _inSeries, ...blankFields } = fieldTraits('blank');

export const BLANK_TODO: StoredTodo = {
  ...blankFields,
  id: '',
  creatorId: '',
  status: 'open',
  series: null,
  seriesId: null,
  nextId: null,
  extension: null,
  originalDue: null,
  reminderChosen: 0,
  blockedBy: null,
  commentCount: 0,
  source: null,
  createdAt: 0,
  doneAt: null,
  deletedAt: null,
  version: 0,
  list: null,
  sectionRank: null,
  orderKey: null,
  followerIds: [],
  dueAt: null,
  overdueAt: null,
  remindAt: null,
};

/** A personal to-do with nothing filled in. */
export const blankTodo = ({ actor, now }: Acting<Scope>): StoredTodo => ({
  ...BLANK_TODO,
  id: newId(),
  creatorId: actor.id,
  assigneeId: actor.id,
  timeZone: actor.timeZone,
  createdAt: now,
});

/** The fields that a caller can set. */
export function fieldsOf(todo: StoredTodo) {
  const fields: Partial<Record<keyof TodoFields, unknown>> = {};
  for (const name of FIELD_NAMES) {
    fields[name] = name === 'repeat' ? (todo.series?.repeat ?? null) : todo[name];
  }
  return fields as TodoFields;
}

/** In a list it is left for anyone to take; outside one, it returns to its creator. */
export const withoutAssignee = (todo: StoredTodo): StoredTodo => ({
  ...todo,
  assigneeId: todo.listId ? null : todo.creatorId,
  extension: null,
  blockedBy: null,
});
