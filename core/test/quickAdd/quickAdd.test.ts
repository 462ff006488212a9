import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isDay } from '../../src/time';
import { newTodoSchema } from '../../src/todos';
import { readSchedule, withDay } from '../../src/todos/quickAdd';
import { linesOf, read, resultOf } from './support';

const at = (instant) => ({ now: Date.parse(instant) });

test.each(linesOf('lines.tsv'))('$line', ({ line, result }) => {
  expect(resultOf(line)).toEqual(result);
});

test.each([
  ['2027-01-31T09:00Z', 'Pay in 1 month', '2027-02-28'],
  ['2027-02-03T09:00Z', 'Pay on the 31st', '2027-03-31'],
  ['2027-02-03T09:00Z', 'Pay on the 31st of every month', '2027-02-28'],
  ['2027-06-03T09:00Z', 'Party 29 feb', '2028-02-29'],
  ['2027-01-09T09:00Z', 'Tidy up by end of week', '2027-01-10'],
  ['2027-01-10T09:00Z', 'Call next monday', '2027-01-11'],
  ['2027-12-31T23:30Z', 'Call in an hour', '2028-01-01'],
])('typed at %s, “%s” is due %s', (now, line, due) => {
  expect(read(line, at(now)).todo.due).toBe(due);
});

test('working days are the company’s', () => {
  const isWorkingDay = (day) =>
    !['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'].includes(day);
  expect(read('Ship next working day', { isWorkingDay }).todo.due).toBe('2027-01-11');
  expect(read('Ship by end of week', { isWorkingDay }).todo.due).toBe('2027-01-06');
});

describe('chips', () => {
  test('there is one for each thing understood, holding its result', () => {
    const { todo, chips } = read('Send invoice friday 3pm @Omar +spring launch #finance !high');
    expect(todo.title).toBe('Send invoice');
    expect(chips.map(({ kind, fields }) => [kind, fields])).toEqual([
      ['due', { due: '2027-01-08' }],
      ['time', { dueTime: '15:00' }],
      ['assignee', { assigneeId: 'omar' }],
      ['list', { listId: 'launch' }],
      ['label', { labels: ['Finance'] }],
      ['priority', { priority: 'high' }],
    ]);
  });

  test('one that is tapped off stays in the title while the line changes around it', () => {
    const tapped = ['Plan every friday', 'Call monday'].flatMap((line) => read(line).chips[0].keys);
    expect(read('Then plan Every Friday lunch on Monday, !low', { tapped })).toMatchObject({
      todo: { title: 'Then plan Every Friday lunch on Monday' },
      chips: [{ kind: 'priority' }],
    });
  });

  test('tapping off the time keeps the day', () => {
    const line = 'Book the train friday 9am';
    const tapped = read(line).chips[1].keys;
    expect(resultOf(line, { tapped })).toEqual(['Book the train 9am', '2027-01-08', '', '']);
  });

  test('another day replaces the words for the day, and keeps the time', () => {
    const line = 'Ask about the fri call tonight 8:30 #fries';
    const moved = withDay(line, read(line), '2027-01-12');
    expect(resultOf(moved)).toEqual(['Ask about the fri call', '2027-01-12', '20:30', '']);
  });
});

describe('names', () => {
  test('they and known labels may hold spaces, and ignore case and accents', () => {
    expect(read('@ana celik book #q1 close room #経理 !1').todo).toMatchObject({
      title: 'book room',
      assigneeId: 'ana-c',
      labels: ['Q1 close', '経理'],
      priority: 'urgent',
    });
  });

  test.each([
    ['Order paper @Ana', 'assignee', ['ana-b', 'ana-c']],
    ['Order paper @Zed', 'assignee', []],
    ['Order paper +Spring', 'list', ['launch', 'clean']],
    ['Order paper +Winter', 'list', []],
  ])('“%s” stays whole, and is in doubt', (line, kind, ids) => {
    expect(read(line)).toMatchObject({
      todo: { title: line },
      chips: [],
      doubts: [{ kind, candidates: ids.map((id) => ({ id })) }],
    });
  });

  test.each(['Ask @Omar about holiday', 'Lunch with @Omar Haddad', 'Call @Omar'])(
    'in “%s” the name stays, and assigns only when its chip is tapped',
    (line) => {
      const { todo, chips } = read(`${line} tomorrow`);
      expect(todo).toMatchObject({ title: line, due: '2027-01-07' });
      expect(todo.assigneeId).toBeUndefined();
      const tapped = chips.find(({ isOffer }) => isOffer).keys;
      expect(read(line, { tapped }).todo).toMatchObject({ title: line, assigneeId: 'omar' });
    },
  );

  test('a date in a list’s name is no day', () => {
    expect(read('Order banners +Fair 5 May').chips).toMatchObject([{ fields: { listId: 'fair' } }]);
  });
});

