import type { LinkPreview, LinkPurpose } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { DAY, MINUTE } from '@groupware/core/time';
import { refused } from '../../../platform/errors';
import { hashToken, newToken } from '../../../platform/ids';
import type { Actor, Scope, Work } from '../../../platform/work';
import { getUser, isAdmin } from '../../people';
import { getWorkspace } from '../../workspace';
import { accountForUpdate } from '../accounts';
import { hasOnlyEmailCodes } from '../factors/availability';
import { linkMail } from './linkMail';

const LIFETIMES_MS = { password: 30 * MINUTE, email: 30 * MINUTE, enroll: DAY };

const linkUnusable = () =>
  refused('link_unusable', 'This link has been used or has expired. Ask for a new one.');

export async function issueLink(
  { db, now, platform, actor }: Work & { actor?: Actor },
  userId: string,
  purpose: LinkPurpose,
  mailedTo: string | null = null,
) {
  const token = newToken();
  const tokenHash = hashToken(token);
  const expiresAt = now + LIFETIMES_MS[purpose];
  const issuedById = mailedTo === null ? actor?.id : null;
  await db
    .insertInto('accountLinks')
    .values({ tokenHash, userId, purpose, mailedTo, issuedById, expiresAt })
    .execute();
  return { link: `${platform.publicUrl}/app/link?token=${token}`, tokenHash, expiresAt };
}

export async function mailLink(
  work: Work,
  { id, workspaceId }: User,
  purpose: LinkPurpose,
  { to, subject, request }: { to: string; subject: string; request: string },
) {
  const { link, tokenHash, expiresAt } = await issueLink(work, id, purpose, to);
  const life = `It works once, for ${LIFETIMES_MS[purpose] / MINUTE} minutes.`;
  const text = `${request}\n${life}\n\n${link}\n\nIf you did not ask for this, ignore it.\n`;
  const about = { userId: id, purpose, to };
  await linkMail.add(work, [{ id: tokenHash, workspaceId, to, subject, text, expiresAt, about }]);
}

/** Reads a live link without using it up. */
export async function openLink(scope: Scope, token: string, purpose?: LinkPurpose) {
  const link = await scope.db
    .selectFrom('accountLinks')
    .selectAll()
    .where((row) => row.and({ tokenHash: hashToken(token), purpose }))
    .where('expiresAt', '>', scope.now)
    .executeTakeFirstOrThrow(linkUnusable);
  // An admin's links end with their role, but one may have been on its way at that moment.
  if (link.issuedById && !(await isAdmin(scope, link.issuedById))) throw linkUnusable();
  return { link, user: await getUser(scope, link.userId) };
}

/** A live link, with its user's account held. Whatever the link allows voids it. */
export async function linkForUpdate(work: Work, token: string, purpose: LinkPurpose) {
  const { user } = await openLink(work, token, purpose);
  const account = await accountForUpdate(work, user.id);
  // Read again: a parallel request may have used it while this one waited.
  return { ...(await openLink(work, token, purpose)), account };
}

export async function voidLinks(work: Work, userId: string, ...purposes: LinkPurpose[]) {
  const voided = await work.db
    .deleteFrom('accountLinks')
    .where('userId', '=', userId)
    .where('purpose', 'in', purposes)
    .returning('tokenHash')
    .execute();
  await linkMail.cancel(
    work,
    voided.map(({ tokenHash }) => tokenHash),
  );
}

/** Ends the links that an admin handed out, and gives the ids of those whom they were for. */
export async function voidLinksIssuedBy({ db, now }: Work, adminId: string) {
  const voided = await db
    .deleteFrom('accountLinks')
    .where('issuedById', '=', adminId)
    .where('expiresAt', '>', now)
    .returning('userId')
    .execute();
  return voided.map(({ userId }) => userId);
}

export async function previewLink(scope: Scope, token: string): Promise<LinkPreview> {
  const { link, user } = await openLink(scope, token);
  const { code } = await getWorkspace(scope, user.workspaceId);
  const isMailedReset = link.purpose === 'password' && link.mailedTo !== null;
  return {
    purpose: link.purpose,
    email: link.mailedTo ?? user.email,
    workspaceCode: code,
    needsRecoveryCode: isMailedReset && (await hasOnlyEmailCodes(scope, user)),
  };
}
