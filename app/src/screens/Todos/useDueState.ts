import { daysBetween, MINUTE } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import { dueDayHere } from '@groupware/core/todos';
import { useSyncExternalStore } from 'react';
import { useToday } from '../../hooks/useToday';
import type { Tone } from '../../styles/palettes';
import { describeDue } from './wording';

const SOON_DAYS = 3;

function everyMinute(check: () => void) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

/** A to-do's due day in words and colour. It turns red by itself, also offline. */
export function useDueState(todo: Todo) {
  const today = useToday();
  const isOpen = todo.status === 'open';
  const overdue = useSyncExternalStore(
    everyMinute,
    () => isOpen && todo.overdueAt !== null && Date.parse(todo.overdueAt) <= Date.now(),
  );
  const day = dueDayHere(todo);
  const isSoon = isOpen && day !== null && daysBetween(today, day) <= SOON_DAYS;
  const tone: Tone = overdue ? 'danger' : isSoon ? 'warning' : 'muted';
  return { text: describeDue(todo, today), tone, overdue };
}
