import type { PersonRef } from '@groupware/core/people';
import type { Chip, ChipKind } from '@groupware/core/todos/quickAdd';
import { ChoiceChip } from '../../../components/Badges';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { formatRelativeDay, formatTimeOfDay } from '../../../i18n/format';
import { describeRepeat } from '../repeatWording';
import { priorityName } from '../wording';

const ICONS: Record<ChipKind, IconName> = {
  due: 'calendar-outline',
  time: 'time-outline',
  assignee: 'person-outline',
  label: 'pricetag-outline',
  priority: 'flag-outline',
  repeat: 'repeat',
};

function meaningOf({ fields, words }: Chip, people: PersonRef[]) {
  const { due, dueTime, assigneeId, labels, priority, repeat } = fields;
  const parts = [
    repeat && describeRepeat(repeat),
    due && formatRelativeDay(due),
    dueTime && formatTimeOfDay(dueTime),
    people.find(({ id }) => id === assigneeId)?.name,
    labels?.join(', '),
    priority && priorityName(priority),
  ];
  return parts.filter(Boolean).join(', ') || words;
}

interface Props {
  chips: Chip[];
  people: PersonRef[];
  onRefuse: (key: string) => void;
}

/** What quick add has read in the line. Tapping one off returns its words to the title. */
export const UnderstoodChips = ({ chips, people, onRefuse }: Props) => (
  <Row wrap gap="xs" style={{ rowGap: 0 }}>
    {chips.map((chip) => (
      <ChoiceChip
        key={chip.key}
        chosen
        icon={ICONS[chip.kind]}
        label={meaningOf(chip, people)}
        onPress={() => onRefuse(chip.key)}
      />
    ))}
  </Row>
);
