import type { LeaveQuery, LeaveRequest } from '@groupware/core/leave';
import { countDays } from '@groupware/core/leave';
import { isStaff } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import { toInstant } from '@groupware/core/time';
import { mapPage, paginate } from '../../platform/database/paging';
import { forbidden, notFound } from '../../platform/errors';
import type { Acting, Actor, Scope } from '../../platform/work';
import { findOverseen, getUsers, loadNames, oversees } from '../people';
import { workspaceToday } from '../workspace';
import type { LeaveRow } from './tables';
import { leaveOf } from './tables';

const requests = ({ db }: Scope) => db.selectFrom('leaveRequests');

export const stands = ({ state }: LeaveRow) => state === 'pending' || state === 'approved';

/** One's own request waits for oneself only while nobody else could decide it. */
export const mayDecide = (actor: Actor, row: LeaveRow) =>
  row.approverId === actor.id || (isStaff(actor.role) && row.userId !== actor.id);

export const mayCancel = (actor: Actor, row: LeaveRow, today: Day) =>
  isStaff(actor.role) ||
  (row.userId === actor.id && (row.state === 'pending' || today < row.start));

async function presenter(scope: Acting<Scope>, rows: LeaveRow[]) {
  const nameOf = await loadNames(
    scope,
    rows.flatMap(({ userId, approverId }) => [userId, approverId]),
  );
  const today = await workspaceToday(scope);
  return (row: LeaveRow): LeaveRequest => {
    const { id, userId, type, start, end, half, reason, state, approverId, comment } = row;
    const { dates, halfDay } = leaveOf(row);
    return {
      ...{ id, userId, type, start, end, half, reason, state, approverId, comment },
      user: nameOf(row.userId),
      approver: nameOf(row.approverId),
      halfDay,
      days: countDays(dates, halfDay),
      createdAt: toInstant(row.createdAt),
      can: {
        decide: row.state === 'pending' && mayDecide(scope.actor, row),
        cancel: stands(row) && mayCancel(scope.actor, row, today),
      },
    };
  };
}

export const presentRequest = async (scope: Acting<Scope>, row: LeaveRow) =>
  (await presenter(scope, [row]))(row);

export async function visibleRequests(scope: Acting<Scope>, ids: string[]) {
  const { actor } = scope;
  const rows = await requests(scope).selectAll().where('id', 'in', ids).execute();
  const requesters = await getUsers(
    scope,
    rows.filter(({ workspaceId }) => workspaceId === actor.workspaceId).map(({ userId }) => userId),
  );
  const overseen = requesters.filter((user) => oversees(actor, user)).map(({ id }) => id);
  return rows.filter(({ userId }) => overseen.includes(userId));
}

export async function findRequest(scope: Acting<Scope>, id: string) {
  const [row] = await visibleRequests(scope, [id]);
  if (!row) throw notFound('leave request');
  return row;
}

const waitingFor = ({ actor }: Acting<Scope>) =>
  ({ approverId: actor.id, state: 'pending' }) as const;

async function filterOf(scope: Acting<Scope>, { view, userId }: LeaveQuery) {
  const { actor } = scope;
  if (view === 'waiting') return waitingFor(scope);
  if (view === undefined) return { userId: (await findOverseen(scope, userId ?? actor.id)).id };
  if (!isStaff(actor.role)) throw forbidden();
  return { workspaceId: actor.workspaceId, state: 'pending' } as const;
}

/** A history starts with the latest leave; what is undecided, with the soonest. */
export async function listRequests(scope: Acting<Scope>, query: LeaveQuery) {
  const filter: Partial<LeaveRow> = await filterOf(scope, query);
  const matching = requests(scope)
    .selectAll()
    .where((request) => request.and(filter));
  const direction = query.view ? 'asc' : 'desc';
  const page = await paginate(scope, matching, { by: ['end', 'id'], direction }, query);
  return mapPage(page, await presenter(scope, page.items));
}

export const countWaiting = (scope: Acting<Scope>) =>
  requests(scope)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((request) => request.and(waitingFor(scope)))
    .executeTakeFirstOrThrow();
