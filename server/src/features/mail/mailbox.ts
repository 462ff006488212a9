import { sql } from 'kysely';
import type { UpdateObject } from 'kysely';
import { bit } from '../../platform/database';
import type { Tables } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { notFound, refused } from '../../platform/errors';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { markSubjectRead } from '../notifications';
import { mailFiles } from './reading';
import { addressesIn } from './tables';

/** Changes and holds the caller's copy of a mail. */
export function changeCopy(
  work: Acting<Work>,
  mailId: string,
  changes: UpdateObject<Tables, 'mailCopies'>,
) {
  markStale(work, [work.actor.id], 'mail');
  return work.db
    .updateTable('mailCopies')
    .set(changes)
    .where((copy) => copy.and({ mailId, userId: work.actor.id }))
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('mail'));
}

export async function markRead(work: Acting<Work>, id: string, read: boolean) {
  if (read) await markSubjectRead(work, id);
  return changeCopy(work, id, { read: bit(read) });
}

export const trashMail = (work: Acting<Work>, id: string) =>
  changeCopy(work, id, { folder: 'trash' });

export const restoreMail = (work: Acting<Work>, id: string) =>
  changeCopy(work, id, { folder: sql.ref('home') });

export async function eraseCopy(work: Acting<Work>, mailId: string) {
  const { folder, userId } = await changeCopy(work, mailId, { mailId });
  if (folder !== 'trash') throw refused('not_in_trash', 'Move this mail to the trash first.');
  await work.db
    .deleteFrom('mailCopies')
    .where((copy) => copy.and({ mailId, userId }))
    .execute();
  markStale(work, [userId], 'notifications');
  await eraseIfUnheld(work, mailId);
}

/** Removes a mail once nobody holds a copy and it has nowhere left to go. */
export async function eraseIfUnheld(work: Work, id: string) {
  const { db } = work;
  // Held, so that of two people who erase at once, the second sees that no copy is left.
  const mail = await db
    .updateTable('mails')
    .set(noChangeTo('subject'))
    .where('id', '=', id)
    .returning('pending')
    .executeTakeFirstOrThrow();
  const copies = db.selectFrom('mailCopies').select('userId').where('mailId', '=', id).limit(1);
  if (addressesIn(mail.pending).length > 0 || (await copies.executeTakeFirst())) return;
  await mailFiles.detach(work, [id]);
  await db.deleteFrom('mails').where('id', '=', id).execute();
}
