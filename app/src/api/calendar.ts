import type { CalendarEvent, DayRange, EventChanges, NewEvent } from '@groupware/core/calendar';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { fetchAll } from './paged';
import { queryClient } from './queryClient';

const EVENT_LISTS = ['events', 'list'];

export const eventsQuery = (range: DayRange) =>
  queryOptions({
    queryKey: [...EVENT_LISTS, range],
    queryFn: () => fetchAll<CalendarEvent>('/events', range),
  });

/** Starts from whichever month has already shown it, so that it also opens offline. */
export const eventQuery = (id: string) =>
  queryOptions({
    queryKey: ['events', 'one', id],
    queryFn: () => http.get<CalendarEvent>(`/events/${id}`),
    initialData: () =>
      queryClient
        .getQueriesData<CalendarEvent[]>({ queryKey: EVENT_LISTS })
        .flatMap(([, events = []]) => events)
        .find((event) => event.id === id),
    initialDataUpdatedAt: 0,
  });

export const createEvent = (event: NewEvent, key: string) =>
  http.post<CalendarEvent>('/events', event, key);

export const changeEvent = (id: string, changes: EventChanges) =>
  http.patch<CalendarEvent>(`/events/${id}`, changes);

export const cancelEvent = (id: string) => http.delete<CalendarEvent>(`/events/${id}`);
