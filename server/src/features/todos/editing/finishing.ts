import type { TodoStatus } from '@groupware/core/todos';
import type { Acting, Work } from '../../../platform/work';
import { loadLeaverReplacer } from '../teamwork/colleagues';
import type { Change } from './change';
import { continueSeries, removeUntouchedNext, seriesIdOf } from './series';

/**
 * Adds finishing or reopening to each change whose to-do is not in that state yet. Gives the
 * changes in their order, followed by those to the next to-dos of the repeats among them.
 */
export const withStatus = (work: Acting<Work>, changes: Change[], status: TodoStatus) =>
  (status === 'done' ? withFinishing : withReopening)(work, changes);

const todosThatAre = (status: TodoStatus, changes: Change[]) =>
  changes.map(({ after }) => after).filter((todo) => todo.status === status);

async function withFinishing(work: Acting<Work>, changes: Change[]): Promise<Change[]> {
  const { nextIds, changes: opened } = await continueSeries(work, todosThatAre('open', changes));
  const finished = changes.map((change): Change => {
    const { after, entries } = change;
    if (after.status === 'done') return change;
    const nextId = nextIds.get(after.id) ?? null;
    const seriesId = nextId ? seriesIdOf(after) : after.seriesId;
    return {
      ...change,
      after: { ...after, status: 'done', doneAt: work.now, nextId, seriesId },
      entries: [...entries, { kind: 'finished' }],
    };
  });
  return [...finished, ...opened];
}

async function withReopening(work: Acting<Work>, changes: Change[]): Promise<Change[]> {
  const done = todosThatAre('done', changes);
  const removedIds = new Set<string | null>(await removeUntouchedNext(work, done));
  const replaceLeaver = await loadLeaverReplacer(work, done);
  return changes
    .filter(({ after }) => !removedIds.has(after.id))
    .map((change) => {
      const { after, entries } = change;
      if (after.status === 'open') return change;
      const nextId = removedIds.has(after.nextId) ? null : after.nextId;
      return replaceLeaver({
        ...change,
        after: { ...after, status: 'open', doneAt: null, nextId },
        entries: [...entries, { kind: 'reopened' }],
      });
    });
}
