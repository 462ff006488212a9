import type { SignOutReason } from '@groupware/core/auth';
import { defineEvent } from '../../platform/events';
import type { Work } from '../../platform/work';
import { endSessions } from './sessions/sessions';

/** For whatever else lets a device in, and must end when all of someone's other sessions do. */
export const signedOutEverywhere = defineEvent<{ userId: string }>('auth.signed-out-everywhere');

/** Ends all that an earlier password or factor earned: sessions and half-finished sign-ins. */
export async function signOutEverywhere(work: Work, userId: string, reason: SignOutReason) {
  await endSessions(work, reason, (session) => session('userId', '=', userId));
  await work.db.deleteFrom('challenges').where('userId', '=', userId).execute();
  await work.emit(signedOutEverywhere, { userId });
}
