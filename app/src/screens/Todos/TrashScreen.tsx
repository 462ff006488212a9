import { TODO_LIMITS } from '@groupware/core/todos';
import { useInfiniteQuery } from '@tanstack/react-query';
import { itemsOf } from '../../api/paged';
import { todosQuery } from '../../api/todoLists';
import { emptyTrash } from '../../api/todos';
import { HeaderButton, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import type { ScreenProps } from '../../routing/screens';
import { restoreTodos } from './actions';

export function TrashScreen({ route }: ScreenProps<'TodoTrash'>) {
  const listId = route.params?.listId;
  const query = useInfiniteQuery(todosQuery({ view: 'trash', listId }));
  const empty = useAction(emptyTrash, { onDone: () => query.refetch() });
  const hasItems = itemsOf(query.data).length > 0;
  const hint = t('todos.trash.hint', { count: TODO_LIMITS.trashDays });

  async function askToEmpty() {
    const question = { title: t('todos.trash.empty'), message: t('todos.trash.emptyWarning') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
      empty.run();
    }
  }
  useHeader({
    actions: hasItems && !listId && (
      <HeaderButton icon="trash-outline" label={t('todos.trash.empty')} onPress={askToEmpty} />
    ),
  });

  return (
    <PagedList
      query={query}
      header={
        hasItems && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      }
      empty={{ icon: 'trash-outline', hint }}
      renderItem={(todo) => (
        <Card flush>
          <ListRow
            title={todo.title}
            subtitle={
              todo.deletedAt && t('todos.trash.deletedAt', { when: formatInstant(todo.deletedAt) })
            }
            action={
              <IconButton
                icon="arrow-undo-outline"
                color="accent"
                label={t('todos.trash.restore', { title: todo.title })}
                onPress={() => restoreTodos([todo])}
              />
            }
          />
        </Card>
      )}
    />
  );
}
