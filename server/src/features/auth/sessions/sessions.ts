import type { SignedIn } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { DAY } from '@groupware/core/time';
import { expressionBuilder } from 'kysely';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../../../platform/database';
import { hashToken, newId, newToken } from '../../../platform/ids';
import { sessionsEnded } from '../../../platform/sockets/signals';
import type { Work } from '../../../platform/work';
import { getWorkspace } from '../../workspace';
import { newDeviceToken } from '../passwords/knownDevices';
import type { AccountRow, SessionRow } from '../tables';
import type { Visit } from '../visit';

const IDLE_MS = 30 * DAY;
const LIFETIME_MS = 90 * DAY;

export const liveAt = (now: number) => ({
  seenAfter: now - IDLE_MS,
  createdAfter: now - LIFETIME_MS,
});

export function isLive({ seenAfter, createdAfter }: ReturnType<typeof liveAt>) {
  const session = expressionBuilder<Tables, 'sessions'>();
  return session.and([
    session('sessions.lastSeenAt', '>', seenAfter),
    session('sessions.createdAt', '>', createdAfter),
  ]);
}

export async function startSession(
  work: Visit<Work>,
  { user, account }: { user: User; account: AccountRow },
  proof: Pick<SessionRow, 'passedSecondFactor' | 'authenticatedAt'>,
): Promise<SignedIn> {
  const token = newToken();
  await work.db
    .insertInto('sessions')
    .values({
      ...work.origin,
      ...proof,
      id: newId(),
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt: work.now,
      lastSeenAt: work.now,
    })
    .execute();
  const workspace = await getWorkspace(work, user.workspaceId);
  return { token, user, workspace, deviceToken: newDeviceToken(work, account) };
}

/** Takes effect on their next request, and closes their sockets on every process. */
export async function endSessions(
  work: Work,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<number> {
  const ended = await work.db.deleteFrom('sessions').where(which).returning('id').execute();
  if (ended.length > 0) work.broadcast(sessionsEnded, { sessionIds: ended.map(({ id }) => id) });
  return ended.length;
}

export async function endSession(work: Work, id: string) {
  await endSessions(work, (session) => session('id', '=', id));
}
