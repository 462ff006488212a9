import { payrollMonthSchema } from '@groupware/core/payroll';
import { route, writeRoute } from '../../platform/http/route';
import { validate } from '../../platform/validate';
import { usersWithRole } from '../people';
import { changeBase, discardDraft, reopen } from './mending';
import { findPayslip, listPayslips, presentPayslip } from './payslips';
import { changePayProfile, readPayProfile } from './profiles';
import { reviewMonth } from './review';
import { publishMonth, runPayroll } from './runs';

const monthIn = (params: object) => validate(payrollMonthSchema, { ...params }).month;

export const routes = [
  route('GET /payroll/status', async (scope) => ({
    hasHr: (await usersWithRole(scope, scope.actor.workspaceId, 'hr')).length > 0,
  })),

  route('GET /pay-profiles/:userId', (scope, { params }) => readPayProfile(scope, params.userId)),

  writeRoute('PATCH /pay-profiles/:userId', (work, { params, body }) =>
    changePayProfile(work, params.userId, body),
  ),

  writeRoute('POST /payroll/runs', (work, { body }) => runPayroll(work, body.month)),

  route('GET /payroll/runs/:month', (scope, { params }) => reviewMonth(scope, monthIn(params))),

  writeRoute('POST /payroll/runs/:month/publish', (work, { params }) =>
    publishMonth(work, monthIn(params)),
  ),

  route('GET /payslips', (scope, { query }) => listPayslips(scope, query)),

  route('GET /payslips/:id', async (scope, { params }) =>
    presentPayslip(scope, await findPayslip(scope, params.id)),
  ),

  writeRoute('PATCH /payslips/:id', async (work, { params, body }) =>
    presentPayslip(work, await changeBase(work, params.id, body)),
  ),

  writeRoute('DELETE /payslips/:id', (work, { params }) => discardDraft(work, params.id)),

  writeRoute('POST /payslips/:id/reopen', async (work, { params }) =>
    presentPayslip(work, await reopen(work, params.id)),
  ),
];
