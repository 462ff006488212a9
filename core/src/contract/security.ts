import type { Page } from '../api';
import {
  accountsQuerySchema,
  securityLogQuerySchema,
  senderSwitchSchema,
  testSendSchema,
} from '../auth';
import type { AccountState, IssuedLink, SecurityEvent, SecuritySummary } from '../auth';
import { replyOf } from './route';
import type { RouteSpecs } from './route';

const ADMIN = ['admin'] as const;

export const securityRoutes = {
  'GET /security': {
    summary: 'The state of sign-in in my workspace',
    roles: ADMIN,
    reply: replyOf<SecuritySummary>(),
  },
  'GET /security/people': {
    summary: 'Who is enrolled and who is locked',
    roles: ADMIN,
    query: accountsQuerySchema,
    reply: replyOf<Page<AccountState>>(),
  },
  'GET /security/people/:id': {
    summary: 'One person’s sign-in',
    roles: ADMIN,
    reply: replyOf<AccountState>(),
  },
  'POST /security/people/:id/unlock': {
    summary: 'End a lock',
    roles: ADMIN,
    fresh: true,
    reply: replyOf<AccountState>(),
  },
  'POST /security/people/:id/sign-out': {
    summary: 'End all of someone’s sessions',
    roles: ADMIN,
    fresh: true,
    reply: replyOf<AccountState>(),
  },
  'POST /security/people/:id/reset': {
    summary: 'Remove someone’s factors, for an enrolment link',
    roles: ADMIN,
    fresh: true,
    reply: replyOf<AccountState & IssuedLink>(),
  },
  'POST /security/people/:id/password-link': {
    summary: 'Issue a password reset link',
    roles: ADMIN,
    fresh: true,
    reply: replyOf<AccountState & IssuedLink>(),
  },
  'GET /security/log': {
    summary: 'The audit log, newest first',
    roles: ADMIN,
    query: securityLogQuerySchema,
    reply: replyOf<Page<SecurityEvent>>(),
  },
  'PATCH /security/senders/:method': {
    summary: 'Allow or forbid codes by SMS or e-mail',
    roles: ADMIN,
    fresh: true,
    body: senderSwitchSchema,
    reply: replyOf<SecuritySummary>(),
  },
  'POST /security/senders/:method/test': {
    summary: 'Send a test message',
    roles: ADMIN,
    body: testSendSchema,
    reply: replyOf<{ destination: string }>(),
  },
} satisfies RouteSpecs;
