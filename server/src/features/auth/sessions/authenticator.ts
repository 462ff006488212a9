import { MINUTE, SECOND } from '@groupware/core/time';
import { prepared } from '../../../platform/database/prepared';
import { hashToken, newToken } from '../../../platform/ids';
import type { Acting, Authenticator, Scope, Work } from '../../../platform/work';
import { activeUsers } from '../../people';
import { isLive, liveAt, whyEnded } from './sessions';

const TICKET_MS = 30 * SECOND;
/** `lastSeenAt` is written this seldom, so that a read does not wait for the disk. */
const SEEN_PRECISION_MS = 5 * MINUTE;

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

// Every request and every socket frame runs one of these.
const actorBy = (column: 'id' | 'tokenHash') =>
  prepared((db, values: ReturnType<typeof liveAt> & { value: string }) =>
    activeUsers(db)
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .select(['sessions.id as sessionId', 'authenticatedAt', 'lastSeenAt'])
      .where(`sessions.${column}`, '=', values.value)
      .where(isLive(values)),
  );
const lookUps = { id: actorBy('id'), tokenHash: actorBy('tokenHash') };

async function findActor({ db, now }: Scope, column: keyof typeof lookUps, value: string) {
  const [found] = await lookUps[column](db, { ...liveAt(now), value });
  if (!found) return undefined;
  const { lastSeenAt, ...actor } = found;
  if (now - lastSeenAt >= SEEN_PRECISION_MS) {
    await db
      .updateTable('sessions')
      .set({ lastSeenAt: now })
      .where('id', '=', actor.sessionId)
      .execute()
      // On a full disk, reading must go on.
      .catch(() => undefined);
  }
  return actor;
}

export const authenticator: Authenticator = {
  byToken: (scope, token) => findActor(scope, 'tokenHash', hashToken(token)),
  bySession: (scope, sessionId) => findActor(scope, 'id', sessionId),
  whyEnded,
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
