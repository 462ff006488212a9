import type { PersonRef } from '@groupware/core/people';
import type { Chip, ChipKind } from '@groupware/core/todos/quickAdd';
import { ScrollView } from 'react-native';
import { ChoiceChip } from '../../../components/Chips';
import type { IconName } from '../../../components/Icon';
import { formatRelativeDay, formatTimeOfDay } from '../../../i18n/format';
import { describeRepeat } from '../repeatWording';
import { useStyles } from '../todos.styles';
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

/**
 * What quick add has read in the line, in one row so that the keyboard leaves room for the list.
 * Tapping one off returns its words to the title.
 */
export const UnderstoodChips = ({ chips, people, onRefuse }: Props) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useStyles().chips}
  >
    {chips.map((chip) => (
      <ChoiceChip
        key={chip.key}
        chosen
        icon={ICONS[chip.kind]}
        label={meaningOf(chip, people)}
        onPress={() => onRefuse(chip.key)}
      />
    ))}
  </ScrollView>
);
