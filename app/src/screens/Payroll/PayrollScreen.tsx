import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { myPayslipsQuery, payrollStatusQuery } from '../../api/payroll';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { TopTabs } from '../../components/TopTabs';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { PayrollMonth } from './PayrollMonth';
import { PayslipCard } from './PayslipCard';

export function PayrollScreen() {
  if (useIdentity().user.role !== 'hr') return <MyPayslips />;
  return (
    <TopTabs
      tabs={[
        { name: 'company', title: t('payroll.tabs.company'), content: <PayrollMonth /> },
        { name: 'mine', title: t('payroll.tabs.mine'), content: <MyPayslips /> },
      ]}
    />
  );
}

function MyPayslips() {
  const { user, workspace } = useIdentity();
  const { navigate } = useNavigation();
  return (
    <PagedList
      query={useInfiniteQuery(myPayslipsQuery(user.id))}
      header={
        <>
          {user.role === 'admin' && <MissingHr />}
          <Section>
            <ListRow
              icon="wallet-outline"
              title={t('payroll.myPayItems')}
              onPress={() => navigate('PersonPay', { userId: user.id })}
            />
          </Section>
          <Text variant="small" color="muted">
            {t('payroll.payDay', { day: workspace.payDay })}
          </Text>
        </>
      }
      empty={{ icon: 'wallet-outline', hint: t('payroll.emptyHint') }}
      renderItem={(payslip) => <PayslipCard payslip={payslip} />}
    />
  );
}

function MissingHr() {
  const { navigate } = useNavigation();
  if (useQuery(payrollStatusQuery).data?.hasHr !== false) return null;
  return (
    <Card>
      <Text>{t('payroll.noHr')}</Text>
      <Button label={t('payroll.inviteHr')} onPress={() => navigate('InviteUsers')} />
    </Card>
  );
}
