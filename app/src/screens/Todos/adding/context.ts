/** What quick add must know to read a line: colleagues, lists, labels and the working calendar. */
import { yearOf } from '@groupware/core/months';
import { localDay, localTime, weekdayOf } from '@groupware/core/time';
import type { Named, Place, QuickAddContext } from '@groupware/core/todos/quickAdd';
import { namesToLookUp } from '@groupware/core/todos/quickAdd';
import type { Holiday } from '@groupware/core/workdays';
import { useQueries, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../api/queryClient';
import { fetchSharedList, sharedListsQuery } from '../../../api/sharedLists';
import { labelsQuery, namesakesQuery } from '../../../api/todos';
import { holidaysQuery } from '../../../api/workdays';
import { useIdentity } from '../../../context/session';
import { deviceTimeZone } from '../../../helpers/region';
import { currentDay } from '../../../i18n/format';
import { useSharedList } from '../sharedLists/useSharedList';

const holidayQueries = () => [0, 1].map((ahead) => holidaysQuery(yearOf(currentDay()) + ahead));

const deviceClock = () => ({
  now: Date.now(),
  timeZone: deviceTimeZone(),
  wallClock: (moment: number) => ({
    day: localDay(new Date(moment)),
    time: localTime(new Date(moment)),
  }),
});

export function useQuickAddContext(entries: string[], place: Place) {
  const { workingDays } = useIdentity().workspace;
  const { data: labels } = useQuery(labelsQuery);
  const lists = useQuery(sharedListsQuery);
  const holidays = useQueries({ queries: holidayQueries() });
  // Inside a list a name means one of its members, whoever else has it too.
  const members = useSharedList(place.listId)?.members ?? [];
  const peopleQueries = (lines: string[]) =>
    place.listId ? [] : namesToLookUp(lines).map(namesakesQuery);
  const namesakes = useQueries({ queries: peopleQueries(entries) });

  const contextWith = (people: Named[], daysOff: Holiday[], myLists?: Named[]) =>
    ({
      ...deviceClock(),
      isWorkingDay: (day) =>
        workingDays.includes(weekdayOf(day)) && !daysOff.some(({ date }) => date === day),
      people: [...new Map(people.map((person) => [person.id, person])).values()],
      lists: myLists,
      labels,
      place,
    }) satisfies QuickAddContext;

  return {
    /** With what has arrived so far. */
    context: contextWith(
      [...members, ...namesakes.flatMap(({ data }) => data ?? [])],
      holidays.flatMap(({ data }) => data ?? []),
      lists.data,
    ),
    knowsNames:
      (!place.listId || members.length > 0) && [lists, ...namesakes].every(({ data }) => data),
    /** With everything, for entries that are about to be saved. */
    async loadContext(sent: string[]) {
      const [list, people, daysOff, myLists] = await Promise.all([
        place.listId ? fetchSharedList(place.listId) : undefined,
        Promise.all(peopleQueries(sent).map((query) => queryClient.fetchQuery(query))),
        Promise.all(holidayQueries().map((query) => queryClient.ensureQueryData(query))),
        queryClient.ensureQueryData(sharedListsQuery),
      ]);
      return contextWith(list?.members ?? people.flat(), daysOff.flat(), myLists);
    },
  };
}
