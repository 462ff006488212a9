import { describe, expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { essence, fixture, sendFile } from './files';

const server = await sharedServer();

const PLAN = [
  'Task,Section,Assignee,Due,Status',
  'Book the hall,Venue,Omar Haddad,2027-03-20,',
  'Print flyers,Publicity,LENA@example.test,,',
  'Pay the deposit,venue ,omar,,done',
  'Hire a band,,Sam,,',
  'Order chairs,Venue,Olga Outside,,',
  'Post the news,Publicity,"Haddad, Omar",,',
].join('\n');

async function team() {
  const company = await server.company();
  const { admin } = company;
  const [omar, lena] = [await company.hire('Omar Haddad'), await company.hire('Lena Fischer')];
  const sams = [
    await company.hire('Sam Lee'),
    await company.hire('Sam Roy', { email: 'roy@example.test' }),
  ];
  const memberIds = [omar, lena, ...sams].map(({ id }) => id);
  const newList = (name) => admin.post('/todo-lists', { name, memberIds });
  return {
    admin,
    omar,
    lena,
    newList,
    list: await newList('Launch'),
    olga: await company.hire('Olga Outside'),
  };
}

/** Each to-do with its section's name and its assignee's, the open ones first. */
async function contents(member, { id }) {
  const { sections } = await member.get(`/todo-lists/${id}`);
  const todos = [
    ...(await member.list(`/todos?listId=${id}`)),
    ...(await member.list(`/todos?listId=${id}&status=done`)),
  ];
  const lines = todos.map(({ title, sectionId, assignee }) =>
    [sections.find((section) => section.id === sectionId)?.name, title, assignee?.name].join('|'),
  );
  return { todos, lines };
}

test('a file goes into a list with its sections, and the assignees who fit one member', async () => {
  const { admin, omar, list } = await team();
  const preview = await sendFile(admin, PLAN, `listId=${list.id}&preview=true`);
  expect(preview.body.sample[2]).toMatchObject({ section: 'Venue', assignee: { id: omar.id } });
  expect((await contents(admin, list)).lines).toEqual([]);

  const { body } = await sendFile(admin, PLAN, `listId=${list.id}`);
  expect(body).toEqual(preview.body);
  expect(body.skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '5 “Sam” fits several members, so it is unassigned.',
    '6 “Olga Outside” is not a member of this list, so it is unassigned.',
  ]);
  expect((await contents(omar, list)).lines).toEqual([
    '|Hire a band|',
    'Venue|Book the hall|Omar Haddad',
    'Venue|Order chairs|',
    'Publicity|Print flyers|Lena Fischer',
    'Publicity|Post the news|Omar Haddad',
    'Venue|Pay the deposit|Omar Haddad',
  ]);
  expect(await omar.list('/notifications')).toMatchObject([{ kind: 'todo_assigned' }]);
});

test('Todoist’s sections stay sections, and are no labels', async () => {
  const { admin, list } = await team();
  await sendFile(
    admin,
    fixture('todoist.csv').replace('Lee (8)', 'Lena Fischer (8)'),
    `listId=${list.id}`,
  );
  const { todos, lines } = await contents(admin, list);
  expect([lines[1], todos[1].labels]).toEqual(['Accounts|File the VAT return|Lena Fischer', []]);
});

test('the same file adds nothing to that list again, whoever sends it, but does to another', async () => {
  const { admin, omar, lena, list, newList } = await team();
  const answers = await atOnce(3, (index) =>
    sendFile([admin, omar, lena][index], PLAN, `listId=${list.id}`),
  );
  expect(answers.map(({ body }) => body.added).sort()).toEqual([0, 0, 6]);
  expect((await admin.get(`/todo-lists/${list.id}`)).counts).toMatchObject({ open: 5, done: 1 });
  expect((await sendFile(admin, PLAN, `listId=${(await newList('Again')).id}`)).body.added).toBe(6);
  expect((await sendFile(admin, PLAN)).body).toMatchObject({
    added: 6,
    ignoredColumns: ['Section', 'Assignee'],
  });
});

describe.each(['csv', 'ics'])('%s', (format) => {
  test('a list exports whole, for any member, and comes back the same in another', async () => {
    const { admin, omar, lena, list, newList } = await team();
    await sendFile(admin, PLAN, `listId=${list.id}`);
    await lena.post('/todos', { title: 'Private' });
    const before = await contents(admin, list);
    await omar.post(`/todos/${before.todos[0].id}/comments`, { text: 'Jazz?' });
    const { bytes } = await lena.send('GET', `/todos/export?format=${format}&listId=${list.id}`);
    expect((await sendFile(lena, bytes, `listId=${list.id}`)).body.added).toBe(0);

    const copy = await newList('Copy');
    expect((await sendFile(lena, bytes, `listId=${copy.id}`)).body.skipped).toEqual([]);
    const after = await contents(admin, copy);
    expect([after.lines, essence(after.todos)]).toEqual([before.lines, essence(before.todos)]);
    expect(after.todos[0].commentCount).toBe(1);
  });
});

test('a list does not exist for an outsider, and an archived one takes nothing', async () => {
  const { admin, olga, list } = await team();
  const query = `listId=${list.id}`;
  expect(await sendFile(olga, PLAN, `${query}&preview=true`)).toMatchObject(refusal(404));
  expect(await olga.send('GET', `/todos/export?${query}`)).toMatchObject(refusal(404));
  await admin.patch(`/todo-lists/${list.id}`, { archived: true });
  expect((await sendFile(admin, PLAN, `${query}&preview=true`)).status).toBe(422);
  expect((await admin.send('GET', `/todos/export?${query}`)).status).toBe(200);
});

test('a preview knows a list’s limits', async () => {
  const { admin, list } = await team();
  const preview = (file) => sendFile(admin, file, `listId=${list.id}&preview=true`);
  expect(await preview(`Title\n${'Row\n'.repeat(5001)}`)).toMatchObject(refusal(422, 'list_full'));
  const rows = Array.from({ length: 101 }, (_, index) => `Row,Part ${index}`);
  expect((await preview(['Title,Section', ...rows].join('\n'))).body).toMatchObject({
    added: 101,
    skipped: [{ row: 102, field: 'Section' }],
  });
});
