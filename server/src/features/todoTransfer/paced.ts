import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 10;
const CHUNK_CHARACTERS = 32_000;

/** Joins the pieces of a file into chunks, and lets other people's requests in between them. */
export async function* paced(pieces: AsyncIterable<string>) {
  let [chunk, turnStart] = ['', performance.now()];
  for await (const piece of pieces) {
    chunk += piece;
    if (chunk.length < CHUNK_CHARACTERS && performance.now() - turnStart < TURN_MS) continue;
    yield chunk;
    await nextTurn();
    [chunk, turnStart] = ['', performance.now()];
  }
  yield chunk;
}
