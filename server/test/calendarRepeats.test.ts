import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer, tokenOf } from './support';

const server = await sharedServer();

/** Tuesdays at 10:00 in London, whose clocks go forward on 28 March. */
const MEETING = {
  title: 'Team meeting',
  start: '2027-03-16T10:00:00Z',
  end: '2027-03-16T11:00:00Z',
  repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU' },
};

async function team(changes) {
  const company = await server.company({ timeZone: 'Europe/London' });
  const [ada, ben] = [company.admin, await company.hire('Ben Ode')];
  const { id } = await ada.post('/events', { ...MEETING, attendeeIds: [ben.id], ...changes });
  return { company, ada, ben, id, path: `/events/${id}` };
}

const turns = (member, from = '2027-03-01', to = '2027-04-06') =>
  member.list(`/events?from=${from}&to=${to}&limit=3`);
const starts = async (...asked) => (await turns(...asked)).map(({ start }) => start.slice(0, 16));

const told = async (member, kind) =>
  (await member.list('/notifications')).filter((news) => news.kind === kind).reverse();

async function at(...instants) {
  for (const instant of instants) {
    server.clock.set(instant);
    await atOnce(2, () => server.runJobs());
  }
}

test('a weekly meeting keeps its hour when clocks change, wherever its organiser goes', async () => {
  const { ada, ben, id, path } = await team();
  await ada.patch('/me', { timeZone: 'Asia/Seoul' });
  await ada.patch(path, { title: 'Weekly', repeat: MEETING.repeat });
  expect(await starts(ben)).toEqual([
    '2027-03-16T10:00',
    '2027-03-23T10:00',
    '2027-03-30T09:00',
    '2027-04-06T09:00',
  ]);
  const turn = { id, title: 'Weekly', occurrence: '2127-01-07', end: '2127-01-07T11:00:00.000Z' };
  expect(await turns(ben, '2127-01-05', '2127-01-11')).toMatchObject([turn]);
  expect(await ben.get(`${path}?occurrence=2127-01-07`)).toMatchObject({
    ...turn,
    series: { start: '2027-03-16T10:00:00.000Z', timeZone: 'Europe/London' },
  });
});

test.each([
  ['FREQ=DAILY;COUNT=2', '2027-03-16', ['2027-03-16', '2027-03-17']],
  ['FREQ=WEEKLY;BYDAY=FR;COUNT=2', '2027-03-16', ['2027-03-16', '2027-03-19']],
  ['FREQ=WEEKLY;INTERVAL=2;UNTIL=20270330', '2027-03-16', ['2027-03-16', '2027-03-30']],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['FREQ=MONTHLY;BYDAY=-1FR;COUNT=2', '2027-03-26', ['2027-03-26', '2027-04-30']],
  ['rrule:freq=yearly;count=2', '2028-02-29', ['2028-02-29', '2029-02-28']],
])('all day, %s from %s falls on %j in every zone', async (rule, day, days) => {
  const { ben } = await team({ allDay: true, start: day, end: day, repeat: { rule } });
  await ben.patch('/me', { timeZone: 'Pacific/Pago_Pago' });
  expect(await starts(ben, '1900-01-01', '2999-12-31')).toEqual(days);
  expect(await starts(ben, days.at(-1), days.at(-1))).toEqual([days.at(-1)]);
});

test('a rule follows the organiser’s days, and a turn shows on each day that it touches', async () => {
  const { admin } = await server.company({ timeZone: 'Asia/Seoul' });
  const times = { start: '2027-03-16T08:00:00+09:00', end: '2027-03-18T08:00:00+09:00' };
  await admin.post('/events', { ...MEETING, ...times });
  expect(await turns(admin, '2027-03-25', '2027-03-29')).toMatchObject([
    { occurrence: '2027-03-23', start: '2027-03-22T23:00:00.000Z' },
  ]);
});

test('pages of series and single events are in order, with none lost or doubled', async () => {
  const { ada } = await team();
  await ada.post('/events', { ...MEETING, repeat: { rule: 'FREQ=DAILY' } });
  for (let count = 0; count < 7; count++) await ada.post('/events', { ...MEETING, repeat: null });
  const { items } = await ada.get('/events?from=2027-03-01&to=2027-04-06&limit=200');
  expect(items).toHaveLength(4 + 22 + 7);
  expect(items.map(({ start }) => start)).toEqual(items.map(({ start }) => start).sort());
  expect(await turns(ada)).toEqual(items);
  expect((await ada.get('/events?from=1900-01-01&to=2999-12-31')).items).toHaveLength(50);
});

