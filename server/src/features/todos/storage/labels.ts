import { tidyLabels } from '@groupware/core/todos';
import { inBatches } from '../../../platform/database';
import type { Acting, Scope, Work } from '../../../platform/work';
import { peopleOf } from '../policy';
import type { StoredTodo } from './record';
import type { LabelRow } from './tables';

type Labelled = Pick<StoredTodo, 'labels' | 'creatorId' | 'assigneeId' | 'deletedAt'>;

/** Keeps each person's count of each label, so that listing them reads none of their to-dos. */
export async function recountLabels({ db }: Work, before: Labelled[], after: Labelled[]) {
  const changes = new Map<string, LabelRow>();
  function count(todo: Labelled, step: number) {
    for (const label of todo.deletedAt === null ? todo.labels : []) {
      for (const userId of peopleOf(todo)) {
        const uses = (changes.get(userId + label)?.uses ?? 0) + step;
        changes.set(userId + label, { userId, label, uses });
      }
    }
  }
  for (const todo of before) count(todo, -1);
  for (const todo of after) count(todo, 1);

  // In one order, so that two writes never wait on each other.
  const sorted = [...changes.keys()].sort().flatMap((key) => changes.get(key) ?? []);
  for (const batch of inBatches(sorted.filter(({ uses }) => uses !== 0))) {
    await db
      .insertInto('todoLabels')
      .values(batch)
      .onConflict((counted) =>
        counted.columns(['userId', 'label']).doUpdateSet((row) => ({
          uses: row('todoLabels.uses', '+', row.ref('excluded.uses')),
        })),
      )
      .execute();
    const userIds = batch.filter(({ uses }) => uses < 0).map(({ userId }) => userId);
    if (userIds.length === 0) continue;
    await db
      .deleteFrom('todoLabels')
      .where('userId', 'in', userIds)
      .where('uses', '=', 0)
      .execute();
  }
}

/** The labels on the to-dos that the caller can see outside the trash. */
export async function listLabels({ db, actor }: Acting<Scope>) {
  const rows = await db
    .selectFrom('todoLabels')
    .select('label')
    .where('userId', '=', actor.id)
    .execute();
  return tidyLabels(rows.map(({ label }) => label).sort((a, b) => a.localeCompare(b, 'en')));
}
