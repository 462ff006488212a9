import type { ErrorBody } from '@groupware/core/api';
import { t } from '../i18n';

/** Any failed call, with a message that can be shown as it is. Status 0 means no answer. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export const offlineError = () =>
  new RequestError(0, { code: 'offline', message: t('common.offline') });

export const failedWith = (error: unknown, ...codes: string[]): error is RequestError =>
  error instanceof RequestError && codes.includes(error.body.code);

/** The server has said no, and would say so again. */
export const isFinal = (error: unknown) =>
  error instanceof RequestError && [403, 404, 422].includes(error.status);

/** The server answered, and did nothing. After any other failure it may have done the work. */
export const wasRefused = (error: unknown) =>
  error instanceof RequestError && error.status >= 400 && error.status < 500;

export const messageOf = (error: unknown) =>
  error instanceof RequestError ? error.message : t('common.unexpected');
