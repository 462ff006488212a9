import type { ServerEvents } from '@groupware/core/api';
import { defineSignal } from '../../platform/events';
import type { Work } from '../../platform/work';

interface Delivery<Name extends keyof ServerEvents = keyof ServerEvents> {
  userIds: string[];
  event: Name;
  data: ServerEvents[Name];
}

const delivery = defineSignal<Delivery>('chat.delivery');

/** Sends one event to these people's sockets after the commit, with no further query. */
export function tell<Name extends keyof ServerEvents>(
  work: Work,
  userIds: string[],
  event: Name,
  data: ServerEvents[Name],
) {
  work.broadcast(delivery, { userIds, event, data });
}

export const deliverLive = delivery.on(({ platform }, { userIds, event, data }) =>
  platform.sockets.send(userIds, event, data),
);