test('further lines are notes, and are not read', () => {
  expect(read('Order paper\r\nby friday\n').todo).toEqual({
    title: 'Order paper',
    notes: 'by friday',
    timeZone: 'UTC',
  });
});

test.each([
  ['every day', 'FREQ=DAILY'],
  ['weekly', 'FREQ=WEEKLY'],
  ['every quarter', 'FREQ=MONTHLY;INTERVAL=3'],
  ['every fri, mon and Wednesday', 'FREQ=WEEKLY;BYDAY=MO,WE,FR'],
  ['every 3 weeks on tue', 'FREQ=WEEKLY;INTERVAL=3;BYDAY=TU'],
  ['every 1st', 'FREQ=MONTHLY;BYMONTHDAY=1'],
  ['every 2 months on the 15th', 'FREQ=MONTHLY;INTERVAL=2;BYMONTHDAY=15'],
  ['every last day', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
  ['every 2nd tuesday', 'FREQ=MONTHLY;BYDAY=2TU'],
  ['every last friday', 'FREQ=MONTHLY;BYDAY=-1FR'],
  ['every 14 July', 'FREQ=YEARLY;BYMONTH=7;BYMONTHDAY=14'],
  ['every monday until june 30', 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270630'],
  ['every last working day', 'FREQ=MONTHLY;BYMONTHDAY=-1', { nonWorkingDay: 'before' }],
  ['every first workday', 'FREQ=MONTHLY;BYMONTHDAY=1', { nonWorkingDay: 'after' }],
  ['every! 2 weeks', 'FREQ=WEEKLY;INTERVAL=2', { from: 'done' }],
])('in a line or a file’s cell, “%s” repeats by %s', (words, rule, options = {}) => {
  const repeat = { rule, ...options };
  expect(read(`Payroll check ${words}`).todo).toMatchObject({ title: 'Payroll check', repeat });
  expect(readSchedule(words, '2027-01-06')).toEqual({ repeat });
});

test('no word is lost, every result is valid, and tapping off each chip gives the line back', () => {
  const known = (
    'every other last first working day days week month on the at by due in until next after done ' +
    'and of end from to except starting morning tonight friday mon, sun may march 5 31 2nd 2028 3pm ' +
    '9:30 2-4 noon today weekly @Omar Haddad @Ana +Spring launch #finance #q1 close !high'
  ).split(' ');
  const word = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...known) },
    fc.string({ unit: 'grapheme', maxLength: 6 }).filter((text) => !/[\r\n]/.test(text)),
  );
  const wordsOf = (text) => text.split(/\s+/).filter(Boolean);
  const lettersOf = (words) => words.join('').replace(/[-–—,;:]/g, '');

  fc.assert(
    fc.property(fc.array(word, { maxLength: 8, size: 'max' }), (typed) => {
      const words = wordsOf(['Do', ...typed].join(' '));
      const tapped = [];
      for (;;) {
        const { todo, chips } = read(words.join(' '), { tapped });
        const taken = chips.flatMap(({ places }) => places);
        const left = words.filter((_, place) => !taken.includes(place));
        expect(new Set(taken).size).toBe(taken.length);
        expect(lettersOf(wordsOf(todo.title))).toBe(lettersOf(left));
        expect(isDay(todo.due ?? '2027-01-06')).toBe(true);
        newTodoSchema.validateSync({ title: 'Do', dueTime: todo.dueTime, repeat: todo.repeat });
        const chip = chips.find(({ places }) => places.length > 0);
        if (!chip) return void expect(todo.title).toBe(words.join(' '));
        expect(tapped).not.toContain(chip.keys[0]);
        tapped.push(...chip.keys);
      }
    }),
    { seed: 7, numRuns: 1500 },
  );
});
