import { HOUR, MINUTE, SECOND } from '@groupware/core/time';
import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { newTeam, noticesOf, setDay, statusesOf } from './team';

const server = await sharedServer();

const OFFICE = { lat: 51.5, lng: -0.12 };
const clockIn = (member, position) => member.send('POST', '/attendance/clock-in', position);
const clockOut = (member) => member.send('POST', '/attendance/clock-out');

test('check 6: a second clock-in is refused, and clock-out works', async () => {
  const { admin } = await server.company();
  expect(await clockOut(admin)).toMatchObject(refusal(422, 'not_clocked_in'));
  expect(await clockIn(admin, OFFICE)).toMatchObject({
    status: 201,
    body: { date: '2027-03-01', clockIn: '2027-03-01T09:00:00.000Z', clockOut: null, ...OFFICE },
  });
  expect(await clockIn(admin)).toMatchObject(refusal(422, 'already_clocked_in'));

  server.clock.advance(8 * HOUR + 59 * SECOND);
  expect(await clockOut(admin)).toMatchObject({
    status: 200,
    body: { clockOut: '2027-03-01T17:00:59.000Z', minutes: 480 },
  });
  expect(await clockOut(admin)).toMatchObject(refusal(422, 'not_clocked_in'));
  expect(await clockIn(admin)).toMatchObject(refusal(422, 'already_clocked_in'));
  expect(await admin.list('/attendance?month=2027-03')).toHaveLength(1);
});

test('many taps at once clock in once and out once', async () => {
  const { admin } = await server.company();
  expect(statusesOf(await atOnce(4, () => clockIn(admin)))).toEqual([201, 422, 422, 422]);
  expect(statusesOf(await atOnce(4, () => clockOut(admin)))).toEqual([200, 422, 422, 422]);
});

test('the server decides who is outside a work site', async () => {
  const { admin, hr, manager, omar, colleague } = await newTeam(server);
  const outside = async (member, position) => (await clockIn(member, position)).body.outsideSite;
  expect(await outside(hr, { lat: 0, lng: 0 })).toBe(false);
  expect((await clockIn(manager)).body).toMatchObject({ lat: null, lng: null, outsideSite: true });

  const workSites = [
    { lat: 10, lng: 10, radius: 100 },
    { ...OFFICE, radius: 100 },
  ];
  await admin.patch('/workspace', { workSites });
  // A thousandth of a degree of longitude is 69 m here.
  expect(await outside(omar, { lat: 51.5, lng: -0.1214 })).toBe(false);
  // A rough position is kept as such, and wins no benefit of the doubt.
  const rough = { lat: 51.5, lng: -0.1215, accuracy: 2000 };
  expect((await clockIn(colleague, rough)).body).toMatchObject({ ...rough, outsideSite: true });

  for (const body of [{ lat: 1 }, { lat: 91, lng: 0 }, { outsideSite: false }, { clockIn: '' }]) {
    expect(await clockIn(admin, body)).toMatchObject(refusal(422, 'invalid'));
  }
});

test('days and months are the workspace’s, and a night shift belongs to its first day', async () => {
  const { admin } = await server.company({ timeZone: 'Asia/Seoul' });
  server.clock.set('2027-02-28T13:00:00Z');
  await clockIn(admin);
  server.clock.advance(7 * HOUR);
  expect(await admin.get('/attendance/today')).toMatchObject({
    date: '2027-03-01',
    record: { date: '2027-02-28', inTime: '22:00' },
  });
  expect(await clockIn(admin)).toMatchObject(refusal(422, 'already_clocked_in'));
  expect((await clockOut(admin)).body).toMatchObject({ date: '2027-02-28', outTime: '05:00' });
  expect((await clockIn(admin)).body).toMatchObject({ date: '2027-03-01' });
  expect(await admin.list('/attendance')).toMatchObject([{ date: '2027-03-01' }]);
  expect(await admin.list('/attendance?month=2027-02')).toMatchObject([{ minutes: 420 }]);
});

