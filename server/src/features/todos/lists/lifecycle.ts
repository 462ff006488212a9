import { fold } from '@groupware/core/text';
import type { ListChanges, NewList } from '@groupware/core/todos';
import { conflict, invalidField, notFound } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import { sweepDue } from '../../../platform/jobs/sweep';
import { markStale } from '../../../platform/sockets/signals';
import type { Acting, Work } from '../../../platform/work';
import { roomForUpdate } from '../../chat';
import { requireColleagues } from '../../people';
import { isRestorable, purge, trashCutoff } from '../editing/trash';
import { requireListAllowed } from '../policy';
import { publishListReload } from './audience';
import { admit, requireRoomForList } from './joining';
import { findListEvenDeleted, listForUpdate, lockLists, memberIdsOf, updateList } from './stored';
import { parseList } from './tables';
import type { ListRow, StoredList } from './tables';

const named = (name: string) => ({ name: name.trim(), nameKey: fold(name.trim()) });

/** Locks a room, which always comes before locking a list, and gives its active list's id. */
export async function lockRoom(work: Acting<Work>, roomId: string) {
  const room = await roomForUpdate(work, roomId);
  const active = await work.db
    .selectFrom('todoLists')
    .select('id')
    .where((list) => list.and({ roomId, archivedAt: null, deletedAt: null }))
    .executeTakeFirst();
  return { ...room, listId: active?.id };
}

const roomHasList = (listId: string) =>
  conflict('This room already has a list. Archive that one first.', { listId });

export async function createList(work: Acting<Work>, { name, memberIds = [], roomId }: NewList) {
  const { actor } = work;
  const id = newId();
  const room = roomId === undefined ? undefined : await lockRoom(work, roomId);
  if (room?.type === 'direct') throw invalidField('roomId', 'Only a group room can have a list.');
  if (room?.listId) throw roomHasList(room.listId);
  await requireColleagues(work, memberIds, 'memberIds');
  await requireRoomForList(work, [actor.id, ...memberIds], id);

  const row = await work.db
    .insertInto('todoLists')
    .values({
      id,
      ...named(name),
      ownerId: actor.id,
      roomId,
      sections: '[]',
      membersVersion: 0,
      createdAt: work.now,
      ...{ open: 0, done: 0, blocked: 0, unassigned: 0 },
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const list = parseList(row);
  await admit(work, list, room?.memberIds ?? [actor.id, ...memberIds]);
  return list;
}

/** Locks a list that is to be active again. Gives a check that its room has no other by now. */
async function lockToActivate(work: Acting<Work>, id: string) {
  const { roomId } = await findListEvenDeleted(work, id);
  const rivalId = roomId === null ? undefined : (await lockRoom(work, roomId)).listId;
  await lockLists(work, [id]);
  return () => {
    if (rivalId && rivalId !== id) throw roomHasList(rivalId);
  };
}

/** The list's name and state show on its to-dos, which stay as they are. */
async function save(work: Work, list: StoredList, values: Partial<Omit<ListRow, 'sections'>>) {
  await updateList(work, list.id, values);
  publishListReload(work, list.id);
  return { ...list, ...values };
}

export async function changeList(work: Acting<Work>, id: string, { name, archived }: ListChanges) {
  const requireNoRival = archived === false ? await lockToActivate(work, id) : undefined;
  const list = await listForUpdate(work, id, 'manage');
  requireNoRival?.();
  if (name !== undefined && archived !== false) requireListAllowed(work.actor, list, 'rename');
  const archivedAt = archived === false ? null : (list.archivedAt ?? (archived ? work.now : null));
  return save(work, list, { ...named(name ?? list.name), archivedAt });
}

export async function deleteList(work: Acting<Work>, id: string) {
  const list = await listForUpdate(work, id, 'manage');
  markStale(work, await memberIdsOf(work, id), 'notifications');
  return save(work, list, { deletedAt: work.now });
}

export async function restoreList(work: Acting<Work>, id: string) {
  const requireNoRival = await lockToActivate(work, id);
  const list = await findListEvenDeleted(work, id);
  if (list.deletedAt === null) return list;
  if (!isRestorable(list, work.now)) throw notFound('list');
  if (list.archivedAt === null) requireNoRival();
  await requireRoomForList(work, [work.actor.id], id);
  return save(work, list, { deletedAt: null });
}

export const purgeExpiredLists = sweepDue.on(async (work) => {
  const { db } = work;
  const expired = db
    .selectFrom('todoLists')
    .select('id')
    .where('deletedAt', '<=', trashCutoff(work.now));
  await purge(work, (todo) => todo('listId', 'in', expired));
  await db.deleteFrom('todoLabelUses').where('audienceId', 'in', expired).execute();
  await db.deleteFrom('todoLists').where('id', 'in', expired).execute();
});
