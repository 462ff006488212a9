import type { StoredFile } from '@groupware/core/files';
import type { MailDraftChanges, NewMail } from '@groupware/core/mail';
import { noChangeTo } from '../../platform/database/updates';
import { conflict, refused } from '../../platform/errors';
import { requireAsExpected } from '../../platform/expected';
import { newId } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { markSubjectRead } from '../notifications';
import { changeCopy } from './mailbox';
import { aboutMail } from './notifications';
import { sendOutside } from './outside';
import { getMail, mailFiles } from './reading';
import { addressOf, resolveRecipients } from './recipients';
import type { Recipient } from './recipients';
import { searchTextOf } from './tables';
import type { MailCopyRow } from './tables';

const NOTHING_MISSED = { undelivered: '[]', unconfirmed: '[]', problems: '[]' };

/** Saves a new draft, or replaces the one with `draftId`. */
export async function saveDraft(work: Acting<Work>, draft: MailDraftChanges, draftId?: string) {
  const { db, actor, now } = work;
  const { to = [], cc = [], subject = '', body = '', attachmentIds = [] } = draft;
  const id = draftId ?? newId();
  const written = {
    from: actor.email,
    to: JSON.stringify(to),
    cc: JSON.stringify(cc),
    subject: subject.replace(/\s+/g, ' ').trim(),
    body,
  };
  const content = { ...written, searchText: searchTextOf(written) };
  if (draftId) {
    const { home } = await changeCopy(work, id, { mailId: id });
    if (home !== 'draft') throw conflict('This mail has been sent already.');
    requireAsExpected(await getMail(work, id), draft, 'This draft was changed on another device.');
    await changeCopy(work, id, { folder: 'draft', updatedAt: now });
    await db.updateTable('mails').set(content).where('id', '=', id).execute();
  } else {
    const mail = {
      ...content,
      ...NOTHING_MISSED,
      id,
      senderId: actor.id,
      pending: '[]',
      holderIds: '[]',
    };
    await db.insertInto('mails').values(mail).execute();
    await addCopies(work, id, [actor.id], 'draft');
  }
  return { id, files: await mailFiles.replace(work, id, attachmentIds) };
}

export async function sendMail(work: Acting<Work>, { draftId, ...mail }: NewMail) {
  const { db, actor, now } = work;
  const { to, cc } = await resolveRecipients(work, { to: mail.to, cc: mail.cc ?? [] });
  const addressed = { ...mail, to: to.map(addressOf), cc: cc.map(addressOf) };
  const { id, files } = await saveDraft(work, addressed, draftId);

  const recipients = [...to, ...cc];
  const holderIds = JSON.stringify(
    recipients.flatMap(({ address, userId }) => (userId ? [[address, userId]] : [])),
  );
  await db.updateTable('mails').set({ sentAt: now, holderIds }).where('id', '=', id).execute();
  const home = recipients.some(({ userId }) => userId === actor.id) ? 'inbox' : 'sent';
  await changeCopy(work, id, { folder: home, home, outgoing: 1 });
  await deliver(work, id, recipients, files);
  return id;
}

/** Only to the addresses that it may have missed. Any of them may have become a colleague's. */
export async function sendAgain(work: Acting<Work>, id: string) {
  await changeCopy(work, id, { mailId: id });
  const row = work.db.updateTable('mails').where('id', '=', id);
  await row.set(noChangeTo('subject')).execute();
  const { pending, undelivered, unconfirmed, attachments } = await getMail(work, id);
  const missed = [...undelivered, ...unconfirmed];
  if (missed.length === 0) return id;
  if (pending.length > 0) {
    throw refused('still_sending', `Wait until it has been tried for ${pending.join(', ')}.`);
  }
  await row.set(NOTHING_MISSED).execute();
  await deliver(work, id, (await resolveRecipients(work, { to: missed, cc: [] })).to, attachments);
  await markSubjectRead(work, id);
  return id;
}

/** Colleagues get it in this transaction, and outside addresses from a job. */
async function deliver(work: Acting<Work>, id: string, to: Recipient[], files: StoredFile[]) {
  const outside = to.filter(({ userId }) => !userId).map(addressOf);
  if (outside.length > 0) await sendOutside(work, id, outside, files);
  const others = to.flatMap(({ userId }) => (userId && userId !== work.actor.id ? userId : []));
  await addCopies(work, id, others, 'inbox');
  await aboutMail.notify(work, others, { kind: 'mail', refId: id });
}

async function addCopies(work: Work, mailId: string, userIds: string[], home: MailCopyRow['home']) {
  if (userIds.length === 0) return;
  const copies = userIds.map((userId): MailCopyRow => {
    const read = home === 'inbox' ? 0 : 1;
    return { mailId, userId, folder: home, home, outgoing: 0, read, updatedAt: work.now };
  });
  await work.db
    .insertInto('mailCopies')
    .values(copies)
    .onConflict((held) => held.doNothing())
    .execute();
  markStale(work, userIds, 'mail');
}
