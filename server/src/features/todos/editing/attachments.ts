import { MAX_ATTACHMENTS } from '@groupware/core/files';
import type { TodoFields } from '@groupware/core/todos';
import { invalidField } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { defineAttachments } from '../../files';
import { findTodos } from '../storage/stored';

export const todoFiles = defineAttachments(
  'todo',
  async (scope, id) => (await findTodos(scope, [id])).length > 0,
);

/** Attaches the files that the edits name. The ids then include those that others attached. */
export async function withFilesAttached(
  work: Acting<Work>,
  id: string,
  edits: Partial<TodoFields>,
) {
  if (!edits.attachmentIds) return edits;
  const files = await todoFiles.attach(work, id, edits.attachmentIds);
  if (files.length > MAX_ATTACHMENTS) {
    throw invalidField('attachmentIds', `A to-do can have at most ${MAX_ATTACHMENTS} files.`);
  }
  return { ...edits, attachmentIds: files.map((file) => file.id) };
}
