import { fold } from '@groupware/core/text';
import { LIST_LIMITS, tidyLabels } from '@groupware/core/todos';
import type { Acting, Scope, Work } from '../../../platform/work';
import type { Change } from '../editing/change';
import { commit } from '../editing/commit';
import { requireListAllowed } from '../policy';
import { listIsFull } from './counts';
import { appendSections } from './sections';
import { findList, listForUpdate } from './stored';

/** A new to-do from a file, with where it goes in a list. */
export interface ListAddition {
  change: Change;
  sectionName?: string | null;
  /** A member. */
  assigneeId?: string | null;
}

/** Names that differ only in case, accents or spaces mean one section. */
export const sectionKey = (name: string) => fold(name.replace(/\s+/g, ' ').trim());

/** Refuses as `addToList` would, without its lock. */
export async function findListToAddTo(scope: Acting<Scope>, listId: string) {
  const list = await findList(scope, listId);
  requireListAllowed(scope.actor, list, 'work');
  return list;
}

/** Adds to-dos to a list in their order, together or not at all, with any sections that it lacks. */
export async function addToList(work: Acting<Work>, listId: string, additions: ListAddition[]) {
  const list = await listForUpdate(work, listId);
  const opened = additions.filter(({ change }) => change.after.status === 'open');
  if (list.open + opened.length > LIST_LIMITS.openTodos) throw listIsFull();

  const sectionIds = new Map(list.sections.map(({ id, name }) => [sectionKey(name), id]));
  const names = tidyLabels(additions.flatMap(({ sectionName }) => sectionName?.trim() || []));
  const missing = names.filter((name) => !sectionIds.has(sectionKey(name)));
  for (const { id, name } of await appendSections(work, list, missing))
    sectionIds.set(sectionKey(name), id);

  const changes = additions.map(
    ({ change: { after, entries }, sectionName, assigneeId = null }): Change => ({
      after: {
        ...after,
        listId,
        assigneeId,
        sectionId: sectionIds.get(sectionKey(sectionName ?? '')) ?? null,
      },
      entries: after.status === 'open' ? [{ kind: 'created' }, ...entries] : entries,
    }),
  );
  return commit(work, changes);
}
