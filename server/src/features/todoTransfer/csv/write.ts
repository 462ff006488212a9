import { stringify } from 'csv-stringify/sync';
import type { Acting, Scope } from '../../../platform/work';
import { inExportOrder } from '../../todos';
import type { ExportedTodo } from '../../todos';
import { escapeFormula, writeLabels, writeSteps } from './cells';
import { HEADINGS } from './columns';
import type { ColumnName } from './columns';

const COLUMNS = Object.entries(HEADINGS).map(([key, list]) => ({
  key,
  header: list.split(',')[0],
}));

const cellsOf = (todo: ExportedTodo): Partial<Record<ColumnName, unknown>> => ({
  ...todo,
  timeZone: todo.dueTime && todo.timeZone,
  labels: writeLabels(todo.labels),
  steps: writeSteps(todo.steps),
  repeat: todo.repeat?.rule,
  repeatFrom: todo.repeat?.from,
  nonWorkingDay: todo.repeat?.nonWorkingDay,
});

const CSV_OPTIONS = {
  columns: COLUMNS,
  record_delimiter: 'windows',
  // Also for a spreadsheet that splits at semicolons or tabs, and so would start a cell there.
  quoted_match: /^\s|[;\t\n\r]/,
  cast: { string: escapeFormula },
} as const;

export async function* writeFile(scope: Acting<Scope>) {
  // Excel reads a file as UTF-8 only if it starts with the byte-order mark.
  yield stringify([], { ...CSV_OPTIONS, bom: true, header: true });
  for await (const todos of inExportOrder(scope)) yield stringify(todos.map(cellsOf), CSV_OPTIONS);
}
