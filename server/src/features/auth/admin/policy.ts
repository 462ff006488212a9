import { refused } from '../../../platform/errors';
import { requireFreshSignIn } from '../../../platform/http/access';
import type { Acting, Work } from '../../../platform/work';
import { activeUsers } from '../../people';
import { workspaceChanged } from '../../workspace';
import { factorsOf } from '../factors/factors';
import { logChange } from '../messages/securityLog';
import { endSessions } from '../sessions/sessions';

export const enforcePolicy = workspaceChanged.on(async (work, { before, after, by }) => {
  const acting = { ...work, actor: by };
  const subject = { workspaceId: after.id };
  if (before.ownMobileEditable !== after.ownMobileEditable) {
    await logChange(acting, subject, after.ownMobileEditable ? 'own_mobile_on' : 'own_mobile_off');
  }
  if (before.mfaRequired === after.mfaRequired) return;
  requireFreshSignIn(acting);
  if (after.mfaRequired) await requireFactorOfAll(acting);
  await logChange(acting, subject, after.mfaRequired ? 'factor_required' : 'factor_optional');
});

async function requireFactorOfAll(work: Acting<Work>) {
  if ((await factorsOf(work, work.actor.id)).length === 0) {
    throw refused('factor_needed', 'Set up your own second factor before you require one.');
  }
  const members = activeUsers(work.db)
    .clearSelect()
    .select('id')
    .where('workspaceId', '=', work.actor.workspaceId);
  await endSessions(work, (session) =>
    session('passedSecondFactor', '=', 0).and('userId', 'in', members),
  );
}
