import { MAX_ROOM_MEMBERS } from '@groupware/core/chat';
import { inBatches } from '../../platform/database';
import { invalidField, refused } from '../../platform/errors';
import { defineEvent } from '../../platform/events';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { requireColleagues, userExited } from '../people';
import { holdRoom } from './access';
import { postLine } from './posting';
import type { StoredRoom } from './tables';

const NAMES_IN_LINE = 5;

export const roomLeft = defineEvent<{ roomId: string; userId: string }>('room.left');

export function requireGroup({ type }: StoredRoom, refusal: string) {
  if (type === 'direct') throw refused('direct_room', refusal);
}

/** Newcomers can read what came before them, and none of it is unread. */
export async function admit(work: Work, room: StoredRoom, userIds: string[]) {
  const memberIds = [...room.memberIds, ...userIds];
  if (memberIds.length > MAX_ROOM_MEMBERS) {
    throw invalidField('memberIds', `A room holds at most ${MAX_ROOM_MEMBERS} people.`);
  }
  const position = { roomId: room.id, readSeq: room.lastSeq, sentSince: 0 };
  for (const batch of inBatches(userIds)) {
    const rows = batch.map((userId) => ({ ...position, userId }));
    await work.db.insertInto('roomMembers').values(rows).execute();
  }
  return saveMembers(work, room, memberIds);
}

export async function addMembers(work: Acting<Work>, roomId: string, userIds: string[]) {
  const room = await holdRoom(work, roomId);
  requireGroup(room, 'A direct room has two members. Start a new room for more.');
  const people = await requireColleagues(work, userIds, 'memberIds');
  const newcomers = people.filter(({ id }) => !room.memberIds.includes(id));
  if (newcomers.length === 0) return;
  const grown = await admit(
    work,
    room,
    newcomers.map(({ id }) => id),
  );
  const names = newcomers.map(({ name }) => name);
  const who = names.length > NAMES_IN_LINE ? `${names.length} people` : names.join(', ');
  await postLine(work, grown, 'added', `added ${who}`);
}

export async function leaveRoom(work: Acting<Work>, id: string, quiet = false) {
  const room = await holdRoom(work, id);
  if (room.type === 'direct') return hideUpTo(work, id, room.lastSeq);
  const rest = await remove(work, room, work.actor.id);
  if (!quiet) await postLine(work, rest, 'left', 'left the room');
}

/** Keeps a direct room out of the actor's list until a message follows `seq`; null shows it. */
export async function hideUpTo(work: Acting<Work>, roomId: string, seq: number | null) {
  await work.db
    .updateTable('roomMembers')
    .set({ hiddenUpTo: seq })
    .where((member) => member.and({ roomId, userId: work.actor.id }))
    .execute();
  markStale(work, [work.actor.id], 'rooms');
}

/** Groups are left quietly. A direct room stays readable for the other person, and is closed. */
export const leaveRoomsOnExit = userExited.on(async (work, { user }) => {
  const memberships = await work.db
    .selectFrom('roomMembers')
    .select('roomId')
    .where('userId', '=', user.id)
    .orderBy('roomId')
    .execute();
  for (const { roomId } of memberships) {
    const room = await holdRoom({ ...work, actor: user }, roomId);
    await (room.type === 'direct'
      ? work.db.updateTable('rooms').set({ closed: 1 }).where('id', '=', roomId).execute()
      : remove(work, room, user.id));
  }
});

async function remove(work: Work, room: StoredRoom, userId: string) {
  await work.db
    .deleteFrom('roomMembers')
    .where((member) => member.and({ roomId: room.id, userId }))
    .execute();
  await work.emit(roomLeft, { roomId: room.id, userId });
  return saveMembers(
    work,
    room,
    room.memberIds.filter((id) => id !== userId),
  );
}

/** A room whose owner is gone passes to its longest-standing member. */
async function saveMembers(work: Work, room: StoredRoom, memberIds: string[]): Promise<StoredRoom> {
  const ownerId = memberIds.includes(room.ownerId) ? room.ownerId : (memberIds[0] ?? room.ownerId);
  await work.db
    .updateTable('rooms')
    .set({ ownerId, memberIds: JSON.stringify(memberIds) })
    .where('id', '=', room.id)
    .execute();
  markStale(work, [...room.memberIds, ...memberIds], 'rooms');
  return { ...room, ownerId, memberIds };
}
