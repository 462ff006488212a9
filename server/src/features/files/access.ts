import { notFound, refused } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import type { FileRow } from './tables';

export type CanSee = (scope: Acting<Scope>, recordId: string) => Promise<boolean> | boolean;

/** Who may see a record, by the kind of record that files are attached to. */
export const viewers = new Map<string, CanSee>();

export const ownFiles = ({ db, actor }: Acting<Scope>) =>
  db
    .selectFrom('files')
    .selectAll()
    .where('ownerId', '=', actor.id)
    .where('place', '!=', 'deleted');

export const findOwnFile = (scope: Acting<Scope>, id: string) =>
  ownFiles(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('file'));

/** A file exists for its owner, and for whoever may see something that it is attached to. */
async function visibleFile(scope: Acting<Scope>, id: string): Promise<FileRow | undefined> {
  const { db, actor } = scope;
  const file = await db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
  if (file?.ownerId === actor.id && file.place !== 'deleted') return file;

  const uses = await db.selectFrom('attachments').selectAll().where('fileId', '=', id).execute();
  for (const { kind, recordId } of uses) {
    if (await viewers.get(kind)?.(scope, recordId)) return file;
  }
  return undefined;
}

export async function findFile(scope: Acting<Scope>, id: string) {
  const file = await visibleFile(scope, id);
  if (!file) throw notFound('file');
  return file;
}

export async function findReadyFile(scope: Acting<Scope>, id: string) {
  const file = await findFile(scope, id);
  if (file.uploadState === 'ready') return file;
  throw refused('upload_unfinished', 'This file has not finished uploading.');
}
