import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { receiveTodos } from '../../api/todoCache';
import { reloadTodos } from '../../api/todoLists';
import { remindersQuery } from '../../api/todos';
import { scheduleLocalReminders, toLocalReminder } from '../../helpers/localReminders';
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
    if (reminders) void scheduleLocalReminders(reminders.map(toLocalReminder));
  }, [reminders, syncedAt]);
  return null;
}
