import {
  accountsQuerySchema,
  securityLogQuerySchema,
  senderSwitchSchema,
  testSendSchema,
} from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { refused } from '../../../platform/errors';
import { route, writeRoute } from '../../../platform/http/route';
import type { Acting, Work } from '../../../platform/work';
import { listWorkspaceEvents } from '../messages/securityLog';
import { visit } from '../visit';
import { describeAccount, findMember, listAccounts, securitySummary } from './overview';
import { issuePasswordLink, resetFactors, signOut, unlock } from './resets';
import { sendTest, switchSender } from './senders';

const roles = ['admin'] as const;

type Action = (work: Acting<Work>, user: User) => Promise<object | void>;

/** Answers with the account as it then stands, and with the link if the action issues one. */
const accountAction = (name: string, summary: string, action: Action) =>
  writeRoute(
    `POST /security/people/:id/${name}` as 'POST /:id',
    { summary, roles, fresh: true },
    async (work, { params, request }) => {
      const link = await action(visit(work, request), await findMember(work, params.id));
      return { ...(await describeAccount(work, params.id)), ...link };
    },
  );

/** An admin who reset themselves would be signed out before they could copy the link. */
const onOthers =
  (action: Action): Action =>
  (work, user) => {
    if (user.id !== work.actor.id) return action(work, user);
    throw refused('own_account', 'Change your own password and factors in More.');
  };

export const adminRoutes = [
  route(
    'GET /security',
    { summary: 'The state of sign-in in my workspace', roles },
    securitySummary,
  ),

  route(
    'GET /security/people',
    { summary: 'Who is enrolled and who is locked', roles, query: accountsQuerySchema },
    (scope, { query }) => listAccounts(scope, query),
  ),

  route(
    'GET /security/people/:id',
    { summary: 'One person’s sign-in', roles },
    (scope, { params }) => describeAccount(scope, params.id),
  ),

  accountAction('unlock', 'End a lock', unlock),
  accountAction('sign-out', 'End all of someone’s sessions', signOut),
  accountAction('reset', 'Remove someone’s factors, for an enrolment link', onOthers(resetFactors)),
  accountAction('password-link', 'Issue a password reset link', onOthers(issuePasswordLink)),

  route(
    'GET /security/log',
    { summary: 'The audit log, newest first', roles, query: securityLogQuerySchema },
    (scope, { query }) => listWorkspaceEvents(scope, query),
  ),

  writeRoute(
    'PATCH /security/senders/:method',
    {
      summary: 'Allow or forbid codes by SMS or e-mail',
      roles,
      fresh: true,
      body: senderSwitchSchema,
    },
    (work, { params, body, request }) =>
      switchSender(visit(work, request), params.method, body.allowed),
  ),

  route(
    'POST /security/senders/:method/test',
    { summary: 'Send a test message', roles, body: testSendSchema },
    (scope, { params, body }) => sendTest(scope, params.method, body.mobile),
  ),
];
