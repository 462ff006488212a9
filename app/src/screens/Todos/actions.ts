import type { PersonRef } from '@groupware/core/people';
import type { Day } from '@groupware/core/time';
import { localDate, localTime } from '@groupware/core/time';
import type { BulkChange, BulkResult, Todo, TodoStatus } from '@groupware/core/todos';
import { dueDayHere } from '@groupware/core/todos';
import { selectionAsync } from 'expo-haptics';
import { optimistically, pendingChangeOf } from '../../api/todoCache';
import { changeTodo, changeTodoFiles, changeTodos, moveOverdueToToday } from '../../api/todos';
import { pickPerson } from '../../components/overlays/peoplePicker';
import { showError, showToast } from '../../stores/toast';
import { t } from '../../i18n';
import { currentDay, formatRelativeDay } from '../../i18n/format';
import { showRefused } from './RefusedSheet';
import { checkAssignment } from './warnings/AssignSheet';
import { describeDue } from './wording';

/** A ticked card stays long enough to be seen, so that a second tap cannot land on its neighbour. */
const LINGER_MS = 700;

type Request = Omit<BulkChange, 'ids'>;

interface Plan {
  request: Request;
  /** How a to-do looks once it has worked. */
  pending: (todo: Todo) => Partial<Todo>;
  /** The request that takes it back, given the to-do as it was. */
  reverse?: (todo: Todo) => Request;
  /** Where they go, for the toast. */
  to?: string;
}

const idsOf = (todos: Todo[]) => todos.map(({ id }) => id);

async function carryOut(todos: Todo[], { request, pending, reverse, to = '' }: Plan) {
  const isTick = request.action === 'finish' || request.action === 'reopen';
  const allowed = todos.filter(({ can }) => isTick || can.edit || can.restore);
  const changes = Object.fromEntries(allowed.map((todo) => [todo.id, pending(todo)]));
  async function send() {
    // A tick that a later tap has overruled need not be sent, nor told to anyone.
    const isOverruled =
      isTick && todos.every(({ id }) => pendingChangeOf(id)?.status !== changes[id]?.status);
    return isOverruled ? undefined : changeTodos({ ...request, ids: idsOf(todos) });
  }
  try {
    const result = await optimistically(changes, send, isTick ? LINGER_MS : 0);
    if (!result) return;
    const changed = todos.filter(({ id }) => result.items.some((item) => item.id === id));
    const next = todos.length === 1 ? result.items[1] : undefined;
    const message = next
      ? t('todos.outcomes.next', { when: describeDue(next) ?? '' })
      : t(`todos.outcomes.${request.action}`, { count: changed.length, to });
    await report(result, changed.length > 0 && message, reverse && (() => undo(changed, reverse)));
  } catch (error) {
    showError(error);
  }
}

/** Sends one request for each distinct way back. */
async function undo(todos: Todo[], reverse: (todo: Todo) => Request) {
  const groups = new Map<string, Todo[]>();
  for (const todo of todos) {
    const key = JSON.stringify(reverse(todo));
    groups.set(key, [...(groups.get(key) ?? []), todo]);
  }
  const sends = [...groups].map(([key, group]) => {
    const request = { ...(JSON.parse(key) as Request), ids: idsOf(group) };
    const changes = Object.fromEntries(group.map(({ id, status }) => [id, { status }]));
    return optimistically(changes, () => changeTodos(request));
  });
  await Promise.all(sends).catch(showError);
}

async function report(result: BulkResult, message: string | false, onUndo?: () => unknown) {
  const { refused, missingIds } = result;
  if (refused.length > 0) await showRefused(refused);
  if (message) {
    showToast(message, { action: onUndo && { label: t('common.undo'), onPress: onUndo } });
  } else if (missingIds.length > 0) {
    showToast(t('todos.outcomes.missing', { count: missingIds.length }), { isError: true });
  }
}

export function setStatus(todos: Todo[], status: TodoStatus) {
  void selectionAsync();
  const isDone = status === 'done';
  return carryOut(todos, {
    request: { action: isDone ? 'finish' : 'reopen' },
    pending: () => ({ status }),
    reverse: () => ({ action: isDone ? 'reopen' : 'finish' }),
  });
}

export const toggleStatus = (todo: Todo) =>
  setStatus([todo], (pendingChangeOf(todo.id)?.status ?? todo.status) === 'done' ? 'open' : 'done');

export const moveTodos = (todos: Todo[], due: Day) =>
  carryOut(todos, {
    request: { action: 'move', due },
    pending: ({ dueAt }) => {
      const moved = dueAt && localDate(due, localTime(new Date(dueAt))).toISOString();
      return { due, dueAt: moved, overdueAt: moved };
    },
    reverse: (todo) => ({ action: 'move', due: dueDayHere(todo) }),
    to: formatRelativeDay(due),
  });

export async function assignTodos(todos: Todo[], chosen: PersonRef[] = []) {
  const assignee = await pickPerson({ title: t('todos.fields.assigneeId'), chosen });
  const moves = assignee && (await checkAssignment(todos, assignee));
  if (!assignee || !moves) return false;
  // Moved first, so that the new assignee is notified once, of the day that holds.
  for (const [day, moving] of moves) void moveTodos(moving, day);
  void carryOut(todos, {
    request: { action: 'assign', assigneeId: assignee.id },
    pending: () => ({ assignee, assigneeId: assignee.id }),
    reverse: ({ assigneeId }) => ({ action: 'assign', assigneeId }),
    to: assignee.name,
  });
  return true;
}

export const deleteTodos = (todos: Todo[]) =>
  carryOut(todos, {
    request: { action: 'delete' },
    pending: () => ({ deletedAt: new Date().toISOString() }),
    reverse: () => ({ action: 'restore' }),
  });

export const restoreTodos = (todos: Todo[]) =>
  carryOut(todos, { request: { action: 'restore' }, pending: () => ({}) });

/** For the fields that the assignee may set too. */
export const setOwnFields = ({ id }: Todo, fields: Partial<Pick<Todo, 'remindBeforeMin'>>) =>
  optimistically({ [id]: fields }, () => changeTodo(id, fields)).catch(showError);

export function detachFile({ id, attachmentIds }: Todo, fileId: string) {
  const without = (ids: string[]) => ids.filter((other) => other !== fileId);
  const pending = { [id]: { attachmentIds: without(attachmentIds) } };
  return optimistically(pending, () => changeTodoFiles(id, without)).catch(showError);
}

export async function moveAllOverdue() {
  const result = await moveOverdueToToday();
  const moved = { count: result.items.length, to: formatRelativeDay(currentDay()) };
  void report(result, moved.count > 0 && t('todos.outcomes.move', moved));
}
