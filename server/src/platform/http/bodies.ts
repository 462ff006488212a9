import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

export const MAX_JSON_BYTES = 1024 * 1024;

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
