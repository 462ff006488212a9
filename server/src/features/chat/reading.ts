import type { ReadMark } from '@groupware/core/chat';
import { expressionBuilder } from 'kysely';
import { notFound } from '../../platform/errors';
import type { Acting, Work } from '../../platform/work';
import { markSubjectRead } from '../notifications';
import { roomForUpdate } from './access';
import { publishReceipt } from './live';

/** Moves the actor's read position forward, and never back. */
export async function markRead(work: Acting<Work>, { roomId, ...mark }: ReadMark) {
  const { db, actor } = work;
  const room = await roomForUpdate(work, roomId);
  const messageId = mark.messageId ?? room.lastMessageId;
  if (messageId === null) return;
  const inRoom = db.selectFrom('messages').where('roomId', '=', roomId);
  const { seq } = await inRoom
    .select('seq')
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(() => notFound('message'));
  await markSubjectRead(work, (refId) =>
    expressionBuilder().exists(inRoom.select('id').where('id', '=', refId).where('seq', '<=', seq)),
  );

  const sentSince = inRoom
    .select(({ fn }) =>
      fn.countAll<number>().filterWhere('senderId', '=', actor.id).as('ownMessages'),
    )
    .where('seq', '>', seq);
  const moved = await db
    .updateTable('roomMembers')
    .set({ readSeq: seq, sentSince })
    .where((member) => member.and({ roomId, userId: actor.id }))
    .where('readSeq', '<', seq)
    .returning('userId')
    .executeTakeFirst();
  if (moved) publishReceipt(work, room, { ...moved, roomId, messageId, seq });
}
