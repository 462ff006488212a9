import { setImmediate as nextTurn } from 'node:timers/promises';
import { Merger } from '@groupware/core/api';
import { SECOND } from '@groupware/core/time';
import type { BusMessage } from '../bus';
import type { Handler } from '../topic';
import { scopeOf } from '../work';
import type { Delivery, Platform } from '../work';

/** SQLite answers without a turn of the event loop, so a long queue would hold up everything else. */
const TURN_MS = 20;
/** The last is shorter than an app shows that someone is typing. */
const MERGE_PAUSES_MS = [SECOND / 2, SECOND, 2 * SECOND, 4 * SECOND];

interface Queue {
  last: Promise<unknown>;
  turnEndsAt: number;
}

interface Merged {
  news: unknown;
  send(all: unknown[]): void;
}

/**
 * Hands signals to their receivers. Each workspace has its own queue, so its clients hear of changes
 * in the order of their commits, and never wait for another workspace's.
 */
export class Deliveries {
  /** By workspace. What nobody signed in has caused, such as a job, is under `undefined`. */
  private readonly queues = new Map<string | undefined, Queue>();
  private readonly merger = new Merger<Merged>(MERGE_PAUSES_MS, (latest, all) =>
    latest.send(all.map(({ news }) => news)),
  );
  private readonly platform: Platform;
  private readonly receivers: Handler<Delivery>[];

  constructor(platform: Platform, receivers: Handler<Delivery>[]) {
    this.platform = platform;
    this.receivers = receivers;
  }

  receive({ name, payload, author }: BusMessage) {
    const enqueue = (task: () => unknown) => this.enqueue(author?.workspaceId, task);
    const merge: Delivery['merge'] = (key, news, send) =>
      this.merger.add(`${name} ${key}`, {
        news,
        send: (all) => enqueue(() => send(scopeOf(this.platform), all as (typeof news)[])),
      });
    enqueue(async () => {
      for (const receiver of this.receivers) {
        if (receiver.name !== name) continue;
        await receiver.handle({ ...scopeOf(this.platform), author, merge }, payload);
      }
    });
  }

  /** What is held for merging is dropped, since every client catches up on its next socket. */
  async stop() {
    do {
      await Promise.all([...this.queues.values()].map(({ last }) => last));
      this.merger.clear();
    } while (this.queues.size > 0);
  }

  private enqueue(workspaceId: string | undefined, task: () => unknown) {
    const queue = this.queues.get(workspaceId) ?? {
      last: Promise.resolve(),
      turnEndsAt: performance.now() + TURN_MS,
    };
    // A job or a link may have ended a session, which must hear nothing that came after.
    const last = Promise.all([queue.last, this.queues.get(undefined)?.last])
      .then(() => giveWay(queue))
      .then(task)
      .catch((err: unknown) => this.platform.log.error({ err }, 'A signal was not delivered'))
      .then((): unknown => queue.last === last && this.queues.delete(workspaceId));
    queue.last = last;
    this.queues.set(workspaceId, queue);
  }
}

async function giveWay(queue: Queue) {
  if (performance.now() < queue.turnEndsAt) return;
  await nextTurn();
  queue.turnEndsAt = performance.now() + TURN_MS;
}
