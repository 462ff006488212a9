import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from '../errors';

const REFUSALS: Record<string, ApiError> = {
  HPE_HEADER_OVERFLOW: new ApiError(431, 'too_large', 'The address or a header is too long.'),
  ERR_HTTP_REQUEST_TIMEOUT: new ApiError(408, 'bad_request', 'This request took too long to send.'),
};

const UNREADABLE = new ApiError(400, 'bad_request', 'This request cannot be read.');

/** Answers in the API's own form what Node's parser turns away before any route sees it. */
export function refuseUnreadable({ code }: { code: string }, socket: Socket) {
  const { status, body } = REFUSALS[code] ?? UNREADABLE;
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(json)}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${json}`);
  socket.destroy();
}
