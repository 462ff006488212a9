import { STAFF_ROLES } from '@groupware/core/people';
import { invalidField } from '../../platform/errors';
import { addressClaimed, adminRemoved, tellRoles } from '../auth';
import { cancelInviteMail } from './inviteMail';
import { markInvitesStale, pendingInvites } from './listing';

/**
 * Ends the invites that a former admin issued, or may have; and every one as HR or admin, since
 * any admin can copy those. They show as expired, and can be resent.
 */
const endInvitesKnownTo = adminRemoved.on(async (work, { user }) => {
  const known = pendingInvites(work, user.workspaceId)
    .clearSelect()
    .select('id')
    .where((invite) =>
      invite.or([
        invite('issuedById', '=', user.id),
        invite('issuedById', 'is', null),
        invite('role', 'in', STAFF_ROLES),
      ]),
    );
  const ended = await work.db
    .updateTable('invites')
    // No token hashes to an id, so an acceptance that is under way finds nothing either.
    .set(({ ref }) => ({ tokenHash: ref('id'), expiresAt: work.now, mailState: null }))
    .where('id', 'in', known)
    .returning('id')
    .execute();
  if (ended.length === 0) return;
  await cancelInviteMail(work, ended);
  await markInvitesStale(work, user.workspaceId);
  await tellRoles(work, ['admin'], user, {
    kind: 'invites_ended',
    title: ended.length === 1 ? '1 invite has ended' : `${ended.length} invites have ended`,
    body: `${user.name} is no longer an admin, and may know their links. Resend those that you still want.`,
    link: '/invites',
  });
});

const keepInvitedAddress = addressClaimed.on(async (work, { workspaceId, email }) => {
  if (await pendingInvites(work, workspaceId).where('email', '=', email).executeTakeFirst()) {
    throw invalidField('email', 'Someone has been invited with this address. Ask an admin.');
  }
});

export const listeners = [endInvitesKnownTo, keepInvitedAddress];
