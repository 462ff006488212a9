import type { Day } from '@groupware/core/time';
import { refused } from '../../../platform/errors';
import { Draft } from '../draft';
import type { ReadContext, Reading } from '../draft';
import { moveRuleToDueDay } from '../startRule';
import { foldSubTasks } from '../subTasks';
import type { Linked } from '../subTasks';
import { componentOf, readBlocks, textOf } from './components';
import type { Block, Component } from './components';
import { dateReader, epochOf, Unreadable, whenAt } from './moments';
import type { DateReader, When } from './moments';
import { readPriority, readTodo } from './readTodo';
import { passOverDays } from './repeat';

interface Item extends Linked {
  uid?: string;
  start?: When;
  /** Set where it stands for one day of a repeat with the same `uid`. */
  recurrence?: When;
  removedDays?: When[];
}

export function readCalendar(text: string, context: ReadContext): Reading {
  const blocks = readBlocks(text);
  const datesOf = dateReader(blocks, context.timeZone);
  const items = blocks.flatMap((block) => (block.name === 'VTODO' ? readItem(block, datesOf) : []));
  if (items.length === 0) {
    throw refused('no_todos', 'This calendar holds no to-dos (VTODO). Events are not imported.');
  }
  settleRepeats(items);
  return { drafts: foldSubTasks(items), ignoredColumns: [] };
}

function readItem(block: Block, datesOf: DateReader): Item {
  const { line } = block;
  const component = componentOf(block);
  if (!component) return { draft: new Draft(line, '').refuse('It is damaged, or cut short.') };
  const draft = new Draft(line, textOf(component, 'summary'), textOf(component, 'description'));
  try {
    readTodo(draft, component, datesOf);
    readPriority(draft, block);
    const uid = textOf(component, 'uid') || undefined;
    const [recurrence] = datesOf(component, 'recurrence-id');
    return {
      draft,
      uid,
      id: recurrence ? undefined : uid,
      parentId: parentOf(component),
      start: datesOf(component, 'dtstart')[0] ?? datesOf(component, 'due')[0],
      recurrence,
      removedDays: datesOf(component, 'exdate'),
    };
  } catch (error) {
    // The library reads a value only when asked for it, and throws a plain error at a bad one.
    const reason = error instanceof Unreadable ? error.message : 'One of its values is damaged.';
    return { draft: draft.refuse(reason) };
  }
}

const parentOf = (component: Component) =>
  component
    .getAllProperties('related-to')
    .find((relation) => /^parent$/i.test(relation.getFirstParameter('reltype') ?? 'parent'))
    ?.getFirstValue()
    ?.toString();

const dayIn = (timeZone: string, when: When): Day =>
  when.time && when.timeZone !== timeZone ? whenAt(epochOf(when), timeZone).day : when.day;

function settleRepeats(items: Item[]) {
  const listedApart = new Map<string | undefined, When[]>();
  for (const { uid, recurrence, draft } of items) {
    if (!uid || !recurrence) continue;
    draft.todo.repeat = undefined;
    const days = listedApart.get(uid) ?? [];
    listedApart.set(uid, days);
    days.push(recurrence);
  }
  for (const { draft, uid, start, removedDays = [] } of items) {
    if (!draft.todo.repeat || !start) continue;
    const dayOf = (when: When) => dayIn(start.timeZone, when);
    const settled = [...removedDays, ...(listedApart.get(uid) ?? [])];
    const { due, timeZone = start.timeZone } = draft.todo;
    passOverDays(draft, start.day, new Set(settled.map(dayOf)));
    if (due) moveRuleToDueDay(draft, dayIn(timeZone, start), due);
  }
}
