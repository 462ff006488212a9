import { generateNKeysBetween } from 'fractional-indexing';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import { updateEach } from '../../../platform/database/updates';
import type { Work } from '../../../platform/work';
import type { StoredTodo } from '../storage/record';

/** The to-dos of one section, or of none. */
export interface Stretch {
  listId: string;
  sectionRank: number;
}

/** Finished and deleted to-dos keep their keys, so that they come back to their places. */
const STATES = ['open', 'done', 'trash'] as const;

/** The lowest or highest key that meets a condition, by one index seek for each state. */
async function outermostKey(
  { db }: Work,
  stretch: Stretch,
  direction: 'asc' | 'desc',
  condition = sql<SqlBool>`true`,
) {
  const seeks = STATES.map((state) =>
    db
      .selectFrom('todos')
      .select('orderKey')
      .where((todo) => todo.and({ ...stretch, state }))
      .where(condition)
      .orderBy('orderKey', direction)
      .limit(1)
      .as(state),
  );
  const found = await db.selectNoFrom(seeks).executeTakeFirstOrThrow();
  const keys = Object.values(found).filter((key) => key !== null);
  return keys.sort().at(direction === 'asc' ? 0 : -1) ?? null;
}

/** The key that follows a to-do's or, without one, the first key. */
export const keyAfter = (work: Work, stretch: Stretch, todo?: StoredTodo) =>
  outermostKey(
    work,
    stretch,
    'asc',
    todo && sql<SqlBool>`("orderKey", id) > (${todo.orderKey}, ${todo.id})`,
  );

export const keysAtEnd = async (work: Work, stretch: Stretch, count: number) =>
  generateNKeysBetween(await outermostKey(work, stretch, 'desc'), null, count);

/** Puts all of a stretch's to-dos, in their order and with new keys, at the end of a section. */
export async function appendStretch(
  work: Work,
  from: Stretch,
  to: Pick<StoredTodo, 'sectionId'> & { sectionRank: number },
) {
  const rows = await work.db
    .selectFrom('todos')
    .select('id')
    .where((todo) => todo.and(from))
    .orderBy('orderKey')
    .orderBy('id')
    .execute();
  const keys =
    to.sectionRank === from.sectionRank
      ? generateNKeysBetween(null, null, rows.length)
      : await keysAtEnd(work, { ...from, sectionRank: to.sectionRank }, rows.length);
  await updateEach(
    work.db,
    'todos',
    rows.map(({ id }, index) => ({ id, ...to, orderKey: keys[index] })),
  );
}
