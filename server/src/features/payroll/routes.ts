import {
  baseChangeSchema,
  payProfileChangesSchema,
  payrollMonthSchema,
  payslipQuerySchema,
} from '@groupware/core/payroll';
import { STAFF_ROLES } from '@groupware/core/people';
import { route, writeRoute } from '../../platform/http/route';
import { validate } from '../../platform/validate';
import { usersWithRole } from '../people';
import { changeBase, discardDraft, reopen } from './mending';
import { findPayslip, listPayslips, presentPayslip } from './payslips';
import { changePayProfile, readPayProfile } from './profiles';
import { reviewMonth } from './review';
import { publishMonth, runPayroll } from './runs';

/** Pay is the one thing that an admin cannot do in HR's place. */
const roles = ['hr'] as const;

const monthIn = (params: object) => validate(payrollMonthSchema, { ...params }).month;

export const routes = [
  route(
    'GET /payroll/status',
    { summary: 'Whether anyone can run payroll', roles: STAFF_ROLES },
    async (scope) => ({
      hasHr: (await usersWithRole(scope, scope.actor.workspaceId, 'hr')).length > 0,
    }),
  ),

  route(
    'GET /pay-profiles/:userId',
    { summary: 'My pay items; for HR, anyone’s' },
    (scope, { params }) => readPayProfile(scope, params.userId),
  ),

  writeRoute(
    'PATCH /pay-profiles/:userId',
    { summary: 'Set someone’s pay items', roles, body: payProfileChangesSchema },
    (work, { params, body }) => changePayProfile(work, params.userId, body),
  ),

  writeRoute(
    'POST /payroll/runs',
    { summary: 'Draft a month’s payslips', roles, body: payrollMonthSchema, creates: true },
    (work, { body }) => runPayroll(work, body.month),
  ),

  route(
    'GET /payroll/runs/:month',
    { summary: 'A month’s totals and flags', roles },
    (scope, { params }) => reviewMonth(scope, monthIn(params)),
  ),

  writeRoute(
    'POST /payroll/runs/:month/publish',
    { summary: 'Publish a month’s drafts', roles },
    (work, { params }) => publishMonth(work, monthIn(params)),
  ),

  route(
    'GET /payslips',
    { summary: 'List the payslips that I may see', query: payslipQuerySchema },
    (scope, { query }) => listPayslips(scope, query),
  ),

  route('GET /payslips/:id', { summary: 'One payslip' }, async (scope, { params }) =>
    presentPayslip(scope, await findPayslip(scope, params.id)),
  ),

  writeRoute(
    'PATCH /payslips/:id',
    { summary: 'Change a draft’s base', roles, body: baseChangeSchema },
    async (work, { params, body }) => presentPayslip(work, await changeBase(work, params.id, body)),
  ),

  writeRoute('DELETE /payslips/:id', { summary: 'Discard a draft', roles }, (work, { params }) =>
    discardDraft(work, params.id),
  ),

  writeRoute(
    'POST /payslips/:id/reopen',
    { summary: 'Draft a correction of a published payslip', roles, creates: true },
    async (work, { params }) => presentPayslip(work, await reopen(work, params.id)),
  ),
];
