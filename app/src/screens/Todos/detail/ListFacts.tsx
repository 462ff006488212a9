import type { Todo } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import { optimistically } from '../../../api/todoCache';
import { followTodo } from '../../../api/todos';
import { ListRow, SwitchRow } from '../../../components/ListRow';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { showError } from '../../../stores/toast';
import { useSharedList } from '../sharedLists/useSharedList';

interface Props {
  list: NonNullable<Todo['list']>;
  sectionId: string | null;
}

export function ListFact({ list: { id, name }, sectionId }: Props) {
  const { navigate } = useNavigation();
  const section = useSharedList(id)?.sections.find((one) => one.id === sectionId);
  return (
    <ListRow
      icon="list-outline"
      title={section ? `${name} · ${section.name}` : name}
      subtitle={t('todos.fields.listId')}
      onPress={() => navigate('TodoList', { id }, { pop: true })}
    />
  );
}

/** For a member who is neither its creator nor its assignee, as those two always hear of it. */
export function FollowRow({ todo: { id, followerIds } }: { todo: Todo }) {
  const myId = useIdentity().user.id;
  function follow(follows: boolean) {
    const others = followerIds.filter((other) => other !== myId);
    const pending = { followerIds: follows ? [...others, myId] : others };
    return optimistically({ [id]: pending }, () => followTodo(id, follows)).catch(showError);
  }
  return (
    <SwitchRow
      icon="eye-outline"
      title={t('todoLists.follow.title')}
      subtitle={t('todoLists.follow.hint')}
      on={followerIds.includes(myId)}
      onChange={follow}
    />
  );
}
