import { fold } from '@groupware/core/text';
import { toInstantOrNull } from '@groupware/core/time';
import { searchTextOf, sortKeyOf } from '@groupware/core/todos';
import { wallClock } from '../../../platform/clock';
import { BLANK_TODO } from './record';
import type { StoredTodo } from './record';
import type { TodoColumns, TodoRow } from './tables';

/** The `groupKey` of a to-do that was given to nobody else, which the creator's views of given ones skip. */
export const PERSONAL = '';
/** The `groupKey` in those views that are not in order of person. */
export const UNGROUPED = '*';

/** The `personKey` of an unassigned to-do, which sorts first. */
export const NOBODY = '';

export const labelKey = (label: string) => `\n${fold(label)}\n`;

export const TODO_COLUMNS = Object.keys(BLANK_TODO).filter(
  (name) => name !== 'list',
) as (keyof TodoColumns)[];

export interface ReadRow extends TodoColumns {
  listName: string | null;
  listOwnerId: string | null;
  listArchivedAt: number | null;
}

export const fromRow = ({
  listName,
  listOwnerId,
  listArchivedAt,
  ...row
}: ReadRow): StoredTodo => ({
  ...row,
  list:
    listName && listOwnerId
      ? { name: listName, ownerId: listOwnerId, archivedAt: listArchivedAt }
      : null,
  followerIds: JSON.parse(row.followerIds) as StoredTodo['followerIds'],
  labels: JSON.parse(row.labels) as StoredTodo['labels'],
  steps: JSON.parse(row.steps) as StoredTodo['steps'],
  attachmentIds: JSON.parse(row.attachmentIds) as StoredTodo['attachmentIds'],
  series: JSON.parse(row.series ?? 'null') as StoredTodo['series'],
  extension: JSON.parse(row.extension ?? 'null') as StoredTodo['extension'],
});

export function toRow({ list: _notStored, ...todo }: StoredTodo, assigneeZone: string): TodoRow {
  const { due, dueAt, priority, doneAt, deletedAt, series, extension } = todo;
  const state = deletedAt === null ? todo.status : 'trash';
  const doerId = todo.assigneeId ?? todo.creatorId;
  const isPersonal = state !== 'trash' && doerId === todo.creatorId;
  return {
    ...todo,
    labels: JSON.stringify(todo.labels),
    steps: JSON.stringify(todo.steps),
    attachmentIds: JSON.stringify(todo.attachmentIds),
    followerIds: JSON.stringify(todo.followerIds),
    series: series && JSON.stringify(series),
    extension: extension && JSON.stringify(extension),
    state,
    groupKey: isPersonal ? PERSONAL : state === 'open' ? doerId : UNGROUPED,
    personKey: todo.listId && (todo.assigneeId ?? NOBODY),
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
