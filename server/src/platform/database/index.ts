import type { Kysely } from 'kysely';

export * from './batches';
export * from './bit';
export * from './search';

/**
 * Every table's row type. Each feature adds its own by declaration merging. Columns are text,
 * bigint (moments are epoch milliseconds), smallint or double precision: the two databases agree
 * on those.
 */
export interface Tables {}

export type Db = Kysely<Tables>;
