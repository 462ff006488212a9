import { execFile } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MINUTE } from '@groupware/core/time';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { tools } from '../../scripts/tools';
import { PASSWORD, refusal, sharedServer, tokenOf } from './support';

const server = await sharedServer();

const subscribe = async (member) => (await member.post('/me/calendar-feed')).url;
const read = (url) => server.guest.send('GET', url.slice(server.url.length));

async function busyWeek() {
  const company = await server.company({ timeZone: 'Europe/Berlin' });
  const [ada, ben] = [company.admin, await company.hire('Ben Okafor')];
  await ada.post('/events', {
    title: 'Review; part 1,\nEND:VEVENT',
    place: 'Room 2',
    start: '2027-03-02T09:00:00Z',
    end: '2027-03-02T10:00:00Z',
    attendeeIds: [ben.id],
  });
  await ben.post('/events', {
    title: 'Fair',
    allDay: true,
    start: '2027-03-04',
    end: '2027-03-05',
  });
  await ben.post('/todos', { title: 'Pay VAT', due: '2027-03-03', notes: 'PIN is Zanzibar' });
  await ben.post('/todos', { title: 'Call 한빛', due: '2027-03-03', dueTime: '15:30' });
  await ben.post('/todos', { title: 'Zanzibar, some day' });
  const done = await ben.post('/todos', { title: 'Zanzibar, done', due: '2027-03-03' });
  await ben.patch(`/todos/${done.id}`, { status: 'done' });
  await ada.post('/todos', { title: 'Zanzibar, Ada’s', due: '2027-03-03' });
  return subscribe(ben);
}

test('a subscription has my events and open, dated to-dos as events, and never notes', async () => {
  const { headers, bytes } = await read(await busyWeek());
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  expect(String(bytes)).not.toMatch(/Zanzibar|VTODO/);
  const entries = ICAL.Component.fromString(String(bytes)).getAllSubcomponents('vevent');
  expect(
    entries
      .map((entry) => new ICAL.Event(entry))
      .map(({ summary, startDate, endDate }) => [summary, `${startDate}`, `${endDate}`]),
  ).toEqual([
    ['Review; part 1,\nEND:VEVENT', '2027-03-02T09:00:00Z', '2027-03-02T10:00:00Z'],
    ['Fair', '2027-03-04', '2027-03-06'],
    ['Call 한빛', '2027-03-03T14:30:00Z', '2027-03-03T14:30:00Z'],
    ['Pay VAT', '2027-03-03', '2027-03-04'],
  ]);
});

test.runIf(tools.vdirsyncer && tools.khal)('vdirsyncer fetches it, and khal lists it', async () => {
  const home = join(server.environment.DATA_DIR, 'client');
  mkdirSync(join(home, 'events'), { recursive: true });
  const config = (name, text) => (writeFileSync(join(home, name), text), join(home, name));
  const sync = config(
    'sync',
    `[general]\nstatus_path = "${home}/status"
[pair work]\na = "far"\nb = "near"\ncollections = null
[storage far]\ntype = "http"\nurl = "${await busyWeek()}"
[storage near]\ntype = "filesystem"\npath = "${home}/events"\nfileext = ".ics"`,
  );
  const khal = config(
    'khal',
    `[calendars]\n[[work]]\npath = ${home}/events\n[sqlite]\npath = ${home}/khal.db
[locale]\nlocal_timezone = Europe/Berlin\ndefault_timezone = Europe/Berlin
timeformat = %H:%M\ndateformat = %Y-%m-%d\nlongdateformat = %Y-%m-%d`,
  );
  const run = (program, ...args) =>
    promisify(execFile)(program, args, { env: { HOME: home, LANG: 'C.UTF-8' } });
  await run(tools.vdirsyncer, '-c', sync, 'discover');
  await run(tools.vdirsyncer, '-c', sync, 'sync');
  const format = ['-df', '', '-f', '{start-date} {start-time} {title} {location}'];
  const { stdout } = await run(tools.khal, '-c', khal, 'list', ...format, '2027-03-01', '7d');
  expect(stdout).toMatch(/2027-03-02 10:00 Review; part 1,\sEND:VEVENT Room 2/);
  expect(stdout).toMatch(/2027-03-03 15:30 Call 한빛/);
  expect(stdout).toMatch(/2027-03-03 +Pay VAT/);
  expect(stdout.match(/Fair/g)).toHaveLength(2);
});

test('making one takes a fresh sign-in, and its secret is stored hashed and opens nothing else', async () => {
  const { admin } = await server.company();
  const token = tokenOf(await subscribe(admin));
  const stored = await server.platform.db.selectFrom('calendarFeeds').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(token);
  expect((await server.as(token).send('GET', '/me')).status).toBe(401);
  expect((await admin.get('/me/calendar-feed')).feed).toMatchObject({ lastReadAt: null });
  server.clock.advance(10 * MINUTE);
  expect(await admin.send('POST', '/me/calendar-feed')).toMatchObject(
    refusal(403, 'reauthenticate'),
  );
});

test.each(
  Object.entries({
    'on request': ({ ben }) => ben.delete('/me/calendar-feed'),
    'with a new one': ({ ben }) => subscribe(ben),
    'with a new password': ({ ben }) =>
      ben.post('/auth/password/change', {
        currentPassword: PASSWORD,
        password: 'quince harbour eighteen',
      }),
    'with the other sessions': ({ ben }) => ben.delete('/auth/devices'),
    'with Sign out everywhere': ({ ada, ben }) => ada.post(`/security/people/${ben.id}/sign-out`),
    'with a reset': ({ ada, ben }) => ada.post(`/security/people/${ben.id}/reset`),
    'on an exit': ({ ada, ben }) =>
      ada.post('/appointments', { userId: ben.id, kind: 'exit', effective: '2027-02-26' }),
    'with the policy, if a password alone made it': async ({ ada, ben }) => {
      await ben.enrollAuthenticator();
      await ada.patch('/workspace', { mfaRequired: true });
    },
  }),
)('it ends %s, and a colleague’s goes on', async (_, end) => {
  const company = await server.company();
  const [ada, ben] = [await company.admin.enrollAuthenticator(), await company.hire('Ben Okafor')];
  const [hers, his] = [await subscribe(ada), await subscribe(ben)];
  expect((await read(his)).status).toBe(200);
  await end({ ada, ben });
  expect(await read(his)).toMatchObject(refusal(404));
  expect((await read(hers)).status).toBe(200);
});
