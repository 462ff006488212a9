import { describeDays } from '../../platform/dayWording';
import type { Work } from '../../platform/work';
import { notifyEach } from '../notifications';
import type { Notice } from '../notifications';
import { loadNames } from '../people';
import type { LeaveRow } from './tables';

/** A lock screen may show it, so it gives the days and never the type or the reason. */
const noticeOf = (row: LeaveRow, userId: string, kind: string, title: string): Notice => ({
  userId,
  kind,
  title,
  refId: row.id,
  body: describeDays(row.start, row.end),
  link: `/leave/requests/${row.id}`,
});

export async function askApprovers(work: Work, rows: LeaveRow[]) {
  const nameOf = await loadNames(
    work,
    rows.map(({ userId }) => userId),
  );
  const ask = (row: LeaveRow) =>
    noticeOf(row, row.approverId, 'leave_waiting', `${nameOf(row.userId).name} asks for leave`);
  await notifyEach(work, rows.map(ask));
}

export const tellRequester = (work: Work, row: LeaveRow) =>
  notifyEach(work, [
    noticeOf(row, row.userId, `leave_${row.state}`, `Your leave was ${row.state}`),
  ]);

export const tellOfCancelling = (work: Work, row: LeaveRow, userId: string, name: string) =>
  notifyEach(work, [noticeOf(row, userId, 'leave_cancelled', `${name}’s leave was cancelled`)]);
