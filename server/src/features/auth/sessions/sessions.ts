import type { SignedIn, SignOutReason } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { DAY } from '@groupware/core/time';
import { expressionBuilder } from 'kysely';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../../../platform/database';
import { inBatches } from '../../../platform/database/batches';
import { hashToken, newId, newToken } from '../../../platform/ids';
import { sessionsEnded } from '../../../platform/sockets/signals';
import type { Scope, Work } from '../../../platform/work';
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
      wrongCodes: 0,
      createdAt: work.now,
      lastSeenAt: work.now,
    })
    .execute();
  const workspace = await getWorkspace(work, user.workspaceId);
  return { token, user, workspace, deviceToken: newDeviceToken(work, account) };
}

/**
 * Takes effect on their next request, and closes their sockets on every process. The reason is kept
 * for when each device next calls; null is for a device that ended its own session.
 */
export async function endSessions(
  work: Work,
  reason: SignOutReason | null,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<number> {
  const { db, now } = work;
  const ended = await db
    .deleteFrom('sessions')
    .where(which)
    .returning(['id', 'tokenHash'])
    .execute();
  if (ended.length > 0) work.broadcast(sessionsEnded, { sessionIds: ended.map(({ id }) => id) });
  const notes = ended.flatMap(({ tokenHash }) =>
    reason ? { tokenHash, reason, expiresAt: now + LIFETIME_MS } : [],
  );
  for (const batch of inBatches(notes))
    await db.insertInto('endedSessions').values(batch).execute();
  return ended.length;
}

/** For a session that its own device gives up. */
export async function endSession(work: Work, id: string) {
  await endSessions(work, null, (session) => session('id', '=', id));
}

/** For a token that opens nothing. Its session is still there if it ran out since the last sweep. */
export async function whyEnded({ db }: Scope, token: string) {
  const tokenHash = hashToken(token);
  const [ended, lapsed] = await Promise.all([
    db
      .selectFrom('endedSessions')
      .select('reason')
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst(),
    db.selectFrom('sessions').select('id').where('tokenHash', '=', tokenHash).executeTakeFirst(),
  ]);
  return lapsed ? 'expired' : ended?.reason;
}
