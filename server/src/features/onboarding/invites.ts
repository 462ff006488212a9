import { readAddresses } from '@groupware/core/addresses';
import type { NewInvites, SentInvites } from '@groupware/core/onboarding';
import { isStaff } from '@groupware/core/people';
import { canonical } from '@groupware/core/text';
import { DAY } from '@groupware/core/time';
import { noChangeTo, updateEach } from '../../platform/database/updates';
import { forbidden, invalidField, notFound, refused } from '../../platform/errors';
import { defineEvent } from '../../platform/events';
import { requireFreshSignIn } from '../../platform/http/access';
import { hashToken, newId, newToken } from '../../platform/ids';
import type { Acting, Scope, Work } from '../../platform/work';
import { hasSender, logChanges } from '../auth';
import { everyUser, isAdmin, requireDepartment } from '../people';
import { lockWorkspace } from '../workspace';
import { cancelInviteMail, mailInvites } from './inviteMail';
import { invitePresenter, markInvitesStale, pendingInvites } from './listing';
import type { InviteRow } from './tables';

const INVITE_MS = 7 * DAY;

type Invitee = Pick<InviteRow, 'email' | 'name' | 'role' | 'departmentId'>;

export const inviteRevoked =
  defineEvent<Pick<InviteRow, 'workspaceId' | 'email'>>('invite.revoked');

/** An exit or a demotion takes the same lock, so no invite slips in behind one. */
export async function lockAsAdmin(work: Acting<Work>) {
  await lockWorkspace(work, work.actor.workspaceId);
  if (!(await isAdmin(work, work.actor.id))) throw forbidden();
}

function newLink(work: Acting<Work>, { role }: Pick<InviteRow, 'role'>) {
  // Otherwise an invite would be a way around the check on role changes.
  if (isStaff(role)) requireFreshSignIn(work);
  const token = newToken();
  return {
    tokenHash: hashToken(token),
    sealedToken: work.platform.secrets.seal(token),
    expiresAt: work.now + INVITE_MS,
    issuedById: work.actor.id,
    mailState: hasSender(work, 'email') ? ('waiting' as const) : null,
    mailFailure: null,
  };
}

async function putOnRecord(
  work: Acting<Work>,
  kind: 'invite_issued' | 'invite_revoked',
  rows: InviteRow[],
) {
  const { workspaceId } = work.actor;
  const details = rows.map(({ email, role }) => ({ email, role }));
  await logChanges(work, { workspaceId }, kind, details);
  await markInvitesStale(work, workspaceId);
}

/** Mails and logs links that have just been stored, and gives the function that presents one. */
async function announce(work: Acting<Work>, rows: InviteRow[]) {
  await mailInvites(work, rows);
  await putOnRecord(work, 'invite_issued', rows);
  return invitePresenter(work, rows);
}

/** Inviting an address again replaces its earlier invite. */
export async function createInvites(work: Acting<Work>, details: NewInvites): Promise<SentInvites> {
  const { departmentId = null, role = 'employee' } = details;
  const emails = [...new Set(details.emails.flatMap(readAddresses).map(canonical))];
  await lockAsAdmin(work);
  if (departmentId) await requireDepartment(work, departmentId, 'departmentId');
  await refuseKnownAddresses(work, emails);
  if (details.keepPending) await refusePendingAddresses(work, emails);

  const invitees = emails.map((email) => ({ email, role, departmentId, name: null }));
  return { items: await issueInvites(work, invitees), mailed: hasSender(work, 'email') };
}

/** For a few hundred checked addresses at most, under the workspace's lock. */
export async function issueInvites(work: Acting<Work>, invitees: Invitee[]) {
  if (invitees.length === 0) return [];
  const { workspaceId } = work.actor;
  const replaced = await work.db
    .deleteFrom('invites')
    .where('workspaceId', '=', workspaceId)
    .where(
      'email',
      'in',
      invitees.map(({ email }) => email),
    )
    .returning(['id', 'email', 'name', 'acceptedAt'])
    .execute();
  await cancelInviteMail(work, replaced);
  const rows = invitees.map((invitee): InviteRow => {
    const earlier = replaced.find(
      ({ email, acceptedAt }) => email === invitee.email && !acceptedAt,
    );
    const name = invitee.name ?? earlier?.name ?? null;
    return {
      ...invitee,
      ...newLink(work, invitee),
      workspaceId,
      name,
      id: newId(),
      acceptedAt: null,
    };
  });
  await work.db.insertInto('invites').values(rows).execute();
  return rows.map(await announce(work, rows));
}

/** Changes what open invites say of their people, and leaves their links alone. */
export async function describeInvitees(
  work: Acting<Work>,
  rows: Pick<InviteRow, 'id' | 'name' | 'departmentId'>[],
) {
  await updateEach(work.db, 'invites', rows);
  await markInvitesStale(work, work.actor.workspaceId);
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

async function refusePendingAddresses(scope: Acting<Scope>, emails: string[]) {
  const [first, ...others] = await pendingInvites(scope, scope.actor.workspaceId)
    .where('email', 'in', emails)
    .orderBy('email')
    .execute();
  if (!first) return;
  const message =
    others.length === 0
      ? `${first.email} is already invited. A new invite stops the earlier link from working.`
      : `${first.email} and ${others.length} more are already invited. New invites stop their earlier links from working.`;
  throw refused('invite_pending', message);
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
  await lockAsAdmin(work);
  const invite = await openInviteForUpdate(work, id);
  // Someone may have moved to its address while it was expired.
  await refuseKnownAddresses(work, [invite.email]);
  const link = newLink(work, invite);
  await work.db.updateTable('invites').set(link).where('id', '=', id).execute();
  const renewed = { ...invite, ...link };
  const present = await announce(work, [renewed]);
  return { ...present(renewed), mailed: hasSender(work, 'email') };
}

export async function revokeInvite(work: Acting<Work>, id: string) {
  await lockAsAdmin(work);
  const invite = await openInviteForUpdate(work, id);
  await work.db.deleteFrom('invites').where('id', '=', id).execute();
  await cancelInviteMail(work, [invite]);
  await putOnRecord(work, 'invite_revoked', [invite]);
  await work.emit(inviteRevoked, invite);
}
