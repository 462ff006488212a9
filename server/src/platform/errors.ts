import type { ErrorBody } from '@groupware/core/api';
import type { SignOutReason } from '@groupware/core/auth';

/** A refusal that the caller can act on. Its message is shown to users as it is. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    details: object = {},
  ) {
    super(message);
    this.body = { code, message, ...details };
  }
}

/** Stops the start with a message for the operator, and no stack trace. */
export class StartupError extends Error {}

export const sessionInvalid = (reason: SignOutReason | null = null) =>
  new ApiError(401, 'session_invalid', 'Your session has ended. Sign in again.', { reason });

export const forbidden = (message = 'Your role does not allow this.') =>
  new ApiError(403, 'forbidden', message);

/** Also the answer for a record that exists but is not the caller's to see. */
export const notFound = (what: string) =>
  new ApiError(404, 'not_found', `This ${what} does not exist, or is not yours to see.`);

export const diskFull = () =>
  new ApiError(507, 'disk_full', 'The server’s disk is full. Tell your administrator.');

export const conflict = (message: string, details?: object) =>
  new ApiError(409, 'conflict', message, details);

/** Valid input that a rule turns down. */
export const refused = (code: string, message: string, details?: object) =>
  new ApiError(422, code, message, details);

export const invalidField = (field: string, message: string, code = 'invalid') =>
  refused(code, message, { fields: { [field]: message } });

export function tooFast(waitMs: number, reason = 'Too many requests.') {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new ApiError(429, 'too_fast', `${reason} Try again in ${retryAfterSeconds} s.`, {
    retryAfterSeconds,
  });
}

/** Wraps a failure to reach something that a setting names. */
export const blameSetting = (name: string) => (cause: unknown) => {
  if (cause instanceof StartupError) throw cause;
  const reason = cause instanceof Error ? cause.message : String(cause);
  throw new StartupError(`The setting ${name} cannot be used: ${reason}`);
};
