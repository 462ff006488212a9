import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { tools } from '../../scripts/tools';
import { atOnce } from '../test/support';
import { startCluster } from '../test/support/postgresCluster';
import { ServerProcess } from '../test/support/ServerProcess';

async function start(database) {
  const cluster = database === 'PostgreSQL' ? startCluster() : undefined;
  const server = await ServerProcess.start({ postgresUrl: cluster?.url });
  onTestFinished(async () => {
    await server.dispose();
    cluster?.remove();
  });
  return { server, cluster, company: await server.company() };
}

/**
 * Eight writers add to-dos until the server stops answering, and `stop` is called under them once
 * `count` are acknowledged. Gives all that were acknowledged, and what `stop` gave.
 */
async function stopUnderWrites(member, count, stop) {
  const acknowledged = [];
  let stopping;
  await atOnce(8, async () => {
    while (acknowledged.length < count + 5000) {
      const answer = await member.send('POST', '/todos', { title: 'Written' }).catch(() => null);
      if (answer?.status !== 201) return;
      if (acknowledged.push(answer.body.id) === count) stopping = stop();
    }
  });
  expect(acknowledged.length).toBeGreaterThanOrEqual(count);
  return { acknowledged, exitCode: await stopping };
}

const storedIds = async (member) => (await member.list('/todos?limit=200')).map(({ id }) => id);

describe.each(tools.PostgreSQL ? ['SQLite', 'PostgreSQL'] : ['SQLite'])('on %s', (database) => {
  test('twenty kills under writes lose no acknowledged write', async () => {
    const { server, company } = await start(database);
    const acknowledged = [];
    for (let kill = 0; kill < 20; kill++) {
      const round = await stopUnderWrites(company.admin, 10 + kill * 3, () =>
        server.stop('SIGKILL'),
      );
      acknowledged.push(...round.acknowledged);
      await server.listen();
    }
    const stored = new Set(await storedIds(company.admin));
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  });

  test('SIGTERM answers what it has begun, closes sockets and exits cleanly', async () => {
    const { server, company } = await start(database);
    const socket = await company.admin.connect();
    const { acknowledged, exitCode } = await stopUnderWrites(company.admin, 50, () =>
      server.stop('SIGTERM'),
    );
    expect(exitCode).toBe(0);
    await socket.closed;
    await server.listen();
    expect((await storedIds(company.admin)).sort()).toEqual(acknowledged.sort());
  });
});

test.runIf(tools.PostgreSQL)(
  'a PostgreSQL restart gives 503, and then requests and events work again',
  async () => {
    const { server, cluster, company } = await start('PostgreSQL');
    const omar = await company.hire('Omar Haddad');
    const before = await omar.connect();
    cluster.control('stop');
    expect((await omar.send('GET', '/todos')).status).toBe(503);
    expect((await server.guest.send('GET', '/health')).status).toBe(503);

    cluster.control('start');
    // Events may have been missed, so the server has its clients reconnect and catch up.
    expect(await before.closed).toBe(1012);
    const after = await vi.waitFor(() => omar.connect(), { timeout: 10_000 });
    await company.admin.post('/todos', { title: 'After the restart', assigneeId: omar.id });
    expect(await after.next('notification.new')).toMatchObject({ body: 'After the restart' });
  },
);

test('a second server on one SQLite folder is refused, until the first has died', async () => {
  const { server } = await start('SQLite');
  const env = { ...process.env, ...server.environment, PORT: '0' };
  const second = promisify(execFile)(process.execPath, ['dist/server/main.js'], { env });
  await expect(second).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another Groupware server is using'),
  });
  await server.stop('SIGKILL');
  expect(await (await server.listen()).guest.get('/health')).toEqual({ status: 'ok' });
});
