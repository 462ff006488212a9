import type { Todo } from '@groupware/core/todos';
import { TODO_LIMITS } from '@groupware/core/todos';
import { useFocusEffect } from '@react-navigation/native';
import { create } from 'zustand';
import { showToast } from '../../../stores/toast';
import { t } from '../../../i18n';

/** Outside the tree, so that selecting a card renders that card alone. Null while not selecting. */
const useSelection = create<{ todos: Todo[] | null }>(() => ({ todos: null }));

export const useSelectedTodos = () => useSelection(({ todos }) => todos) ?? [];

export const useIsSelecting = () => useSelection(({ todos }) => todos !== null);

export const useIsSelected = (id: string) =>
  useSelection(({ todos }) => todos?.some((todo) => todo.id === id) ?? false);

export const startSelecting = () => useSelection.setState({ todos: [] });

export const stopSelecting = () => useSelection.setState({ todos: null });

const stopOnLeaving = () => stopSelecting;

/** Whether the user is selecting, for a screen of cards. A selection ends when they leave it. */
export function useSelectingHere() {
  useFocusEffect(stopOnLeaving);
  return useIsSelecting();
}

export function toggleSelected(todo: Todo) {
  const selected = useSelection.getState().todos ?? [];
  const others = selected.filter(({ id }) => id !== todo.id);
  if (others.length === TODO_LIMITS.bulk) {
    return showToast(t('todos.actions.tooMany', { count: TODO_LIMITS.bulk }), { isError: true });
  }
  useSelection.setState({ todos: others.length < selected.length ? others : [...others, todo] });
}
