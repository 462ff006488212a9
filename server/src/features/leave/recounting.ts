import { addDays } from '@groupware/core/time';
import { noChangeTo } from '../../platform/database/updates';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Work } from '../../platform/work';
import { exitApplied, exitReversed } from '../appointments';
import { holidaysChanged } from '../workdays';
import type { HolidayMoves } from '../workdays';
import { tellOfRecount } from './notifications';
import { revise } from './revising';
import type { LeaveRow } from './tables';
import { leaveOf } from './tables';

const requestsForUpdate = ({ db }: Work) =>
  db.updateTable('leaveRequests').set(noChangeTo('comment')).returningAll();

const standingForUpdate = (work: Work) =>
  requestsForUpdate(work).where('state', 'in', ['pending', 'approved']);

/** Saves those that a change alters, and gives them. */
async function recount(
  work: Work,
  workspaceId: string,
  rows: LeaveRow[],
  change: (row: LeaveRow) => Partial<LeaveRow> | undefined,
) {
  const revisions = rows.flatMap((before) => {
    const changes = change(before);
    return changes ? { before, after: { ...before, ...changes } } : [];
  });
  if (revisions.length === 0) return [];
  await revise(work, workspaceId, revisions);
  markStaleForWorkspace(work, workspaceId, 'leave');
  return revisions;
}

/** A day that stops being a holiday counts again, but leave never costs more than was approved. */
function afterMoves(row: LeaveRow, { added, removed }: HolidayMoves) {
  const { dates } = leaveOf(row);
  const approvedLength = row.state === 'approved' ? (row.approvedLength ?? dates.length) : null;
  const kept = dates.filter((day) => !added.includes(day));
  const regained = removed.filter((day) => row.start <= day && day <= row.end);
  const counted = [...new Set([...kept, ...regained])].slice(0, approvedLength ?? undefined);
  const recounted = JSON.stringify(counted.sort());
  return recounted === row.dates ? undefined : { dates: recounted, approvedLength };
}

const followHolidays = holidaysChanged.on(async (work, moves) => {
  const days = [...moves.added, ...moves.removed].sort();
  const [first, last] = [days.at(0), days.at(-1)];
  if (!first || !last) return;
  const rows = await standingForUpdate(work)
    .where('workspaceId', '=', moves.workspaceId)
    .where('end', '>=', first)
    .where('start', '<=', last)
    .execute();
  const revisions = await recount(work, moves.workspaceId, rows, (row) => afterMoves(row, moves));
  await tellOfRecount(
    work,
    revisions.filter(({ after }) => after.state === 'approved'),
  );
});

const cutAtExit = exitApplied.on(async (work, { exit, rehiredOn }) => {
  const lastDay = addDays(exit.effective, -1);
  const rows = await standingForUpdate(work)
    .where('userId', '=', exit.userId)
    .where('end', '>', lastDay)
    .execute();
  await recount(work, exit.workspaceId, rows, (row) => {
    const { start, end, dates, state } = row;
    if (rehiredOn && start >= rehiredOn) return;
    const cut = { cutById: exit.id, beforeCut: JSON.stringify({ end, dates, state }) };
    const kept = leaveOf(row).dates.filter((day) => day <= lastDay);
    if (kept.length === 0) return { ...cut, state: 'cancelled' };
    return { ...cut, end: lastDay, dates: JSON.stringify(kept) };
  });
});

const restoreCut = exitReversed.on(async (work, { exit }) => {
  const rows = await requestsForUpdate(work)
    .where((row) => row.and({ userId: exit.userId, cutById: exit.id }))
    .execute();
  await recount(work, exit.workspaceId, rows, ({ beforeCut }) => ({
    ...(JSON.parse(beforeCut ?? '{}') as Partial<LeaveRow>),
    cutById: null,
    beforeCut: null,
  }));
});

export const recountListeners = [followHolidays, cutAtExit, restoreCut];
