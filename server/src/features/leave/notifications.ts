import { describeDays } from '../../platform/dayWording';
import type { Work } from '../../platform/work';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { visibleRequests } from './reading';
import type { LeaveRow } from './tables';

interface LeaveNews {
  kind: 'leave_waiting' | `leave_${LeaveRow['state']}`;
}

/** A lock screen may show it, so it gives the days and never the type or the reason. */
const aboutLeave = defineNotifications<LeaveNews>('leave', {
  home: '/leave',
  mailed: () => true,
  async describe(scope, rows) {
    const requests = byId(await visibleRequests(scope, refIdsOf(rows)));
    return ({ kind, refId, by, byId: requesterId }) => {
      const whose = requesterId === scope.actor.id ? 'Your' : `${by}’s`;
      const title =
        kind === 'leave_waiting'
          ? `${by} asks for leave`
          : `${whose} leave was ${kind.replace('leave_', '')}`;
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
