import { readdirSync } from 'node:fs';
import iconv from 'iconv-lite';
import { describe, expect, test, vi } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { allTodos, essence, fixture, importAnew, sendFile } from './files';

const server = await sharedServer();
const imported = (content, query) => importAnew(server, content, query);
const commentsOf = async (member, { id }) =>
  (await member.list(`/todos/${id}/history`)).map(({ text }) => text).reverse();
const sheet = fixture('sheet.csv');

describe('import', () => {
  test('Todoist: sections, labels, sub-tasks, notes and dates in words', async () => {
    const { member, body, named } = await imported(fixture('todoist.csv'));
    expect(named).toMatchObject({
      'Stand-up notes': {
        notes: 'Keep it short',
        priority: 'high',
        labels: ['team', 'writing'],
        dueAt: '2027-03-02T00:30:00.000Z',
        repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU' },
        steps: [{ title: 'Collect topics' }, { title: 'Mail a@b.example' }],
      },
      'File the VAT return': { priority: 'urgent', due: '2027-02-10', labels: ['Accounts'] },
      'Water the plants': { priority: null, due: null, notes: 'Due: every 12 hours' },
      'Renew the domain': { priority: 'medium', due: '2027-06-01' },
    });
    expect(await commentsOf(member, named['Stand-up notes'])).toEqual([
      'Template attached [Attachment: notes.docx]',
      'Collect topics:\nPriority: urgent',
      'Collect topics:\nAsk design too',
    ]);
    expect(body).toMatchObject({
      added: 4,
      skipped: [{ row: 11, field: 'Due', reason: expect.stringContaining('kept in the notes') }],
      ignoredColumns: ['RESPONSIBLE'],
    });
  });

  test('Outlook: a start date shows the order, and the year 4501 is no date', async () => {
    const { body, named } = await imported(fixture('outlook.csv'));
    expect(body).toMatchObject({ added: 3, skipped: [] });
    expect(named).toMatchObject({
      'Count the stock': { status: 'open', due: '2027-04-05', labels: ['Store', 'Q2'] },
      'Return the van': { status: 'done', priority: null, doneAt: '2027-02-02T11:00:00.000Z' },
      'Sort the archive': { status: 'open', due: null, priority: 'low' },
    });
  });

  test('iCalendar: sub-tasks, zones, alarms and days of a repeat that are settled', async () => {
    const { member, body, todos, named } = await imported(fixture('tasks.ics'));
    expect(body).toMatchObject({ added: 4, skipped: [] });
    expect(todos).toMatchObject([
      { dueAt: '2027-02-14T23:00:00.000Z', repeat: { rule: 'FREQ=WEEKLY;COUNT=3' } },
      { dueAt: '2027-04-01T16:00:00.000Z', remindBeforeMin: 15, priority: 'low', notes: null },
      {
        notes: 'Budget first.\nThen a date.',
        due: '2027-06-01',
        dueTime: null,
        priority: 'urgent',
        labels: ['Events', 'People', 'Q2'],
        steps: [
          { title: 'Count chairs', done: true },
          { title: 'Book a room', done: false },
        ],
      },
      { status: 'done', due: '2027-02-01', timeZone: 'Asia/Tokyo', repeat: null },
    ]);
    expect(await commentsOf(member, named['Plan the summer party, café or park'])).toEqual([
      'Book a room:\nFor forty',
    ]);
  });

  test('a damaged VTODO is named by its line, and costs no other', async () => {
    const todo = (...lines) => ['BEGIN:VTODO', ...lines, 'END:VTODO'];
    const lines = [
      'BEGIN:VCALENDAR',
      ...todo('SUMMARY:Fine', 'DUE:20270310', 'RRULE:FREQ=HOURLY'),
      ...todo('SUMMARY:Leap', 'DUE;VALUE=DATE:20270230'),
      ...todo('SUMMARY:Lost', 'DUE;TZID=Nowhere:20270310T100000'),
      ...todo('no colon'),
      ...todo('SUMMARY:Own parent', 'UID:a', 'RELATED-TO:a'),
      ...todo('SUMMARY:Called off', 'STATUS:CANCELLED'),
      'BEGIN:VTODO',
      'SUMMARY:Cut sh',
    ];
    const { body, named } = await imported(lines.join('\r\n'));
    expect(Object.keys(named)).toEqual(['Fine', 'Own parent']);
    expect(named.Fine).toMatchObject({ due: '2027-03-10', notes: 'Repeat: FREQ=HOURLY' });
    expect(body.skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
      expect.stringMatching(/^2 Repeat/),
      '7 “2027-02-30” is not a day that exists.',
      '11 Its time zone, “Nowhere”, is unknown.',
      '15 It is damaged, or cut short.',
      '23 It was cancelled.',
      '27 It is damaged, or cut short.',
    ]);
  });

  test('a preview says what an import then does, and adds nothing', async () => {
    const file =
      'Plan\n\nTask,Due\n"A\nB",soon\n\n,2027-03-10\nC,2027-02-30\nD, or E,2027-03-10\nF';
    const { member, body, todos } = await imported(file, 'preview=true');
    expect(todos).toEqual([]);
    expect(body).toMatchObject({
      added: 2,
      sample: [{ title: 'A\nB' }, { title: 'F' }],
      skipped: [
        { row: 4, field: 'Due' },
        { row: 6, reason: 'It has no title.' },
        { row: 7, reason: '“2027-02-30” is not a day that exists.' },
        { row: 8, reason: expect.stringContaining('more cells than the header') },
      ],
    });
    expect((await sendFile(member, file)).body).toEqual(body);
  });

  test('the same file adds nothing again: at once, after edits, or on another day', async () => {
    const { admin } = await server.company();
    const file = 'TYPE,CONTENT,INDENT,DATE\ntask,Twin,1,tomorrow\ntask,Twin,1,tomorrow\n';
    const answers = await atOnce(3, () => sendFile(admin, file));
    expect(answers.map(({ body }) => body.added).sort()).toEqual([0, 0, 2]);

    const [first, second] = await allTodos(admin);
    await admin.patch(`/todos/${first.id}`, { title: 'Renamed', status: 'done' });
    await admin.delete(`/todos/${second.id}`);
    server.clock.set('2027-03-02T09:00:00Z');
    const longer = await sendFile(admin, `${file}task,New,1,\n`);
    expect(longer.body).toMatchObject({ added: 1, skipped: [{ alreadyHere: true }, { row: 3 }] });

    await admin.delete('/todos/trash');
    expect((await sendFile(admin, file)).body).toMatchObject({
      added: 1,
      skipped: [{ alreadyHere: true }],
    });
  });

  test('an import that fails midway shows nothing, leaves nothing, and can be made again', async () => {
    const { admin } = await server.company();
    const file = `Title,Due,Labels\n${'Row,2027-03-01 09:30,moved\n'.repeat(450)}`;
    const stored = () =>
      server.platform.db
        .selectFrom('todos')
        .select('id')
        .where('creatorId', '=', admin.id)
        .execute();
    vi.spyOn(server.platform.bus, 'publish').mockRejectedValueOnce({ code: 'ENOSPC' });
    expect(await sendFile(admin, file)).toMatchObject(refusal(507, 'disk_full'));

    expect(await stored()).toHaveLength(450);
    for (const path of ['', '?view=assigned', '/labels', '/reminders', '/workloads']) {
      expect(await admin.list(`/todos${path}`), path).toEqual([]);
    }
    expect(await admin.get('/todos/counts')).toEqual({ today: 0, overdue: 0 });
    // The reminders fall due, and then the clearing away.
    for (const instant of ['2027-03-01T09:30:00Z', '2027-03-01T10:00:00Z']) {
      server.clock.set(instant);
      await server.runJobs();
    }
    expect([await stored(), await admin.list('/notifications')]).toEqual([[], []]);

    expect((await sendFile(admin, file)).body.added).toBe(450);
    expect(await admin.list('/todos/labels')).toEqual(['moved']);
  });

  test.each([
    ['', 'empty_file'],
    ['Owner,Due\nAna,2027-03-10', 'no_title_column'],
    ['Title,Notes\nA,fine\nB,"never closed\nC,lost', 'unreadable', { row: 3 }],
    ['BEGIN:VCALENDAR\nBEGIN:VEVENT\nEND:VEVENT\nEND:VCALENDAR', 'no_todos'],
    [`PK\x03\x04\x14${'\0'.repeat(25)}[Content_Types].xml`, 'not_text'],
  ])('%j is refused as %s, and nothing is added', async (file, code, details = {}) => {
    const { status, body, todos } = await imported(file);
    expect({ status, body, todos }).toMatchObject({ ...refusal(422, code, details), todos: [] });
  });
});

