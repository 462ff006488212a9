import {
  balanceChangesSchema,
  balanceKeySchema,
  leaveDecisionSchema,
  leaveQuerySchema,
  leaveSettingsSchema,
  newLeaveRequestSchema,
} from '@groupware/core/leave';
import { STAFF_ROLES } from '@groupware/core/people';
import { route, writeRoute } from '../../platform/http/route';
import { validate } from '../../platform/validate';
import { changeBalance, changeSettings, readBalance, readSettings } from './balances';
import { countWaiting, findRequest, listRequests, presentRequest } from './reading';
import { cancel, decide, requestLeave } from './requests';

const yearIn = (params: object) => Number(validate(balanceKeySchema, { ...params }).year);

export const routes = [
  route(
    'GET /leave/balances/:userId/:year',
    { summary: 'Someone’s leave balance for a year' },
    (scope, { params }) => readBalance(scope, params.userId, yearIn(params)),
  ),

  writeRoute(
    'PATCH /leave/balances/:userId/:year',
    { summary: 'Set a balance', roles: STAFF_ROLES, body: balanceChangesSchema },
    (work, { params, body }) => changeBalance(work, params.userId, yearIn(params), body),
  ),

  route('GET /leave/settings', { summary: 'The yearly grant' }, readSettings),

  writeRoute(
    'PATCH /leave/settings',
    { summary: 'Change the yearly grant', roles: STAFF_ROLES, body: leaveSettingsSchema },
    (work, { body }) => changeSettings(work, body),
  ),

  route('GET /leave/waiting', { summary: 'How many requests wait for me' }, countWaiting),

  route(
    'GET /leave/requests',
    { summary: 'List leave requests; by default mine', query: leaveQuerySchema },
    (scope, { query }) => listRequests(scope, query),
  ),

  writeRoute(
    'POST /leave/requests',
    { summary: 'Ask for leave', body: newLeaveRequestSchema, creates: true },
    async (work, { body }) => presentRequest(work, await requestLeave(work, body)),
  ),

  route('GET /leave/requests/:id', { summary: 'One leave request' }, async (scope, { params }) =>
    presentRequest(scope, await findRequest(scope, params.id)),
  ),

  writeRoute(
    'POST /leave/requests/:id/decision',
    { summary: 'Approve or reject a request', body: leaveDecisionSchema },
    async (work, { params, body }) => presentRequest(work, await decide(work, params.id, body)),
  ),

  writeRoute(
    'POST /leave/requests/:id/cancel',
    { summary: 'Cancel a request, and return its days' },
    async (work, { params }) => presentRequest(work, await cancel(work, params.id)),
  ),
];
