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
export const socketEvent = <Data>(
  name: string,
  schema: Schema<Data>,
  handle: (work: Acting<Work>, data: Data, connection: Connection) => Promise<unknown>,
): SocketEvent => ({
  name,
  schema,
  run: ({ platform, actor }, data, connection) =>
    transact(platform, (work) => handle({ ...work, actor }, data as Data, connection)),
});

export const socketClosed = defineEvent<{ connectionId: string; userId: string }>('socket.closed');
