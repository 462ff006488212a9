import { sql } from 'kysely';
import { prepared } from '../../platform/database/prepared';
import { noChangeTo } from '../../platform/database/updates';
import { notFound } from '../../platform/errors';
import type { Acting, Scope, Work } from '../../platform/work';
import { defineAttachments } from '../files';
import { parseRoom } from './tables';
import type { StoredRoom } from './tables';

/** A room exists for its members, and for nobody else. */
export const myRooms = ({ db, actor }: Acting<Scope>) =>
  db
    .selectFrom('roomMembers')
    .innerJoin('rooms', 'rooms.id', 'roomMembers.roomId')
    .selectAll('rooms')
    .select(['readSeq', 'sentSince', 'alerts'])
    .where('userId', '=', actor.id);

export const findRoom = async (scope: Acting<Scope>, id: string) =>
  parseRoom(
    await myRooms(scope)
      .where('roomId', '=', id)
      .executeTakeFirstOrThrow(() => notFound('room')),
  );

export type MyRoom = Awaited<ReturnType<typeof findRoom>>;

const touchRoom = prepared((db, { id }: { id: string }) =>
  db.updateTable('rooms').set(noChangeTo('lastSeq')).where('id', '=', id).returningAll(),
);

/** Every change to a room or its messages starts here, so they happen one after another. */
export async function roomForUpdate(work: Work & { actor: { id: string } }, id: string) {
  const [row] = await touchRoom(work.db, { id });
  const room: StoredRoom | undefined = row && parseRoom(row);
  if (!room?.memberIds.includes(work.actor.id)) throw notFound('room');
  return room;
}

/** To be narrowed by id. Given many ids, SQLite would read whole rooms but for the `|| ''`. */
export const visibleMessages = ({ db, actor }: Acting<Scope>) =>
  db
    .selectFrom('messages')
    .innerJoin('roomMembers', (join) =>
      join.on('roomMembers.roomId', '=', sql<string>`messages."roomId" || ''`),
    )
    .selectAll('messages')
    .where((message) => message.and({ userId: actor.id, deleted: 0 }));

const visibleMessage = (scope: Acting<Scope>, id: string) =>
  visibleMessages(scope).where('id', '=', id);

/** Undefined unless the message is still there, in a room that the actor is a member of. */
export const roomIdOfMessage = async (scope: Acting<Scope>, id: string) =>
  (await visibleMessage(scope, id).executeTakeFirst())?.roomId;

/** A message that someone wrote, as it stands once its room is held. */
export async function messageForUpdate(work: Acting<Work>, id: string, what = 'message') {
  const find = () =>
    visibleMessage(work, id)
      .where('kind', '=', 'text')
      .executeTakeFirstOrThrow(() => notFound(what));
  const room = await roomForUpdate(work, (await find()).roomId);
  return { room, message: await find() };
}

export const messageFiles = defineAttachments('message', async (scope, id) =>
  Boolean(await roomIdOfMessage(scope, id)),
);
