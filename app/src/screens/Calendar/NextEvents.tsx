import type { CalendarEvent } from '@groupware/core/calendar';
import { daysOfEvent } from '@groupware/core/calendar';
import { addDays, MINUTE } from '@groupware/core/time';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { eventsQuery } from '../../api/calendar';
import { ListRow } from '../../components/ListRow';
import { useMinute, useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { describeSpan } from './eventText';

/** Today's and tomorrow's events that have not ended. */
export function useNextEvents() {
  const today = useToday();
  const now = useMinute() * MINUTE;
  const { data = [] } = useQuery(eventsQuery({ from: today, to: addDays(today, 1) }));
  return data.filter(({ allDay, end }) => allDay || Date.parse(end) > now);
}

export function NextEventRow({ event }: { event: CalendarEvent }) {
  const { navigate } = useNavigation();
  const isTomorrow = daysOfEvent(event).from > useToday();
  const details = [isTomorrow && t('common.tomorrow'), describeSpan(event), event.place];
  return (
    <ListRow
      icon="calendar-outline"
      title={event.title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigate('Event', { id: event.id, occurrence: event.occurrence ?? undefined })}
    />
  );
}
