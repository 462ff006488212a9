import type { ErrorBody } from '@groupware/core/api';
import { MAX_UPLOAD_FAILURES } from '@groupware/core/files';
import type { UploadMetadata } from '@groupware/core/files';
import { MINUTE, SECOND } from '@groupware/core/time';
import { Upload } from 'tus-js-client';
import type { DetailedError, HttpResponse } from 'tus-js-client';
import type { PickedFile } from '../helpers/pickFiles';
import { addressOf } from './client';
import { useConnection } from './connection';
import { offlineError, RequestError } from './errors';

const CHUNK_BYTES = 5 * 1024 ** 2;
const SILENCE_MS = MINUTE;
const RETRY_DELAYS = Array.from({ length: MAX_UPLOAD_FAILURES - 1 }, (_, n) => SECOND * 4 ** n);

export type Destination = Pick<UploadMetadata, 'folderId' | 'purpose'>;

interface Outgoing {
  source: PickedFile;
  destination: Destination;
  /** The file on the server to go on with. */
  fileId?: string;
}

interface Transfer extends Outgoing {
  signal: AbortSignal;
  onCreated: (fileId: string) => void;
  onProgress: (bytesSent: number) => void;
}

/** Sends a file by tus, a chunk at a time, and gives its id. It never settles once aborted. */
export const sendFile = ({ signal, onCreated, onProgress, ...file }: Transfer) =>
  new Promise<string>((resolve, reject) => {
    if (!useConnection.getState().online) throw offlineError();
    let silence: ReturnType<typeof setTimeout> | undefined;
    const createdId = () => upload.url?.split('/').pop() ?? '';

    function stop() {
      clearTimeout(silence);
      void upload.abort();
    }
    function fail(response?: HttpResponse | null) {
      // In this order, since stopping wipes the response.
      reject(explain(response));
      stop();
    }
    // tus has no time-out, and a connection can go quiet without closing.
    function expectNews() {
      clearTimeout(silence);
      silence = setTimeout(() => fail(), SILENCE_MS);
    }

    const upload = new Upload(new Blob(), {
      ...tusOptions(file),
      onBeforeRequest(call) {
        expectNews();
        call.setHeader('Authorization', `Bearer ${useConnection.getState().token}`);
      },
      onUploadUrlAvailable: () => onCreated(createdId()),
      onProgress(bytesSent) {
        expectNews();
        onProgress(bytesSent);
      },
      onSuccess() {
        clearTimeout(silence);
        resolve(createdId());
      },
      onError: (error) => fail((error as DetailedError).originalResponse),
    });
    signal.addEventListener('abort', stop);
    upload.start();
  });

function tusOptions({ source, destination, fileId }: Outgoing): Upload['options'] {
  const { name: filename, mime: filetype, fingerprint, size, read } = source;
  const { folderId = '', purpose = '' } = destination;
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
    uploadUrl: fileId && addressOf('PATCH /files/uploads/:id', { id: fileId }),
    metadata: { filename, filetype, fingerprint, folderId, purpose },
    chunkSize: CHUNK_BYTES,
    retryDelays: RETRY_DELAYS,
    onShouldRetry: ({ originalResponse }) => !isFinal(originalResponse),
    onAfterResponse(call, response) {
      // tus would start again from nothing, though the server is only busy or restarting.
      const isInTrouble = response.getStatus() >= 400 && response.getStatus() !== 404;
      if (call.getMethod() === 'HEAD' && isInTrouble) throw offlineError();
    },
  };
}

const isFinal = (response: HttpResponse | null) =>
  [401, 403, 404, 413, 422].includes(response?.getStatus() ?? 0);

function explain(response: HttpResponse | null | undefined) {
  if (!response?.getHeader('content-type')?.startsWith('application/json')) return offlineError();
  return new RequestError(response.getStatus(), JSON.parse(response.getBody()) as ErrorBody);
}
