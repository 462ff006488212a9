import type { IncomingMessage } from 'node:http';
import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { MAX_FILE_BYTES, uploadId } from '@groupware/core/files';
import type { Locker } from '@tus/server';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../platform/errors';
import { skipRest } from '../../platform/http/bodies';
import type { RouteInput } from '../../platform/http/route';
import { newId } from '../../platform/ids';
import type { Acting, Scope } from '../../platform/work';

const CHUNK_TYPE = 'application/offset+octet-stream';
const TUS_HEADERS = { 'tus-resumable': '1.0.0' };
const UPLOADS_PATH = '/files/uploads';

/** `UploadStore` settles races in the database. */
const noLocker: Locker = { newLock: () => ({ lock: async () => {}, unlock: async () => {} }) };

/** Leaves chunks unread for tus to stream, and cuts those under way when the server stops. */
export function acceptChunks(http: FastifyInstance) {
  const arriving = new Set<IncomingMessage>();
  http.addContentTypeParser(CHUNK_TYPE, ({ raw }, _, done) => {
    arriving.add(raw);
    raw.once('close', () => arriving.delete(raw));
    done(null);
  });
  http.addHook('preClose', (done) => {
    for (const request of arriving) request.destroy();
    done();
  });
}

/** Starts an upload. A repeat of its `Idempotency-Key` is told where the first one has got to. */
export async function createUpload(scope: Acting<Scope>, input: RouteInput) {
  const { request, reply } = input;
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') return answerTus(scope, input);
  const id = uploadId(scope.actor.id, key);
  const files = scope.db.selectFrom('files').select('received');
  const begun = await files.where('id', '=', id).executeTakeFirst();
  if (!begun) return answerTus(scope, input, id);
  await skipChunk(input);
  const place = { location: `${UPLOADS_PATH}/${id}`, 'upload-offset': begun.received };
  return reply
    .code(201)
    .headers({ ...TUS_HEADERS, ...place })
    .send();
}

/** Answers one request of the tus protocol, with refusals in the API's own form. */
export async function answerTus(scope: Acting<Scope>, input: RouteInput, id = newId()) {
  const { request, reply } = input;
  const [{ Server }, { UploadStore }] = await Promise.all([
    import('@tus/server'),
    import('./UploadStore'),
  ]);
  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: new UploadStore(scope),
    locker: noLocker,
    maxSize: MAX_FILE_BYTES,
    relativeLocation: true,
    namingFunction: () => id,
    allowedOrigins: () => false,
    // What is not a refusal of the protocol's own goes to the API's error handler.
    onResponseError: (_, error) => ('status_code' in error ? undefined : Promise.reject(error)),
  });
  void reply.headers(TUS_HEADERS);
  try {
    const response = await tus.handleWeb(
      new Request(scope.platform.publicUrl + request.url, {
        method: request.method,
        headers: Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
        body: hasChunk(input) ? streamOf(request.raw) : null,
        duplex: 'half',
      }),
    );
    if (!response.ok) throw await refusalOf(response);
    return await reply.code(response.status).headers(Object.fromEntries(response.headers)).send();
  } catch (error) {
    await skipChunk(input);
    throw error;
  }
}

const hasChunk = ({ request }: RouteInput) =>
  request.method !== 'HEAD' && request.headers['content-type'] === CHUNK_TYPE;

async function skipChunk(input: RouteInput) {
  const { request, reply } = input;
  if (hasChunk(input) && !(await skipRest(request.raw))) void reply.header('connection', 'close');
}

/** A stream that tus can abandon without closing the connection. */
function streamOf(request: IncomingMessage) {
  const body = new PassThrough();
  finished(request).catch((error: Error) => body.destroy(error));
  return Readable.toWeb(request.pipe(body));
}

async function refusalOf(response: Response) {
  const { status } = response;
  if (status === 413) {
    return new ApiError(413, 'too_large', 'A file can be at most 2 GB, and its declared length.');
  }
  const reason = (await response.text()).trim();
  if (status === 409) return new ApiError(409, 'conflict', reason);
  return new ApiError(status < 500 ? status : 400, 'bad_request', reason);
}
