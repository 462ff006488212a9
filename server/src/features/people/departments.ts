import type { PageQuery } from '@groupware/core/api';
import type {
  Department,
  DepartmentChanges,
  DepartmentListing,
  NewDepartment,
} from '@groupware/core/people';
import { fold } from '@groupware/core/text';
import { mapPage, paginate } from '../../platform/database/paging';
import { invalidField, notFound, refused } from '../../platform/errors';
import { defineEvent } from '../../platform/events';
import { newId } from '../../platform/ids';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { lockWorkspace } from '../workspace';
import { activeUsers } from './directory';
import { indexTexts } from './searchIndex';

export const departmentDeleted = defineEvent<{ department: Department }>('department.deleted');

const departments = ({ db }: Scope) =>
  db
    .selectFrom('departments')
    .select(['id', 'workspaceId', 'name', 'parentId'])
    .where('deletedAt', 'is', null);

export const ownDepartments = (scope: Acting<Scope>) =>
  departments(scope).where('workspaceId', '=', scope.actor.workspaceId);

/** By an id from our own records. */
export const findDepartment = (scope: Scope, id: string) =>
  departments(scope).where('id', '=', id).executeTakeFirst();

export async function listDepartments(scope: Acting<Scope>, query: PageQuery) {
  const listing = ownDepartments(scope).select((department) => [
    'sortName',
    department
      .selectFrom('users')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .whereRef('users.departmentId', '=', 'departments.id')
      .where('exitedAt', 'is', null)
      .$asScalar()
      .as('headcount'),
  ]);
  const page = await paginate(scope, listing, { by: ['sortName', 'id'] }, query);
  return mapPage(page, ({ sortName: _, ...department }): DepartmentListing => department);
}

/** Checks an id that a caller sent in `field`. */
export const requireDepartment = (scope: Acting<Scope>, id: string, field: string) =>
  ownDepartments(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() =>
      invalidField(field, 'This department is not in your workspace.'),
    );

/** Loads the names for a page of records in one query; deleted departments keep theirs. */
export async function loadDepartmentNames({ db }: Scope, ids: (string | null)[]) {
  const wanted = [...new Set(ids.filter((id) => id !== null))];
  const query = db.selectFrom('departments').select(['id', 'name']).where('id', 'in', wanted);
  const found = wanted.length > 0 ? await query.execute() : [];
  const names = new Map<string | null, string>(found.map(({ id, name }) => [id, name]));
  return (id: string | null) => names.get(id) ?? null;
}

export async function createDepartment(work: Acting<Work>, details: NewDepartment) {
  const { id: workspaceId } = await lockWorkspace(work, work.actor.workspaceId);
  return save(work, { id: newId(), workspaceId, parentId: null, ...details });
}

export async function changeDepartment(work: Acting<Work>, id: string, changes: DepartmentChanges) {
  const before = await departmentForUpdate(work, id);
  return save(work, { ...before, ...changes }, before);
}

export async function deleteDepartment(work: Acting<Work>, id: string) {
  const { db, now } = work;
  const department = await departmentForUpdate(work, id);
  const member = await activeUsers(db).where('departmentId', '=', id).limit(1).executeTakeFirst();
  const child = await ownDepartments(work).where('parentId', '=', id).limit(1).executeTakeFirst();
  if (member || child) {
    throw refused('department_in_use', 'Move its people and sub-departments elsewhere first.');
  }
  await work.emit(departmentDeleted, { department });
  await db
    .updateTable('users')
    .set({ departmentId: null })
    .where('departmentId', '=', id)
    .execute();
  await db.updateTable('departments').set({ deletedAt: now }).where('id', '=', id).execute();
  markStaleForWorkspace(work, department.workspaceId, 'departments');
  return department;
}

/** The tree changes under the workspace's lock, so that two moves at once cannot form a loop. */
async function departmentForUpdate(work: Acting<Work>, id: string) {
  await lockWorkspace(work, work.actor.workspaceId);
  return ownDepartments(work)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('department'));
}

async function save(
  work: Acting<Work>,
  details: Department,
  before?: Department,
): Promise<Department> {
  const department = { ...details, name: details.name.trim() };
  for (let above = department.parentId; above;) {
    if (above === department.id) {
      throw invalidField('parentId', 'A department cannot sit inside itself.', 'department_loop');
    }
    above = (await requireDepartment(work, above, 'parentId')).parentId;
  }
  // Twins from 0.1.0 may stay as they are.
  if (before?.parentId !== department.parentId || fold(before.name) !== fold(department.name))
    await requireFreeName(work, department);
  const { id, ...columns } = { ...department, sortName: fold(department.name) };
  await work.db
    .insertInto('departments')
    .values({ id, ...columns })
    .onConflict((existing) => existing.column('id').doUpdateSet(columns))
    .execute();
  await indexTexts(work, id, [fold(before?.name ?? '')], [columns.sortName]);
  markStaleForWorkspace(work, department.workspaceId, 'departments');
  return department;
}

async function requireFreeName(work: Acting<Work>, { name, parentId }: Department) {
  const twin = await ownDepartments(work)
    .where((sibling) => sibling.and({ parentId, sortName: fold(name) }))
    .executeTakeFirst();
  if (twin)
    throw invalidField(
      'name',
      `There is already a department called ${twin.name} here.`,
      'name_taken',
    );
}
