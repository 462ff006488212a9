import type { CalendarView } from '@groupware/core/calendar';
import {
  CALENDAR_VIEWS,
  daysOfEvent,
  monthRange,
  turnPage,
  weekOf,
  weeksIn,
} from '@groupware/core/calendar';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ChoiceChip } from '../../components/Chips';
import { Button, CreateButton, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorState, Skeletons } from '../../components/States';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { useStyles } from './CalendarTab.styles';
import { DayGrid, DayHeading } from './DayGrid';
import { DayList } from './DayList';
import { planEvent } from './EventFormSheet';
import { TimeGrid } from './TimeGrid';
import { useAgenda } from './useAgenda';

export function CalendarTab() {
  const styles = useStyles();
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  const [picked, setPicked] = useState<Day>();
  const day = picked ?? today;
  // Every view reads the whole month, so that changing the view never waits.
  const range = monthRange(day);
  const { entriesOn, isComplete, error, retry } = useAgenda(range);
  const entries = entriesOn(day);

  async function add(on = day, time?: TimeOfDay) {
    const event = await planEvent(on, time);
    if (event) setPicked(daysOfEvent(event).from);
  }

  function choose(chosen: Day) {
    setPicked(chosen);
    if (view === 'week') setView('day');
  }

  const days = { chosen: day, entriesOn, onChoose: choose };
  const failure = error && <ErrorState error={error} retry={retry} />;
  const top = (
    <View style={styles.top}>
      <Row gap="xxs" style={styles.bar}>
        <Text role="heading" aria-live="polite" variant="title" grow>
          {formatMonth(day.slice(0, 7))}
        </Text>
        <IconButton
          repeatable
          icon="chevron-back"
          label={t(`calendar.previous.${view}`)}
          onPress={() => setPicked(turnPage(view, day, -1))}
        />
        <IconButton
          repeatable
          icon="chevron-forward"
          label={t(`calendar.next.${view}`)}
          onPress={() => setPicked(turnPage(view, day, 1))}
        />
      </Row>
      <Row wrap justify="space-between" gap="xxs" style={styles.views}>
        <Row gap="xs">
          {CALENDAR_VIEWS.map((name) => (
            <ChoiceChip
              key={name}
              label={t(`calendar.views.${name}`)}
              chosen={name === view}
              onPress={() => setView(name)}
            />
          ))}
        </Row>
        <Button kind="plain" label={t('common.today')} onPress={() => setPicked(undefined)} />
      </Row>
      {view !== 'week' && (
        <DayGrid weeks={view === 'month' ? weeksIn(range) : [weekOf(day)]} {...days} />
      )}
    </View>
  );

  // A day that looks empty may only be one that has not loaded.
  const hasAgenda = isComplete || entries.length > 0;
  return (
    <>
      <CreateButton label={t('calendar.new')} onPress={() => add()} />
      {/* One scroller in every view, so that the switch between views keeps the focus. */}
      <ScrollView contentContainerStyle={styles.page}>
        {top}
        {view === 'month' ? (
          <View style={styles.agenda}>
            {failure}
            {hasAgenda && <DayList day={day} entries={entries} onAdd={() => add()} />}
            {!hasAgenda && !error && <Skeletons />}
          </View>
        ) : (
          <View style={styles.hours}>
            {failure}
            <TimeGrid
              key={view}
              days={view === 'week' ? weekOf(day) : [day]}
              chosen={day}
              entriesOn={entriesOn}
              onAdd={isComplete ? add : undefined}
              heading={view === 'week' ? (each) => <DayHeading day={each} {...days} /> : undefined}
            />
          </View>
        )}
      </ScrollView>
    </>
  );
}
