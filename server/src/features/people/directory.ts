import type { PersonRef, Role, User } from '@groupware/core/people';
import { canonical } from '@groupware/core/text';
import { inBatches } from '../../platform/database';
import type { Db } from '../../platform/database';
import { keptAsRead } from '../../platform/database/updates';
import { invalidField } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';

export const PERSON_COLUMNS = [
  'users.id',
  'users.name',
  'users.email',
  'users.mobile',
  'users.extension',
  'users.departmentId',
  'users.position',
  'users.duties',
  'users.role',
  'users.status',
  'users.managerId',
] as const;

const USER_COLUMNS = [
  ...PERSON_COLUMNS,
  'users.workspaceId',
  'users.mfaMethod',
  'users.quietFrom',
  'users.quietTo',
  'users.timeZone',
] as const;

/** Those who have left too. */
export const everyUser = (db: Db) => db.selectFrom('users').select(USER_COLUMNS);

/** Everyone who has not left, for other features to narrow or join to their own tables. */
export const activeUsers = (db: Db) => everyUser(db).where('users.exitedAt', 'is', null);

/** By an id from our own records; finds someone who has left too. */
export const getUser = ({ db }: Scope, id: string): Promise<User> =>
  everyUser(db).where('id', '=', id).executeTakeFirstOrThrow();

export async function getUsers({ db }: Scope, ids: Iterable<string>, among = everyUser) {
  const users: User[] = [];
  for (const batch of inBatches([...new Set(ids)])) {
    users.push(...(await among(db).where('id', 'in', batch).execute()));
  }
  return users;
}

export const findUserByEmail = ({ db }: Scope, workspaceId: string, email: string) =>
  activeUsers(db)
    .where((user) => user.and({ workspaceId, email: canonical(email) }))
    .executeTakeFirst();

/** As the database has it now: a request's `actor` is from before its transaction. */
export async function isAdmin({ db }: Scope, id: string) {
  const admin = activeUsers(db).where((user) => user.and({ id, role: 'admin' }));
  return (await admin.executeTakeFirst()) !== undefined;
}

export const usersWithRole = ({ db }: Scope, workspaceId: string, ...roles: Role[]) =>
  activeUsers(db)
    .where('workspaceId', '=', workspaceId)
    .where('role', 'in', roles)
    .orderBy('id')
    .execute();

/** Checks ids that a caller sent in `field`: each must be a present colleague. Keeps their order. */
export async function requireColleagues(scope: Acting<Scope>, ids: string[], field: string) {
  if (ids.length === 0) return [];
  const found = await activeUsers(scope.db)
    .where('workspaceId', '=', scope.actor.workspaceId)
    .where('id', 'in', ids)
    // Or work given during someone's exit would miss its hand-over.
    .$call(keptAsRead(scope.db))
    .execute();
  const byId = new Map<string, User>(found.map((user) => [user.id, user]));
  return [...new Set(ids)].map((id) => byId.get(id) ?? refuseStranger(field));
}

export async function requireColleague(scope: Acting<Scope>, id: string, field: string) {
  if (id === scope.actor.id) return scope.actor;
  const [colleague] = await requireColleagues(scope, [id], field);
  return colleague ?? refuseStranger(field);
}

function refuseStranger(field: string): never {
  throw invalidField(field, 'This person is not in your workspace.');
}

/** Loads the names for a page of records in one query, and gives a look-up by id. */
export async function loadNames({ db }: Scope, ids: Iterable<string>) {
  const people = new Map<string, PersonRef>();
  for (const batch of inBatches([...new Set(ids)])) {
    const query = db.selectFrom('users').select(['id', 'name']).where('id', 'in', batch);
    for (const person of await query.execute()) people.set(person.id, person);
  }
  return (id: string): PersonRef => people.get(id) ?? { id, name: '' };
}