describe('a file as people save it', async () => {
  const clean = essence((await imported(sheet)).todos);
  const separatedBy = (separator) => sheet.replace(/,(?! )/g, separator);
  const dated = (spell) =>
    sheet.replace(/(\d{4})-(\d\d)-(\d\d)/g, (_, y, m, d) => spell(+y, +m, +d));
  const spelled = (locale, options) =>
    dated((y, m, d) => `"${new Date(y, m - 1, d).toLocaleDateString(locale, options)}"`);

  test('the clean one', () => {
    expect(clean).toHaveLength(5);
    expect(clean[1]).toMatchObject({
      notes: 'Größe M – 20 € each',
      status: 'done',
      due: '2027-04-02',
    });
    expect(clean[3]).toMatchObject({ dueAt: '2027-03-25T13:30:00.000Z', priority: 'high' });
  });

  test.each(
    Object.entries({
      semicolons: `sep=;\n${separatedBy(';')}`,
      'tabs in UTF-16': iconv.encode(separatedBy('\t'), 'utf-16'),
      'spaces after commas': separatedBy(', '),
      'a byte-order mark and CRLF': `\ufeff${sheet.replaceAll('\n', '\r\n')}`,
      'Windows-1252': iconv.encode(sheet, 'windows-1252'),
      'a title above, and blank rows': `Tasks,,\n\n${sheet.replace('\nPay', '\n  \n,,,\nPay')},,,\n`,
      'other headings': sheet.replace(
        /.*/,
        'TASK ,description,Due Date,Due time,Priority,Tags,State',
      ),
      'day first': dated((y, m, d) => `${d}/${m}/${y}`),
      'month first': dated((y, m, d) => `${m}/${d}/${y % 100} 12:00:00 AM`),
      'serial numbers': dated((y, m, d) => Date.UTC(y, m - 1, d) / 864e5 + 25569),
      'Excel’s short month': spelled('en-GB', {
        day: '2-digit',
        month: 'short',
        year: '2-digit',
      }).replace(/(\d) (\w+) (27)/g, '$1-$2-$3'),
      'dates in full': spelled('en-US', { dateStyle: 'full' }),
      'German dates': spelled('de', { dateStyle: 'long' }),
      'Korean dates': spelled('ko'),
      'Japanese dates': spelled('ja', { dateStyle: 'long' }),
      'times with PM': sheet.replace('14:30', '2:30:00 PM'),
    }),
  )('%s', async (_, file) => {
    const { body, todos } = await imported(file);
    expect([body.skipped, essence(todos)]).toEqual([[], clean]);
  });

  test('a total under the table is named, and not added', async () => {
    const { body } = await imported('Task,Hours\nPaint,3\nTotal,3');
    expect(body).toMatchObject({ added: 1, skipped: [{ row: 3 }], ignoredColumns: ['Hours'] });
  });

  test('stray spaces at the ends of a calendar’s lines change nothing', async () => {
    const calendar = fixture('tasks.ics').replace('a\n  date.', 'a date.');
    const spaced = calendar.replace(/(?<!date\.)\n/g, '  \n');
    expect(essence((await imported(spaced)).todos)).toEqual(
      essence((await imported(calendar)).todos),
    );
  });

  test('a lone column keeps its commas, and a lone accent in UTF-8 is read right', async () => {
    const { named } = await imported('title\nMilk, eggs; tea\n"Café"\n');
    expect(Object.keys(named)).toEqual(['Milk, eggs; tea', 'Café']);
  });

  test('a moment with an offset is shown in the importer’s zone, but midnight is a day', async () => {
    const { named } = await imported(
      'Title,Due\nA,2027-03-10T20:30:00-08:00\nB,2027-03-10T00:00:00Z',
    );
    expect(named).toMatchObject({
      A: { due: '2027-03-11', dueTime: '05:30' },
      B: { due: '2027-03-10', dueTime: null },
    });
  });

  test.each([
    ['03/04/2027', '', undefined],
    ['03/04/2027', 'dateOrder=dmy', '2027-04-03'],
    ['03/04/2027', 'dateOrder=mdy', '2027-03-04'],
    ['03/04/2027\nB,04/13/2027', 'dateOrder=dmy', '2027-03-04'],
    ['03/04/2027\nB,13/04/2027\nC,04/13/2027', '', undefined],
    ['03.04.2027', '', '2027-04-03'],
    ['04/04/2027', '', '2027-04-04'],
  ])('%j with %j is %s', async (cells, query, due) => {
    const { body, named } = await imported(`Title,Due\nA,${cells}`, query);
    expect([named.A?.due, body.code]).toEqual([due, due ? undefined : 'date_order_needed']);
  });

  test('the preview shows the text, and another encoding can be chosen', async () => {
    const file = iconv.encode('Title\nОтчёт', 'koi8-r');
    const { member, body } = await imported(file, 'preview=true&encoding=koi8-r');
    expect(body).toMatchObject({ encoding: 'koi8-r', text: 'Title\nОтчёт' });
    expect(await sendFile(member, file, 'encoding=runes')).toMatchObject(refusal(422));
  });
});

