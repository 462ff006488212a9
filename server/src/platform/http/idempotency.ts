import { DAY } from '@groupware/core/time';
import type { FastifyRequest } from 'fastify';
import type { Acting, Work } from '../work';

/** A draft keeps its key, and may be sent again after a long weekend. */
const KEPT_MS = 7 * DAY;

/** Runs a POST once per `Idempotency-Key` and user, and gives its first answer from then on. */
export async function oncePerKey(
  { db, now, actor, platform: { secrets } }: Acting<Work>,
  request: FastifyRequest,
  run: () => unknown,
): Promise<unknown> {
  const given = request.headers['idempotency-key'];
  if (typeof given !== 'string' || request.method !== 'POST') return run();

  const key = secrets.sign('idempotency', actor.id, request.url, given);
  // On a conflict this waits for the other transaction, and then returns what that one stored.
  const { answer: first } = await db
    .insertInto('idempotencyKeys')
    .values({ key, answer: '', expiresAt: now + KEPT_MS })
    .onConflict((existing) => existing.column('key').doUpdateSet({ key }))
    .returning('answer')
    .executeTakeFirstOrThrow();
  if (first) return JSON.parse(secrets.open(first));

  const result = (await run()) ?? {};
  // Sealed, since an answer can hold a link that grants access.
  const answer = secrets.seal(JSON.stringify(result));
  await db.updateTable('idempotencyKeys').set({ answer }).where('key', '=', key).execute();
  return result;
}
