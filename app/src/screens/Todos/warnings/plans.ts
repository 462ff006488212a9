import type { Day } from '@groupware/core/time';
import { isDay, localTime } from '@groupware/core/time';
import type { Plan, Todo } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { warningsQuery } from '../../../api/todoWarnings';
import { deviceTimeZone } from '../../../helpers/region';

/** A to-do on a day of this device's calendar, with the time and reminder that it has. */
export const planOn = (due: Day | null, todo: Todo): Plan => ({
  listId: todo.listId,
  assigneeId: todo.assigneeId,
  due,
  dueTime: todo.dueAt && localTime(new Date(todo.dueAt)),
  timeZone: deviceTimeZone(),
  remindBeforeMin: todo.remindBeforeMin,
});

const hasDay = ({ due, repeat }: Plan) => (due ? isDay(due) : Boolean(repeat));

/** None while they load or cannot be loaded: a warning never holds anything up. */
export const useWarnings = (plans: Plan[]) =>
  useQuery({ ...warningsQuery(plans), enabled: plans.some(hasDay) }).data ?? [];
