import type { MailMessage, MailQuery } from '@groupware/core/mail';
import { toInstant, toInstantOrNull } from '@groupware/core/time';
import { mapPage, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { defineAttachments } from '../files';
import { loadNames } from '../people';
import { loadColleagues } from './recipients';
import { addressesIn, problemsOf } from './tables';
import type { MailCopyRow, MailRow } from './tables';

const ownCopies = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('mailCopies').where('userId', '=', actor.id);

export const ownMail = (scope: Acting<Scope>) =>
  ownCopies(scope).innerJoin('mails', 'mails.id', 'mailCopies.mailId').selectAll();

/** A mail exists for those who hold a copy, and for nobody else. */
export async function canSeeMail(scope: Acting<Scope>, id: string) {
  const copy = ownCopies(scope).select('mailId').where('mailId', '=', id);
  return (await copy.executeTakeFirst()) !== undefined;
}

export const mailFiles = defineAttachments('mail', canSeeMail);

export async function getMail(scope: Acting<Scope>, id: string) {
  const row = await ownMail(scope)
    .where('mailId', '=', id)
    .executeTakeFirstOrThrow(() => notFound('mail'));
  return (await presenter(scope, [row]))(row);
}

export async function listMail(scope: Acting<Scope>, { folder = 'inbox', ...query }: MailQuery) {
  const mail =
    folder === 'sent'
      ? ownMail(scope).where('outgoing', '=', 1).where('folder', '!=', 'trash')
      : ownMail(scope).where('folder', '=', folder);
  const page = await paginate(
    scope,
    mail,
    { by: ['updatedAt', 'mailId'], direction: 'desc' },
    query,
  );
  const present = await presenter(scope, page.items);
  return mapPage(page, (row) => present({ ...row, folder }));
}

export const countUnread = (scope: Acting<Scope>) =>
  ownCopies(scope)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((copy) => copy.and({ folder: 'inbox', read: 0 }))
    .executeTakeFirstOrThrow();

async function presenter(scope: Acting<Scope>, rows: MailRow[]) {
  const nameOf = await loadNames(
    scope,
    rows.map(({ senderId }) => senderId),
  );
  const filesOf = await mailFiles.load(
    scope,
    rows.map(({ id }) => id),
  );
  const colleaguesOn = await loadColleagues(scope, rows);
  return (row: MailRow & MailCopyRow): MailMessage => ({
    id: row.id,
    folder: row.folder,
    from: row.from,
    fromName: nameOf(row.senderId).name,
    to: addressesIn(row.to),
    cc: addressesIn(row.cc),
    colleagues: colleaguesOn(row),
    subject: row.subject,
    body: row.body,
    attachmentIds: filesOf(row.id).map(({ id }) => id),
    attachments: filesOf(row.id),
    read: row.read === 1,
    sentAt: toInstantOrNull(row.sentAt),
    updatedAt: toInstant(row.updatedAt),
    pending: row.outgoing ? addressesIn(row.pending) : [],
    undelivered: row.outgoing ? addressesIn(row.undelivered) : [],
    unconfirmed: row.outgoing ? addressesIn(row.unconfirmed) : [],
    problems: row.outgoing ? problemsOf(row) : [],
  });
}
