import { readAddress } from '@groupware/core/addresses';
import type { ReadChoices, Skipped } from '@groupware/core/imports';
import { balanceChangesSchema, roundDays } from '@groupware/core/leave';
import { payProfileChangesSchema } from '@groupware/core/payroll';
import { personChangesSchema } from '@groupware/core/people';
import { STAFF_FIELDS } from '@groupware/core/staffImport';
import type { StaffField, StaffValues } from '@groupware/core/staffImport';
import { canonical } from '@groupware/core/text';
import type { Day } from '@groupware/core/time';
import { email as emailRule, text } from '@groupware/core/validation';
import { ValidationError } from 'yup';
import type { Schema } from 'yup';
import type { OpenFile } from '../../../platform/imports/openFile';
import { quoted, saysNothing, unescapeFormula } from '../../../platform/sheets/cells';
import { datesIn, settleDateOrder } from '../../../platform/sheets/dateOrder';
import { readDate } from '../../../platform/sheets/dates';
import { ignoredColumns } from '../../../platform/sheets/table';
import type { Row } from '../../../platform/sheets/table';
import { findColumns, headingOf } from './columns';
import type { ColumnName } from './columns';
import { amountReader, BadValue, readDays, readShare } from './numbers';

export interface StaffJob extends ReadChoices {
  today: Day;
  currency: string | null;
}

export interface StaffRow {
  row: number;
  email: string;
  /** Those of its cells that are filled and can be read. */
  values: StaffValues;
  leftOut: Skipped[];
}

type Readers = {
  [Field in StaffField]: (cell: string, figure?: number) => Required<StaffValues>[Field];
};

/** The rules of the forms in which the same values are typed. */
const { fields: person } = personChangesSchema;
const { fields: balance } = balanceChangesSchema;
const { fields: pay } = payProfileChangesSchema;

function checked<Value>(rule: unknown, value: Value) {
  try {
    (rule as Schema).validateSync(value, { strict: true });
    return value;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new BadValue(`cannot be used. ${error.message.replace(/\.$/, '')}`);
  }
}

const isSpreadsheetError = (cell: string) => /^#[A-Z/0]+[!?]$/.test(cell);
const oneLine = (cell: string) => cell.replace(/\s+/g, ' ');
/** A spreadsheet may have given digits decimals, or wrapped them as `="0123"` to keep the zero. */
const asDialled = (cell: string) =>
  cell
    .normalize('NFKC')
    .replace(/^="(.*)"$/, '$1')
    .replace(/^(\d+)[.,]0+$/, '$1');

function readersFor(job: StaffJob, amounts: string[]): Readers {
  const readAmount = amountReader(job.currency, amounts);
  return {
    name: (cell) => checked(person.name, oneLine(cell)),
    department: (cell) => checked(text(500), oneLine(cell)),
    position: (cell) => checked(person.position, oneLine(cell)),
    duties: (cell) => checked(person.duties, cell),
    manager: (cell) => checked(text(500), cell),
    mobile: (cell) => checked(person.mobile, oneLine(asDialled(cell))),
    extension: (cell) => checked(person.extension, asDialled(cell)),
    hiredOn(cell) {
      const date = readDate(cell, job);
      if (date.kind === 'day' && !date.yearIsGuessed) return date.day;
      throw new BadValue(
        date.kind === 'impossible'
          ? 'is not a day that exists'
          : 'cannot be read as a day with its year',
      );
    },
    leaveGranted: (cell) => checked(balance.granted, roundDays(readDays(cell))),
    leaveUsed: (cell) => checked(balance.used, roundDays(readDays(cell))),
    baseMonthly: (...cell) => checked(pay.baseMonthly, readAmount(...cell)),
    hourlyOvertimeRate: (...cell) => checked(pay.hourlyOvertimeRate, readAmount(...cell)),
    deductionRate: (cell) => checked(pay.deductionRate, readShare(cell)),
  };
}

export async function readStaff(file: OpenFile, job: StaffJob) {
  const table = await file.readTable();
  const columns = findColumns(table.header);
  const dateOrder = settleDateOrder(
    datesIn(table.rows, columns.hiredOn ?? -1, true),
    job.dateOrder,
  );

  const textOf = ({ cells }: Row, name: ColumnName) =>
    unescapeFormula(cells[columns[name] ?? -1]?.trim() ?? '').normalize();
  const figureOf = ({ figures }: Row, name: ColumnName) => figures?.[columns[name] ?? -1];
  const amounts = table.rows.flatMap((row) =>
    (['baseMonthly', 'hourlyOvertimeRate'] as const)
      .filter((name) => !row.fault && figureOf(row, name) === undefined)
      .map((name) => textOf(row, name)),
  );
  const readers = readersFor({ ...job, dateOrder }, amounts);
  const firstRows = new Map<string, number>();

  function readRow(source: Row): StaffRow | Skipped {
    const { number: row, fault } = source;
    const cell = (name: ColumnName) => textOf(source, name);
    const email = canonical(readAddress(cell('email')) ?? '');
    const reason = fault ?? faultOfAddress(cell('email'), email, firstRows.get(email));
    if (reason) return { row, reason };
    firstRows.set(email, row);

    const [values, leftOut]: [StaffValues, Skipped[]] = [{}, []];
    for (const field of STAFF_FIELDS) {
      const written = field === 'name' ? fullName(cell) : cell(field);
      if (field === 'name' ? written === '' : saysNothing(written)) continue;
      try {
        if (isSpreadsheetError(written)) throw new BadValue('is a spreadsheet’s error');
        Object.assign(values, { [field]: readers[field](written, figureOf(source, field)) });
      } catch (error) {
        if (!(error instanceof BadValue)) throw error;
        const heading = headingOf(field);
        leftOut.push({
          row,
          field: heading,
          reason: `${heading} ${quoted(written)} ${error.message}.`,
        });
      }
    }
    return { row, email, values, leftOut };
  }

  return {
    rows: table.rows.map(readRow),
    ignoredColumns: ignoredColumns(table, Object.values(columns)),
  };
}

function faultOfAddress(written: string, email: string, earlierRow?: number) {
  if (saysNothing(written)) return 'It has no e-mail address.';
  if (!emailRule().isValidSync(email)) return `${quoted(written)} is not one e-mail address.`;
  if (earlierRow) return `${email} is already in row ${earlierRow}.`;
}

/** Beside a column of first names, "Name" may hold the surname or the whole name. */
function fullName(cell: (name: ColumnName) => string) {
  const [first, last, name] = [cell('firstName'), cell('lastName'), cell('name')];
  if (name && name.includes(first) && name.includes(last)) return name;
  return `${first || (last && name)} ${last || name}`.trim();
}
