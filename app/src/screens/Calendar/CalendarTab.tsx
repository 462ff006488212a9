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
import { DayHours, DayList, WeekList } from './AgendaViews';
import { useStyles } from './CalendarTab.styles';
import { DayGrid } from './DayGrid';
import { planEvent } from './EventFormSheet';
import { useAgenda } from './useAgenda';

const AGENDAS = { month: DayList, week: WeekList, day: DayHours };

export function CalendarTab() {
  const styles = useStyles();
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  const [picked, setPicked] = useState<Day>();
  const day = picked ?? today;
  // Every view reads the whole month, so that changing the view never waits.
  const range = monthRange(day);
  const { entriesOn, isComplete, error, retry } = useAgenda(range);
  const Agenda = AGENDAS[view];
  // A day that looks empty may only be one that has not loaded.
  const hasAgenda = isComplete || entriesOn(day).length > 0;

  async function add(time?: TimeOfDay) {
    const event = await planEvent(day, time);
    if (event) setPicked(daysOfEvent(event).from);
  }

  function choose(chosen: Day) {
    setPicked(chosen);
    if (view === 'week') setView('day');
  }

  return (
    <>
      <CreateButton label={t('calendar.new')} onPress={add} />
      <ScrollView>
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
          <DayGrid
            weeks={view === 'month' ? weeksIn(range) : [weekOf(day)]}
            chosen={day}
            entriesOn={entriesOn}
            onChoose={choose}
          />
        </View>
        <View style={styles.agenda}>
          {error && <ErrorState error={error} retry={retry} />}
          {hasAgenda && <Agenda day={day} entriesOn={entriesOn} onAdd={add} />}
          {!hasAgenda && !error && <Skeletons />}
        </View>
      </ScrollView>
    </>
  );
}
