import type { User } from '@groupware/core/people';
import { updateEach } from '../../../platform/database/updates';
import { notFound } from '../../../platform/errors';
import { markStale } from '../../../platform/sockets/signals';
import type { Acting, Work } from '../../../platform/work';
import { roomsLeft } from '../../chat';
import { getUser, userExited } from '../../people';
import type { Change } from '../editing/change';
import { commit } from '../editing/commit';
import { withoutAssignee } from '../storage/record';
import type { StoredTodo } from '../storage/record';
import { lockTodos } from '../storage/stored';
import { publishReload } from '../views/live';
import { publishList, publishListReload } from './audience';
import { aboutList } from './notifications';
import { listForUpdate, loadMemberships, lockLists } from './stored';
import type { StoredList } from './tables';

/** The owner removes someone, or a member leaves. */
export async function removeMember(work: Acting<Work>, listId: string, userId: string) {
  const list = await listForUpdate(
    work,
    listId,
    userId === work.actor.id ? 'leave' : 'removeMembers',
  );
  const listIdsOf = await loadMemberships(work, [listId], [userId]);
  if (listIdsOf(userId).length === 0) throw notFound('member');
  await depart(work, [list], await getUser(work, userId), work.actor.id);
}

export const leaveWithRoom = roomsLeft.on(async (work, { roomIds, userId, removerId }) => {
  const theirs = await listsWithMember(work, userId).where('roomId', 'is not', null).execute();
  const left = new Set<string | null>(roomIds);
  const lists = await lockLists(
    work,
    theirs.filter(({ roomId }) => left.has(roomId)).map(({ id }) => id),
  );
  if (lists.length > 0) await depart(work, lists, await getUser(work, userId), removerId);
});

/** A room's list is left with its room. A private one goes to its owner's trash, in case they return. */
export const leaveListsAtExit = userExited.on(async (work, { user }) => {
  const theirs = await listsWithMember(work, user.id).where('roomId', 'is', null).execute();
  const lists = await lockLists(
    work,
    theirs.map(({ id }) => id),
  );
  const heirs = await findHeirs(work, lists, user.id);
  const alone = lists.filter(({ id, deletedAt }) => !heirs.has(id) && deletedAt === null);
  await updateEach(
    work.db,
    'todoLists',
    alone.map(({ id }) => ({ id, deletedAt: work.now })),
  );
  await depart(
    work,
    lists.filter(({ id }) => heirs.has(id)),
    user,
  );
});

const listsWithMember = ({ db }: Work, userId: string) =>
  db
    .selectFrom('todoListMembers')
    .innerJoin('todoLists', 'todoLists.id', 'listId')
    .select(['id', 'roomId'])
    .where('userId', '=', userId);

/** Each list's longest-standing member other than the leaver, by the list's id. */
async function findHeirs({ db }: Work, lists: StoredList[], leaverId: string) {
  if (lists.length === 0) return new Map<string, string>();
  const rows = await db
    .selectFrom('todoLists')
    .select((list) => [
      'id',
      list
        .selectFrom('todoListMembers')
        .select('userId')
        .whereRef('listId', '=', 'todoLists.id')
        .where('userId', '!=', leaverId)
        .orderBy('standing')
        .limit(1)
        .as('heirId'),
    ])
    .where(
      'id',
      'in',
      lists.map(({ id }) => id),
    )
    .execute();
  return new Map(rows.flatMap(({ id, heirId }) => (heirId ? [[id, heirId]] : [])));
}

/** Takes someone out of locked lists, in as many statements for one as for all of theirs. */
async function depart(work: Work, lists: StoredList[], leaver: User, removerId?: string) {
  if (lists.length === 0) return;
  const heirs = await findHeirs(work, lists, leaver.id);
  const rows = lists.map(({ id, ownerId, membersVersion, deletedAt }) => ({
    id,
    ownerId: ownerId === leaver.id ? (heirs.get(id) ?? ownerId) : ownerId,
    membersVersion: membersVersion + 1,
    deletedAt: deletedAt ?? (heirs.has(id) ? null : work.now),
  }));
  await updateEach(work.db, 'todoLists', rows);
  await work.db
    .deleteFrom('todoListMembers')
    .where('userId', '=', leaver.id)
    .where(
      'listId',
      'in',
      lists.map(({ id }) => id),
    )
    .execute();
  const freed = await passOnTodos(work, [...heirs.keys()], leaver);

  const news = rows.flatMap(({ id, ownerId, deletedAt }, index) => {
    const count = freed.filter(({ listId }) => listId === id).length;
    const isHeir = ownerId !== lists[index]?.ownerId;
    (isHeir ? publishListReload : publishList)(work, id);
    const isNews = deletedAt === null && ownerId !== removerId && (isHeir || count > 0);
    const about = { kind: 'todo_list_left', refId: id, byId: leaver.id } as const;
    return isNews ? [{ ...about, userId: ownerId, count, isHeir }] : [];
  });
  await aboutList.notifyEach(work, news);
  publishReload(work, leaver.id);
  markStale(work, [leaver.id], 'notifications');
}

/** The owner takes the leaver's place as creator. Gives the open to-dos that are now unassigned. */
async function passOnTodos(work: Work, listIds: string[], leaver: User) {
  if (listIds.length === 0) return [];
  const isTheirsToDo = ({ assigneeId, status }: StoredTodo) =>
    assigneeId === leaver.id && status === 'open';
  const todos = await lockTodos(work, (todo) =>
    todo('listId', 'in', listIds).and(
      todo('creatorId', '=', leaver.id).or(todo.and({ assigneeId: leaver.id, status: 'open' })),
    ),
  );
  const changes = todos.map((before): Change => {
    const after = isTheirsToDo(before) ? withoutAssignee(before) : { ...before };
    if (before.list && before.creatorId === leaver.id) after.creatorId = before.list.ownerId;
    if (after.creatorId === after.assigneeId) after.extension = null;
    return { before, after, entries: before.status === 'open' ? [{ kind: 'leftList' }] : [] };
  });
  await commit({ ...work, actor: leaver }, changes);
  return todos.filter((todo) => isTheirsToDo(todo) && todo.deletedAt === null);
}
