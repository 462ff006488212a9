import {
  challengeIdSchema,
  challengePasswordSchema,
  enrollmentLinkSchema,
  reauthenticateSchema,
  sendSchema,
  signInSchema,
  verifySchema,
} from '@groupware/core/auth';
import { publicRoute, route } from '../../../platform/http/route';
import { commit, visit } from '../visit';
import { resumeChallenge, sendCode } from './answers';
import { enrollByLink, proposePassword, reauthenticate, signIn } from './passwordStep';
import { verifyCode } from './verify';

export const signInRoutes = [
  publicRoute(
    'POST /auth/sign-in',
    { summary: 'Trade a password for a session or a challenge', body: signInSchema },
    (scope, { body, request }) => signIn(visit(scope, request), body),
  ),

  route(
    'POST /auth/reauthenticate',
    { summary: 'Sign in again, for a session that replaces this one', body: reauthenticateSchema },
    (scope, { body, request }) => reauthenticate(visit(scope, request), body.password),
  ),

  publicRoute(
    'POST /auth/mfa/link',
    {
      summary: 'Trade an admin’s enrolment link and the password for an enrolling challenge',
      body: enrollmentLinkSchema,
    },
    (scope, { body, request }) => enrollByLink(visit(scope, request), body),
  ),

  publicRoute(
    'POST /auth/mfa/status',
    { summary: 'A challenge as it stands; sends nothing', body: challengeIdSchema },
    (scope, { body }) => commit(scope, (work) => resumeChallenge(work, body.challengeId)),
  ),

  publicRoute(
    'POST /auth/mfa/send',
    { summary: 'Send a code by SMS or e-mail', body: sendSchema },
    (scope, { body }) => sendCode(scope, body),
  ),

  publicRoute(
    'POST /auth/mfa/password',
    { summary: 'Put a new password on a challenge that needs one', body: challengePasswordSchema },
    (scope, { body }) => proposePassword(scope, body),
  ),

  publicRoute(
    'POST /auth/mfa/verify',
    { summary: 'Trade a challenge and its code for a session', body: verifySchema },
    (scope, { body, request }) => verifyCode(visit(scope, request), body),
  ),
];
