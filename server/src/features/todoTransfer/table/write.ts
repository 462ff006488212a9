import { csvHeader, csvRows } from '../../../platform/sheets/write';
import type { ExportedTodo, TodoExport } from '../../todos';
import { writeLabels, writeSteps, writeTexts } from './cells';
import { HEADINGS, headingOf } from './columns';
import type { ColumnName } from './columns';

const TEAMWORK: ColumnName[] = ['assignee', 'assigneeEmail', 'section', 'comments'];

const cellsOf = (todo: ExportedTodo) => ({
  ...todo,
  timeZone: todo.dueTime && todo.timeZone,
  labels: writeLabels(todo.labels),
  steps: writeSteps(todo.steps),
  repeat: todo.repeat?.rule,
  repeatFrom: todo.repeat?.from,
  nonWorkingDay: todo.repeat?.nonWorkingDay,
  remindBeforeMin: todo.remindBeforeMin ?? (todo.dueTime && 'none'),
  assignee: todo.assignee?.name,
  assigneeEmail: todo.assignee?.email,
  comments: writeTexts(todo.comments),
});

export async function* writeFile(source: TodoExport) {
  const all = Object.keys(HEADINGS) as ColumnName[];
  const names = all.filter((name) => source.isFull || !TEAMWORK.includes(name));
  yield csvHeader(names.map(headingOf));
  for await (const todos of source.batches()) {
    yield csvRows(todos.map(cellsOf).map((cells) => names.map((name) => cells[name])));
  }
}
