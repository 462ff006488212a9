import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { forgetLostLists } from '../../api/lostLists';
import { receiveCounts } from '../../api/sharedLists';
import { receiveTodos } from '../../api/todoCache';
import { reloadTodos } from '../../api/todoLists';
import { remindersQuery } from '../../api/todos';
import { scheduleLocalReminders, toLocalReminder } from '../../helpers/localReminders';
import { useLiveEvent } from '../../hooks/useLiveEvent';

// If the connection fails, the next one tries again.
const dropLostLists = () => forgetLostLists().catch(() => undefined);

/** Keeps the cached to-dos live, and the phone's own reminders equal to the server's. */
export function TodosBackground() {
  useLiveEvent('todos.changed', ({ todos, goneIds, lists = [] }) => {
    receiveTodos([...todos, ...lists.flatMap((list) => list.todos)], goneIds);
    lists.forEach(receiveCounts);
  });
  useLiveEvent('todos.reload', () => {
    reloadTodos();
    return dropLostLists();
  });
  useLiveEvent('missed', reloadTodos);
  useLiveEvent('open', dropLostLists);

  const { data: reminders, dataUpdatedAt: syncedAt } = useQuery(remindersQuery);
  useEffect(() => {
    if (reminders) void scheduleLocalReminders(reminders.map(toLocalReminder));
  }, [reminders, syncedAt]);
  return null;
}
