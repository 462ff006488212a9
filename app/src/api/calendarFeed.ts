import { queryOptions } from '@tanstack/react-query';
import { call } from './client';

export const calendarFeedQuery = queryOptions({
  queryKey: ['account', 'calendarFeed'],
  queryFn: async () => (await call('GET /me/calendar-feed')).feed,
  staleTime: 0,
});

export const makeCalendarFeed = () => call('POST /me/calendar-feed');

export const endCalendarFeed = () => call('DELETE /me/calendar-feed');
