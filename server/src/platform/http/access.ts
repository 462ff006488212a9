import type { RouteSpec } from '@groupware/core/contract';
import { MINUTE } from '@groupware/core/time';
import { ApiError, forbidden, sessionInvalid } from '../errors';
import type { Acting, Actor, Scope } from '../work';

const FRESH_MS = 10 * MINUTE;

/** The user behind an `Authorization` header, counted against their request limit. */
export async function authenticate(scope: Scope, authorization = ''): Promise<Actor> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw sessionInvalid();
  const { authenticator } = scope.platform;
  const actor = await authenticator.byToken(scope, token);
  if (!actor) throw sessionInvalid(await authenticator.whyEnded(scope, token));
  await scope.platform.rateLimiter.admit(scope, actor.id);
  return actor;
}

export function authorize({ now }: Scope, actor: Actor, { roles, fresh }: RouteSpec) {
  if (roles && !roles.includes(actor.role)) throw forbidden();
  if (fresh) requireFreshSignIn({ now, actor });
}

type Caller = Acting<Pick<Scope, 'now'>>;

export const isFreshSignIn = ({ now, actor }: Caller) => now - actor.authenticatedAt < FRESH_MS;

export function requireFreshSignIn(caller: Caller) {
  if (isFreshSignIn(caller)) return;
  throw new ApiError(403, 'reauthenticate', 'Confirm that it is you by signing in again.');
}
