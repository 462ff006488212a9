import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 10;

/** Goes through many items, and lets other people's requests in between them. */
export async function* paced<Item>(items: Iterable<Item>) {
  let turnStart = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - turnStart < TURN_MS) continue;
    await nextTurn();
    turnStart = performance.now();
  }
}
