import type { Day } from '@groupware/core/time';
import { localDate, localTime } from '@groupware/core/time';
import type { BulkChange, BulkResult, Todo, TodoStatus } from '@groupware/core/todos';
import { BULK_NEEDS } from '@groupware/core/todos';
import { selectionAsync } from 'expo-haptics';
import { optimistically, pendingChangeOf } from '../../api/todoCache';
import {
  changeTodo,
  changeTodoFiles,
  changeTodos,
  moveOverdueToToday,
  undoChange,
} from '../../api/todos';
import { showError, showToast } from '../../stores/toast';
import { t } from '../../i18n';
import { currentDay, formatRelativeDay } from '../../i18n/format';
import { pickAssignee } from './pickAssignee';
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
  /** The action that takes it back, where the answer brings no token for that. */
  reverse?: Request['action'];
  /** Where they go, for the toast. */
  to?: string;
  /** What the toast says, if not the action's own outcome. */
  outcome?: 'unassign';
}

const idsOf = (todos: Todo[]) => todos.map(({ id }) => id);

async function carryOut(todos: Todo[], { request, pending, reverse, to = '', outcome }: Plan) {
  const isTick = request.action === 'finish' || request.action === 'reopen';
  const allowed = todos.filter(({ can }) => can[BULK_NEEDS[request.action]]);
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
      : t(`todos.outcomes.${outcome ?? request.action}`, { count: changed.length, to });
    await report(
      result,
      changed.length > 0 && message,
      reverse && (() => takeBack(changed, reverse)),
      request.action === 'assign' ? to : undefined,
    );
  } catch (error) {
    showError(error);
  }
}

function takeBack(todos: Todo[], action: Request['action']) {
  const changes = Object.fromEntries(todos.map(({ id, status }) => [id, { status }]));
  return optimistically(changes, () => changeTodos({ action, ids: idsOf(todos) }));
}

async function report(
  result: BulkResult,
  message: string | false,
  reverse?: () => Promise<unknown>,
  assigneeName?: string,
) {
  const { refused, missingIds, undo: token } = result;
  const undo = token ? () => undoChange(token) : reverse;
  if (refused.length > 0) await showRefused(refused, assigneeName);
  if (message) {
    showToast(message, {
      action: undo && { label: t('common.undo'), onPress: () => undo().catch(showError) },
    });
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
    reverse: isDone ? 'reopen' : 'finish',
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
    to: formatRelativeDay(due),
  });

/** The list that all of these are in, if there is one. */
export const commonListOf = ([first, ...others]: Todo[]) =>
  first && others.every(({ listId }) => listId === first.listId) ? first.listId : null;

export async function assignTodos(todos: Todo[]) {
  const current = todos.length === 1 ? todos[0]?.assignee : undefined;
  const assignee = await pickAssignee(commonListOf(todos), current);
  if (assignee === undefined) return false;
  const moves = assignee ? await checkAssignment(todos, assignee) : [];
  if (!moves) return false;
  const assigneeId = assignee?.id ?? null;
  void carryOut(todos, {
    request: { action: 'assign', assigneeId, moves },
    pending: () => ({ assignee, assigneeId }),
    ...(assignee ? { to: assignee.name } : { outcome: 'unassign' }),
  });
  return true;
}

export const deleteTodos = (todos: Todo[]) =>
  carryOut(todos, {
    request: { action: 'delete' },
    pending: () => ({ deletedAt: new Date().toISOString() }),
    reverse: 'restore',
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
