import type { Month } from '@groupware/core/months';
import { monthOf } from '@groupware/core/months';
import { isDay } from '@groupware/core/time';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { attendanceMonthQuery, todayQuery } from '../../api/attendance';
import { PagedList } from '../../components/PagedList';
import { MonthStepper } from '../../components/PeriodStepper';
import { t } from '../../i18n';
import { currentDay } from '../../i18n/format';
import { MonthFacts } from './MonthFacts';
import { RecordCard } from './RecordCard';

interface Props {
  /** Left out for one's own. */
  userId?: string;
  /** From a link, so it may be anything. */
  firstMonth?: string;
  header?: ReactNode;
}

export function MonthList({ userId, firstMonth, header }: Props) {
  const today = useQuery(todayQuery).data?.date ?? currentDay();
  const [chosen, choose] = useState<Month | undefined>(
    isDay(`${firstMonth}-01`) ? firstMonth : undefined,
  );
  const month = chosen ?? monthOf(today);
  return (
    <PagedList
      query={useInfiniteQuery(attendanceMonthQuery(month, userId))}
      header={
        <>
          {header}
          <MonthStepper value={month} onChange={choose} />
          <MonthFacts month={month} userId={userId} />
        </>
      }
      empty={{ icon: 'time-outline', hint: t('attendance.emptyHint') }}
      renderItem={(record) => <RecordCard record={record} />}
    />
  );
}
