import { newTodoSchema } from '@groupware/core/todos';
import type { FileText } from '@groupware/core/todos/transfer';
import { ApiError, refused } from '../../platform/errors';
import { validate } from '../../platform/validate';
import { readCsv } from './csv/read';
import { decode } from './decode';
import type { Draft, ReadContext } from './draft';
import { isCalendar } from './ics/components';
import { readCalendar } from './ics/read';
import { paced } from './paced';

const SHOWN_CHARACTERS = 1000;

/** Every row of a file as a draft that is either valid or refused. */
export async function readFile(bytes: Buffer, encoding: string | undefined, context: ReadContext) {
  const decoded = decode(bytes, encoding);
  const text = decoded.text.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  const file: FileText = { encoding: decoded.encoding, text: text.slice(0, SHOWN_CHARACTERS) };
  try {
    if (text.trim() === '') throw refused('empty_file', 'This file is empty.');
    const reading = await (isCalendar(text) ? readCalendar : readCsv)(text, context);
    for await (const draft of paced(reading.drafts)) refuseIfInvalid(draft);
    return { ...reading, ...file };
  } catch (error) {
    // The cause may be the encoding, which the text then shows.
    if (error instanceof ApiError) Object.assign(error.body, file);
    throw error;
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