test('after 16 hours a shift is forgotten: HR sees it, and it blocks nothing', async () => {
  const { hr, omar, colleague } = await newTeam(server);
  await Promise.all([clockIn(omar), clockIn(colleague)]);
  server.clock.advance(16 * HOUR);
  expect(await hr.list('/attendance/forgotten')).toEqual([]);
  expect((await clockOut(colleague)).body.minutes).toBe(960);

  server.clock.advance(MINUTE);
  expect(await clockOut(omar)).toMatchObject(refusal(422, 'not_clocked_in'));
  expect((await clockIn(omar)).status).toBe(201);
  expect(await hr.list('/attendance/forgotten')).toMatchObject([
    { user: { name: 'Omar Haddad' }, date: '2027-03-01', forgotten: true, minutes: null },
  ]);

  expect((await setDay(hr, omar, '2027-03-01', '09:00', '18:30')).body).toMatchObject({
    minutes: 570,
    forgotten: false,
    outsideSite: true,
    correction: { by: { name: 'Hana Ito' }, note: 'Timesheet' },
  });
  expect(await hr.list('/attendance/forgotten')).toEqual([]);
  expect(await noticesOf(omar, 'attendance')).toMatchObject([
    { link: '/attendance/months/2027-03' },
  ]);
});

test('its owner hears of a forgotten clock-out once, proposes the time, and HR accepts it', async () => {
  const { hr, omar, colleague } = await newTeam(server);
  server.clock.set('2027-03-01T06:00:30Z');
  const { body: shift } = await clockIn(omar);
  await clockIn(colleague);
  server.clock.advance(HOUR);
  await clockOut(colleague);
  server.clock.advance(15 * HOUR + MINUTE);
  await server.runJobs();
  expect(await omar.get('/attendance/today')).toMatchObject({ record: { forgotten: true } });
  expect((await clockOut(omar)).body.message).toMatch(/1 Mar 2027 was left open/);
  expect(await noticesOf(omar, 'attendance')).toMatchObject([
    { title: 'You did not clock out on 1 Mar 2027' },
  ]);
  expect(await noticesOf(colleague, 'attendance')).toEqual([]);

  const answer = (member, step, outTime) =>
    member.send('POST', `/attendance/${shift.id}/${step}`, { outTime });
  expect(await answer(omar, 'proposal', '23:00')).toMatchObject(refusal(422));
  expect((await answer(omar, 'proposal', '15:00')).body).toMatchObject({ minutes: null });
  expect(await noticesOf(hr, 'attendance')).toMatchObject([{ link: '/attendance/company' }]);
  expect(await hr.list('/attendance/forgotten')).toMatchObject([{ proposedOutTime: '15:00' }]);
  expect(await answer(hr, 'accept', '14:00')).toMatchObject(refusal(409));
  expect((await answer(hr, 'accept', '15:00')).body).toMatchObject({
    clockIn: shift.clockIn,
    minutes: 539,
    proposedOutTime: null,
    earlier: [{ clockOut: null }],
  });
});

test('an evening shift left open does not block the next morning', async () => {
  const { hr, manager, omar } = await newTeam(server);
  server.clock.set('2027-03-01T19:00:00Z');
  await clockIn(omar);
  server.clock.set('2027-03-02T08:00:00Z');
  expect(await manager.list('/attendance/present')).toMatchObject([{ date: '2027-03-01' }]);
  expect(await omar.get('/attendance/today')).toMatchObject({ mayClockIn: true });
  expect((await clockIn(omar)).status).toBe(201);
  expect(await hr.list('/attendance/present')).toMatchObject([{ date: '2027-03-02' }]);
  expect(await hr.list('/attendance/forgotten')).toMatchObject([{ date: '2027-03-01' }]);
  server.clock.advance(4 * HOUR);
  await server.runJobs();
  expect((await clockOut(omar)).body).toMatchObject({ date: '2027-03-02', minutes: 240 });
  expect(await noticesOf(omar, 'attendance')).toHaveLength(1);
});

