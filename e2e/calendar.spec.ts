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
  await plan('Trade fair', '2027-03-09', '2027-03-10', { allDay: true, workspaceWide: true });
  const page = await phone(admin, '/calendar', { viewport: { width: 320, height: 720 } });
  await openOnTenthOfMarch(page);

  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Sunday.* 28 February/);
  await expect(day(page, /12 March, Founders’ Day/)).toBeVisible();
  await expect(day(page, /10 March, Today, 3 entries/)).toBeChecked();
  await scene(page, 'month');

  await choice(page, 'Week').click();
  await expect(page.getByRole('radio')).toHaveCount(7);
  await expect(button(page, /Trade fair/)).toHaveCount(2);
  await expect(text(page, 'Founders’ Day')).toBeVisible();
  await scene(page, 'week');

  await choice(page, 'Day').click();
  await expect(button(page, /Supplier call/)).toBeVisible();
  await scene(page, 'day');
  await button(page, 'Add an event at 11:00').click();
  await expect(field(page, 'End time')).toHaveValue('12:00');
});
