import type { Day } from '@groupware/core/time';
import { Temporal } from 'temporal-polyfill';
import { idsOf } from './office';
import type { Office } from './office';

export async function seedCalendar({ people, today, workday }: Office) {
  const { ada, hana, lena, diego, omar, priya, tom, sofia } = people;
  const at = (day: Day, time: string) =>
    Temporal.PlainDateTime.from(`${day}T${time}`)
      .toZonedDateTime(ada.workspace.timeZone)
      .toInstant()
      .toString();
  const during = (day: Day, from: string, to: string) => ({
    start: at(day, from),
    end: at(day, to),
  });

  const review = await lena.post('/events', {
    title: 'Launch review',
    ...during(today, '14:00', '15:00'),
    place: 'Loft',
    attendeeIds: idsOf(ada, diego, omar, priya),
    reminderMin: 10,
  });
  await omar.post('/events', {
    title: 'Choose the seat fabric',
    ...during(workday(1), '10:30', '11:10'),
    place: 'Workshop',
    attendeeIds: idsOf(lena, tom),
  });
  await hana.post('/events', {
    title: 'Team lunch',
    ...during(workday(3), '12:00', '13:30'),
    workspaceWide: true,
  });
  await diego.post('/events', {
    title: 'Boat show',
    start: workday(9),
    end: workday(11),
    allDay: true,
    place: 'Hall 2, stand 14',
    attendeeIds: idsOf(ada, lena, omar, sofia),
  });
  return { event: review.id };
}
