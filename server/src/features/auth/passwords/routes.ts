import { publicRoute, route } from '../../../platform/http/route';
import { visit } from '../visit';
import { changePassword } from './change';
import { forgotPassword, resetPassword } from './reset';

export const passwordRoutes = [
  route('POST /auth/password/change', (scope, { body, request }) =>
    changePassword(visit(scope, request), body),
  ),

  publicRoute('POST /auth/password/forgot', async (scope, { body, request }) => {
    await scope.platform.rateLimiter.admit(scope, `forgot ${request.ip}`);
    return forgotPassword(scope, body);
  }),

  publicRoute('POST /auth/password/reset', (scope, { body, request }) =>
    resetPassword(visit(scope, request), body),
  ),
];
