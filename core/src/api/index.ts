import type { InferType } from 'yup';
import type { Instant } from '../time';
import { shape, text, textThat } from '../validation';
import type { CacheKey } from './cacheKeys';

export type * from './cacheKeys';
export { Merger } from './Merger';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Count {
  count: number;
}

export interface About {
  version: string;
  time: Instant;
}

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** The query fields of every paged list. */
export const pageFields = {
  cursor: text(4000),
  limit: textThat(
    (value) => /^[1-9]\d*$/.test(value) && Number(value) <= MAX_PAGE_SIZE,
    `Enter a number from 1 to ${MAX_PAGE_SIZE}.`,
  ),
};

export const pageQuerySchema = shape(pageFields);
export type PageQuery = InferType<typeof pageQuerySchema>;

export interface ErrorBody {
  code: string;
  message: string;
  /** A message for each form field at fault. */
  fields?: Record<string, string>;
  [detail: string]: unknown;
}

/**
 * What the server sends over the socket, by event name. Each domain adds its own events by
 * declaration merging.
 */
export interface ServerEvents {
  /**
   * Cached data under this query key is out of date. With `spreadMs` the news comes from a crowd, and
   * an app fetches at a random moment within that time.
   */
  stale: { key: CacheKey; spreadMs?: number };
  pong: Record<string, never>;
  /** A refusal of a client's event. */
  error: ErrorBody & { status: number; event?: string; clientId?: string };
}

/** The socket's close code once its session has ended. */
export const SESSION_ENDED_CLOSE_CODE = 4401;

/** Its close code when the server restarts. The reason is the milliseconds to spread returns over. */
export const RESTART_CLOSE_CODE = 1012;

/** How the `looking` event names a cached answer. */
export const subjectOf = (key: CacheKey) => key.join('/');
