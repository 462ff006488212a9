import type { Todo } from '@groupware/core/todos';
import type { MenuItem } from '../../components/overlays/prompts';
import { t } from '../../i18n';
import { assignTodos, deleteTodos } from './actions';
import { openAskForTime, openHandBack } from './detail/teamworkSheets';
import { openEditForm } from './form/EditTodoSheet';
import { moveToSection } from './sharedLists/placing';
import { relist } from './sharedLists/relisting';

/** What the server says that the user may do. `onGone` runs when the to-do leaves their sight. */
export function menuItemsFor(todo: Todo, onGone?: () => void): MenuItem[] {
  const { can } = todo;
  const items: (MenuItem | false)[] = [
    can.revise && {
      label: t('common.edit'),
      icon: 'create-outline',
      run: () => openEditForm(todo),
    },
    can.revise &&
      todo.status === 'open' && {
        label: t('todos.actions.assign'),
        icon: 'person-outline',
        run: () => assignTodos([todo]),
      },
    can.askForTime && {
      label: t('todos.teamwork.askForTime'),
      icon: 'hourglass-outline',
      run: () => openAskForTime(todo),
    },
    can.handBack && {
      label: t('todos.teamwork.handBack'),
      icon: 'return-up-back',
      run: async () => (await openHandBack(todo)) && !todo.list && onGone?.(),
    },
    can.place && {
      label: t('todoLists.sections.move'),
      icon: 'folder-outline',
      run: () => moveToSection([todo]),
    },
    can.relist && {
      label: t(todo.list ? 'todoLists.relist.other' : 'todoLists.relist.into'),
      icon: 'list-outline',
      run: () => relist(todo),
    },
    can.edit && {
      label: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      run() {
        onGone?.();
        return deleteTodos([todo]);
      },
    },
  ];
  return items.filter((item) => item !== false);
}
