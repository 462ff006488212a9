import type { Work } from '../../platform/work';
import { endSessions } from './sessions/sessions';

/** Ends all that an earlier password or factor earned: sessions and half-finished sign-ins. */
export async function signOutEverywhere(work: Work, userId: string) {
  await endSessions(work, (session) => session('userId', '=', userId));
  await work.db.deleteFrom('challenges').where('userId', '=', userId).execute();
}
