import type { Page } from '../api';
import {
  baseChangeSchema,
  payProfileChangesSchema,
  payrollMonthSchema,
  payrollSettingsSchema,
  payslipQuerySchema,
  restoreDraftSchema,
} from '../payroll';
import type {
  FlaggedPayslip,
  PayHistory,
  PayProfile,
  PayrollRun,
  PayrollSettings,
  Payslip,
} from '../payroll';
import { STAFF_ROLES } from '../people';
import { DONE, FILE, replyOf } from './route';
import type { RouteSpecs } from './route';

/** Pay is the one thing that an admin cannot do in HR's place. */
const HR = ['hr'] as const;

export const payrollRoutes = {
  'GET /payroll/status': {
    summary: 'Whether anyone can run payroll',
    roles: STAFF_ROLES,
    reply: replyOf<{ hasHr: boolean }>(),
  },
  'GET /payroll/settings': {
    summary: 'The unpaid break',
    roles: HR,
    reply: replyOf<PayrollSettings>(),
  },
  'PATCH /payroll/settings': {
    summary: 'Set the unpaid break',
    roles: HR,
    body: payrollSettingsSchema,
    reply: replyOf<PayrollSettings>(),
  },
  'GET /pay-profiles/:userId/history': {
    summary: 'Who set my pay items, and from when; for HR, anyone’s',
    reply: replyOf<PayHistory>(),
  },
  'GET /pay-profiles/:userId': {
    summary: 'My pay items; for HR, anyone’s',
    reply: replyOf<PayProfile>(),
  },
  'PATCH /pay-profiles/:userId': {
    summary: 'Set someone’s pay items',
    roles: HR,
    body: payProfileChangesSchema,
    reply: replyOf<PayProfile>(),
  },
  'POST /payroll/runs': {
    summary: 'Draft a month’s payslips',
    roles: HR,
    body: payrollMonthSchema,
    creates: true,
    reply: replyOf<PayrollRun>(),
  },
  'GET /payroll/runs/:month': {
    summary: 'A month’s totals and flags',
    roles: HR,
    reply: replyOf<PayrollRun>(),
  },
  'POST /payroll/runs/:month/publish': {
    summary: 'Publish a month’s drafts',
    roles: HR,
    reply: replyOf<PayrollRun>(),
  },
  'POST /payroll/runs/:month/restore': {
    summary: 'Run a month again, with someone whose draft was discarded',
    roles: HR,
    body: restoreDraftSchema,
    reply: replyOf<PayrollRun>(),
  },
  'GET /payroll/runs/:month/export': {
    summary: 'A month’s payslips, drafts included, as CSV',
    roles: HR,
    reply: FILE,
  },
  'GET /payslips': {
    summary: 'List the payslips that I may see',
    query: payslipQuerySchema,
    reply: replyOf<Page<Payslip>>(),
  },
  'GET /payslips/:id': { summary: 'One payslip', reply: replyOf<FlaggedPayslip>() },
  'GET /payslips/:id/file': { summary: 'One payslip, as a page to save or print', reply: FILE },
  'POST /payslips/:id/write-off': {
    summary: 'Write off a draft’s net below zero',
    roles: HR,
    reply: replyOf<FlaggedPayslip>(),
  },
  'PATCH /payslips/:id': {
    summary: 'Change a draft’s base',
    roles: HR,
    body: baseChangeSchema,
    reply: replyOf<FlaggedPayslip>(),
  },
  'DELETE /payslips/:id': { summary: 'Discard a draft', roles: HR, reply: DONE },
  'POST /payslips/:id/reopen': {
    summary: 'Draft a correction of a published payslip',
    roles: HR,
    creates: true,
    reply: replyOf<FlaggedPayslip>(),
  },
} satisfies RouteSpecs;
