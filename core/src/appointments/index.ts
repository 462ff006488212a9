import type { InferType } from 'yup';
import { pageFields } from '../api';
import type { PersonRef } from '../people';
import { positionTitle } from '../people';
import type { Day } from '../time';
import { choice, day, id, shape } from '../validation';

export const APPOINTMENT_KINDS = [
  'hire',
  'transfer',
  'promotion',
  'leave_of_absence',
  'exit',
] as const;
export type AppointmentKind = (typeof APPOINTMENT_KINDS)[number];

/** Only an exit is ever `reversed`. */
export type AppointmentState = 'scheduled' | 'applied' | 'cancelled' | 'reversed';

export interface Appointment {
  id: string;
  userId: string;
  user: PersonRef;
  kind: AppointmentKind;
  /** It applies at the start of this day. For an exit, the day after the last working day. */
  effective: Day;
  newDepartmentId: string | null;
  newDepartmentName: string | null;
  newPosition: string | null;
  newManagerId: string | null;
  newManagerName: string | null;
  state: AppointmentState;
}

export const HANDED_OVER = ['reports', 'approvals', 'leaveRequests', 'givenTodos'] as const;

/** What someone's exit would pass on, were it to take effect now. */
export interface HandoverPlan {
  /** Null for an admin whom nobody can replace. */
  successor: PersonRef | null;
  counts: Record<(typeof HANDED_OVER)[number], number>;
}

export const newAppointmentSchema = shape({
  userId: id().required(),
  kind: choice(APPOINTMENT_KINDS).required(),
  effective: day().required(),
  newDepartmentId: id().nullable(),
  newPosition: positionTitle().nullable(),
  newManagerId: id().nullable(),
});
export type NewAppointment = InferType<typeof newAppointmentSchema>;

export const appointmentQuerySchema = shape({
  ...pageFields,
  /** By default the caller's own; `all` and other people's are for HR and admins. */
  view: choice(['mine', 'all']),
  userId: id(),
});
export type AppointmentQuery = InferType<typeof appointmentQuerySchema>;
