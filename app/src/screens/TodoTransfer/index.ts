import type { Screens } from '../../navigations/screens';
import { TodoTransferScreen } from './TodoTransferScreen';

declare module '../../navigations/screens' {
  interface ScreenParams {
    TodoTransfer: undefined;
  }
}

export const todoTransferScreens: Screens = {
  TodoTransfer: {
    component: TodoTransferScreen,
    path: 'todo-transfer',
    title: 'todoTransfer.title',
  },
};
