import type { PageQuery } from '@groupware/core/api';
import type { Invite, NewInvites, SentInvites } from '@groupware/core/onboarding';
import { isStaff } from '@groupware/core/people';
import { canonical } from '@groupware/core/text';
import { DAY, toInstant } from '@groupware/core/time';
import { noChangeTo } from '../../platform/database/updates';
import { mapPage, NEWEST_FIRST, paginate } from '../../platform/database/paging';
import { invalidField, notFound, refused } from '../../platform/errors';
import { isFreshSignIn, requireFreshSignIn } from '../../platform/http/access';
import { hashToken, newId, newToken } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { cancelMail, queueMail } from '../auth';
import { everyUser, requireDepartment, usersWithRole } from '../people';
import { getWorkspace, lockWorkspace } from '../workspace';
import type { InviteRow } from './tables';

const INVITE_DAYS = 7;

const linkOf = ({ platform }: Scope, { sealedToken }: InviteRow) =>
  `${platform.publicUrl}/app/invite?token=${platform.secrets.open(sealedToken)}`;

function toInvite(scope: Acting<Scope>, row: InviteRow): Invite {
  const { id, email, role, departmentId, expiresAt, acceptedAt } = row;
  const status = acceptedAt ? 'accepted' : expiresAt > scope.now ? 'pending' : 'expired';
  // Whoever holds the link can take its role.
  const mayCopy = !isStaff(role) || isFreshSignIn(scope);
  const link = status === 'pending' && mayCopy ? linkOf(scope, row) : null;
  return { id, email, role, departmentId, status, expiresAt: toInstant(expiresAt), link };
}

export async function markInvitesStale(work: Work, workspaceId: string) {
  const admins = await usersWithRole(work, workspaceId, 'admin');
  const ids = admins.map(({ id }) => id);
  markStale(work, ids, 'invites');
}

const ownInvites = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('invites').selectAll().where('workspaceId', '=', actor.workspaceId);

export async function listInvites(scope: Acting<Scope>, page: PageQuery) {
  const rows = await paginate(scope, ownInvites(scope), NEWEST_FIRST, page);
  return mapPage(rows, (row) => toInvite(scope, row));
}

function newLink(work: Acting<Work>, { role }: Pick<InviteRow, 'role'>) {
  // Otherwise an invite would be a way around the check on role changes.
  if (isStaff(role)) requireFreshSignIn(work);
  const token = newToken();
  return {
    tokenHash: hashToken(token),
    sealedToken: work.platform.secrets.seal(token),
    expiresAt: work.now + INVITE_DAYS * DAY,
  };
}

/** Inviting an address again replaces its earlier invite. */
export async function createInvites(work: Acting<Work>, details: NewInvites): Promise<SentInvites> {
  const { workspaceId } = work.actor;
  const { departmentId = null, role = 'employee' } = details;
  const emails = [...new Set(details.emails.map(canonical))];
  await lockWorkspace(work, workspaceId);
  if (departmentId) await requireDepartment(work, departmentId, 'departmentId');
  await refuseKnownAddresses(work, emails);

  const rows = emails.map((email): InviteRow => {
    const invitee = { workspaceId, email, role, departmentId };
    return { ...invitee, ...newLink(work, invitee), id: newId(), acceptedAt: null };
  });
  const replaced = await work.db
    .deleteFrom('invites')
    .where('workspaceId', '=', workspaceId)
    .where('email', 'in', emails)
    .returning('id')
    .execute();
  await cancelMail(work, ...replaced.map(({ id }) => id));
  await work.db.insertInto('invites').values(rows).execute();
  await mailInvites(work, rows);
  const mailed = Boolean(work.platform.senders.mail);
  return { items: rows.map((row) => toInvite(work, row)), mailed };
}

async function refuseKnownAddresses({ db, actor }: Acting<Scope>, emails: string[]) {
  const known = await everyUser(db)
    .select('exitedAt')
    .where('workspaceId', '=', actor.workspaceId)
    .where('email', 'in', emails)
    .executeTakeFirst();
  if (!known) return;
  const reason = known.exitedAt
    ? `belongs to ${known.name}, who has left. Their records keep it, so invite another address.`
    : 'is already in this workspace.';
  throw invalidField('emails', `${known.email} ${reason}`);
}

async function mailInvites(work: Acting<Work>, rows: InviteRow[]) {
  const { actor } = work;
  const workspace = await getWorkspace(work, actor.workspaceId);
  const mails = rows.map((row) => ({
    id: row.id,
    workspaceId: workspace.id,
    to: row.email,
    expiresAt: row.expiresAt,
    subject: `Join ${workspace.name} on Groupware`,
    text:
      `${actor.name} has invited you to ${workspace.name} on Groupware.\n` +
      `Open this link within ${INVITE_DAYS} days to choose your password.\n\n` +
      `${linkOf(work, row)}\n\n` +
      `Server address: ${work.platform.publicUrl}\nWorkspace code: ${workspace.code}\n`,
  }));
  await queueMail(work, ...mails);
  await markInvitesStale(work, workspace.id);
}

async function openInviteForUpdate({ db, actor }: Acting<Work>, id: string) {
  const invite = await db
    .updateTable('invites')
    .set(noChangeTo('acceptedAt'))
    .where((row) => row.and({ id, workspaceId: actor.workspaceId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('invite'));
  if (invite.acceptedAt) throw refused('invite_accepted', 'This invite has been accepted.');
  return invite;
}

export async function resendInvite(work: Acting<Work>, id: string) {
  const invite = await openInviteForUpdate(work, id);
  const link = newLink(work, invite);
  await work.db.updateTable('invites').set(link).where('id', '=', id).execute();
  const renewed = { ...invite, ...link };
  await mailInvites(work, [renewed]);
  return { ...toInvite(work, renewed), mailed: Boolean(work.platform.senders.mail) };
}

export async function revokeInvite(work: Acting<Work>, id: string) {
  const { workspaceId } = await openInviteForUpdate(work, id);
  await work.db.deleteFrom('invites').where('id', '=', id).execute();
  await cancelMail(work, id);
  await markInvitesStale(work, workspaceId);
}
