import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { refusal, sharedServer } from '../support';
import { workbook } from '../support/workbook';
import { essence, fixture, importAnew, sendFile } from './files';

const server = await sharedServer();
const imported = (content, query) => importAnew(server, content, query);
const places = ({ skipped }) => skipped.map(({ row, field }) => [row, field].join(' ').trim());

describe('TickTick’s backup', () => {
  test('its own scales, all-day dates, checklists and sub-tasks', async () => {
    const { member, body, named } = await imported(fixture('ticktick.csv'));
    expect(named).toMatchObject({
      'Send the samples': {
        priority: 'high',
        due: '2027-04-12',
        dueTime: null,
        remindBeforeMin: 24 * 60,
        labels: ['post', 'clients', 'Shop'],
        steps: [{ title: 'Phone the courier', done: true }],
      },
      'Open the till': {
        notes: 'Use the new key',
        priority: 'low',
        dueAt: '2027-03-15T00:00:00.000Z',
        dueTime: '09:00',
        remindBeforeMin: 30,
        repeat: { rule: 'FREQ=WEEKLY;INTERVAL=1;BYDAY=MO' },
        steps: [
          { title: 'Count the float', done: true },
          { title: 'Print the report', done: false },
        ],
      },
      'Bleed the radiators': {
        status: 'done',
        priority: 'medium',
        doneAt: '2027-02-18T10:00:00.000Z',
      },
      'Take the tablet': {
        status: 'open',
        priority: null,
        dueTime: '08:00',
        timeZone: 'Europe/Berlin',
      },
    });
    expect([body.added, places(body)]).toEqual([4, ['9 Priority', '9 Status', '10']]);
    expect((await sendFile(member, fixture('ticktick.csv'))).body.added).toBe(0);
  });

  test('a lone list gives no label, and a second one later makes no old row new', async () => {
    const whole = fixture('ticktick.csv');
    const { member, named } = await imported(whole.replace(/^"","Home".*\n/gm, ''));
    expect(named['Open the till'].labels).toEqual([]);
    expect((await sendFile(member, whole)).body.added).toBe(2);
  });
});

describe('Google Tasks', () => {
  test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'a day stays its day in %s',
    async (timeZone) => {
      const { admin } = await server.company({ timeZone });
      const { body } = await sendFile(admin, `\ufeff${fixture('google-tasks.json')}`);
      expect(await admin.list('/todos?view=mine')).toMatchObject([
        {
          notes: 'Before Easter',
          due: '2027-03-18',
          dueTime: null,
          steps: [{ title: 'Get three quotes', done: true }],
        },
        { notes: 'Status: snoozed' },
      ]);
      expect(await admin.list('/todos?status=done')).toMatchObject([
        { due: '2027-02-11', doneAt: '2027-02-12T08:00:00.000Z' },
      ]);
      expect([places(body), body.ignoredColumns]).toEqual([['4', '5 Status'], ['starred']]);
    },
  );

  test.each([
    [fixture('google-tasks.json').slice(0, 300), 'unreadable'],
    ['{"kind":"tasks#taskLists","items":[null,7,{"items":"none"}]}', 'no_todos'],
    ['[{"title":"Not Google’s"}]', 'no_todos'],
  ])('other JSON is refused', async (file, code) => {
    expect(await imported(file)).toMatchObject(refusal(422, code));
  });
});

describe('a workbook', () => {
  const day = (text) => new Date(`${text}Z`);
  const sheets = {
    Cover: [['Title', 'Spring jobs']],
    Jobs: [
      ['Spring jobs'],
      [],
      ['Task', 'Notes', 'Due', 'Time', '% Complete'],
      ['Order badges', 'Größe M\r\nTwo boxes', day('2027-04-03T00:00'), null, 1],
      [],
      [2027, null, day('2027-03-04T14:30'), null, 0.5],
      ['Pay the caterer', null, day('2027-11-13T00:00'), day('1899-12-30T09:05'), 0],
      [null, 'Stray'],
    ],
    Spare: [[]],
    Ideas: [['Title'], ['Hire a band']],
  };

  test('gives what its sheet gives as CSV, with rows numbered as it shows them', async () => {
    const { body, todos } = await imported(await workbook(sheets));
    const csv = await imported(
      'Task,Notes,Due,Status\nOrder badges,"Größe M\nTwo boxes",2027-04-03,done\n2027,,2027-03-04 14:30,\nPay the caterer,,2027-11-13 09:05,',
    );
    expect(essence(todos)).toEqual(essence(csv.todos));
    expect(body).toMatchObject({ added: 3, skipped: [{ row: 8 }], sheet: 'Jobs' });
    expect(body.sheets).toEqual(['Cover', 'Jobs', 'Ideas']);
  });

  test('a cell that shows an error is reported, and not taken for an empty one', async () => {
    const parts = unzipSync(
      await workbook({
        Jobs: [
          ['Title', 'Due'],
          ['Paint', 777],
        ],
      }),
    );
    const name = 'xl/worksheets/sheet1.xml';
    parts[name] = strToU8(strFromU8(parts[name]).replace('><v>777', ' t="e"><v>#REF!'));
    const { body, named } = await imported(zipSync(parts));
    expect([named.Paint.notes, places(body)]).toEqual(['Due: #REF!', ['2 Due']]);
  });

  test('another sheet can be chosen', async () => {
    const file = await workbook(sheets);
    expect(Object.keys((await imported(file, 'sheet=Ideas')).named)).toEqual(['Hire a band']);
    expect(await imported(file, 'sheet=Spare')).toMatchObject(refusal(422, 'invalid'));
  });

  test('one that is cut short, is another archive or unpacks without end is refused', async () => {
    const huge = Buffer.from(
      zipSync({ 'xl/sharedStrings.xml': new Uint8Array(100) }, { level: 0 }),
    );
    huge.writeUInt32LE(2 ** 30, huge.lastIndexOf('PK\x01\x02') + 24);
    for (const [file, code] of [
      [(await workbook(sheets)).subarray(0, 900), 'not_text'],
      [zipSync({ 'Tasks.json': Buffer.from(fixture('google-tasks.json')) }), 'not_text'],
      [huge, 'too_complex'],
    ]) {
      expect(await imported(file)).toMatchObject(refusal(422, code));
    }
  });
});
