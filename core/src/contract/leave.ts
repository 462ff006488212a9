import type { Count, Page } from '../api';
import {
  awayQuerySchema,
  balanceChangesSchema,
  leaveDecisionSchema,
  leaveQuerySchema,
  leaveSettingsSchema,
  newLeaveRequestSchema,
} from '../leave';
import type { Absence, LeaveBalance, LeaveRequest, LeaveSettings } from '../leave';
import { STAFF_ROLES } from '../people';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

export const leaveRoutes = {
  'GET /leave/balances/:userId/:year': {
    summary: 'Someone’s leave balance for a year',
    reply: replyOf<LeaveBalance>(),
  },
  'PATCH /leave/balances/:userId/:year': {
    summary: 'Set a balance',
    roles: STAFF_ROLES,
    body: balanceChangesSchema,
    reply: replyOf<LeaveBalance>(),
  },
  'GET /leave/settings': {
    summary: 'The yearly grant, and what draws on it',
    reply: replyOf<LeaveSettings>(),
  },
  'PATCH /leave/settings': {
    summary: 'Change the yearly grant, or what draws on it',
    roles: STAFF_ROLES,
    body: leaveSettingsSchema,
    reply: replyOf<LeaveSettings>(),
  },
  'GET /leave/away': {
    summary: 'Who is off on some days, never with the type',
    query: awayQuerySchema,
    reply: replyOf<Page<Absence>>(),
  },
  'GET /leave/waiting': { summary: 'How many requests wait for me', reply: replyOf<Count>() },
  'GET /leave/requests': {
    summary: 'List leave requests; by default mine',
    query: leaveQuerySchema,
    reply: replyOf<Page<LeaveRequest>>(),
  },
  'POST /leave/requests': {
    summary: 'Ask for leave',
    body: newLeaveRequestSchema,
    creates: true,
    reply: replyOf<LeaveRequest>(),
  },
  'GET /leave/requests/:id': { summary: 'One leave request', reply: replyOf<LeaveRequest>() },
  'POST /leave/requests/:id/decision': {
    summary: 'Approve or reject a request',
    body: leaveDecisionSchema,
    reply: replyOf<LeaveRequest>(),
  },
  'POST /leave/requests/:id/cancel': {
    summary: 'Cancel a request, and return its days',
    reply: replyOf<LeaveRequest>(),
  },
} satisfies RouteSpecs;
