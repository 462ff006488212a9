import type { ErrorBody } from '@groupware/core/api';
import type { UploadMetadata } from '@groupware/core/files';
import { MINUTE } from '@groupware/core/time';
import { Upload } from 'tus-js-client';
import type { DetailedError, HttpResponse } from 'tus-js-client';
import type { FileBytes } from '../helpers/openPicked.types';
import type { FileFacts } from '../helpers/pickFiles';
import { addressOf } from './client';
import { useConnection } from './connection';
import { offlineError, RequestError } from './errors';

const CHUNK_BYTES = 5 * 1024 ** 2;
const SILENCE_MS = MINUTE;

export type Destination = Pick<UploadMetadata, 'folderId' | 'purpose'>;

interface Outgoing {
  id: string;
  idempotencyKey: string;
  file: FileFacts;
  bytes: FileBytes;
  destination: Destination;
  /** Asks the server first how far it has got. */
  isBegun: boolean;
}

interface Transfer extends Outgoing {
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
  onChunkStored: (bytesStored: number) => void;
}

/** One try at sending a file by tus, a chunk at a time. */
export function sendFile({ signal, onProgress, onChunkStored, ...outgoing }: Transfer) {
  const ended = new AbortController();
  const onEnd = (cleanUp: () => unknown) => ended.signal.addEventListener('abort', cleanUp);

  return new Promise<unknown>((resolve, reject) => {
    if (!useConnection.getState().online) throw offlineError();
    const cut = () => reject(offlineError());

    // tus has no time-out, and a connection can go quiet without closing.
    let silence: ReturnType<typeof setTimeout> | undefined;
    function expectNews() {
      clearTimeout(silence);
      silence = setTimeout(cut, SILENCE_MS);
    }

    const upload = new Upload(new Blob(), {
      ...tusOptions(outgoing),
      onBeforeRequest(request) {
        expectNews();
        request.setHeader('Authorization', `Bearer ${useConnection.getState().token}`);
      },
      onProgress(bytesSent) {
        expectNews();
        onProgress(bytesSent);
      },
      onChunkComplete: (_, bytesStored) => onChunkStored(bytesStored),
      onSuccess: resolve,
      onError: (error) => reject(explain((error as DetailedError).originalResponse)),
    });
    signal.addEventListener('abort', cut);
    onEnd(useConnection.subscribe(({ online }) => online || cut()));
    onEnd(() => {
      signal.removeEventListener('abort', cut);
      clearTimeout(silence);
      return upload.abort();
    });
    upload.start();
  }).finally(() => ended.abort());
}

function tusOptions(outgoing: Outgoing): Upload['options'] {
  const { id, idempotencyKey, isBegun } = outgoing;
  const { name: filename, mime: filetype, fingerprint } = outgoing.file;
  const { size, read } = outgoing.bytes;
  const { folderId = '', purpose = '' } = outgoing.destination;
  const slice = async (start: number, end: number) => ({
    value: await read(start, end),
    done: false,
  });
  return {
    // Its own reader would load a phone's whole file. With this one, the input goes unused.
    fileReader: { openFile: () => Promise.resolve({ size, slice, close: () => undefined }) },
    fingerprint: () => Promise.resolve(fingerprint),
    storeFingerprintForResuming: false,
    endpoint: addressOf('POST /files', {}),
    uploadUrl: isBegun ? addressOf('HEAD /files/uploads/:id', { id }) : null,
    headers: { 'Idempotency-Key': idempotencyKey },
    metadata: { filename, filetype, fingerprint, folderId, purpose },
    chunkSize: CHUNK_BYTES,
    retryDelays: null,
    onAfterResponse(request, response) {
      // tus would start again from nothing, though the server is only busy or restarting.
      const isInTrouble = response.getStatus() >= 400 && response.getStatus() !== 404;
      if (request.getMethod() === 'HEAD' && isInTrouble) throw offlineError();
    },
  };
}

function explain(response: HttpResponse | null | undefined) {
  if (!response?.getHeader('content-type')?.startsWith('application/json')) return offlineError();
  return new RequestError(response.getStatus(), JSON.parse(response.getBody()) as ErrorBody);
}
