import { Readable } from 'node:stream';
import { errorCodes, fastify } from 'fastify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, notFound } from '../errors';
import { refuseUnstorable, validate } from '../validate';
import { scopeOf } from '../work';
import type { Actor, Platform } from '../work';
import { authenticate, authorize } from './access';
import { acceptBodies, MAX_JSON_BYTES, skipRest, tooLarge } from './bodies';
import { errorAnswer } from './errorAnswer';
import type { Route } from './route';
import { refuseUnreadable } from './unreadableRequest';

/** How long a refusal waits for the rest of a body that is too large. */
const SKIP_MS = 1000;
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

declare module 'fastify' {
  interface FastifyRequest {
    actor?: Actor;
  }
}

export function createHttpServer(platform: Platform, routes: Route[]) {
  const sendError = (error: unknown, request: FastifyRequest, reply: FastifyReply) => {
    const isTooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
    const cause = isTooLarge ? tooLarge(request.routeOptions.bodyLimit) : error;
    const { status, body } = errorAnswer(cause, platform.log);
    if (body.retryAfterSeconds) void reply.header('retry-after', body.retryAfterSeconds);
    const send = () => void reply.code(status).type('application/json').send(body);
    if (status !== 413) return send();
    void reply.header('connection', 'close');
    void skipRest(request.raw, AbortSignal.timeout(SKIP_MS)).then(send);
  };
  const { trustProxy } = platform.settings;
  const http = fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
  });

  http.decorateRequest('actor');
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => Promise.reject(notFound('address')));
  http.addHook('onRequest', (_, reply, done) => {
    void reply.headers(API_HEADERS);
    done();
  });
  acceptBodies(http);

  for (const route of routes) mountRoute(http, platform, route);
  return http;
}

function mountRoute(http: FastifyInstance, platform: Platform, route: Route) {
  http.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBytes,
    // Before the body is read, so that a stranger cannot make the server buffer one.
    async onRequest(request) {
      if (route.public) return;
      const scope = scopeOf(platform);
      request.actor = await authenticate(scope, request.headers.authorization);
      authorize(scope, request.actor, route);
    },
    async handler(request, reply) {
      refuseUnstorable(request.params);
      if (route.body && request.body instanceof Readable) {
        throw new ApiError(400, 'bad_request', 'The body is not JSON.');
      }
      const input = {
        params: request.params as object,
        query: route.query && validate<unknown>(route.query, { ...(request.query as object) }),
        body: route.body && validate<unknown>(route.body, request.body ?? {}),
        request,
        reply,
      };
      if (route.creates) void reply.code(201);
      return (await route.run({ ...scopeOf(platform), actor: request.actor }, input)) ?? {};
    },
  });
}
