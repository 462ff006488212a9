import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { receiveTodos } from '../../api/todoCache';
import { reloadTodos } from '../../api/todoLists';
import { remindersQuery } from '../../api/todos';
import { scheduleLocalReminders } from '../../helpers/localReminders';
import { useLiveEvent } from '../../hooks/useLiveEvent';

/** Keeps the cached to-dos live, and the phone's own reminders equal to the server's. */
export function TodosBackground() {
  useLiveEvent('todos.changed', ({ todos, goneIds, lists = [] }) =>
    receiveTodos([...todos, ...lists.flatMap((list) => list.todos)], goneIds),
  );
  useLiveEvent('todos.reload', reloadTodos);
  useLiveEvent('open', reloadTodos);

  const { data: reminders, dataUpdatedAt: syncedAt } = useQuery(remindersQuery);
  useEffect(() => {
    if (!reminders) return;
    void scheduleLocalReminders(
      reminders.map(({ todoId: id, title, at }) => ({ id, title, at, link: `/todos/${id}` })),
    );
  }, [reminders, syncedAt]);
  return null;
}
