import { MAX_ROOM_MEMBERS } from '@groupware/core/chat';
import { sql } from 'kysely';
import { inBatches } from '../../platform/database';
import type { Bit } from '../../platform/database';
import { noChangeTo, updateEach } from '../../platform/database/updates';
import { forbidden, invalidField, notFound, refused } from '../../platform/errors';
import { defineEvent } from '../../platform/events';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { getUser, requireColleagues, userExited, userReturned } from '../people';
import { roomForUpdate } from './access';
import { aboutRoom } from './notifications';
import { postLine } from './posting';
import { parseRoom } from './tables';
import type { StoredRoom } from './tables';

const NAMES_IN_LINE = 5;

export const roomJoined = defineEvent<{ roomId: string; userIds: string[] }>('room.joined');

export const roomsLeft = defineEvent<{ roomIds: string[]; userId: string; removerId?: string }>(
  'rooms.left',
);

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
  await saveMembers(work, [{ ...room, memberIds }]);
  await work.emit(roomJoined, { roomId: room.id, userIds });
}

export async function addMembers(work: Acting<Work>, roomId: string, userIds: string[]) {
  const room = await roomForUpdate(work, roomId);
  requireGroup(room, 'A direct room has two members. Start a new room for more.');
  const people = await requireColleagues(work, userIds, 'memberIds');
  const newcomers = people.filter(({ id }) => !room.memberIds.includes(id));
  if (newcomers.length === 0) return;
  await admit(
    work,
    room,
    newcomers.map(({ id }) => id),
  );
  const names = newcomers.map(({ name }) => name);
  const who = names.length > NAMES_IN_LINE ? `${names.length} people` : names.join(', ');
  await postLine(work, room, 'added', `added ${who}`);
}

export async function leaveRoom(work: Acting<Work>, id: string, quiet = false) {
  const room = await roomForUpdate(work, id);
  if (room.type === 'direct') return hideUpTo(work, id, room.lastSeq);
  await remove(work, [room], work.actor.id);
  if (!quiet) await postLine(work, room, 'left', 'left the room');
}

export async function removeMember(work: Acting<Work>, roomId: string, userId: string) {
  const room = await roomForUpdate(work, roomId);
  requireGroup(room, 'Nobody can be removed from a direct room.');
  if (room.ownerId !== work.actor.id) throw forbidden('Only the room’s owner can remove a member.');
  if (userId === room.ownerId) throw refused('owner', 'Leave the room instead.');
  if (!room.memberIds.includes(userId)) throw notFound('member');
  await remove(work, [room], userId, work.actor.id);
  await postLine(work, room, 'removed', `removed ${(await getUser(work, userId)).name}`);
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

const roomsOf = ({ db }: Work, userId: string, type: StoredRoom['type']) =>
  db
    .updateTable('rooms')
    .where('id', 'in', db.selectFrom('roomMembers').select('roomId').where('userId', '=', userId))
    .where('type', '=', type)
    .returningAll();

/** A direct room stays readable, and takes no messages while either of its two is gone. */
async function settleDirectRooms(work: Work, userId: string) {
  const rooms = await roomsOf(work, userId, 'direct')
    .set(({ selectFrom }) => ({
      closed: selectFrom('roomMembers')
        .innerJoin('users', 'users.id', 'roomMembers.userId')
        .select(sql<Bit>`max(case when "exitedAt" is null then 0 else 1 end)`.as('anyGone'))
        .whereRef('roomId', '=', 'rooms.id'),
    }))
    .execute();
  markStale(
    work,
    rooms.flatMap((room) => parseRoom(room).memberIds),
    'rooms',
  );
}

export const followStaffChanges = [
  userExited.on(async (work, { user }) => {
    await settleDirectRooms(work, user.id);
    const groups = await roomsOf(work, user.id, 'group').set(noChangeTo('lastSeq')).execute();
    await remove(work, groups.map(parseRoom), user.id);
  }),
  userReturned.on((work, { user }) => settleDirectRooms(work, user.id)),
];

async function remove(work: Work, rooms: StoredRoom[], userId: string, removerId?: string) {
  const roomIds = rooms.map(({ id }) => id);
  for (const ids of inBatches(roomIds)) {
    await work.db
      .deleteFrom('roomMembers')
      .where('userId', '=', userId)
      .where('roomId', 'in', ids)
      .execute();
  }
  await work.emit(roomsLeft, { roomIds, userId, removerId });
  await saveMembers(
    work,
    rooms.map((room) => ({ ...room, memberIds: room.memberIds.filter((id) => id !== userId) })),
  );
  markStale(work, [userId], 'rooms');
  markStale(work, [userId], 'notifications');
}

/** A room whose owner is gone passes to its longest-standing member. */
async function saveMembers(work: Work, rooms: StoredRoom[]) {
  const rows = rooms.map(({ id, ownerId, memberIds }) => ({
    id,
    ownerId: memberIds.includes(ownerId) ? ownerId : (memberIds[0] ?? ownerId),
    memberIds: JSON.stringify(memberIds),
  }));
  await updateEach(work.db, 'rooms', rows);
  // Even whoever recorded the owner's exit did not ask for this.
  await aboutRoom.notifyEach(
    { ...work, actor: undefined },
    rows
      .filter(({ ownerId }, index) => ownerId !== rooms[index]?.ownerId)
      .map(({ id, ownerId }) => ({
        kind: 'room_handed_over',
        refId: id,
        userId: ownerId,
        inherited: true,
      })),
  );
  markStale(
    work,
    rooms.flatMap(({ memberIds }) => memberIds),
    'rooms',
  );
}
