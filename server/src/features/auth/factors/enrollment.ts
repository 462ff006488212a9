import type { EnrollRequest } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import type { Workspace } from '@groupware/core/workspace';
import { forbidden, invalidField } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { changeUser } from '../../people';
import { getWorkspace } from '../../workspace';
import { ownAccountForUpdate } from '../accounts';
import { voidLinks } from '../links/links';
import { announceFactor } from '../messages/accountNews';
import { openChallenge, withFactors } from '../signIn/challenges';
import type { HeldChallenge } from '../signIn/challenges';
import type { ChallengeRow, FactorRow } from '../tables';
import type { Visit } from '../visit';
import { newAuthenticatorSecret } from './authenticatorCodes';
import { enrollmentOptions, numberOnFile, obstructed } from './availability';
import { destinationOf, requireE164 } from './destinations';
import { factorsOf, saveFactor } from './factors';
import { replaceRecoveryCodes } from './recoveryCodes';

export async function openOwnEnrollment(work: Acting<Work>) {
  const { actor: user } = work;
  const { account } = await ownAccountForUpdate(work);
  const enrolled = await factorsOf(work, user.id);
  return openChallenge(work, { user, account, enrolled }, 'enroll', user.sessionId);
}

/** Puts a new, still inactive factor on an enrolling challenge. */
export async function proposeFactor(
  work: Work,
  held: HeldChallenge,
  { method, mobile }: EnrollRequest,
): Promise<HeldChallenge> {
  const { challenge, user } = held;
  if (challenge.purpose !== 'enroll') throw forbidden('Sign in with your second factor first.');
  const workspace = await getWorkspace(work, user.workspaceId);
  const { obstacles, anyMobile } = await enrollmentOptions(work, held, workspace);
  if (obstacles[method]) throw obstructed(method, obstacles[method]);

  const seal = (secret: string) => work.platform.secrets.seal(secret);
  const secrets = {
    totp: async () => (await keyShownOnDevice(work, challenge)) ?? seal(newAuthenticatorSecret()),
    email: () => seal(user.email),
    sms: () => seal(numberToEnroll(user, workspace, mobile, anyMobile)),
  };
  const pendingSecret = await secrets[method]();
  const authenticatorKey = method === 'totp' ? pendingSecret : challenge.authenticatorKey;
  const pending = { pendingMethod: method, pendingSecret, authenticatorKey };
  await work.db
    .updateTable('challenges')
    .set(pending)
    .where('idHash', '=', challenge.idHash)
    .execute();
  return withFactors(work, { ...held, challenge: { ...challenge, ...pending } });
}

/** The key may already be in an authenticator app. A device is known by its challenge or session. */
async function keyShownOnDevice(
  { db }: Work,
  { userId, sessionId, authenticatorKey }: ChallengeRow,
) {
  if (authenticatorKey || !sessionId) return authenticatorKey;
  const earlier = await db
    .selectFrom('challenges')
    .select('authenticatorKey')
    .where((other) => other.and({ userId, sessionId }))
    .where('authenticatorKey', 'is not', null)
    .executeTakeFirst();
  return earlier?.authenticatorKey;
}

function numberToEnroll(
  user: User,
  workspace: Workspace,
  typed: string | undefined,
  anyMobile: boolean,
) {
  const onFile = numberOnFile(user, workspace);
  const number = requireE164(typed ?? onFile ?? '', workspace);
  if (anyMobile || number === onFile) return number;
  throw invalidField('mobile', 'Codes can only go to your number on file. Ask HR to change it.');
}

/** Makes a factor that a code has confirmed active and preferred. */
export async function confirmFactor(
  work: Visit<Work>,
  { enrolled }: HeldChallenge,
  factor: FactorRow,
) {
  const { userId, method } = factor;
  // An authenticator was stored with the step that its code used up.
  if (method !== 'totp') await saveFactor(work, factor);
  // From now on a password alone must not add a factor: by a challenge, a link or a session.
  await work.db
    .deleteFrom('challenges')
    .where((other) => other.and({ userId, purpose: 'enroll' }))
    .execute();
  // A change of address that a password alone asked for would take e-mail codes with it.
  await voidLinks(work, userId, 'enroll', 'email');
  await work.db
    .updateTable('sessions')
    .set({ authenticatedAt: 0 })
    .where((session) => session.and({ userId, passedSecondFactor: 0 }))
    .execute();

  const user = await changeUser(work, userId, { mfaMethod: method });
  const hadOne = enrolled.some((earlier) => earlier.method === method);
  await announceFactor(work, user, method, hadOne ? 'replaced' : 'added');
  const recoveryCodes = enrolled.length ? undefined : await replaceRecoveryCodes(work, userId);
  return { user, recoveryCodes };
}

/** Codes that went to the old sign-in address follow it to the new one, which a link has proved. */
export async function moveEmailCodes(work: Work, before: User, email: string) {
  const factor = (await factorsOf(work, before.id)).find(({ method }) => method === 'email');
  if (factor && destinationOf(work, factor) === before.email) {
    await saveFactor(work, { ...factor, secret: work.platform.secrets.seal(email) });
  }
  await work.db
    .deleteFrom('challenges')
    .where((pending) => pending.and({ userId: before.id, pendingMethod: 'email' }))
    .execute();
}
