import { PRIORITIES } from '@groupware/core/todos';
import { Draft, quoted } from '../draft';
import type { ReadContext } from '../draft';
import { saysNothing } from './cells';
import { keyword } from './columns';
import { datesIn, settleDateOrder } from './dateOrder';
import { readDate } from './dates';
import { readSchedule, setDue, setTimeZone } from './schedule';
import type { Row } from './table';

const COLUMNS = [
  'type',
  'content',
  'description',
  'priority',
  'indent',
  'date',
  'timezone',
  'deadline',
] as const;
type Cell = (name: (typeof COLUMNS)[number]) => string;

/** Columns about Todoist's own display, which nobody would miss. */
const NOISE = ['author', 'datelang', 'deadlinelang', 'iscollapsed', 'icon'];

const LABEL = /(?<=^|\s)@(\S+) ?/g;
const ATTACHMENT = /\[\[file (\{.{0,10000}?\})\]\]/g;

export const isTodoist = (header: string[]) =>
  ['type', 'content', 'indent'].every((name) => header.map(keyword).includes(name));

/** Each row belongs to those above it: a task to its section, and a sub-task or note to its task. */
export function readTodoist(header: string[], rows: Row[], given: ReadContext) {
  const names = header.map(keyword);
  const dates = ['date', 'deadline'].flatMap((name) => datesIn(rows, names.indexOf(name), true));
  const context = { ...given, dateOrder: settleDateOrder(dates, given.dateOrder) };
  const drafts: Draft[] = [];
  let section = '';
  let task: Draft | undefined;
  let step = '';

  for (const { number, cells } of rows) {
    const cell: Cell = (name) => cells[names.indexOf(name)]?.trim() ?? '';
    const type = keyword(cell('type'));
    if (type === 'section') {
      [section, task] = [cell('content'), undefined];
    } else if (type === 'task' && task && numberIn(cell('indent')) > 1 && cell('content')) {
      step = cell('content');
      task.addStep(step, false, detailsOf(cell));
    } else if (type === 'task') {
      [task, step] = [readTask(number, cell, context), ''];
      task.addLabels([section]);
      drafts.push(task);
    } else if (type === 'note' && task) {
      const note = withAttachmentNames(cell('content'));
      task.addComment(step && note ? `${step}:\n${note}` : note, number);
    } else if (type !== 'meta' && cell('content')) {
      const reason = `${quoted(cell('content'))} is neither a task nor a note under one.`;
      drafts.push(new Draft(number, '').refuse(reason));
    }
  }
  return { drafts, readColumns: [...COLUMNS, ...NOISE].map((name) => names.indexOf(name)) };
}

const numberIn = (cell: string) => Number(cell.normalize('NFKC').replace(',', '.'));

/** 1 is the highest, and 4 is none. */
const priorityOf = (cell: Cell) => PRIORITIES.slice(0, 3)[numberIn(cell('priority')) - 1];

function detailsOf(cell: Cell) {
  const named = { Due: cell('date'), Deadline: cell('deadline'), Priority: priorityOf(cell) };
  const lines = Object.entries(named).map(([name, value]) => value && `${name}: ${value}`);
  return [cell('description'), ...lines];
}

function readTask(row: number, cell: Cell, context: ReadContext) {
  const content = cell('content');
  const draft = new Draft(row, content.replace(LABEL, '').trim() || content, cell('description'));
  draft.addLabels(Array.from(content.matchAll(LABEL), ([, label = '']) => label));
  draft.todo.priority = priorityOf(cell);
  if (!draft.todo.priority && numberIn(cell('priority')) !== 4 && !saysNothing(cell('priority'))) {
    draft.keepInNotes('Priority', cell('priority'), 'is not a number from 1 to 4');
  }

  const words = cell('date') || cell('deadline');
  if (words) setTimeZone(draft, cell('timezone'));
  const date = readDate(words, context);
  const schedule = date.kind === 'words' && readSchedule(words, context);
  if (schedule) {
    Object.assign(draft.todo, schedule);
    draft.dueWords = words;
  } else setDue(draft, words, date, context);
  if (cell('date') && cell('deadline')) {
    draft.keepInNotes('Deadline', cell('deadline'), 'is a second date');
  }
  return draft;
}

/** The file itself stays on Todoist's server. */
const withAttachmentNames = (note: string) =>
  note
    .replace(ATTACHMENT, (whole, json: string) => {
      try {
        const { file_name: name } = JSON.parse(json) as { file_name?: unknown };
        return typeof name === 'string' ? `[Attachment: ${name}]` : whole;
      } catch {
        return whole;
      }
    })
    .trim();
