import { isStaff, STAFF_ROLES } from '@groupware/core/people';
import type { User } from '@groupware/core/people';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { getUser, usersWithRole } from './directory';
import { findProfile } from './profiles';

/** Whether someone may read a colleague's work records: their own, a report's, or all for staff. */
export const oversees = (reader: User, colleague: Pick<User, 'id' | 'managerId'>) =>
  isStaff(reader.role) || reader.id === colleague.id || reader.id === colleague.managerId;

export async function findOverseen(scope: Acting<Scope>, id: string) {
  const person = await findProfile(scope, id);
  if (oversees(scope.actor, person)) return person;
  throw notFound('person');
}

/** The ids of all who may read someone's work records. */
export async function overseersOf(scope: Scope, userId: string) {
  const { workspaceId, managerId } = await getUser(scope, userId);
  const staff = await usersWithRole(scope, workspaceId, ...STAFF_ROLES);
  return [userId, ...(managerId ? [managerId] : []), ...staff.map(({ id }) => id)];
}
