import { weekOf } from '@groupware/core/calendar';
import { addDays } from '@groupware/core/time';
import { button, choice, expect, field, fill, scene, sheet, test, text } from './support';

const day = (page, name) => page.getByRole('radio', { name });

async function openOnTenthOfMarch(page) {
  await page.clock.setFixedTime('2027-03-10T08:00:00Z');
  await page.reload();
  await expect(text(page, 'March 2027')).toBeVisible();
}

test('an event is planned in 10-minute steps, reaches its attendee and is cancelled', async ({
  server,
  phone,
}) => {
  const company = await server.company({ timeZone: 'Europe/London' });
  const ben = await company.hire('Ben Ode');
  const page = await phone(company.admin, '/calendar');
  await openOnTenthOfMarch(page);
  await expect(text(page, 'Nothing here yet')).toBeVisible();
  await scene(page, 'calendar-empty');

  await button(page, 'New event').click();
  await fill(page, { Title: 'Design review', 'Start time': '14:05', Place: 'Dock room' });
  await button(page, 'Save').click();
  await expect(text(page, '10-minute steps').first()).toBeVisible();
  await fill(page, { 'Start time': '14:10', 'Start day': '2027-03-29' });
  await expect(field(page, 'End time')).toHaveValue('15:10');
  await expect(field(page, 'End day')).toHaveValue('2027-03-29');
  await expect(text(page, '10-minute steps')).toHaveCount(0);
  await button(page, 'Attendees').click();
  await choice(page, 'Ben Ode').click();
  await button(sheet(page), /1/).click();
  await button(page, 'Reminder').click();
  await choice(page, '10 minutes before').click();
  await scene(page, 'event-form');
  await button(page, 'Save').click();

  await expect(day(page, /29 March, 1 entry/)).toBeChecked();
  expect(await ben.list('/events?from=2027-03-29&to=2027-03-29')).toMatchObject([
    { start: '2027-03-29T13:10:00.000Z', place: 'Dock room', reminderMin: 10 },
  ]);
  await button(page, /Design review/).click();
  await expect(text(page, /^Organiser/)).toBeVisible();
  await scene(page, 'event');
  await button(page, 'Cancel event').click();
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, 'Nothing here yet')).toBeVisible();
});

test('month, week and day start on Sunday and mark holidays', async ({ server, phone }) => {
  const { admin } = await server.company({ timeZone: 'Europe/London' });
  await admin.post('/holidays', { date: '2027-03-12', name: 'Founders’ Day' });
  const plan = (title, start, end, more) => admin.post('/events', { title, start, end, ...more });
  await plan('Stand-up', '2027-03-10T09:30:00Z', '2027-03-10T09:40:00Z', { place: 'Dock room' });
  await plan('Supplier call', '2027-03-10T20:00:00Z', '2027-03-10T21:00:00Z');
  await plan('Workshop', '2027-03-10T13:00:00Z', '2027-03-10T18:00:00Z');
  await plan('Lunch', '2027-03-10T12:30:00Z', '2027-03-10T13:30:00Z');
  await plan('Trade fair', '2027-03-09', '2027-03-10', { allDay: true, workspaceWide: true });
  const page = await phone(admin, '/calendar', { viewport: { width: 320, height: 720 } });
  await openOnTenthOfMarch(page);

  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Sunday.* 28 February/);
  await expect(day(page, /12 March, Founders’ Day/)).toBeVisible();
  await expect(day(page, /10 March, Today, 5 entries/)).toBeChecked();
  await scene(page, 'month');

  await choice(page, 'Week').click();
  await expect(page.getByRole('radio')).toHaveCount(7);
  await expect(button(page, /Trade fair/)).toHaveCount(2);
  await expect(text(page, 'Founders’ Day')).toBeVisible();
  await scene(page, 'week');

  await choice(page, 'Day').click();
  await expect(button(page, /Supplier call/)).toBeVisible();
  const heightOf = async (name) => (await button(page, name).boundingBox()).height;
  expect(await heightOf(/Workshop/)).toBe(5 * (await heightOf(/Supplier call/)));
  await expect(button(page, 'Add an event at 14:00')).toHaveCount(0);
  await scene(page, 'day');
  await button(page, 'Add an event at 11:00').click();
  await expect(field(page, 'End time')).toHaveValue('12:00');

  await fill(page, { 'Start time': '23:00' });
  await expect(field(page, 'End day')).toHaveValue('2027-03-11');
  await page.getByRole('switch', { name: 'All day' }).click();
  await expect(field(page, 'End day')).toHaveValue('2027-03-10');
});

test('a weekly meeting warns of leave, outlives a reload as a draft, and loses one date', async ({
  server,
  phone,
}) => {
  const company = await server.company({ timeZone: 'Europe/London' });
  const [ada, ben] = [company.admin, await company.hire('Ben Ode')];
  const year = new Date().getUTCFullYear() + 1;
  const tuesday = addDays(weekOf(`${year}-06-15`)[0], 2);
  const leave = await ben.post('/leave/requests', { type: 'unpaid', start: tuesday, end: tuesday });
  await ada.post(`/leave/requests/${leave.id}/decision`, { decision: 'approved' });
  const link = `https://meet.example.test/${'room-'.repeat(30)}7`;

  const page = await phone(ada, '/calendar');
  await button(page, 'New event').click();
  await fill(page, { Title: 'Team meeting', 'Start day': addDays(tuesday, -1), Place: link });
  await fill(page, { 'Start time': '10:00' });
  await button(page, /^Repeat/).click();
  await choice(page, /^Every week on Mon[^,]*$/).click();
  await fill(page, { 'Start day': tuesday, Notes: 'Bring your figures.' });
  await button(page, 'Attendees').click();
  await choice(page, 'Ben Ode').click();
  await button(sheet(page), /1/).click();
  await expect(text(page, /Ben Ode is .*June/)).toBeVisible();
  await scene(page, 'event-form-away');

  await page.reload();
  await button(page, 'New event').click();
  await expect(text(page, 'Draft restored')).toBeVisible();
  await expect(field(page, 'End day')).toHaveValue(tuesday);
  await button(page, 'Save').click();
  await choice(page, 'Week').click();
  await button(page, 'Next week').click();
  await expect(button(page, /Team meeting/)).toBeVisible();
  await scene(page, 'week-series');
  await button(page, /Team meeting/).click();
  await expect(text(page, 'Every week on Tue')).toBeVisible();
  await expect(page.getByRole('link', { name: link })).toBeVisible();
  await scene(page, 'event-turn');
  await button(page, 'Cancel this date only').click();
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, 'Event cancelled')).toBeVisible();
  expect(await ben.list(`/events?from=${tuesday}&to=${addDays(tuesday, 14)}`)).toMatchObject([
    { occurrence: tuesday, notes: 'Bring your figures.' },
    { occurrence: addDays(tuesday, 14) },
  ]);
});

test('an event made at 09:00 in Kathmandu is renamed from London', async ({ server, phone }) => {
  const { admin } = await server.company({ timeZone: 'Asia/Kathmandu' });
  const times = { start: '2027-03-02T03:15:00.000Z', end: '2027-03-02T04:15:00.000Z' };
  const { id } = await admin.post('/events', { title: 'Call', ...times });
  const page = await phone(admin, `/events/${id}`, { timezoneId: 'Europe/London' });
  await button(page, 'Edit event').click();
  await fill(page, { Title: 'Sales call' });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Sales call' })).toBeVisible();
  expect(await admin.get(`/events/${id}`)).toMatchObject(times);
});
