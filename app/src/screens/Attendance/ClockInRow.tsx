import { useQuery } from '@tanstack/react-query';
import { watchedTodayQuery } from '../../api/attendance';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';
import { useClockIn } from './useClockIn';

export const useMayClockIn = () => useQuery(watchedTodayQuery).data?.mayClockIn === true;

/** Clocks in from outside Attendance. The row then goes, so a toast says how it went. */
export function ClockInRow() {
  const { run, busy } = useClockIn(({ outsideSite, lat }) => {
    if (!outsideSite) return showToast(t('attendance.states.working'));
    showToast(t(lat === null ? 'attendance.noPositionNote' : 'attendance.outsideNote'));
  });
  return (
    <ListRow
      icon="log-in-outline"
      color="accent"
      title={t('attendance.clockIn')}
      value={busy ? t('common.loading') : null}
      trailing={null}
      onPress={run}
    />
  );
}
