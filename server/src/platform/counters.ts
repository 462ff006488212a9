import { MINUTE } from '@groupware/core/time';
import { sql } from 'kysely';
import type { Db } from './database';

/** As much of a `Scope` as counting needs. */
export interface Counting {
  db: Db;
  now: number;
}

/**
 * Adds to a counter that all processes share, in one atomic statement. It starts again from zero
 * `windowMs` after its first hit.
 */
export function countHits({ db, now }: Counting, key: string, windowMs: number, hits = 1) {
  // One that ends further off than two windows was begun before the clock was set back.
  const expired = sql`counters."expiresAt" not between ${now + 1} and ${now + 2 * Math.max(windowMs, MINUTE)}`;
  return db
    .insertInto('counters')
    .values({ key, count: hits, expiresAt: now + windowMs })
    .onConflict((existing) =>
      existing.column('key').doUpdateSet({
        count: sql`case when ${expired} then 0 else counters.count end + excluded.count`,
        expiresAt: sql`case when ${expired} then excluded."expiresAt" else counters."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
}
