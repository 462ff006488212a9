import type { ListSection, SectionChanges } from '@groupware/core/todos';
import { LIST_LIMITS, sectionRankIn } from '@groupware/core/todos';
import { sql } from 'kysely';
import { invalidField, notFound } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Acting, Work } from '../../../platform/work';
import { publishList, publishListReload } from './audience';
import { appendStretch } from './orderKeys';
import { rankOfSection } from './settling';
import { listForUpdate, updateList } from './stored';
import type { StoredList } from './tables';

/** Adds sections at the end of a locked list, and gives them. */
export async function appendSections(work: Work, list: StoredList, names: string[]) {
  const added = names.map((name): ListSection => ({ id: newId(), name: name.trim() }));
  const sections = [...list.sections, ...added];
  if (sections.length > LIST_LIMITS.sections) {
    throw invalidField('name', `A list can have at most ${LIST_LIMITS.sections} sections.`);
  }
  if (added.length > 0) await saveSections(work, list, sections);
  return added;
}

export async function addSection(work: Acting<Work>, listId: string, name: string) {
  const [section] = await appendSections(work, await listForUpdate(work, listId), [name]);
  return section as ListSection;
}

async function sectionForUpdate(work: Acting<Work>, listId: string, id: string) {
  const list = await listForUpdate(work, listId);
  const section = list.sections.find((one) => one.id === id);
  if (!section) throw notFound('section');
  return { list, section, others: list.sections.filter((other) => other !== section) };
}

export async function changeSection(
  work: Acting<Work>,
  listId: string,
  id: string,
  changes: SectionChanges,
) {
  const { list, section, others } = await sectionForUpdate(work, listId, id);
  const { name = section.name, position = list.sections.indexOf(section) } = changes;
  const changed = { id, name: name.trim() };
  await saveSections(work, list, others.toSpliced(position, 0, changed));
  return changed;
}

/** Its to-dos stay, after those that are in no section. */
export async function removeSection(work: Acting<Work>, listId: string, id: string) {
  const { list, section, others } = await sectionForUpdate(work, listId, id);
  const stretch = { listId, sectionRank: rankOfSection(list, id) };
  await appendStretch(work, stretch, { sectionId: null, sectionRank: 0 });
  await saveSections(work, list, others);
  return section;
}

/** Each to-do holds its section's rank, so that one index gives the whole list in order. */
async function saveSections(work: Work, list: StoredList, sections: ListSection[]) {
  await updateList(work, list.id, { sections: JSON.stringify(sections) });
  const moved = list.sections.filter(({ id }, index) => sections[index]?.id !== id);
  if (moved.length === 0) return publishList(work, list.id);

  const ranks = moved.map(({ id }) => sql`when ${id} then ${sectionRankIn(sections, id)}`);
  await work.db
    .updateTable('todos')
    .set({ sectionRank: sql`case "sectionId" ${sql.join(ranks, sql` `)} else "sectionRank" end` })
    .where('listId', '=', list.id)
    .where(
      'sectionId',
      'in',
      moved.map(({ id }) => id),
    )
    .execute();
  publishListReload(work, list.id);
}
