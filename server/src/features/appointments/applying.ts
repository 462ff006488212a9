import type { User } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import type { Workspace } from '@groupware/core/workspace';
import { momentOf } from '../../platform/clock';
import { defineEvent } from '../../platform/events';
import { defineJob } from '../../platform/jobs/define';
import type { Work } from '../../platform/work';
import { activeUsers, changeUser, exitUser, getUser, isLastAdmin, reinstateUser } from '../people';
import { lockWorkspace, workspaceChanged } from '../workspace';
import { tellSuccessor } from './handoverNews';
import { tellOfRefusedExit } from './notifications';
import { place } from './placing';
import { historyOf, standingAppointments } from './reading';
import { setState, staffIds } from './states';
import type { AppointmentRow } from './tables';

export const exitApplied = defineEvent<{ exit: AppointmentRow; rehiredOn?: Day }>('exit.applied');

export const exitReversed = defineEvent<{ exit: AppointmentRow }>('exit.reversed');

const startOf = ({ effective }: AppointmentRow, { timeZone }: Workspace) =>
  momentOf(effective, '00:00', timeZone);

export const applyJob = defineJob(
  'appointment.apply',
  async (work, { workspaceId, userId }: { workspaceId: string; userId: string }) =>
    applyDue(work, await lockWorkspace(work, workspaceId), userId),
);

export const schedule = (work: Work, workspace: Workspace, rows: AppointmentRow[]) =>
  applyJob.schedule(
    work,
    ...rows.map((row) => ({
      id: row.id,
      runAt: startOf(row, workspace),
      payload: { workspaceId: workspace.id, userId: row.userId },
    })),
  );

export const followWorkspaceZone = workspaceChanged.on(async (work, { before, after }) => {
  if (before.timeZone === after.timeZone) return;
  const scheduled = await standingAppointments(work)
    .where((row) => row.and({ workspaceId: after.id, state: 'scheduled' }))
    .execute();
  await schedule(work, after, scheduled);
});

/** Applies, in order, those of someone's appointments whose day has begun. Needs the lock. */
export async function applyDue(work: Work, workspace: Workspace, userId: string) {
  for (;;) {
    // Read afresh each time, since an exit cancels others.
    const history = await historyOf(work, userId);
    const row = history.find(({ state }) => state === 'scheduled');
    if (!row || startOf(row, workspace) > work.now) return;
    await apply(work, workspace, row, history.slice(history.indexOf(row) + 1));
    await applyJob.cancel(work, row.id);
  }
}

async function apply(
  work: Work,
  workspace: Workspace,
  row: AppointmentRow,
  following: AppointmentRow[],
) {
  const user = await getUser(work, row.userId);
  if (row.kind === 'exit') return applyExit(work, row, user, following);

  const later = following.filter(({ state }) => state === 'applied');
  const present = await activeUsers(work.db).where('id', '=', user.id).executeTakeFirst();
  if (!present) {
    if (later.some(({ kind }) => kind === 'exit')) return setState(work, row, 'applied');
    if (row.kind !== 'hire') return setState(work, row, 'cancelled');
    // Only an admin gives roles, so someone who is hired again starts without their old one.
    await changeUser(work, user.id, { role: 'employee' });
    await reinstateUser(work, user.id);
  }
  await place(work, workspace.timeZone, row, later);
  return setState(work, row, 'applied');
}

async function applyExit(work: Work, row: AppointmentRow, user: User, following: AppointmentRow[]) {
  if (!(await isLastAdmin(work, user))) {
    // From a re-hire on, they belong to the next stretch of employment.
    const rehire = following.find(({ kind }) => kind === 'hire');
    for (const next of rehire ? following.slice(0, following.indexOf(rehire)) : following) {
      await applyJob.cancel(work, next.id);
      await setState(work, { ...next, cancelledById: row.id }, 'cancelled');
    }
    await work.emit(exitApplied, { exit: row, rehiredOn: rehire?.effective });
    const handover = await exitUser(work, user);
    await tellSuccessor(work, user.id, handover);
    return setState(work, { ...row, handover: JSON.stringify(handover) }, 'applied');
  }
  // The other admins went after this exit was scheduled.
  await tellOfRefusedExit(work, row, await staffIds(work, row));
  return setState(work, row, 'cancelled');
}
