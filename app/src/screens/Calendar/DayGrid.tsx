import { weekOf } from '@groupware/core/calendar';
import type { Day } from '@groupware/core/time';
import { View } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { dayFormat } from '../../i18n/format';
import { usePalette } from '../../styles/theme';
import type { AgendaEntry, EntriesOn } from './agenda';
import { useStyles } from './DayGrid.styles';

const MAX_MARKS = 3;
/** Past this, two digits no longer fit in a seventh of a small phone. */
const MAX_TEXT_SCALE = 1.5;

const weekday = dayFormat({ weekday: 'short' });
const spokenDay = dayFormat({ weekday: 'long', day: 'numeric', month: 'long' });

interface Props {
  weeks: Day[][];
  chosen: Day;
  entriesOn: EntriesOn;
  onChoose: (day: Day) => void;
}

/** A month, or one week of it, with a mark for each thing on a day. */
export function DayGrid({ weeks, chosen, entriesOn, onChoose }: Props) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.grid}>
      <Row gap={undefined} aria-hidden>
        {weekOf(chosen).map((day) => (
          <Text
            key={day}
            variant="caption"
            color="muted"
            centered
            grow
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {weekday(day)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={undefined}>
          {week.map((day) => (
            <DayCell
              key={day}
              day={day}
              entries={entriesOn(day)}
              isToday={day === today}
              isChosen={day === chosen}
              inMonth={day.slice(0, 7) === chosen.slice(0, 7)}
              onPress={() => onChoose(day)}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

interface CellProps {
  day: Day;
  entries: AgendaEntry[];
  isToday: boolean;
  isChosen: boolean;
  inMonth: boolean;
  onPress: () => void;
}

function DayCell({ day, entries, isToday, isChosen, inMonth, onPress }: CellProps) {
  const styles = useStyles();
  const colors = usePalette();
  const dayOff = entries.find((entry) => entry.isDayOff);
  const count = entries.filter((entry) => !entry.isDayOff).length;
  const label = [
    spokenDay(day),
    isToday && t('common.today'),
    dayOff?.title,
    count > 0 && t('calendar.entries', { count }),
  ];
  const color = dayOff ? 'danger' : inMonth ? 'text' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.disc, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          variant={inMonth ? 'label' : 'small'}
          color={isChosen ? 'onPrimary' : color}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      <Row gap="xxs" style={styles.marks}>
        {entries.slice(0, MAX_MARKS).map(({ id, tone }) => (
          <View key={id} style={[styles.mark, { backgroundColor: colors[tone] }]} />
        ))}
      </Row>
    </Touchable>
  );
}
