import { MINUTE } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from './support';

const server = await sharedServer();

const REVIEW = { title: 'Review', start: '2027-03-02T10:00:00Z', end: '2027-03-02T11:00:00Z' };

async function team(details) {
  const company = await server.company(details);
  const [ben, cho] = [await company.hire('Ben Ode'), await company.hire('Cho Min')];
  return { ada: company.admin, ben, cho };
}

const titlesOn = async (member, from, to = from) =>
  (await member.list(`/events?from=${from}&to=${to}&limit=2`)).map(({ title }) => title);

const news = async (member) =>
  (await member.list('/notifications')).filter(({ kind }) => kind.startsWith('event_')).reverse();

const kinds = async (member) => (await news(member)).map(({ kind }) => kind);

async function at(instant) {
  server.clock.set(instant);
  await atOnce(3, () => server.runJobs());
}

test('an event is seen by its owner and attendees, or by all once it is marked so', async () => {
  const { ada, ben, cho } = await team();
  const { admin: stranger } = await server.company();
  const event = await ben.post('/events', { ...REVIEW, attendeeIds: [cho.id, ben.id, cho.id] });
  expect(event).toMatchObject({
    ownerId: ben.id,
    start: '2027-03-02T10:00:00.000Z',
    allDay: false,
    place: null,
    attendeeIds: [cho.id],
    reminderMin: null,
  });
  const path = `/events/${event.id}`;
  expect(await titlesOn(cho, '2027-03-02')).toEqual(['Review']);
  expect(await titlesOn(ada, '2027-03-02')).toEqual([]);
  expect(await ada.send('GET', path)).toMatchObject(refusal(404));
  expect(await ada.send('DELETE', path)).toMatchObject(refusal(404));
  expect(await cho.send('PATCH', path, { title: 'Mine' })).toMatchObject(refusal(403));

  const socket = await ada.connect();
  await ben.patch(path, { workspaceWide: true });
  expect(await socket.next('stale')).toEqual({ key: ['events'] });
  for (const member of [ada, ben, cho]) {
    expect(await titlesOn(member, '2027-03-02')).toEqual(['Review']);
  }
  expect(await ada.send('DELETE', path)).toMatchObject(refusal(403));
  expect(await stranger.send('GET', path)).toMatchObject(refusal(404));
  expect(await ben.send('PATCH', path, { attendeeIds: [stranger.id] })).toMatchObject(refusal(422));

  await ben.patch(path, { workspaceWide: false });
  expect(await titlesOn(ada, '2027-03-02')).toEqual([]);
});

test('days fall in the reader’s zone, and an all-day event is the same days everywhere', async () => {
  const { ada, ben, cho } = await team();
  await ben.patch('/me', { timeZone: 'Pacific/Kiritimati' });
  await cho.patch('/me', { timeZone: 'Pacific/Pago_Pago' });
  const add = (event) => ada.post('/events', { ...event, workspaceWide: true });
  const fair = await add({ title: 'Fair', allDay: true, start: '2027-04-05', end: '2027-04-06' });
  expect(fair).toMatchObject({ start: '2027-04-05', end: '2027-04-06' });
  await add(REVIEW);
  await add({ title: 'Late', start: '2027-03-09T23:00:00Z', end: '2027-03-10T00:00:00Z' });
  await add({ title: 'Year', allDay: true, start: '2028-01-01', end: '2028-12-31' });

  for (const member of [ada, ben, cho]) {
    const days = ['04', '05', '06', '07'].map((day) => titlesOn(member, `2027-04-${day}`));
    expect(await Promise.all(days)).toEqual([[], ['Fair'], ['Fair'], []]);
    expect(await titlesOn(member, '2028-01-01')).toEqual(['Year']);
  }
  expect(await titlesOn(ben, '2027-03-03')).toEqual(['Review']);
  expect(await titlesOn(cho, '2027-03-01')).toEqual(['Review']);
  expect(await titlesOn(cho, '2027-03-02')).toEqual([]);
  expect(await titlesOn(ada, '2027-03-10')).toEqual([]);
  expect(await titlesOn(ada, '1900-01-01', '2999-12-31')).toEqual([
    'Review',
    'Late',
    'Fair',
    'Year',
  ]);
});

