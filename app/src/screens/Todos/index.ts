import type { Screens } from '../../navigations/screens';
import { TodoScreen } from './detail/TodoScreen';
import { TodosScreen } from './TodosScreen';
import { TrashScreen } from './TrashScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Todos: undefined;
    Todo: { id: string };
    TodoTrash: undefined;
  }
}

export const todoScreens: Screens = {
  Todos: { component: TodosScreen, path: 'todos', title: 'todos.title' },
  Todo: { component: TodoScreen, path: 'todos/:id', title: 'todos.one' },
  TodoTrash: { component: TrashScreen, path: 'todos/trash', title: 'todos.trash.title' },
};
