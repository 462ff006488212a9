import type { AppointmentState } from '@groupware/core/appointments';
import { STAFF_ROLES } from '@groupware/core/people';
import { markStale } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { markOrgChartStale, usersWithRole } from '../people';
import type { AppointmentRow } from './tables';

export const staffIds = async (work: Work, { workspaceId }: AppointmentRow) =>
  (await usersWithRole(work, workspaceId, ...STAFF_ROLES)).map(({ id }) => id);

export async function setState(work: Work, row: AppointmentRow, state: AppointmentState) {
  await work.db
    .updateTable('appointments')
    .set({ state, handover: row.handover })
    .where('id', '=', row.id)
    .execute();
  await markAppointmentsStale(work, row);
  if (state !== 'cancelled') markOrgChartStale(work, row.workspaceId);
  return { ...row, state };
}

export async function markAppointmentsStale(work: Work, row: AppointmentRow) {
  markStale(work, [row.userId, ...(await staffIds(work, row))], 'appointments');
}
