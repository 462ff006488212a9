import { useNavigation } from '@react-navigation/native';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { useWaitingCount } from '../Approvals';
import { ClockInRow, useMayClockIn } from '../Attendance';
import { NextEventRow, useNextEvents } from '../Calendar';
import { DueNowRow, useDueNow, useDueNowCount } from '../Todos';

/** Few enough that the grid starts on the first screen. */
const TODOS_SHOWN = 4;
const EVENTS_SHOWN = 2;

/** What the tab's badge counts: to-dos that are due, and decisions that wait. */
export const useNeedsMeCount = () => useDueNowCount() + useWaitingCount();

/** What needs me now, from every service. */
export function Today() {
  const { navigate } = useNavigation();
  const mayClockIn = useMayClockIn();
  const waiting = useWaitingCount();
  const todos = useDueNow();
  const more = useDueNowCount() - TODOS_SHOWN;
  const events = useNextEvents();
  const isCalm = todos?.length === 0 && waiting === 0 && events.length === 0;
  return (
    <Section title={t('home.today.title', { day: formatDay(useToday()) })}>
      {mayClockIn && <ClockInRow />}
      {waiting > 0 && (
        <ListRow
          icon="document-text-outline"
          title={t('home.today.waiting', { count: waiting })}
          onPress={() => navigate('Approvals')}
        />
      )}
      {todos?.slice(0, TODOS_SHOWN).map((todo) => (
        <DueNowRow key={todo.id} todo={todo} />
      ))}
      {more > 0 && (
        <ListRow
          color="accent"
          title={t('home.today.more', { count: more })}
          onPress={() => navigate('Todos')}
        />
      )}
      {events.slice(0, EVENTS_SHOWN).map((event) => (
        <NextEventRow key={`${event.id} ${event.start}`} event={event} />
      ))}
      {isCalm && <ListRow icon="checkmark-done" color="muted" title={t('home.today.calm')} />}
    </Section>
  );
}
