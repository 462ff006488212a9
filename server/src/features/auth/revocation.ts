import type { SignOutReason } from '@groupware/core/auth';
import type { Work } from '../../platform/work';
import { endSessions } from './sessions/sessions';

/** Ends all that an earlier password or factor earned: sessions and half-finished sign-ins. */
export async function signOutEverywhere(work: Work, userId: string, reason: SignOutReason) {
  await endSessions(work, reason, (session) => session('userId', '=', userId));
  await work.db.deleteFrom('challenges').where('userId', '=', userId).execute();
}
