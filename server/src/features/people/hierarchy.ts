import type { Role, User } from '@groupware/core/people';
import type { Scope } from '../../platform/work';
import { activeUsers, getUser } from './directory';

/** The longest-standing holder of a role, other than `user`. */
const anotherWithRole = ({ db }: Scope, user: User, role: Role) =>
  activeUsers(db)
    .where((other) => other.and({ workspaceId: user.workspaceId, role }))
    .where('id', '!=', user.id)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

/**
 * Who decides for someone, or in their place: their manager; with none, another HR person; then
 * another admin. Nobody, for the only admin of a workspace without HR.
 */
export async function findStandIn(scope: Scope, user: User): Promise<User | undefined> {
  const manager = user.managerId
    ? await activeUsers(scope.db).where('id', '=', user.managerId).executeTakeFirst()
    : undefined;
  return (
    manager ??
    (await anotherWithRole(scope, user, 'hr')) ??
    (await anotherWithRole(scope, user, 'admin'))
  );
}

/** Ask under the workspace's lock, or two admins could each leave the job to the other. */
export const isLastAdmin = async (scope: Scope, user: User) =>
  user.role === 'admin' && !(await anotherWithRole(scope, user, 'admin'));

/** The ids of someone and of everyone above them. None of these may report to that person. */
export async function chainOfCommand(scope: Scope, userId: string) {
  const chain = new Set<string>();
  let id: string | null = userId;
  while (id && !chain.has(id)) {
    chain.add(id);
    id = (await getUser(scope, id)).managerId;
  }
  return chain;
}
