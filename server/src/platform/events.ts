import { topic } from './topic';
import type { Topic } from './topic';
import type { Delivery, Work } from './work';

/** Something that other features react to, inside the transaction that caused it. */
export type DomainEvent<Payload> = Topic<Work, Payload>;
export const defineEvent = <Payload>(name: string): DomainEvent<Payload> => topic(name);

/** Ids that every server process hears after the commit, to tell the sockets that it holds. */
export type Signal<Payload> = Topic<Delivery, Payload>;
export const defineSignal = <Payload>(name: string): Signal<Payload> => topic(name);
