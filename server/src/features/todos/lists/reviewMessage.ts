import { excerpt } from '@groupware/core/text';
import type { ListReview, ReviewPart, Todo, Workload } from '@groupware/core/todos';
import { REVIEW } from '@groupware/core/todos';
import { describeDay, describeDays } from '../../../platform/dayWording';
import type { Acting, Work } from '../../../platform/work';
import { postText, roomForUpdate } from '../../chat';
import { requireListAllowed } from '../policy';
import { reviewOf } from './review';
import { findList } from './stored';

/** Together they keep the message within what a room takes. */
const MAX_LINES = 5;
const MAX_QUOTED = 50;

/** Nothing, for a part that is empty. */
function paragraph<Item>(
  heading: string,
  { count, items }: ReviewPart<Item>,
  describe: (item: Item) => string,
) {
  if (count === 0) return [];
  const lines = items.slice(0, MAX_LINES).map((item) => `• ${describe(item)}`);
  const rest = count > lines.length ? [`and ${count - lines.length} more`] : [];
  return [[`${heading} (${count})`, ...lines, ...rest].join('\n')];
}

const short = (text: string | null) => excerpt(text ?? '', MAX_QUOTED);

const whose = ({ title, assignee }: Todo) =>
  `${short(assignee?.name ?? 'Unassigned')}: ${short(title)}`;

const describeLoad = ({ name, open, overdue }: Workload) =>
  `${name}: ${open} open${overdue > 0 ? `, ${overdue} late` : ''}`;

function reviewText(name: string, { counts, done, late, blocked, away, loads }: ListReview) {
  const busy = loads.filter(({ open }) => open > 0);
  const unassigned = counts.unassigned > 0 ? `, ${counts.unassigned} unassigned` : '';
  return [
    `Review of ${name}: ${counts.done} of ${counts.done + counts.open} done${unassigned}`,
    ...paragraph(`Done in the last ${REVIEW.daysBack} days`, done, whose),
    ...paragraph('Late', late, (todo) => `${whose(todo)} (due ${describeDay(todo.due ?? '')})`),
    ...paragraph('Blocked', blocked, (todo) => `${whose(todo)} (${short(todo.blockedBy)})`),
    ...paragraph(
      'Due while away',
      away,
      ({ todo, start, end }) => `${whose(todo)} (away ${describeDays(start, end)})`,
    ),
    ...paragraph('Load', { count: busy.length, items: busy }, describeLoad),
  ].join('\n\n');
}

/** Posts the review to the list's room, as the caller's message. */
export async function postReview(work: Acting<Work>, listId: string) {
  const list = await findList(work, listId);
  requireListAllowed(work.actor, list, 'postReview');
  const room = await roomForUpdate(work, list.roomId ?? '');
  const text = reviewText(list.name, await reviewOf(work, list));
  return { roomId: room.id, messageId: (await postText(work, room, text)).id };
}
