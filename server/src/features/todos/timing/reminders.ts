import { toInstant } from '@groupware/core/time';
import type { UpcomingReminder } from '@groupware/core/todos';
import { defineJob } from '../../../platform/jobs/define';
import type { Acting, Scope, Work } from '../../../platform/work';
import type { Change } from '../editing/change';
import { visibleTo } from '../policy';
import { aboutTodo } from '../teamwork/wording';

/** iOS keeps 64 scheduled notifications an app. */
const MAX_UPCOMING = 50;

export const reminder = defineJob<string>('todo.reminder', async (work, id) => {
  const todo = await work.db
    .selectFrom('todos')
    .select('assigneeId')
    .where((todo) => todo.and({ id, state: 'open' }))
    .where('remindAt', '<=', work.now)
    .executeTakeFirst();
  if (!todo) return;
  await aboutTodo.notify(work, [todo.assigneeId], { kind: 'todo_reminder', refId: id });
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
export async function upcomingReminders(scope: Acting<Scope>): Promise<UpcomingReminder[]> {
  const rows = await scope.db
    .selectFrom('todos')
    .select(['id', 'title', 'remindAt'])
    .where('assigneeId', '=', scope.actor.id)
    .where('remindAt', '>', scope.now)
    .where(visibleTo(scope.actor.id))
    .$narrowType<{ remindAt: number }>()
    .orderBy('remindAt')
    .limit(MAX_UPCOMING)
    .execute();
  return rows.map(({ id, title, remindAt }) => ({ todoId: id, title, at: toInstant(remindAt) }));
}
