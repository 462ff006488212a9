import { enrollSchema, signInSchema, verifySchema } from '@groupware/core/auth';
import { authenticate, requireFreshSignIn } from '../../platform/http/access';
import { publicRoute, route, writeRoute } from '../../platform/http/route';
import { transact } from '../../platform/work';
import { openEnrollment, proposeFactor } from './enrollment';
import { securitySummary } from './policy';
import { endSession, issueSocketTicket } from './sessions';
import { signIn } from './signIn';
import { verifyCode } from './verify';

export const routes = [
  publicRoute(
    'POST /auth/sign-in',
    { summary: 'Trade a password for a session or a challenge', body: signInSchema },
    (scope, { body }) => signIn(scope, body),
  ),

  publicRoute(
    'POST /auth/mfa/verify',
    { summary: 'Trade a challenge and its code for a session', body: verifySchema },
    (scope, { body }) => verifyCode(scope, body),
  ),

  publicRoute(
    'POST /auth/mfa/enroll',
    {
      summary: 'Start a new factor, with a fresh token or an enrolling challenge',
      body: enrollSchema,
    },
    async (scope, { body, request }) => {
      const { challengeId } = body;
      if (challengeId)
        return transact(scope.platform, (work) => proposeFactor(work, challengeId, body));
      const actor = await authenticate(scope, request.headers.authorization);
      requireFreshSignIn({ ...scope, actor });
      return transact(scope.platform, async (work) =>
        proposeFactor(work, await openEnrollment({ ...work, actor }), body),
      );
    },
  ),

  writeRoute('POST /auth/sign-out', { summary: 'End this session' }, (work) =>
    endSession(work, work.actor.sessionId),
  ),

  writeRoute(
    'POST /auth/socket-ticket',
    { summary: 'A one-use token for `/ws`' },
    issueSocketTicket,
  ),

  route(
    'GET /security',
    { summary: 'The state of sign-in in my workspace', roles: ['admin'] },
    securitySummary,
  ),
];
