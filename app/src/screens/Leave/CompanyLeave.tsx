import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { leaveSettingsQuery, othersLeaveQuery } from '../../api/leave';
import { Section, SectionTitle } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { PickPersonRow } from '../../components/PickPersonRow';
import { t } from '../../i18n';
import { openGrantForm } from './BalanceSheets';
import { DrawingTypesCard } from './DrawingTypesCard';
import { UndecidedLeaveCard } from './LeaveCard';

export function CompanyLeave() {
  const { navigate } = useNavigation();
  const settings = useQuery(leaveSettingsQuery).data;
  return (
    <PagedList
      query={useInfiniteQuery(othersLeaveQuery({ view: 'pending' }))}
      header={
        <>
          <Section>
            <PickPersonRow
              title={t('leave.ofPerson')}
              subtitle={t('leave.ofPersonHint')}
              onPick={(userId) => navigate('PersonLeave', { userId })}
            />
            {settings && (
              <ListRow
                icon="calendar-outline"
                title={t('leave.yearlyGrant')}
                value={t('leave.days', { count: settings.yearlyGrant })}
                onPress={() => openGrantForm(settings)}
              />
            )}
          </Section>
          {settings && <DrawingTypesCard settings={settings} />}
          <SectionTitle>{t('leave.pending')}</SectionTitle>
        </>
      }
      empty={{ icon: 'checkmark-done-outline', hint: t('leave.pendingHint') }}
      renderItem={(request) => <UndecidedLeaveCard key={request.id} request={request} />}
    />
  );
}
