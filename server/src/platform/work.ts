import type { SignOutReason } from '@groupware/core/auth';
import type { User } from '@groupware/core/people';
import type { Logger } from 'pino';
import type { Author, Bus, BusMessage } from './bus';
import type { Clock } from './clock';
import type { Db } from './database';
import type { RateLimiter } from './http/rateLimiter';
import type { Secrets } from './secrets';
import type { Senders } from './senders';
import type { Settings } from './settings';
import type { SocketHub } from './sockets/hub';
import type { Handler, Topic } from './topic';

/** What one server process shares among its features. */
export interface Platform {
  settings: Settings;
  /** The base of links that are sent to people. */
  publicUrl: string;
  db: Db;
  clock: Clock;
  log: Logger;
  secrets: Secrets;
  senders: Senders;
  bus: Bus;
  sockets: SocketHub;
  rateLimiter: RateLimiter;
  authenticator: Authenticator;
  listeners: Handler<Work>[];
}

/** How the platform learns who is calling. Each gives nothing for a session that has ended. */
export interface Authenticator {
  byToken(scope: Scope, token: string): Promise<Actor | undefined>;
  bySocketToken(scope: Scope, token: string): Promise<Actor | undefined>;
  bySession(scope: Scope, sessionId: string): Promise<Actor | undefined>;
  whyEnded(scope: Scope, token: string): Promise<SignOutReason | undefined>;
}

/** The signed-in user behind a request. */
export interface Actor extends User {
  sessionId: string;
  /** When this session last proved who it is. */
  authenticatedAt: number;
}

/** What reading needs. Inside a transaction, `db` is that transaction. */
export interface Scope {
  db: Db;
  now: number;
  platform: Platform;
}

/** One transaction. Nothing slow belongs inside: hash and send before or after it. */
export interface Work extends Scope {
  /** Runs other features' listeners in this transaction; any of them may refuse by throwing. */
  emit<Payload>(event: Topic<Work, Payload>, payload: Payload): Promise<void>;
  /** Tells every server process, once this transaction has committed. */
  broadcast<Payload>(signal: Topic<Delivery, Payload>, payload: Payload): void;
  afterCommit(callback: () => void): void;
}

/** What the receiver of a signal gets. */
export interface Delivery extends Scope {
  author?: Author;
  /**
   * Sends at once, and then gathers what follows under the same key into ever fewer sends. Of those
   * gathered, only the last one's `send` runs.
   */
  merge<News>(key: string, news: News, send: (scope: Scope, all: News[]) => unknown): void;
}

export type Acting<Context> = Context & { actor: Actor };

export const scopeOf = (platform: Platform): Scope => ({
  db: platform.db,
  now: platform.clock.now(),
  platform,
});

export async function transact<Result>(
  platform: Platform,
  task: (work: Work) => Promise<Result>,
  author?: Author,
): Promise<Result> {
  const messages: BusMessage[] = [];
  const callbacks: (() => void)[] = [];
  const result = await platform.db.transaction().execute(async (db) => {
    const work: Work = {
      db,
      now: platform.clock.now(),
      platform,
      async emit(event, payload) {
        for (const listener of platform.listeners) {
          if (listener.name === event.name) await listener.handle(work, payload);
        }
      },
      broadcast: ({ name }, payload) => messages.push({ name, payload, author }),
      afterCommit: (callback) => callbacks.push(callback),
    };
    const outcome = await task(work);
    if (messages.length > 0) await platform.bus.publish(work, messages);
    return outcome;
  });
  for (const callback of callbacks) callback();
  return result;
}

/** A transaction for a signed-in user. Its signals travel in the queue of their workspace. */
export const transactAs = <Result>(
  { platform, actor }: Acting<Scope>,
  task: (work: Acting<Work>) => Promise<Result>,
) =>
  transact(platform, (work) => task({ ...work, actor }), {
    id: actor.id,
    workspaceId: actor.workspaceId,
  });
