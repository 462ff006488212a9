import { DAY } from '@groupware/core/time';
import type { FastifyRequest } from 'fastify';
import type { Acting, Work } from '../work';

/** A draft keeps its key, and may be sent again after a long weekend. */
const KEPT_MS = 7 * DAY;

export function idempotencyKeyOf({ headers, method }: FastifyRequest) {
  const given = headers['idempotency-key'];
  return typeof given === 'string' && method === 'POST' ? given : undefined;
}

/** Takes a key, waiting for any transaction that has it. Gives the answer stored under it, if any. */
export async function claimKey({ db, now, platform }: Work, key: string): Promise<unknown> {
  const { answer } = await db
    .insertInto('idempotencyKeys')
    .values({ key, answer: '', expiresAt: now + KEPT_MS })
    .onConflict((existing) => existing.column('key').doUpdateSet({ key }))
    .returning('answer')
    .executeTakeFirstOrThrow();
  return answer ? JSON.parse(platform.secrets.open(answer)) : undefined;
}

/** Sealed, since an answer can hold a link that grants access. */
export async function storeAnswer({ db, platform }: Work, key: string, result: unknown) {
  const answer = platform.secrets.seal(JSON.stringify(result));
  await db.updateTable('idempotencyKeys').set({ answer }).where('key', '=', key).execute();
}

/** Runs a POST once per `Idempotency-Key` and user, and gives its first answer from then on. */
export async function oncePerKey(
  work: Acting<Work>,
  request: FastifyRequest,
  run: () => unknown,
): Promise<unknown> {
  const given = idempotencyKeyOf(request);
  if (given === undefined) return run();

  const key = work.platform.secrets.sign('idempotency', work.actor.id, request.url, given);
  const first = await claimKey(work, key);
  if (first !== undefined) return first;
  const result = (await run()) ?? {};
  await storeAnswer(work, key, result);
  return result;
}
