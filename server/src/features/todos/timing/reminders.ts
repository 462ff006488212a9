import { toInstant } from '@groupware/core/time';
import type { UpcomingReminder } from '@groupware/core/todos';
import { defineJob } from '../../../platform/jobs/define';
import type { Acting, Scope, Work } from '../../../platform/work';
import type { Change } from '../editing/change';
import { inPlayFor } from '../policy';
import { NOBODY } from '../storage/rows';
import type { TodoRow } from '../storage/tables';
import { aboutTodo } from '../teamwork/wording';

/** iOS keeps 64 scheduled notifications an app. */
const MAX_UPCOMING = 50;

/** It goes to the assignee or, with none, to the creator. An archived or deleted list's is dropped. */
export const reminder = defineJob<string>('todo.reminder', async (work, id) => {
  const due = work.db
    .selectFrom('todos')
    .select(({ fn }) => fn.coalesce('assigneeId', 'creatorId').as('userId'))
    .where((todo) => todo.and({ id, state: 'open' }))
    .where('remindAt', '<=', work.now);
  const todo = await due.executeTakeFirst();
  if (!todo || !(await due.where(inPlayFor(todo.userId)).executeTakeFirst())) return;
  await aboutTodo.notify(work, [todo.userId], { kind: 'todo_reminder', refId: id });
});

/** Touches only the jobs whose moment has changed, so one that is due but not yet run survives. */
export async function syncReminders(work: Work, changes: Change[]) {
  const moved = changes
    .filter(({ before, after }) => after.remindAt !== (before?.remindAt ?? null))
    .map(({ after }) => after);
  const runs = moved.flatMap(({ id, remindAt }) =>
    remindAt === null ? [] : [{ id, runAt: remindAt, payload: id }],
  );
  const dropped = moved.filter(({ remindAt }) => remindAt === null).map(({ id }) => id);
  await reminder.schedule(work, ...runs);
  await reminder.cancel(work, ...dropped);
}

/** The caller's next reminders, for their phone to ring while the app is closed. */
export async function upcomingReminders({
  db,
  actor,
  now,
}: Acting<Scope>): Promise<UpcomingReminder[]> {
  const next = (whose: Partial<TodoRow>) =>
    db
      .selectFrom('todos')
      .select(['id', 'title', 'remindAt'])
      .where((todo) => todo.and(whose))
      .where('remindAt', '>', now)
      .where('state', '!=', 'staged')
      .where(inPlayFor(actor.id))
      .$narrowType<{ remindAt: number }>()
      .orderBy('remindAt')
      .limit(MAX_UPCOMING)
      .execute();
  const assigned = await next({ assigneeId: actor.id });
  const unassigned = await next({ creatorId: actor.id, personKey: NOBODY });
  return [...assigned, ...unassigned]
    .sort((a, b) => a.remindAt - b.remindAt)
    .slice(0, MAX_UPCOMING)
    .map(({ id, title, remindAt }) => ({ todoId: id, title, at: toInstant(remindAt) }));
}
