import type { DayRange, LeaveDecision, NewLeaveRequest } from '@groupware/core/leave';
import { addDays, daysBetween } from '@groupware/core/time';
import { bit } from '../../platform/database';
import { describeDays } from '../../platform/dayWording';
import { conflict, forbidden, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { findStandIn, getUser } from '../people';
import { workingCalendar } from '../workdays';
import { announceChange, book, balancesForUpdate, requireEnough } from './balances';
import { askApprovers, tellOfState } from './notifications';
import { findRequest, mayCancel, mayDecide, stands, workspaceToday } from './reading';
import type { LeaveRow } from './tables';

/** Anyone may be choosing a day for this person's to-do just now. */
const markWarningsStale = (work: Acting<Work>) =>
  markStaleForWorkspace(work, work.actor.workspaceId, 'todos', 'warnings');

async function workingDates(work: Acting<Work>, { start, end }: DayRange) {
  const { isWorkingDay } = await workingCalendar(work, work.actor.workspaceId, start, end);
  const length = daysBetween(start, end) + 1;
  const dates = Array.from({ length }, (_, index) => addDays(start, index)).filter(isWorkingDay);
  if (dates.length === 0) throw refused('no_working_day', 'None of these days is a working day.');
  return JSON.stringify(dates);
}

async function refuseOverlap({ db }: Work, { userId, start, end }: LeaveRow) {
  const other = await db
    .selectFrom('leaveRequests')
    .select(['start', 'end', 'state'])
    .where('userId', '=', userId)
    .where('end', '>=', start)
    .where('start', '<=', end)
    .where('state', 'in', ['pending', 'approved'])
    .executeTakeFirst();
  if (!other) return;
  const days = describeDays(other.start, other.end);
  throw refused('overlap', `These days overlap your ${other.state} leave of ${days}.`);
}

export async function requestLeave(work: Acting<Work>, details: NewLeaveRequest) {
  const { actor } = work;
  const row: LeaveRow = {
    ...details,
    id: newId(),
    workspaceId: actor.workspaceId,
    userId: actor.id,
    halfDay: bit(details.halfDay ?? false),
    dates: await workingDates(work, details),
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

const update = ({ db }: Work, id: string, changes: Partial<LeaveRow>) =>
  db
    .updateTable('leaveRequests')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Of two calls at once, the second waits here and then sees what the first did. */
async function requestForUpdate(work: Acting<Work>, id: string) {
  await findRequest(work, id);
  return update(work, id, { id });
}

const alreadySettled = ({ state }: LeaveRow) => conflict(`This request is already ${state}.`);

export async function decide(work: Acting<Work>, id: string, answer: LeaveDecision) {
  const waiting = await requestForUpdate(work, id);
  if (waiting.state !== 'pending') throw alreadySettled(waiting);
  if (!mayDecide(work.actor, waiting)) throw forbidden('Someone else decides this request.');

  const approved = answer.decision === 'approved';
  const row = await update(work, id, {
    state: answer.decision,
    approverId: work.actor.id,
    comment: answer.comment?.trim() ?? '',
    // A holiday may have been added or removed while it waited.
    dates: approved ? await workingDates(work, waiting) : waiting.dates,
  });
  if (approved) {
    const balances = await balancesForUpdate(work, row);
    requireEnough(balances, row);
    await book(work, balances, row, 1);
  }
  await tellOfState(work, row, row.userId);
  markWarningsStale(work);
  await announceChange(work, row.userId);
  return row;
}

export async function cancel(work: Acting<Work>, id: string) {
  const before = await requestForUpdate(work, id);
  if (!stands(before)) throw alreadySettled(before);
  if (!mayCancel(work.actor, before, await workspaceToday(work))) {
    throw forbidden('Only HR can cancel someone else’s leave, or leave that has begun.');
  }
  const row = await update(work, id, { state: 'cancelled' });
  if (before.state === 'approved') {
    await book(work, await balancesForUpdate(work, row), row, -1);
    const standIn = await findStandIn(work, await getUser(work, row.userId));
    if (standIn) await tellOfState(work, row, standIn.id);
  }
  await tellOfState(work, row, row.userId);
  markWarningsStale(work);
  await announceChange(work, row.userId);
  return row;
}
