import type { CacheKey, ServerEvents } from '@groupware/core/api';
import { Merger } from '@groupware/core/api';
import { SECOND } from '@groupware/core/time';
import type { Query, QueryCache } from '@tanstack/react-query';

/** Without a key, it is about everything. */
type News = Partial<ServerEvents['stale']>;

const PAUSES_MS = [250, 500, SECOND];
/** A crowd can change one list all morning, and each refetch counts towards the request limit. */
const CROWD_PAUSES_MS = [SECOND, 3 * SECOND, 10 * SECOND, 30 * SECOND];

const ignore = () => undefined;

/** A screen's queries follow the window's focus only while it is shown, so that tells both. */
const isShown = ({ observers }: Query) =>
  observers.some((observer) => observer.shouldFetchOnWindowFocus());

/** Fetches again what others have changed: merged, spread out, and once it is in view. */
export class Refetcher {
  private readonly cache: QueryCache;
  /** A query's own `isInvalidated` does not last through a patch, or through an older answer. */
  private readonly outdated = new WeakSet<Query>();
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private readonly fromFew = new Merger<News>(PAUSES_MS, (news) => this.schedule(news));
  private readonly fromCrowd = new Merger<News>(CROWD_PAUSES_MS, (news) => this.schedule(news));

  constructor(cache: QueryCache) {
    this.cache = cache;
    cache.subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'fetch') return;
      if (!event.action.meta?.fetchMore) this.outdated.delete(event.query as Query);
    });
  }

  markStale(news: News = {}) {
    for (const query of this.cache.findAll({ queryKey: news.key })) {
      this.outdated.add(query);
      query.invalidate();
    }
    (news.spreadMs ? this.fromCrowd : this.fromFew).add(JSON.stringify(news.key ?? []), news);
  }

  refetchShown(queryKey?: CacheKey) {
    for (const query of this.cache.findAll({ queryKey })) void this.refetch(query);
  }

  stop() {
    this.fromFew.clear();
    this.fromCrowd.clear();
    this.timers.forEach(clearTimeout);
    this.timers.clear();
  }

  private schedule({ key, spreadMs = 0 }: News) {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      this.refetchShown(key);
    }, Math.random() * spreadMs);
    this.timers.add(timer);
  }

  private async refetch(query: Query) {
    // A first answer is not cancelled, since the screen has nothing else to show.
    if (query.state.data === undefined) await query.promise?.catch(ignore);
    if (!this.outdated.has(query)) return;
    query.invalidate();
    if (isShown(query)) await query.fetch(undefined, { cancelRefetch: true }).catch(ignore);
  }
}
