import type { Logger } from 'pino';
import { ApiError, diskFull } from '../errors';

/** Connection failures, PostgreSQL's "connection" and "shutting down" classes, and its time-outs. */
const DATABASE_DOWN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|SQLITE_BUSY|08\w{3}|57P0\d|55P03|57014|25P03)$/;
const UNREACHABLE = ['connect', 'getaddrinfo'];
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when|Client has encountered)/;
const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const DEADLOCK = '40P01';

/** Turns anything thrown into the answer that the caller gets, and logs what is our fault. */
export function errorAnswer(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  const {
    statusCode = 500,
    code = '',
    message = '',
    syscall = '',
  } = error as Partial<KnownFailure>;
  if (statusCode < 500) {
    // The parser's own message can quote the body, password and all.
    const unreadable = code.startsWith('FST_ERR_CTP') || error instanceof SyntaxError;
    return new ApiError(
      unreadable ? 400 : statusCode,
      'bad_request',
      unreadable ? 'The body is not JSON.' : 'This request cannot be read.',
    );
  }

  log.error({ err: error }, 'A request failed');
  if (code === DEADLOCK) return new ApiError(409, 'conflict', 'This changed meanwhile. Try again.');
  if (DISK_FULL.test(code)) return diskFull();
  if (DATABASE_DOWN.test(code) || UNREACHABLE.includes(syscall) || CONNECTION_LOST.test(message)) {
    return new ApiError(503, 'unavailable', 'The server is busy. Try again in a moment.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

interface KnownFailure extends Error {
  statusCode: number;
  code: string;
  syscall: string;
}
