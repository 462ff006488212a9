import { CLIENT_EVENTS } from '@groupware/core/contract';
import type { ClientEvents } from '@groupware/core/contract';
import type { Schema } from 'yup';
import { defineEvent } from '../events';
import { transactAs } from '../work';
import type { Acting, Scope, Work } from '../work';
import type { Connection } from './hub';

export interface SocketEvent {
  name: string;
  schema: Schema<unknown>;
  run(scope: Acting<Scope>, data: unknown, connection: Connection): unknown;
}

/** An event that clients send. Like a write route, it is validated and runs in one transaction. */
export const socketEvent = <Name extends keyof ClientEvents>(
  name: Name,
  handle: (
    work: Acting<Work>,
    data: ClientEvents[Name],
    connection: Connection,
  ) => Promise<unknown>,
): SocketEvent => ({
  name,
  schema: CLIENT_EVENTS[name],
  run: (scope, data, connection) =>
    transactAs(scope, (work) => handle(work, data as ClientEvents[Name], connection)),
});

/** It stores nothing, and only ever narrows what a socket is sent. */
export const lookingEvent: SocketEvent = {
  name: 'looking',
  schema: CLIENT_EVENTS.looking,
  run(_, data, connection) {
    const { shown, hidden } = data as ClientEvents['looking'];
    connection.looking = { shown: new Set(shown), hidden: new Set(hidden) };
  },
};

export const socketClosed = defineEvent<{ connectionId: string; userId: string }>('socket.closed');
