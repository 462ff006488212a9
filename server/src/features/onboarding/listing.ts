import type { PageQuery } from '@groupware/core/api';
import type { Invite } from '@groupware/core/onboarding';
import { isStaff } from '@groupware/core/people';
import { toInstant } from '@groupware/core/time';
import { NEWEST_FIRST, mapPage, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import { isFreshSignIn, requireFreshSignIn } from '../../platform/http/access';
import { csvHeader, csvRows } from '../../platform/sheets/write';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { loadNames, usersWithRole } from '../people';
import type { InviteRow } from './tables';

export const linkOf = ({ platform }: Scope, { sealedToken }: InviteRow) =>
  `${platform.publicUrl}/app/invite?token=${platform.secrets.open(sealedToken)}`;

const invitesOf = ({ db }: Scope, workspaceId: string) =>
  db.selectFrom('invites').selectAll().where('workspaceId', '=', workspaceId);

/** Those whose link works. */
export const pendingInvites = (scope: Scope, workspaceId: string) =>
  invitesOf(scope, workspaceId).where('acceptedAt', 'is', null).where('expiresAt', '>', scope.now);

/** The expired ones too. */
export const openInvites = (scope: Acting<Scope>) =>
  invitesOf(scope, scope.actor.workspaceId).where('acceptedAt', 'is', null).execute();

/** Loads what these rows refer to, and gives the function that presents one. */
export async function invitePresenter(scope: Acting<Scope>, rows: InviteRow[]) {
  const named = await loadNames(
    scope,
    rows.flatMap(({ issuedById }) => issuedById ?? []),
  );
  return (row: InviteRow): Invite => {
    const { id, email, role, departmentId, expiresAt, acceptedAt, issuedById, mailState } = row;
    const status = acceptedAt ? 'accepted' : expiresAt > scope.now ? 'pending' : 'expired';
    // Whoever holds the link can take its role.
    const mayCopy = !isStaff(role) || isFreshSignIn(scope);
    return {
      id,
      email,
      name: row.name,
      role,
      departmentId,
      status,
      expiresAt: toInstant(expiresAt),
      link: status === 'pending' && mayCopy ? linkOf(scope, row) : null,
      issuedBy: issuedById === null ? null : named(issuedById),
      mail: mailState && { state: mailState, reason: row.mailFailure },
    };
  };
}

export async function listInvites(scope: Acting<Scope>, query: PageQuery) {
  const page = await paginate(
    scope,
    invitesOf(scope, scope.actor.workspaceId),
    NEWEST_FIRST,
    query,
  );
  return mapPage(page, await invitePresenter(scope, page.items));
}

export async function copyInviteLink(scope: Acting<Scope>, id: string) {
  const invite = await pendingInvites(scope, scope.actor.workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('pending invite'));
  if (isStaff(invite.role)) requireFreshSignIn(scope);
  return { link: linkOf(scope, invite) };
}

/** Every link that works, as CSV. */
export async function exportInviteLinks(scope: Acting<Scope>) {
  const rows = await pendingInvites(scope, scope.actor.workspaceId).orderBy('email').execute();
  const lines = rows
    .map(await invitePresenter(scope, rows))
    .map(({ name, email, link, expiresAt }) => [
      name,
      email,
      link ?? 'Copy this one in the app',
      expiresAt,
    ]);
  return csvHeader(['Name', 'E-mail', 'Link', 'Expires']) + csvRows(lines);
}

export async function markInvitesStale(work: Work, workspaceId: string) {
  const admins = await usersWithRole(work, workspaceId, 'admin');
  const ids = admins.map(({ id }) => id);
  markStale(work, ids, 'invites');
}
