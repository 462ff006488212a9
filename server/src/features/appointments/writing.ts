import type { NewAppointment } from '@groupware/core/appointments';
import { describeDay } from '../../platform/dayWording';
import { refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { logRecordChange } from '../auth';
import { departmentDeleted, reinstateUser, trimmedOrNull } from '../people';
import type { Handover } from '../people';
import { getWorkspace, lockWorkspace } from '../workspace';
import { applyDue, applyJob, exitReversed, schedule } from './applying';
import { promptLeaver } from './handoverNews';
import { tellPerson } from './notifications';
import { findAppointment, historyOf, standingAppointments } from './reading';
import { checkAppointment, hireReplacedBy, requireUndoable } from './rules';
import { announceChange, setState } from './states';
import type { AppointmentRow } from './tables';

export async function createAppointment(work: Acting<Work>, details: NewAppointment) {
  const workspace = await lockWorkspace(work, work.actor.workspaceId);
  const row: AppointmentRow = {
    newDepartmentId: null,
    newManagerId: null,
    ...details,
    newPosition: trimmedOrNull(details.newPosition),
    id: newId(),
    workspaceId: workspace.id,
    state: 'scheduled',
    handover: '[]',
    cancelledById: null,
  };
  const history = await historyOf(work, row.userId);
  await checkAppointment(work, row, history);
  const replaced = hireReplacedBy(row, history);
  if (replaced) await setState(work, replaced, 'cancelled');

  await work.db.insertInto('appointments').values(row).execute();
  await tellPerson(work, row, 'recorded');
  if (row.kind === 'exit') {
    await logRecordChange(work, row.userId, 'exit_recorded', row.effective);
    await promptLeaver(work, workspace, row);
  }
  await announceChange(work, row);
  await schedule(work, workspace, [row]);
  await applyDue(work, workspace, row.userId);
  return findAppointment(work, row.id);
}

export async function cancelAppointment(work: Acting<Work>, id: string) {
  const row = await appointmentForUpdate(work, id);
  if (row.state !== 'scheduled') {
    throw refused('not_scheduled', 'Only an appointment that is still to come can be cancelled.');
  }
  await applyJob.cancel(work, id);
  await tellPerson(work, row, 'cancelled');
  if (row.kind === 'exit') await logRecordChange(work, row.userId, 'exit_cancelled', row.effective);
  return setState(work, row, 'cancelled');
}

export async function reverseExit(work: Acting<Work>, id: string) {
  const row = await appointmentForUpdate(work, id);
  if (row.kind !== 'exit' || row.state !== 'applied') {
    throw refused('not_reversible', 'Only an exit that has taken effect can be reversed.');
  }
  await reinstateUser(work, row.userId, JSON.parse(row.handover) as Handover);
  await tellPerson(work, row, 'reversed');
  await logRecordChange(work, row.userId, 'exit_reversed', row.effective);
  const reversed = await setState(work, row, 'reversed');
  await work.emit(exitReversed, { exit: row });
  await reviveCancelledBy(work, row);
  return reversed;
}

async function reviveCancelledBy(work: Work, { id, userId, workspaceId }: AppointmentRow) {
  const workspace = await getWorkspace(work, workspaceId);
  const revived = await work.db
    .updateTable('appointments')
    .set({ state: 'scheduled', cancelledById: null })
    .where((row) => row.and({ userId, cancelledById: id }))
    .returningAll()
    .execute();
  await schedule(work, workspace, revived);
  await applyDue(work, workspace, userId);
}

async function appointmentForUpdate(work: Acting<Work>, id: string) {
  await lockWorkspace(work, work.actor.workspaceId);
  const row = await findAppointment(work, id);
  requireUndoable(row, await historyOf(work, row.userId));
  return row;
}

export const keepAwaitedDepartment = departmentDeleted.on(async (work, { department }) => {
  const awaited = await standingAppointments(work)
    .where((row) => row.and({ workspaceId: department.workspaceId, state: 'scheduled' }))
    .where('newDepartmentId', '=', department.id)
    .executeTakeFirst();
  if (!awaited) return;
  const message = `Someone moves here on ${describeDay(awaited.effective)}. Cancel that appointment first.`;
  throw refused('department_in_use', message);
});
