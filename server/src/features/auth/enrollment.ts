import type { Enrollment, EnrollRequest } from '@groupware/core/auth';
import { forbidden } from '../../platform/errors';
import type { Acting, Work } from '../../platform/work';
import { getUser } from '../people';
import { getWorkspace } from '../workspace';
import { newAuthenticatorSecret, otpauthUri } from './authenticatorCodes';
import { holdChallenge, openChallenge } from './challenges';

export const openEnrollment = (work: Acting<Work>) =>
  openChallenge(work, {
    userId: work.actor.id,
    purpose: 'enroll',
    sessionId: work.actor.sessionId,
  });

/** Puts a new, still inactive factor on an enrolling challenge. */
export async function proposeFactor(
  work: Work,
  challengeId: string,
  { method }: EnrollRequest,
): Promise<Enrollment> {
  const { challenge } = await holdChallenge(work, challengeId);
  if (challenge.purpose !== 'enroll') throw forbidden('Sign in with your second factor first.');
  const user = await getUser(work, challenge.userId);
  const workspace = await getWorkspace(work, user.workspaceId);
  const secret = newAuthenticatorSecret();
  await work.db
    .updateTable('challenges')
    .set({ pendingMethod: method, pendingSecret: work.platform.secrets.seal(secret) })
    .where('idHash', '=', challenge.idHash)
    .execute();
  return { challengeId, otpauthUri: otpauthUri(secret, workspace.name, user.email) };
}
