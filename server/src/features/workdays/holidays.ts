import type { Day } from '@groupware/core/time';
import { addDays, isDay } from '@groupware/core/time';
import type { Holiday, HolidayChanges, NewHoliday } from '@groupware/core/workdays';
import { invalidField, notFound } from '../../platform/errors';
import { markStaleForWorkspace } from '../../platform/sockets/signals';
import type { Acting, Scope, Work } from '../../platform/work';
import { lockWorkspace, workspaceChanged } from '../workspace';
import { workingCalendar } from './calendar';
import { publicHolidaysOf } from './publicHolidays';
import type { HolidayRow } from './tables';

export async function listHolidays(scope: Acting<Scope>, year: string): Promise<Holiday[]> {
  const [first, last] = [`${year}-01-01`, `${year}-12-31`];
  const { holidayOn } = await workingCalendar(scope, scope.actor.workspaceId, first, last);
  return Array.from({ length: 366 }, (_, index) => addDays(first, index))
    .filter((day) => day <= last)
    .flatMap((day) => holidayOn(day) ?? []);
}

export async function addHoliday(work: Acting<Work>, { date, name }: NewHoliday) {
  await beginChange(work);
  await requireFreeDay(work, date);
  return saveHoliday(work, { date, name, country: null });
}

export async function changeHoliday(work: Acting<Work>, id: string, changes: HolidayChanges) {
  const { country } = await beginChange(work);
  const before = await requireHoliday(work, id);
  const after = { ...before, ...changes };
  if (after.date !== before.date) {
    await requireFreeDay(work, after.date);
    await clearDay(work, before.date, country);
  }
  return saveHoliday(work, after);
}

export async function removeHoliday(work: Acting<Work>, id: string) {
  const { country } = await beginChange(work);
  const holiday = await requireHoliday(work, id);
  await clearDay(work, holiday.date, country);
  return holiday;
}

export const announceNewCountry = workspaceChanged.on((work, { before, after }) => {
  if (before.country !== after.country) markStaleForWorkspace(work, after.id, 'holidays');
});

/** Holds the workspace, so that two changes cannot both find a day free. */
async function beginChange(work: Acting<Work>) {
  const workspace = await lockWorkspace(work, work.actor.workspaceId);
  markStaleForWorkspace(work, workspace.id, 'holidays');
  return workspace;
}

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
async function clearDay(work: Acting<Work>, date: Day, country: string | null) {
  const publicName = await publicHolidaysOf(country);
  if (publicName(date)) return saveRow(work, { date, name: null, country });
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
