import type { PageQuery } from '@groupware/core/api';
import type { Department, NewDepartment } from '@groupware/core/people';
import { paginate } from '../../platform/database/paging';
import { invalidField } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Scope, Work } from '../../platform/work';

const ownDepartments = ({ db, actor }: Acting<Scope>) =>
  db.selectFrom('departments').selectAll().where('workspaceId', '=', actor.workspaceId);

export const listDepartments = (scope: Acting<Scope>, page: PageQuery) =>
  paginate(scope, ownDepartments(scope), { by: ['name', 'id'] }, page);

/** Checks an id that a caller sent in `field`. */
export async function requireDepartment(scope: Acting<Scope>, id: string, field: string) {
  const department = await ownDepartments(scope).where('id', '=', id).executeTakeFirst();
  if (!department) throw invalidField(field, 'This department is not in your workspace.');
  return department;
}

export async function createDepartment(work: Acting<Work>, { name, parentId }: NewDepartment) {
  if (parentId) await requireDepartment(work, parentId, 'parentId');
  const department: Department = {
    id: newId(),
    workspaceId: work.actor.workspaceId,
    name: name.trim(),
    parentId: parentId ?? null,
  };
  await work.db.insertInto('departments').values(department).execute();
  return department;
}
