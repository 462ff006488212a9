import { defineSignal } from '../events';
import type { Work } from '../work';

const staleSignal = defineSignal<{ userIds: string[]; key: string[] }>('stale');

export const sessionsEnded = defineSignal<{ sessionIds: string[] }>('sessions.ended');

/** Tells these people's devices to fetch again whatever they cache under a query key. */
export function markStale(work: Work, userIds: Iterable<string>, ...key: string[]) {
  work.broadcast(staleSignal, { userIds: [...new Set(userIds)], key });
}

export const socketReceivers = [
  staleSignal.on(({ platform }, { userIds, key }) =>
    platform.sockets.send(userIds, 'stale', { key }),
  ),
  sessionsEnded.on(({ platform }, { sessionIds }) => platform.sockets.endSessions(sessionIds)),
];
