import { accountNameSchema, passwordChangeSchema, passwordResetSchema } from '@groupware/core/auth';
import { publicRoute, route } from '../../../platform/http/route';
import { visit } from '../visit';
import { changePassword } from './change';
import { forgotPassword, resetPassword } from './reset';

export const passwordRoutes = [
  route(
    'POST /auth/password/change',
    {
      summary: 'Change my password; gives the token to use from then on',
      fresh: true,
      body: passwordChangeSchema,
    },
    (scope, { body, request }) => changePassword(visit(scope, request), body),
  ),

  publicRoute(
    'POST /auth/password/forgot',
    { summary: 'Mail a reset link, if there is such an account', body: accountNameSchema },
    async (scope, { body, request }) => {
      await scope.platform.rateLimiter.admit(scope, `forgot ${request.ip}`);
      return forgotPassword(scope, body);
    },
  ),

  publicRoute(
    'POST /auth/password/reset',
    { summary: 'Choose a new password with a reset link', body: passwordResetSchema },
    (scope, { body, request }) => resetPassword(visit(scope, request), body),
  ),
];
