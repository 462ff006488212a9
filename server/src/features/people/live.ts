import type { User } from '@groupware/core/people';
import { defineSignal } from '../../platform/events';

/** A status changes too often for everyone to fetch their lists again, so it travels by itself. */
export const statusSignal =
  defineSignal<Pick<User, 'id' | 'workspaceId' | 'status'>>('people.status');

export const deliverStatus = statusSignal.on(
  ({ platform: { sockets } }, { workspaceId, ...change }) =>
    sockets.send(sockets.usersOf(workspaceId), 'person.status', change),
);
