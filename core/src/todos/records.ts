import type { PersonRef } from '../people';
import type { Repeat } from '../repeats';
import type { Day, Instant, TimeOfDay } from '../time';

export const TODO_STATUSES = ['open', 'done'] as const;
export type TodoStatus = (typeof TODO_STATUSES)[number];

export const TODO_VIEWS = ['mine', 'assigned', 'requests', 'trash', 'all'] as const;
export type TodoView = (typeof TODO_VIEWS)[number];

/** Most pressing first. */
export const PRIORITIES = ['urgent', 'high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const TODO_LIMITS = {
  title: 500,
  notes: 20_000,
  steps: 100,
  labels: 20,
  label: 50,
  comment: 20_000,
  reason: 1000,
  bulk: 500,
  remindBeforeMin: 60 * 24 * 365,
  trashDays: 30,
} as const;

export interface Step {
  id: string;
  title: string;
  done: boolean;
}

/** A request for more time. */
export interface Extension {
  id: string;
  todoId: string;
  due: Day;
  reason: string;
  state: 'pending' | 'approved' | 'rejected' | 'withdrawn';
}

export interface TodoPermissions {
  /** Change any field, or delete it. */
  edit: boolean;
  /** Change its title, notes, priority, labels, assignee and section. */
  revise: boolean;
  /** Finish and reopen it, work on its steps, comment, attach and set its reminder. */
  work: boolean;
  handBack: boolean;
  askForTime: boolean;
  /** Approve or decline its open request for more time. */
  decide: boolean;
  restore: boolean;
  /** Become its assignee, as it has none. */
  take: boolean;
  /** Move it within its list. */
  place: boolean;
  follow: boolean;
  /** Move it into or out of a list. */
  relist: boolean;
}

/** What a caller can set. Each has its rules in `TODO_FIELDS`. */
export interface TodoFields {
  title: string;
  notes: string | null;
  /** Only one in a list can have none. */
  assigneeId: string | null;
  due: Day | null;
  dueTime: TimeOfDay | null;
  timeZone: string;
  priority: Priority | null;
  labels: string[];
  steps: Step[];
  attachmentIds: string[];
  repeat: Repeat | null;
  remindBeforeMin: number | null;
  listId: string | null;
  sectionId: string | null;
}

export interface Todo extends TodoFields {
  id: string;
  assignee: PersonRef | null;
  list: { id: string; name: string; archived: boolean } | null;
  /** Text that sorts a list into its order by hand. */
  position: string | null;
  /** Members of its list who hear of its changes, beside its creator and its assignee. */
  followerIds: string[];
  creatorId: string;
  creator: PersonRef;
  status: TodoStatus;
  /** The moment that `due` and `dueTime` name; null without a time. */
  dueAt: Instant | null;
  overdue: boolean;
  /** When it turns overdue, so that a device can tell without asking again. */
  overdueAt: Instant | null;
  /** When it reminds; null if that was past when it was set, or it is done. */
  remindAt: Instant | null;
  /** The day it had before more time was granted. */
  originalDue: Day | null;
  /** The request for more time that waits for an answer. */
  extension: Extension | null;
  /** The to-do that follows it in its repeat. */
  nextId: string | null;
  blocked: boolean;
  /** What the latest progress update says that it waits for. */
  blockedBy: string | null;
  commentCount: number;
  createdAt: Instant;
  doneAt: Instant | null;
  deletedAt: Instant | null;
  /** Grows with every change, so that a late answer never replaces a newer one. */
  version: number;
  /** What the caller may do with it. */
  can: TodoPermissions;
  /** The caller's views that hold it. With none, it is not theirs to see, unless they can restore it. */
  views: TodoView[];
}

export interface TodoCounts {
  today: number;
  overdue: number;
}

/** Of a list. The last three count open to-dos. */
export interface ListCounts {
  open: number;
  done: number;
  overdue: number;
  blocked: number;
  unassigned: number;
}

/** What someone has open in a list, or of the to-dos that the caller gave them. */
export interface Workload extends PersonRef {
  open: number;
  overdue: number;
  blocked: number;
}

export interface UpcomingReminder {
  todoId: string;
  title: string;
  at: Instant;
}

export interface BulkResult {
  items: Todo[];
  /** Those left as they were, because the caller may not make this change to them. */
  refused: Todo[];
  /** Those that do not exist, or are not the caller's to see. */
  missingIds: string[];
  /** After a move or an assignment, the token for `POST /todos/undo`. It lasts ten minutes. */
  undo: string | null;
}

declare module '../api' {
  interface ServerEvents {
    /**
     * The new state of to-dos. `todos` are in the receiver's own tabs, and `lists` has the rest,
     * with each list's new counts. `goneIds` are no longer the receiver's to see.
     */
    'todos.changed': {
      todos: Todo[];
      goneIds: string[];
      lists?: { id: string; counts: ListCounts; todos: Todo[] }[];
    };
    /** Too many changed to send them all: load the lists again. */
    'todos.reload': Record<string, never>;
  }
}
