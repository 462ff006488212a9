import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysOfEvent, inLanes, monthRange, turnPage, weeksIn } from '../src/calendar';
import { addDays, localDate, weekdayOf } from '../src/time';

test('a month is whole weeks from Sunday, none of them outside it', () => {
  const anyDay = fc.nat(40_000).map((count) => addDays('1990-01-01', count));
  const holds = fc.property(anyDay, (day) => {
    const weeks = weeksIn(monthRange(day));
    const inMonth = (each) => each.slice(0, 7) === day.slice(0, 7);
    for (const week of weeks) {
      expect(week.map(weekdayOf)).toEqual([0, 1, 2, 3, 4, 5, 6]);
      expect(week.some(inMonth)).toBe(true);
    }
    expect([addDays(weeks[0][0], -1), addDays(weeks.at(-1)[6], 1)].some(inMonth)).toBe(false);
  });
  fc.assert(holds, { seed: 7 });
});

test.each([
  ['month', '2027-01-31', 1, '2027-02-01'],
  ['month', '2027-01-31', -1, '2026-12-01'],
  ['week', '2027-12-29', 1, '2028-01-05'],
  ['day', '2028-03-01', -1, '2028-02-29'],
])('turning the %s of %s by %i shows %s', (view, day, direction, expected) => {
  expect(turnPage(view, day, direction)).toBe(expected);
});

test('an event that ends at midnight stays off the next day', () => {
  const endingAt = (time) => ({
    allDay: false,
    start: localDate('2027-03-10', '23:00').toISOString(),
    end: localDate('2027-03-11', time).toISOString(),
  });
  expect(daysOfEvent(endingAt('00:00'))).toEqual({ from: '2027-03-10', to: '2027-03-10' });
  expect(daysOfEvent(endingAt('00:10'))).toEqual({ from: '2027-03-10', to: '2027-03-11' });
});

test('stretches never cover each other, and one that stands alone has the whole width', () => {
  const stretch = fc
    .tuple(fc.nat(1400), fc.nat(300))
    .map(([from, length]) => ({ from, to: from + length }));
  const endOf = ({ from, to }) => Math.max(to, from + 30);
  const holds = fc.property(fc.array(stretch), (stretches) => {
    const placed = inLanes(stretches, 30);
    expect(placed).toHaveLength(stretches.length);
    for (const one of placed) {
      const beside = placed.filter(
        (other) => other !== one && other.from < endOf(one) && one.from < endOf(other),
      );
      expect(beside.every(({ lane, lanes }) => lane !== one.lane && lanes === one.lanes)).toBe(
        true,
      );
      expect(one.lane).toBeLessThan(one.lanes);
      if (beside.length === 0) expect(one.lanes).toBe(1);
    }
  });
  fc.assert(holds, { seed: 7 });
});
