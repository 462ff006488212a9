import { isStaff, STAFF_ROLES } from '@groupware/core/people';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { getUser, usersWithRole } from './directory';
import { findProfile } from './profiles';

/** Someone whose work records the caller may read: their own, a report's, or anyone's for staff. */
export async function findOverseen(scope: Acting<Scope>, id: string) {
  const { actor } = scope;
  const person = await findProfile(scope, id);
  if (isStaff(actor.role) || actor.id === person.id || actor.id === person.managerId) return person;
  throw notFound('person');
}

/** The ids of all who may read someone's work records. */
export async function overseersOf(scope: Scope, userId: string) {
  const { workspaceId, managerId } = await getUser(scope, userId);
  const staff = await usersWithRole(scope, workspaceId, ...STAFF_ROLES);
  return [userId, ...(managerId ? [managerId] : []), ...staff.map(({ id }) => id)];
}
