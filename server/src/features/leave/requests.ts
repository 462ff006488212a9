import type { DayRange, LeaveDecision, LeaveType, NewLeaveRequest } from '@groupware/core/leave';
import { eachDay } from '@groupware/core/time';
import { bit } from '../../platform/database';
import { noChangeTo } from '../../platform/database/updates';
import { describeDays } from '../../platform/dayWording';
import { conflict, forbidden, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Work } from '../../platform/work';
import { findStandIn, getUser } from '../people';
import { workingCalendar } from '../workdays';
import { workspaceToday } from '../workspace';
import { announceChange, balancesForUpdate, requireEnough } from './balances';
import { askApprovers, tellOfState } from './notifications';
import { findRequest, mayCancel, mayDecide, stands } from './reading';
import { revise } from './revising';
import { readSettings } from './settings';
import type { LeaveRow } from './tables';

/** What a request costs if it is approved now. */
async function costOf(work: Acting<Work>, { type, start, end }: DayRange & { type: LeaveType }) {
  const { isWorkingDay } = await workingCalendar(work, work.actor.workspaceId, start, end);
  const dates = eachDay(start, end).filter(isWorkingDay);
  if (dates.length === 0) throw refused('no_working_day', 'None of these days is a working day.');
  const { drawsOnBalance } = await readSettings(work);
  return { dates: JSON.stringify(dates), draws: bit(drawsOnBalance.includes(type)) };
}

async function refuseOverlap({ db }: Work, row: LeaveRow) {
  const [other, third] = await db
    .selectFrom('leaveRequests')
    .selectAll()
    .where('userId', '=', row.userId)
    .where('end', '>=', row.start)
    .where('start', '<=', row.end)
    .where('state', 'in', ['pending', 'approved'])
    .limit(2)
    .execute();
  if (!other || (!third && canShareDay(row, other))) return;
  const days = describeDays(other.start, other.end);
  throw refused('overlap', `These days overlap your ${other.state} leave of ${days}.`);
}

/** Two half days share a day if they are not the same half. One of them may leave it unsaid. */
const canShareDay = (one: LeaveRow, other: LeaveRow) =>
  one.halfDay === 1 && other.halfDay === 1 && one.half !== other.half;

export async function requestLeave(work: Acting<Work>, details: NewLeaveRequest) {
  const { actor } = work;
  const row: LeaveRow = {
    ...details,
    id: newId(),
    workspaceId: actor.workspaceId,
    userId: actor.id,
    halfDay: bit(details.halfDay ?? false),
    half: details.half ?? null,
    ...(await costOf(work, details)),
    approvedLength: null,
    cutById: null,
    beforeCut: null,
    reason: details.reason?.trim() ?? '',
    state: 'pending',
    approverId: ((await findStandIn(work, actor)) ?? actor).id,
    comment: '',
    createdAt: work.now,
  };
  const balances = await balancesForUpdate(work, row);
  await refuseOverlap(work, row);
  requireEnough(balances, row);
  await work.db.insertInto('leaveRequests').values(row).execute();
  await askApprovers(work, [row]);
  await announceChange(work, actor.id);
  return row;
}

/** Of two calls at once, the second waits here and then sees what the first did. */
async function requestForUpdate(work: Acting<Work>, id: string) {
  await findRequest(work, id);
  return work.db
    .updateTable('leaveRequests')
    .set(noChangeTo('comment'))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function settle(work: Work, before: LeaveRow, changes: Partial<LeaveRow>) {
  // Someone has now ruled on it as it stands, so reversing an exit leaves it alone.
  const after = { ...before, ...changes, cutById: null, beforeCut: null };
  await revise(work, after.workspaceId, [{ before, after }]);
  await tellOfState(work, after, after.userId);
  await announceChange(work, after.userId);
  return after;
}

const alreadySettled = ({ state }: LeaveRow) => conflict(`This request is already ${state}.`);

export async function decide(work: Acting<Work>, id: string, answer: LeaveDecision) {
  const waiting = await requestForUpdate(work, id);
  if (waiting.state !== 'pending') throw alreadySettled(waiting);
  if (!mayDecide(work.actor, waiting)) throw forbidden('Someone else decides this request.');

  const changes = {
    state: answer.decision,
    approverId: work.actor.id,
    comment: answer.comment?.trim() ?? '',
  };
  if (answer.decision === 'rejected') return settle(work, waiting, changes);
  // The working week or the settings may have changed while it waited.
  const cost = await costOf(work, waiting);
  requireEnough(await balancesForUpdate(work, waiting), { ...waiting, ...cost });
  return settle(work, waiting, { ...changes, ...cost });
}

export async function cancel(work: Acting<Work>, id: string) {
  const before = await requestForUpdate(work, id);
  if (!stands(before)) throw alreadySettled(before);
  if (!mayCancel(work.actor, before, await workspaceToday(work))) {
    throw forbidden('Only HR can cancel someone else’s leave, or approved leave that has begun.');
  }
  const row = await settle(work, before, { state: 'cancelled' });
  if (before.state === 'approved') {
    const standIn = await findStandIn(work, await getUser(work, row.userId));
    if (standIn) await tellOfState(work, row, standIn.id);
  }
  return row;
}
