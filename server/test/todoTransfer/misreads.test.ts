import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support';
import { fixture, importAnew, sendFile } from './files';

const server = await sharedServer();
const imported = (content, query) => importAnew(server, content, query);
const calendar = (...lines) =>
  ['BEGIN:VCALENDAR', 'BEGIN:VTODO', 'SUMMARY:A', ...lines, 'END:VTODO', 'END:VCALENDAR'].join(
    '\n',
  );
const fieldsOf = ({ skipped }) => skipped.map(({ field }) => field);

describe('a scale that is not known', () => {
  const column = (heading, cells) =>
    imported([`Title;${heading}`, ...cells.map((cell, index) => `T${index};${cell}`)].join('\n'));
  const inOrder = (todos) => todos.toSorted((a, b) => a.title.localeCompare(b.title));

  test.each([
    [['1', '3', '0'], [null, null, null], 3],
    [['!!!', '★★', '-', ''], [null, null, null, null], 2],
    [['P1', 'P4', 'High'], ['urgent', 'low', 'high'], 0],
    [['P0', 'P1', 'High'], [null, null, 'high'], 2],
  ])('priorities %j give %j', async (cells, priorities, reported) => {
    const { body, todos } = await column('Priority', cells);
    expect(inOrder(todos).map(({ priority }) => priority)).toEqual(priorities);
    expect(fieldsOf(body)).toEqual(Array(reported).fill('Priority'));
  });

  test.each([
    ['Status', ['0', '1', '2', '🟡'], 'open open open open', 4],
    ['Status', ['100%', '1%', '✓'], 'done open done', 0],
    ['Done', ['0', '1', ''], 'open done open', 0],
    ['Done', ['0', '1', '2'], 'open open open', 3],
    ['% Complete', ['1', '50', '100'], 'open open done', 0],
    ['% Complete', ['1,000', '0,500'], 'done open', 0],
    ['Completed', ['46430', ''], 'done open', 0],
  ])('under %s, %j is %s', async (heading, cells, statuses, reported) => {
    const { body, todos } = await column(heading, cells);
    expect(inOrder(todos).map(({ status }) => status)).toEqual(statuses.split(' '));
    expect(fieldsOf(body)).toEqual(Array(reported).fill('Status'));
  });

  test.each(['HIGH', '12', '-1'])('a calendar’s priority %s, and its own status', async (word) => {
    const { body, named } = await imported(calendar(`PRIORITY:${word}`, 'STATUS:DONE'));
    expect([named.A.priority, fieldsOf(body)]).toEqual([null, ['Status', 'Priority']]);
  });
});

describe('a comma that was not quoted', () => {
  const todoist = (...rows) => ['TYPE,CONTENT,PRIORITY,INDENT,AUTHOR,DATE', ...rows].join('\n');

  test.each([
    [
      todoist('task,Buy nails (long, short),1,1,,', 'task,Lock up,4,1,,'),
      'more cells than the header',
    ],
    [
      todoist('task,Buy nails (long, short),1,1', 'task,Lock up,4,1'),
      'words where a number belongs',
    ],
    ['Title,Notes,Due\nBuy nails (long, short),,\nLock up,,', 'more cells than the header'],
  ])('skips its row, and quotes it', async (file, cause) => {
    const { body, named } = await imported(file);
    expect(Object.keys(named)).toEqual(['Lock up']);
    expect(body.skipped).toEqual([{ row: 2, reason: expect.stringContaining(cause) }]);
    expect(body.skipped[0].reason).toContain('Buy nails (long, short)');
  });

  test('is not suspected in a row whose cells are all in their places', async () => {
    const { body, named } = await imported(todoist('task,Lock up,asap,1,,'));
    expect([named['Lock up'].priority, fieldsOf(body)]).toEqual([null, ['Priority']]);
  });

  test('does not hand that row’s sub-tasks and notes to the task above', async () => {
    const { body, todos } = await imported(
      todoist(
        'task,Lock up,4,1,,',
        'task,Nails, screws,1,1,,',
        'task,Ask Jo,4,2,,',
        'note,Brass,,,,',
      ),
    );
    expect(todos).toMatchObject([{ title: 'Lock up', steps: [], commentCount: 0 }]);
    expect(body.skipped.map(({ row }) => row)).toEqual([3, 4, 5]);
  });
});

