import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isDay } from '../src/time';
import { parseQuickAdd } from '../src/todos/quickAdd';

const context = {
  /** A Wednesday. */
  today: '2027-03-03',
  people: [
    { id: 'omar', name: 'Omar Haddad' },
    { id: 'may', name: 'May Lin' },
    { id: 'ana-b', name: 'Ana Berg' },
    { id: 'ana-c', name: 'Ana Çelik' },
  ],
  labels: ['Finance', 'Q1 close'],
};
const parse = (line, refused = []) => parseQuickAdd(line, { ...context, refused });

describe('one line', () => {
  test('gives a title, and a chip for each thing understood', () => {
    const { title, fields, chips } = parse('Send invoice friday 3pm @Omar #finance !high');
    expect(title).toBe('Send invoice');
    expect(fields).toEqual({
      due: '2027-03-05',
      dueTime: '15:00',
      assigneeId: 'omar',
      labels: ['Finance'],
      priority: 'high',
    });
    expect(chips.map(({ kind, words }) => `${kind} ${words}`)).toEqual([
      'due friday',
      'time 3pm',
      'assignee @Omar',
      'label #finance',
      'priority !high',
    ]);
  });

  test.each([
    ['today', '2027-03-03'],
    ['Tomorrow.', '2027-03-04'],
    ['the day after tomorrow', '2027-03-05'],
    ['wednesday', '2027-03-03'],
    ['by Tue', '2027-03-09'],
    ['on sat', '2027-03-06'],
    ['next friday', '2027-03-12'],
    ['thursday next week', '2027-03-11'],
    ['next week', '2027-03-08'],
    ['next month', '2027-04-01'],
    ['by the end of the month', '2027-03-31'],
    ['in 10 days', '2027-03-13'],
    ['in two weeks', '2027-03-17'],
    ['in a year', '2028-03-03'],
    ['may 5', '2027-05-05'],
    ['on the 2nd of March', '2028-03-02'],
    ['Fri 12 Mar', '2027-03-12'],
    ['Nov 26, 2029', '2029-11-26'],
    ['29 feb', '2028-02-29'],
    ['due 2027-12-01', '2027-12-01'],
  ])('%s is %s', (words, due) => {
    expect(parse(`Call ${words}`)).toMatchObject({ title: 'Call', fields: { due } });
  });

  test('a month later ends with a shorter month', () => {
    expect(parseQuickAdd('Pay in 1 month', { today: '2027-01-31' }).fields.due).toBe('2027-02-28');
  });

  test.each([
    ['12am', '2027-03-03', '00:00'],
    ['at 12:15 p.m.', '2027-03-03', '12:15'],
    ['17:30', '2027-03-03', '17:30'],
    ['tomorrow 9:05', '2027-03-04', '09:05'],
    ['at noon on friday', '2027-03-05', '12:00'],
    ['sun 8am', '2027-03-07', '08:00'],
  ])('%s is %s at %s', (words, due, dueTime) => {
    expect(parse(`Call ${words}`)).toMatchObject({ title: 'Call', fields: { due, dueTime } });
  });

  test.each([
    ['every day', 'FREQ=DAILY'],
    ['weekly', 'FREQ=WEEKLY'],
    ['every 3 months', 'FREQ=MONTHLY;INTERVAL=3'],
    ['every quarter', 'FREQ=MONTHLY;INTERVAL=3'],
    ['every other friday', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR'],
    ['every fri, mon and Wednesday', 'FREQ=WEEKLY;BYDAY=MO,WE,FR'],
    ['every 3 weeks on tue', 'FREQ=WEEKLY;INTERVAL=3;BYDAY=TU'],
    ['every weekday', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
    ['every 1st', 'FREQ=MONTHLY;BYMONTHDAY=1'],
    ['every 2 months on the 15th', 'FREQ=MONTHLY;INTERVAL=2;BYMONTHDAY=15'],
    ['every last day of the month', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['every 2nd tuesday', 'FREQ=MONTHLY;BYDAY=2TU'],
    ['every last friday', 'FREQ=MONTHLY;BYDAY=-1FR'],
    ['every 14 July', 'FREQ=YEARLY;BYMONTH=7;BYMONTHDAY=14'],
    ['every monday until june 30', 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270630'],
    ['every working day', 'FREQ=DAILY', { nonWorkingDay: 'skip' }],
    ['every last working day', 'FREQ=MONTHLY;BYMONTHDAY=-1', { nonWorkingDay: 'before' }],
    ['every first workday', 'FREQ=MONTHLY;BYMONTHDAY=1', { nonWorkingDay: 'after' }],
    ['7 days after done', 'FREQ=DAILY;INTERVAL=7', { from: 'done' }],
    ['every! 2 weeks', 'FREQ=WEEKLY;INTERVAL=2', { from: 'done' }],
  ])('%s repeats by %s', (words, rule, options = {}) => {
    const { title, fields } = parse(`Payroll check ${words}`);
    expect([title, fields]).toEqual(['Payroll check', { repeat: { rule, ...options } }]);
  });

  test('a repeat takes a time and a first day', () => {
    const repeat = { rule: 'FREQ=WEEKLY;BYDAY=FR' };
    expect(parse('Review every friday at 4pm').fields).toEqual({ repeat, dueTime: '16:00' });
    expect(parse('Review every friday starting april 2').fields).toEqual({
      repeat,
      due: '2027-04-02',
    });
  });

  test('names and known labels may hold spaces, and ignore case and accents', () => {
    expect(parse('@ana celik book #q1 close room #経理 !1')).toMatchObject({
      title: 'book room',
      fields: { assigneeId: 'ana-c', labels: ['Q1 close', '経理'], priority: 'urgent' },
    });
  });

  test('of two days the later in the line counts', () => {
    expect(parse('Move Friday call to monday')).toMatchObject({
      title: 'Move Friday call to',
      fields: { due: '2027-03-08' },
    });
  });

  test('a refused chip stays in the title, whole, while the line changes around it', () => {
    const refused = [parse('Plan every friday').chips[0].key, parse('x monday').chips[0].key];
    expect(parse('Then plan Every Friday lunch on Monday, !low', refused)).toMatchObject({
      title: 'Then plan Every Friday lunch on Monday,',
      chips: [{ kind: 'priority' }],
    });
  });
});

test.each([
  'Ask Marta about the monitor',
  'Fix 3rd floor printer',
  'Order 1/2 inch hose',
  'Buy sun cream',
  'Ask May about it',
  'Mail a@b.example',
  'Put on sun cream',
  'Sit in the sun',
  'Weekly review of the daily log',
  'These 5 may be broken',
  'Check every 3rd invoice',
  'Type up notes from Monday',
  'Plan the Black Friday sale',
  'Read Friday’s minutes',
  'Build the model at scale 1:50',
  'Close bug #123 in C#',
  'Ask @Ana or @nobody',
  'Book 30 February',
  'Watch High Noon',
  'Buy 2 amps!',
])('“%s” stays whole', (line) => {
  expect(parse(line)).toEqual({ title: line, fields: {}, chips: [] });
});

test('quick add never loses a word, and refusing every chip gives the line back', () => {
  const known = (
    'every other last first working day days week month on the at by due in until next after done ' +
    'and friday mon, sun may march 5 31 2nd 2028 3pm 9:30 noon today weekly @Omar Haddad @Ana ' +
    '#finance #q1 close !high'
  ).split(' ');
  const word = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...known) },
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  const wordsOf = (text) => text.split(/\s+/).filter(Boolean);

  fc.assert(
    fc.property(fc.array(word, { maxLength: 14, size: 'max' }), (typed) => {
      const line = typed.join(' ');
      const refused = [];
      for (;;) {
        const { title, fields, chips } = parse(line, refused);
        const kept = [title, ...chips.map(({ words }) => words)].flatMap(wordsOf);
        expect(kept.sort()).toEqual(wordsOf(line).sort());
        expect(isDay(fields.due ?? context.today)).toBe(true);
        if (chips.length === 0) return void expect(title).toBe(wordsOf(line).join(' '));
        expect(refused).not.toContain(chips[0].key);
        refused.push(chips[0].key);
      }
    }),
    { seed: 7, numRuns: 1000 },
  );
});
