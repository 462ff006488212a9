import type { DayRange } from '@groupware/core/calendar';
import { daysOfEvent, turnPath } from '@groupware/core/calendar';
import { dueDayHere } from '@groupware/core/todos';
import { useQueries, useQuery } from '@tanstack/react-query';
import { eventsQuery } from '../../api/calendar';
import { holidaysQuery } from '../../api/workdays';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';
import { useAwayDays } from '../Leave';
import { useDueTodos } from '../Todos';
import type { AgendaSource, EntriesOn } from './agenda';
import { describeSpan } from './eventText';

function useHolidays({ from, to }: DayRange): AgendaSource {
  const years = [...new Set([from, to].map((day) => Number(day.slice(0, 4))))];
  const queries = useQueries({ queries: years.map(holidaysQuery) });
  return {
    queries,
    entries: queries
      .flatMap(({ data = [] }) => data)
      .map(({ date, name }) => ({
        id: `holiday ${date}`,
        title: name,
        detail: t('calendar.holiday'),
        days: { from: date, to: date },
        startsAt: null,
        icon: 'flag-outline',
        tone: 'danger',
        isDayOff: true,
      })),
  };
}

function useEvents(range: DayRange): AgendaSource {
  const query = useQuery(eventsQuery(range));
  return {
    queries: [query],
    entries: (query.data ?? []).map((event) => ({
      id: turnPath(event),
      title: event.title,
      detail: [describeSpan(event), event.place].filter(Boolean).join(' · '),
      days: daysOfEvent(event),
      startsAt: event.allDay ? null : event.start,
      endsAt: event.allDay ? undefined : event.end,
      icon: event.workspaceWide ? 'business-outline' : 'calendar-outline',
      tone: event.workspaceWide ? 'info' : 'accent',
      link: turnPath(event),
    })),
  };
}

function useTodos({ from, to }: DayRange): AgendaSource {
  const { todos, query } = useDueTodos(from, to);
  return {
    queries: [query],
    entries: todos.map(({ id, title, due, dueAt }) => {
      const day = dueDayHere({ due, dueAt }) ?? from;
      return {
        id,
        title,
        detail: [t('todos.one'), dueAt && formatTime(dueAt)].filter(Boolean).join(' · '),
        days: { from: day, to: day },
        startsAt: dueAt,
        icon: 'clipboard-outline',
        tone: 'success',
        link: `/todos/${id}`,
      };
    }),
  };
}

/** The calendar does not wait for it. */
const useAway = (range: DayRange): AgendaSource => ({ queries: [], entries: useAwayDays(range) });

/** Everything on some days. The marks and all three views draw whatever `sources` lists. */
export function useAgenda(range: DayRange) {
  const sources = [useHolidays(range), useEvents(range), useTodos(range), useAway(range)];
  const startOf = (startsAt: string | null) => (startsAt ? Date.parse(startsAt) : 0);
  const entries = sources
    .flatMap((source) => source.entries)
    .sort((a, b) => startOf(a.startsAt) - startOf(b.startsAt));
  const entriesOn: EntriesOn = (day) =>
    entries.filter(({ days }) => days.from <= day && day <= days.to);

  const missing = sources.flatMap(({ queries }) => queries).filter(({ data }) => !data);
  return {
    entriesOn,
    isComplete: missing.length === 0,
    error: missing.find(({ error }) => error)?.error,
    retry: () => Promise.all(missing.map(({ refetch }) => refetch())),
  };
}
