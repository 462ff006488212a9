import type { Day } from '@groupware/core/time';
import { addDays, daysBetween, isDay } from '@groupware/core/time';
import type { Repeat } from '@groupware/core/repeats';
import type { ListCopy } from '@groupware/core/todos';
import { formatRule, parseRule, untilDay } from '@groupware/core/repeats';
import { LIST_LIMITS, TODO_STATUSES } from '@groupware/core/todos';
import { invalidField, refused } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Acting, Scope, Work } from '../../../platform/work';
import { todoFiles } from '../editing/attachments';
import type { Change } from '../editing/change';
import { commit } from '../editing/commit';
import { applyEdits } from '../editing/edits';
import { blankTodo, fieldsOf } from '../storage/record';
import { fromRow } from '../storage/rows';
import { selectTodos } from '../storage/stored';
import { workingDaysOf } from '../timing/repeats';
import { listIsFull } from './counts';
import { createList, lockRoom } from './lifecycle';
import { appendSections } from './sections';
import { findList, lockLists, memberIdsOf } from './stored';

/** A new list with the same people, sections and to-dos, all still to do, from a new first day. */
export async function copyList(work: Acting<Work>, id: string, { name, startOn }: ListCopy) {
  const { roomId } = await findList(work, id);
  // A room has one active list, so the copy follows it only if that place is free.
  const followsRoom = roomId !== null && !(await lockRoom(work, roomId)).listId;
  await lockLists(work, [id]);
  const original = await findList(work, id);
  const todos = await templateOf(work, id);
  const newDays = await shiftDays(
    work,
    todos.flatMap(({ due }) => due ?? []),
    startOn,
  );

  const people = followsRoom ? { roomId } : { memberIds: await memberIdsOf(work, id) };
  const list = await createList(work, { name, ...people });
  const sections = await appendSections(
    work,
    list,
    original.sections.map((section) => section.name),
  );

  const changes: Change[] = [];
  for (const todo of todos) {
    const fields = fieldsOf(todo);
    const due = newDays.get(todo.due) ?? null;
    const copy = await applyEdits(work, blankTodo(work), {
      ...fields,
      listId: list.id,
      sectionId: sections[(todo.sectionRank ?? 0) - 1]?.id ?? null,
      due,
      repeat:
        fields.repeat &&
        withEndMoved(fields.repeat, todo.due && due ? daysBetween(todo.due, due) : 0),
      steps: todo.steps.map(({ title }) => ({ id: newId(), title, done: false })),
    });
    changes.push({
      after: { ...copy, reminderChosen: todo.reminderChosen },
      entries: [{ kind: 'created' }],
    });
  }
  await todoFiles.copy(
    work,
    changes.flatMap(({ after }, index) => {
      const fromId = todos[index]?.id;
      return fromId && after.attachmentIds.length > 0 ? [{ fromId, toId: after.id }] : [];
    }),
  );
  await commit(work, changes);
  return findList(work, list.id);
}

/** A list's open and done to-dos in their order. Of a repeat, only the first counts. */
async function templateOf({ db }: Work, listId: string) {
  const firsts = db
    .selectFrom('todos')
    .select(({ fn }) => fn.min('id').as('id'))
    .where('listId', '=', listId)
    .where('state', 'in', TODO_STATUSES)
    .groupBy(({ fn }) => fn.coalesce('seriesId', 'id'));
  const rows = await selectTodos(db)
    .where('id', 'in', firsts)
    .orderBy('sectionRank')
    .orderBy('orderKey')
    .orderBy('id')
    .limit(LIST_LIMITS.openTodos + 1)
    .execute();
  if (rows.length > LIST_LIMITS.openTodos) throw listIsFull();
  return rows.map(fromRow);
}

/** A repeat that ends on a day runs for as long in the copy. */
function withEndMoved(repeat: Repeat, days: number): Repeat {
  const rule = parseRule(repeat.rule);
  if (!rule?.UNTIL) return repeat;
  const end = addDays(untilDay(rule.UNTIL), days);
  const UNTIL = isDay(end) ? rule.UNTIL.replace(/^\d{8}/, end.replaceAll('-', '')) : undefined;
  return { ...repeat, rule: formatRule({ ...rule, UNTIL }) };
}

/** Each day's new one: as many working days after `startOn` as it is after the earliest. */
async function shiftDays(scope: Acting<Scope>, days: Day[], startOn: Day) {
  const sorted = days.toSorted();
  const [first = startOn, last = startOn] = [sorted[0], sorted.at(-1)];
  const { copiedYears } = LIST_LIMITS;
  if (daysBetween(first, last) > copiedYears * 366) {
    throw refused(
      'too_long',
      `Only a list whose days lie within ${copiedYears} years can be copied.`,
    );
  }

  const isWorkingDay = workingDaysOf(scope);
  const shifted = new Map<Day | null, Day>([[first, startOn]]);
  let newDay = startOn;
  for (let day = addDays(first, 1); day <= last; day = addDays(day, 1)) {
    if (await isWorkingDay(day)) {
      do {
        newDay = addDays(newDay, 1);
        if (!isDay(newDay)) throw invalidField('startOn', 'Choose an earlier day.');
      } while (!(await isWorkingDay(newDay)));
    }
    shifted.set(day, newDay);
  }
  return shifted;
}
