import type { CacheKey } from '@groupware/core/api';
import { defineSignal } from '../events';
import type { Work } from '../work';

const staleSignal = defineSignal<{ userIds: string[]; key: CacheKey }>('stale');

const staleForAll = defineSignal<{ workspaceId: string; key: CacheKey }>('stale.workspace');

export const sessionsEnded = defineSignal<{ sessionIds: string[] }>('sessions.ended');

/** Tells these people's devices to fetch again whatever they cache under a query key. */
export function markStale(work: Work, userIds: Iterable<string>, ...key: CacheKey) {
  work.broadcast(staleSignal, { userIds: [...new Set(userIds)], key });
}

/** The same for everyone in a workspace, without loading who they are. */
export function markStaleForWorkspace(work: Work, workspaceId: string, ...key: CacheKey) {
  work.broadcast(staleForAll, { workspaceId, key });
}

export const socketReceivers = [
  staleForAll.on(({ platform: { sockets }, author }, { workspaceId, key }) =>
    sockets.sendStale(sockets.usersOf(workspaceId), key, author?.id),
  ),
  staleSignal.on(({ platform, author }, { userIds, key }) =>
    platform.sockets.sendStale(userIds, key, author?.id),
  ),
  sessionsEnded.on(({ platform }, { sessionIds }) => platform.sockets.endSessions(sessionIds)),
];
