import { MINUTE } from '@groupware/core/time';
import { ApiError, forbidden, sessionInvalid } from '../errors';
import type { Actor, Scope } from '../work';
import type { RouteOptions } from './route';

const FRESH_MS = 10 * MINUTE;

/** The user behind an `Authorization` header, counted against their request limit. */
export async function authenticate(scope: Scope, authorization = ''): Promise<Actor> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const actor = token && (await scope.platform.authenticator.byToken(scope, token));
  if (!actor) throw sessionInvalid();
  await scope.platform.rateLimiter.admit(scope, actor.id);
  return actor;
}

export function authorize({ now }: Scope, actor: Actor, { roles, fresh }: RouteOptions) {
  if (roles && !roles.includes(actor.role)) throw forbidden();
  if (fresh) requireFreshSignIn({ now, actor });
}

export function requireFreshSignIn({ now, actor }: { now: number; actor: Actor }) {
  if (now - actor.authenticatedAt < FRESH_MS) return;
  throw new ApiError(403, 'reauthenticate', 'Confirm that it is you by signing in again.');
}
