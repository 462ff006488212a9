import { daysBetween, SECOND } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import { dueDayHere } from '@groupware/core/todos';
import { useCallback, useSyncExternalStore } from 'react';
import { useToday } from '../../hooks/useToday';
import type { Tone } from '../../styles/palettes';
import { describeDue } from './wording';

const SOON_DAYS = 3;

/** Renders again when the moment comes. It must be near, since a long timer fires at once. */
function useHasPassed(moment: number | null) {
  const watch = useCallback(
    (check: () => void) => {
      if (moment === null) return () => undefined;
      const timer = setTimeout(check, Math.max(0, moment - Date.now()) + SECOND);
      return () => clearTimeout(timer);
    },
    [moment],
  );
  return useSyncExternalStore(watch, () => moment !== null && moment <= Date.now());
}

/** A to-do's due day in words and colour. It turns red by itself, also offline. */
export function useDueState(todo: Todo) {
  const today = useToday();
  const day = dueDayHere(todo);
  const isSoon = todo.status === 'open' && day !== null && daysBetween(today, day) <= SOON_DAYS;
  const overdue = useHasPassed(isSoon && todo.overdueAt ? Date.parse(todo.overdueAt) : null);
  const tone: Tone = overdue ? 'danger' : isSoon ? 'warning' : 'muted';
  return { text: describeDue(todo, today), tone, overdue };
}
