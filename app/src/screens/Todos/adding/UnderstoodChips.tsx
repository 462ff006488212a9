import type { Chip, ChipKind, QuickAddContext } from '@groupware/core/todos/quickAdd';
import { ScrollView } from 'react-native';
import { ChoiceChip } from '../../../components/Chips';
import type { IconName } from '../../../components/Icon';
import { useStyles } from '../todos.styles';
import { describeChip } from './wording';

const ICONS: Record<ChipKind, IconName> = {
  due: 'calendar-outline',
  time: 'time-outline',
  assignee: 'person-outline',
  list: 'list-outline',
  label: 'pricetag-outline',
  priority: 'flag-outline',
  repeat: 'repeat',
};

/** An offer waits for a tap, so it must not be scrolled out of sight. */
const offersFirst = (chips: Chip[]) => [
  ...chips.filter(({ isOffer }) => isOffer !== undefined),
  ...chips.filter(({ isOffer }) => isOffer === undefined),
];

interface Props {
  chips: Chip[];
  context: QuickAddContext;
  onTap: (chip: Chip) => void;
}

/**
 * What quick add has read in the line, in one row so that the keyboard leaves room for the list.
 * Tapping one off returns its words to the title.
 */
export const UnderstoodChips = ({ chips, context, onTap }: Props) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useStyles().chips}
  >
    {offersFirst(chips).map((chip) => (
      <ChoiceChip
        key={chip.keys.join()}
        chosen={!chip.isOffer}
        icon={chip.isOffer ? 'person-add-outline' : ICONS[chip.kind]}
        label={describeChip(chip, context)}
        onPress={() => onTap(chip)}
      />
    ))}
  </ScrollView>
);
