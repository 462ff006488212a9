import type { DepartmentListing } from '@groupware/core/people';
import { useQuery } from '@tanstack/react-query';
import { departmentsQuery } from '../api/people';

function treeOf(departments: DepartmentListing[]) {
  const byId = new Map<string | null, DepartmentListing>(departments.map((one) => [one.id, one]));
  const byParent = new Map<string | null, DepartmentListing[]>();
  for (const department of departments) {
    byParent.set(department.parentId, [...(byParent.get(department.parentId) ?? []), department]);
  }
  const childrenOf = (id: string | null) => byParent.get(id) ?? [];
  /** Every department under one, at any depth, each followed by its own. */
  const under = (id: string | null): DepartmentListing[] =>
    childrenOf(id).flatMap((child) => [child, ...under(child.id)]);
  const pathOf = (id: string | null): string[] => {
    const department = byId.get(id);
    return department ? [...pathOf(department.parentId), department.name] : [];
  };
  /** All of them for a picker, each with those above it, since names repeat across the tree. */
  const options = under(null).map(({ id, name, parentId }) => ({
    value: id,
    label: name,
    hint: pathOf(parentId).join(' / ') || undefined,
  }));
  return { options, find: (id: string | null) => byId.get(id), childrenOf, under };
}

const NO_DEPARTMENTS = treeOf([]);

/** Empty until the departments are known. */
export function useDepartmentTree() {
  const { data } = useQuery({ ...departmentsQuery, select: treeOf });
  return { ...(data ?? NO_DEPARTMENTS), isKnown: data !== undefined };
}
