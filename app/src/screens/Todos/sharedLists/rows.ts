/** A list's to-dos as the rows of its screen, and the place that each gap between two rows means. */
import type { Day } from '@groupware/core/time';
import type { DueSection, ListSection, Todo } from '@groupware/core/todos';
import { dueDayHere, dueSection } from '@groupware/core/todos';

export type ListRow = { id: string } & (
  | { kind: 'todo'; todo: Todo }
  | { kind: 'section'; section: ListSection }
  | { kind: 'person'; person: Todo['assignee'] }
  | { kind: 'day'; day: DueSection }
  | { kind: 'newSection' }
);

/** In a section or in none, and there after a to-do or first. */
export interface Spot {
  sectionId: string | null;
  after: Todo | null;
}

export const todoRow = (todo: Todo): ListRow => ({ id: todo.id, kind: 'todo', todo });

export const byPosition = (a: Todo, b: Todo) => {
  const [first, second] = [a.position ?? '', b.position ?? ''];
  return first < second ? -1 : Number(first > second);
};

/** An empty section has its heading too, unless its to-dos may be on a page still to come. */
export function rowsBySection(todos: Todo[], sections: ListSection[], hasMore: boolean) {
  const inSection = new Map<string | null, ListRow[]>(sections.map(({ id }) => [id, []]));
  const outside: ListRow[] = [];
  for (const todo of todos) (inSection.get(todo.sectionId) ?? outside).push(todoRow(todo));
  const rows = [
    ...outside,
    ...sections.flatMap((section): ListRow[] => [
      { id: section.id, kind: 'section', section },
      ...(inSection.get(section.id) ?? []),
    ]),
  ];
  while (hasMore && rows.at(-1)?.kind === 'section') rows.pop();
  return rows;
}

function withHeadings(todos: Todo[], headingOf: (todo: Todo) => ListRow) {
  const seen = new Set<string>();
  return todos.flatMap((todo) => {
    const heading = headingOf(todo);
    if (seen.has(heading.id)) return todoRow(todo);
    seen.add(heading.id);
    return [heading, todoRow(todo)];
  });
}

export const rowsByPerson = (todos: Todo[]) =>
  withHeadings(todos, ({ assignee: person }) => {
    return { id: person?.id ?? 'unassigned', kind: 'person', person };
  });

export const rowsByDay = (todos: Todo[], today: Day) =>
  withHeadings(todos, (todo) => {
    const day = dueSection(dueDayHere(todo), today);
    return { id: day, kind: 'day', day };
  });

/** Gap 0 is above the first row. */
export const lastGapIn = (rows: ListRow[]) =>
  rows.length - Number(rows.at(-1)?.kind === 'newSection');

export function spotAt(rows: ListRow[], gap: number): Spot {
  const above = rows[gap - 1];
  if (above?.kind === 'todo') return { sectionId: above.todo.sectionId, after: above.todo };
  return { sectionId: above?.kind === 'section' ? above.section.id : null, after: null };
}

/** Whether the row at `index` would be anywhere new in this gap. */
export const isElsewhere = (rows: ListRow[], index: number, gap: number) =>
  gap >= 0 && gap <= lastGapIn(rows) && gap !== index && gap !== index + 1;
