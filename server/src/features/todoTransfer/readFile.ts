import type { ReadChoices, Skipped } from '@groupware/core/imports';
import { newTodoSchema } from '@groupware/core/todos';
import { ApiError } from '../../platform/errors';
import type { OpenFile } from '../../platform/imports/openFile';
import { keyword } from '../../platform/sheets/headings';
import { validate } from '../../platform/validate';
import type { Draft, ReadContext } from './draft';
import { fingerprinter } from './fingerprint';
import type { Fingerprints } from './fingerprint';
import { isJson, readGoogleTasks } from './googleTasks';
import { isCalendar } from './ics/components';
import { readCalendar } from './ics/read';
import { readTable } from './table/read';

export interface ReadJob extends ReadContext, ReadChoices {
  /** The person or the list that gets the to-dos. */
  ownerId: string;
}

export type ValidRow = Fingerprints &
  Pick<Draft, 'row' | 'todo' | 'leftOut' | 'sourceId' | 'section' | 'assignee'>;

/** A row is either valid, or says why it is not added. */
export type ReadRow = ValidRow | Skipped;

export async function readFile(file: OpenFile, job: ReadJob) {
  const { drafts, ignoredColumns } = await readDrafts(file, job);
  return { rows: checked(drafts, job), ignoredColumns };
}

async function readDrafts({ text = '', readTable: tableOf }: OpenFile, context: ReadContext) {
  if (isCalendar(text)) return readCalendar(text, context);
  if (isJson(text)) return readGoogleTasks(text);
  return readTable(await tableOf(), context);
}

function* checked(drafts: Draft[], job: ReadJob): Generator<ReadRow> {
  const fingerprintsOf = fingerprinter(job.ownerId);
  const lists = new Set(drafts.flatMap(({ sourceList }) => sourceList || []));
  const hasSeveralLists = new Set(Array.from(lists, (name) => keyword(name) || name)).size > 1;
  for (const draft of drafts) {
    refuseIfInvalid(draft);
    const { row, todo, leftOut, sourceId, sourceList, assignee, refusal } = draft;
    if (refusal) {
      yield { row, reason: refusal };
      continue;
    }
    const fingerprints = fingerprintsOf(draft);
    // After the fingerprint, so that a second list in a later backup makes no old row new.
    if (hasSeveralLists && sourceList) draft.fileUnder(sourceList, job);
    yield { row, todo, leftOut, sourceId, section: draft.section, assignee, ...fingerprints };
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
