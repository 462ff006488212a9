import { NON_WORKING_DAY_CHOICES, REPEAT_BASES } from '@groupware/core/todos';
import { momentOf } from '../../../platform/clock';
import { Draft } from '../draft';
import type { ReadContext } from '../draft';
import {
  readLabels,
  readPriority,
  readStatus,
  readSteps,
  saysNothing,
  unescapeFormula,
} from './cells';
import { findColumns, keyword, keywords } from './columns';
import type { ColumnName } from './columns';
import { datesIn, settleDateOrder } from './dateOrder';
import { readDate, readTime } from './dates';
import { readSchedule, setDue, setTimeZone } from './schedule';
import type { Row } from './table';

const TOTALS = keywords('Total, Totals, Grand total, Sum, Summe, 합계, 合計');

type Cell = (name: ColumnName) => string;

/** Our own export, Outlook's, or any table with a title column: one to-do a row. */
export function readSheet(header: string[], rows: Row[], given: ReadContext) {
  const columns = findColumns(header);
  const textOf = ({ cells }: Row, name: ColumnName) =>
    unescapeFormula(cells[columns[name] ?? -1] ?? '');
  const read = [columns.due, columns.doneAt, columns.anchor, columns.status];
  const dates = header
    .flatMap((heading, index) =>
      read.includes(index) || keyword(heading).endsWith('date') ? index : [],
    )
    .flatMap((index) => datesIn(rows, index, read.includes(index)));
  const context = { ...given, dateOrder: settleDateOrder(dates, given.dateOrder) };

  const drafts: Draft[] = [];
  for (const row of rows) {
    const cell: Cell = (name) => textOf(row, name).trim();
    // Spaces around a cell are stray, except in a row that we wrote ourselves.
    const isOurs = cell('id') !== '';
    const draft = new Draft(
      row.number,
      cell('title'),
      isOurs ? textOf(row, 'notes') : cell('notes'),
    );
    if (!isOurs && row === rows.at(-1) && TOTALS.includes(keyword(cell('title')))) {
      draft.refuse('It is the table’s total.');
    }
    if (row.cells.slice(header.length).some((extra) => extra.trim() !== '')) {
      draft.refuse(
        'It has more cells than the header. Put quotes around text that holds a separator.',
      );
    }
    readWhen(draft, cell, context);
    readRepeat(draft, cell, context);
    readProgress(draft, cell, context);
    readPriorityAndLabels(draft, cell);
    draft.sourceId = cell('id');
    drafts.push(draft);
  }
  return { drafts, readColumns: Object.values(columns) };
}

function readWhen(draft: Draft, cell: Cell, context: ReadContext) {
  const { todo } = draft;
  setTimeZone(draft, cell('timeZone'));
  setDue(draft, cell('due'), readDate(cell('due'), context), context);
  if (!saysNothing(cell('dueTime'))) {
    const time = readTime(cell('dueTime'));
    if (time && todo.due) todo.dueTime = time;
    else draft.keepInNotes('Time', cell('dueTime'), time ? 'has no day' : 'is not a time');
  }
  if (/^\d+$/.test(cell('remindBeforeMin'))) todo.remindBeforeMin = Number(cell('remindBeforeMin'));
}

function readRepeat(draft: Draft, cell: Cell, context: ReadContext) {
  const rule = cell('repeat');
  if (saysNothing(rule) || ['no', 'never'].includes(keyword(rule))) return;
  const from = REPEAT_BASES.find((base) => base === keyword(cell('repeatFrom')));
  const nonWorkingDay = NON_WORKING_DAY_CHOICES.find(
    (each) => each === keyword(cell('nonWorkingDay')),
  );
  const inWords = rule.includes('=') ? undefined : readSchedule(rule, context)?.repeat;
  draft.setRepeat(inWords ?? { rule, from, nonWorkingDay });
  const start = readDate(cell('anchor'), context);
  if (start.kind === 'day') draft.todo.anchor = start.day;
}

function readProgress(draft: Draft, cell: Cell, context: ReadContext) {
  const { todo } = draft;
  for (const { title, done } of readSteps(cell('steps'))) draft.addStep(title, done);

  // A column named "Completed" holds either a tick or a day.
  const status = cell('status') ? readStatus(cell('status')) : undefined;
  const finished = readDate(cell('doneAt') || (status ? '' : cell('status')), context);
  if (finished.kind === 'moment') todo.doneAt = finished.at;
  if (finished.kind === 'day') {
    todo.doneAt = momentOf(finished.day, finished.time ?? '12:00', context.timeZone);
  }
  todo.status = status ?? (todo.doneAt ? 'done' : 'open');
  if (cell('status') && !status && !todo.doneAt) {
    draft.keepInNotes('Status', cell('status'), 'is neither open nor done');
  }
}

function readPriorityAndLabels(draft: Draft, cell: Cell) {
  draft.addLabels(readLabels(cell('labels')));
  if (saysNothing(cell('priority'))) return;
  const priority = readPriority(cell('priority'));
  if (priority) draft.todo.priority = priority;
  else if (priority === undefined) {
    draft.keepInNotes('Priority', cell('priority'), 'is not low, medium, high or urgent');
  }
}
