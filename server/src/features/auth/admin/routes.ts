import type { User } from '@groupware/core/people';
import { refused } from '../../../platform/errors';
import { route, writeRoute } from '../../../platform/http/route';
import type { RouteInput } from '../../../platform/http/route';
import type { Acting, Work } from '../../../platform/work';
import { listWorkspaceEvents } from '../messages/securityLog';
import { visit } from '../visit';
import { describeAccount, findMember, listAccounts, securitySummary } from './overview';
import { issuePasswordLink, resetFactors, signOut, unlock } from './resets';
import { sendTest, switchSender } from './senders';

type Action<Outcome> = (work: Acting<Work>, user: User) => Promise<Outcome>;

/** Answers with the account as it then stands, and with the link if the action issues one. */
const onAccount =
  <Outcome>(action: Action<Outcome>) =>
  async (work: Acting<Work>, { params, request }: RouteInput<{ id: string }>) => {
    const link = await action(visit(work, request), await findMember(work, params.id));
    return { ...(await describeAccount(work, params.id)), ...link };
  };

/** An admin who reset themselves would be signed out before they could copy the link. */
const onOthersAccount = <Outcome>(action: Action<Outcome>) =>
  onAccount((work, user) => {
    if (user.id !== work.actor.id) return action(work, user);
    throw refused('own_account', 'Change your own password and factors in More.');
  });

export const adminRoutes = [
  route('GET /security', securitySummary),

  route('GET /security/people', (scope, { query }) => listAccounts(scope, query)),

  route('GET /security/people/:id', (scope, { params }) => describeAccount(scope, params.id)),

  writeRoute('POST /security/people/:id/unlock', onAccount(unlock)),
  writeRoute('POST /security/people/:id/sign-out', onAccount(signOut)),
  writeRoute('POST /security/people/:id/reset', onOthersAccount(resetFactors)),
  writeRoute('POST /security/people/:id/password-link', onOthersAccount(issuePasswordLink)),

  route('GET /security/log', (scope, { query }) => listWorkspaceEvents(scope, query)),

  writeRoute('PATCH /security/senders/:method', (work, { params, body, request }) =>
    switchSender(visit(work, request), params.method, body.allowed),
  ),

  route('POST /security/senders/:method/test', (scope, { params, body }) =>
    sendTest(scope, params.method, body.mobile),
  ),
];
