import { appointmentQuerySchema, newAppointmentSchema } from '@groupware/core/appointments';
import { STAFF_ROLES } from '@groupware/core/people';
import { route, writeRoute } from '../../platform/http/route';
import { listAppointments, presentAppointment } from './reading';
import { cancelAppointment, createAppointment, reverseExit } from './writing';

export const routes = [
  route(
    'GET /appointments',
    { summary: 'List appointments, latest first; by default mine', query: appointmentQuerySchema },
    (scope, { query }) => listAppointments(scope, query),
  ),

  writeRoute(
    'POST /appointments',
    {
      summary: 'Record an appointment',
      roles: STAFF_ROLES,
      body: newAppointmentSchema,
      creates: true,
    },
    async (work, { body }) => presentAppointment(work, await createAppointment(work, body)),
  ),

  writeRoute(
    'POST /appointments/:id/cancel',
    { summary: 'Cancel an appointment that is still to come', roles: STAFF_ROLES },
    async (work, { params }) => presentAppointment(work, await cancelAppointment(work, params.id)),
  ),

  writeRoute(
    'POST /appointments/:id/reverse',
    { summary: 'Undo an exit', roles: STAFF_ROLES },
    async (work, { params }) => presentAppointment(work, await reverseExit(work, params.id)),
  ),
];
