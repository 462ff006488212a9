import type {
  AccountsQuery,
  AccountState,
  SecuritySummary,
  SenderState,
} from '@groupware/core/auth';
import { SENT_METHODS } from '@groupware/core/auth';
import { toInstant } from '@groupware/core/time';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import { containsWords } from '../../../platform/database';
import { paginate } from '../../../platform/database/paging';
import { notFound } from '../../../platform/errors';
import type { Acting, Scope } from '../../../platform/work';
import { activeUsers, colleaguesAmong, fewWhoMayMatch } from '../../people';
import { leavesOnlyEmail, senderObstacles } from '../factors/availability';
import { strongestFirst } from '../factors/factors';
import { hasSender, sendersOf } from '../messages/delivery';
import { isRecoveryOnly, MAX_WRONG_IN_A_ROW } from '../signIn/lockout';

const members = (scope: Acting<Scope>, few?: Expression<SqlBool>) =>
  activeUsers(scope.db).where(colleaguesAmong(scope, few));

export const findMember = (scope: Acting<Scope>, id: string) =>
  members(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('person'));

export async function securitySummary(scope: Acting<Scope>): Promise<SecuritySummary> {
  const { peopleWithoutFactor } = await members(scope)
    .where('mfaMethod', '=', 'none')
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('peopleWithoutFactor'))
    .executeTakeFirstOrThrow();
  const enrolled = await members(scope, sql`factors.method in (${sql.join(SENT_METHODS)})`)
    .innerJoin('factors', 'factors.userId', 'users.id')
    .clearSelect()
    .select(({ fn }) => ['method', fn.countAll<number>().as('people')])
    .groupBy('method')
    .execute();

  const rows = await sendersOf(scope, scope.actor.workspaceId);
  const senders = SENT_METHODS.map((method): SenderState => {
    const { allowed, lastError, lastErrorAt } = rows.find((row) => row.method === method) ?? {};
    return {
      method,
      setUp: hasSender(scope, method),
      allowed: allowed !== 0,
      peopleEnrolled: enrolled.find((count) => count.method === method)?.people ?? 0,
      lastError:
        lastError && lastErrorAt ? { message: lastError, at: toInstant(lastErrorAt) } : null,
    };
  });
  return { peopleWithoutFactor, senders };
}

const accounts = (scope: Acting<Scope>, few?: Expression<SqlBool>) =>
  members(scope, few)
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .clearSelect()
    .select(['id', 'name', 'email', 'sortName'])
    .select(['lockedUntil', 'wrongInARow', 'needsEnrollmentLink', 'emailCodesBarred']);

type AccountsRow = Awaited<ReturnType<ReturnType<typeof accounts>['execute']>>[number];

async function toStates(scope: Acting<Scope>, rows: AccountsRow[]): Promise<AccountState[]> {
  if (rows.length === 0) return [];
  const { db, now, actor } = scope;
  const ids = rows.map(({ id }) => id);
  const query = db.selectFrom('factors').select(['userId', 'method']).where('userId', 'in', ids);
  const factors = (await query.execute()).sort(strongestFirst);
  const obstacles = await senderObstacles(scope, actor.workspaceId);
  return rows.map(({ id, name, email, lockedUntil, ...account }) => {
    const methods = factors.filter(({ userId }) => userId === id).map(({ method }) => method);
    return {
      id,
      name,
      email,
      methods,
      lockedUntil: lockedUntil && lockedUntil > now ? toInstant(lockedUntil) : null,
      recoveryOnly: isRecoveryOnly(account),
      emailCodesBarred: account.emailCodesBarred === 1 && leavesOnlyEmail(methods, obstacles),
      awaitsEnrollment: account.needsEnrollmentLink === 1,
    };
  });
}

const isLockedOut = ({ now }: Scope) =>
  sql<SqlBool>`("lockedUntil" > ${now} or "wrongInARow" >= ${MAX_WRONG_IN_A_ROW})`;

export async function listAccounts(scope: Acting<Scope>, { q, only, ...page }: AccountsQuery) {
  const few = only === 'locked' ? isLockedOut(scope) : await fewWhoMayMatch(scope, q);
  let query = accounts(scope, few);
  if (q) query = query.where(containsWords('searchText', q));
  if (only === 'without_factor') query = query.where('mfaMethod', '=', 'none');
  const { items, nextCursor } = await paginate(scope, query, { by: ['sortName', 'id'] }, page);
  return { items: await toStates(scope, items), nextCursor };
}

export async function describeAccount(scope: Acting<Scope>, id: string) {
  const [state] = await toStates(scope, await accounts(scope).where('id', '=', id).execute());
  if (!state) throw notFound('person');
  return state;
}
