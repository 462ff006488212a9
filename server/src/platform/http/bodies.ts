import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

export const MAX_JSON_BYTES = 1024 * 1024;
const MAX_SKIPPED_BYTES = 32 * 1024 * 1024;

export const tooLarge = (limit: number) =>
  new ApiError(413, 'too_large', `This is over the limit of ${Math.round(limit / 2 ** 20)} MB.`);

export function acceptBodies(http: FastifyInstance) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  // Many clients label a POST as JSON even when it has no body.
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  // Anything else is a stream, so that nothing is held for a route that does not read it.
  http.addContentTypeParser('*', ({ headers, routeOptions: { bodyLimit } }, payload, done) => {
    if (Number(headers['content-length']) > bodyLimit) return done(tooLarge(bodyLimit));
    done(null, Readable.from(upTo(bodyLimit, payload), { objectMode: false }));
  });
}

async function* upTo(limit: number, payload: Readable) {
  let length = 0;
  try {
    // Destroying it would close the connection before the refusal is sent.
    for await (const chunk of payload.iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      length += chunk.length;
      if (length > limit) break;
      yield chunk;
    }
  } catch {
    throw new ApiError(400, 'bad_request', 'The body was cut short.');
  }
  if (length > limit) throw tooLarge(limit);
}

/**
 * Reads a refused body to its end, if it is small enough. A browser or proxy that is cut off while
 * sending reports a network fault, and never shows the reason.
 */
export async function skipRest(request: IncomingMessage, signal?: AbortSignal) {
  const length = Number(request.headers['content-length']);
  // One of unknown length is read only against the clock.
  if (length > MAX_SKIPPED_BYTES || (Number.isNaN(length) && !signal)) return false;
  return finished(request.unpipe().resume(), { signal }).then(
    () => true,
    () => false,
  );
}
