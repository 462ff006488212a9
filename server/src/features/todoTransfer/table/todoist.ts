import { PRIORITIES } from '@groupware/core/todos';
import { quoted, saysNothing } from '../../../platform/sheets/cells';
import { datesIn, settleDateOrder } from '../../../platform/sheets/dateOrder';
import { readDate } from '../../../platform/sheets/dates';
import { keyword } from '../../../platform/sheets/headings';
import { slippedRow } from '../../../platform/sheets/table';
import type { Row, Table } from '../../../platform/sheets/table';
import { Draft } from '../draft';
import type { ReadContext } from '../draft';
import { numberIn } from './scales';
import { readPhrase, setDue, setTimeZone } from './schedule';

const COLUMNS = [
  'type',
  'content',
  'description',
  'priority',
  'indent',
  'date',
  'timezone',
  'deadline',
  'responsible',
] as const;
type Cell = (name: (typeof COLUMNS)[number]) => string;

/** Columns about Todoist's own display, which nobody would miss. */
const NOISE = ['author', 'datelang', 'deadlinelang', 'iscollapsed', 'icon'];

const LABEL = /(?<=^|\s)@(\S+) ?/g;
const ATTACHMENT = /\[\[file (\{.{0,10000}?\})\]\]/g;

export const isTodoist = (header: string[]) =>
  ['type', 'content', 'indent'].every((name) => header.map(keyword).includes(name));

/** Each row belongs to those above it: a task to its section, and a sub-task or note to its task. */
export function readTodoist({ header, rows }: Table, given: ReadContext) {
  const names = header.map(keyword);
  const dates = ['date', 'deadline'].flatMap((name) => datesIn(rows, names.indexOf(name), true));
  const context = { ...given, dateOrder: settleDateOrder(dates, given.dateOrder) };
  const drafts: Draft[] = [];
  let section = '';
  let task: Draft | undefined;
  let step = '';
  let unreadRow: number | undefined;

  for (const row of rows) {
    const { number, cells } = row;
    const cell: Cell = (name) => cells[names.indexOf(name)]?.trim() ?? '';
    const refuse = (reason: string) => drafts.push(new Draft(number, '').refuse(reason));
    const type = keyword(cell('type'));
    const fault = faultOf(row, cell, names);
    const isSubTask = type === 'task' && numberIn(cell('indent')) > 1 && cell('content') !== '';
    if (type === 'meta') continue;
    if (fault) {
      refuse(fault);
      // What follows may belong to this row, and must not be added to the one above it.
      if (type !== 'note') [task, unreadRow] = [undefined, type === 'task' ? number : undefined];
      if (type === 'section') section = '';
    } else if (unreadRow && (isSubTask || type === 'note')) {
      refuse(`${quoted(cell('content'))} may belong to row ${unreadRow}, which is not added.`);
    } else if (type === 'section') {
      [section, task, unreadRow] = [cell('content'), undefined, undefined];
    } else if (task && isSubTask) {
      step = cell('content');
      task.addStep(step, false, detailsOf(cell));
    } else if (type === 'task') {
      [task, step, unreadRow] = [readTask(number, cell, context), '', undefined];
      if (section) task.fileUnder(section, context);
      drafts.push(task);
    } else if (type === 'note' && task) {
      const note = withAttachmentNames(cell('content'));
      task.addComment(step && note ? `${step}:\n${note}` : note, number);
    } else if (cell('content')) {
      refuse(`${quoted(cell('content'))} is neither a task nor a note under one.`);
    }
  }
  const read = [...COLUMNS, ...NOISE].filter((name) => context.intoList || name !== 'responsible');
  return { drafts, readColumns: read.map((name) => names.indexOf(name)) };
}

/** A row typed without its last commas has room for a bare one, which pushes words to the right. */
function faultOf({ cells, fault }: Row, cell: Cell, names: string[]) {
  const isWords = (text: string) => Number.isNaN(numberIn(text)) && !saysNothing(text);
  const isOutOfLine =
    cells.length < names.length || numberIn(cells[names.indexOf('indent') + 1] ?? '') > 0;
  const hasSlipped = isWords(cell('indent')) || (isWords(cell('priority')) && isOutOfLine);
  return fault ?? (hasSlipped ? slippedRow(cells, 'has words where a number belongs') : undefined);
}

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
  const schedule = date.kind === 'words' && readPhrase(draft, words, context);
  if (schedule) {
    Object.assign(draft.todo, schedule);
    draft.dueWords = words;
  } else setDue(draft, words, date, context);
  // Todoist writes a person as "Lee (8)".
  if (cell('responsible')) draft.assignee = [cell('responsible').replace(/ \(\d+\)$/, '')];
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
