import type { AppointmentState } from '@groupware/core/appointments';
import { STAFF_ROLES } from '@groupware/core/people';
import { markStale } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { markOrgChartStale, usersWithRole } from '../people';
import { workTimeChanged } from '../workdays';
import type { AppointmentRow } from './tables';

export const staffIds = async (work: Work, { workspaceId }: AppointmentRow) =>
  (await usersWithRole(work, workspaceId, ...STAFF_ROLES)).map(({ id }) => id);

export async function setState(work: Work, row: AppointmentRow, state: AppointmentState) {
  await work.db
    .updateTable('appointments')
    .set({ state, handover: row.handover, cancelledById: row.cancelledById })
    .where('id', '=', row.id)
    .execute();
  await announceChange(work, row);
  if (state !== 'cancelled') markOrgChartStale(work, row.workspaceId);
  return { ...row, state };
}

export async function announceChange(work: Work, row: AppointmentRow) {
  markStale(work, [row.userId, ...(await staffIds(work, row))], 'appointments');
  if (row.kind === 'exit') {
    await work.emit(workTimeChanged, { workspaceId: row.workspaceId, from: row.effective });
  }
}
