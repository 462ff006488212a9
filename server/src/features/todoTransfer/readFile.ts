import { newTodoSchema } from '@groupware/core/todos';
import type { FileText, Skipped } from '@groupware/core/todos/transfer';
import { ApiError, refused } from '../../platform/errors';
import { validate } from '../../platform/validate';
import { readCsv } from './csv/read';
import { decode } from './decode';
import type { Draft, ReadContext, Reading } from './draft';
import { fingerprinter } from './fingerprint';
import { isCalendar } from './ics/components';
import { readCalendar } from './ics/read';

const SHOWN_CHARACTERS = 1000;

export interface ReadJob extends ReadContext {
  encoding?: string;
  userId: string;
}

export type FileSummary = FileText & Pick<Reading, 'ignoredColumns'>;

export type ValidRow = Pick<Draft, 'row' | 'todo' | 'leftOut' | 'sourceId'> & {
  fingerprint: string;
};

/** A row is either valid, or says why it is not added. */
export type ReadRow = ValidRow | Skipped;

export async function readFile(bytes: Buffer, { encoding, userId, ...context }: ReadJob) {
  const decoded = decode(bytes, encoding);
  const text = decoded.text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  const file: FileText = { encoding: decoded.encoding, text: text.slice(0, SHOWN_CHARACTERS) };
  try {
    if (text.trim() === '') throw refused('empty_file', 'This file is empty.');
    const read = isCalendar(text) ? readCalendar : readCsv;
    const { drafts, ignoredColumns } = await read(text, context);
    return { rows: checked(drafts, userId), summary: { ...file, ignoredColumns } };
  } catch (error) {
    // The cause may be the encoding, which the text then shows.
    if (error instanceof ApiError) Object.assign(error.body, file);
    throw error;
  }
}

function* checked(drafts: Draft[], userId: string): Generator<ReadRow> {
  const fingerprintOf = fingerprinter(userId);
  for (const draft of drafts) {
    refuseIfInvalid(draft);
    const { row, todo, leftOut, sourceId, refusal } = draft;
    yield refusal
      ? { row, reason: refusal }
      : { row, todo, leftOut, sourceId, fingerprint: fingerprintOf(draft) };
  }
}

function refuseIfInvalid(draft: Draft) {
  const { status, doneAt, comments, anchor, ...fields } = draft.todo;
  if (fields.title === '') draft.refuse('It has no title.');
  if (draft.refusal) return;
  try {
    validate(newTodoSchema, fields);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    draft.refuse(error.message.replace(/^\w/, (letter) => letter.toUpperCase()));
  }
}
