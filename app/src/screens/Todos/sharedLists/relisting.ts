import type { SightChange, Todo } from '@groupware/core/todos';
import { queryClient } from '../../../api/queryClient';
import { sharedListsQuery } from '../../../api/sharedLists';
import { changeTodo, fetchSightChange } from '../../../api/todos';
import { chooseOne, confirm } from '../../../components/overlays/prompts';
import { t } from '../../../i18n';
import { showError, showToast } from '../../../stores/toast';
import { describePeople, listOptions } from './wording';

const describeSight = (change: SightChange) =>
  (['gain', 'lose'] as const)
    .filter((way) => change[way].length > 0)
    .map((way) => t(`todoLists.relist.${way}`, { names: describePeople(change[way]) }))
    .join('\n\n') || t('todoLists.relist.same');

async function askAndMove({ id, list }: Todo) {
  const lists = await queryClient.fetchQuery(sharedListsQuery);
  if (lists.length === 0) return showToast(t('todoLists.relist.noLists'));
  const current = list?.id ?? null;
  const chosen = await chooseOne(t('todoLists.relist.into'), listOptions(lists), current);
  if (!chosen || chosen.value === current) return;

  const listId = chosen.value;
  const way = listId ? 'into' : 'out';
  const name = listId ? chosen.label : (list?.name ?? '');
  const agreed = await confirm({
    title: t(`todoLists.relist.questions.${way}`, { name }),
    message: describeSight(await fetchSightChange(id, listId)),
    confirmLabel: t('todos.actions.move'),
  });
  if (!agreed) return;
  await changeTodo(id, { listId, expected: { listId: current } });
  showToast(t(`todoLists.relist.outcomes.${way}`, { name }));
}

/** Moves a to-do into or out of a list, after saying who would gain or lose sight of it. */
export const relist = (todo: Todo) => askAndMove(todo).catch(showError);
