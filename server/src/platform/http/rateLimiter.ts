import { MINUTE } from '@groupware/core/time';
import { LRUCache } from 'lru-cache';
import { countHits } from '../counters';
import type { Counting } from '../counters';
import { tooFast } from '../errors';

interface Tally {
  shared: number;
  unreported: number;
  expiresAt: number;
}

/**
 * Limits requests a minute across processes. Each process reports to the shared counter once per
 * twentieth of the limit, so that ordinary reading never waits for a write.
 */
export class RateLimiter {
  private readonly tallies = new LRUCache<string, Tally>({ max: 50_000 });

  constructor(private readonly limit: number) {}

  async admit(scope: Counting, caller: string) {
    if (this.limit === 0) return;
    let tally = this.tallies.get(caller);
    // It ends too far off if the clock has been set back.
    if (!tally || tally.expiresAt <= scope.now || tally.expiresAt > scope.now + 2 * MINUTE) {
      tally = { shared: 0, unreported: 0, expiresAt: scope.now + MINUTE };
      this.tallies.set(caller, tally);
    }
    if (tally.shared + tally.unreported >= this.limit) throw tooFast(tally.expiresAt - scope.now);

    if (++tally.unreported < this.limit / 20) return;
    const hits = tally.unreported;
    tally.shared += hits;
    tally.unreported = 0;
    const windowMs = tally.expiresAt - scope.now;
    // If it cannot be written, as on a full disk, this process's own count stands and reads go on.
    const total = await countHits(scope, `rate:${caller}`, windowMs, hits).catch(() => undefined);
    if (!total) return;
    tally.shared = Math.max(tally.shared, total.count);
    tally.expiresAt = total.expiresAt;
    if (total.count > this.limit) throw tooFast(tally.expiresAt - scope.now);
  }
}
