import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, weekdayOf } from '@groupware/core/time';
import { leaveOn } from '../../../server/test/hr/team';
import { currentDay } from '../../src/i18n/format';
import { describeWarnings } from '../../src/screens/Todos/warnings/wording';
import { launch, newCompany, press, type } from '../support/app';

test('a holiday warns in quick add, and the day before takes its place', async () => {
  const { admin } = await newCompany();
  const date = addDays(currentDay(), 30);
  await admin.post('/holidays', { date, name: 'Founders’ day' });
  const check = { days: [date], assigneeIds: [admin.id] };
  const [{ dayBefore }] = (await admin.post('/todos/warnings', check)).items;
  await launch(admin, '/todos');
  await press('New to-do');
  await type({ 'Quick add': `Bake a cake ${date}` });
  await screen.findByText(/is a holiday: Founders’ day/);
  await press(/^Make it/);
  await press('Add');
  await screen.findByText('Added: Bake a cake');
  expect(await admin.list('/todos')).toMatchObject([{ due: dayBefore }]);
});

test('quick add says whom a name does not fit, and offers one in mid-sentence', async () => {
  const company = await newCompany();
  const omar = await company.hire('Omar Haddad');
  await company.hire('Sam Lee', { email: 'lee@example.test' });
  await company.hire('Sam Roy');
  await launch(company.admin, '/todos');
  await press('New to-do');
  await type({ 'Quick add': 'Order paper @Sam #office' });
  await screen.findByText(/@Sam fits 2 people/);
  await type({ 'Quick add': 'Order paper\nOrder ink @Zed' });
  await screen.findByText(/@Zed fits nobody/);

  await type({ 'Quick add': 'Ask @Omar about holiday on the 1st of every month' });
  await screen.findByText(/^Monthly on the 1st, from /);
  fireEvent.press(await screen.findByText('Assign to Omar Haddad'));
  await press('Add');
  await screen.findByText('Added: Ask @Omar about holiday');
  expect(await omar.list('/todos')).toHaveLength(1);
});

test('a pasted line warns, also of leave that is approved while it stands in the box', async () => {
  const company = await newCompany();
  const omar = await company.hire('Omar Haddad');
  const later = addDays(currentDay(), 30);
  const day = addDays(later, 3 - weekdayOf(later));
  const { id } = await omar.post('/leave/requests', leaveOn(day));
  await launch(company.admin, '/todos');
  await press('New to-do');
  await type({ 'Quick add': `Order paper on 2020-01-06\nOrder ink on ${day} @Omar` });
  await screen.findByText('It would be overdue at once');
  await company.admin.post(`/leave/requests/${id}/decision`, { decision: 'approved' });
  await screen.findByText(/Omar Haddad is away/);
});

test('each absence is told once, as a span of days', () => {
  const absence = (id, start, end) => ({ person: { id, name: id }, start, end });
  const absences = [
    absence('Omar', '2027-03-08', '2027-03-12'),
    absence('Lena', '2027-03-10', '2027-04-02'),
    absence('me', '2027-03-10', '2027-03-10'),
  ];
  const warning = { day: '2027-03-10', holiday: null, absences, dayBefore: null };
  expect(describeWarnings([warning, warning], 'me').split('\n')).toEqual([
    'Omar is away 8–12 March',
    'Lena is away 10 March – 2 April',
    'You are away 10 March',
  ]);
});

test('a to-do due today is moved from the leave form', async () => {
  const { admin } = await newCompany();
  await admin.post('/todos', { title: 'Water the plants', due: currentDay() });
  await launch(admin, '/leave');
  await press('Request leave');
  await press(/^Water the plants/);
  await press(/^Move$/);
  await waitFor(() => expect(screen.queryByText('To-dos due in these days')).toBeNull());
  expect((await admin.list('/todos'))[0].due > currentDay()).toBe(true);
});

test('a mail becomes a to-do, which the toast opens', async () => {
  const { admin } = await newCompany();
  const { id } = await admin.post('/mail', { to: [admin.email], subject: 'Lease' });
  await launch(admin, `/mail/${id}`);
  await press('Make a to-do');
  await press('Save');
  await press('View');
  await screen.findByText('Made from a mail');
  expect(await admin.list('/todos')).toMatchObject([{ title: 'Lease' }]);
});
