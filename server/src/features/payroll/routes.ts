import { payrollMonthSchema } from '@groupware/core/payroll';
import { asDownload } from '../../platform/http/download';
import { route, writeRoute } from '../../platform/http/route';
import { validate } from '../../platform/validate';
import { usersWithRole } from '../people';
import { changeBase, discardDraft, reopen, writeOffShortfall } from './mending';
import { writeMonthSheet } from './monthSheet';
import { writePayslipPage } from './payslipPage';
import { findPayslip, listPayslips, presentPayslip } from './payslips';
import { changePayProfile, readPayHistory, readPayProfile } from './profiles';
import { publishMonth } from './publishing';
import { reviewMonth } from './review';
import { restoreDraft, runPayroll } from './runs';
import { changeSettings, readSettings } from './settings';

const monthIn = (params: object) => validate(payrollMonthSchema, { ...params }).month;

export const routes = [
  route('GET /payroll/status', async (scope) => ({
    hasHr: (await usersWithRole(scope, scope.actor.workspaceId, 'hr')).length > 0,
  })),

  route('GET /payroll/settings', readSettings),

  writeRoute('PATCH /payroll/settings', (work, { body }) => changeSettings(work, body)),

  route('GET /pay-profiles/:userId/history', (scope, { params }) =>
    readPayHistory(scope, params.userId),
  ),

  route('GET /pay-profiles/:userId', (scope, { params }) => readPayProfile(scope, params.userId)),

  writeRoute('PATCH /pay-profiles/:userId', (work, { params, body }) =>
    changePayProfile(work, params.userId, body),
  ),

  writeRoute('POST /payroll/runs', (work, { body }) => runPayroll(work, body.month)),

  route('GET /payroll/runs/:month', (scope, { params }) => reviewMonth(scope, monthIn(params))),

  writeRoute('POST /payroll/runs/:month/publish', (work, { params }) =>
    publishMonth(work, monthIn(params)),
  ),

  writeRoute('POST /payroll/runs/:month/restore', (work, { params, body }) =>
    restoreDraft(work, monthIn(params), body.userId),
  ),

  route('GET /payroll/runs/:month/export', async (scope, { params, reply }) => {
    const month = monthIn(params);
    const sheet = await writeMonthSheet(scope, month);
    return asDownload(reply, `payroll-${month}.csv`, 'text/csv', sheet);
  }),

  route('GET /payslips', (scope, { query }) => listPayslips(scope, query)),

  route('GET /payslips/:id', async (scope, { params }) =>
    presentPayslip(scope, await findPayslip(scope, params.id)),
  ),

  route('GET /payslips/:id/file', async (scope, { params, reply }) => {
    const payslip = await findPayslip(scope, params.id);
    const page = await writePayslipPage(scope, payslip);
    return asDownload(reply, `payslip-${payslip.month}.html`, 'text/html', page);
  }),

  writeRoute('POST /payslips/:id/write-off', async (work, { params }) =>
    presentPayslip(work, await writeOffShortfall(work, params.id)),
  ),

  writeRoute('PATCH /payslips/:id', async (work, { params, body }) =>
    presentPayslip(work, await changeBase(work, params.id, body)),
  ),

  writeRoute('DELETE /payslips/:id', (work, { params }) => discardDraft(work, params.id)),

  writeRoute('POST /payslips/:id/reopen', async (work, { params }) =>
    presentPayslip(work, await reopen(work, params.id)),
  ),
];
