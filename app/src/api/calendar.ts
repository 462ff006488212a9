import type { CalendarEvent, DayRange, EventChanges, NewEvent } from '@groupware/core/calendar';
import type { Day } from '@groupware/core/time';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { fetchAll } from './paged';
import { queryClient, SAVED_OFFLINE } from './queryClient';

const EVENT_LISTS = ['events', 'list'] as const;

export const eventsQuery = (range: DayRange) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: [...EVENT_LISTS, range],
    queryFn: () => fetchAll('GET /events', { query: range }),
  });

/** Starts from whichever month has already shown it, so that it also opens offline. */
export const eventQuery = (id: string, occurrence?: Day) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['events', 'one', id, occurrence ?? null],
    queryFn: () => call('GET /events/:id', { params: { id }, query: { occurrence } }),
    initialData: () =>
      queryClient
        .getQueriesData<CalendarEvent[]>({ queryKey: EVENT_LISTS })
        .flatMap(([, events = []]) => events)
        .find((event) => event.id === id && event.occurrence === (occurrence ?? null)),
    initialDataUpdatedAt: 0,
  });

export const createEvent = (event: NewEvent, idempotencyKey: string) =>
  call('POST /events', { body: event, idempotencyKey });

export const changeEvent = (id: string, changes: EventChanges) =>
  call('PATCH /events/:id', { params: { id }, body: changes });

/** With `occurrence`, that turn alone. */
export const cancelEvent = (id: string, occurrence?: Day) =>
  call('DELETE /events/:id', { params: { id }, query: { occurrence } });
