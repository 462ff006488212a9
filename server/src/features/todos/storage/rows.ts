import { fold } from '@groupware/core/text';
import { toInstantOrNull } from '@groupware/core/time';
import { searchTextOf, sortKeyOf } from '@groupware/core/todos';
import { wallClock } from '../../../platform/clock';
import { BLANK_TODO } from './record';
import type { StoredTodo } from './record';
import type { TodoColumns, TodoRow } from './tables';

/** The `groupKey` of a personal to-do, which the creator's views of given ones skip. */
export const PERSONAL = '';
/** The `groupKey` in those views that are not in order of person. */
export const UNGROUPED = '*';

export const labelKey = (label: string) => `\n${fold(label)}\n`;

export const TODO_COLUMNS = Object.keys(BLANK_TODO) as (keyof TodoColumns)[];

export const fromRow = (row: TodoColumns): StoredTodo => ({
  ...row,
  labels: JSON.parse(row.labels) as StoredTodo['labels'],
  steps: JSON.parse(row.steps) as StoredTodo['steps'],
  attachmentIds: JSON.parse(row.attachmentIds) as StoredTodo['attachmentIds'],
  series: JSON.parse(row.series ?? 'null') as StoredTodo['series'],
  extension: JSON.parse(row.extension ?? 'null') as StoredTodo['extension'],
});

export function toRow(todo: StoredTodo, assigneeZone: string): TodoRow {
  const { due, dueAt, priority, doneAt, deletedAt, series, extension } = todo;
  const state = deletedAt === null ? todo.status : 'trash';
  const isPersonal = state !== 'trash' && todo.creatorId === todo.assigneeId;
  return {
    ...todo,
    labels: JSON.stringify(todo.labels),
    steps: JSON.stringify(todo.steps),
    attachmentIds: JSON.stringify(todo.attachmentIds),
    series: series && JSON.stringify(series),
    extension: extension && JSON.stringify(extension),
    state,
    groupKey: isPersonal ? PERSONAL : state === 'open' ? todo.assigneeId : UNGROUPED,
    sortKey: sortKeyOf({
      day: dueAt === null ? due : wallClock(dueAt, assigneeZone).day,
      dueAt: toInstantOrNull(dueAt),
      priority,
      closedAt: toInstantOrNull(deletedAt ?? doneAt),
    }),
    labelKeys: todo.labels.map(labelKey).join(''),
    searchText: searchTextOf(todo),
  };
}
