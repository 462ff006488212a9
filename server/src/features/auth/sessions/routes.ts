import { publicRoute, route, writeRoute } from '../../../platform/http/route';
import { listOwnEvents } from '../messages/securityLog';
import { issueSocketTicket } from './authenticator';
import { endDevice, endDeviceByHash, endOtherDevices, listDevices } from './devices';
import { endSession } from './sessions';

export const sessionRoutes = [
  writeRoute('POST /auth/sign-out', (work) => endSession(work, work.actor.sessionId)),

  publicRoute('POST /auth/sign-out-by-hash', (scope, { body }) =>
    endDeviceByHash(scope, body.tokenHash),
  ),

  writeRoute('POST /auth/socket-ticket', issueSocketTicket),

  route('GET /auth/devices', (scope, { query }) => listDevices(scope, query)),

  writeRoute('DELETE /auth/devices', endOtherDevices),

  writeRoute('DELETE /auth/devices/:id', (work, { params }) => endDevice(work, params.id)),

  route('GET /auth/activity', (scope, { query }) => listOwnEvents(scope, query)),
];
