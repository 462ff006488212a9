import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { approvedLeave, leaveOn } from '../../../server/test/hr/team';
import { queryClient } from '../../src/api/queryClient';
import { socket } from '../../src/api/socket';
import { isElsewhere, rowsBySection, spotAt } from '../../src/screens/Todos/sharedLists/rows';
import { launch, newCompany, press, type } from '../support/app';

/** Ada's list, with Omar in it. */
async function project() {
  const company = await newCompany();
  const [ada, omar] = [company.admin, await company.hire('Omar Haddad')];
  const list = await ada.post('/todo-lists', { name: 'Launch', memberIds: [omar.id] });
  const add = (title, fields) => ada.post('/todos', { title, listId: list.id, ...fields });
  return { company, ada, omar, list, add, path: `/todo-lists/${list.id}` };
}

const settled = () =>
  waitFor(() => expect([socket.isOpen, queryClient.isFetching()]).toEqual([true, 0]));

test('a colleague’s tick changes the header without a fetch', async () => {
  const { ada, omar, add, path } = await project();
  const [{ id }] = [await add('Book the hall'), await add('Order posters')];
  await launch(omar, path);
  await screen.findByText('0 of 2 done');
  await settled();
  await ada.patch(`/todos/${id}`, { title: 'Book the big hall' });
  await screen.findByText('Book the big hall');
  await settled();
  const fetched = [];
  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'fetch') fetched.push(query.queryKey[1]);
  });
  await ada.patch(`/todos/${id}`, { status: 'done' });
  await screen.findByText('1 of 2 done');
  unsubscribe();
  expect(screen.queryByText('Book the big hall')).toBeNull();
  expect(fetched.filter((section) => ['list', 'shared'].includes(section))).toEqual([]);
});

test('quick add in a section adds there, and a name means the member who has it', async () => {
  const { company, ada, omar, list, path } = await project();
  await company.hire('Omar Said', { email: 'said@example.test' });
  const { id: sectionId } = await ada.post(`${path}/sections`, { name: 'Print' });
  await launch(ada, path);
  await press('Add to Print');
  await type({ 'Quick add': 'Order posters @Omar' });
  await press('Add');
  await screen.findByText('Added: Order posters');
  expect(await omar.list('/todos')).toMatchObject([{ listId: list.id, sectionId }]);
});

test('taking a to-do that falls due in one’s leave says so', async () => {
  const { ada, omar, add, path } = await project();
  await approvedLeave(omar, ada, leaveOn('2031-03-10', '2031-03-12', { type: 'unpaid' }));
  await add('Book the hall', { due: '2031-03-11' });
  await launch(omar, path);
  await press('Take: Book the hall');
  await screen.findByText(/^You are away/);
  expect(await omar.list('/todos')).toMatchObject([{ title: 'Book the hall' }]);
});

test('assigning many names those whose list the person is not in', async () => {
  const { company, ada, add } = await project();
  const priya = await company.hire('Priya Nair');
  await add('Book the hall', { assigneeId: ada.id });
  await ada.post('/todos', { title: 'Call the bank' });
  await launch(ada, '/todos');
  fireEvent(await screen.findByText('Book the hall'), 'longPress');
  await press('Select: Call the bank', 'checkbox');
  await press('Assign');
  await press(/Priya Nair/, 'checkbox');
  await screen.findByText('Priya Nair is not a member of Launch');
  expect(await priya.list('/todos')).toMatchObject([{ title: 'Call the bank' }]);
});

test('a to-do of an archived list offers no way to change it', async () => {
  const { ada, add, path } = await project();
  const { id } = await add('Book the hall', { due: '2031-03-11', steps: [{ title: 'Ring them' }] });
  await ada.patch(path, { archived: true });
  await launch(ada, `/todos/${id}`);
  await screen.findByText(/This list is archived/);
  const enabled = (role) => screen.queryAllByRole(role, { disabled: false });
  expect(enabled('checkbox')).toEqual([]);
  expect(enabled('button')).toEqual([screen.getByRole('button', { name: /Launch/ })]);
  expect(screen.queryByLabelText(/Comment|Add a step/)).toBeNull();
});

describe('the rows of a list', () => {
  const sections = ['print', 'press', 'party'].map((id) => ({ id, name: id }));
  const [loose, poster] = [
    { id: 'loose', sectionId: null },
    { id: 'poster', sectionId: 'print' },
  ];
  const rowsOf = (todos, hasMore = false) => rowsBySection(todos, sections, hasMore);
  const ids = (rows) => rows.map(({ id }) => id);

  test('an empty section shows once its to-dos cannot be on a later page', () => {
    expect(ids(rowsOf([loose, poster], true))).toEqual(['loose', 'print', 'poster']);
    expect(ids(rowsOf([poster]))).toEqual(['print', 'poster', 'press', 'party']);
  });

  test('a to-do whose section has not loaded yet is still shown', () => {
    expect(ids(rowsOf([{ id: 'early', sectionId: 'new' }], true))).toEqual(['early']);
  });

  test('each gap is a place, and the two beside a row are where it is', () => {
    const rows = rowsOf([loose, poster]);
    expect([0, 1, 2, 3, 4].map((gap) => spotAt(rows, gap))).toEqual([
      { sectionId: null, after: null },
      { sectionId: null, after: loose },
      { sectionId: 'print', after: null },
      { sectionId: 'print', after: poster },
      { sectionId: 'press', after: null },
    ]);
    const gaps = [-1, 0, 1, 2, 3, 4, 5, 6];
    expect(gaps.filter((gap) => isElsewhere(rows, 2, gap))).toEqual([0, 1, 4, 5]);
  });
});
