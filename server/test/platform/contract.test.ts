import { ROUTES } from '@groupware/core/contract';
import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { sharedServer } from '../support';
import { checkReply } from '../support/replyCheck';

const server = await sharedServer();
const { paths, components } = await server.guest.get('/openapi.json');

test('every declared route is served, and every JSON reply is described', () => {
  for (const [endpoint, { reply, creates }] of Object.entries(ROUTES)) {
    const [method, path] = endpoint.split(' ');
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation, endpoint).toBeDefined();
    if (reply.format !== 'json') continue;
    const { schema } = operation.responses[creates ? 201 : 200].content['application/json'];
    expect(schema, endpoint).toBeDefined();
  }
  expect(components.schemas.Todo.required).toEqual(expect.arrayContaining(['title', 'overdue']));
});

test('a reply with a missing, mistyped or undeclared field fails the API tests', async () => {
  const { admin } = await server.company();
  const me = await admin.get('/me');
  for (const wrong of [{ name: undefined }, { role: 'owner' }, { passwordHash: 'x' }]) {
    const reply = { status: 200, body: { ...me, ...wrong } };
    expect(() => checkReply('GET', '/me', reply)).toThrow('breaks the contract');
  }
});

test('the server tells anyone its version and time', async () => {
  expect(await server.guest.get('/about')).toEqual({ version, time: '2027-03-01T09:00:00.000Z' });
});

test('a ping on the socket is answered', async () => {
  const socket = await (await server.company()).admin.connect();
  socket.emitEvent('ping', {});
  expect(await socket.next('pong')).toEqual({});
});
