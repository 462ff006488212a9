import type { User } from '@groupware/core/people';
import { markStale, markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { TOP } from './tables';
import type { Container, ShareRow } from './tables';
import { foldersUnder, lineOf } from './tree';

/** Who may read a folder and add to it: its owner, and whoever it or one above it is shared with. */
export type Audience = Pick<ShareRow, 'audienceId' | 'isEveryone'>[];

export const only = (userId: string): Audience => [{ audienceId: userId, isEveryone: 0 }];

const audienceIdsOf = ({ id, workspaceId }: Pick<User, 'id' | 'workspaceId'>) => [id, workspaceId];

export const isAmong = (audience: Audience, user: Pick<User, 'id' | 'workspaceId'>) =>
  audience.some(({ audienceId }) => audienceIdsOf(user).includes(audienceId));

/** Empty for a folder that is missing or in the trash. */
export async function audienceOf(scope: Scope, folderId: string): Promise<Audience> {
  if (folderId === TOP) return [];
  const rows = await lineOf(scope, folderId)
    .leftJoin('folderShares', 'folderShares.folderId', 'line.id')
    .select(['ownerId', 'audienceId', 'isEveryone'])
    .execute();
  const shares = rows.flatMap(({ audienceId, isEveryone }) =>
    audienceId === null || isEveryone === null ? [] : { audienceId, isEveryone },
  );
  return rows[0] ? [...only(rows[0].ownerId), ...shares] : [];
}

const sharedIds = ({ db }: Scope) => db.selectFrom('folderShares').select('folderId as id');

/** The ids of the folders that are themselves shared with the caller. Some may be in the trash. */
export const sharedWithMe = (scope: Acting<Scope>) =>
  sharedIds(scope).where('audienceId', 'in', audienceIdsOf(scope.actor));

export const sharedBy = (scope: Scope, ownerId: string) =>
  sharedIds(scope)
    .innerJoin('folders', 'folders.id', 'folderShares.folderId')
    .where('ownerId', '=', ownerId);

/** Every folder in which the caller may come across other people's files. */
export const sharedInSight = (scope: Acting<Scope>) =>
  foldersUnder(scope, sharedWithMe(scope).union(sharedBy(scope, scope.actor.id)));

/** Tells the devices of all who can see into a place, as they are now. */
export async function markDriveStale(work: Work, { id, ownerId }: Container) {
  const audience = [...only(ownerId), ...(await audienceOf(work, id))];
  markStaleFor(work, audience);
}

export function markStaleFor(work: Work, audience: Audience) {
  const everyone = audience.find(({ isEveryone }) => isEveryone);
  const userIds = audience.map(({ audienceId }) => audienceId);
  if (everyone) markStaleForWorkspace(work, everyone.audienceId, 'drive');
  else markStale(work, userIds, 'drive');
}
