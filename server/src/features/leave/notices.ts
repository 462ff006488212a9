import { describeDays } from '../../platform/dayWording';
import type { Work } from '../../platform/work';
import { notify } from '../notifications';
import type { LeaveRow } from './tables';

/** A lock screen may show it, so it gives the days and never the type or the reason. */
const tell = (work: Work, userId: string, row: LeaveRow, kind: string, title: string) =>
  notify(work, [userId], {
    kind,
    title,
    refId: row.id,
    body: describeDays(row.start, row.end),
    link: `/leave/requests/${row.id}`,
  });

export const askApprover = (work: Work, row: LeaveRow, requesterName: string) =>
  tell(work, row.approverId, row, 'leave_waiting', `${requesterName} asks for leave`);

export const tellRequester = (work: Work, row: LeaveRow) =>
  tell(work, row.userId, row, `leave_${row.state}`, `Your leave was ${row.state}`);

export const tellOfCancelling = (work: Work, row: LeaveRow, userId: string, name: string) =>
  tell(work, userId, row, 'leave_cancelled', `${name}’s leave was cancelled`);
