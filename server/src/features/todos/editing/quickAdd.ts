import { yearOf } from '@groupware/core/months';
import type { QuickAddInput } from '@groupware/core/todos';
import { newTodoSchema } from '@groupware/core/todos';
import { namesToLookUp, readEntry } from '@groupware/core/todos/quickAdd';
import { wallClock } from '../../../platform/clock';
import { invalidField } from '../../../platform/errors';
import { validate } from '../../../platform/validate';
import type { Acting, Scope, Work } from '../../../platform/work';
import { activeUsers, colleaguesAmong, fewWhoMayMatch } from '../../people';
import { workingCalendar } from '../../workdays';
import { myLists } from '../lists/stored';
import { listLabels } from '../storage/labels';
import { todayOf } from '../timing/moments';
import { createTodo } from './writing';

/** Everyone whom these names could mean, and perhaps others. */
async function namesakesOf(scope: Acting<Scope>, names: string[]) {
  if (names.length === 0) return [];
  const few = names.length === 1 ? await fewWhoMayMatch(scope, names[0]) : undefined;
  return activeUsers(scope.db).where(colleaguesAmong(scope, few)).execute();
}

export async function quickAdd(work: Acting<Work>, { text, listId }: QuickAddInput) {
  const { workspaceId, timeZone } = work.actor;
  const today = todayOf(work);
  const calendar = await workingCalendar(work, workspaceId, today, `${yearOf(today) + 1}-12-31`);
  const { todo } = readEntry(text, {
    now: work.now,
    timeZone,
    wallClock: (moment) => wallClock(moment, timeZone),
    isWorkingDay: (day) => calendar.isWorkingDay(day),
    people: await namesakesOf(work, namesToLookUp([text])),
    place: { listId: listId ?? undefined },
    lists: (await myLists(work)).filter(({ archivedAt }) => archivedAt === null),
    labels: await listLabels(work),
  });
  if (!todo.title) throw invalidField('text', 'Add a few words that say what to do.');
  return createTodo(work, validate(newTodoSchema, todo));
}
