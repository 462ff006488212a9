import { MAX_ATTACHMENTS } from '@groupware/core/files';
import { invalidField } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { defineAttachments } from '../../files';
import type { Fields } from './edits';
import { fromRow, isVisibleTo, selectTodos } from '../storage/stored';

export const todoFiles = defineAttachments('todo', async ({ db, actor }, id) => {
  const row = await selectTodos(db).where('id', '=', id).executeTakeFirst();
  return row !== undefined && isVisibleTo(fromRow(row), actor.id);
});

/** Attaches the files that the edits name. The ids then include those that others attached. */
export async function withFilesAttached(work: Acting<Work>, id: string, edits: Partial<Fields>) {
  if (!edits.attachmentIds) return edits;
  const files = await todoFiles.attach(work, id, edits.attachmentIds);
  if (files.length > MAX_ATTACHMENTS) {
    throw invalidField('attachmentIds', `A to-do can have at most ${MAX_ATTACHMENTS} files.`);
  }
  return { ...edits, attachmentIds: files.map((file) => file.id) };
}