test('every earlier value of a corrected or removed day is kept for its owner', async () => {
  const { admin, hr, omar } = await newTeam(server);
  const { body: real } = await clockIn(omar);
  server.clock.advance(10 * HOUR);
  const adding = {
    userId: omar.id,
    date: real.date,
    inTime: '08:00',
    note: 'New',
    onlyIfNew: true,
  };
  expect(await hr.send('POST', '/attendance/corrections', adding)).toMatchObject(
    refusal(409, 'conflict', { current: real }),
  );
  await setDay(hr, omar, real.date, '08:00', '16:00');
  await setDay(admin, omar, real.date, '08:30', '17:00');
  const earlier = [
    { clockIn: real.clockIn, clockOut: null, by: { id: hr.id }, note: 'Timesheet' },
    { inTime: '08:00', outTime: '16:00', by: { id: admin.id }, at: '2027-03-01T19:00:00.000Z' },
  ];
  expect(await omar.list('/attendance')).toMatchObject([{ inTime: '08:30', earlier }]);
  expect(await omar.list('/attendance/removed?month=2027-03')).toEqual([]);

  await hr.delete(`/attendance/${real.id}`);
  expect(await omar.list('/attendance/removed?month=2027-03')).toMatchObject([
    { date: real.date, earlier: [...earlier, { inTime: '08:30', by: { id: hr.id } }] },
  ]);
});

test('a change of time zone shifts no past record, nor a correction of one', async () => {
  const { admin, hr, omar } = await newTeam(server, { timeZone: 'Europe/London' });
  const { body: before } = await setDay(hr, omar, '2027-02-08', '09:00', '17:00');
  await admin.patch('/workspace', { timeZone: 'Asia/Seoul' });
  expect(await omar.list('/attendance?month=2027-02')).toEqual([before]);
  expect((await setDay(hr, omar, '2027-02-08', '09:00', '18:00')).body).toMatchObject({
    clockIn: before.clockIn,
    outTime: '18:00',
  });
});

test('a correction can add a day, and counts real minutes when clocks change', async () => {
  const { admin, hr, omar } = await newTeam(server, { timeZone: 'Europe/Berlin' });
  const { body: night } = await setDay(admin, omar, '2026-10-24', '22:00', '06:00');
  expect(night).toMatchObject({ clockOut: '2026-10-25T05:00:00.000Z', minutes: 540 });

  const faults = [
    ['2026-10-25', '05:00', '12:00', 'inTime'],
    ['2026-10-23', '23:00', '22:30', 'outTime'],
    ['2026-10-20', '09:00', '09:00', 'outTime'],
    ['2027-03-01', '09:00', '17:00', 'outTime'],
    ['2027-03-02', '09:00', null, 'inTime'],
  ];
  for (const [date, inTime, outTime, field] of faults) {
    const { status, body } = await setDay(hr, omar, date, inTime, outTime);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }

  await hr.delete(`/attendance/${night.id}`);
  expect(await omar.list('/attendance?month=2026-10')).toEqual([]);
});

test('records are for the person, their manager, HR and admins', async () => {
  const { admin, hr, manager, omar, colleague } = await newTeam(server);
  const stranger = (await server.company()).admin;
  const { body: record } = await clockIn(omar, OFFICE);
  const path = `/attendance?userId=${omar.id}`;
  for (const member of [omar, manager, hr, admin]) {
    expect(await member.list(path)).toMatchObject([OFFICE]);
  }
  for (const member of [colleague, stranger]) {
    expect(await member.send('GET', path)).toMatchObject(refusal(404));
  }
  expect(await setDay(manager, omar, '2027-02-01', '09:00', '17:00')).toMatchObject(refusal(403));
  expect(await setDay(stranger, omar, '2027-02-01', '09:00', '17:00')).toMatchObject(refusal(404));
  expect(await stranger.send('DELETE', `/attendance/${record.id}`)).toMatchObject(refusal(404));
});
