import type { User } from '@groupware/core/people';
import type { Workspace } from '@groupware/core/workspace';
import { momentOf } from '../../platform/clock';
import { defineJob } from '../../platform/jobs/define';
import type { Work } from '../../platform/work';
import { activeUsers, changeUser, exitUser, getUser, isLastAdmin, reinstateUser } from '../people';
import { lockWorkspace, workspaceChanged } from '../workspace';
import { tellOfRefusedExit } from './notifications';
import { historyOf, standingAppointments } from './reading';
import { setState, staffIds } from './states';
import type { AppointmentRow } from './tables';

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
  const history = await historyOf(work, userId);
  for (const [index, row] of history.entries()) {
    if (row.state !== 'scheduled' || startOf(row, workspace) > work.now) continue;
    const later = history.slice(index + 1).filter(({ state }) => state === 'applied');
    await apply(work, row, later);
    await applyJob.cancel(work, row.id);
  }
}

/** `later` have applied already: a backdated appointment never undoes them. */
async function apply(work: Work, row: AppointmentRow, later: AppointmentRow[]) {
  const user = await getUser(work, row.userId);
  if (row.kind === 'exit') return applyExit(work, row, user);

  const present = await activeUsers(work.db).where('id', '=', user.id).executeTakeFirst();
  if (!present) {
    if (later.some(({ kind }) => kind === 'exit')) return setState(work, row, 'applied');
    if (row.kind !== 'hire') return setState(work, row, 'cancelled');
    // Only an admin gives roles, so someone who is hired again starts without their old one.
    await changeUser(work, user.id, { role: 'employee' });
    await reinstateUser(work, user.id);
  }
  const departmentId = later.some((next) => next.newDepartmentId) ? null : row.newDepartmentId;
  const position = later.some((next) => next.newPosition) ? null : row.newPosition;
  await changeUser(work, user.id, {
    ...(departmentId && { departmentId }),
    ...(position && { position }),
  });
  return setState(work, row, 'applied');
}

async function applyExit(work: Work, row: AppointmentRow, user: User) {
  if (!(await isLastAdmin(work, user))) {
    const handover = JSON.stringify(await exitUser(work, user));
    return setState(work, { ...row, handover }, 'applied');
  }
  // The other admins went after this exit was scheduled.
  await tellOfRefusedExit(work, row, await staffIds(work, row));
  return setState(work, row, 'cancelled');
}
