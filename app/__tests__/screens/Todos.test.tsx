import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scheduled } from 'expo-notifications';
import { itemsOf } from '../../src/api/paged';
import { queryClient } from '../../src/api/queryClient';
import { socket } from '../../src/api/socket';
import { receiveTodos } from '../../src/api/todoCache';
import { todosQuery } from '../../src/api/todoLists';
import { describeRepeat } from '../../src/components/repeats/wording';
import { goOffline, launch, newCompany, press, type } from '../support/app';

/** The title of each card, every time that it renders. */
const mockRendered = [];
jest.mock('../../src/screens/Todos/list/marks', () => {
  const marks = jest.requireActual('../../src/screens/Todos/list/marks');
  const useMarks = (todo, own) => mockRendered.push(todo.title) && marks.useMarks(todo, own);
  return { ...marks, useMarks };
});

const settled = () =>
  waitFor(() => expect([socket.isOpen, queryClient.isFetching()]).toEqual([true, 0]));
const isGone = (title) => waitFor(() => expect(screen.queryAllByText(title).length).toBe(0));

test('three taps add one to-do, from the line and from the form', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/todos');
  await screen.findByText('Nothing here yet');
  await press('New to-do');
  const tapThrice = (name) => {
    const button = screen.getByRole('button', { name });
    for (let tap = 0; tap < 3; tap++) fireEvent.press(button);
  };
  await type({ 'Quick add': 'Order paper !high' });
  tapThrice('Add');
  await screen.findByText('Added: Order paper');
  await press('Open the full form');
  await type({ Title: 'Order ink' });
  tapThrice('Save');
  await screen.findByText('Order ink');
  expect(await admin.list('/todos')).toMatchObject([
    { title: 'Order paper', priority: 'high' },
    { title: 'Order ink' },
  ]);
});

test('one tick, here or elsewhere, renders one card and fetches no list', async () => {
  const { admin } = await newCompany();
  const todos = [];
  for (const title of ['A', 'B', 'C', 'D', 'E']) todos.push(await admin.post('/todos', { title }));
  await launch(admin, '/todos');
  await screen.findByText('E');
  await settled();
  // Once a live change is drawn, so is the reload that follows connecting.
  await admin.patch(`/todos/${todos[4].id}`, { title: 'E2' });
  await screen.findByText('E2');
  await settled();
  const circle = await screen.findByRole('checkbox', { name: 'Done: B' });
  const fetches = [];
  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'fetch') fetches.push(query.queryKey);
  });
  mockRendered.length = 0;

  fireEvent.press(circle);
  await isGone('B');
  await admin.patch(`/todos/${todos[3].id}`, { title: 'D2' });
  await screen.findByText('D2');
  expect([...new Set(mockRendered)]).toEqual(['B', 'D2']);
  expect(fetches.filter(([topic, section]) => topic === 'todos' && section === 'list')).toEqual([]);
  unsubscribe();
});

test('a patched list neither drops nor repeats a row at the edge of a page', async () => {
  const { admin } = await newCompany();
  const add = (title, due) => admin.post('/todos', { title, due });
  const [, edge] = [
    await add('1', '2031-03-01'),
    await add('5', '2031-03-05'),
    await add('9', '2031-03-09'),
  ];
  await launch(admin, '/more');
  await settled();
  const query = todosQuery({ view: 'mine', limit: '2' });
  const shown = () => itemsOf(queryClient.getQueryData(query.queryKey)).map(({ title }) => title);
  await queryClient.fetchInfiniteQuery(query);

  receiveTodos([await admin.patch(`/todos/${edge.id}`, { status: 'done' })]);
  receiveTodos([await add('3', '2031-03-03'), await add('7', '2031-03-07')]);
  receiveTodos([edge]);
  expect(shown()).toEqual(['1', '3']);
  const { nextCursor } = queryClient.getQueryData(query.queryKey).pages[0];
  expect((await admin.get(`/todos?cursor=${nextCursor}`)).items).toMatchObject([
    { title: '7' },
    { title: '9' },
  ]);
});

test('a refused tick rolls back with a message', async () => {
  const { admin } = await newCompany();
  await admin.post('/todos', { title: 'Report' });
  await launch(admin, '/todos');
  await screen.findByText('Report');
  goOffline();
  await press('Done: Report', 'checkbox');
  await screen.findByText('Offline, try again');
  await screen.findByRole('checkbox', { name: 'Done: Report', checked: false });
});

