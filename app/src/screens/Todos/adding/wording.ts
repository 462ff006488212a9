import type { Chip, Doubt, QuickAddContext } from '@groupware/core/todos/quickAdd';
import { t } from '../../../i18n';
import { formatDay, formatRelativeDay, formatTimeOfDay } from '../../../i18n/format';
import { describeRepeat } from '../../../components/repeats/wording';
import { priorityName } from '../wording';

/** What a chip makes of its words: "Monthly on the 1st, from Mon 1 Feb". */
export function describeChip({ fields, isOffer }: Chip, { people, lists }: QuickAddContext) {
  const { due, dueTime, assigneeId, listId, labels, priority, repeat } = fields;
  const name = people?.find(({ id }) => id === assigneeId)?.name;
  const parts = [
    repeat && describeRepeat(repeat),
    due && (repeat ? t('todos.quickAdd.from', { day: formatDay(due) }) : formatRelativeDay(due)),
    dueTime && formatTimeOfDay(dueTime),
    name && (isOffer ? t('todos.quickAdd.assignTo', { name }) : name),
    lists?.find(({ id }) => id === listId)?.name,
    labels?.join(', '),
    priority && priorityName(priority),
  ];
  return parts.filter(Boolean).join(', ');
}

export const describeDoubts = (doubts: Doubt[]) =>
  [
    ...new Set(
      doubts.map(({ kind, name, candidates: { length } }) =>
        t(`todos.quickAdd.doubts.${kind}.${length > 0 ? 'several' : 'none'}`, { name, length }),
      ),
    ),
  ].join(' ');
