import type { OwnFactors } from '@groupware/core/auth';
import { isSentMethod } from '@groupware/core/auth';
import { notFound, refused, sessionInvalid } from '../../../platform/errors';
import type { Acting, Scope, Work } from '../../../platform/work';
import { changeUser } from '../../people';
import { getWorkspace, lockWorkspace } from '../../workspace';
import { findAccount, ownAccountForUpdate } from '../accounts';
import { announceFactor } from '../messages/accountNews';
import { logChange } from '../messages/securityLog';
import type { Visit } from '../visit';
import { enrollmentOptions, usableFactors } from './availability';
import { destinationOf, masked } from './destinations';
import { deleteAllFactors, factorsOf } from './factors';
import { recoveryCodesLeft, replaceRecoveryCodes } from './recoveryCodes';

export async function describeOwnFactors(scope: Acting<Scope>): Promise<OwnFactors> {
  const { actor: user } = scope;
  const account = await findAccount(scope, user.id);
  if (!account) throw sessionInvalid();
  const workspace = await getWorkspace(scope, user.workspaceId);
  return {
    ...(await enrollmentOptions(scope, { user, account }, workspace)),
    factors: (await factorsOf(scope, user.id)).map((factor) => ({
      method: factor.method,
      destination: isSentMethod(factor.method) ? masked(destinationOf(scope, factor)) : null,
    })),
    preferred: user.mfaMethod === 'none' ? null : user.mfaMethod,
    recoveryCodesLeft: await recoveryCodesLeft(scope, user.id),
    recoveryCodesSaved: account.recoveryCodesSaved === 1,
  };
}

async function ownFactorForUpdate(work: Acting<Work>, method: string) {
  const { account } = await ownAccountForUpdate(work);
  const factors = await factorsOf(work, work.actor.id);
  const factor = factors.find((candidate) => candidate.method === method);
  if (!factor) throw notFound('factor');
  return { account, factor, others: factors.filter((other) => other !== factor) };
}

export async function preferFactor(work: Acting<Work>, method: string) {
  const { factor } = await ownFactorForUpdate(work, method);
  return changeUser(work, work.actor.id, { mfaMethod: factor.method });
}

export async function removeFactor(work: Visit<Acting<Work>>, method: string) {
  const { db, actor: user } = work;
  const { account, factor, others } = await ownFactorForUpdate(work, method);
  const usable = await usableFactors(work, { user, account }, others);
  if (usable.length === 0 && (await lockWorkspace(work, user.workspaceId)).mfaRequired) {
    throw refused('last_factor', 'Your company requires a second factor. Add another one first.');
  }

  const key = { userId: user.id, method: factor.method };
  await db
    .deleteFrom('factors')
    .where((row) => row.and(key))
    .execute();
  if (others.length === 0) await returnToPasswordOnly(work, user.id);
  await announceFactor(work, user, factor.method, 'removed');
  const next = others.find((other) => other.method === user.mfaMethod) ?? usable[0] ?? others[0];
  return changeUser(work, user.id, { mfaMethod: next?.method ?? 'none' });
}

/** The sessions go on, but like any that passed only a password they end if the policy comes on. */
async function returnToPasswordOnly(work: Work, userId: string) {
  await deleteAllFactors(work, userId);
  await work.db
    .updateTable('sessions')
    .set({ passedSecondFactor: 0 })
    .where('userId', '=', userId)
    .execute();
}

export async function renewRecoveryCodes(work: Visit<Acting<Work>>) {
  const { actor } = work;
  await ownAccountForUpdate(work);
  if ((await factorsOf(work, actor.id)).length === 0) {
    throw refused('factor_needed', 'Recovery codes come with your first second factor.');
  }
  await logChange(work, actor, 'recovery_codes_replaced');
  return { recoveryCodes: await replaceRecoveryCodes(work, actor.id) };
}
