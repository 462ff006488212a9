import type {
  OwnProfile,
  OwnProfileChanges,
  PersonChanges,
  Profile,
  Role,
} from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { bit } from '../../platform/database';
import { forbidden, invalidField, notFound, refused } from '../../platform/errors';
import { requireFreshSignIn } from '../../platform/http/access';
import type { Acting, Scope, Work } from '../../platform/work';
import { getWorkspace, lockWorkspace } from '../workspace';
import { requireDepartment } from './departments';
import { everyUser, getUser, PERSON_COLUMNS, requireColleagues } from './directory';
import { chainOfCommand, isLastAdmin } from './hierarchy';
import { changeUser, markOrgChartStale, trimmedOrNull } from './users';

/** Finds someone who has left too, since old messages and documents lead to them. */
export async function findProfile({ db, actor }: Acting<Scope>, id: string): Promise<Profile> {
  const { exitedAt, ...person } = await db
    .selectFrom('users')
    .select([...PERSON_COLUMNS, 'exitedAt'])
    .where((user) => user.and({ id, workspaceId: actor.workspaceId }))
    .executeTakeFirstOrThrow(() => notFound('person'));
  const hasLeft = exitedAt !== null;
  return { ...person, hasLeft, mobile: hasLeft && !isStaff(actor.role) ? null : person.mobile };
}

export async function findOwnProfile({ db, actor }: Acting<Scope>): Promise<OwnProfile> {
  const me = everyUser(db).select('missedMail').where('id', '=', actor.id);
  const { missedMail, ...user } = await me.executeTakeFirstOrThrow();
  return { ...user, missedMail: missedMail === 1 };
}

export async function changeOwnProfile(
  work: Acting<Work>,
  { missedMail, ...changes }: OwnProfileChanges,
) {
  const { db, actor } = work;
  if (changes.mobile !== undefined && trimmedOrNull(changes.mobile) !== actor.mobile) {
    const { ownMobileEditable } = await getWorkspace(work, actor.workspaceId);
    if (!ownMobileEditable) throw forbidden('Ask HR or an admin to change your mobile number.');
  }
  const { name } = await changeUser(work, actor.id, changes);
  if (name !== actor.name) markOrgChartStale(work, actor.workspaceId);
  if (missedMail !== undefined) {
    await db
      .updateTable('users')
      .set({ missedMail: bit(missedMail) })
      .where('id', '=', actor.id)
      .execute();
  }
  return findOwnProfile(work);
}

export async function changePerson(work: Acting<Work>, id: string, changes: PersonChanges) {
  // The last admin and reporting loops are rules about the whole workspace.
  await lockWorkspace(work, work.actor.workspaceId);
  const person = await findProfile(work, id);
  if (person.hasLeft) throw refused('has_left', `${person.name} has left the company.`);
  const { role, managerId, departmentId } = changes;
  if (role) await checkRole(work, id, role);
  if (managerId) await checkManager(work, id, managerId, 'managerId');
  if (departmentId) await requireDepartment(work, departmentId, 'departmentId');
  await changeUser(work, id, changes);
  markOrgChartStale(work, work.actor.workspaceId);
  return findProfile(work, id);
}

async function checkRole(work: Acting<Work>, id: string, role: Role) {
  if (work.actor.role !== 'admin') throw forbidden('Only an admin can change a role.');
  const user = await getUser(work, id);
  if (role === user.role) return;
  requireFreshSignIn(work);
  if (await isLastAdmin(work, user)) {
    throw invalidField('role', 'Make someone else an admin first.', 'last_admin');
  }
}

/** Checks a manager that a caller sent in `field`. */
export async function checkManager(
  work: Acting<Work>,
  id: string,
  managerId: string,
  field: string,
) {
  await requireColleagues(work, [managerId], field);
  if ((await chainOfCommand(work, managerId)).has(id)) {
    const message = 'Nobody can report to themselves, or to someone under them.';
    throw invalidField(field, message, 'manager_loop');
  }
}
