import type { LinkPreview, LinkPurpose } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { DAY, MINUTE } from '@groupware/core/time';
import { refused } from '../../../platform/errors';
import { hashToken, newToken } from '../../../platform/ids';
import type { Scope, Work } from '../../../platform/work';
import { getUser } from '../../people';
import { getWorkspace } from '../../workspace';
import { accountForUpdate } from '../accounts';
import { queueMail } from '../messages/queuedMail';

const LIFETIMES_MS = { password: 30 * MINUTE, email: 30 * MINUTE, enroll: DAY };

const linkUnusable = () =>
  refused('link_unusable', 'This link has been used or has expired. Ask for a new one.');

export async function issueLink(
  { db, now, platform }: Work,
  userId: string,
  purpose: LinkPurpose,
  mailedTo: string | null = null,
) {
  const token = newToken();
  const expiresAt = now + LIFETIMES_MS[purpose];
  await db
    .insertInto('accountLinks')
    .values({ tokenHash: hashToken(token), userId, purpose, mailedTo, expiresAt })
    .execute();
  return { link: `${platform.publicUrl}/app/link?token=${token}`, expiresAt };
}

export async function mailLink(
  work: Work,
  { id, workspaceId }: User,
  purpose: LinkPurpose,
  { to, subject, request }: { to: string; subject: string; request: string },
) {
  const { link, expiresAt } = await issueLink(work, id, purpose, to);
  const life = `It works once, for ${LIFETIMES_MS[purpose] / MINUTE} minutes.`;
  const text = `${request}\n${life}\n\n${link}\n\nIf you did not ask for this, ignore it.\n`;
  await queueMail(work, { workspaceId, to, subject, text, expiresAt });
}

/** Reads a live link without using it up. */
export async function openLink(scope: Scope, token: string, purpose?: LinkPurpose) {
  const link = await scope.db
    .selectFrom('accountLinks')
    .selectAll()
    .where((row) => row.and({ tokenHash: hashToken(token), purpose }))
    .where('expiresAt', '>', scope.now)
    .executeTakeFirstOrThrow(linkUnusable);
  return { link, user: await getUser(scope, link.userId) };
}

/** A live link, with its user's account held. Whatever the link allows voids it. */
export async function linkForUpdate(work: Work, token: string, purpose: LinkPurpose) {
  const { user } = await openLink(work, token, purpose);
  const account = await accountForUpdate(work, user.id);
  // Read again: a parallel request may have used it while this one waited.
  return { ...(await openLink(work, token, purpose)), account };
}

export async function voidLinks({ db }: Work, userId: string, ...purposes: LinkPurpose[]) {
  await db
    .deleteFrom('accountLinks')
    .where('userId', '=', userId)
    .where('purpose', 'in', purposes)
    .execute();
}

export async function previewLink(scope: Scope, token: string): Promise<LinkPreview> {
  const { link, user } = await openLink(scope, token);
  const { code } = await getWorkspace(scope, user.workspaceId);
  return { purpose: link.purpose, email: link.mailedTo ?? user.email, workspaceCode: code };
}
