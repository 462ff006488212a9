import type { Todo } from '@groupware/core/todos';
import type { ComponentProps } from 'react';
import type { Chip } from '../../../components/Chips';
import { t } from '../../../i18n';
import { formatInstant } from '../../../i18n/format';
import { useDueState } from '../useDueState';
import { describeOtherDay, isGivenToMe, PRIORITY_TONES, priorityName } from '../wording';

const MAX_LABELS = 3;

export type Mark = ComponentProps<typeof Chip>;
type Candidate = Mark | false | null | '';

/** Where a to-do comes from, for a card outside its list. */
export const originMarks = (todo: Todo): Candidate[] => [
  todo.list && {
    label: todo.list.name,
    icon: todo.list.archived ? 'archive-outline' : 'list-outline',
    tone: 'accent',
  },
  todo.assigneeId === null && { label: t('todos.unassigned') },
  !todo.list && isGivenToMe(todo) && { label: t('todos.card.from', { name: todo.creator.name }) },
];

/** What a card says under its title, most pressing first. `own` are those of its kind of card. */
export function useMarks(todo: Todo, own: Candidate[]): Mark[] {
  const { priority, labels, extension, originalDue, attachmentIds, commentCount, doneAt } = todo;
  const due = useDueState(todo);
  const dueIcon = due.overdue ? 'alert-circle-outline' : 'calendar-outline';
  const candidates: Candidate[] = [
    doneAt
      ? { label: formatInstant(doneAt), icon: 'checkmark-done', tone: 'success' }
      : due.text && { label: due.text, tone: due.tone, icon: todo.repeat ? 'repeat' : dueIcon },
    todo.blocked && { label: t('todos.card.blocked'), icon: 'hand-left-outline', tone: 'danger' },
    extension && {
      label: t('todos.card.asked', { day: describeOtherDay(todo, extension.due) }),
      icon: 'hourglass-outline',
      tone: 'accent',
    },
    priority && { label: priorityName(priority), icon: 'flag', tone: PRIORITY_TONES[priority] },
    originalDue && { label: t('todos.card.was', { day: describeOtherDay(todo, originalDue) }) },
    ...own,
    ...labels.slice(0, MAX_LABELS).map((label) => ({ label: `#${label}` })),
    labels.length > MAX_LABELS && { label: `+${labels.length - MAX_LABELS}` },
    attachmentIds.length > 0 && { label: String(attachmentIds.length), icon: 'attach' },
    commentCount > 0 && { label: String(commentCount), icon: 'chatbubble-outline' },
  ];
  return candidates.flatMap((mark) => mark || []);
}