test('a rule that never comes round, or cannot be followed, is refused', async () => {
  const { ada, path } = await team();
  for (const rule of [
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30,31',
    'FREQ=DAILY;INTERVAL=7;BYDAY=WE',
    'FREQ=WEEKLY;BYSETPOS=9',
    'FREQ=WEEKLY;UNTIL=20270315',
    'FREQ=DAILY;COUNT=9999',
    'FREQ=YEARLY;COUNT=900',
    'FREQ=SECONDLY',
  ]) {
    const { status, body } = await ada.send('PATCH', path, { repeat: { rule } });
    expect([status, Object.keys(body.fields)[0]], rule).toEqual([
      422,
      expect.stringMatching(/^repeat/),
    ]);
  }
  expect(await starts(ada)).toHaveLength(4);
});

test('one turn is cancelled, and stays so when the series changes', async () => {
  const { ada, ben, path } = await team();
  const cancel = (by, day) => by.send('DELETE', `${path}?occurrence=${day}`);
  expect(await cancel(ben, '2027-03-23')).toMatchObject(refusal(403));
  expect(await cancel(ada, '2027-03-24')).toMatchObject(refusal(404));
  await Promise.all(['2027-03-16', '2027-03-30'].map((day) => cancel(ada, day)));
  await ada.patch(path, { start: '2027-03-16T10:30:00Z' });

  expect(await starts(ben)).toEqual(['2027-03-23T10:30', '2027-04-06T09:30']);
  expect(await told(ben, 'event_cancelled')).toContainEqual(
    expect.objectContaining({
      title: 'Ada Admin cancelled one date of “Team meeting”',
      body: '16 Mar 2027, 10:00',
    }),
  );
  await ada.patch(path, { repeat: null });
  expect(await turns(ben)).toMatchObject([{ occurrence: null, repeat: null, series: null }]);
  expect(await cancel(ada, '2027-03-16')).toMatchObject(refusal(404));
});

test('a series goes with its last turn', async () => {
  const { ada, path } = await team({ repeat: { rule: 'FREQ=DAILY;COUNT=2' } });
  for (const day of ['17', '16']) await ada.delete(`${path}?occurrence=2027-03-${day}`);
  expect(await ada.send('GET', path)).toMatchObject(refusal(404));
});

test('each turn reminds once, but for cancelled ones and those that an outage covered', async () => {
  const { ada, ben, path } = await team({ reminderMin: 10 });
  await ben.patch('/me', { timeZone: 'Europe/London' });
  await at('2027-03-16T09:50:00Z');
  await ada.patch(path, { repeat: { rule: 'FREQ=WEEKLY;COUNT=9' } });
  await ada.delete(`${path}?occurrence=2027-03-23`);
  await at('2027-03-16T09:55:00Z', '2027-03-23T09:50:00Z', '2027-03-30T08:49:00Z');
  expect(await told(ben, 'event_reminder')).toHaveLength(1);
  await at('2027-03-30T08:50:00Z', '2027-04-20T08:55:00Z', '2027-04-20T08:56:00Z');
  expect(await told(ben, 'event_reminder')).toMatchObject([
    { body: '16 Mar 2027, 10:00' },
    { body: '30 Mar 2027, 10:00', link: `${path}?occurrence=2027-03-30` },
    { body: '20 Apr 2027, 10:00' },
  ]);
});

test('a lead longer than the gap between turns rings once a turn, never in a burst', async () => {
  const daily = { allDay: true, start: '2027-03-02', end: '2027-03-02', reminderMin: 7 * 24 * 60 };
  const { ben } = await team({ ...daily, repeat: { rule: 'FREQ=DAILY' } });
  await at('2027-03-01T09:01:00Z', '2027-03-01T09:02:00Z', '2027-03-02T09:00:00Z');
  expect((await told(ben, 'event_reminder')).map(({ body }) => body)).toEqual([
    '2 Mar 2027',
    '9 Mar 2027',
  ]);
});

test('a series that began long ago passes on when its organiser leaves', async () => {
  const { ada, ben } = await team();
  const old = { ...MEETING, start: '2026-03-17T10:00:00Z', end: '2026-03-17T11:00:00Z' };
  const { id } = await ben.post('/events', { ...old, attendeeIds: [ada.id] });
  await ada.post('/appointments', { userId: ben.id, kind: 'exit', effective: '2027-03-01' });
  expect(await ada.get(`/events/${id}`)).toMatchObject({ ownerId: ada.id });
});

test('notes reach attendees and search, and a subscription gets each turn without them', async () => {
  const notes = 'Join at https://meet.example.test/quokka';
  const { ben, id } = await team({ notes, repeat: { rule: 'FREQ=DAILY;COUNT=2' } });
  expect(await turns(ben)).toMatchObject([{ notes }, { notes }]);
  expect(await ben.list('/search?q=quokka')).toMatchObject([{ id }]);
  const { url } = await ben.post('/me/calendar-feed');
  const feed = String(
    (await server.guest.send('GET', `/calendar.ics?token=${tokenOf(url)}`)).bytes,
  );
  expect(new Set(feed.match(/^UID:.*/gm)).size).toBe(2);
  expect(feed).not.toContain('quokka');
});
