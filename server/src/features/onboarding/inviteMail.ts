import { DAY } from '@groupware/core/time';
import type { Acting, Work } from '../../platform/work';
import { defineMailQueue } from '../auth';
import { getWorkspace } from '../workspace';
import { linkOf, markInvitesStale } from './listing';
import type { InviteRow } from './tables';

/** It goes by the link, so that a late answer about an earlier one changes nothing. */
export const inviteMail = defineMailQueue<Pick<InviteRow, 'tokenHash'>>('invites.mail', {
  async onProgress(work, { tokenHash }, { state, reason }) {
    const ranOutOfTime = state === 'failed' && reason === null;
    const invite = await work.db
      .updateTable('invites')
      .set({ mailState: state, ...(!ranOutOfTime && { mailFailure: reason }) })
      .where('tokenHash', '=', tokenHash)
      .returning('workspaceId')
      .executeTakeFirst();
    if (invite) await markInvitesStale(work, invite.workspaceId);
  },
});

export async function mailInvites(work: Acting<Work>, rows: InviteRow[]) {
  const { actor } = work;
  const workspace = await getWorkspace(work, actor.workspaceId);
  const mails = rows.map((row) => ({
    id: row.id,
    workspaceId: workspace.id,
    to: row.email,
    expiresAt: row.expiresAt,
    about: { tokenHash: row.tokenHash },
    subject: `Join ${workspace.name} on Groupware`,
    text:
      `${actor.name} has invited you to ${workspace.name} on Groupware.\n` +
      `Open this link within ${(row.expiresAt - work.now) / DAY} days to choose your password.\n\n` +
      `${linkOf(work, row)}\n\n` +
      `Server address: ${work.platform.publicUrl}\nWorkspace code: ${workspace.code}\n`,
  }));
  await inviteMail.add(work, mails);
}

export const cancelInviteMail = (work: Work, rows: Pick<InviteRow, 'id'>[]) =>
  inviteMail.cancel(
    work,
    rows.map(({ id }) => id),
  );