test('the phone schedules a reminder, and drops it once the to-do is done', async () => {
  const { admin } = await newCompany();
  await launch(admin, '/todos');
  await settled();
  const { id, dueAt } = await admin.post('/todos', {
    title: 'Ring',
    due: '2031-03-10',
    dueTime: '12:00',
  });
  const moments = () =>
    [...scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString());
  await waitFor(() => expect(moments()).toEqual([dueAt]));
  await admin.patch(`/todos/${id}`, { status: 'done' });
  await waitFor(() => expect(moments()).toEqual([]));
});

test('the assignee ticks a step, comments and hands it back', async () => {
  const company = await newCompany();
  const omar = await company.hire('Omar Haddad');
  const details = { title: 'Invoice', assigneeId: omar.id, steps: [{ title: 'Draft' }] };
  const { id } = await company.admin.post('/todos', details);
  await launch(omar, `/todos/${id}`);
  await press('Draft', 'checkbox');
  await screen.findByText('Omar Haddad ticked “Draft”');
  await type({ Comment: 'Half way' });
  await press('Send comment');
  await screen.findByText('Half way');
  expect(screen.queryByRole('button', { name: 'Edit to-do' })).toBeNull();
  await press('More actions');
  await press('Hand back');
  await type({ Reason: 'I am away' });
  await press('Hand back');
  await screen.findByText('Handed back to Ada Admin');
  expect(await company.admin.list('/todos')).toMatchObject([{ id, commentCount: 1 }]);
});

test('an edit that was left unsaved undoes no later change', async () => {
  const { admin } = await newCompany();
  const { id } = await admin.post('/todos', { title: 'Plan' });
  await launch(admin, `/todos/${id}`);
  await press('Edit to-do');
  await type({ Notes: 'My notes' });
  await press('Close');
  await admin.patch(`/todos/${id}`, { title: 'Plan B' });
  await screen.findByText('Plan B');
  await press('Edit to-do');
  await screen.findByDisplayValue('My notes');
  await screen.findByDisplayValue('Plan B');
  await press('Save');
  await screen.findByText('My notes');
  expect(await admin.get(`/todos/${id}`)).toMatchObject({ title: 'Plan B', notes: 'My notes' });
});

test('the trash restores one and is emptied of the rest', async () => {
  const { admin } = await newCompany();
  for (const title of ['Keep', 'Drop'])
    await admin.delete(`/todos/${(await admin.post('/todos', { title })).id}`);
  await launch(admin, '/todos/trash');
  await press('Restore: Keep');
  await isGone('Keep');
  await press('Empty the trash');
  await press('Delete');
  await isGone('Drop');
  expect(await admin.list('/todos')).toMatchObject([{ title: 'Keep' }]);
});

test('nothing is offered that cannot happen: moving others’ overdue to-dos, a past reminder', async () => {
  const company = await newCompany();
  const omar = await company.hire('Omar Haddad');
  const late = { title: 'Late', due: '2020-01-06', remindBeforeMin: 0, assigneeId: omar.id };
  await company.admin.post('/todos', late);
  await launch(omar, '/todos');
  await screen.findByText('Late');
  expect(screen.queryByText('Move all overdue to today')).toBeNull();
  await omar.post('/todos', { title: 'Own', due: '2020-01-07' });
  await screen.findByText('Move all overdue to today');
  await press('Late');
  await screen.findByText('Reminder · its moment has passed');
});

test.each([
  [{ rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH' }, 'Every 2 weeks on Mon, Thu'],
  [{ rule: 'FREQ=MONTHLY;BYDAY=-1FR;COUNT=3' }, 'Monthly on the last Fri, 3 times left'],
  [{ rule: 'FREQ=DAILY;INTERVAL=7', from: 'done' }, 'Every 7 days after done'],
  [{ rule: 'FREQ=DAILY', nonWorkingDay: 'skip' }, 'Every working day'],
  [{ rule: 'FREQ=YEARLY;BYMONTH=7;BYMONTHDAY=14' }, 'Every year on the 14th in July'],
])('%j reads as "%s"', (repeat, words) => {
  expect(describeRepeat(repeat)).toBe(words);
});
