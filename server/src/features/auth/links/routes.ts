import { emailChangeSchema, tokenSchema } from '@groupware/core/auth';
import { publicRoute, writeRoute } from '../../../platform/http/route';
import { commit, visit } from '../visit';
import { confirmEmailChange, requestEmailChange } from './emailChange';
import { previewLink } from './links';

export const linkRoutes = [
  publicRoute(
    'POST /auth/links/preview',
    { summary: 'Read a reset, enrolment or e-mail link without using it up', body: tokenSchema },
    (scope, { body }) => previewLink(scope, body.token),
  ),

  writeRoute(
    'POST /auth/email/change',
    { summary: 'Mail a link to my new sign-in address', fresh: true, body: emailChangeSchema },
    (work, { body }) => requestEmailChange(work, body.email),
  ),

  publicRoute(
    'POST /auth/email/confirm',
    { summary: 'Move to the address that this link was sent to', body: tokenSchema },
    (scope, { body, request }) =>
      commit(visit(scope, request), (work) => confirmEmailChange(work, body.token)),
  ),
];
