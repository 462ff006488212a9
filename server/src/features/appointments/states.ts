import type { AppointmentKind, AppointmentState } from '@groupware/core/appointments';
import { STAFF_ROLES } from '@groupware/core/people';
import { describeDay } from '../../platform/dayWording';
import { markStale } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { notify } from '../notifications';
import { markOrgChartStale, usersWithRole } from '../people';
import type { AppointmentRow } from './tables';

const KIND_NAMES: Record<AppointmentKind, string> = {
  hire: 'hire',
  transfer: 'transfer',
  promotion: 'promotion',
  leave_of_absence: 'leave of absence',
  exit: 'exit',
};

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

export const tellPerson = (work: Work, row: AppointmentRow, what: string) =>
  notify(work, [row.userId], {
    kind: 'appointment',
    refId: row.id,
    title: `Your ${KIND_NAMES[row.kind]} ${what}`,
    body: `Effective ${describeDay(row.effective)}`,
    link: '/appointments',
  });
