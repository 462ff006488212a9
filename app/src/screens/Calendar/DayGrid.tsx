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
import type { EntriesOn } from './agenda';
import { useStyles } from './DayGrid.styles';

const MAX_MARKS = 3;
/** Past this, two digits no longer fit in a seventh of a small phone. */
const MAX_TEXT_SCALE = 1.5;

const weekday = dayFormat({ weekday: 'short' });
const spokenDay = dayFormat({ weekday: 'long', day: 'numeric', month: 'long' });

interface Props {
  chosen: Day;
  entriesOn: EntriesOn;
  onChoose: (day: Day) => void;
}

/** A month, or one week of it, with a mark for each thing on a day. */
export function DayGrid({ weeks, ...shared }: Props & { weeks: Day[][] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <Row gap={undefined} aria-hidden>
        {weekOf(shared.chosen).map((day) => (
          <Weekday key={day} day={day} />
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={undefined}>
          {week.map((day) => (
            <DayCell key={day} day={day} {...shared} />
          ))}
        </Row>
      ))}
    </View>
  );
}

/** One day of that grid, to stand over its column of hours. */
export const DayHeading = (props: Props & { day: Day }) => (
  <>
    <Row aria-hidden>
      <Weekday day={props.day} />
    </Row>
    <Row>
      <DayCell {...props} />
    </Row>
  </>
);

const Weekday = ({ day }: { day: Day }) => (
  <Text variant="caption" color="muted" centered grow maxFontSizeMultiplier={MAX_TEXT_SCALE}>
    {weekday(day)}
  </Text>
);

function DayCell({ day, chosen, entriesOn, onChoose }: Props & { day: Day }) {
  const styles = useStyles();
  const entries = entriesOn(day);
  const isToday = day === useToday();
  const isChosen = day === chosen;
  const inMonth = day.slice(0, 7) === chosen.slice(0, 7);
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
      onPress={() => onChoose(day)}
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
