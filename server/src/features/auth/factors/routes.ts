import { authenticate, requireFreshSignIn } from '../../../platform/http/access';
import { publicRoute, route, writeRoute } from '../../../platform/http/route';
import { answerWithCode } from '../signIn/answers';
import { challengeForUpdate } from '../signIn/challenges';
import { commit, visit } from '../visit';
import { openOwnEnrollment, proposeFactor } from './enrollment';
import { describeOwnFactors, preferFactor, removeFactor, renewRecoveryCodes } from './ownFactors';
import { noteCodesSaved } from './recoveryCodes';

export const factorRoutes = [
  publicRoute('POST /auth/mfa/enroll', async (scope, { body, request }) => {
    const { challengeId } = body;
    if (challengeId) {
      return answerWithCode(scope, async (work) =>
        proposeFactor(work, await challengeForUpdate(work, challengeId), body),
      );
    }
    const acting = { ...scope, actor: await authenticate(scope, request.headers.authorization) };
    requireFreshSignIn(acting);
    return answerWithCode(acting, async (work) =>
      proposeFactor(work, await openOwnEnrollment(work), body),
    );
  }),

  route('GET /auth/factors', describeOwnFactors),

  writeRoute('POST /auth/factors/:method/prefer', (work, { params }) =>
    preferFactor(work, params.method),
  ),

  writeRoute('DELETE /auth/factors/:method', (work, { params, request }) =>
    removeFactor(visit(work, request), params.method),
  ),

  writeRoute('POST /auth/recovery-codes/saved', (work) =>
    noteCodesSaved(work, work.actor.id, true),
  ),

  // Not a write route, which would keep the codes for a repeated `Idempotency-Key`.
  route('POST /auth/recovery-codes', (scope, { request }) =>
    commit(visit(scope, request), renewRecoveryCodes),
  ),
];
