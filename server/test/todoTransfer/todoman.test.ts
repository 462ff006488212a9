import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tools } from '../../../scripts/tools';
import { sharedServer } from '../support';

const server = await sharedServer();

function listedByTodoman(file) {
  const home = join(server.environment.DATA_DIR, 'todoman');
  const [list, config] = [join(home, 'list'), join(home, 'config.py')];
  mkdirSync(list, { recursive: true });
  writeFileSync(join(list, 'todos.ics'), file);
  writeFileSync(config, `path = "${list}"\ncache_path = "${home}/cache"\n`);
  const { stdout, stderr } = spawnSync(tools.todoman, ['--porcelain', 'list', '--status', 'ANY'], {
    env: { HOME: home, TODOMAN_CONFIG: config, TZ: 'UTC', LANG: 'C.UTF-8' },
    encoding: 'utf8',
  });
  expect(stderr).not.toMatch(/Failed|Traceback/);
  return JSON.parse(stdout);
}

test.skipIf(!tools.todoman)('todoman reads the whole of an export', async () => {
  const company = await server.company({ timeZone: 'Europe/Berlin' });
  const [{ admin }, omar] = [
    company,
    await company.hire('Omar "Oz" Haddad, Jr.', { email: 'omar@example.test' }),
  ];
  const repeat = { rule: 'FREQ=MONTHLY;BYMONTHDAY=30;UNTIL=20280101' };
  const todos = [
    { title: 'Café; tea, 报告', labels: ['a', 'b, c', 'd'], priority: 'high', notes: 'One\nTwo' },
    { title: 'All day', due: '2027-03-30', remindBeforeMin: 1440, repeat },
    { title: 'Timed', due: '2027-03-30', dueTime: '14:30', repeat, steps: [{ title: 'A step' }] },
    { title: 'Seoul', due: '2027-03-10', dueTime: '00:00', timeZone: 'Asia/Seoul', repeat },
    { title: 'Given', assigneeId: omar.id, labels: ['x', 'y'] },
  ];
  for (const todo of todos) {
    const { id } = await admin.post('/todos', todo);
    for (const text of ['First', 'Second']) await admin.post(`/todos/${id}/comments`, { text });
    if (todo.assigneeId) await admin.patch(`/todos/${id}`, { status: 'done' });
  }

  const { bytes } = await admin.send('GET', '/todos/export?format=ics&full=true');
  const listed = Object.fromEntries(listedByTodoman(bytes).map((todo) => [todo.summary, todo]));
  const due = (instant) => ({ due: Date.parse(instant) / 1000, completed: false });
  expect(listed).toMatchObject({
    'Café; tea, 报告': { priority: 4, description: 'One\nTwo' },
    'All day': due('2027-03-30T00:00Z'),
    Timed: due('2027-03-30T12:30Z'),
    'A step': { due: null },
    Seoul: due('2027-03-09T15:00Z'),
    Given: { completed: true },
  });
});
