import type { Withdrawal } from '@groupware/core/chat';
import type { Acting, Work } from '../../platform/work';
import { roomForUpdate } from './access';
import { confirmWithdrawal, publishMessage } from './live';
import { deleteMessage } from './messageChanges';
import { sentBefore } from './posting';

/** Deletes a message that its sender has discarded without knowing whether it arrived. */
export async function withdrawMessage(work: Acting<Work>, { roomId, clientId }: Withdrawal) {
  await roomForUpdate(work, roomId);
  const [stored] = await sentBefore(work.db, { senderId: work.actor.id, clientId });
  if (stored) {
    if (!stored.deleted) await deleteMessage(work, stored.id);
    publishMessage(work, 'message.new', stored, work.actor.id);
  }
  confirmWithdrawal(work, { roomId, clientId });
}
