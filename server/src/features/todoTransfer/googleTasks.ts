import { DAY, isDay } from '@groupware/core/time';
import { IMPORT_LIMITS } from '@groupware/core/todos/transfer';
import { refused } from '../../platform/errors';
import { quoted } from '../../platform/sheets/cells';
import { keyword } from '../../platform/sheets/headings';
import { tooManyRows } from '../../platform/sheets/table';
import { Draft } from './draft';
import type { Reading } from './draft';
import { foldSubTasks } from './subTasks';

type Fields = Record<string, unknown>;

/** Google writes a day as midnight in UTC, which a tool may have respelled in another zone. */
function dayOf(due: string) {
  const moment = Date.parse(due);
  const isRespelled = /[+-]\d\d:?\d\d$/.test(due) && moment % DAY === 0;
  return (isRespelled ? new Date(moment).toISOString() : due).slice(0, 10);
}

const READ = ['id', 'parent', 'title', 'notes', 'due', 'status', 'completed', 'deleted', 'links'];
/** Google's own bookkeeping, which nobody would miss. */
const NOISE = [
  ...['kind', 'etag', 'selfLink', 'webViewLink', 'position', 'hidden'],
  ...['created', 'updated', 'task_type', 'task_recurrence_id'],
];

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const objectsIn = (value: unknown) => (Array.isArray(value) ? value.filter(isObject) : []);

const textOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? String(value).replaceAll('\0', '').trim()
    : '';

export const isJson = (text: string) =>
  /^\s*(\[\s*)?\{\s*["}]|"kind": ?"tasks#/.test(text.slice(0, 1000));

/** `Tasks.json` from Google Takeout, or one list of it. */
export function readGoogleTasks(text: string): Reading {
  const tasks = listsIn(parse(text)).flatMap((list) =>
    objectsIn(list.items).map((task) => ({ task, list: textOf(list.title) })),
  );
  if (tasks.length > IMPORT_LIMITS.rows) throw tooManyRows(IMPORT_LIMITS.rows);
  if (tasks.length === 0) {
    throw refused(
      'no_todos',
      'This JSON file holds no tasks in the form that Google Tasks writes.',
    );
  }
  const items = tasks.map(({ task, list }, index) => {
    const draft = readTask(task, index + 1);
    draft.sourceList = list;
    return { draft, id: textOf(task.id), parentId: textOf(task.parent) };
  });
  const filled = tasks.flatMap(({ task }) => Object.keys(task).filter((name) => task[name]));
  const known = [...READ, ...NOISE];
  const ignoredColumns = [...new Set(filled)].filter((name) => !known.includes(name));
  return { drafts: foldSubTasks(items), ignoredColumns };
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = error instanceof Error ? error.message.slice(0, 200) : '';
    throw refused('unreadable', `This JSON file is damaged, or cut short: ${cause}`);
  }
}

function listsIn(file: unknown): Fields[] {
  const tops = objectsIn([file].flat()).filter(({ kind }) => textOf(kind).startsWith('tasks#'));
  return tops.flatMap((top) => (top.kind === 'tasks#taskLists' ? objectsIn(top.items) : [top]));
}

function readTask(task: Fields, place: number) {
  const draft = new Draft(place, textOf(task.title), textOf(task.notes));
  const { todo } = draft;
  if (task.deleted === true) draft.refuse(`${quoted(todo.title)} was deleted.`);

  const due = textOf(task.due);
  if (isDay(due.slice(0, 10))) todo.due = dayOf(due);
  else if (due) draft.keepInNotes('Due', due, 'cannot be read as a day');

  const status = textOf(task.status) || (task.completed ? 'completed' : 'needsAction');
  if (keyword(status) === 'completed') {
    todo.status = 'done';
    todo.doneAt = Date.parse(textOf(task.completed)) || undefined;
  } else if (keyword(status) !== 'needsaction') draft.keepOffScale('Status', status);

  for (const { link } of objectsIn(task.links)) {
    if (textOf(link)) draft.keepInNotes('Link', textOf(link), 'has no field of its own');
  }
  if (task.task_recurrence_id && todo.status !== 'done') {
    draft.leaveOut('Repeat', 'It repeats in Google Tasks, and is added without its repeat.');
  }
  return draft;
}
