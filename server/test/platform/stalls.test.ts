import { HOUR, MINUTE } from '@groupware/core/time';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { copyTo } from '../../src/cli/copyTo';
import { readSettings } from '../../src/platform/settings';
import { ownServer, refusal } from '../support';
import { TestServer } from '../support/TestServer';
import { seedSampleCompany } from '../../../demo/company';
import { withDatabase } from '../releases/restore';

const postgresUrl = inject('postgresUrl');

test('a clock that is set back does not lengthen the wait for the request limit', async () => {
  const server = await ownServer({ RATE_LIMIT: '20' });
  const { admin } = await server.company();
  for (let call = 0; call < 20; call++) await admin.get('/me');
  expect(await admin.send('GET', '/me')).toMatchObject(refusal(429));
  server.clock.advance(-8 * HOUR);
  for (let call = 0; call < 20; call++) await admin.get('/me');
  expect((await admin.send('GET', '/me')).body.retryAfterSeconds).toBe(60);
});

test.runIf(!postgresUrl)('reads go on while nothing can be written', async () => {
  const server = await ownServer({ RATE_LIMIT: '20' });
  const { admin } = await server.company();
  for (const [name, write] of Object.entries({
    seen: 'update on sessions',
    rate: 'insert on counters',
  })) {
    const trigger = `create trigger ${name} before ${write} begin select raise(fail, 'full'); end`;
    await sql.raw(trigger).execute(server.platform.db);
  }
  server.clock.advance(10 * MINUTE);
  expect((await admin.send('GET', '/todos')).status).toBe(200);
});

test.runIf(postgresUrl)(
  'a row that a paused process has locked fails only those who need it',
  async () => {
    const server = await ownServer();
    const { admin } = await server.company();
    const { id } = await admin.post('/todos', { title: 'Stuck' });
    const paused = new pg.Client(server.environment.DATABASE_URL);
    await paused.connect();
    onTestFinished(() => paused.end());
    await paused.query('begin');
    await paused.query('select 1 from todos where id = $1 for update', [id]);

    const waiting = Array.from({ length: 10 }, () =>
      admin.send('PATCH', `/todos/${id}`, { title: 'x' }),
    );
    expect((await admin.send('GET', '/me')).status).toBe(200);
    for (const answer of await Promise.all(waiting)) expect(answer).toMatchObject(refusal(503));
    const limit = await sql`show idle_in_transaction_session_timeout`.execute(server.platform.db);
    expect(limit.rows).toEqual([{ idle_in_transaction_session_timeout: '15s' }]);
  },
);

test('work given during someone’s exit never stays with the leaver', async () => {
  const server = await ownServer();
  const company = await server.company();
  const giver = await company.hire('Gita Rao');
  for (let round = 0; round < 6; round++) {
    const { id } = await company.hire('Lee Park', { email: `lee${round}@example.test` });
    const give = () => giver.send('POST', '/todos', { title: 'Late', assigneeId: id });
    const exit = { userId: id, kind: 'exit', effective: '2027-02-26' };
    const keepGiving = async () => {
      while ((await give()).status === 201);
    };
    await Promise.all([keepGiving(), keepGiving(), company.admin.post('/appointments', exit)]);
    expect((await giver.get(`/todos?view=assigned&assigneeId=${id}`)).items).toEqual([]);
  }
});

const everyRow = (server) =>
  withDatabase(server, async (db) => {
    const rows = {};
    for (const { name } of await db.introspection.getTables()) {
      const found = await db.selectFrom(name).selectAll().execute();
      rows[name] = found.map((row) => JSON.stringify(row, Object.keys(row).sort())).sort();
    }
    return rows;
  });

test.runIf(postgresUrl)(
  'a company is copied whole from SQLite to an empty PostgreSQL',
  async () => {
    const small = await TestServer.start();
    const large = await TestServer.create({
      postgresUrl,
      env: { DATA_DIR: small.environment.DATA_DIR },
    });
    onTestFinished(() => large.dispose());
    const { people } = await seedSampleCompany(small.url);
    const todos = await people.omar.get('/todos');
    await small.stop();

    vi.spyOn(console, 'log').mockImplementation(() => undefined);
    const copy = () => copyTo(readSettings(small.environment), [large.environment.DATABASE_URL]);
    await copy();
    expect(await everyRow(large)).toEqual(await everyRow(small));
    await expect(copy()).rejects.toThrow('not empty');
    await large.listen();
    expect(await large.as(people.omar.token).get('/todos')).toEqual(todos);
  },
);
