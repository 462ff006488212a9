import { addDays } from '@groupware/core/time';
import { button, choice, expect, scene, sheet, tab, test, text } from './support';

test('Today shows what needs me, and is worked off there', async ({ server, phone }) => {
  const company = await server.company({ timeZone: 'Europe/London' });
  const [ada, ben] = [company.admin, await company.hire('Ben Okafor')];
  const today = '2031-03-04';
  server.clock.set(`${today}T08:30:00Z`);
  await Promise.all([ada.renew(), ben.renew()]);
  await ada.post('/todos', { title: 'Send the invoice', due: addDays(today, -2) });
  await ben.post('/todos', {
    title: 'Call the bank',
    due: today,
    dueTime: '15:00',
    assigneeId: ada.id,
  });
  await ada.post('/todos', { title: 'Next week’s rota', due: addDays(today, 5) });
  const event = (title, hour) =>
    ada.post('/events', {
      title,
      start: `${today}T${hour}:00:00Z`,
      end: `${today}T${hour}:20:00Z`,
    });
  await Promise.all([event('Breakfast', '07'), event('Stand-up', '10')]);
  const claim = await ben.post('/approvals', {
    title: 'Train fare',
    body: '£40',
    approverIds: [ada.id],
  });

  const page = await phone(ada, '/favicon.ico');
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(`${server.url}/app/`);
  await expect(tab(page, 'Services, 2 things need you')).toBeVisible();
  await ben.post(`/approvals/${claim.id}/submit`);
  await tab(page, 'Services, 3 things need you').click();
  await expect(button(page, '1 request waits for your decision')).toBeVisible();
  await expect(button(page, 'Stand-up')).toBeVisible();
  await expect(text(page, /Breakfast|Next week/)).toBeHidden();
  await scene(page, 'today');

  await choice(page, 'Done: Send the invoice').click();
  await expect(tab(page, 'Services, 2 things need you')).toBeVisible();
  await button(page, 'Clock in').click();
  await expect(text(page, /^Clocked in$|this clock-in counts as outside/)).toBeVisible();
  await expect(button(page, 'Clock in')).toBeHidden();
  expect((await ada.get('/attendance/today')).record).not.toBeNull();
});

test('a calendar subscription is made and ended under My devices', async ({ server, phone }) => {
  const { admin } = await server.company();
  const page = await phone(admin, '/devices');
  await button(page, 'Subscribe a calendar app').click();
  const address = await page.getByTestId('calendar-address').innerText();
  await scene(page, 'calendar-address');
  expect(await (await fetch(address)).text()).toContain('BEGIN:VCALENDAR');
  await page.reload();
  await expect(button(page, 'Calendar subscription')).toContainText('Last used');
  await scene(page, 'calendar-subscription');
  await button(page, 'Calendar subscription').click();
  await button(sheet(page), 'End the subscription').click();
  await expect(text(page, 'The present address stops working')).toBeVisible();
  await button(sheet(page), 'End the subscription').click();
  await expect(button(page, 'Subscribe a calendar app')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
