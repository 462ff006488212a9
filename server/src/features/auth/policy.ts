import type { SecuritySummary } from '@groupware/core/auth';
import { refused } from '../../platform/errors';
import { requireFreshSignIn } from '../../platform/http/access';
import type { Acting, Scope } from '../../platform/work';
import { activeUsers } from '../people';
import { workspaceChanged } from '../workspace';
import { endSessions } from './sessions';

const membersOf = ({ db }: Scope, workspaceId: string) =>
  activeUsers(db).clearSelect().where('workspaceId', '=', workspaceId);

export const securitySummary = (scope: Acting<Scope>): Promise<SecuritySummary> =>
  membersOf(scope, scope.actor.workspaceId)
    .select(({ fn }) => fn.countAll<number>().as('peopleWithoutFactor'))
    .where('mfaMethod', '=', 'none')
    .executeTakeFirstOrThrow();

export const enforcePolicy = workspaceChanged.on(async (work, { before, after, by }) => {
  if (before.mfaRequired === after.mfaRequired) return;
  requireFreshSignIn({ now: work.now, actor: by });
  if (!after.mfaRequired) return;
  if (by.mfaMethod === 'none') {
    throw refused('factor_needed', 'Set up your own second factor before you require one.');
  }
  const members = membersOf(work, after.id).select('id');
  await endSessions(work, (session) =>
    session('passedSecondFactor', '=', 0).and('userId', 'in', members),
  );
});
