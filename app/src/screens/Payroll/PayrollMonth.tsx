import { monthOf } from '@groupware/core/months';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { payrollRunQuery, payslipsQuery } from '../../api/payroll';
import { Section, SectionTitle } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { MonthStepper } from '../../components/PeriodStepper';
import { PickPersonRow } from '../../components/PickPersonRow';
import { Loaded } from '../../components/States';
import { t } from '../../i18n';
import { currentDay } from '../../i18n/format';
import { PayslipCard } from './PayslipCard';
import { RunCard } from './RunCard';
import { RunFindings } from './RunFindings';

/** HR's month: run it, check what is flagged, and publish. */
export function PayrollMonth() {
  const { navigate } = useNavigation();
  const [month, setMonth] = useState(() => monthOf(currentDay()));
  const review = useQuery(payrollRunQuery(month));
  const { refetch } = review;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <PagedList
      query={useInfiniteQuery(payslipsQuery({ month }))}
      header={
        <>
          <MonthStepper value={month} onChange={setMonth} />
          <Loaded query={review}>
            {(run) => (
              <>
                <RunCard run={run} />
                <RunFindings key={month} run={run} />
              </>
            )}
          </Loaded>
          <Section>
            <PickPersonRow
              title={t('payroll.payItems')}
              subtitle={t('payroll.payItemsHint')}
              onPick={(userId) => navigate('PersonPay', { userId })}
            />
          </Section>
          <SectionTitle>{t('payroll.payslips')}</SectionTitle>
        </>
      }
      empty={{ icon: 'wallet-outline' }}
      renderItem={(payslip) => <PayslipCard payslip={payslip} named />}
    />
  );
}
