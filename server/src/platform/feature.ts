import type { FastifyInstance } from 'fastify';
import type { Db } from './database';
import type { Migrations } from './database/migrations';
import type { Route } from './http/route';
import type { JobHandler } from './jobs/define';
import type { SocketEvent } from './sockets/socketEvent';
import type { Handler } from './topic';
import type { Delivery, Platform, Work } from './work';

/** All that a feature hands to the server. */
export interface Feature {
  migrations?: Migrations;
  routes?: Route[];
  socketEvents?: SocketEvent[];
  /** Reactions to domain events. */
  listeners?: Handler<Work>[];
  /** Reactions to signals. */
  receivers?: Handler<Delivery>[];
  jobs?: JobHandler[];
  /** Any one sealed value that it stores, which the key must open before the server starts. */
  storedSecret?(db: Db): Promise<string | undefined>;
  /** For what a route cannot express, such as another protocol's handler. */
  mount?(http: FastifyInstance, platform: Platform): Promise<void> | void;
}
