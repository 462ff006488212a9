import { SESSION_ENDED_CLOSE_CODE } from '@groupware/core/api';
import { HOUR } from '@groupware/core/time';
import { describe, expect, inject, test } from 'vitest';
import { newId } from '../../src/platform/ids';
import { markStale } from '../../src/platform/sockets/signals';
import { transact } from '../../src/platform/work';
import { atOnce, refusal, sharedServer } from '../support';
import { download, startUpload } from '../support/files';

const here = await sharedServer();

describe.runIf(inject('postgresUrl'))('two servers on one PostgreSQL', async () => {
  const there = inject('postgresUrl') && (await here.peer());

  test('what happens on one reaches a socket on the other', async () => {
    const company = await here.company();
    const ben = await company.hire('Ben Okafor');
    const socket = await there.as(ben.token).connect();
    const { id } = await company.admin.post('/todos', { title: 'Book', assigneeId: ben.id });
    expect(await socket.next('todos.changed')).toMatchObject({ todos: [{ id }] });
    expect(await socket.next('notification.new')).toMatchObject({ refId: id });

    await company.admin.patch('/workspace', { payDay: 20 });
    await expect
      .poll(() => socket.frames, { timeout: 10_000 })
      .toContainEqual({ event: 'stale', data: { key: ['workspace'] } });
  });

  test('a signal that needs many notifications arrives whole', async () => {
    const { admin } = await here.company();
    const socket = await there.as(admin.token).connect();
    const everyone = [...Array.from({ length: 2000 }, newId), admin.id];
    await transact(here.platform, async (work) => markStale(work, everyone, 'crowd'));
    expect(await socket.next('stale', ({ key }) => key[0] === 'crowd')).toEqual({ key: ['crowd'] });
  });

  test('a session that ends on one is over at once on the other', async () => {
    const { admin } = await here.company();
    const far = there.as(admin.token);
    const socket = await far.connect();
    await far.get('/me');
    await admin.post('/auth/sign-out');
    expect(await far.send('GET', '/me')).toMatchObject(refusal(401, 'session_invalid'));
    expect(await socket.closed).toBe(SESSION_ENDED_CLOSE_CODE);
  });

  test('wrong codes that hit both at once count towards one lock', async () => {
    const admin = await (await here.company()).admin.enrollAuthenticator();
    const { challengeId } = (await admin.signIn()).body;
    const guess = { challengeId, method: 'totp', code: admin.wrongCode() };
    const replies = await atOnce(12, (n) =>
      (n % 2 ? here : there).guest.send('POST', '/auth/mfa/verify', guess),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(4).fill(401),
      ...Array(8).fill(423),
    ]);
  });

  test('each reminder comes once, though both look for it', async () => {
    const { admin } = await here.company();
    const todos = await atOnce(20, (n) =>
      admin.post('/todos', { title: `Call ${n}`, due: '2027-03-01', dueTime: '10:00' }),
    );
    here.clock.advance(HOUR);
    await Promise.all([here, there].map((server) => server.runJobs()));
    const reminded = (await admin.list('/notifications')).map(({ refId }) => refId);
    expect(reminded.sort()).toEqual(todos.map(({ id }) => id).sort());
  });

  test('an upload that began on one resumes on the other', async () => {
    const { admin } = await here.company();
    const far = there.as(admin.token);
    const file = await startUpload(admin, 'notes.txt', 11);
    await file.send(0, Buffer.from('Hello'));
    expect((await file.send(await file.offset(far), Buffer.from(' there'), far)).status).toBe(204);
    expect(String((await download(admin, file.id)).bytes)).toBe('Hello there');
  });
});
