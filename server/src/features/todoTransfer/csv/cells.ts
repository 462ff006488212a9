import type { Priority, StepInput, TodoStatus } from '@groupware/core/todos';
import { parse } from 'csv-parse/sync';
import { keyword, keywords } from './columns';

/** How each kind of value is written in a cell, and read from one. */

/** More than any to-do may have, so that the row is refused without reading on. */
const MANY = 1000;

/** A spreadsheet would run this. Apostrophes count too, so that escaping can be undone exactly. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export const escapeFormula = (cell: string) => (FORMULA.test(cell) ? `'${cell}` : cell);

export const unescapeFormula = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

const NOTHING = keywords(
  'None, N/A, null, No date, No priority, Keine, Keine Angabe, Aucune, 없음, なし, 无',
);

/** Also a dash, or any other cell with no letter or digit. */
export const saysNothing = (cell: string) => ['', ...NOTHING].includes(keyword(cell));

function readerOf<Value>(words: [Value, string][]) {
  const values = new Map(
    words.flatMap(([value, list]) => keywords(list).map((word) => [word, value] as const)),
  );
  return (cell: string) => values.get(keyword(cell));
}

/** Null is Outlook's "Normal", which every task has that was never given a priority. */
export const readPriority = readerOf<Priority | null>([
  ['urgent', 'Urgent, Highest, Critical, 1, P1, Dringend, 긴급, 紧急'],
  ['high', 'High, Important, 2, P2, Hoch, Haute, Alta, Высокий, 높음, 高'],
  ['medium', 'Medium, Med, 3, P3, Mittel, Moyenne, Media, Средний, 中'],
  ['low', 'Low, Lowest, 4, P4, Niedrig, Basse, Baja, Низкий, 낮음, 低'],
  [null, 'Normal, Normale, 0, 보통'],
]);

const statusByWord = readerOf<TodoStatus>([
  [
    'done',
    'Done, Completed, Complete, Finished, Closed, Resolved, Yes, Y, X, True, Erledigt, Ja, Wahr, Terminé, Terminée, Completada, Готово, 완료, 完了, 完成, 已完成',
  ],
  [
    'open',
    'Open, To do, New, Not started, Not done, Incomplete, In progress, Doing, Pending, Waiting, Waiting on someone else, Deferred, Needs action, No, N, False, Offen, Nicht begonnen, In Bearbeitung, Nein, Falsch',
  ],
]);

export function readStatus(cell: string): TodoStatus | undefined {
  if (/^[✓✔☑✅]/u.test(cell)) return 'done';
  // How much of it is complete, as a fraction or in per cent.
  if (/^[\d.,]+ ?%?$/.test(cell))
    return /^(1([.,]0+)?|100([.,]0+)? ?%?)$/.test(cell) ? 'done' : 'open';
  return saysNothing(cell) ? 'open' : statusByWord(cell);
}

const LABEL_SEPARATORS = [',', ';', '\n'];

export const writeLabels = (labels: string[]) =>
  labels
    .map((label) => (/[,;"]/.test(label) ? `"${label.replaceAll('"', '""')}"` : label))
    .join(', ');

export function readLabels(cell: string): string[] {
  if (!cell.includes('"')) return cell.split(/[,;\n]/, MANY);
  const options = { delimiter: LABEL_SEPARATORS, record_delimiter: '\0', ltrim: true };
  return (
    parse(cell, { ...options, relax_quotes: true, skip_records_with_error: true })[0] ?? [cell]
  );
}

/** One step a line. Further lines of a step's own title are indented. */
export const writeSteps = (steps: StepInput[]) =>
  steps
    .map(({ title, done }) => `[${done ? 'x' : ' '}] ${title.replace(/\r\n?|\n/g, '\n  ')}`)
    .join('\n');

export const readSteps = (cell: string) =>
  cell
    .split(/\n(?! {2})/, MANY)
    .map((line) => ({
      title: line
        .replace(/^(- )?\[[ x]?\]/i, '')
        .replaceAll('\n  ', '\n')
        .trim(),
      done: /^(- )?\[x\]/i.test(line),
    }))
    .filter(({ title }) => title !== '');
