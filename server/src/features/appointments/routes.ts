import { route, writeRoute } from '../../platform/http/route';
import { listAppointments, presentAppointment } from './reading';
import { cancelAppointment, createAppointment, reverseExit } from './writing';

export const routes = [
  route('GET /appointments', (scope, { query }) => listAppointments(scope, query)),

  writeRoute('POST /appointments', async (work, { body }) =>
    presentAppointment(work, await createAppointment(work, body)),
  ),

  writeRoute('POST /appointments/:id/cancel', async (work, { params }) =>
    presentAppointment(work, await cancelAppointment(work, params.id)),
  ),

  writeRoute('POST /appointments/:id/reverse', async (work, { params }) =>
    presentAppointment(work, await reverseExit(work, params.id)),
  ),
];
