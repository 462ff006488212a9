import type { PayChange } from '@groupware/core/payroll';
import { useQuery } from '@tanstack/react-query';
import { payHistoryQuery } from '../../api/payroll';
import { Column } from '../../components/Layout';
import { LongSection } from '../../components/LongSection';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatInstant, formatMonth } from '../../i18n/format';
import { formatMoney, formatPercent } from '../../i18n/quantities';

function itemsOf({ baseMonthly, hourlyOvertimeRate, deductionRate, currency }: PayChange) {
  const money = (amount: number | null) => amount !== null && formatMoney(amount, currency);
  const items = [
    [t('payroll.baseMonthly'), money(baseMonthly)],
    [t('payroll.hourlyOvertimeRate'), money(hourlyOvertimeRate)],
    [t('payroll.deductionRate'), deductionRate !== null && formatPercent(deductionRate)],
  ];
  return items.flatMap(([name, value]) => (value ? `${name}: ${value}` : [])).join('\n');
}

/** Who set what, the latest first. */
export function PayHistorySection({ userId }: { userId: string }) {
  const changes = useQuery(payHistoryQuery(userId)).data?.changes ?? [];
  return (
    <LongSection title={t('payroll.history')} items={[...changes].reverse()}>
      {(change) => (
        <Column key={change.id} padding="lg" gap="xxs">
          <Text>
            {change.from
              ? t('payroll.fromMonth', { month: formatMonth(change.from) })
              : t('payroll.allMonths')}
          </Text>
          <Text variant="small">{itemsOf(change)}</Text>
          {change.by !== null && change.at !== null && (
            <Text variant="caption" color="muted">
              {t('payroll.setBy', { name: change.by.name, when: formatInstant(change.at) })}
            </Text>
          )}
        </Column>
      )}
    </LongSection>
  );
}
