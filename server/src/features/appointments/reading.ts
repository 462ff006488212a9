import type { Appointment, AppointmentQuery } from '@groupware/core/appointments';
import { isStaff } from '@groupware/core/people';
import { mapPage, paginate } from '../../platform/database/paging';
import { forbidden, notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { loadDepartmentNames, loadNames } from '../people';
import type { AppointmentRow } from './tables';

/** Those that have applied or will, in the order in which they do. */
export const standingAppointments = ({ db }: Scope) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where('state', 'in', ['scheduled', 'applied'])
    .orderBy('effective')
    .orderBy('id');

export const historyOf = (scope: Scope, userId: string) =>
  standingAppointments(scope).where('userId', '=', userId).execute();

export function visibleAppointments({ db, actor }: Acting<Scope>) {
  const all = db
    .selectFrom('appointments')
    .selectAll()
    .where('workspaceId', '=', actor.workspaceId);
  return isStaff(actor.role) ? all : all.where('userId', '=', actor.id);
}

export const findAppointment = (scope: Acting<Scope>, id: string) =>
  visibleAppointments(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('appointment'));

export async function listAppointments(scope: Acting<Scope>, query: AppointmentQuery) {
  const { actor } = scope;
  const userId = query.userId ?? (query.view === 'all' ? undefined : actor.id);
  if (userId !== actor.id && !isStaff(actor.role)) throw forbidden();
  const visible = visibleAppointments(scope);
  const page = await paginate(
    scope,
    userId ? visible.where('userId', '=', userId) : visible,
    { by: ['effective', 'id'], direction: 'desc' },
    query,
  );
  return mapPage(page, await presenter(scope, page.items));
}

export const presentAppointment = async (scope: Scope, row: AppointmentRow) =>
  (await presenter(scope, [row]))(row);

async function presenter(scope: Scope, rows: AppointmentRow[]) {
  const nameOf = await loadNames(
    scope,
    rows.flatMap(({ userId, newManagerId }) => [userId, newManagerId ?? userId]),
  );
  const departmentOf = await loadDepartmentNames(
    scope,
    rows.map(({ newDepartmentId }) => newDepartmentId),
  );
  return ({
    workspaceId: _,
    handover: __,
    cancelledById: ___,
    ...row
  }: AppointmentRow): Appointment => ({
    ...row,
    user: nameOf(row.userId),
    newManagerName: row.newManagerId && nameOf(row.newManagerId).name,
    newDepartmentName: departmentOf(row.newDepartmentId),
  });
}
