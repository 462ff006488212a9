import { addDays, daysBetween, weekdayOf } from '@groupware/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextOccurrence } from '../../../src/features/todos/timing/repeats';
import { atOnce, sharedServer } from '../../support';
import { assigned, noticeKinds } from '../team';

const server = await sharedServer();

async function finish(member, { id }) {
  const { nextId } = await member.patch(`/todos/${id}`, { status: 'done' });
  return nextId && member.get(`/todos/${nextId}`);
}

/** The days of the next few, each finished on the test's first day; fewer if it ends. */
async function daysAfter(member, due, repeat, count) {
  const days = [];
  let todo = await member.post('/todos', { title: 'Again', due, repeat });
  while (days.length < count && (todo = await finish(member, todo))) days.push(todo.due);
  return days;
}

test.each([
  [13, 'FREQ=DAILY;INTERVAL=3', '2027-03-01', '2027-03-04 2027-03-07 2027-03-10 2027-03-13'],
  [
    13,
    'FREQ=WEEKLY;BYDAY=MO,TH;INTERVAL=2',
    '2027-03-01',
    '2027-03-04 2027-03-15 2027-03-18 2027-03-29',
  ],
  [13, 'FREQ=MONTHLY;BYDAY=-1FR', '2027-03-26', '2027-04-30 2027-05-28 2027-06-25 2027-07-30'],
  [13, 'FREQ=WEEKLY;UNTIL=20270315', '2027-03-01', '2027-03-08 2027-03-15'],
  [13, 'FREQ=DAILY;UNTIL=20270302T235959Z', '2027-03-01', '2027-03-02'],
  [13, 'FREQ=DAILY;COUNT=3', '2027-03-01', '2027-03-02 2027-03-03'],
  [14, 'FREQ=MONTHLY', '2027-01-31', '2027-02-28 2027-03-31 2027-04-30 2027-05-31'],
  [14, 'FREQ=MONTHLY;BYMONTHDAY=30', '2027-01-30', '2027-02-28 2027-03-30 2027-04-30 2027-05-30'],
  [15, 'FREQ=MONTHLY', '1950-01-31', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
  [15, 'FREQ=YEARLY', '1952-02-29', '2027-02-28 2028-02-29 2029-02-28 2030-02-28'],
  [14, 'FREQ=YEARLY', '2028-02-29', '2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
])('rule %i: %s from %s', async (_, rule, due, expected) => {
  server.clock.set('2027-01-20T09:00:00Z');
  const { admin } = await server.company();
  expect((await daysAfter(admin, due, { rule }, 4)).join(' ')).toBe(expected);
});

test('finishing keeps it in Done and opens exactly one next, ready to start', async () => {
  const fields = { due: '2027-03-02', dueTime: '10:00', remindBeforeMin: 15, labels: ['ops'] };
  const steps = [{ title: 'Check', done: true }];
  const { ada, omar, path } = await assigned(server, {
    ...fields,
    steps,
    repeat: { rule: 'FREQ=WEEKLY' },
  });
  await atOnce(6, (index) => (index % 2 ? ada : omar).patch(path, { status: 'done' }));
  expect(await omar.list('/todos?status=done')).toMatchObject([{ due: '2027-03-02', steps }]);
  expect(await omar.list('/todos')).toMatchObject([
    { ...fields, due: '2027-03-09', steps: [{ title: 'Check', done: false }] },
  ]);
  expect(await omar.list('/todos/reminders')).toMatchObject([{ at: '2027-03-09T09:45:00.000Z' }]);
  expect((await noticeKinds(omar)).filter((kind) => kind === 'todo_assigned')).toHaveLength(1);
});

test('Monday 00:20 in Berlin stays so when the clocks change', async () => {
  const { admin } = await server.company({ timeZone: 'Europe/Berlin' });
  const repeat = { rule: 'FREQ=WEEKLY;BYDAY=MO' };
  const todo = await admin.post('/todos', {
    title: 'x',
    due: '2027-03-22',
    dueTime: '00:20',
    repeat,
  });
  expect(todo.dueAt).toBe('2027-03-21T23:20:00.000Z');
  expect(await finish(admin, todo)).toMatchObject({
    due: '2027-03-29',
    dueTime: '00:20',
    dueAt: '2027-03-28T22:20:00.000Z',
  });
});

test('a late repeat jumps to its first day from today on', async () => {
  server.clock.set('2027-03-16T16:00:00Z');
  const { admin } = await server.company({ timeZone: 'Asia/Seoul' });
  const next = async (repeat) => (await daysAfter(admin, '2027-03-01', repeat, 1))[0];
  expect(await next({ rule: 'FREQ=WEEKLY' })).toBe('2027-03-22');
  expect(await next({ rule: 'FREQ=DAILY' })).toBe('2027-03-17');
  expect(await next({ rule: 'FREQ=DAILY;INTERVAL=7', from: 'done' })).toBe('2027-03-24');
});

test('weekends and holidays move or skip one, without shifting the series', async () => {
  const { admin } = await server.company();
  for (const date of ['2027-03-08', '2027-05-31'])
    await admin.post('/holidays', { date, name: 'Off' });
  const days = async (due, rule, nonWorkingDay) =>
    (await daysAfter(admin, due, { rule, nonWorkingDay }, 2)).join(' ');
  expect(await days('2027-03-01', 'FREQ=WEEKLY', 'keep')).toBe('2027-03-08 2027-03-15');
  expect(await days('2027-03-01', 'FREQ=WEEKLY', 'skip')).toBe('2027-03-15 2027-03-22');
  expect(await days('2027-03-01', 'FREQ=WEEKLY', 'before')).toBe('2027-03-05 2027-03-15');
  expect(await days('2027-03-01', 'FREQ=WEEKLY', 'after')).toBe('2027-03-09 2027-03-15');
  for (const choice of ['skip', 'before', 'after']) {
    expect(await days('2027-03-05', 'FREQ=DAILY', choice)).toBe('2027-03-09 2027-03-10');
  }
  expect(await days('2027-04-30', 'FREQ=MONTHLY;BYMONTHDAY=-1', 'before')).toBe(
    '2027-05-28 2027-06-30',
  );

  const repeat = { rule: 'FREQ=MONTHLY;BYMONTHDAY=8', nonWorkingDay: 'after' };
  expect((await admin.post('/todos', { title: 'No day given', repeat })).due).toBe('2027-03-09');
});

test('moving one keeps its series, and editing its day starts the series anew', async () => {
  const { admin } = await server.company();
  const add = () =>
    admin.post('/todos', { title: 'x', due: '2027-03-31', repeat: { rule: 'FREQ=MONTHLY' } });
  const [moved, edited] = [await add(), await add()];
  await admin.post('/todos/bulk', { ids: [moved.id], action: 'move', due: '2027-04-02' });
  await admin.patch(`/todos/${edited.id}`, { due: '2027-04-02' });
  expect((await finish(admin, moved)).due).toBe('2027-04-30');
  expect((await finish(admin, edited)).due).toBe('2027-05-02');
});

test('undo reopens it as it was and removes an untouched next', async () => {
  const { omar, path } = await assigned(server, {
    due: '2027-03-02',
    dueTime: '10:00',
    repeat: { rule: 'FREQ=DAILY' },
  });
  await omar.post(`${path}/progress`, { blockedBy: 'Legal' });
  await omar.patch('/me', { timeZone: 'Asia/Seoul' });
  const { version: _, ...before } = await omar.get(path);
  await finish(omar, before);
  await omar.patch('/me', { timeZone: 'UTC' });
  await omar.patch(path, { status: 'open' });
  expect(await omar.list('/todos')).toMatchObject([before]);
  expect(await omar.list('/todos/reminders')).toMatchObject([{ todoId: before.id }]);
  await finish(omar, before);
  expect(await omar.list('/todos')).toMatchObject([{ due: '2027-03-03' }]);
});

test.each([
  ['edited', (member, { id }) => member.patch(`/todos/${id}`, { notes: 'Mine' })],
  [
    'ticked',
    (member, { id, steps }) => member.patch(`/todos/${id}/steps/${steps[0].id}`, { done: true }),
  ],
  ['commented on', (member, { id }) => member.post(`/todos/${id}/comments`, { text: 'Hi' })],
])('a next that was %s stays, and finishing again makes no copy', async (_, touch) => {
  const { admin } = await server.company();
  const todo = await admin.post('/todos', {
    title: 'x',
    steps: [{ title: 's' }],
    repeat: { rule: 'FREQ=DAILY' },
  });
  const next = await finish(admin, todo);
  await touch(admin, next);
  await admin.patch(`/todos/${todo.id}`, { status: 'open' });
  expect(await admin.list('/todos')).toHaveLength(2);
  await finish(admin, todo);
  expect(await admin.list('/todos')).toMatchObject([{ id: next.id }]);
});

const monthsBetween = (from, to) =>
  (to.slice(0, 4) - from.slice(0, 4)) * 12 + (to.slice(5, 7) - from.slice(5, 7));
const isMonthDayOf = (anchor, day) =>
  day.slice(8) === anchor.slice(8) ||
  (day.slice(8) < anchor.slice(8) && addDays(day, 1).endsWith('-01'));
const KEEPS_ANCHOR = {
  DAILY: (anchor, day, every) => daysBetween(anchor, day) % every === 0,
  WEEKLY: (anchor, day, every) => daysBetween(anchor, day) % (7 * every) === 0,
  MONTHLY: (anchor, day, every) =>
    monthsBetween(anchor, day) % every === 0 && isMonthDayOf(anchor, day),
  YEARLY: (anchor, day, every) =>
    monthsBetween(anchor, day) % (12 * every) === 0 && isMonthDayOf(anchor, day),
};

test('a repeat always moves forward and keeps its anchor', async () => {
  const isWorkingDay = async (day) => weekdayOf(day) % 6 !== 0;
  async function run(anchor, frequency, every, nonWorkingDay, delays) {
    const repeat = { rule: `FREQ=${frequency};INTERVAL=${every}`, from: 'due', nonWorkingDay };
    let current = { due: anchor, series: { repeat, anchor, ruleDay: anchor } };
    for (const delay of delays) {
      const today = addDays(current.due, delay);
      const next = await nextOccurrence(current, {
        now: Date.parse(today),
        dueTime: null,
        timeZone: 'UTC',
        isWorkingDay,
      });
      expect(next.due > current.due && next.due >= today).toBe(true);
      expect(KEEPS_ANCHOR[frequency](anchor, next.series.ruleDay, every)).toBe(true);
      expect(
        nonWorkingDay === 'keep' ? next.due === next.series.ruleDay : await isWorkingDay(next.due),
      ).toBe(true);
      current = next;
    }
  }
  const anchors = fc.oneof(
    fc.nat(800).map((days) => addDays('2027-01-01', days)),
    fc.constantFrom('2027-01-31', '2027-08-30', '2028-02-29'),
  );
  const property = fc.asyncProperty(
    anchors,
    fc.constantFrom(...Object.keys(KEEPS_ANCHOR)),
    fc.integer({ min: 1, max: 5 }),
    fc.constantFrom('keep', 'before', 'after'),
    fc.array(fc.integer({ min: -20, max: 400 }), { minLength: 1, maxLength: 5 }),
    run,
  );
  await fc.assert(property, { seed: 13, numRuns: 150 });
});
