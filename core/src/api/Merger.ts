// Every runtime has these, but `core` takes the types of none.
declare function setTimeout(run: () => void, delayMs?: number): unknown;
declare function clearTimeout(timer: unknown): void;

interface Pause<News> {
  held: News[];
  timer: unknown;
}

/**
 * Passes on the first news under a key at once, and then pauses. What comes during a pause is passed
 * on together at its end, and the next pause follows. A pause with no news ends the series.
 */
export class Merger<News> {
  private readonly pauses = new Map<string, Pause<News>>();
  private readonly pausesMs: readonly number[];
  private readonly pass: (latest: News, all: News[]) => void;

  /** The last of `pausesMs` repeats. */
  constructor(pausesMs: readonly number[], pass: (latest: News, all: News[]) => void) {
    this.pausesMs = pausesMs;
    this.pass = pass;
  }

  add(key: string, news: News) {
    const pause = this.pauses.get(key);
    if (pause) pause.held.push(news);
    else this.passAndPause(key, [news], 0);
  }

  /** Drops what is held. */
  clear() {
    for (const { timer } of this.pauses.values()) clearTimeout(timer);
    this.pauses.clear();
  }

  private passAndPause(key: string, all: News[], round: number) {
    const latest = all.at(-1);
    if (latest === undefined) return void this.pauses.delete(key);
    const held: News[] = [];
    const pauseMs = this.pausesMs[round] ?? this.pausesMs.at(-1);
    const timer = setTimeout(() => this.passAndPause(key, held, round + 1), pauseMs);
    this.pauses.set(key, { held, timer });
    this.pass(latest, all);
  }
}
