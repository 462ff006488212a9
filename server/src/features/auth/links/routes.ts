import { publicRoute, writeRoute } from '../../../platform/http/route';
import { commit, visit } from '../visit';
import { confirmEmailChange, requestEmailChange } from './emailChange';
import { previewLink } from './links';

export const linkRoutes = [
  publicRoute('POST /auth/links/preview', (scope, { body }) => previewLink(scope, body.token)),

  writeRoute('POST /auth/email/change', (work, { body }) => requestEmailChange(work, body.email)),

  publicRoute('POST /auth/email/confirm', (scope, { body, request }) =>
    commit(visit(scope, request), (work) => confirmEmailChange(work, body.token)),
  ),
];
