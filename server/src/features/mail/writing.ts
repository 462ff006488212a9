import type { MailDraftChanges, NewMail } from '@groupware/core/mail';
import { canonical } from '@groupware/core/text';
import { conflict } from '../../platform/errors';
import { requireAsExpected } from '../../platform/expected';
import { newId } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { activeUsers } from '../people';
import { changeCopy } from './mailbox';
import { aboutMail } from './notifications';
import { sendOutside } from './outside';
import { getMail, mailFiles } from './reading';
import type { MailCopyRow } from './tables';

/** Saves a new draft, or replaces the one with `draftId`. */
export async function saveDraft(work: Acting<Work>, draft: MailDraftChanges, draftId?: string) {
  const { db, actor, now } = work;
  const { to = [], cc = [], subject = '', body = '', attachmentIds = [] } = draft;
  const id = draftId ?? newId();
  const content = {
    from: actor.email,
    to: JSON.stringify(to),
    cc: JSON.stringify(cc),
    subject: subject.replace(/\s+/g, ' ').trim(),
    body,
  };
  if (draftId) {
    const { home } = await changeCopy(work, id, { mailId: id });
    if (home !== 'draft') throw conflict('This mail has been sent already.');
    requireAsExpected(await getMail(work, id), draft, 'This draft was changed on another device.');
    await changeCopy(work, id, { folder: 'draft', updatedAt: now });
    await db.updateTable('mails').set(content).where('id', '=', id).execute();
  } else {
    const mail = { ...content, id, senderId: actor.id, pending: '[]', undelivered: '[]' };
    await db.insertInto('mails').values(mail).execute();
    await addCopies(work, id, [actor.id], 'draft');
  }
  return { id, files: await mailFiles.attach(work, id, attachmentIds) };
}

/** Colleagues get it in this transaction, and outside addresses from a job. */
export async function sendMail(work: Acting<Work>, { draftId, ...mail }: NewMail) {
  const { db, actor, now } = work;
  const to = [...new Set(mail.to.map(canonical))];
  const cc = [...new Set(mail.cc?.map(canonical))].filter((address) => !to.includes(address));
  const { id, files } = await saveDraft(work, { ...mail, to, cc }, draftId);

  const colleagues = await activeUsers(db)
    .where('workspaceId', '=', actor.workspaceId)
    .where('email', 'in', [...to, ...cc])
    .execute();
  const inside = new Set(colleagues.map(({ email }) => email));
  const outside = [...to, ...cc].filter((address) => !inside.has(address));
  if (outside.length > 0) await sendOutside(work, id, outside, files);
  await db.updateTable('mails').set({ sentAt: now }).where('id', '=', id).execute();

  const home = inside.has(actor.email) ? 'inbox' : 'sent';
  await changeCopy(work, id, { folder: home, home, outgoing: 1 });
  const recipientIds = colleagues.map((user) => user.id).filter((userId) => userId !== actor.id);
  await addCopies(work, id, recipientIds, 'inbox');
  await aboutMail.notify(work, recipientIds, { kind: 'mail', refId: id });
  return id;
}

async function addCopies(work: Work, mailId: string, userIds: string[], home: MailCopyRow['home']) {
  if (userIds.length === 0) return;
  const copies = userIds.map((userId): MailCopyRow => {
    const read = home === 'inbox' ? 0 : 1;
    return { mailId, userId, folder: home, home, outgoing: 0, read, updatedAt: work.now };
  });
  await work.db.insertInto('mailCopies').values(copies).execute();
  markStale(work, userIds, 'mail');
}
