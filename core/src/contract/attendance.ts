import { pageQuerySchema } from '../api';
import type { Page } from '../api';
import { attendanceQuerySchema, clockInSchema, correctionSchema } from '../attendance';
import type { AttendanceRecord, AttendanceToday } from '../attendance';
import { STAFF_ROLES } from '../people';
import { DONE, replyOf } from './route';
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
