import { monthOf } from '@groupware/core/months';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { exportPayroll, payrollRunQuery, payslipsQuery } from '../../api/payroll';
import { todayQuery } from '../../api/attendance';
import { Callout } from '../../components/Callout';
import { Section, SectionTitle } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { MonthStepper } from '../../components/PeriodStepper';
import { PickPersonRow } from '../../components/PickPersonRow';
import { ShareFileRow } from '../../components/ShareFileRow';
import { Loaded } from '../../components/States';
import { t } from '../../i18n';
import { currentDay, formatMonth } from '../../i18n/format';
import { PayslipCard } from './PayslipCard';
import { RunCard } from './RunCard';
import { RunFindings } from './RunFindings';
import { UnpaidBreakRow } from './UnpaidBreak';

/** HR's month: run it, check what is flagged, and publish. */
export function PayrollMonth() {
  const { navigate } = useNavigation();
  const [month, setMonth] = useState(() => monthOf(currentDay()));
  const review = useQuery(payrollRunQuery(month));
  const hasBegun = month <= monthOf(useQuery(todayQuery).data?.date ?? currentDay());
  const wasRun = Boolean(review.data?.ranAt);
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
                {hasBegun || wasRun ? (
                  <RunCard run={run} />
                ) : (
                  <Callout>{t('payroll.notBegun', { month: formatMonth(month) })}</Callout>
                )}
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
            {(wasRun || review.data?.isBreakSet) && <UnpaidBreakRow />}
            {wasRun && (
              <ShareFileRow
                icon="download-outline"
                title={t('payroll.export')}
                name={`payroll-${month}-saved`}
                extension="csv"
                mimeType="text/csv"
                load={() => exportPayroll(month)}
              />
            )}
          </Section>
          <SectionTitle>{t('payroll.payslips')}</SectionTitle>
        </>
      }
      empty={{ icon: 'wallet-outline' }}
      renderItem={(payslip) => <PayslipCard payslip={payslip} named />}
    />
  );
}
