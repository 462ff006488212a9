import { HOUR } from '@groupware/core/time';
import { inBatches } from '../../../platform/database';
import { newId } from '../../../platform/ids';
import { defineJob } from '../../../platform/jobs/define';
import { transact } from '../../../platform/work';
import type { Acting, Scope, Work } from '../../../platform/work';
import type { ReadyChange } from '../editing/change';
import { writeRows } from '../editing/commit';
import { recountLabels } from '../storage/labels';
import { PERSONAL } from '../storage/rows';
import { publishReload } from '../views/live';

interface Place {
  creatorId: string;
  state: 'staged';
  groupKey: string;
}

/** Clears away what an import left when it failed, or its process died. */
export const discardStaged = defineJob<Place>(
  'todo.discardStaged',
  ({ db }, { creatorId, groupKey }) =>
    db
      .deleteFrom('todos')
      .where((todo) => todo.and({ creatorId, state: 'staged', groupKey }))
      .execute(),
);

/**
 * Adds many personal to-dos together or not at all, without one long transaction: they are written
 * in batches into staging, which no view shows, and then moved out of it at once.
 */
export class Staging {
  private readonly place: Place;

  constructor(private readonly scope: Acting<Scope>) {
    this.place = { creatorId: scope.actor.id, state: 'staged', groupKey: newId() };
  }

  async add(todos: ReadyChange[]) {
    const { place, scope } = this;
    if (todos.length === 0) return;
    for (const { row } of todos) Object.assign(row, place);
    await transact(scope.platform, async (work) => {
      await writeRows(work, todos);
      const runAt = work.now + HOUR;
      await discardStaged.schedule(work, { id: place.groupKey, runAt, payload: place });
    });
  }

  /** Nobody else is concerned, so only the caller's own devices are told. */
  async reveal(work: Work, exceptIds: string[]) {
    const { place } = this;
    const { creatorId } = place;
    for (const ids of inBatches(exceptIds)) {
      await work.db.deleteFrom('todos').where('id', 'in', ids).execute();
    }
    const rows = await work.db
      .updateTable('todos')
      .set(({ ref }) => ({ state: ref('status'), groupKey: PERSONAL }))
      .where((todo) => todo.and(place))
      .returning('labels')
      .execute();
    const labels = rows.flatMap((row) => JSON.parse(row.labels) as string[]);
    await recountLabels(
      work,
      [],
      [{ labels, creatorId, assigneeId: creatorId, listId: null, deletedAt: null }],
    );
    await discardStaged.cancel(work, place.groupKey);
    publishReload(work, creatorId);
  }
}
