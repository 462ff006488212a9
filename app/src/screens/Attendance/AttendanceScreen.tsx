import { isStaff } from '@groupware/core/people';
import { Section } from '../../components/Card';
import { TopTabs } from '../../components/TopTabs';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { ClockCard } from './ClockCard';
import { CompanyAttendance } from './CompanyAttendance';
import { MonthList } from './MonthList';
import { PresentRow } from './PresentScreen';

export function AttendanceScreen() {
  const { user } = useIdentity();
  const mine = (
    <MonthList
      header={
        <>
          <ClockCard />
          <Section>{user.role === 'manager' && <PresentRow />}</Section>
        </>
      }
    />
  );
  if (!isStaff(user.role)) return mine;
  return (
    <TopTabs
      tabs={[
        { name: 'mine', title: t('attendance.tabs.mine'), content: mine },
        { name: 'company', title: t('attendance.tabs.company'), content: <CompanyAttendance /> },
      ]}
    />
  );
}

export const MyMonthScreen = ({ route: { params } }: ScreenProps<'AttendanceMonth'>) => (
  <MonthList key={params.month} firstMonth={params.month} />
);
