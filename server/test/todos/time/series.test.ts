import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../../support';

const server = await sharedServer();

const WEEKLY = { title: 'Again', due: '2027-03-01', repeat: { rule: 'FREQ=WEEKLY' } };

const bulk = (member, action, todos, more = {}) =>
  member.post('/todos/bulk', { ids: todos.map(({ id }) => id), action, ...more });
const openDays = async (member) => (await member.list('/todos')).map(({ due }) => due);

async function finish(member, { id }) {
  const { nextId } = await member.patch(`/todos/${id}`, { status: 'done' });
  return nextId && member.get(`/todos/${nextId}`);
}

async function started(fields = WEEKLY) {
  const { admin } = await server.company({ timeZone: 'UTC', country: 'GB' });
  const first = await admin.post('/todos', fields);
  return { admin, first, second: await finish(admin, first) };
}

test.each([
  ['FREQ=MONTHLY;BYMONTHDAY=15', '2027-02-06'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=FR', '2027-01-20'],
  ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=15', '2028-01-06'],
])('counted from the day done, only the interval of %s counts', async (rule, due) => {
  server.clock.set('2027-01-06T13:00:00Z');
  const { second } = await started({ title: 'x', repeat: { rule, from: 'done' } });
  expect(second.due).toBe(due);
});

test.each([
  ['08:00', '2027-03-04'],
  ['19:00', '2027-03-03'],
])('a daily repeat at %s, finished late at 18:00, is next due %s', async (dueTime, due) => {
  server.clock.set('2027-03-03T18:00:00Z');
  const daily = { title: 'x', dueTime, repeat: { rule: 'FREQ=DAILY' } };
  const { admin, second } = await started({ ...daily, due: '2027-03-01' });
  expect(second).toMatchObject({ due, overdue: false });
  expect((await admin.post('/todos', daily)).due).toBe(due);
});

test('a repeat whose day is cleared is not moved to today', async () => {
  const { admin, second } = await started();
  const path = `/todos/${second.id}`;
  expect(await admin.send('PATCH', path, { due: null, repeat: second.repeat })).toMatchObject(
    refusal(422, 'invalid', { fields: { due: expect.stringContaining('needs a day') } }),
  );
  expect(await admin.patch(path, { due: null })).toMatchObject({ due: null, repeat: null });
});

test.each([
  ['2027-03-01', { rule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR,SA,SU;BYSETPOS=99' }],
  ['2027-03-01', { rule: 'FREQ=DAILY;INTERVAL=7;BYDAY=TU' }],
  ['2027-03-01', { rule: 'FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20' }],
  ['2027-03-06', { rule: 'FREQ=WEEKLY', nonWorkingDay: 'skip' }],
  ['2027-12-25', { rule: 'FREQ=YEARLY', nonWorkingDay: 'skip' }],
])('from %s, %o never comes round and is refused', async (due, repeat) => {
  const { admin } = await server.company({ country: 'GB' });
  const never = { status: 422, body: { message: expect.stringContaining('This repeat never') } };
  expect(await admin.send('POST', '/todos', { title: 'x', due, repeat })).toMatchObject(never);
  const { id } = await admin.post('/todos', { title: 'x', due });
  expect(await admin.send('PATCH', `/todos/${id}`, { repeat })).toMatchObject(never);
});

test.each([
  ['left in the trash', () => {}],
  ['worked on first', (admin, { id }) => admin.post(`/todos/${id}/comments`, { text: 'Hi' })],
])('a series goes on though its next one was deleted and %s', async (_, touch) => {
  const { admin, first, second } = await started();
  await touch(admin, second);
  await admin.delete(`/todos/${second.id}`);
  await bulk(admin, 'reopen', [first]);
  await finish(admin, first);
  await bulk(admin, 'restore', [second]);
  expect(await openDays(admin)).toEqual(['2027-03-08']);
});

test.each([
  ['finished', 'finish', 'reopen'],
  ['deleted', 'delete', 'restore'],
])('a next one that was %s by accident goes when the first is reopened', async (_, slip, undo) => {
  const { admin, first, second } = await started();
  await bulk(admin, slip, [second]);
  await bulk(admin, undo, [second]);
  await bulk(admin, 'reopen', [first]);
  expect(await openDays(admin)).toEqual(['2027-03-01']);
});

test('two of one series that are finished at once open one next', async () => {
  const { admin, first, second } = await started();
  await admin.patch(`/todos/${second.id}`, { notes: 'Mine' });
  await bulk(admin, 'reopen', [first]);
  await atOnce(2, (index) => bulk(admin, 'finish', [[first, second][index]]));
  expect(await openDays(admin)).toEqual(['2027-03-15']);
});

test('in any order of changes, finishing leaves a next one and no turn comes twice', async () => {
  const { admin } = await server.company({ timeZone: 'UTC' });
  let serial = 0;

  async function run(steps) {
    const q = `series-${++serial}-`;
    const first = await admin.post('/todos', { ...WEEKLY, title: q });
    /** The model: the day that each to-do was made for, whatever it has been moved to. */
    const turns = new Map([[first.id, first.due]]);
    let todos = [first];
    let undo;

    for (const [action, picks] of steps) {
      const picked = [...new Set(picks.map((pick) => todos[pick % todos.length]))];
      const wereOpen = picked.filter((todo) => todo.status === 'open' && !todo.deletedAt);
      const ids = picked.map(({ id }) => id);
      if (action === 'undo') await undo?.();
      else if (action === 'emptyTrash') await admin.delete('/todos/trash');
      else if (action === 'comment')
        await admin.send('POST', `/todos/${ids[0]}/comments`, { text: 'Hi' });
      else {
        const due = action === 'move' ? `2027-03-${10 + picks[0]}` : undefined;
        const result = await bulk(admin, action, picked, { due });
        const changed = result.items.filter(({ id }) => ids.includes(id));
        const opposite = {
          finish: 'reopen',
          reopen: 'finish',
          delete: 'restore',
          restore: 'delete',
        };
        undo = result.undo
          ? () => admin.send('POST', '/todos/undo', { token: result.undo })
          : changed.length > 0
            ? () => bulk(admin, opposite[action], changed)
            : undefined;
      }

      const [kept, trashed] = await Promise.all(
        ['all', 'trash'].map((view) => admin.list(`/todos?view=${view}&q=${q}`)),
      );
      todos = [...kept, ...trashed].sort((a, b) => a.id.localeCompare(b.id));
      if (todos.length === 0) return;
      for (const { id, due } of todos) if (!turns.has(id)) turns.set(id, due);
      const days = todos.map(({ id }) => turns.get(id));
      expect(days).toEqual([...new Set(days)]);
      for (const finished of action === 'finish' ? wereOpen : []) {
        const next = kept.find(({ id }) => id === kept.find(({ id }) => id === finished.id).nextId);
        expect(next?.status).toBe('open');
      }
    }
  }

  const action = fc.oneof(
    { weight: 2, arbitrary: fc.constant('finish') },
    { weight: 4, arbitrary: fc.constantFrom('reopen', 'delete', 'restore', 'move', 'undo') },
    { weight: 1, arbitrary: fc.constantFrom('comment', 'emptyTrash') },
  );
  const step = fc.tuple(action, fc.array(fc.nat(9), { minLength: 1, maxLength: 2 }));
  const steps = fc.array(step, { minLength: 4, maxLength: 16, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, run), {
    seed: 17,
    numRuns: 40,
  });
});
