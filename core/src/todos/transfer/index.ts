import type { InferType } from 'yup';
import type { Day, TimeOfDay } from '../../time';
import { choice, shape, text } from '../../validation';
import type { Priority, TodoStatus } from '../records';

export const IMPORT_LIMITS = { bytes: 10 * 1024 * 1024, rows: 20_000 } as const;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const importQuerySchema = shape({
  /** The file's name. What a file holds decides how it is read, never what it is called. */
  name: text(1000),
  preview: choice(['true', 'false']),
  encoding: text(40),
  dateOrder: choice(DATE_ORDERS),
});
export type ImportQuery = InferType<typeof importQuerySchema>;

export const EXPORT_TYPES = { csv: 'text/csv', ics: 'text/calendar' } as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;

export const exportQuerySchema = shape({ format: choice(['csv', 'ics']) });

export interface Skipped {
  /** The row that a spreadsheet shows, or the line of an iCalendar file. */
  row: number;
  reason: string;
  /** Set where only this value was left out, and the rest of the row is added. */
  field?: string;
  /** Set where nothing is wrong with the row, but it was imported or exported before. */
  alreadyHere?: true;
}

/** How a file's bytes were read. A refusal of what the file holds has this too. */
export interface FileText {
  encoding: string;
  /** How the file begins. */
  text: string;
}

export interface PreviewTodo {
  row: number;
  title: string;
  status: TodoStatus;
  due: Day | null;
  dueTime: TimeOfDay | null;
  priority: Priority | null;
  labels: string[];
  stepCount: number;
  repeats: boolean;
}

export interface ImportResult extends FileText {
  /** In a preview, how many would be added. */
  added: number;
  skipped: Skipped[];
  /** Columns that hold values and have no place in a to-do. */
  ignoredColumns: string[];
  /** The first of those that are added. */
  sample: PreviewTodo[];
}
