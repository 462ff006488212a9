import { excerpt } from '@groupware/core/text';
import type { TodoSource } from '@groupware/core/todos';
import { findRoomList } from '../../api/sharedLists';
import type { MenuItem } from '../../components/overlays/prompts';
import { showToast } from '../../stores/toast';
import { t } from '../../i18n';
import { navigationRef } from '../../routing/links';
import { openNewForm } from './form/NewTodoSheet';

const TITLE_LENGTH = 120;

/** The words become the title alone, in plain view, since an assignee may not see the source. */
async function makeTodo(source: TodoSource, words: string, roomId?: string) {
  const title = excerpt(words, TITLE_LENGTH) || t('todos.sources.untitled');
  const list = roomId ? await findRoomList(roomId) : undefined;
  const todo = await openNewForm({ title, source, listId: list?.id });
  if (!todo) return;
  const onPress = () => navigationRef.navigate('Todo', { id: todo.id });
  const message = todo.list
    ? t('todoLists.addedTo', { name: todo.list.name })
    : t('todos.sources.added');
  showToast(message, { action: { label: t('todos.sources.view'), onPress } });
}

/** "Make a to-do", for the menu of a message, mail or post. In a room, it offers the room's list. */
export const makeTodoItem = (source: TodoSource, words: string, roomId?: string): MenuItem => ({
  label: t('todos.sources.add'),
  icon: 'checkbox-outline',
  run: () => makeTodo(source, words, roomId),
});
