import type { ErrorBody } from '@groupware/core/api';
import { MAX_UPLOAD_FAILURES } from '@groupware/core/files';
import type { UploadMetadata } from '@groupware/core/files';
import { SECOND } from '@groupware/core/time';
import { Upload } from 'tus-js-client';
import type { DetailedError, HttpResponse } from 'tus-js-client';
import type { PickedFile } from '../helpers/pickFiles';
import { useConnection } from './connection';
import { offlineError, RequestError } from './errors';

const CHUNK_BYTES = 5 * 1024 ** 2;
const RETRY_DELAYS = Array.from({ length: MAX_UPLOAD_FAILURES - 1 }, (_, n) => SECOND * 4 ** n);

export type Destination = Pick<UploadMetadata, 'folderId' | 'purpose'>;

interface Transfer {
  source: PickedFile;
  destination: Destination;
  /** The file on the server to go on with. */
  fileId?: string;
  signal: AbortSignal;
  onCreated: (fileId: string) => void;
  onProgress: (bytesSent: number) => void;
}

/** Sends a file by tus, a chunk at a time, and gives its id. It never settles once aborted. */
export const sendFile = (transfer: Transfer) =>
  new Promise<string>((resolve, reject) => {
    const { source, destination, fileId, signal, onCreated, onProgress } = transfer;
    const { serverUrl, online } = useConnection.getState();
    if (!online) throw offlineError();
    const { name: filename, mime: filetype, fingerprint, size, read } = source;
    const createdId = () => upload.url?.split('/').pop() ?? '';
    const slice = (start: number, end: number) =>
      Promise.resolve({ value: read(start, end), done: false });

    // Its own reader would load a phone's whole file, so ours stands in and the input is unused.
    const upload = new Upload(new Blob(), {
      fileReader: { openFile: () => Promise.resolve({ size, slice, close: () => undefined }) },
      fingerprint: () => Promise.resolve(fingerprint),
      storeFingerprintForResuming: false,
      endpoint: `${serverUrl}/files`,
      uploadUrl: fileId && `${serverUrl}/files/uploads/${fileId}`,
      metadata: {
        filename,
        filetype,
        fingerprint,
        folderId: destination.folderId ?? '',
        purpose: destination.purpose ?? '',
      },
      chunkSize: CHUNK_BYTES,
      retryDelays: RETRY_DELAYS,
      onShouldRetry: ({ originalResponse }) => !isFinal(originalResponse),
      onBeforeRequest: (call) =>
        call.setHeader('Authorization', `Bearer ${useConnection.getState().token}`),
      onAfterResponse(call, response) {
        // tus would start again from nothing, though the server is only busy or restarting.
        const isGone = response.getStatus() === 404;
        if (call.getMethod() === 'HEAD' && response.getStatus() >= 400 && !isGone)
          throw offlineError();
      },
      onUploadUrlAvailable: () => onCreated(createdId()),
      onProgress,
      onSuccess: () => resolve(createdId()),
      onError: (error) => reject(explain((error as DetailedError).originalResponse)),
    });
    signal.addEventListener('abort', () => void upload.abort());
    upload.start();
  });

const isFinal = (response: HttpResponse | null) =>
  [401, 403, 404, 413, 422].includes(response?.getStatus() ?? 0);

function explain(response: HttpResponse | null | undefined) {
  if (!response?.getHeader('content-type')?.startsWith('application/json')) return offlineError();
  return new RequestError(response.getStatus(), JSON.parse(response.getBody()) as ErrorBody);
}
