import type { Workspace } from '@groupware/core/workspace';
import { momentOf } from '../../../platform/clock';
import { refused } from '../../../platform/errors';
import { defineEvent } from '../../../platform/events';
import { requireFreshSignIn } from '../../../platform/http/access';
import { defineJob } from '../../../platform/jobs/define';
import type { Acting, Work } from '../../../platform/work';
import { activeUsers } from '../../people';
import { startRequiringFactor, workspaceChanged } from '../../workspace';
import { factorsOf } from '../factors/factors';
import { logChange } from '../messages/securityLog';
import { endSessions } from '../sessions/sessions';

export const factorRequired = defineEvent<{ workspaceId: string }>('auth.factor-required');

export const enforcePolicy = workspaceChanged.on(async (work, { before, after, by }) => {
  const acting = { ...work, actor: by };
  const subject = { workspaceId: after.id };
  if (before.ownMobileEditable !== after.ownMobileEditable) {
    await logChange(acting, subject, after.ownMobileEditable ? 'own_mobile_on' : 'own_mobile_off');
  }
  // Also for a new time zone, in which the day starts at another moment.
  await scheduleStart(work, after);
  const isSame = (field: keyof Workspace) => before[field] === after[field];
  if (isSame('mfaRequired') && isSame('mfaRequiredFrom')) return;

  requireFreshSignIn(acting);
  if (after.mfaRequired || after.mfaRequiredFrom) await requireOwnFactor(acting);
  if (after.mfaRequired) return endPasswordOnlySessions(acting, after.id);
  await logChange(acting, subject, after.mfaRequiredFrom ? 'factor_announced' : 'factor_optional');
});

export const policyStart = defineJob<string>('auth.policy-start', async (work, workspaceId) => {
  if (await startRequiringFactor(work, workspaceId)) {
    await endPasswordOnlySessions(work, workspaceId);
  }
});

function scheduleStart(work: Work, { id, mfaRequiredFrom, timeZone }: Workspace) {
  if (!mfaRequiredFrom) return policyStart.cancel(work, id);
  const runAt = momentOf(mfaRequiredFrom, '00:00', timeZone);
  return policyStart.schedule(work, { id, runAt, payload: id });
}

async function requireOwnFactor(work: Acting<Work>) {
  if ((await factorsOf(work, work.actor.id)).length > 0) return;
  throw refused('factor_needed', 'Set up your own second factor before you require one.');
}

async function endPasswordOnlySessions(work: Work, workspaceId: string) {
  const members = activeUsers(work.db)
    .clearSelect()
    .select('id')
    .where('workspaceId', '=', workspaceId);
  await endSessions(work, 'policy', (session) =>
    session('passedSecondFactor', '=', 0).and('userId', 'in', members),
  );
  await work.emit(factorRequired, { workspaceId });
  await logChange(work, { workspaceId }, 'factor_required');
}
