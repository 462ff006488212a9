import type { Screens } from '../../routing/screens';
import { TodoTransferScreen } from './TodoTransferScreen';

declare module '../../routing/screens' {
  interface ScreenParams {
    TodoTransfer: { listId?: string } | undefined;
  }
}

export const todoTransferScreens: Screens = {
  TodoTransfer: {
    component: TodoTransferScreen,
    path: 'todo-transfer',
    title: 'todoTransfer.title',
  },
};
