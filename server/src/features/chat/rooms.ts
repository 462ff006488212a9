import type { NewRoom, RoomChanges } from '@groupware/core/chat';
import { forbidden, invalidField } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { requireColleagues } from '../people';
import { roomForUpdate } from './access';
import { admit, hideUpTo, requireGroup } from './membership';
import { aboutRoom } from './notifications';
import { parseRoom } from './tables';

const tidyName = (name: string | null | undefined) => name?.trim() || null;

/** Gives the room's id. One other member and no name is the pair's direct room, new or not. */
export async function createRoom(work: Acting<Work>, details: NewRoom) {
  const { db, actor } = work;
  const people = await requireColleagues(work, details.memberIds, 'memberIds');
  const memberIds = [...new Set([actor.id, ...people.map(({ id }) => id)])];
  if (memberIds.length < 2) throw invalidField('memberIds', 'Choose at least one other person.');

  const id = newId();
  const name = tidyName(details.name);
  const isDirect = memberIds.length === 2 && name === null;
  const row = await db
    .insertInto('rooms')
    .values({
      id,
      type: isDirect ? 'direct' : 'group',
      name,
      ownerId: actor.id,
      pair: isDirect ? [...memberIds].sort().join(' ') : null,
      memberIds: '[]',
      noticeIds: '[]',
      closed: 0,
      lastSeq: 0,
      activity: id,
    })
    .onConflict((existing) => existing.column('pair').doUpdateSet({ closed: 0 }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await (row.id === id ? admit(work, parseRoom(row), memberIds) : hideUpTo(work, row.id, null));
  return row.id;
}

export async function changeRoom(work: Acting<Work>, id: string, changes: RoomChanges) {
  const room = await roomForUpdate(work, id);
  requireGroup(room, 'A direct room cannot be renamed or handed over.');
  if (room.ownerId !== work.actor.id) {
    throw forbidden('Only the room’s owner can rename it or hand it over.');
  }
  const { ownerId = room.ownerId } = changes;
  if (!room.memberIds.includes(ownerId)) {
    throw invalidField('ownerId', 'Choose a member of this room.');
  }
  const name = changes.name === undefined ? room.name : tidyName(changes.name);
  await work.db.updateTable('rooms').set({ name, ownerId }).where('id', '=', id).execute();
  markStale(work, room.memberIds, 'rooms');
  await aboutRoom.notify(work, [ownerId], { kind: 'room_handed_over', refId: id });
}
