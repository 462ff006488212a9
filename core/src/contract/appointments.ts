import type { Page } from '../api';
import { appointmentQuerySchema, newAppointmentSchema } from '../appointments';
import type { Appointment, HandoverPlan } from '../appointments';
import { STAFF_ROLES } from '../people';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const appointmentRoutes = {
  'GET /appointments': {
    summary: 'List appointments, latest first; by default mine',
    query: appointmentQuerySchema,
    reply: replyOf<Page<Appointment>>(),
  },
  'POST /appointments': {
    summary: 'Record an appointment',
    roles: STAFF_ROLES,
    body: newAppointmentSchema,
    creates: true,
    reply: replyOf<Appointment>(),
  },
  'POST /appointments/:id/cancel': {
    summary: 'Cancel an appointment that is still to come',
    roles: STAFF_ROLES,
    reply: replyOf<Appointment>(),
  },
  'POST /appointments/:id/reverse': {
    summary: 'Undo an exit',
    roles: STAFF_ROLES,
    reply: replyOf<Appointment>(),
  },
  'GET /people/:id/handover': {
    summary: 'What someone’s exit would pass on, and to whom',
    roles: STAFF_ROLES,
    reply: replyOf<HandoverPlan>(),
  },
} satisfies RouteSpecs;
