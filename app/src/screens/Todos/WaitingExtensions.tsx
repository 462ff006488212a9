import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { itemsOf } from '../../api/paged';
import { todosQuery } from '../../api/todoLists';
import { Avatar } from '../../components/Avatar';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { assigneeName, describeRequest } from './wording';

/** The first page only, which is more than anyone answers at a sitting. */
const useWaiting = () => itemsOf(useInfiniteQuery(todosQuery({ view: 'requests' })).data);

export const useWaitingExtensionCount = () => useWaiting().length;

/** Requests for more time that wait for the user's answer. Draws nothing if there are none. */
export function WaitingExtensions() {
  const { navigate } = useNavigation();
  return (
    <Section title={t('todos.teamwork.waiting')}>
      {useWaiting().map((todo) => (
        <ListRow
          key={todo.id}
          title={todo.title}
          subtitle={todo.extension && describeRequest(todo, todo.extension)}
          leading={<Avatar name={assigneeName(todo)} />}
          onPress={() => navigate('Todo', { id: todo.id })}
        />
      ))}
    </Section>
  );
}
