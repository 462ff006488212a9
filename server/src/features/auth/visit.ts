import type { Origin } from '@groupware/core/auth';
import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../../platform/errors';
import { transact } from '../../platform/work';
import type { Scope, Work } from '../../platform/work';

/** A context that knows where its request came from, for sessions and the security log. */
export type Visit<Context> = Context & { origin: Origin };

export const visit = <Context>(context: Context, request: FastifyRequest): Visit<Context> => ({
  ...context,
  origin: { device: deviceName(request.headers['user-agent']), address: request.ip },
});

// A company has few kinds of browser, and parsing one costs as much as several queries.
const parsedAgents = new LRUCache<string, Bowser.Parser.ParsedResult>({
  max: 100,
  memoMethod: (userAgent) => Bowser.parse(userAgent),
});

function deviceName(userAgent = '') {
  // The phone app is known by its system's HTTP library.
  if (userAgent.includes('CFNetwork')) return 'App, iOS';
  if (userAgent.startsWith('okhttp')) return 'App, Android';
  const { browser, os } = parsedAgents.memo(userAgent.slice(0, 300) || '?');
  return [browser.name?.slice(0, 40), os.name].filter(Boolean).join(', ') || 'Unknown device';
}

/**
 * A transaction that keeps the caller's context. A refusal that the task returns, instead of
 * throwing it, is thrown after the commit: that is how a wrong guess stays counted.
 */
export async function commit<Context extends Scope, Result>(
  context: Context,
  task: (work: Context & Work) => Promise<Result | ApiError>,
): Promise<Result> {
  const outcome = await transact(context.platform, (work) => task({ ...context, ...work }));
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
