import { excerpt } from '@groupware/core/text';
import { keyword, keywords } from './headings';

export const isFilled = (cell: string) => cell.trim() !== '';

const NOTHING = keywords(
  'None, N/A, null, No date, No priority, Keine, Keine Angabe, Aucune, 없음, なし, 无',
);

/** Also a dash, or any other cell with no letter or digit. */
export const saysNothing = (cell: string) => ['', ...NOTHING].includes(keyword(cell));

/** A cell's text, as a message names it. */
export const quoted = (text: string, length = 60) => `“${excerpt(text.slice(0, 400), length)}”`;

/** A spreadsheet would run this. Apostrophes count too, so that escaping can be undone exactly. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export const escapeFormula = (cell: string) => (FORMULA.test(cell) ? `'${cell}` : cell);

export const unescapeFormula = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
