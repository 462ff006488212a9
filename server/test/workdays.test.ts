import { expect, test } from 'vitest';
import { workingCalendar } from '../src/features/workdays';
import { scopeOf, transact } from '../src/platform/work';
import { atOnce, refusal, sharedServer } from './support';

const server = await sharedServer();
const namesIn = async (member, year = 2027) =>
  Object.fromEntries(
    (await member.list(`/holidays?year=${year}`)).map(({ date, name }) => [date, name]),
  );

test('a workspace has its country’s public holidays, and none without a country', async () => {
  const { admin } = await server.company({ country: 'DE' });
  expect((await admin.get('/holidays')).items[1]).toEqual({
    id: '2027-03-26',
    date: '2027-03-26',
    name: 'Good Friday',
    country: 'DE',
  });
  expect(await namesIn(admin, 2028)).toHaveProperty('2028-04-14', 'Good Friday');
  for (const country of [undefined, 'ZZ']) {
    expect(await namesIn((await server.company({ country })).admin)).toEqual({});
  }
});

test.each([
  ['KR', 'three days long', ['2027-09-14', '2027-09-15', '2027-09-16'], '2027-09-17'],
  ['IL', 'starting on the eve', ['2027-10-11'], '2027-10-10'],
  ['IS', 'after an afternoon off', ['2027-12-25'], '2027-12-24'],
])('%s: a holiday %s covers its whole days alone', async (country, _, daysOff, workingDay) => {
  const days = Object.keys(await namesIn((await server.company({ country })).admin));
  expect(days).toEqual(expect.arrayContaining(daysOff));
  expect(days).not.toContain(workingDay);
});

test('a region brings its own holidays, and goes with its country', async () => {
  const { admin } = await server.company({ country: 'GB' });
  expect(await admin.list('/holidays/regions')).toContainEqual({ code: 'ENG', name: 'England' });
  await admin.patch('/workspace', { region: 'ENG' });
  expect(await namesIn(admin)).toHaveProperty('2027-08-30', 'Summer bank holiday');
  expect(await admin.send('PATCH', '/workspace', { region: 'ON' })).toMatchObject(refusal(422));

  expect(await admin.patch('/workspace', { country: 'CA' })).toMatchObject({ region: null });
  await admin.patch('/workspace', { region: 'ON' });
  expect(await namesIn(admin)).toHaveProperty('2027-02-15', 'Family Day');
});

test('days off for children, youth, women or soldiers are working days', async () => {
  const { admin } = await server.company({ country: 'CN' });
  const days = Object.keys(await namesIn(admin));
  expect(days).toContain('2027-10-01');
  expect(days.filter((day) => /03-08|05-04|06-01|08-01/.test(day))).toEqual([]);
  expect(await admin.list('/holidays/regions')).toEqual([]);
});

test('a change of country keeps own holidays, and changes to public ones wait for its return', async () => {
  const { admin } = await server.company({ country: 'DE' });
  await admin.post('/holidays', { date: '2027-07-02', name: ' Founders’ day ' });
  await admin.delete('/holidays/2027-01-01');
  await admin.patch('/holidays/2027-10-03', { date: '2027-10-05', name: 'Unity Day' });
  const edited = await namesIn(admin);
  expect(edited).toMatchObject({ '2027-07-02': 'Founders’ day', '2027-10-05': 'Unity Day' });
  expect(Object.keys(edited)).not.toContain('2027-01-01');
  expect(Object.keys(edited)).not.toContain('2027-10-03');

  const socket = await admin.connect();
  await admin.patch('/workspace', { country: 'KR' });
  await expect
    .poll(() => socket.frames)
    .toContainEqual({ event: 'stale', data: { key: ['holidays'] } });
  const korean = await namesIn(admin);
  expect(korean).toMatchObject({ '2027-07-02': 'Founders’ day', '2027-01-01': 'New Year’s Day' });
  expect(Object.keys(korean)).not.toContain('2027-10-05');

  await admin.patch('/workspace', { country: 'DE' });
  expect(await namesIn(admin)).toEqual(edited);
});

test('only HR and admins change holidays, one to a day, in their own workspace', async () => {
  const company = await server.company();
  const [hr, employee] = [await company.hire('Hana', { role: 'hr' }), await company.hire('Eli')];
  const stranger = (await server.company()).admin;
  const outing = { date: '2027-06-04', name: 'Outing' };

  expect(await employee.send('POST', '/holidays', outing)).toMatchObject(refusal(403));
  const answers = await atOnce(4, () => hr.send('POST', '/holidays', outing));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422]);
  expect(await namesIn(employee)).toEqual({ '2027-06-04': 'Outing' });
  expect(await stranger.send('DELETE', '/holidays/2027-06-04')).toMatchObject(refusal(404));
  expect(await hr.send('DELETE', '/holidays/soon')).toMatchObject(refusal(404));
  expect(await hr.send('GET', '/holidays?year=27')).toMatchObject(refusal(422));

  await hr.delete('/holidays/2027-06-04');
  expect(await namesIn(employee)).toEqual({});
});

test('working days follow the workspace’s week and holidays, in a transaction or not', async () => {
  const { admin, workspace } = await server.company({ country: 'DE' });
  await admin.patch('/workspace', { workingDays: [2, 3, 4, 5, 6] });
  const week = ['22', '23', '24', '25', '26', '27', '28'].map((day) => `2027-03-${day}`);
  const workingDays = async (scope) =>
    week.filter((await workingCalendar(scope, workspace.id, week[0], week[6])).isWorkingDay);

  const expected = ['2027-03-23', '2027-03-24', '2027-03-25', '2027-03-27'];
  expect(await workingDays(scopeOf(server.platform))).toEqual(expected);
  expect(await transact(server.platform, workingDays)).toEqual(expected);
});
