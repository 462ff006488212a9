import type { Todo } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { useWithPendingChange } from '../../../api/todoCache';
import { todoQuery } from '../../../api/todos';
import { isWithdrawn } from '../../../api/queryClient';
import { HeaderButton } from '../../../components/Button';
import { showMenu } from '../../../components/overlays/prompts';
import { Page } from '../../../components/Page';
import { Loaded } from '../../../components/States';
import { useHeader } from '../../../hooks/useHeader';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routing/screens';
import { openEditForm } from '../form/EditTodoSheet';
import { menuItemsFor } from '../menuItems';
import { CommentBox } from './CommentBox';
import { Facts } from './Facts';
import { Files } from './Files';
import { Overview } from './Overview';
import { Steps } from './Steps';
import { Timeline } from './Timeline';

export function TodoScreen({ route, navigation }: ScreenProps<'Todo'>) {
  const query = useQuery(todoQuery(route.params.id));
  const todo = isWithdrawn(query.error) ? undefined : query.data;
  const items = todo ? menuItemsFor(todo, () => navigation.goBack()) : [];
  useHeader({
    actions: todo && (
      <>
        {todo.can.revise && (
          <HeaderButton
            icon="create-outline"
            label={t('todos.form.edit')}
            onPress={() => openEditForm(todo)}
          />
        )}
        {items.length > 0 && (
          <HeaderButton
            icon="ellipsis-vertical"
            label={t('todos.actions.menu')}
            onPress={() => showMenu(todo.title, items)}
          />
        )}
      </>
    ),
  });
  return (
    <>
      <Page>
        <Loaded query={query}>{(loaded) => <Body key={loaded.id} saved={loaded} />}</Loaded>
      </Page>
      {todo?.can.work && <CommentBox key={todo.id} todo={todo} />}
    </>
  );
}

function Body({ saved }: { saved: Todo }) {
  const todo = useWithPendingChange(saved);
  return (
    <>
      <Overview todo={todo} />
      <Facts todo={todo} />
      <Steps todo={todo} />
      <Files todo={todo} />
      <Timeline todo={todo} />
    </>
  );
}
