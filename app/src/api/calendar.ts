import type { CalendarEvent, DayRange, EventChanges, NewEvent } from '@groupware/core/calendar';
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
export const eventQuery = (id: string) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['events', 'one', id],
    queryFn: () => call('GET /events/:id', { params: { id } }),
    initialData: () =>
      queryClient
        .getQueriesData<CalendarEvent[]>({ queryKey: EVENT_LISTS })
        .flatMap(([, events = []]) => events)
        .find((event) => event.id === id),
    initialDataUpdatedAt: 0,
  });

export const createEvent = (event: NewEvent, idempotencyKey: string) =>
  call('POST /events', { body: event, idempotencyKey });

export const changeEvent = (id: string, changes: EventChanges) =>
  call('PATCH /events/:id', { params: { id }, body: changes });

export const cancelEvent = (id: string) => call('DELETE /events/:id', { params: { id } });
