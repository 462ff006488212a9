import type { AppointmentQuery, NewAppointment } from '@groupware/core/appointments';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { pagedQuery } from './paged';
import { SAVED_OFFLINE } from './queryClient';

/** Only one's own stay on the device: other people's include exits that are not yet announced. */
export const appointmentsQuery = (filter: AppointmentQuery) => ({
  ...pagedQuery(['appointments', 'list'], 'GET /appointments', { query: filter }),
  ...(filter.view === 'mine' && SAVED_OFFLINE),
});

export const handoverQuery = (id: string) =>
  queryOptions({
    queryKey: ['appointments', 'handover', id],
    queryFn: () => call('GET /people/:id/handover', { params: { id } }),
    staleTime: 0,
  });

/** The query keys that an appointment can make stale. */
export const APPOINTMENT_EFFECTS = ['appointments', 'people', 'departments'] as const;

export const createAppointment = (details: NewAppointment, idempotencyKey: string) =>
  call('POST /appointments', { body: details, idempotencyKey });

export const undoAppointment = (id: string, how: 'cancel' | 'reverse') =>
  call(`POST /appointments/:id/${how}`, { params: { id } });
