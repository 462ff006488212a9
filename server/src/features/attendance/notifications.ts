import { monthOf } from '@groupware/core/months';
import type { Day } from '@groupware/core/time';
import { describeDay } from '../../platform/dayWording';
import { byId, defineNotifications, gone, refIdsOf } from '../notifications';
import { recordsOf } from './reading';

interface RecordNews {
  kind: 'attendance_corrected';
  /** The day whose record was removed. */
  removed?: Day;
}

const aboutDay = (day: Day, deed: string) => ({
  title: `Your attendance on ${describeDay(day)} was ${deed}`,
  link: `/attendance/months/${monthOf(day)}`,
});

export const aboutRecord = defineNotifications<RecordNews>('attendance', {
  home: '/attendance',
  async describe(scope, rows) {
    const records = byId(
      await recordsOf(scope, scope.actor.id).where('id', 'in', refIdsOf(rows)).execute(),
    );
    return ({ refId, removed }) => {
      if (removed) return aboutDay(removed, 'removed');
      const record = records.get(refId);
      if (!record) return gone('Your attendance was corrected');
      return { ...aboutDay(record.date, 'corrected'), body: record.correctionNote ?? '' };
    };
  },
});
