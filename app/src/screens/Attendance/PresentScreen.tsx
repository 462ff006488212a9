import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { presentQuery } from '../../api/attendance';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { t } from '../../i18n';
import { RecordCard } from './RecordCard';

export function PresentScreen() {
  return (
    <PagedList
      query={useInfiniteQuery(presentQuery)}
      empty={{ icon: 'people-outline', hint: t('attendance.presentHint') }}
      renderItem={(record) => <RecordCard record={record} named />}
    />
  );
}

export function PresentRow() {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="people-outline"
      title={t('attendance.present')}
      onPress={() => navigate('AttendancePresent')}
    />
  );
}
