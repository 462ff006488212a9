import type { Draft } from './draft';

/** Sub-tasks that are nested deeper, or in a circle, become to-dos of their own. */
const MAX_DEPTH = 20;

/** A draft, with the ids by which its file ties it to others. */
export interface Linked {
  draft: Draft;
  id?: string;
  parentId?: string;
}

/** Sub-tasks at any depth become steps of the to-do at their top, in the order of the file. */
export function foldSubTasks(items: Linked[]): Draft[] {
  const parents = items.filter(({ id, draft }) => id && !draft.refusal);
  const byId = new Map(parents.map((item) => [item.id, item]));
  function topOf(item: Linked) {
    let top = item;
    for (let depth = 0; depth < MAX_DEPTH; depth++) {
      const parent = byId.get(top.parentId);
      if (!parent) return top;
      top = parent;
    }
    return item;
  }

  return items.flatMap((item) => {
    const top = topOf(item);
    if (top === item || item.draft.refusal || item.draft.todo.title === '') return item.draft;
    addAsStep(top.draft, item.draft);
    return [];
  });
}

function addAsStep(parent: Draft, { todo, leftOut }: Draft) {
  const { title, status, notes, due, dueTime, priority, labels, repeat } = todo;
  parent.addStep(title, status === 'done', [
    notes,
    due && `Due: ${[due, dueTime].join(' ').trim()}`,
    repeat && `Repeat: ${repeat.rule}`,
    priority && `Priority: ${priority}`,
    labels && `Labels: ${labels.join(', ')}`,
    ...(todo.comments ?? []),
  ]);
  for (const step of todo.steps ?? []) parent.addStep(step.title, step.done ?? false);
  parent.leftOut.push(...leftOut);
}
