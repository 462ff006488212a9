import type { Place } from '@groupware/core/todos';
import { generateKeyBetween } from 'fractional-indexing';
import { invalidField } from '../../../platform/errors';
import type { Acting, Work } from '../../../platform/work';
import { commitOne } from '../editing/commit';
import type { StoredTodo } from '../storage/record';
import { fromRow } from '../storage/rows';
import { selectTodos, todoForUpdate } from '../storage/stored';
import { publishListReload } from './audience';
import { appendStretch, keyAfter } from './orderKeys';
import { rankOfSection } from './settling';
import { findList } from './stored';
import type { StoredList } from './tables';

/** Keys grow by a letter for every few drops into the same gap. */
const MAX_KEY_LENGTH = 100;

/** Moves a to-do within its list by writing its row alone. */
export async function placeTodo(work: Acting<Work>, id: string, place: Place): Promise<StoredTodo> {
  const before = await todoForUpdate(work, id, 'place');
  const list = await findList(work, before.listId ?? '');
  const anchor = place.afterId ? await findAnchor(work, list, place.afterId) : undefined;
  const { sectionId = (anchor ?? before).sectionId } = place;
  const stretch = { listId: list.id, sectionRank: rankOfSection(list, sectionId) };
  const save = (orderKey: string | null) =>
    commitOne(work, {
      before,
      after: { ...before, sectionId, sectionRank: stretch.sectionRank, orderKey },
      entries: [],
    });

  // Also when someone has just moved the anchor elsewhere: the section was the clearer wish.
  if (place.afterId !== null && anchor?.sectionId !== sectionId) return save(null);
  const [low, high] = [anchor?.orderKey ?? null, await keyAfter(work, stretch, anchor)];
  // A repeat's next to-do shares its key, so two open ones can tie.
  const key = low !== null && low === high ? null : generateKeyBetween(low, high);
  if (key !== null && key.length <= MAX_KEY_LENGTH) return save(key);

  await appendStretch(work, stretch, { sectionId, sectionRank: stretch.sectionRank });
  publishListReload(work, list.id);
  return placeTodo(work, id, place);
}

async function findAnchor({ db }: Work, list: StoredList, id: string) {
  const row = await selectTodos(db).where('id', '=', id).executeTakeFirst();
  if (row?.listId !== list.id) throw invalidField('afterId', 'That to-do is not in this list.');
  return fromRow(row);
}