test('a preview gives a moment on the importer’s clock, as the list does', async () => {
  const { admin } = await server.company({ timeZone: 'Europe/London' });
  const { body } = await sendFile(admin, calendar('DUE;TZID=America/New_York:20270112T200000'));
  const [{ dueAt }] = await admin.list('/todos');
  expect(body.sample).toMatchObject([{ due: '2027-01-13', dueTime: '01:00', dueAt }]);
});

test('a Repeat cell gives its time, unless the row has another', async () => {
  const { body, named } = await imported(
    'Title,Due,Repeat\nA,,every friday at 4pm\nB,2027-03-12,every friday at 4pm\nC,2027-03-12 09:00,every friday at 4pm',
  );
  expect(named).toMatchObject({
    A: { due: '2027-03-05', dueTime: '16:00', repeat: { rule: 'FREQ=WEEKLY;BYDAY=FR' } },
    B: { due: '2027-03-12', dueTime: '16:00' },
    C: { due: '2027-03-12', dueTime: '09:00' },
  });
  expect(body.skipped).toMatchObject([{ row: 4, field: 'Repeat' }]);
});

describe('a repeat that counts from its start', () => {
  test.each([
    ['FREQ=WEEKLY;BYDAY=MO', '0301', '0305', '03-12 03-19'],
    ['FREQ=WEEKLY;BYDAY=FR', '0301', '0305', '03-12 03-19'],
    ['FREQ=WEEKLY;UNTIL=20270308', '0301', '0305', '03-12'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TH,SA', '0304', '0306', '03-08 03-20'],
    ['FREQ=MONTHLY;BYMONTHDAY=1', '0301', '0305', '04-05 05-05'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '0331', '0403', '05-03 06-03'],
    ['FREQ=MONTHLY;BYDAY=1MO', '0301', '0305', '04-09 05-07'],
  ])('%s from %s, due %s, is next due %s', async (rule, start, due, next) => {
    const { member, body } = await imported(
      calendar(`DTSTART;VALUE=DATE:2027${start}`, `DUE;VALUE=DATE:2027${due}`, `RRULE:${rule}`),
    );
    const days = [];
    for (let turn = 0; turn < 2; turn++) {
      const [{ id }] = await member.list('/todos');
      await member.patch(`/todos/${id}`, { status: 'done' });
      days.push(...(await member.list('/todos')).map((todo) => todo.due.slice(5)));
    }
    expect([days.join(' '), body.skipped]).toEqual([next, []]);
  });

  test('is reported where no rule names its due days', async () => {
    const { body, named } = await imported(fixture('starts.ics'));
    expect(named['Close the books']).toMatchObject({ due: '2027-04-02', repeat: null });
    expect(fieldsOf(body)).toEqual(['Repeat']);
  });
});

test.each([
  ['TRIGGER;RELATED=END:-PT15H', 24 * 60, []],
  ['TRIGGER;VALUE=DATE-TIME:20270310T070000Z', 60, []],
  ['TRIGGER;RELATED=END:PT18H', 0, ['Reminder']],
])(
  'the alarm %s of a day with no time comes %i minutes before 09:00',
  async (trigger, minutes, reported) => {
    const { body, named } = await imported(
      calendar('DUE;VALUE=DATE:20270310', 'BEGIN:VALARM', trigger, 'END:VALARM'),
    );
    expect([named.A.remindBeforeMin, fieldsOf(body)]).toEqual([minutes, reported]);
  },
);

test.each(['2027-03-25T00:00:00Z', '2027-03-24T20:00:00-04:00', '2027-03-25T00:00:00+09:00'])(
  'Google Tasks’ due day %s is 25 March',
  async (due) => {
    const file = fixture('google-tasks.json').replace(/"due": "[^"]+"/g, `"due": "${due}"`);
    const { todos } = await imported(file);
    expect([...new Set(todos.flatMap((todo) => todo.due ?? []))]).toEqual(['2027-03-25']);
  },
);
