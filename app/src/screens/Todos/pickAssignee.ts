import type { PersonRef } from '@groupware/core/people';
import { fetchSharedList } from '../../api/sharedLists';
import { pickPerson } from '../../components/overlays/peoplePicker';
import { chooseOne } from '../../components/overlays/prompts';
import { t } from '../../i18n';
import { showError } from '../../stores/toast';
import { byName } from './sharedLists/wording';

/** In a list, one of its members or null for nobody; elsewhere any colleague. */
export async function pickAssignee(listId: string | null, current?: PersonRef | null) {
  const title = t('todos.fields.assigneeId');
  if (!listId) return pickPerson({ title, chosen: current ? [current] : [] });
  const list = await fetchSharedList(listId).catch(showError);
  if (!list) return undefined;
  const options = [
    { value: null, label: t('todos.unassigned') },
    ...byName(list.members).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const chosen = await chooseOne<string | null>(title, options, current && current.id);
  return chosen && (list.members.find(({ id }) => id === chosen.value) ?? null);
}
