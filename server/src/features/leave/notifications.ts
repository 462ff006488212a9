import { countDays } from '@groupware/core/leave';
import { plural } from '@groupware/core/text';
import { describeDays } from '../../platform/dayWording';
import type { Work } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import type { Revision } from './balances';
import { visibleRequests } from './reading';
import type { LeaveRow } from './tables';
import { leaveOf } from './tables';

interface LeaveNews {
  kind: 'leave_waiting' | 'leave_recounted' | `leave_${LeaveRow['state']}`;
  /** How many days a recount gave back; below zero if it took some again. */
  returned?: number;
}

function describeRecount(returned: number) {
  const days = plural(Math.abs(returned), 'day');
  return returned > 0
    ? `A holiday falls in your leave, so you get ${days} back`
    : `A holiday in your leave was removed, so it costs ${days} again`;
}

/** A lock screen may show it, so it gives the days and never the type or the reason. */
const aboutLeave = defineNotifications<LeaveNews>('leave', {
  home: '/leave',
  mailed: () => true,
  async describe(scope, rows) {
    const requests = byId(await visibleRequests(scope, refIdsOf(rows)));
    return ({ kind, refId, by, byId: requesterId, returned }) => {
      const whose = requesterId === scope.actor.id ? 'Your' : `${by}’s`;
      const deed =
        kind === 'leave_waiting'
          ? `${by} asks for leave`
          : `${whose} leave was ${kind.replace('leave_', '')}`;
      const title = returned ? describeRecount(returned) : deed;
      const request = requests.get(refId);
      if (!request) return gone(title);
      const body = describeDays(request.start, request.end);
      return { title, body, link: `/leave/requests/${refId}` };
    };
  },
});

const about = ({ id, userId }: LeaveRow) => ({ refId: id, byId: userId });

export const askApprovers = (work: Work, rows: LeaveRow[]) =>
  aboutLeave.notifyEach(
    work,
    rows.map((row) => ({ ...about(row), kind: 'leave_waiting', userId: row.approverId })),
  );

export const tellOfState = (work: Work, row: LeaveRow, userId: string) =>
  aboutLeave.notify(work, [userId], { ...about(row), kind: `leave_${row.state}` });

function daysOf(row: LeaveRow) {
  const { dates, halfDay } = leaveOf(row);
  return countDays(dates, halfDay);
}

export const tellOfRecount = (work: Work, revisions: Revision[]) =>
  aboutLeave.notifyEach(
    work,
    revisions.flatMap(({ before, after }) => {
      const returned = daysOf(before) - daysOf(after);
      if (returned === 0) return [];
      return { ...about(after), kind: 'leave_recounted', userId: after.userId, returned };
    }),
  );
