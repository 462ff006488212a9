import { LIST_LIMITS } from '@groupware/core/todos';
import { inBatches } from '../../../platform/database';
import { invalidField, refused } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { roomJoined } from '../../chat';
import { getUser, requireColleagues } from '../../people';
import { publishList } from './audience';
import { listForUpdate, lockLists, updateList } from './stored';
import type { StoredList } from './tables';

/** Adds those who are not members yet to a locked list. Their order is their standing. */
export async function admit(work: Work, list: StoredList, userIds: string[]) {
  const present = await work.db
    .selectFrom('todoListMembers')
    .select(['userId', 'standing'])
    .where('listId', '=', list.id)
    .execute();
  const memberIds = new Set(present.map(({ userId }) => userId));
  const newcomerIds = [...new Set(userIds)].filter((id) => !memberIds.has(id));
  if (newcomerIds.length === 0) return;
  if (memberIds.size + newcomerIds.length > LIST_LIMITS.members) {
    throw invalidField(
      'memberIds',
      `A list has at most ${LIST_LIMITS.members.toLocaleString('en')} members.`,
    );
  }

  const first = Math.max(0, ...present.map(({ standing }) => standing)) + 1;
  const rows = newcomerIds.map((userId, index) => ({
    listId: list.id,
    userId,
    standing: first + index,
  }));
  for (const batch of inBatches(rows))
    await work.db.insertInto('todoListMembers').values(batch).execute();
  await updateList(work, list.id, { membersVersion: list.membersVersion + 1 });
  publishList(work, list.id);
}

/** Refuses if one more list, beside this one, would be too many for one of these people. */
export async function requireRoomForList(work: Acting<Work>, userIds: string[], listId: string) {
  const full = await work.db
    .selectFrom('todoListMembers')
    .innerJoin('todoLists', 'todoLists.id', 'listId')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('listId', '!=', listId)
    .where('deletedAt', 'is', null)
    .groupBy('userId')
    .having(({ fn }) => fn.countAll(), '>=', LIST_LIMITS.perPerson)
    .executeTakeFirst();
  if (!full) return;
  const who =
    full.userId === work.actor.id ? 'You are' : `${(await getUser(work, full.userId)).name} is`;
  throw refused(
    'too_many_lists',
    `${who} already in ${LIST_LIMITS.perPerson} lists, the most for one person.`,
  );
}

export async function addMembers(work: Acting<Work>, listId: string, userIds: string[]) {
  const list = await listForUpdate(work, listId, 'addMembers');
  await requireColleagues(work, userIds, 'memberIds');
  await requireRoomForList(work, userIds, listId);
  await admit(work, list, userIds);
  return list;
}

/** Nobody is kept out of a room for having many lists, so that limit is not checked here. */
export const joinWithRoom = roomJoined.on(async (work, { roomId, userIds }) => {
  const lists = await work.db
    .selectFrom('todoLists')
    .select('id')
    .where('roomId', '=', roomId)
    .execute();
  for (const list of await lockLists(
    work,
    lists.map(({ id }) => id),
  ))
    await admit(work, list, userIds);
});
