import type { Todo } from '@groupware/core/todos';
import type { ComponentProps } from 'react';
import { Chip } from '../../../components/Chips';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { formatInstant } from '../../../i18n/format';
import { useDueState } from '../useDueState';
import { describeOtherDay, PRIORITY_TONES, priorityName } from '../wording';

const MAX_LABELS = 3;

type ChipProps = ComponentProps<typeof Chip>;

/** What a card says under its title, most pressing first. */
export function TodoChips({ todo }: { todo: Todo }) {
  const { priority, labels, extension, originalDue, attachmentIds, commentCount, doneAt } = todo;
  const due = useDueState(todo);
  const dueIcon = due.overdue ? 'alert-circle-outline' : 'calendar-outline';
  const candidates: (ChipProps | false | null | '')[] = [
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
    !todo.can.edit && { label: t('todos.card.from', { name: todo.creator.name }) },
    ...labels.slice(0, MAX_LABELS).map((label) => ({ label: `#${label}` })),
    labels.length > MAX_LABELS && { label: `+${labels.length - MAX_LABELS}` },
    attachmentIds.length > 0 && { label: String(attachmentIds.length), icon: 'attach' },
    commentCount > 0 && { label: String(commentCount), icon: 'chatbubble-outline' },
  ];
  const chips = candidates.flatMap((chip) => chip || []);
  if (chips.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {chips.map((chip, index) => (
        <Chip key={index} {...chip} />
      ))}
    </Row>
  );
}
