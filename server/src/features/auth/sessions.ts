import type { SignedIn } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import { DAY, MINUTE, SECOND } from '@groupware/core/time';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { bit } from '../../platform/database';
import type { Tables } from '../../platform/database';
import type { Authenticator } from '../../platform/feature';
import { hashToken, newId, newToken } from '../../platform/ids';
import { sessionsEnded } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { activeUsers } from '../people';
import { getWorkspace } from '../workspace';

export const IDLE_MS = 30 * DAY;
export const LIFETIME_MS = 90 * DAY;
const TICKET_MS = 30 * SECOND;
/** `lastSeenAt` is written this seldom, so that a read does not wait for the disk. */
const SEEN_PRECISION_MS = 5 * MINUTE;

export async function startSession(
  work: Work,
  user: User,
  { passedSecondFactor }: { passedSecondFactor: boolean },
): Promise<SignedIn> {
  const token = newToken();
  await work.db
    .insertInto('sessions')
    .values({
      id: newId(),
      userId: user.id,
      tokenHash: hashToken(token),
      passedSecondFactor: bit(passedSecondFactor),
      createdAt: work.now,
      authenticatedAt: work.now,
      lastSeenAt: work.now,
    })
    .execute();
  return { token, user, workspace: await getWorkspace(work, user.workspaceId) };
}

/** Takes effect on their next request, and closes their sockets on every process. */
export async function endSessions(
  work: Work,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
) {
  const ended = await work.db.deleteFrom('sessions').where(which).returning('id').execute();
  if (ended.length > 0) work.broadcast(sessionsEnded, { sessionIds: ended.map(({ id }) => id) });
}

export const endSession = (work: Work, id: string) =>
  endSessions(work, (session) => session('id', '=', id));

/** A one-use stand-in for the token, so that a proxy's log of `/ws?token=` holds nothing lasting. */
export async function issueSocketTicket({ db, now, actor }: Acting<Work>) {
  const ticket = newToken();
  await db
    .insertInto('socketTickets')
    .values({
      ticketHash: hashToken(ticket),
      sessionId: actor.sessionId,
      expiresAt: now + TICKET_MS,
    })
    .execute();
  return { ticket };
}

async function findActor({ db, now }: Scope, column: 'id' | 'tokenHash', value: string) {
  const found = await activeUsers(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['sessions.id as sessionId', 'authenticatedAt', 'lastSeenAt'])
    .where(`sessions.${column}`, '=', value)
    .where('lastSeenAt', '>', now - IDLE_MS)
    .where('sessions.createdAt', '>', now - LIFETIME_MS)
    .executeTakeFirst();
  if (!found) return undefined;
  const { lastSeenAt, ...actor } = found;
  if (now - lastSeenAt >= SEEN_PRECISION_MS) {
    await db
      .updateTable('sessions')
      .set({ lastSeenAt: now })
      .where('id', '=', actor.sessionId)
      .execute();
  }
  return actor;
}

export const authenticator: Authenticator = {
  byToken: (scope, token) => findActor(scope, 'tokenHash', hashToken(token)),
  bySession: (scope, sessionId) => findActor(scope, 'id', sessionId),
  async bySocketToken(scope, token) {
    const ticket = await scope.db
      .deleteFrom('socketTickets')
      .where('ticketHash', '=', hashToken(token))
      .where('expiresAt', '>', scope.now)
      .returning('sessionId')
      .executeTakeFirst();
    return ticket ? this.bySession(scope, ticket.sessionId) : this.byToken(scope, token);
  },
};
