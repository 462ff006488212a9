import { HOUR, localTime, MINUTE, toInstant } from '@groupware/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { wake } from 'expo-background-task';
import { rung, scheduled, tap } from 'expo-notifications';
import { groupOf, say } from '../../../server/test/chat/talk';
import { useConnection } from '../../src/api/connection';
import { socket } from '../../src/api/socket';
import {
  claimReminder,
  clearLocalReminders,
  keepRemindersOutOf,
  scheduleLocalReminders,
} from '../../src/helpers/localReminders';
import { withBackgroundWork } from '../../src/navigations/withBackgroundWork';
import { launch, newCompany, press } from '../support/app';

const reminder = (id, inMs) => ({
  id,
  at: toInstant(Date.now() + inMs),
  title: `Do ${id}`,
  link: `/todos/${id}`,
});

/** The phone's time of day, some hours from now, on a 10-minute step. */
const hoursOn = (hours) => localTime(new Date(Date.now() + hours * HOUR)).replace(/\d$/, '0');

afterEach(async () => {
  rung.splice(0);
  await clearLocalReminders();
});

test('a notification rings, except in quiet hours, and a tap marks it read', async () => {
  const company = await newCompany({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  const omar = await company.hire('Omar Haddad');
  const assign = (title) => company.admin.post('/todos', { title, assigneeId: omar.id });
  await omar.patch('/me', { quietFrom: hoursOn(-1), quietTo: hoursOn(1) });
  await launch(omar, '/more');
  await waitFor(() => expect(socket.isOpen).toBe(true));

  await assign('Hushed');
  await screen.findAllByLabelText('Notifications, 1 unread');
  await screen.findByText(/\d.* – .*\d/);
  await press(/^Quiet hours/);
  await press('Turn off quiet hours');
  await screen.findByText('Off');
  await assign('Loud');
  await waitFor(() => expect(rung.map(({ content }) => content.body)).toEqual(['Loud']));

  act(() => tap(rung[0]));
  await waitFor(async () => expect(await omar.get('/notifications/unread')).toEqual({ count: 1 }));
});

test('a closed app that is woken rings what is new, once, and drops stale reminders', async () => {
  const company = await newCompany();
  const [ada, omar] = [company.admin, await company.hire('Omar Haddad')];
  const [room, muted] = [await groupOf(ada, omar), await groupOf(ada, omar)];
  await omar.patch(`/rooms/${muted.id}/me`, { alerts: 'none' });
  const assign = (title, more) => ada.post('/todos', { title, assigneeId: omar.id, ...more });
  const call = await assign('Call', { due: '2099-01-05', dueTime: '10:00' });
  withBackgroundWork(() => null);
  await launch(omar);
  await waitFor(() => expect([socket.isOpen, scheduled.size]).toEqual([true, 1]));
  screen.unmount();
  // As when the system has ended the process.
  useConnection.setState({ token: null });

  await omar.patch(`/todos/${call.id}`, { status: 'done' });
  ada.socket = await ada.connect();
  await say(ada, room, 'Lunch?');
  await say(ada, muted, '@Omar hush');
  ada.socket.close();
  await assign('Book a room');
  await wake();
  await wake();
  expect(rung.map(({ content }) => content.body)).toEqual(['Lunch?', 'Book a room']);
  expect(scheduled.size).toBe(0);
});

test('the mail about what I miss has a switch', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/more');
  await press('Mail me what I miss', 'switch');
  await waitFor(async () => expect(await admin.get('/me')).toMatchObject({ missedMail: false }));
});

test('quiet hours start as 22:00 to 07:00', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/more');
  await press(/^Quiet hours/);
  await press('Save');
  await screen.findByText(/^(22|10):00.* – 0?7:00/);
  expect(await admin.get('/me')).toMatchObject({ quietFrom: '22:00', quietTo: '07:00' });
});

test('the tap that starts the app opens its subject, and signing out clears reminders', async () => {
  const { admin } = await newCompany();
  await admin.post('/todos', { title: 'Call', due: '2099-01-05', dueTime: '10:00' });
  tap({ content: { data: { link: '/holidays' } } });
  await launch(admin);
  await screen.findByText('Working days');

  await waitFor(() => expect(scheduled.size).toBe(1));
  act(() => useConnection.setState({ token: null }));
  await waitFor(() => expect(scheduled.size).toBe(0));
  await scheduleLocalReminders([reminder('late', HOUR)]);
  expect(scheduled.size).toBe(0);
});

describe('reminders on the phone', () => {
  beforeEach(() => keepRemindersOutOf({ quietFrom: null, quietTo: null }));

  test('the next 60 replace the set, without those that are past or in quiet hours', async () => {
    const many = Array.from({ length: 70 }, (_, index) =>
      reminder(`n${index}`, (70 - index) * HOUR),
    );
    await scheduleLocalReminders(many);
    expect([scheduled.size, scheduled.has('n69'), scheduled.has('n9')]).toEqual([60, true, false]);

    await scheduleLocalReminders([
      reminder('past', -MINUTE),
      reminder('soon', HOUR),
      reminder('night', 5 * HOUR),
    ]);
    expect([...scheduled.keys()]).toEqual(['soon', 'night']);
    await keepRemindersOutOf({ quietFrom: hoursOn(3), quietTo: hoursOn(7) });
    expect([...scheduled.keys()]).toEqual(['soon']);
  });

  test('one rings once, whether the phone or the server is first', async () => {
    const reminders = [reminder('phone', MINUTE), reminder('server', MINUTE)];
    await scheduleLocalReminders(reminders);
    scheduled.delete('phone');
    expect(await claimReminder('server')).toBe(true);
    await scheduleLocalReminders(reminders);
    expect(scheduled.size).toBe(0);
    expect(await claimReminder('phone')).toBe(false);
    expect(await claimReminder('never scheduled')).toBe(true);

    await scheduleLocalReminders([reminder('phone', 2 * MINUTE)]);
    expect([...scheduled.keys()]).toEqual(['phone']);
  });
});
