import type { Day, TimeOfDay } from '@groupware/core/time';
import { MINUTE, twoDigits } from '@groupware/core/time';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMinute, useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { TOUCH_TARGET } from '../../styles/tokens';
import type { EntriesOn } from './agenda';
import { hoursOf, minuteOn, planOf } from './dayPlan';
import type { DayPlan } from './dayPlan';
import { AllDayEntry, TimedEntry } from './GridEntries';
import { columnOf, GUTTER, heightOf, useStyles } from './TimeGrid.styles';

const timeAt = (hour: number) => `${twoDigits(hour)}:00`;

interface Props {
  days: Day[];
  /** Kept in sight where the days do not all fit. */
  chosen: Day;
  entriesOn: EntriesOn;
  /** Absent while it is not known which hours are free. */
  onAdd?: (day: Day, time: TimeOfDay) => unknown;
  heading?: (day: Day) => ReactNode;
}

/** Days side by side, each entry as tall as it is long. A tap on a free hour plans an event there. */
export function TimeGrid({ days, chosen, entriesOn, onAdd, heading }: Props) {
  const styles = useStyles();
  const sideways = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const plans = days.map((day) => planOf(day, entriesOn(day)));
  const hours = hoursOf(plans);
  const lanes = plans.reduce((total, plan) => total + plan.lanes, 0);

  const bringIntoSight = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    sideways.current?.scrollTo({
      x: Math.max(0, layout.x + layout.width - width),
      animated: false,
    });
  const columns = (content: (plan: DayPlan) => ReactNode, label?: ReactNode) => (
    <Row gap={undefined} align="stretch">
      <View style={styles.gutter}>{label}</View>
      {plans.map((plan) => (
        <View
          key={plan.day}
          style={columnOf(plan.lanes)}
          onLayout={heading && plan.day === chosen ? bringIntoSight : undefined}
        >
          {content(plan)}
        </View>
      ))}
    </Row>
  );

  return (
    <ScrollView horizontal ref={sideways} contentContainerStyle={styles.sideways}>
      <Column style={{ flexGrow: 1, width: GUTTER + lanes * TOUCH_TARGET }}>
        {heading && <View style={styles.head}>{columns(({ day }) => heading(day))}</View>}
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.body}>
          {columns(({ day, allDay }) =>
            allDay.map((entry) => <AllDayEntry key={entry.id} day={day} entry={entry} />),
          )}
          {columns(
            (plan) => (
              <DayColumn plan={plan} hours={hours} onAdd={onAdd} isAlone={days.length === 1} />
            ),
            hours.map((hour) => (
              <View key={hour} style={styles.hour}>
                <Text variant="caption" color="muted" style={styles.hourLabel}>
                  {formatTimeOfDay(timeAt(hour))}
                </Text>
              </View>
            )),
          )}
        </ScrollView>
      </Column>
    </ScrollView>
  );
}

interface ColumnProps extends Pick<Props, 'onAdd'> {
  plan: DayPlan;
  hours: number[];
  isAlone: boolean;
}

function DayColumn({ plan: { day, blocks, isFreeAt }, hours, onAdd, isAlone }: ColumnProps) {
  const styles = useStyles();
  const opens = (hours[0] ?? 0) * 60;
  const now = minuteOn(day, useMinute() * MINUTE);
  const showsNow = useToday() === day && hours.includes(Math.floor(now / 60));
  return (
    <>
      {hours.map((hour) => {
        const when = { day: formatDay(day), time: formatTimeOfDay(timeAt(hour)) };
        return onAdd && isFreeAt(hour) ? (
          <Touchable
            key={hour}
            aria-label={t(isAlone ? 'calendar.addAt' : 'calendar.addOn', when)}
            onPress={() => onAdd(day, timeAt(hour))}
            style={[styles.hour, styles.slot]}
          />
        ) : (
          <View key={hour} style={[styles.hour, styles.slot]} />
        );
      })}
      {blocks.map((block) => (
        <TimedEntry key={block.entry.id} day={day} block={block} opens={opens} detailed={isAlone} />
      ))}
      {showsNow && <View style={[styles.now, { top: heightOf(now - opens) }]} />}
    </>
  );
}
