import { SEAT_RENEWAL_MS } from '@groupware/core/meetings';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';

export const meetingQuery = (id: string) =>
  queryOptions({
    queryKey: ['meetings', id],
    queryFn: () => call('GET /rooms/:id/meeting', { params: { id } }),
    // Nothing announces that the last seat has lapsed.
    refetchInterval: ({ state }) => (state.data?.participants.length ? SEAT_RENEWAL_MS : false),
  });
