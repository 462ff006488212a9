// The to-dos of one repeat share a `seriesId`. Whatever has been finished, reopened or deleted, the
// series as a whole decides whether a next one is needed, so none ends early or doubles a day.
import type { EntryContent } from '@groupware/core/todos';
import { newId } from '../../../platform/ids';
import type { Acting, Work } from '../../../platform/work';
import { getUsers } from '../../people';
import type { StoredTodo } from '../storage/record';
import { fromRow } from '../storage/rows';
import { lockTodos, selectTodos } from '../storage/stored';
import { nextOccurrence, workingDaysOf } from '../timing/repeats';
import type { Occurrence } from '../timing/repeats';
import { todoFiles } from './attachments';
import type { Change } from './change';
import { erase } from './commit';
import { restoring } from './trash';

export const seriesIdOf = ({ id, seriesId }: StoredTodo) => seriesId ?? id;

const ruleDayOf = ({ series, due }: StoredTodo) => series?.ruleDay ?? due ?? '';

/** Made after it, or for a later day. */
const follows = (todo: StoredTodo) => (other: StoredTodo) =>
  other.seriesId === seriesIdOf(todo) && (other.id > todo.id || ruleDayOf(other) > ruleDayOf(todo));

/** Those that could follow these. It leaves out a long series' past, and locks nothing. */
async function loadSiblings({ db }: Work, todos: StoredTodo[]) {
  const seriesIds = todos.flatMap(({ seriesId }) => seriesId ?? []);
  const [oldestId] = todos.map(({ id }) => id).sort();
  if (!oldestId || seriesIds.length === 0) return [];
  const inSeries = selectTodos(db).where('seriesId', 'in', seriesIds);
  const rows = await inSeries
    .where('status', '=', 'open')
    .unionAll(inSeries.where('status', '=', 'done').where('id', '>', oldestId))
    .execute();
  return rows.map(fromRow);
}

async function loadNextFinder(work: Acting<Work>, todos: StoredTodo[]) {
  const assignees = await getUsers(
    work,
    todos.flatMap(({ assigneeId }) => assigneeId ?? []),
  );
  const isWorkingDay = workingDaysOf(work);
  /** The turn for `todo` after that of `last`, which is itself or a later one that is done. */
  return (todo: StoredTodo, { due, series }: StoredTodo) => {
    if (!due || !series) return undefined;
    const { dueTime } = todo;
    // A timed to-do's day is in its own zone; an untimed one's is wherever the assignee is.
    const assignee = assignees.find(({ id }) => id === todo.assigneeId);
    const timeZone = dueTime || !assignee ? todo.timeZone : assignee.timeZone;
    return nextOccurrence({ due, series }, { now: work.now, timeZone, dueTime, isWorkingDay });
  };
}

/**
 * Sees to it that each repeat among these, which are being finished, has an open one after it. Gives
 * that one's id by theirs, and the changes that it takes.
 */
export async function continueSeries(work: Acting<Work>, finishing: StoredTodo[]) {
  // Latest first, so that of two in one series the next is a copy of the later.
  const repeating = finishing.filter(({ series }) => series).sort((a, b) => (a.id < b.id ? 1 : -1));
  const siblings = new Map((await loadSiblings(work, repeating)).map((each) => [each.id, each]));
  for (const todo of finishing) siblings.set(todo.id, { ...todo, status: 'done' });
  const nextAfter = await loadNextFinder(work, repeating);

  const nextIds = new Map<string, string>();
  const changes: Change[] = [];
  const copies = [];
  for (const todo of repeating) {
    const later = [...siblings.values()].filter(follows(todo));
    const open = later.filter(({ status }) => status === 'open');
    let next = open.find(({ deletedAt }) => deletedAt === null);
    if (!next) {
      const done = later.filter(({ status }) => status === 'done');
      const last = done.reduce((a, b) => (ruleDayOf(b) >= ruleDayOf(a) ? b : a), todo);
      const turn = await nextAfter(todo, last);
      if (!turn) continue;
      const change =
        (await restoringOf(work, turn, todo, open)) ?? repeatingOn(turn, todo, work.now);
      next = change.after;
      changes.push(change);
      siblings.set(next.id, next);
      if (!change.before && todo.attachmentIds.length > 0)
        copies.push({ fromId: todo.id, toId: next.id });
    }
    nextIds.set(todo.id, next.id);
  }
  await todoFiles.copy(work, copies);
  return { nextIds, changes };
}

/** If that turn is in the trash it comes back, or restoring it later would double the day. */
async function restoringOf(work: Work, turn: Occurrence, todo: StoredTodo, trashed: StoredTodo[]) {
  const same = trashed.find(
    (other) => ruleDayOf(other) === turn.series.ruleDay && other.listId === todo.listId,
  );
  const [locked] = same ? await lockTodos(work, (row) => row('id', '=', same.id)) : [];
  return locked && restoring(locked);
}

const repeatingOn = (turn: Occurrence, todo: StoredTodo, now: number): Change => ({
  after: {
    ...todo,
    ...turn,
    id: newId(),
    seriesId: seriesIdOf(todo),
    nextId: null,
    steps: todo.steps.map(({ title }) => ({ id: newId(), title, done: false })),
    originalDue: null,
    extension: null,
    blockedBy: null,
    commentCount: 0,
    createdAt: now,
  },
  entries: [{ kind: 'repeated' }],
});

/** Ticks count only while they stand, and the trash not at all. */
const LEAVES_NO_WORK: EntryContent['kind'][] = [
  'repeated',
  'finished',
  'reopened',
  'step',
  'deleted',
  'restored',
];

/** Removes what finishing these opened, unless it holds someone's work. Gives the ids removed. */
export async function removeUntouchedNext(work: Work, reopening: StoredTodo[]) {
  const openedAt = new Map(
    reopening.flatMap(({ nextId, doneAt }) => (nextId ? [[nextId, doneAt]] : [])),
  );
  if (openedAt.size === 0) return [];
  const ids = [...openedAt.keys()];
  const nexts = await lockTodos(work, (todo) => todo('id', 'in', ids));
  const entries = await work.db
    .selectFrom('todoEntries')
    .select(['todoId', 'content'])
    .where('todoId', 'in', ids)
    .execute();
  const workedOn = new Set(
    entries
      .filter(({ content }) => !LEAVES_NO_WORK.includes((JSON.parse(content) as EntryContent).kind))
      .map(({ todoId }) => todoId),
  );
  const untouched = nexts.filter(
    ({ id, status, nextId, steps, createdAt }) =>
      createdAt === openedAt.get(id) &&
      status === 'open' &&
      nextId === null &&
      !steps.some(({ done }) => done) &&
      !workedOn.has(id),
  );
  await erase(work, untouched);
  return untouched.map(({ id }) => id);
}
