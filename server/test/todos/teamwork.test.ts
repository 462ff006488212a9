import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { download, upload } from '../support/files';
import { assigned, expectStatus, noticeKinds, notices, team, titles } from './team';

const server = await sharedServer();
const due = '2027-03-10';

/** Every call that names a to-do. */
const callsOn = ({ id, steps }, extensionId = 'none') =>
  [
    ['GET', ''],
    ['GET', '/history'],
    ['PATCH', '', { status: 'done', expected: { title: 'guess' } }],
    ['DELETE', ''],
    ['POST', '/restore'],
    ['POST', '/steps', { title: 'x' }],
    ['PATCH', `/steps/${steps[0].id}`, { done: true }],
    ['DELETE', `/steps/${steps[0].id}`],
    ['POST', '/comments', { text: 'x' }],
    ['DELETE', '/comments/none'],
    ['POST', '/progress', { done: 'x' }],
    ['POST', '/hand-back', { reason: 'x' }],
    ['POST', '/extensions', { due: '2027-04-01', reason: 'x' }],
    ['POST', `/extensions/${extensionId}/decision`, { decision: 'approved' }],
    ['DELETE', `/extensions/${extensionId}`],
  ].map(([method, path, body]) => [method, `/todos/${id}${path}`, body]);

const LISTS = [
  '?q=secret',
  '?view=assigned',
  '?view=requests',
  '?view=trash',
  '?status=done',
  '/labels',
  '/reminders',
  '/workloads',
];

test('for anyone but its creator and assignee, a to-do does not exist by any route', async () => {
  const { company, ada, omar } = await team(server);
  const people = [ada, omar, await company.hire('Hana Sato', { role: 'hr' })];
  await ada.patch(`/people/${omar.id}`, { managerId: people[2].id });
  const { admin: stranger } = await server.company();
  const sockets = new Map();
  for (const person of [...people, stranger]) sockets.set(person, await person.connect());
  let round = 0;

  async function run(creator, assignee, fate) {
    const secret = `secret-${round++}-`;
    const fileId = await upload(creator);
    const todo = await creator.post('/todos', {
      title: secret,
      labels: [secret],
      steps: [{ title: 'step' }],
      attachmentIds: [fileId],
      assigneeId: assignee.id,
      due,
      dueTime: '10:00',
    });
    const outsiders = [...sockets.keys()].filter((person) => ![creator, assignee].includes(person));
    await assignee.post(`/todos/${todo.id}/comments`, {
      text: '@Ada @Omar @Hana',
      mentions: outsiders.map(({ id }) => id),
    });
    await expectStatus(download(assignee, fileId), 200);
    await creator.post('/todos/bulk', { ids: [todo.id], action: fate });

    for (const outsider of outsiders) {
      for (const call of callsOn(todo)) await expectStatus(outsider.send(...call), 404);
      await expectStatus(download(outsider, fileId), 404);
      const seen = [
        await outsider.post('/todos/bulk', { ids: [todo.id], action: 'finish' }),
        await notices(outsider),
        String((await outsider.send('GET', '/todos/export?format=csv')).bytes),
        await outsider.list(`/todos?personId=${assignee.id}&assigneeId=${assignee.id}`),
        await Promise.all(LISTS.map((list) => outsider.list(`/todos${list}`))),
      ];
      expect(JSON.stringify(seen)).not.toContain(secret);
      expect(JSON.stringify(sockets.get(outsider).frames)).not.toContain(todo.id);
    }
  }
  const person = fc.nat(2).map((index) => people[index]);
  await fc.assert(
    fc.asyncProperty(person, person, fc.constantFrom('reopen', 'finish', 'delete'), run),
    {
      seed: 18,
      numRuns: 6,
      examples: [[omar, omar, 'reopen']],
    },
  );
  expect(await stranger.get('/todos/counts')).toEqual({ today: 0, overdue: 0 });
  await expectStatus(stranger.send('POST', '/todos', { title: 'x', assigneeId: omar.id }), 422);
});

