import { CLIENT_EVENTS } from '@groupware/core/contract';
import type { ClientEvents } from '@groupware/core/contract';
import type { Schema } from 'yup';
import { defineEvent } from '../events';
import { transact } from '../work';
import type { Acting, Scope, Work } from '../work';
import type { Connection } from './hub';

export interface SocketEvent {
  name: string;
  schema: Schema<unknown>;
  run(scope: Acting<Scope>, data: unknown, connection: Connection): Promise<unknown>;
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
  run: ({ platform, actor }, data, connection) =>
    transact(platform, (work) =>
      handle({ ...work, actor }, data as ClientEvents[Name], connection),
    ),
});

export const socketClosed = defineEvent<{ connectionId: string; userId: string }>('socket.closed');
