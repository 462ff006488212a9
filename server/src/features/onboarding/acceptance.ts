import type { InviteAcceptance, InvitePreview } from '@groupware/core/onboarding';
import { refused } from '../../platform/errors';
import { hashToken } from '../../platform/ids';
import type { Scope } from '../../platform/work';
import { commit, hashNewPassword, openAccount } from '../auth';
import type { Visit } from '../auth';
import { createUser } from '../people';
import { getWorkspace, lockWorkspace } from '../workspace';
import { cancelInviteMail } from './inviteMail';
import { markInvitesStale } from './listing';

const inviteUnusable = () =>
  refused('invite_unusable', 'This invite has been used or has expired. Ask for a new one.');

/** Whoever opens the link again may never have seen the workspace's code. */
const alreadyAccepted = (email: string, workspaceCode: string) =>
  refused('invite_unusable', 'This invite has been accepted. Sign in.', { email, workspaceCode });

async function openInvite(scope: Scope, token: string) {
  const invite = await scope.db
    .selectFrom('invites')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', scope.now)
    .executeTakeFirstOrThrow(inviteUnusable);
  const workspace = await getWorkspace(scope, invite.workspaceId);
  if (invite.acceptedAt !== null) throw alreadyAccepted(invite.email, workspace.code);
  return { invite, workspace };
}

export async function previewInvite(scope: Scope, token: string): Promise<InvitePreview> {
  const { invite, workspace } = await openInvite(scope, token);
  const { email, name } = invite;
  return { email, name, companyName: workspace.name, workspaceCode: workspace.code };
}

export async function acceptInvite(scope: Visit<Scope>, details: InviteAcceptance) {
  const { token, name, password } = details;
  const { invite, workspace } = await openInvite(scope, token);
  const owner = { name, email: invite.email, companyName: workspace.name };
  const passwordHash = await hashNewPassword(password, owner);
  return commit(scope, async (work) => {
    // Joining takes turns with whatever changes invites or reporting lines.
    await lockWorkspace(work, workspace.id);
    await openInvite(work, token);
    const accepted = await work.db
      .updateTable('invites')
      .set({ acceptedAt: work.now })
      .where('tokenHash', '=', invite.tokenHash)
      .where('acceptedAt', 'is', null)
      .returning(['workspaceId', 'email', 'role', 'departmentId'])
      .executeTakeFirstOrThrow(inviteUnusable);
    await cancelInviteMail(work, [invite]);
    await markInvitesStale(work, workspace.id);
    const user = await createUser(work, { ...accepted, name, timeZone: workspace.timeZone });
    return openAccount(work, user, passwordHash);
  });
}