test('the assignee works on it, and only the creator changes or deletes it', async () => {
  const { ada, omar, path, todo } = await assigned(server, { due });
  expect(todo.can).toMatchObject({
    edit: true,
    work: true,
    handBack: false,
    askForTime: false,
    decide: false,
    restore: false,
  });
  expect((await omar.get(path)).can).toMatchObject({
    edit: false,
    work: true,
    handBack: true,
    askForTime: true,
  });
  for (const change of [
    { title: 'x' },
    { due: null },
    { dueTime: '10:00' },
    { notes: 'x' },
    { assigneeId: ada.id },
    { repeat: { rule: 'FREQ=DAILY' } },
  ]) {
    await expectStatus(omar.send('PATCH', path, change), 403);
  }
  await expectStatus(omar.send('DELETE', path), 403);

  const [hers, his] = [await upload(ada), await upload(omar)];
  await ada.patch(path, { attachmentIds: [hers] });
  const own = { remindBeforeMin: 60, steps: [{ title: 'Draft' }], status: 'done' };
  expect(await omar.patch(path, { ...own, attachmentIds: [his] })).toMatchObject({
    ...own,
    attachmentIds: [hers, his],
  });
  await omar.patch(path, { status: 'open' });

  await expectStatus(omar.send('POST', `${path}/hand-back`, { reason: ' ' }), 422);
  await omar.post(`${path}/hand-back`, { reason: 'I am away' });
  await expectStatus(omar.send('GET', path), 404);
  await expectStatus(download(omar, hers), 404);
  expect(await titles(ada)).toEqual(['Invoice']);
  expect((await notices(ada)).at(-1)).toMatchObject({
    kind: 'todo_handed_back',
    body: 'Invoice: I am away',
  });
});

test('steps ticked at once all count, and can be renamed, reordered and removed', async () => {
  const steps = [...'abcdefgh'].map((title) => ({ title }));
  const { ada, omar, path, todo } = await assigned(server, { steps });
  const stepPath = (index) => `${path}/steps/${todo.steps[index].id}`;
  await atOnce(8, (index) => (index % 2 ? ada : omar).patch(stepPath(index), { done: true }));
  await omar.patch(stepPath(7), { position: 0, title: 'H' });
  await omar.delete(stepPath(1));
  const after = await omar.post(`${path}/steps`, { title: 'i' });
  expect(after.steps.map(({ title }) => title).join('')).toBe('Hacdefgi');
  expect(after.steps.filter(({ done }) => done)).toHaveLength(7);
  await expectStatus(omar.send('PATCH', stepPath(1), { done: false }), 404);
});

test('one timeline, and a blocker stays until the next update', async () => {
  const { ada, omar, path } = await assigned(server, { due });
  await ada.patch(path, { due: '2027-03-12', title: 'Invoice' });
  const comment = await omar.post(`${path}/comments`, { text: 'Which rate, @Ada?' });
  expect(comment).toMatchObject({
    text: 'Which rate, @Ada?',
    mentions: [ada.id],
    authorId: omar.id,
  });
  await omar.post(`${path}/progress`, { blockedBy: 'Legal' });
  await ada.post(`${path}/comments`, { text: 'The old one' });
  expect(await ada.get(path)).toMatchObject({ blocked: true, blockedBy: 'Legal', commentCount: 2 });
  await expectStatus(omar.send('POST', `${path}/progress`, { done: ' ' }), 422);
  await omar.post(`${path}/progress`, { next: 'Send it' });
  expect((await ada.get(path)).blocked).toBe(false);

  expect(await omar.list(`${path}/history?limit=2`)).toMatchObject([
    { kind: 'progress', next: 'Send it' },
    { kind: 'comment', author: { name: 'Ada Admin' } },
    { kind: 'progress', blockedBy: 'Legal' },
    { id: comment.id },
    { kind: 'changed', authorId: ada.id, changes: [{ field: 'due', from: due, to: '2027-03-12' }] },
    { kind: 'created' },
  ]);
  await expectStatus(ada.send('DELETE', `${path}/comments/${comment.id}`), 403);
  await omar.delete(`${path}/comments/${comment.id}`);
  expect((await ada.get(path)).commentCount).toBe(1);
});

