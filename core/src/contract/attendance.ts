import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import {
  attendanceQuerySchema,
  clockInSchema,
  correctionSchema,
  personMonthSchema,
  proposalSchema,
} from '../attendance';
import type { AttendanceRecord, AttendanceToday, MonthTotal, RemovedDay } from '../attendance';
import { payrollMonthSchema } from '../payroll';
import { STAFF_ROLES } from '../people';
import { DONE, FILE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const attendanceRoutes = {
  'POST /attendance/clock-in': {
    summary: 'Clock in, once a day',
    body: clockInSchema,
    creates: true,
    reply: replyOf<AttendanceRecord>(),
  },
  'POST /attendance/clock-out': {
    summary: 'Close my open shift',
    reply: replyOf<AttendanceRecord>(),
  },
  'GET /attendance/today': {
    summary: 'My open shift, or today’s record',
    reply: replyOf<AttendanceToday>(),
  },
  'GET /attendance': {
    summary: 'A month’s records; by default mine, this month',
    query: attendanceQuerySchema,
    reply: replyOf<Page<AttendanceRecord>>(),
  },
  'GET /attendance/total': {
    summary: 'A month’s hours; by default mine',
    query: personMonthSchema,
    reply: replyOf<MonthTotal>(),
  },
  'GET /attendance/removed': {
    summary: 'A month’s removed days, all on one page; by default mine',
    query: personMonthSchema,
    reply: replyOf<Page<RemovedDay>>(),
  },
  'GET /attendance/present': {
    summary: 'Today’s records of my reports; for HR and admins, of everyone',
    query: pageQuerySchema,
    reply: replyOf<Page<AttendanceRecord>>(),
  },
  'GET /attendance/export': {
    summary: 'Everyone’s days of a month, as CSV',
    roles: STAFF_ROLES,
    query: payrollMonthSchema,
    reply: FILE,
  },
  'POST /attendance/:id/proposal': {
    summary: 'Say when I left, having forgotten to clock out',
    body: proposalSchema,
    reply: replyOf<AttendanceRecord>(),
  },
  'POST /attendance/:id/accept': {
    summary: 'Accept a proposed clock-out; 409 if it is no longer this one',
    roles: STAFF_ROLES,
    body: proposalSchema,
    reply: replyOf<AttendanceRecord>(),
  },
  'GET /attendance/forgotten': {
    summary: 'Shifts that were never closed',
    roles: STAFF_ROLES,
    query: pageQuerySchema,
    reply: replyOf<Page<AttendanceRecord>>(),
  },
  'POST /attendance/corrections': {
    summary: 'Set the times of someone’s day',
    roles: STAFF_ROLES,
    body: correctionSchema,
    reply: replyOf<AttendanceRecord>(),
  },
  'DELETE /attendance/:id': { summary: 'Remove a record', roles: STAFF_ROLES, reply: DONE },
} satisfies RouteSpecs;
