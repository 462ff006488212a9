import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { forgottenShiftsQuery } from '../../api/attendance';
import { Section, SectionTitle } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { PickPersonRow } from '../../components/PickPersonRow';
import { t } from '../../i18n';
import { RecordCard } from './RecordCard';

export function CompanyAttendance() {
  const { navigate } = useNavigation();
  return (
    <PagedList
      query={useInfiniteQuery(forgottenShiftsQuery)}
      header={
        <>
          <Section>
            <PickPersonRow
              title={t('attendance.ofPerson')}
              subtitle={t('attendance.ofPersonHint')}
              onPick={(userId) => navigate('PersonAttendance', { userId })}
            />
          </Section>
          <SectionTitle>{t('attendance.forgottenTitle')}</SectionTitle>
        </>
      }
      empty={{ icon: 'checkmark-done-outline', hint: t('attendance.forgottenHint') }}
      renderItem={(record) => <RecordCard record={record} named />}
    />
  );
}
