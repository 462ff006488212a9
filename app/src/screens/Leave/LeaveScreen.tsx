import { isStaff } from '@groupware/core/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { myLeaveQuery, othersLeaveQuery } from '../../api/leave';
import { CreateButton } from '../../components/Button';
import { Section, SectionTitle } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { PersonHeading } from '../../components/PersonHeading';
import { TopTabs } from '../../components/TopTabs';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { AwayRow } from './Away';
import { BalanceCard } from './BalanceCard';
import { CompanyLeave } from './CompanyLeave';
import { LeaveCard } from './LeaveCard';
import { openLeaveForm } from './LeaveFormSheet';
import { WaitingLeave } from './WaitingLeave';

export function LeaveScreen() {
  if (!isStaff(useIdentity().user.role)) return <MyLeave />;
  return (
    <TopTabs
      tabs={[
        { name: 'mine', title: t('leave.tabs.mine'), content: <MyLeave /> },
        { name: 'company', title: t('leave.tabs.company'), content: <CompanyLeave /> },
      ]}
    />
  );
}

function MyLeave() {
  const { user } = useIdentity();
  const request = { label: t('leave.request'), onPress: openLeaveForm };
  return (
    <>
      <CreateButton {...request} />
      <PagedList
        query={useInfiniteQuery(myLeaveQuery)}
        header={
          <>
            <BalanceCard userId={user.id} />
            <WaitingLeave />
            <Section>
              <AwayRow />
            </Section>
            <SectionTitle>{t('leave.history')}</SectionTitle>
          </>
        }
        empty={{ icon: 'sunny-outline', action: request }}
        renderItem={(item) => <LeaveCard request={item} />}
      />
    </>
  );
}

export function PersonLeaveScreen({ route: { params } }: ScreenProps<'PersonLeave'>) {
  const { userId } = params;
  return (
    <PagedList
      query={useInfiniteQuery(othersLeaveQuery({ userId }))}
      header={
        <>
          <PersonHeading userId={userId} />
          <BalanceCard userId={userId} />
          <SectionTitle>{t('leave.history')}</SectionTitle>
        </>
      }
      empty={{ icon: 'sunny-outline', hint: t('leave.emptyHint') }}
      renderItem={(item) => <LeaveCard request={item} />}
    />
  );
}