test('times go in 10-minute steps, and bad ones are refused by field', async () => {
  const { admin } = await server.company({ timeZone: 'Asia/Kathmandu' });
  for (const [changes, field] of [
    [{ start: '2027-03-02T10:03:00Z' }, 'start'],
    [{ end: '2027-03-02T11:00:30Z' }, 'end'],
    [{ end: REVIEW.start }, 'end'],
    [{ end: '2028-03-10T11:00:00Z' }, 'end'],
    [{ start: '2027-02-30T10:00:00Z' }, 'start'],
    [{ start: '2027-03-02T10:00:00' }, 'start'],
    [{ start: '2027-03-02' }, 'start'],
    [{ allDay: true }, 'start'],
    [{ allDay: true, start: '2027-03-02', end: '2027-03-01' }, 'end'],
    [{ title: ' ' }, 'title'],
    [{ reminderMin: -1 }, 'reminderMin'],
  ]) {
    expect(await admin.send('POST', '/events', { ...REVIEW, ...changes })).toMatchObject(
      refusal(422, 'invalid', { fields: { [field]: expect.any(String) } }),
    );
  }
  expect((await admin.send('GET', '/events?from=2027-03-02&to=2027-03-01')).status).toBe(422);
  const local = await admin.post('/events', { ...REVIEW, start: '2027-03-02T09:00:00+05:45' });
  expect(local.start).toBe('2027-03-02T03:15:00.000Z');
});

test('attendees are told when it is made, moved and cancelled, on their own clock', async () => {
  const { ada, ben, cho } = await team();
  await ben.patch('/me', { timeZone: 'Asia/Seoul' });
  const { id } = await ada.post('/events', { ...REVIEW, place: 'Dock', attendeeIds: [ben.id] });
  expect(await news(ben)).toMatchObject([
    { kind: 'event_invited', refId: id, link: `/events/${id}`, body: '2 Mar 2027, 19:00 · Dock' },
  ]);
  await ada.patch(`/events/${id}`, { title: 'Design review' });
  await ada.patch(`/events/${id}`, {
    start: '2027-03-02T10:30:00Z',
    attendeeIds: [ben.id, cho.id],
  });
  await ada.patch(`/events/${id}`, { attendeeIds: [ben.id] });
  await ben.patch('/me', { timeZone: 'Europe/Berlin' });
  expect((await news(ben))[1]).toMatchObject({
    body: 'Now 2 Mar 2027, 11:30 (was 2 Mar 2027, 11:00)',
  });
  await ada.delete(`/events/${id}`);

  expect(await news(ben)).toMatchObject([
    { kind: 'event_invited', title: 'Ada Admin invited you to an event', body: '', gone: true },
    { kind: 'event_moved', gone: true },
    { kind: 'event_cancelled', title: 'Ada Admin cancelled “Design review”', link: '/calendar' },
  ]);
  expect(await kinds(cho)).toEqual(['event_invited', 'event_cancelled']);
  expect(await kinds(ada)).toEqual([]);
  expect(await titlesOn(ben, '2027-03-02')).toEqual([]);
});

test.each([
  [{ place: 'Attic' }, 'Now at Attic'],
  [{ place: null }, 'It has no place now'],
  [{ end: '2027-03-02T11:30:00Z' }, 'Now ends 2 Mar 2027, 11:30 (was 2 Mar 2027, 11:00)'],
  [
    { allDay: true, start: '2027-03-02', end: '2027-03-02' },
    'Now 2 Mar 2027, all day (was 2 Mar 2027, 10:00)',
  ],
  [{ repeat: { rule: 'FREQ=WEEKLY' }, place: 'Attic' }, 'Now at Attic · Now repeats'],
])('a move by %j says what changed', async (changes, body) => {
  const { ada, ben } = await team();
  const { id } = await ada.post('/events', { ...REVIEW, place: 'Dock', attendeeIds: [ben.id] });
  await ada.patch(`/events/${id}`, changes);
  expect((await news(ben))[1]).toMatchObject({ kind: 'event_moved', body });
});

