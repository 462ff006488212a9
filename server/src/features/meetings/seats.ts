import { MAX_PARTICIPANTS, SEAT_RENEWAL_MS } from '@groupware/core/meetings';
import type { Devices, JoinMeeting, PeerSignal } from '@groupware/core/meetings';
import { bit } from '../../platform/database';
import { refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Connection } from '../../platform/sockets/hub';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { roomForUpdate, postLine } from '../chat';
import { loadNames } from '../people';
import { tell } from './live';
import type { SeatRow } from './tables';

const SEAT_LIFE_MS = 3 * SEAT_RENEWAL_MS;

const renewed = ({ now }: Scope, { camera, mic }: Devices) => ({
  camera: bit(camera),
  mic: bit(mic),
  expiresAt: now + SEAT_LIFE_MS,
});

export const seatsIn = ({ db }: Scope, roomId: string) =>
  db.selectFrom('meetingSeats').selectAll().where('roomId', '=', roomId).orderBy('id').execute();

const seatsOfUser = ({ db }: Scope, userId: string) =>
  db.selectFrom('meetingSeats').selectAll().where('userId', '=', userId).execute();

const seatOf = ({ db }: Scope, { id }: Connection) =>
  db
    .selectFrom('meetingSeats')
    .selectAll()
    .where('connectionId', '=', id)
    .executeTakeFirstOrThrow(() => refused('not_in_meeting', 'You are no longer in this meeting.'));

/** A person has one seat: joining on a second device, or in another room, moves them there. */
export async function join(work: Acting<Work>, details: JoinMeeting, connection: Connection) {
  const { clientId, roomId } = details;
  const userId = work.actor.id;
  for (const seat of await seatsOfUser(work, userId)) {
    if (seat.roomId !== roomId || seat.connectionId === connection.id)
      await vacate(work, { id: seat.id });
  }
  const room = await roomForUpdate(work, roomId);
  const lapsed = await dropLapsed(work, roomId);
  const taken = await seatsIn(work, roomId);
  if (taken.filter((seat) => seat.userId !== userId).length >= MAX_PARTICIPANTS) {
    throw refused('meeting_full', `This meeting is full: it holds ${MAX_PARTICIPANTS} people.`);
  }

  const seat = { id: newId(), connectionId: connection.id, ...renewed(work, details) };
  await work.db
    .insertInto('meetingSeats')
    .values({ ...seat, roomId, userId })
    .onConflict((mine) => mine.columns(['roomId', 'userId']).doUpdateSet(seat))
    .execute();
  if (taken.length === 0 && !details.resume) {
    await postLine(work, room, 'meeting', 'started a meeting');
  }
  const { iceServers } = work.platform.settings;
  tell(work, [userId], 'meeting.joined', { clientId, seatId: seat.id, iceServers });
  await announce(work, roomId, lapsed);
  markStale(work, room.memberIds, 'meetings', roomId);
}

export async function updateSeat(work: Acting<Work>, devices: Devices, connection: Connection) {
  const { id, roomId } = await seatOf(work, connection);
  await roomForUpdate(work, roomId);
  await work.db
    .updateTable('meetingSeats')
    .set(renewed(work, devices))
    .where('id', '=', id)
    .execute();
  await announce(work, roomId, await dropLapsed(work, roomId));
}

/** Passes a signal to another seat of the sender's meeting. One that has just gone is skipped. */
export async function relay(work: Acting<Work>, signal: PeerSignal, connection: Connection) {
  const sender = await seatOf(work, connection);
  const receiver = (await seatsIn(work, sender.roomId)).find(({ id }) => id === signal.to);
  if (receiver) tell(work, [receiver.userId], 'meeting.signal', { ...signal, from: sender.id });
}

export async function vacate(work: Work, which: Partial<SeatRow>) {
  const seat = await work.db
    .selectFrom('meetingSeats')
    .selectAll()
    .where((row) => row.and(which))
    .executeTakeFirst();
  if (!seat) return;
  const room = await roomForUpdate({ ...work, actor: { id: seat.userId } }, seat.roomId);
  await work.db.deleteFrom('meetingSeats').where('id', '=', seat.id).execute();
  await announce(work, seat.roomId, [seat]);
  markStale(work, room.memberIds, 'meetings', room.id);
}

export async function vacateRooms(
  work: Work,
  { roomIds, userId }: { roomIds: string[]; userId: string },
) {
  for (const { id, roomId } of await seatsOfUser(work, userId)) {
    if (roomIds.includes(roomId)) await vacate(work, { id });
  }
}

const dropLapsed = ({ db, now }: Work, roomId: string) =>
  db
    .deleteFrom('meetingSeats')
    .where('roomId', '=', roomId)
    .where('expiresAt', '<=', now)
    .returningAll()
    .execute();

/** Tells those in the meeting, and those whose seats have just gone, who is in it now. */
async function announce(work: Work, roomId: string, gone: SeatRow[]) {
  const rows = await seatsIn(work, roomId);
  const userIds = [...new Set([...rows, ...gone].map(({ userId }) => userId))];
  const nameOf = await loadNames(work, userIds);
  const seats = rows.map(({ id, userId, camera, mic }) => ({
    id,
    userId,
    name: nameOf(userId).name,
    camera: camera === 1,
    mic: mic === 1,
  }));
  tell(work, userIds, 'meeting.seats', { roomId, seats });
}
