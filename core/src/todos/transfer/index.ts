import type { InferType } from 'yup';
import { fileQueryFields, MAX_IMPORT_BYTES } from '../../imports';
import type { FileReport } from '../../imports';
import type { PersonRef } from '../../people';
import type { Day, Instant, TimeOfDay } from '../../time';
import { choice, id, shape } from '../../validation';
import type { Priority, TodoStatus } from '../records';

export const IMPORT_LIMITS = { bytes: MAX_IMPORT_BYTES, rows: 20_000 } as const;

export const importQuerySchema = shape({
  ...fileQueryFields,
  /** The shared list that gets them; by default they are the caller's own. */
  listId: id(),
});
export type ImportQuery = InferType<typeof importQuerySchema>;

export const EXPORT_TYPES = { csv: 'text/csv', ics: 'text/calendar' } as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;

export const exportQuerySchema = shape({
  format: choice(['csv', 'ics']),
  /** Adds the to-dos that the caller gave to others, and every one's assignee and comments. */
  full: choice(['true', 'false']),
  /** Gives that shared list instead, in full. */
  listId: id(),
});
export type ExportQuery = InferType<typeof exportQuerySchema>;

export interface PreviewTodo {
  row: number;
  title: string;
  status: TodoStatus;
  /** On the importer's clock, as their list will show it. */
  due: Day | null;
  dueTime: TimeOfDay | null;
  dueAt: Instant | null;
  priority: Priority | null;
  labels: string[];
  stepCount: number;
  repeats: boolean;
  /** These two only in a list. */
  section?: string;
  assignee?: PersonRef;
}

export interface ImportResult extends FileReport {
  /** In a preview, how many would be added. */
  added: number;
  /** The first of those that are added. */
  sample: PreviewTodo[];
}
