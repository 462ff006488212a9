import { yearOf } from '@groupware/core/months';
import { tokenOf } from '../Company';
import { ask } from './steps';

export async function* planning({ worker, colleague, day }) {
  yield ask(worker, 'GET /events', { query: { from: day(), to: day(30) } });
  const { id } = yield ask(worker, 'POST /events', {
    body: {
      title: 'Review',
      start: `${day(1)}T09:00:00Z`,
      end: `${day(1)}T10:00:00Z`,
      place: 'Room 2',
      notes: 'Bring the figures.',
      repeat: { rule: 'FREQ=DAILY;COUNT=3' },
      attendeeIds: [colleague.id],
      reminderMin: 10,
    },
  });
  yield ask(colleague, 'GET /events/:id', { id });
  yield ask(colleague, 'GET /events/:id#turn', { id, query: { occurrence: day(2) } });
  yield ask(worker, 'DELETE /events/:id#turn', { id, query: { occurrence: day(2) } });
  yield ask(worker, 'PATCH /events/:id', {
    id,
    body: { allDay: true, start: day(2), end: day(3) },
  });
  yield ask(worker, 'DELETE /events/:id', { id });
}

export async function* subscribing({ guest, newcomer }) {
  const user = await newcomer();
  const { url } = yield ask(user, 'POST /me/calendar-feed');
  yield ask(guest, 'GET /calendar.ics', { query: { token: tokenOf(url) } });
  yield ask(user, 'GET /me/calendar-feed');
  yield ask(user, 'DELETE /me/calendar-feed');
}

export async function* keepingHolidays({ hr, worker, day }) {
  const year = yearOf(day()) + 1;
  yield ask(worker, 'GET /holidays', { query: { year: String(year) } });
  const added = yield ask(hr, 'POST /holidays', {
    body: { date: `${year}-07-14`, name: 'Founding day' },
  });
  const moved = yield ask(hr, 'PATCH /holidays/:id', {
    id: added.id,
    body: { date: `${year}-07-15` },
  });
  yield ask(hr, 'DELETE /holidays/:id', { id: moved.id });
}
