import type { Screens } from '../../routing/screens';
import { TodoScreen } from './detail/TodoScreen';
import { ListScreen } from './sharedLists/ListScreen';
import { ReviewScreen } from './sharedLists/ReviewScreen';
import { TodosScreen } from './TodosScreen';
import { TrashScreen } from './TrashScreen';

export { DueDuringLeave } from './DueDuringLeave';
export { DueNowRow, useDueNow, useDueNowCount } from './DueNow';
export { makeTodoItem } from './fromSource';
export { RoomListBar, useRoomListItem } from './sharedLists/roomList';
export { TodosBackground } from './TodosBackground';
export { TodosTile } from './TodosTile';
export { useDueTodos } from './useDueTodos';
export { useWaitingExtensionCount, WaitingExtensions } from './WaitingExtensions';
export { AbsenceCallout } from './warnings/AbsenceCallout';
export { priorityName } from './wording';

declare module '../../routing/screens' {
  interface ScreenParams {
    Todos: undefined;
    Todo: { id: string };
    TodoTrash: { listId: string } | undefined;
    TodoList: { id: string };
    TodoListReview: { id: string };
  }
}

export const todoScreens: Screens = {
  Todos: {
    component: TodosScreen,
    path: 'todos',
    tabs: ['mine', 'assigned', 'lists', 'done'],
    title: 'todos.title',
  },
  Todo: { component: TodoScreen, path: 'todos/:id', title: 'todos.one' },
  TodoTrash: { component: TrashScreen, path: 'todos/trash', title: 'todos.trash.title' },
  TodoList: { component: ListScreen, path: 'todo-lists/:id', title: 'todoLists.one' },
  TodoListReview: {
    component: ReviewScreen,
    path: 'todo-lists/:id/review',
    title: 'todoLists.review.title',
  },
};
