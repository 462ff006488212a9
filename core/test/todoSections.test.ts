import { dueSection } from '@groupware/core/todos';
import { expect, test } from 'vitest';

const WEDNESDAY = '2027-03-10';

test.each([
  ['2027-03-09', 'overdue'],
  ['2027-03-10', 'today'],
  ['2027-03-11', 'tomorrow'],
  ['2027-03-13', 'thisWeek'],
  ['2027-03-14', 'later'],
  [null, 'noDate'],
])('on a Wednesday, %s is under %s', (due, section) => {
  expect(dueSection(due, WEDNESDAY)).toBe(section);
});
