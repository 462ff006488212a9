import { tidyLabels } from '@groupware/core/todos';
import { inBatches } from '../../../platform/database';
import type { Acting, Scope, Work } from '../../../platform/work';
import { myLists } from '../lists/stored';
import { audiencesOf } from '../policy';
import type { StoredTodo } from './record';
import type { LabelRow } from './tables';

type Labelled = Pick<StoredTodo, 'labels' | 'creatorId' | 'assigneeId' | 'listId' | 'deletedAt'>;

/** Keeps each audience's count of each label, so that listing them reads no to-do. */
export async function recountLabels({ db }: Work, before: Labelled[], after: Labelled[]) {
  const changes = new Map<string, LabelRow>();
  function count(todo: Labelled, step: number) {
    for (const label of todo.deletedAt === null ? todo.labels : []) {
      for (const audienceId of audiencesOf(todo)) {
        const uses = (changes.get(audienceId + label)?.uses ?? 0) + step;
        changes.set(audienceId + label, { audienceId, label, uses });
      }
    }
  }
  for (const todo of before) count(todo, -1);
  for (const todo of after) count(todo, 1);

  // In one order, so that two writes never wait on each other.
  const sorted = [...changes.keys()].sort().flatMap((key) => changes.get(key) ?? []);
  for (const batch of inBatches(sorted.filter(({ uses }) => uses !== 0))) {
    await db
      .insertInto('todoLabelUses')
      .values(batch)
      .onConflict((counted) =>
        counted.columns(['audienceId', 'label']).doUpdateSet((row) => ({
          uses: row('todoLabelUses.uses', '+', row.ref('excluded.uses')),
        })),
      )
      .execute();
    const lessened = batch.filter(({ uses }) => uses < 0).map(({ audienceId }) => audienceId);
    if (lessened.length === 0) continue;
    await db
      .deleteFrom('todoLabelUses')
      .where('audienceId', 'in', lessened)
      .where('uses', '=', 0)
      .execute();
  }
}

/** The labels on the to-dos that the caller can see outside the trash. */
export async function listLabels(scope: Acting<Scope>) {
  const listIds = (await myLists(scope)).map(({ id }) => id);
  const rows = await scope.db
    .selectFrom('todoLabelUses')
    .select('label')
    .distinct()
    .where('audienceId', 'in', [scope.actor.id, ...listIds])
    .execute();
  return tidyLabels(rows.map(({ label }) => label).sort((a, b) => a.localeCompare(b, 'en')));
}
