import type { Month } from '@groupware/core/months';
import { useQuery } from '@tanstack/react-query';
import { monthTotalQuery, removedDaysQuery } from '../../api/attendance';
import { Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { formatMinutes } from '../../i18n/quantities';
import { EarlierLines } from './EarlierLines';

/** A month's total, and the days that were removed from it. */
export function MonthFacts({ month, userId }: { month: Month; userId?: string }) {
  const total = useQuery(monthTotalQuery(month, userId)).data;
  const removed = useQuery(removedDaysQuery(month, userId)).data ?? [];
  return (
    <>
      {total !== undefined && total.days > 0 && (
        <Section>
          <ListRow
            title={t('attendance.total', { count: total.days })}
            subtitle={[
              t('attendance.overtime', { duration: formatMinutes(total.overtimeMinutes) }),
              ...(total.unpaidBreakMin > 0
                ? [t('attendance.lessBreak', { count: total.unpaidBreakMin })]
                : []),
            ].join('\n')}
            trailing={<Text variant="strong">{formatMinutes(total.workedMinutes)}</Text>}
          />
        </Section>
      )}
      <Section title={t('attendance.removedDays')}>
        {removed.map(({ date, earlier }) => (
          <Column key={date} padding="lg" gap="xxs">
            <Text>{formatDay(date)}</Text>
            <EarlierLines earlier={earlier} />
          </Column>
        ))}
      </Section>
    </>
  );
}
