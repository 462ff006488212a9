import type { Readable } from 'node:stream';
import { ROUTES } from '@groupware/core/contract';
import type {
  BodyOf,
  Endpoint,
  EndpointWith,
  ParamsOf,
  QueryOf,
  ReplyOf,
  RouteSpec,
} from '@groupware/core/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { transactAs } from '../work';
import type { Acting, Actor, Scope, Work } from '../work';
import { oncePerKey } from './idempotency';

export interface RouteInput<Params = object, Query = unknown, Body = unknown> {
  params: Params;
  query: Query;
  body: Body;
  /** For a route that takes raw bytes, `request.body` is their stream. */
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route extends RouteSpec {
  endpoint: Endpoint;
  method: string;
  path: string;
  run(scope: Scope & { actor?: Actor }, input: RouteInput): unknown;
}

/** What a handler gives: a file as a stream, and nothing for an empty object. */
type Outcome<Reply> = [Reply] extends [ArrayBuffer]
  ? Readable
  : [Reply] extends [Record<string, never>]
    ? void
    : Reply;

type Handler<Context, Name extends Endpoint> = (
  context: Context,
  input: RouteInput<ParamsOf<Name>, QueryOf<Name>, BodyOf<Name>>,
) => Outcome<ReplyOf<Name>> | Promise<Outcome<ReplyOf<Name>>>;

type Run<Context> = (context: Context, input: RouteInput) => unknown;

function routeKind<Context, Names extends Endpoint>(
  wrap: (handle: Run<Context>) => Run<Acting<Scope>>,
) {
  return <Name extends Names>(endpoint: Name, handle: Handler<Context, Name>): Route => {
    const [method = '', path = ''] = endpoint.split(' ');
    const spec: RouteSpec = ROUTES[endpoint];
    return { ...spec, endpoint, method, path, run: wrap(handle as Run<Context>) };
  };
}

type Public = EndpointWith<{ public: true }>;
type Private = Exclude<Endpoint, Public>;

/** Needs a session and runs outside any transaction: for reads, and for work that hashes or sends. */
export const route = routeKind<Acting<Scope>, Private>((handle) => handle);

/** Needs a session, runs in one transaction and honours `Idempotency-Key`. */
export const writeRoute = routeKind<Acting<Work>, Private>(
  (handle) => (scope, input) =>
    transactAs(scope, (work) => oncePerKey(work, input.request, () => handle(work, input))),
);

/** Open to anyone. */
export const publicRoute = routeKind<Scope, Public>((handle) => handle);
