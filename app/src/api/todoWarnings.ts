import type { DayCheck, Plan } from '@groupware/core/todos';
import { TODO_LIMITS } from '@groupware/core/todos';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';

/** Only what decides a warning, so that typing a title asks nothing anew. */
function essentials(plan: Plan): Plan {
  const { listId, assigneeId, due, dueTime, timeZone, repeat, remindBeforeMin } = plan;
  return {
    listId,
    assigneeId,
    due,
    dueTime,
    timeZone,
    repeat: due ? undefined : repeat,
    remindBeforeMin,
  };
}

/** Never answered from the cache: leave may have been approved a moment ago. */
export function warningsQuery(given: Plan[]) {
  const plans = given.slice(0, TODO_LIMITS.bulk).map(essentials);
  return queryOptions({
    queryKey: ['todos', 'warnings', plans],
    queryFn: async () => (await call('POST /todos/plan-warnings', { body: { plans } })).items,
    staleTime: 0,
    gcTime: 0,
  });
}

export const dayWarningsQuery = (check: DayCheck) =>
  queryOptions({
    queryKey: ['todos', 'warnings', check],
    queryFn: async () => (await call('POST /todos/warnings', { body: check })).items,
    enabled: check.days.length > 0 && check.assigneeIds.length > 0,
    staleTime: 0,
    gcTime: 0,
  });
