import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { sharedServer } from '../support';
import { allTodos, essence, importAnew, sendFile } from './files';

const server = await sharedServer();
const exported = async (member, format) =>
  (await member.send('GET', `/todos/export?format=${format}`)).bytes;

const AWKWARD = [...`,;"'\\\n\t =+-@:[]é€报😀`, '\r\n', '\\n', '[x] ', '\n  ', 'None', 'END:VTODO'];
const text = (maxLength) =>
  fc
    .string({
      unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.constantFrom(...'abc1')),
      maxLength,
      size: 'max',
    })
    .filter((value) => value.trim() !== '');
const line = (maxLength) => text(maxLength).map((value) => value.replaceAll('\r', ''));
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });

const schedule = fc.record({
  due: fc
    .date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
  dueTime: maybe(fc.constantFrom('00:00', '02:30', '23:59')),
  remindBeforeMin: fc.constantFrom(undefined, null, 0, 30, 540, 1440),
  timeZone: fc.constantFrom('UTC', 'Asia/Seoul', 'America/Los_Angeles', 'Australia/Lord_Howe'),
  repeat: maybe(
    fc.record({
      rule: fc.constantFrom(
        'FREQ=DAILY;INTERVAL=3;COUNT=4',
        'FREQ=WEEKLY;BYDAY=MO,FR;UNTIL=20300101',
        'FREQ=MONTHLY',
        'FREQ=MONTHLY;INTERVAL=1;BYMONTHDAY=30',
        'BYDAY=-1FR;FREQ=MONTHLY;WKST=MO',
        'FREQ=YEARLY;UNTIL=20400101T120000Z',
      ),
      from: fc.constantFrom('due', 'done'),
      nonWorkingDay: fc.constantFrom('keep', 'skip', 'before', 'after'),
    }),
  ),
});

const anyTodo = fc.record({
  title: line(30),
  notes: maybe(text(80)),
  priority: maybe(fc.constantFrom('low', 'medium', 'high', 'urgent')),
  labels: fc.array(text(5), { maxLength: 3 }),
  steps: fc.array(fc.record({ title: line(8), done: fc.boolean() }), { maxLength: 3 }),
  schedule: maybe(schedule),
  done: fc.boolean(),
});

describe.each(['csv', 'ics'])('%s', (format) => {
  test('export then import gives the same to-dos', async () => {
    const { admin } = await server.company({ timeZone: 'Pacific/Auckland' });
    for (const { schedule, done, ...fields } of fc.sample(anyTodo, { seed: 27, numRuns: 120 })) {
      const { id } = await admin.post('/todos', { ...fields, ...schedule });
      if (done) await admin.patch(`/todos/${id}`, { status: 'done' });
    }
    const file = await exported(admin, format);
    const { body, todos } = await importAnew(server, file);
    expect(body.skipped).toEqual([]);
    expect(essence(todos)).toEqual(essence(await allTodos(admin)));
    expect((await sendFile(admin, file)).body.added).toBe(0);
  }, 120_000);

  test('it holds what is mine to do, which comes back as personal', async () => {
    const company = await server.company();
    const [{ admin }, omar] = [company, await company.hire('Omar')];
    await admin.post('/todos', { title: 'Private' });
    await admin.post('/todos', { title: 'Given', assigneeId: omar.id });
    await omar.delete(`/todos/${(await omar.post('/todos', { title: 'Binned' })).id}`);
    const { member, todos } = await importAnew(server, await exported(omar, format));
    expect(todos).toMatchObject([{ title: 'Given', creatorId: member.id, assigneeId: member.id }]);
  });

  test('in full it also holds what I gave others, with assignees and comments', async () => {
    const company = await server.company();
    const [{ admin }, omar] = [company, await company.hire('Omar')];
    await omar.post('/todos', { title: 'Private' });
    const { id } = await admin.post('/todos', { title: 'Given', assigneeId: omar.id });
    await omar.post(`/todos/${id}/comments`, { text: 'Which one?\n\n=A1, or B2' });
    await admin.post(`/todos/${id}/comments`, { text: 'Both' });
    expect((await exported(admin, format)).toString()).not.toContain('Given');

    const file = await exported(admin, `${format}&full=true`);
    expect(file.toString()).toMatch(/Omar.*omar@example\.test/);
    const { member, todos } = await importAnew(server, file);
    expect(todos).toMatchObject([{ title: 'Given', assigneeId: member.id }]);
    expect((await member.list(`/todos/${todos[0].id}/history`)).map(({ text }) => text)).toEqual([
      'Ada Admin, 2027-03-01: Both',
      'Omar, 2027-03-01: Which one?\n\n=A1, or B2',
    ]);
    expect((await sendFile(admin, file)).body.added).toBe(0);
  });

  test('importing it does not offer what has gone to my trash since', async () => {
    const { admin } = await server.company();
    const { id } = await admin.post('/todos', { title: 'Binned' });
    const file = await exported(admin, format);
    await admin.delete(`/todos/${id}`);
    expect((await sendFile(admin, file)).body).toMatchObject({
      added: 0,
      skipped: [{ alreadyHere: true }],
    });
  });

  test('a repeat on the 31st that stands in February goes back to the 31st', async () => {
    server.clock.set('2027-01-31T09:00:00Z');
    const { admin } = await server.company();
    const rent = { title: 'Rent', due: '2027-01-31', dueTime: '10:00', remindBeforeMin: 30 };
    const { id } = await admin.post('/todos', { ...rent, repeat: { rule: 'FREQ=MONTHLY' } });
    await admin.patch(`/todos/${id}`, { status: 'done' });

    const { member, todos } = await importAnew(server, await exported(admin, format));
    await member.patch(`/todos/${todos[0].id}`, { status: 'done' });
    expect(await member.list('/todos')).toMatchObject([{ due: '2027-03-31', remindBeforeMin: 30 }]);
  });
});

test('a formula stays text in a spreadsheet', async () => {
  const { admin } = await server.company();
  await admin.post('/todos', { title: '=SUM(A1)', notes: '@cmd', labels: ['+1'] });
  const { headers, bytes } = await admin.send('GET', '/todos/export?format=csv');
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
    { Title: "'=SUM(A1)", Notes: "'@cmd", Labels: "'+1" },
  ]);
});

test('other calendars get our days: February has its 30th, and clocks change', async () => {
  const { admin } = await server.company({ timeZone: 'Europe/Berlin' });
  const repeat = { rule: 'FREQ=MONTHLY;UNTIL=20270630' };
  await admin.post('/todos', { title: 'Close', due: '2027-01-30', dueTime: '00:20', repeat });
  const file = (await exported(admin, 'ics')).toString();
  expect(file.replaceAll('\r\n ', '')).toContain(
    'RRULE:FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;UNTIL=20270630T215900Z',
  );
  expect(file).toMatch(/DTSTART;.*:20270130T000000\r\nDUE;.*:20270130T002000/);
  const zone = new ICAL.Timezone(ICAL.Component.fromString(file).getFirstSubcomponent('vtimezone'));
  const offsetAt = (time) => zone.utcOffset(ICAL.Time.fromDateTimeString(time)) / 3600;
  expect(['2027-03-28T01:30:00', '2027-03-28T03:30:00'].map(offsetAt)).toEqual([1, 2]);

  const edited = await importAnew(server, file.replace('RRULE:FREQ=MONTHLY', 'RRULE:FREQ=YEARLY'));
  expect(edited.todos[0].repeat.rule).toMatch(/^FREQ=YEARLY/);
});
