import type { Screens } from '../../navigations/screens';
import { TodosScreen } from './TodosScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    Todos: undefined;
  }
}

export const todoScreens: Screens = {
  Todos: { component: TodosScreen, path: 'todos', title: 'todos.title' },
};
