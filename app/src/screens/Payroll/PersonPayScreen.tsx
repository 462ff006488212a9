import type { PayRates } from '@groupware/core/payroll';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { payProfileQuery, payslipsQuery } from '../../api/payroll';
import { Button } from '../../components/Button';
import { Section, SectionTitle } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Callout } from '../../components/Callout';
import { PagedList } from '../../components/PagedList';
import { PersonHeading } from '../../components/PersonHeading';
import { Loaded } from '../../components/States';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatMoney, formatPercent } from '../../i18n/quantities';
import type { ScreenProps } from '../../routing/screens';
import { PayHistorySection } from './PayHistorySection';
import { openPayItemsForm } from './PayItemsSheet';
import { PayslipCard } from './PayslipCard';

/** For HR, anyone's; for everyone else, their own. */
export function PersonPayScreen({ route: { params } }: ScreenProps<'PersonPay'>) {
  const { userId } = params;
  const isHr = useIdentity().user.role === 'hr';
  const profile = useQuery(payProfileQuery(userId));
  return (
    <PagedList
      query={useInfiniteQuery(payslipsQuery({ userId }))}
      header={
        <>
          <PersonHeading userId={userId} />
          <Loaded query={profile}>
            {(rates) => (
              <>
                {rates ? <Rates {...rates} /> : <Callout>{t('payroll.noProfile')}</Callout>}
                {isHr && (
                  <Button
                    kind={rates ? 'secondary' : 'primary'}
                    label={t(rates ? 'payroll.editPayItems' : 'payroll.setPayItems')}
                    onPress={() => openPayItemsForm(userId)}
                  />
                )}
              </>
            )}
          </Loaded>
          <PayHistorySection userId={userId} />
          <SectionTitle>{t('payroll.payslips')}</SectionTitle>
        </>
      }
      empty={{ icon: 'wallet-outline' }}
      renderItem={(payslip) => <PayslipCard payslip={payslip} />}
    />
  );
}

function Rates({ baseMonthly, hourlyOvertimeRate, deductionRate }: PayRates) {
  const { currency } = useIdentity().workspace;
  return (
    <Section title={t('payroll.payItems')}>
      <ListRow title={t('payroll.baseMonthly')} value={formatMoney(baseMonthly, currency)} />
      <ListRow
        title={t('payroll.hourlyOvertimeRate')}
        value={formatMoney(hourlyOvertimeRate, currency)}
      />
      <ListRow title={t('payroll.deductionRate')} value={formatPercent(deductionRate)} />
    </Section>
  );
}
