import type { Day } from '@groupware/core/time';
import { refused } from '../../../platform/errors';
import { Draft } from '../draft';
import type { ReadContext, Reading } from '../draft';
import { componentOf, readBlocks, textOf } from './components';
import type { Block, Component } from './components';
import { dateReader, epochOf, Unreadable, whenAt } from './moments';
import type { DateReader, When } from './moments';
import { readTodo } from './readTodo';
import { passOverDays } from './repeat';

/** Sub-tasks that are nested deeper, or in a circle, become to-dos of their own. */
const MAX_DEPTH = 20;

/** A draft, with what ties it to the others in its file. */
interface Item {
  draft: Draft;
  uid?: string;
  parentUid?: string;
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
    return {
      draft,
      uid: textOf(component, 'uid') || undefined,
      parentUid: parentOf(component),
      start: datesOf(component, 'dtstart')[0] ?? datesOf(component, 'due')[0],
      recurrence: datesOf(component, 'recurrence-id')[0],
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
    const dayOf = (when: When): Day =>
      when.time && when.timeZone !== start.timeZone
        ? whenAt(epochOf(when), start.timeZone).day
        : when.day;
    const settled = [...removedDays, ...(listedApart.get(uid) ?? [])];
    passOverDays(draft, start.day, new Set(settled.map(dayOf)));
  }
}

/** Sub-tasks at any depth become steps of the to-do at their top, in the order of the file. */
function foldSubTasks(items: Item[]): Draft[] {
  const parents = items.filter(
    ({ uid, recurrence, draft }) => uid && !recurrence && !draft.refusal,
  );
  const byUid = new Map(parents.map((item) => [item.uid, item]));
  function topOf(item: Item) {
    let top = item;
    for (let depth = 0; depth < MAX_DEPTH; depth++) {
      const parent = byUid.get(top.parentUid);
      if (!parent) return top;
      top = parent;
    }
    return item;
  }

  return items.flatMap((item) => {
    const top = topOf(item);
    const { title, status, notes, due, dueTime, priority, labels, comments = [] } = item.draft.todo;
    if (top === item || item.draft.refusal || title === '') return item.draft;
    top.draft.addStep(title, status === 'done', [
      notes,
      due && `Due: ${[due, dueTime].join(' ')}`,
      priority && `Priority: ${priority}`,
      labels && `Labels: ${labels.join(', ')}`,
      ...comments,
    ]);
    return [];
  });
}
