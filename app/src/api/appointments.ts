import type { Appointment, AppointmentQuery, NewAppointment } from '@groupware/core/appointments';
import { http } from './client';
import { NOT_KEPT, pagedQuery } from './paged';

/** Only one's own stay on the device: other people's include exits that are not yet announced. */
export const appointmentsQuery = (filter: AppointmentQuery) => ({
  ...pagedQuery<Appointment>(['appointments'], '/appointments', filter),
  ...(filter.view !== 'mine' && NOT_KEPT),
});

/** The query keys that an appointment can make stale. */
export const APPOINTMENT_EFFECTS = ['appointments', 'people', 'departments'];

export const createAppointment = (details: NewAppointment, key: string) =>
  http.post<Appointment>('/appointments', details, key);

export const undoAppointment = (id: string, how: 'cancel' | 'reverse') =>
  http.post<Appointment>(`/appointments/${id}/${how}`);
