import type { Day } from '@groupware/core/time';
import { eachDay, isDay, weekdayOf } from '@groupware/core/time';
import type { Holiday, HolidayChanges, NewHoliday } from '@groupware/core/workdays';
import type { Workspace } from '@groupware/core/workspace';
import { invalidField, notFound } from '../../platform/errors';
import type { Acting, Scope, Work } from '../../platform/work';
import { lockWorkspace } from '../workspace';
import { workingCalendar } from './calendar';
import { announceMoves } from './changes';
import { publicHolidaysOf } from './publicHolidays';
import type { Place } from './publicHolidays';
import type { HolidayRow } from './tables';

export async function listHolidays(scope: Acting<Scope>, year: string): Promise<Holiday[]> {
  const [first, last] = [`${year}-01-01`, `${year}-12-31`];
  const { holidayOn } = await workingCalendar(scope, scope.actor.workspaceId, first, last);
  return eachDay(first, last).flatMap((day) => holidayOn(day) ?? []);
}

export async function addHoliday(work: Acting<Work>, { date, name }: NewHoliday) {
  const workspace = await beginChange(work);
  await requireFreeDay(work, date);
  const holiday = await saveHoliday(work, { date, name, country: null });
  await announce(work, workspace, [date], []);
  return holiday;
}

export async function changeHoliday(work: Acting<Work>, id: string, changes: HolidayChanges) {
  const workspace = await beginChange(work);
  const before = await requireHoliday(work, id);
  const after = { ...before, ...changes };
  const isMoved = after.date !== before.date;
  if (isMoved) {
    await requireFreeDay(work, after.date);
    await clearDay(work, before.date, workspace);
  }
  const holiday = await saveHoliday(work, after);
  await announce(work, workspace, [after.date], isMoved ? [before.date] : []);
  return holiday;
}

export async function removeHoliday(work: Acting<Work>, id: string) {
  const workspace = await beginChange(work);
  const holiday = await requireHoliday(work, id);
  await clearDay(work, holiday.date, workspace);
  await announce(work, workspace, [], [holiday.date]);
  return holiday;
}

/** Holds the workspace, so that two changes cannot both find a day free. */
const beginChange = (work: Acting<Work>) => lockWorkspace(work, work.actor.workspaceId);

const announce = (work: Work, { id, workingDays }: Workspace, added: Day[], cleared: Day[]) =>
  announceMoves(work, {
    workspaceId: id,
    added,
    removed: cleared.filter((day) => workingDays.includes(weekdayOf(day))),
  });

const findHoliday = async (scope: Acting<Scope>, day: Day) =>
  (await workingCalendar(scope, scope.actor.workspaceId, day, day)).holidayOn(day);

async function requireHoliday(scope: Acting<Scope>, id: string) {
  const holiday = isDay(id) && (await findHoliday(scope, id));
  if (!holiday) throw notFound('holiday');
  return holiday;
}

async function requireFreeDay(scope: Acting<Scope>, day: Day) {
  const taken = await findHoliday(scope, day);
  if (taken) throw invalidField('date', `This day is already a holiday: ${taken.name}.`);
}

async function saveHoliday(work: Acting<Work>, { date, name, country }: Omit<Holiday, 'id'>) {
  const holiday = { date, name: name.trim(), country };
  await saveRow(work, holiday);
  return { id: date, ...holiday };
}

/** A public holiday needs a row that hides it; the company's own just goes. */
async function clearDay(work: Acting<Work>, date: Day, place: Place) {
  const publicName = await publicHolidaysOf(place);
  if (publicName(date)) return saveRow(work, { date, name: null, country: place.country });
  await work.db
    .deleteFrom('holidays')
    .where('workspaceId', '=', work.actor.workspaceId)
    .where('date', '=', date)
    .execute();
}

async function saveRow({ db, actor }: Acting<Work>, row: Omit<HolidayRow, 'workspaceId'>) {
  await db
    .insertInto('holidays')
    .values({ ...row, workspaceId: actor.workspaceId })
    .onConflict((taken) => taken.columns(['workspaceId', 'date']).doUpdateSet(row))
    .execute();
}