test('one request at a time; approval moves the day and keeps the original', async () => {
  const { ada, omar, path } = await assigned(server, { due, dueTime: '15:00' });
  const ask = (day) => omar.send('POST', `${path}/extensions`, { due: day, reason: 'Rates' });
  const decide = (who, { id }, decision) =>
    who.send('POST', `${path}/extensions/${id}/decision`, { decision });
  await expectStatus(ask(due), 422);
  const asked = await atOnce(4, () => ask('2027-03-12'));
  expect(asked.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422]);
  const first = asked.find(({ status }) => status === 201).body;
  expect(await ada.list('/todos?view=requests')).toMatchObject([
    { extension: first, can: { decide: true } },
  ]);
  await expectStatus(decide(omar, first, 'approved'), 403);
  expect((await decide(ada, first, 'rejected')).body.state).toBe('rejected');
  await expectStatus(decide(ada, first, 'approved'), 409);
  expect(await omar.get(path)).toMatchObject({ due, originalDue: null, extension: null });

  for (const day of ['2027-03-15', '2027-03-19'])
    await decide(ada, (await ask(day)).body, 'approved');
  expect(await omar.get(path)).toMatchObject({
    due: '2027-03-19',
    dueTime: '15:00',
    originalDue: due,
  });
  await ask('2027-03-22');
  expect((await ada.patch(path, { due: '2027-03-23' })).extension).toBeNull();
});

test('each act notifies the other person, never the one who acted', async () => {
  const { company, ada, omar, path, todo } = await assigned(server, { due });
  const mina = await company.hire('Mina Park');
  await omar.post(`${path}/comments`, { text: 'On it' });
  await ada.post(`${path}/comments`, { text: 'Thanks @Omar' });
  const { id } = await omar.post(`${path}/extensions`, { due: '2027-03-11', reason: 'Busy' });
  await ada.post(`${path}/extensions/${id}/decision`, { decision: 'approved' });
  await ada.patch(path, { assigneeId: mina.id });
  await atOnce(3, () => mina.patch(path, { status: 'done' }));
  expect(await noticeKinds(omar)).toEqual([
    'todo_assigned',
    'mention',
    'todo_extension_approved',
    'todo_unassigned',
  ]);
  expect(await noticeKinds(ada)).toEqual(['todo_comment', 'todo_extension_pending', 'todo_done']);
  expect(await notices(mina)).toMatchObject([
    { kind: 'todo_assigned', refId: todo.id, link: path },
  ]);
});

test('different fields both stand; the same field tells the second', async () => {
  const { ada, omar, path } = await assigned(server, {
    labels: ['a'],
    repeat: { rule: 'FREQ=DAILY' },
  });
  await Promise.all([
    ada.patch(path, { notes: 'N', expected: { notes: null } }),
    ada.patch(path, { labels: ['b'], expected: { labels: ['a'], repeat: { rule: 'FREQ=DAILY' } } }),
    omar.patch(path, { remindBeforeMin: 5, expected: { remindBeforeMin: null, status: 'open' } }),
  ]);
  expect(await ada.get(path)).toMatchObject({ notes: 'N', labels: ['b'], remindBeforeMin: 5 });

  const answers = await atOnce(5, (index) =>
    ada.send('PATCH', path, { title: `Title ${index}`, expected: { title: 'Invoice' } }),
  );
  const [winner, ...losers] = answers.sort((a, b) => a.status - b.status);
  for (const loser of losers) {
    expect(loser).toMatchObject(
      refusal(409, 'conflict', { changed: ['title'], current: { title: winner.body.title } }),
    );
  }
});

test('an exit returns open to-dos to their creators and passes given ones on', async () => {
  const { company, ada, omar } = await team(server);
  const [mina, lena] = [await company.hire('Mina Park'), await company.hire('Lena Berg')];
  await ada.patch(`/people/${omar.id}`, { managerId: mina.id });
  const give = (from, to, title) => from.post('/todos', { title, assigneeId: to.id });
  for (const title of ['back 1', 'back 2']) await give(ada, omar, title);
  await omar.patch(`/todos/${(await give(ada, omar, 'finished')).id}`, { status: 'done' });
  await give(omar, lena, 'passed');
  await give(omar, omar, 'private');

  await ada.post('/appointments', { userId: omar.id, kind: 'exit', effective: '2027-03-01' });
  expect(await titles(ada)).toEqual(['back 1', 'back 2']);
  expect(await ada.list('/todos?view=assigned&status=done')).toMatchObject([
    { assignee: { name: 'Omar Haddad' } },
  ]);
  expect(await mina.list('/todos?view=assigned')).toMatchObject([
    { title: 'passed', assigneeId: lena.id },
  ]);
  expect(await titles(mina)).toEqual([]);
  expect(await noticeKinds(mina)).toEqual(['todo_passed_on']);
  expect(await noticeKinds(ada)).toEqual(['todo_done', 'todo_passed_on']);
});
