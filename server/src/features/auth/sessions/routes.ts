import { pageQuerySchema } from '@groupware/core/api';
import { route, writeRoute } from '../../../platform/http/route';
import { listOwnEvents } from '../messages/securityLog';
import { issueSocketTicket } from './authenticator';
import { endDevice, endOtherDevices, listDevices } from './devices';
import { endSession } from './sessions';

export const sessionRoutes = [
  writeRoute('POST /auth/sign-out', { summary: 'End this session' }, (work) =>
    endSession(work, work.actor.sessionId),
  ),

  writeRoute(
    'POST /auth/socket-ticket',
    { summary: 'A one-use token for `/ws`' },
    issueSocketTicket,
  ),

  route(
    'GET /auth/devices',
    { summary: 'Where I am signed in, newest first', query: pageQuerySchema },
    (scope, { query }) => listDevices(scope, query),
  ),

  writeRoute(
    'DELETE /auth/devices',
    { summary: 'Sign out all my other devices', fresh: true },
    endOtherDevices,
  ),

  writeRoute(
    'DELETE /auth/devices/:id',
    { summary: 'Sign out one of my devices', fresh: true },
    (work, { params }) => endDevice(work, params.id),
  ),

  route(
    'GET /auth/activity',
    { summary: 'Sign-in attempts on my account and changes to it', query: pageQuerySchema },
    (scope, { query }) => listOwnEvents(scope, query),
  ),
];
