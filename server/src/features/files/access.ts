import { forbidden, invalidField, notFound, refused } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { audienceOf, isAmong } from './audience';
import { topOf } from './tables';
import type { FileRow } from './tables';

export type CanSee = (scope: Acting<Scope>, recordId: string) => Promise<boolean> | boolean;

/** Who may see a record, by the kind of record that files are attached to. */
export const viewers = new Map<string, CanSee>();

/** The places of a file that its owner has not deleted. */
export const KEPT = ['drive', 'attachment'] as const;

export const ownFiles = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('files').selectAll().where('ownerId', '=', actor.id).where('place', 'in', KEPT);

export const findOwnFile = (scope: Acting<Scope>, id: string) =>
  ownFiles(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('file'));

/** A file exists for its owner, for its folder's audience, and for whoever sees what carries it. */
async function visibleFile(scope: Acting<Scope>, id: string): Promise<FileRow | undefined> {
  const { db, actor } = scope;
  const file = await db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
  if (!file) return undefined;
  if (file.ownerId === actor.id && file.trashId === null && file.place !== 'deleted') return file;
  const isListed = file.place === 'drive' && file.uploadState === 'ready';
  if (isListed && isAmong(await audienceOf(scope, file.folderId), actor)) return file;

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

/** Someone who can only see the file is told that it is not theirs. */
export async function findFileToChange(scope: Acting<Scope>, id: string) {
  const { ownerId } = await findFile(scope, id);
  if (ownerId !== scope.actor.id) throw forbidden('Only its owner can change a file.');
  return findOwnFile(scope, id);
}

/** A folder exists for its audience, while it is outside the trash. */
export async function visibleFolder(scope: Acting<Scope>, id: string) {
  if (!isAmong(await audienceOf(scope, id), scope.actor)) return undefined;
  return scope.db.selectFrom('folders').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findFolder(scope: Acting<Scope>, id: string) {
  const folder = await visibleFolder(scope, id);
  if (!folder) throw notFound('folder');
  return folder;
}

export async function findFolderToChange(scope: Acting<Scope>, id: string) {
  const folder = await findFolder(scope, id);
  if (folder.ownerId !== scope.actor.id) throw forbidden('Only its owner can change a folder.');
  return folder;
}

/** Checks where a caller wants something put. */
export async function findDestination(
  scope: Acting<Scope>,
  id: string | null | undefined,
  field: string,
) {
  const folder = id ? await visibleFolder(scope, id) : topOf(scope.actor.id);
  if (!folder) throw invalidField(field, 'This folder is not in your Drive.');
  return folder;
}
