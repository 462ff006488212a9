import { listPath } from '@groupware/core/todos';
import { byId, defineNotifications, gone } from '../../notifications';
import { myLists } from './stored';

/** For a list's owner, when someone has left it. */
interface ListNews {
  kind: 'todo_list_left';
  /** The open to-dos that became unassigned. */
  count: number;
  /** The leaver was the owner. */
  isHeir: boolean;
}

export const aboutList = defineNotifications<ListNews>('todoList', {
  home: '/todos',
  async describe(scope) {
    const lists = byId(await myLists(scope));
    return ({ by, refId, count, isHeir }) => {
      const list = lists.get(refId);
      if (!list) return gone(`${by} left a list`);
      const sentences = [
        isHeir && 'You own the list now.',
        count > 0 && `${count === 1 ? 'One to-do is' : `${count} to-dos are`} now unassigned.`,
      ];
      const body = sentences.filter(Boolean).join(' ');
      return { title: `${by} left ${list.name}`, body, link: listPath(refId) };
    };
  },
});
