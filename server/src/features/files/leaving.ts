import { sql } from 'kysely';
import { inBatches } from '../../platform/database';
import { updateEach } from '../../platform/database/updates';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { userExited } from '../people';
import { sharedBy } from './audience';
import { freeNamer } from './naming';
import { aboutFolder } from './notifications';
import { idsOf, nameColumns, TOP, topOf } from './tables';
import { foldersUnder, lockDrives } from './tree';

/** What a leaver had shared stays in the company's reach. What they had not passes to nobody. */
export const passOnSharedFolders = userExited.on(async (work, { user, successorId }) => {
  const { db } = work;
  await lockDrives(work, user);
  await passOnFolders(work, user.id, successorId);
  await db.deleteFrom('folderShares').where('audienceId', '=', user.id).execute();
  await passOnFiles(work, user.id);
  markStaleForWorkspace(work, user.workspaceId, 'drive');
});

async function passOnFolders(work: Work, leaverId: string, successorId: string) {
  const { db } = work;
  const shared = await foldersUnder(work, sharedBy(work, leaverId));
  const sharedIds = new Set(idsOf(shared));
  const outermost = shared.filter(({ parentId }) => !sharedIds.has(parentId));

  const nameAtTop = await freeNamer(work, 'folder', topOf(successorId));
  const moved = outermost.map(({ id, name }) => ({
    id,
    parentId: TOP,
    ...nameColumns(nameAtTop(name)),
  }));
  await updateEach(db, 'folders', moved);
  for (const ids of inBatches([...sharedIds])) {
    await db.updateTable('folders').set({ ownerId: successorId }).where('id', 'in', ids).execute();
    await db
      .deleteFrom('folderShares')
      .where('folderId', 'in', ids)
      .where('audienceId', '=', successorId)
      .execute();
  }
  // With no actor, since the successor may be the one who records the exit.
  await aboutFolder.notifyEach(
    { ...work, actor: undefined },
    moved.map(({ id }) => ({ kind: 'folder_inherited', refId: id, userId: successorId })),
  );
}

/** Their files in folders that are now someone else's go to that person, who can look after them. */
async function passOnFiles({ db }: Work, leaverId: string) {
  const folderOwner = sql<string>`(select "ownerId" from folders where id = files."folderId")`;
  await db
    .updateTable('files')
    .set({ ownerId: folderOwner })
    .where((file) => file.and({ ownerId: leaverId, place: 'drive', uploadState: 'ready' }))
    .where(folderOwner, '!=', leaverId)
    .execute();
}