test('an event made at 09:00 in Kathmandu is renamed and moved from London', async () => {
  const { admin } = await server.company({ timeZone: 'Asia/Kathmandu' });
  const times = { start: '2027-03-02T09:00:00+05:45', end: '2027-03-02T10:00:00+05:45' };
  const path = `/events/${(await admin.post('/events', { title: 'Call', ...times })).id}`;
  await admin.patch('/me', { timeZone: 'Europe/London' });
  expect((await admin.patch(path, { title: 'Sales call', ...times })).title).toBe('Sales call');
  await admin.patch(path, { start: '2027-03-03T03:15:00Z', end: '2027-03-03T04:15:00Z' });
  expect((await admin.send('PATCH', path, { start: '2027-03-03T03:17:00Z' })).status).toBe(422);
});

test('a reminder rings once, moves with its event and goes with it', async () => {
  const { ada, ben } = await team();
  const planned = { ...REVIEW, reminderMin: 10, attendeeIds: [ben.id] };
  const { id } = await ada.post('/events', planned);
  await ada.delete(`/events/${(await ada.post('/events', planned)).id}`);
  await ada.patch(`/events/${(await ada.post('/events', planned)).id}`, { reminderMin: null });
  await ada.patch(`/events/${id}`, { start: '2027-03-02T10:30:00Z' });

  await at('2027-03-02T10:19:59Z');
  expect(await kinds(ada)).toEqual([]);
  await at('2027-03-02T10:20:00Z');
  await ada.patch(`/events/${id}`, { title: 'Design review', start: '2027-03-02T10:30:00Z' });
  server.clock.advance(MINUTE);
  await server.runJobs();
  expect(await news(ada)).toMatchObject([{ kind: 'event_reminder', refId: id }]);
  expect((await kinds(ben)).filter((kind) => kind === 'event_reminder')).toHaveLength(1);
});

test('an all-day reminder counts back from 09:00, and a past event has none', async () => {
  const { admin } = await server.company({ timeZone: 'Asia/Seoul' });
  const allDay = { title: 'Fair', allDay: true, reminderMin: 60 };
  await admin.post('/events', { ...allDay, start: '2027-02-20', end: '2027-02-20' });
  await admin.post('/events', { ...allDay, start: '2027-03-03', end: '2027-03-03' });
  await at('2027-03-02T22:59:00Z');
  expect(await news(admin)).toEqual([]);
  await at('2027-03-02T23:00:00Z');
  expect(await news(admin)).toMatchObject([{ title: 'Reminder: Fair', body: '3 Mar 2027' }]);
});

test('a leaver comes off coming events, and theirs pass to someone who can change them', async () => {
  const { ada, ben, cho } = await team();
  const owned = await ben.post('/events', { ...REVIEW, attendeeIds: [cho.id] });
  const party = await ben.post('/events', { ...REVIEW, workspaceWide: true });
  const attended = await ada.post('/events', { ...REVIEW, attendeeIds: [ben.id, cho.id] });
  const personal = await ben.post('/events', REVIEW);
  await ada.post('/appointments', { userId: ben.id, kind: 'exit', effective: '2027-03-01' });

  expect(await cho.get(`/events/${owned.id}`)).toMatchObject({ ownerId: cho.id, attendeeIds: [] });
  expect(await cho.get(`/events/${party.id}`)).toMatchObject({ ownerId: ada.id });
  expect(await ada.get(`/events/${attended.id}`)).toMatchObject({ attendeeIds: [cho.id] });
  expect((await news(cho)).filter(({ kind }) => kind === 'event_passed')).toMatchObject([
    { refId: owned.id, title: 'Ben Ode has left, and you now organise “Review”' },
  ]);
  expect(await news(ada)).toMatchObject([{ kind: 'event_passed', refId: party.id }]);
  expect(await ada.send('GET', `/events/${personal.id}`)).toMatchObject(refusal(404));
});
