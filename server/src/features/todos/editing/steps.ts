import type { EntryContent, Step, StepChanges } from '@groupware/core/todos';
import { TODO_LIMITS } from '@groupware/core/todos';
import { invalidField, notFound } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Acting, Work } from '../../../platform/work';
import type { StoredTodo } from '../storage/record';
import { todoForUpdate } from '../storage/stored';
import { commitOne } from './commit';

const STEPS_EDITED: EntryContent = { kind: 'changed', changes: [{ field: 'steps' }] };

const saveSteps = (
  work: Acting<Work>,
  before: StoredTodo,
  steps: Step[],
  entry: EntryContent = STEPS_EDITED,
) => commitOne(work, { before, after: { ...before, steps }, entries: [entry] });

async function stepForUpdate(work: Acting<Work>, todoId: string, stepId: string) {
  const todo = await todoForUpdate(work, todoId);
  const step = todo.steps.find(({ id }) => id === stepId);
  if (!step) throw notFound('step');
  return { todo, step, others: todo.steps.filter((other) => other !== step) };
}

export async function addStep(work: Acting<Work>, todoId: string, title: string) {
  const todo = await todoForUpdate(work, todoId);
  if (todo.steps.length >= TODO_LIMITS.steps) {
    throw invalidField('title', `A to-do can have at most ${TODO_LIMITS.steps} steps.`);
  }
  return saveSteps(work, todo, [...todo.steps, { id: newId(), title: title.trim(), done: false }]);
}

export async function changeStep(
  work: Acting<Work>,
  todoId: string,
  stepId: string,
  changes: StepChanges,
) {
  const { todo, step, others } = await stepForUpdate(work, todoId, stepId);
  const place = todo.steps.indexOf(step);
  const { done = step.done, position = place } = changes;
  const title = changes.title?.trim() ?? step.title;
  const steps = others.toSpliced(position, 0, { ...step, title, done });
  if (done !== step.done) return saveSteps(work, todo, steps, { kind: 'step', title, done });
  return title === step.title && position === place ? todo : saveSteps(work, todo, steps);
}

export async function removeStep(work: Acting<Work>, todoId: string, stepId: string) {
  const { todo, others } = await stepForUpdate(work, todoId, stepId);
  return saveSteps(work, todo, others);
}
