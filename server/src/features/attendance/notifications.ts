import { monthOf } from '@groupware/core/months';
import { isStaff } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import { describeDay } from '../../platform/dayWording';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';

interface RecordNews {
  kind: 'attendance_corrected' | 'attendance_forgotten' | 'attendance_proposed';
  /** The day whose record was removed. */
  removed?: Day;
}

const GONE = {
  attendance_corrected: 'Your attendance was corrected',
  attendance_forgotten: 'You did not clock out',
  attendance_proposed: 'A clock-out was proposed',
};

const monthLink = (day: Day) => `/attendance/months/${monthOf(day)}`;

const aboutDay = (day: Day, deed: string) => ({
  title: `Your attendance on ${describeDay(day)} was ${deed}`,
  link: monthLink(day),
});

export const aboutRecord = defineNotifications<RecordNews>('attendance', {
  home: '/attendance',
  async describe({ db, actor }, rows) {
    const visible = isStaff(actor.role) ? { workspaceId: actor.workspaceId } : { userId: actor.id };
    const records = byId(
      await db
        .selectFrom('attendanceRecords')
        .select(['id', 'date', 'correctionNote'])
        .where('id', 'in', refIdsOf(rows))
        .where((record) => record.and(visible))
        .execute(),
    );
    return ({ kind, refId, removed, by }) => {
      if (removed) return aboutDay(removed, 'removed');
      const record = records.get(refId);
      if (!record) return gone(GONE[kind]);
      const day = describeDay(record.date);
      switch (kind) {
        case 'attendance_corrected':
          return { ...aboutDay(record.date, 'corrected'), body: record.correctionNote ?? '' };
        case 'attendance_forgotten':
          return {
            title: `You did not clock out on ${day}`,
            body: 'Propose the time at which you left.',
            link: monthLink(record.date),
          };
        case 'attendance_proposed':
          return { title: `${by} proposes a clock-out for ${day}`, link: '/attendance/company' };
      }
    };
  },
});
