import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { todayQuery } from '../../api/attendance';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';

export function AttendanceTile() {
  const { navigate } = useNavigation();
  const record = useQuery(todayQuery).data?.record;
  const since = record && !record.clockOut && !record.forgotten && formatTimeOfDay(record.inTime);
  return (
    <ServiceTile
      title={t('attendance.title')}
      note={since ? t('attendance.since', { time: since }) : t('attendance.tileNote')}
      noteTone={since ? 'success' : undefined}
      icon="time"
      tone="success"
      onPress={() => navigate('Attendance')}
    />
  );
}
