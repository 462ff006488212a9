import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { othersLeaveQuery, waitingLeaveCountQuery } from '../../api/leave';
import { itemsOf } from '../../api/paged';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/Card';
import { Column } from '../../components/Layout';
import { CardSkeleton, ErrorState } from '../../components/States';
import { t } from '../../i18n';
import { UndecidedLeaveCard } from './LeaveCard';

/** It sits above other lists, so it starts short. */
const FIRST_FEW = '10';

export const useWaitingLeaveCount = () => useQuery(waitingLeaveCountQuery).data?.count ?? 0;

/** The leave requests that wait for me. It draws nothing when there are none. */
export const WaitingLeave = () => (useWaitingLeaveCount() > 0 ? <WaitingList /> : null);

function WaitingList() {
  const query = useInfiniteQuery(othersLeaveQuery({ view: 'waiting', limit: FIRST_FEW }));
  const { data, error } = query;
  return (
    <Column gap="sm">
      <SectionTitle>{t('leave.waiting')}</SectionTitle>
      {!data && (error ? <ErrorState error={error} retry={query.refetch} /> : <CardSkeleton />)}
      {itemsOf(data).map((request) => (
        <UndecidedLeaveCard key={request.id} request={request} />
      ))}
      {query.hasNextPage && (
        <Button
          kind="plain"
          label={t('common.showMore')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
