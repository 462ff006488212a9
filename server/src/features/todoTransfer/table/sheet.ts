import { momentOf } from '../../../platform/clock';
import { quoted, saysNothing, unescapeFormula } from '../../../platform/sheets/cells';
import { datesIn, settleDateOrder } from '../../../platform/sheets/dateOrder';
import { readDate } from '../../../platform/sheets/dates';
import { keyword, keywords } from '../../../platform/sheets/headings';
import type { Row, Table } from '../../../platform/sheets/table';
import { Draft } from '../draft';
import type { ReadContext } from '../draft';
import { readLabels, readSteps, readTexts } from './cells';
import { findColumns } from './columns';
import type { Cell, ColumnName } from './columns';
import { priorityReader, statusReader } from './scales';
import { readTiming } from './sheetTiming';

const TOTALS = keywords('Total, Totals, Grand total, Sum, Summe, 합계, 合計');

/** Our own export, Outlook's, or any table with a title column: one to-do a row. */
export function readSheet({ header, rows }: Table, given: ReadContext) {
  const found = findColumns(header);
  const { section, assignee, assigneeEmail, ...personal } = found;
  const columns: typeof found = given.intoList ? found : personal;
  const textOf = ({ cells }: Row, name: ColumnName) =>
    unescapeFormula(cells[columns[name] ?? -1] ?? '');
  const columnOf = (name: ColumnName) =>
    rows.flatMap((row) => (row.fault ? [] : textOf(row, name).trim()));

  const read = [columns.due, columns.doneAt, columns.anchor, columns.status];
  const dates = header
    .flatMap((heading, index) =>
      read.includes(index) || keyword(heading).endsWith('date') ? index : [],
    )
    .flatMap((index) => datesIn(rows, index, read.includes(index)));
  const context = { ...given, dateOrder: settleDateOrder(dates, given.dateOrder) };
  const statusOf = statusReader(header[columns.status ?? -1] ?? '', columnOf('status'));
  const priorityOf = priorityReader(columnOf('priority'));

  const drafts = rows.map((row) => {
    const cell: Cell = (name) => textOf(row, name).trim();
    // Spaces around a cell are stray, except in a row that we wrote ourselves.
    const isOurs = cell('id') !== '';
    const notes = isOurs ? textOf(row, 'notes') : cell('notes');
    const draft = new Draft(row.number, cell('title'), notes);
    if (row.fault) return draft.refuse(row.fault);
    if (!isOurs && row === rows.at(-1) && TOTALS.includes(keyword(cell('title')))) {
      return draft.refuse('It is the table’s total.');
    }
    draft.sourceId = cell('id');
    readTiming(draft, cell, context);
    readProgress(draft, cell, statusOf, context);
    draft.addLabels(readLabels(cell('labels')));
    const priority = priorityOf(cell('priority'));
    if (priority === undefined) draft.keepOffScale('Priority', cell('priority'));
    draft.todo.priority = priority ?? undefined;
    readTeamwork(draft, cell);
    return draft;
  });
  return { drafts, readColumns: Object.values(columns) };
}

function readProgress(
  draft: Draft,
  cell: Cell,
  statusOf: ReturnType<typeof statusReader>,
  context: ReadContext,
) {
  const { todo } = draft;
  for (const { title, done } of readSteps(cell('steps'))) draft.addStep(title, done);

  // A column named "Completed" holds either a tick or a day.
  const status = cell('status') ? statusOf(cell('status')) : undefined;
  const finished = readDate(cell('doneAt') || (status ? '' : cell('status')), context);
  if (finished.kind === 'moment') todo.doneAt = finished.at;
  if (finished.kind === 'day') {
    todo.doneAt = momentOf(finished.day, finished.time ?? '12:00', context.timeZone);
  }
  todo.status = status ?? (todo.doneAt ? 'done' : 'open');
  if (cell('status') && !status && !todo.doneAt) draft.keepOffScale('Status', cell('status'));
  if (cell('doneAt') && finished.kind !== 'none' && !todo.doneAt) {
    draft.leaveOut('Done at', `Done at ${quoted(cell('doneAt'))} cannot be read as a day.`);
  }
}

function readTeamwork(draft: Draft, cell: Cell) {
  const comments = draft.sourceId ? readTexts(cell('comments')) : [cell('comments')];
  for (const comment of comments) draft.addComment(comment);
  if (cell('section')) draft.section = cell('section');
  draft.assignee = [cell('assigneeEmail'), cell('assignee')].filter((who) => !saysNothing(who));
}
