import type { InferType } from 'yup';
import { choice, shape, text } from '../validation';

/** What every import shares, whatever it brings in. */

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const fileQueryFields = {
  /** The file's name. What a file holds decides how it is read, never what it is called. */
  name: text(1000),
  preview: choice(['true', 'false']),
  encoding: text(40),
  /** The sheet of a workbook; by default the one with the most known headings. */
  sheet: text(100),
  dateOrder: choice(DATE_ORDERS),
};
export const fileQuerySchema = shape(fileQueryFields);
export type FileQuery = InferType<typeof fileQuerySchema>;

/** How the user wants a file read. */
export type ReadChoices = Pick<FileQuery, 'encoding' | 'sheet' | 'dateOrder'>;

export interface Skipped {
  /** The row that a spreadsheet shows, the line of an iCalendar file, or a JSON task's place. */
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
  /** Of a workbook: the one sheet that was read, and all that hold anything. */
  sheet?: string;
  sheets?: string[];
}

export interface FileReport extends FileText {
  skipped: Skipped[];
  /** Columns that hold values and are not read. */
  ignoredColumns: string[];
}
