import type { ServerEvents } from '@groupware/core/api';
import { defineSignal } from '../../platform/events';
import type { Work } from '../../platform/work';

interface Delivery<Name extends keyof ServerEvents = keyof ServerEvents> {
  userIds: string[];
  event: Name;
  data: ServerEvents[Name];
}

const delivery = defineSignal<Delivery>('meetings.delivery');

/** Sends an event to these people after the commit. It travels whole, since none of it is stored. */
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
