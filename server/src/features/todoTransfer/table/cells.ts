import type { StepInput } from '@groupware/core/todos';
import { parse } from 'csv-parse/sync';

/** How a list of values is written in one cell, and read from one. */

/** More than any to-do may have, so that the row is refused without reading on. */
const MANY = 1000;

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

/** One text a line. Further lines of the same text are indented. */
export const writeTexts = (texts: string[]) =>
  texts.map((text) => text.replace(/\r\n?|\n/g, '\n  ')).join('\n');

export const readTexts = (cell: string, most?: number) =>
  cell.split(/\n(?! {2})/, most).map((text) => text.replaceAll('\n  ', '\n'));

export const writeSteps = (steps: StepInput[]) =>
  writeTexts(steps.map(({ title, done }) => `[${done ? 'x' : ' '}] ${title}`));

export const readSteps = (cell: string) =>
  readTexts(cell, MANY)
    .map((line) => ({
      title: line.replace(/^(- )?\[[ x]?\]/i, '').trim(),
      done: /^(- )?\[x\]/i.test(line),
    }))
    .filter(({ title }) => title !== '');
