import { balanceKeySchema } from '@groupware/core/leave';
import { route, writeRoute } from '../../platform/http/route';
import { validate } from '../../platform/validate';
import { listAway } from './absences';
import { changeBalance, readBalance } from './balances';
import { countWaiting, findRequest, listRequests, presentRequest } from './reading';
import { cancel, decide, requestLeave } from './requests';
import { changeSettings, readSettings } from './settings';

const yearIn = (params: object) => Number(validate(balanceKeySchema, { ...params }).year);

export const routes = [
  route('GET /leave/balances/:userId/:year', (scope, { params }) =>
    readBalance(scope, params.userId, yearIn(params)),
  ),

  writeRoute('PATCH /leave/balances/:userId/:year', (work, { params, body }) =>
    changeBalance(work, params.userId, yearIn(params), body),
  ),

  route('GET /leave/settings', readSettings),

  writeRoute('PATCH /leave/settings', (work, { body }) => changeSettings(work, body)),

  route('GET /leave/away', (scope, { query }) => listAway(scope, query)),

  route('GET /leave/waiting', countWaiting),

  route('GET /leave/requests', (scope, { query }) => listRequests(scope, query)),

  writeRoute('POST /leave/requests', async (work, { body }) =>
    presentRequest(work, await requestLeave(work, body)),
  ),

  route('GET /leave/requests/:id', async (scope, { params }) =>
    presentRequest(scope, await findRequest(scope, params.id)),
  ),

  writeRoute('POST /leave/requests/:id/decision', async (work, { params, body }) =>
    presentRequest(work, await decide(work, params.id, body)),
  ),

  writeRoute('POST /leave/requests/:id/cancel', async (work, { params }) =>
    presentRequest(work, await cancel(work, params.id)),
  ),
];
