import type { User } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import { addDays, daysBetween } from '@groupware/core/time';
import type { Absence, DayCheck, DayWarning, Plan, PlanWarning } from '@groupware/core/todos';
import { wallClock } from '../../../platform/clock';
import type { Acting, Scope } from '../../../platform/work';
import { approvedAbsences } from '../../leave';
import { requireColleagues } from '../../people';
import { workingCalendar } from '../../workdays';
import { BLANK_TODO } from '../storage/record';
import { todayOf, withMoments } from './moments';
import { firstOccurrence, repeatOf, workingDaysOf } from './repeats';

/** Each year's holidays take time to work out, and nobody's leave is booked this far ahead. */
const HORIZON_DAYS = 5 * 366;

const hasReason = ({ holiday, absences }: DayWarning) => holiday !== null || absences.length > 0;

/**
 * Loads what is needed to judge these days for any of these people. Days before `today` never
 * warn, so this tells nobody when a colleague was away.
 */
async function loadJudge(scope: Acting<Scope>, people: User[], today: Day, days: Day[]) {
  const horizon = addDays(today, HORIZON_DAYS);
  const last = days.reduce((latest, day) => (day > latest && day <= horizon ? day : latest), today);
  const calendar = await workingCalendar(scope, scope.actor.workspaceId, today, last);
  const ids = people.map(({ id }) => id);
  const leave = ids.length > 0 ? await approvedAbsences(scope, ids, today, last) : [];

  const absencesOn = (day: Day, asked: User[]) =>
    asked.flatMap(({ id, name }): Absence[] =>
      leave
        .filter(({ userId, start, end }) => userId === id && start <= day && day <= end)
        .map(({ start, end }) => ({ person: { id, name }, start, end })),
    );

  function workingDayBefore(day: Day, asked: User[]) {
    for (let earlier = addDays(day, -1); earlier >= today; earlier = addDays(earlier, -1)) {
      if (calendar.isWorkingDay(earlier) && absencesOn(earlier, asked).length === 0) return earlier;
    }
    return null;
  }

  return (day: Day, asked: User[]): DayWarning => {
    const clear = { day, holiday: null, absences: [], dayBefore: null };
    if (day < today || day > last) return clear;
    const holiday = calendar.holidayOn(day)?.name ?? null;
    const warning = { ...clear, holiday, absences: absencesOn(day, asked) };
    return hasReason(warning) ? { ...warning, dayBefore: workingDayBefore(day, asked) } : clear;
  };
}

/** For any of these days, and all of these people together. */
export async function warningsFor(scope: Acting<Scope>, check: DayCheck): Promise<DayWarning[]> {
  const people = await requireColleagues(scope, check.assigneeIds, 'assigneeIds');
  const days = [...new Set(check.days)].sort();
  const judge = await loadJudge(scope, people, todayOf(scope), days);
  return days.map((day) => judge(day, people)).filter(hasReason);
}

/** Where a plan would fall, worked out as it is for a saved to-do. */
function landingOf(plan: Plan, due: Day, timeZone: string, assigneeZone: string, now: number) {
  const { dueTime = null, remindBeforeMin = null } = plan;
  const todo = { ...BLANK_TODO, due, dueTime, timeZone, remindBeforeMin };
  const { dueAt, overdueAt, remindAt } = withMoments(todo, { assigneeZone, now });
  const day = dueAt === null ? due : wallClock(dueAt, assigneeZone).day;
  if (overdueAt !== null && overdueAt <= now) return { day, past: 'due' } as const;
  return { day, past: remindBeforeMin !== null && remindAt === null ? 'reminder' : null } as const;
}

/** For each plan by itself. As in adding, one with no `assigneeId` or list is the caller's own. */
export async function planWarnings(scope: Acting<Scope>, plans: Plan[]): Promise<PlanWarning[]> {
  const { actor, now } = scope;
  const assigneeIdOf = ({ listId, assigneeId = listId ? null : actor.id }: Plan) => assigneeId;
  const ids = plans.flatMap((plan) => assigneeIdOf(plan) ?? []);
  const people = await requireColleagues(scope, ids, 'plans');
  const isWorkingDay = workingDaysOf(scope);

  const landings = [];
  for (const [index, plan] of plans.entries()) {
    const { repeat, dueTime = null, timeZone = actor.timeZone } = plan;
    const clock = { now, timeZone, dueTime, isWorkingDay };
    const due = plan.due ?? (repeat && (await firstOccurrence(repeatOf(repeat), clock))?.due);
    if (!due) continue;
    const assignee = people.filter(({ id }) => id === assigneeIdOf(plan));
    const landing = landingOf(plan, due, timeZone, assignee[0]?.timeZone ?? timeZone, now);
    landings.push({ index, due, assignee, ...landing });
  }

  const days = landings.map(({ day }) => day);
  const judge = await loadJudge(scope, people, todayOf(scope), days);
  return landings
    .map(({ index, due, assignee, day, past }) => {
      const warning = judge(day, assignee);
      const dayBefore = warning.dayBefore && addDays(warning.dayBefore, daysBetween(day, due));
      return { ...warning, dayBefore, plan: index, past };
    })
    .filter((warning) => warning.past !== null || hasReason(warning));
}