describe('limits of an import', () => {
  test('a row past a to-do’s limits is named, with the limit', async () => {
    const many = (count, separator) => Array.from({ length: count }, (_, n) => n).join(separator);
    const rows = [
      `${'t'.repeat(500)},${'n'.repeat(20_000)},"${many(100, '\n')}",${many(20, ';')}`,
      't'.repeat(501),
      `Notes,${'n'.repeat(20_001)}`,
      `Steps,,"${many(101, '\n')}"`,
      `Labels,,,${many(21, ';')}`,
    ];
    const { body } = await imported(['Title,Notes,Steps,Labels', ...rows].join('\n'));
    expect(body.added).toBe(1);
    expect(body.skipped.map(({ reason }) => reason)).toEqual([
      'Title: Use at most 500 characters.',
      'Notes: Use at most 20,000 characters.',
      'Steps: At most 100 are allowed.',
      'Labels: At most 20 are allowed.',
    ]);
  });

  test('a row of over 1 MB is refused without reading on', async () => {
    const answer = await imported(`Title,Due\nA,\nB${','.repeat(1_100_000)}`);
    expect(answer.body).toMatchObject({ code: 'unreadable', row: 3 });
  });

  test('a file of unstated length is refused once it passes 10 MB', async () => {
    const { admin } = await server.company();
    const file = Buffer.alloc(10 * 1024 * 1024 + 1, 'Title\n');
    const answer = await admin.send('POST', '/todos/import', file, {
      'transfer-encoding': 'chunked',
    });
    expect(answer).toMatchObject(refusal(413, 'too_large'));
    expect(readdirSync(server.environment.DATA_DIR).join()).not.toContain('spool');
  });

  test('20,000 rows are added, and one more or a byte over 10 MB is refused', async () => {
    const { admin } = await server.company();
    const file = `Title\n${'Row\n'.repeat(20_000)}`;
    expect(await sendFile(admin, `${file}More`)).toMatchObject(refusal(422, 'too_many_rows'));
    const tooLong = { 'content-length': 10 * 1024 * 1024 + 1 };
    expect(await admin.send('POST', '/todos/import', Buffer.from('Title'), tooLong)).toMatchObject(
      refusal(413),
    );
    expect((await sendFile(admin, file)).body).toMatchObject({ added: 20_000, skipped: [] });
  }, 120_000);
});
