import type { PersonRef } from '../people';
import type { Day, Instant, TimeOfDay } from '../time';

export const TODO_STATUSES = ['open', 'done'] as const;
export type TodoStatus = (typeof TODO_STATUSES)[number];

/** Most pressing first. */
export const PRIORITIES = ['urgent', 'high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

export interface Todo {
  id: string;
  title: string;
  assigneeId: string;
  assignee: PersonRef;
  creatorId: string;
  creator: PersonRef;
  status: TodoStatus;
  priority: Priority | null;
  due: Day | null;
  dueTime: TimeOfDay | null;
  timeZone: string;
  /** The moment that `due` and `dueTime` name; null without a time. */
  dueAt: Instant | null;
  overdue: boolean;
  createdAt: Instant;
  doneAt: Instant | null;
  /** What the caller may do with it. */
  can: { edit: boolean };
}
