import type { Role } from '@groupware/core/people';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Schema } from 'yup';
import { transact } from '../work';
import type { Acting, Actor, Scope, Work } from '../work';
import { oncePerKey } from './idempotency';

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Endpoint = `${'GET' | 'HEAD' | 'OPTIONS' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RouteOptions<Query = unknown, Body = unknown> {
  summary: string;
  /** Who may call it; by default anyone who is signed in. */
  roles?: readonly Role[];
  /** Needs a sign-in under ten minutes old. */
  fresh?: boolean;
  query?: Schema<Query>;
  body?: Schema<Body>;
  /** Takes up to this many raw bytes in place of JSON. `request.body` is then their stream. */
  maxBytes?: number;
  /** Answers 201. */
  creates?: boolean;
}

export interface RouteInput<Path = string, Query = unknown, Body = unknown> {
  params: Record<ParamNames<Path>, string>;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route extends RouteOptions {
  method: string;
  path: string;
  isPublic: boolean;
  run(scope: Scope & { actor?: Actor }, input: RouteInput): unknown;
}

type Run<Context> = (context: Context, input: RouteInput) => unknown;

function routeKind<Context>(isPublic: boolean, wrap: (handle: Run<Context>) => Run<Acting<Scope>>) {
  return <Path extends Endpoint, Query = undefined, Body = undefined>(
    endpoint: Path,
    options: RouteOptions<Query, Body>,
    handle: (context: Context, input: RouteInput<Path, Query, Body>) => unknown,
  ): Route => {
    const [method = '', path = ''] = endpoint.split(' ');
    return { ...options, method, path, isPublic, run: wrap(handle as Run<Context>) };
  };
}

/** Needs a session and runs outside any transaction: for reads, and for work that hashes or sends. */
export const route = routeKind<Acting<Scope>>(false, (handle) => handle);

/** Needs a session, runs in one transaction and honours `Idempotency-Key`. */
export const writeRoute = routeKind<Acting<Work>>(
  false,
  (handle) =>
    ({ platform, actor }, input) =>
      transact(platform, (work) => {
        const acting = { ...work, actor };
        return oncePerKey(acting, input.request, () => handle(acting, input));
      }),
);

/** Open to anyone. */
export const publicRoute = routeKind<Scope>(true, (handle) => handle);
