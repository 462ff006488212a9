import { readNumber, shiftPoint } from '@groupware/core/numbers';
import { decimalsOf } from '@groupware/core/payroll';

/** A cell that cannot be used. The message says why, and follows the cell's text. */
export class BadValue extends Error {}

/** Could be a thousand and more, or a number with three decimals. */
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_MARK = /([.,])(\d{1,2}|\d{4,})$|^(?:0|\d{4,}|\d+[.,]\d[\d.,]*)([.,])\d{3}$/;
/** What people write for a currency, besides its code and its signs. */
const LOCAL_SIGNS: Partial<Record<string, string[]>> = {
  CHF: ['FR', 'SFR'],
  CNY: ['元', 'RMB'],
  EUR: ['EURO'],
  INR: ['RS'],
  JPY: ['円'],
  KRW: ['원'],
};

/** Parts an amount into its digits and whatever stands before or after them. */
function partsOf(cell: string) {
  const text = cell.normalize('NFKC').replace(/[\s'’]|[.,][-–]+(?!\d)/g, '');
  const [, before = '', digits = '', after = ''] =
    /^(\D*)(\d(?:[\d.,]*\d)?)(\D*)$/.exec(text) ?? [];
  return { digits, sign: (before + after).replace(/\.$/, '').toUpperCase() };
}

function signsOf(currency: string) {
  const [usual = '', narrow = ''] = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, '')
      .toUpperCase(),
  );
  return [currency, usual, narrow, currency.slice(0, 2) + narrow, ...(LOCAL_SIGNS[currency] ?? [])];
}

/** The one mark that these amounts show to be their decimal mark, if they show just one. */
function decimalMarkOf(cells: string[]) {
  const marks = cells.flatMap((cell) => {
    const { digits } = partsOf(cell);
    const [, short, , long] = DECIMAL_MARK.exec(digits) ?? [];
    // In "1,234,567" the last mark is the first one again, and so is no decimal mark.
    const mark = short ?? long;
    return mark && digits.split(mark).length === 2 ? mark : [];
  });
  return new Set(marks).size === 1 ? marks[0] : undefined;
}

/** Gives a function that reads one of a file's amounts, in minor units. */
export function amountReader(currency: string | null, allAmounts: string[]) {
  const decimals = decimalsOf(currency);
  const signs = ['', ...(currency ? signsOf(currency) : [])];
  const fileMark = decimalMarkOf(allAmounts);

  function read(cell: string) {
    const { digits, sign } = partsOf(cell);
    if (!signs.includes(sign)) {
      throw new BadValue(
        `is not an amount in ${currency ?? 'this workspace, which has no currency'}`,
      );
    }
    const [, doubtful] = EITHER_WAY.exec(digits) ?? [];
    if (doubtful && !fileMark && decimals >= 3) {
      throw new BadValue(
        'could have thousands or decimals. Write it with no mark between thousands',
      );
    }
    return readNumber(digits, fileMark ?? (doubtful === '.' ? ',' : '.'));
  }

  return (cell: string, figure?: number) => {
    const amount = figure ?? read(cell);
    if (Number.isNaN(amount)) throw new BadValue('is not an amount');
    if (!currency && !Number.isInteger(amount)) {
      throw new BadValue('has decimals, and this workspace has no currency yet');
    }
    return Math.round(shiftPoint(amount, decimals));
  };
}

/** For numbers below a thousand, in which any mark is the decimal one. */
function readSmall(text: string) {
  const plain = text.normalize('NFKC').replace(',', '.').trim();
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(plain)) throw new BadValue('is not a number');
  return Number(plain);
}

export const readDays = (cell: string) => readSmall(cell.replace(/(days?|d|tage)$/i, ''));

/** `20%`, `20` and `0.2` are all a fifth. A spreadsheet holds the first as the last. */
export function readShare(cell: string) {
  const number = readSmall(cell.replace(/[%％]$/, ''));
  const hasSign = /[%％]$/.test(cell);
  if (number === 1 && !hasSign) throw new BadValue('could be 1% or all of it. Write it with its %');
  return hasSign || number > 1 ? shiftPoint(number, -2) : number;
}
