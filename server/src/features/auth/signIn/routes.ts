import { publicRoute, route } from '../../../platform/http/route';
import { commit, visit } from '../visit';
import { resumeChallenge, sendCode } from './answers';
import { lockStands } from './lockout';
import { enrollByLink, proposePassword, reauthenticate, signIn } from './passwordStep';
import { verifyCode } from './verify';

export const signInRoutes = [
  publicRoute('POST /auth/sign-in', (scope, { body, request }) =>
    signIn(visit(scope, request), body),
  ),

  route('POST /auth/reauthenticate', (scope, { body, request }) =>
    reauthenticate(visit(scope, request), body.password),
  ),

  publicRoute('POST /auth/mfa/link', (scope, { body, request }) =>
    enrollByLink(visit(scope, request), body),
  ),

  publicRoute('POST /auth/mfa/status', (scope, { body }) =>
    commit(scope, (work) => resumeChallenge(work, body.challengeId)),
  ),

  publicRoute('POST /auth/lock/status', async (scope, { body }) => ({
    locked: await lockStands(scope, body.lockToken),
  })),

  publicRoute('POST /auth/mfa/send', (scope, { body }) => sendCode(scope, body)),

  publicRoute('POST /auth/mfa/password', (scope, { body }) => proposePassword(scope, body)),

  publicRoute('POST /auth/mfa/verify', (scope, { body, request }) =>
    verifyCode(visit(scope, request), body),
  ),
];
