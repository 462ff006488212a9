import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { amountReader, readShare } from '../../src/features/staffImport/sheet/numbers';
import { sharedServer } from '../support';
import { workbook } from '../support/workbook';
import { restaurant, sendSheet, SHEET } from './staff';

const server = await sharedServer();

describe('a staff sheet as people save it', async () => {
  const { company, hr } = await restaurant(server);
  for (const name of ['tomas', 'zoe', 'li']) await company.hire(name);
  async function read(file) {
    const { changes, skipped, code } = await sendSheet(hr, file, 'preview=true');
    return { code, skipped, values: changes?.map(({ after }) => after) };
  }
  const clean = await read(SHEET);
  const separatedBy = (separator) => SHEET.replace(/,(?! )/g, separator);
  const day = (text) => new Date(`${text}T00:00Z`);

  test('the clean one', () => {
    expect(clean.values[0]).toMatchObject({
      name: 'Tomás Reid',
      hiredOn: '2024-09-16',
      baseMonthly: 231_075,
    });
    expect(clean.values[1]).toMatchObject({ leaveUsed: 1.5, baseMonthly: 390_000 });
  });

  test.each(
    Object.entries({
      'German Excel': iconv.encode(
        `Personal;;\r\n\r\n${separatedBy(';')}`
          .replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')
          .replace('2310.75', '2.310,75')
          .replace('3900', '3.900')
          .replace('1.5', '1,5'),
        'windows-1252',
      ),
      'tabs in UTF-16': iconv.encode(separatedBy('\t'), 'utf-16'),
      'currency signs': SHEET.replace('2310.75', '"£2,310.75"').replace('3900', '3 900 GBP'),
      'other headings': SHEET.replace(
        /.*/,
        'Full name,Work email,Team,Job Title,Responsibilities,Reports to,Phone,Ext.,Start date,Holiday allowance (days),Leave taken,Monthly salary (£)',
      ),
      'two name columns': SHEET.replace('Name', 'First name,Surname').replace(/\n(\S+) /g, '\n$1,'),
      'guards against a spreadsheet': SHEET.replace('+44', "'+44")
        .replace(',12,', ',12.0,')
        .replace('07700 900202', '"=""07700 900202"""'),
      'other paths and addresses': SHEET.replace(' / ', '>').replace(
        ',li@example.test',
        ',Li Wei <LI@example.test>',
      ),
    }),
  )('%s', async (_, file) => {
    expect(await read(file)).toEqual(clean);
  });

  test('a workbook, whose numbers are never in doubt', async () => {
    const { values } = await read(
      await workbook({
        Staff: [
          ['E-mail', 'Hire date', 'Extension', 'Monthly base', 'Overtime rate', 'Deduction rate'],
          ['li@example.test', day('2019-03-04'), 11, 25_000 / 12, 18.125, 0.2],
          ['zoe@example.test', '04.03.98', null, '3.900', null, '12.5%'],
        ],
      }),
    );
    expect(values).toEqual([
      {
        hiredOn: '2019-03-04',
        extension: '11',
        baseMonthly: 208_333,
        hourlyOvertimeRate: 1813,
        deductionRate: 0.2,
      },
      { hiredOn: '1998-03-04', baseMonthly: 390_000, deductionRate: 0.125 },
    ]);
  });
});

test.each([
  ['GBP', ['4,200'], 420_000],
  ['EUR', ['4.200 €'], 420_000],
  ['EUR', ['2.650,-'], 265_000],
  ['EUR', ['12.500', '2650.500'], 1250],
  ['CHF', ['Fr. 6’250.05'], 625_005],
  ['INR', ['₹1,25,000'], 12_500_000],
  ['KRW', ['3,000,000원'], 3_000_000],
  ['JPY', ['￥２５０，０００'], 250_000],
  ['USD', ['US$ 1,000.10'], 100_010],
  ['KWD', ['1,250', '1,100.500'], 1_250_000],
  ['KWD', ['1.250'], /thousands or decimals/],
  ['GBP', ['$2,650'], /not an amount in GBP/],
  ['GBP', ['30k'], /not an amount/],
  ['GBP', ['-200'], /not an amount/],
  ['GBP', ['1.2.3'], /not an amount/],
  ['GBP', ['tbc'], /not an amount/],
  [null, ['2650.50'], /no currency/],
])('in %s, the first of %j is %s', (currency, cells, expected) => {
  const read = () => amountReader(currency, cells)(cells[0]);
  if (expected instanceof RegExp) expect(read).toThrow(expected);
  else expect(read()).toBe(expected);
});

test('a share is read with or without its sign, except for a bare 1', () => {
  expect(['20%', '20', '0,2', '1 %', '0'].map(readShare)).toEqual([0.2, 0.2, 0.2, 0.01, 0]);
  expect(() => readShare('1')).toThrow(/1% or all/);
});
