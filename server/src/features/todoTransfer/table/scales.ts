import type { Priority, TodoStatus } from '@groupware/core/todos';
import { saysNothing } from '../../../platform/sheets/cells';
import { keyword, keywords } from '../../../platform/sheets/headings';

// How a sheet's statuses and priorities are read. Undefined is a value whose meaning is not known.

/** Unlike `saysNothing`, it takes "!!!" and "🟡" to say something. */
const isBlank = (cell: string) => saysNothing(cell) && /[\p{L}\p{Pd}]|^$/u.test(cell);

/** For a program's own numbered scale. A blank is 0, and anything else NaN. */
export const numberIn = (cell: string) =>
  Number(cell.normalize('NFKC').replace(',', '.').replace('−', '-'));

function readerOf<Value>(words: [Value, string][]) {
  const values = new Map(
    words.flatMap(([value, list]) => keywords(list).map((word) => [word, value] as const)),
  );
  return (cell: string) => values.get(keyword(cell));
}

/** Null is Outlook's "Normal", which every task has that was never given a priority. */
const priorityByWord = readerOf<Priority | null>([
  ['urgent', 'Urgent, Highest, Critical, P1, Dringend, 긴급, 紧急'],
  ['high', 'High, Important, P2, Hoch, Haute, Alta, Высокий, 높음, 高'],
  ['medium', 'Medium, Med, P3, Mittel, Moyenne, Media, Средний, 中'],
  ['low', 'Low, Lowest, P4, Niedrig, Basse, Baja, Низкий, 낮음, 低'],
  [null, 'Normal, Normale, 보통'],
]);

/** A bare number is never read: 1 is the highest in some programs, and the lowest in others. */
export function priorityReader(column: string[]) {
  const hasOtherRanks = column.some((cell) => /^p ?[05-9]$/i.test(cell));
  return (cell: string) => {
    if (isBlank(cell)) return null;
    return hasOtherRanks && /\d/.test(cell) ? undefined : priorityByWord(cell);
  };
}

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

const shareIn = (cell: string) =>
  /^\d{1,3}([.,]\d+)? ?%?$/.test(cell) ? parseFloat(cell.replace(',', '.')) : undefined;

/** The bare number that means done, in a column that says how much of a task is. */
function fullMarkOf(heading: string, column: string[]) {
  if (!/done|complet|erledigt/.test(keyword(heading))) return undefined;
  const numbers = column.flatMap((cell) => (cell.includes('%') ? [] : (shareIn(cell) ?? [])));
  if (numbers.every((number) => number <= 1)) return 1;
  return heading.includes('%') || numbers.includes(100) ? 100 : undefined;
}

export function statusReader(heading: string, column: string[]) {
  const fullMark = fullMarkOf(heading, column);
  return (cell: string): TodoStatus | undefined => {
    if (/^[✓✔☑☒✅]/u.test(cell)) return 'done';
    if (isBlank(cell) || /^(☐|\[ ?\])$/u.test(cell)) return 'open';
    const [number, full] = [shareIn(cell), cell.includes('%') ? 100 : fullMark];
    if (number === undefined) return statusByWord(cell);
    return full && number <= full ? (number === full ? 'done' : 'open') : undefined;
  };
}
