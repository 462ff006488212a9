import type { NewTodo, TodoChanges } from '@groupware/core/todos';
import { forbidden, invalidField } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { markStale } from '../../platform/sockets/signals';
import type { Acting, Work } from '../../platform/work';
import { notify } from '../notifications';
import { requireColleague, userChanged } from '../people';
import { findTodo } from './reading';
import { scheduleOf } from './schedule';
import type { TodoFacts } from './schedule';
import type { TodoRow } from './tables';

export function createTodo(work: Acting<Work>, details: NewTodo) {
  const { actor, now } = work;
  return save(work, {
    assigneeId: actor.id,
    priority: null,
    due: null,
    dueTime: null,
    timeZone: actor.timeZone,
    ...details,
    id: newId(),
    creatorId: actor.id,
    status: 'open',
    createdAt: now,
    doneAt: null,
  });
}

export async function changeTodo(
  work: Acting<Work>,
  id: string,
  { status, ...edits }: TodoChanges,
) {
  // Holds the row, so that two changes at once both stand.
  await work.db.updateTable('todos').set({ id }).where('id', '=', id).execute();
  const before = await findTodo(work, id);
  if (Object.keys(edits).length > 0 && before.creatorId !== work.actor.id) {
    throw forbidden('Only the person who made this to-do can change that.');
  }
  const after = { ...before, ...(edits.due === null && { dueTime: null }), ...edits };
  if (status && status !== before.status) {
    after.status = status;
    after.doneAt = status === 'done' ? work.now : null;
  }
  return save(work, after, before);
}

async function save(work: Acting<Work>, todo: TodoFacts, before?: TodoRow): Promise<TodoRow> {
  if (todo.dueTime && !todo.due) throw invalidField('due', 'Choose a day for this time.');
  const assignee = await requireColleague(work, todo.assigneeId, 'assigneeId');
  const row = { ...todo, title: todo.title.trim(), ...scheduleOf(todo, assignee.timeZone) };
  await (before
    ? work.db.updateTable('todos').set(row).where('id', '=', row.id).execute()
    : work.db.insertInto('todos').values(row).execute());

  markStale(work, [row.creatorId, row.assigneeId, (before ?? row).assigneeId], 'todos');
  if (row.assigneeId !== before?.assigneeId) {
    await notify(work, [row.assigneeId], {
      kind: 'todo_assigned',
      refId: row.id,
      title: `${work.actor.name} gave you a to-do`,
      body: row.title,
      link: '/todos',
    });
  }
  return row;
}

/** A day ends where the assignee is, so their dated to-dos follow them to another zone. */
export const followAssigneeZone = userChanged.on(async ({ db }, { before, after }) => {
  if (before.timeZone === after.timeZone) return;
  const dated = db
    .selectFrom('todos')
    .selectAll()
    .where((todo) => todo.and({ assigneeId: after.id, status: 'open' }))
    .where('due', 'is not', null);
  for (const todo of await dated.execute()) {
    await db
      .updateTable('todos')
      .set(scheduleOf(todo, after.timeZone))
      .where('id', '=', todo.id)
      .execute();
  }
});
