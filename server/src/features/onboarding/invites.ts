import type { PageQuery } from '@groupware/core/api';
import type {
  Invite,
  InviteAcceptance,
  InvitePreview,
  NewInvites,
} from '@groupware/core/onboarding';
import { canonical } from '@groupware/core/text';
import { DAY, toInstant } from '@groupware/core/time';
import { mapPage, NEWEST_FIRST, paginate } from '../../platform/database/paging';
import { invalidField, refused } from '../../platform/errors';
import { hashToken, newId, newToken } from '../../platform/ids';
import { transact } from '../../platform/work';
import type { Acting, Scope, Work } from '../../platform/work';
import { hashNewPassword, openAccount } from '../auth';
import { activeUsers, createUser, requireDepartment } from '../people';
import { getWorkspace } from '../workspace';
import type { InviteRow } from './tables';

const INVITE_MS = 7 * DAY;

const inviteUnusable = () =>
  refused('invite_unusable', 'This invite has been used or has expired. Ask for a new one.');

function toInvite({ now, platform }: Scope, row: InviteRow): Invite {
  const { id, email, role, departmentId, expiresAt, acceptedAt, sealedToken } = row;
  const status = acceptedAt ? 'accepted' : expiresAt > now ? 'pending' : 'expired';
  const link =
    status === 'pending'
      ? `${platform.publicUrl}/app/invite?token=${platform.secrets.open(sealedToken)}`
      : null;
  return { id, email, role, departmentId, status, expiresAt: toInstant(expiresAt), link };
}

export async function listInvites(scope: Acting<Scope>, page: PageQuery) {
  const invites = scope.db
    .selectFrom('invites')
    .selectAll()
    .where('workspaceId', '=', scope.actor.workspaceId);
  return mapPage(await paginate(scope, invites, NEWEST_FIRST, page), (row) => toInvite(scope, row));
}

/** Inviting an address again replaces its earlier invite. */
export async function createInvites(work: Acting<Work>, details: NewInvites) {
  const { db, actor, platform } = work;
  const { departmentId = null, role = 'employee' } = details;
  const emails = [...new Set(details.emails.map(canonical))];
  if (departmentId) await requireDepartment(work, departmentId, 'departmentId');
  const member = await activeUsers(db)
    .where('workspaceId', '=', actor.workspaceId)
    .where('email', 'in', emails)
    .executeTakeFirst();
  if (member) throw invalidField('emails', `${member.email} is already in this workspace.`);

  const rows = emails.map((email): InviteRow => {
    const token = newToken();
    return {
      id: newId(),
      workspaceId: actor.workspaceId,
      email,
      role,
      departmentId,
      tokenHash: hashToken(token),
      sealedToken: platform.secrets.seal(token),
      expiresAt: work.now + INVITE_MS,
      acceptedAt: null,
    };
  });
  await db
    .deleteFrom('invites')
    .where('workspaceId', '=', actor.workspaceId)
    .where('email', 'in', emails)
    .execute();
  await db.insertInto('invites').values(rows).execute();
  return { items: rows.map((row) => toInvite(work, row)) };
}

const findPendingInvite = ({ db, now }: Scope, token: string) =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('acceptedAt', 'is', null)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(inviteUnusable);

export async function previewInvite(scope: Scope, token: string): Promise<InvitePreview> {
  const { email, workspaceId } = await findPendingInvite(scope, token);
  const { name, code } = await getWorkspace(scope, workspaceId);
  return { email, companyName: name, workspaceCode: code };
}

export async function acceptInvite(scope: Scope, { token, name, password }: InviteAcceptance) {
  const { id } = await findPendingInvite(scope, token);
  const passwordHash = await hashNewPassword(password);
  return transact(scope.platform, async (work) => {
    const invite = await work.db
      .updateTable('invites')
      .set({ acceptedAt: work.now })
      .where('id', '=', id)
      .where('acceptedAt', 'is', null)
      .returning(['workspaceId', 'email', 'role', 'departmentId'])
      .executeTakeFirstOrThrow(inviteUnusable);
    const { timeZone } = await getWorkspace(work, invite.workspaceId);
    return openAccount(work, await createUser(work, { ...invite, name, timeZone }), passwordHash);
  });
}
