import type { Day, TimeOfDay } from '@groupware/core/time';
import { MINUTE } from '@groupware/core/time';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

// Every list asks what day it is, and a zone look-up costs more than the query.
const wallClocks = new LRUCache<string, { day: Day; time: TimeOfDay }>({ max: 2000 });

/** The day and time that clocks in a zone show at a moment. */
export function wallClock(epochMs: number, timeZone: string) {
  const key = `${Math.floor(epochMs / MINUTE)} ${timeZone}`;
  let shown = wallClocks.get(key);
  if (!shown) {
    const text = Temporal.Instant.fromEpochMilliseconds(epochMs).toString({ timeZone });
    shown = { day: text.slice(0, 10), time: text.slice(11, 16) };
    wallClocks.set(key, shown);
  }
  return shown;
}

/** The moment at which clocks in a zone show a day and time. A skipped time moves later. */
export const momentOf = (day: Day, time: TimeOfDay, timeZone: string) =>
  Temporal.PlainDateTime.from(`${day}T${time}`).toZonedDateTime(timeZone).epochMilliseconds;
