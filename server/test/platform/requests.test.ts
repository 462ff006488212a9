import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { ownServer, refusal, sharedServer } from '../support';

const server = await sharedServer();
const JSON_TYPE = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', Buffer.from('{"title":'), 400, JSON_TYPE],
  ['bytes', Buffer.from('title=x'), 400],
  ['a huge body', { title: 'x'.repeat(1_100_000) }, 413],
  ['a list', [], 422],
  ['a blank title', { title: ' ' }, 422],
  ['an unknown field', { title: 'x', owner: 'me' }, 422],
  ['a number for text', { title: 7 }, 422],
  ['NUL', { title: 'a\0b' }, 422],
])('%s gets a clear refusal', async (_, body, status, headers) => {
  const { admin } = await server.company();
  const answer = await admin.send('POST', '/todos', body, { connection: 'keep-alive', ...headers });
  expect(answer).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.any(String) },
  });
});

test('a body that is too large is read to its end, so that a proxy can pass on the refusal', async () => {
  const { admin } = await server.company();
  const body = Buffer.alloc(8 * 1024 * 1024, ' ');
  const headers = { ...JSON_TYPE, authorization: `Bearer ${admin.token}` };
  const sending = request(`${server.url}/todos`, { method: 'POST', headers }).end(body);
  const answered = once(sending, 'response').then(([response]) => response.resume());
  // Waiting for the close fails if the connection is cut.
  const [response] = await Promise.all([answered, once(sending, 'close')]);
  expect(response.statusCode).toBe(413);
});

test.each(['limit=0', 'limit=201', 'limit=0x10', 'cursor=abc', 'status=open&status=done'])(
  'the query %s is refused',
  async (query) => {
    const { admin } = await server.company();
    expect(await admin.send('GET', `/todos?${query}`)).toMatchObject(refusal(422));
  },
);

test('the OpenAPI document comes from the schemas', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  expect(paths['/todos'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['title'],
    additionalProperties: false,
    properties: {
      title: { maxLength: 500 },
      priority: { enum: ['urgent', 'high', 'medium', 'low', null] },
    },
  });
});

test('the request limit is per user, shared by processes, and lasts a minute', async () => {
  const first = await ownServer({ RATE_LIMIT: '10' });
  const second = await first.peer();
  const { admin } = await first.company();
  const { admin: other } = await first.company();
  for (let call = 0; call < 10; call++)
    await (call % 2 ? first : second).as(admin.token).get('/me');
  expect(await second.as(admin.token).send('GET', '/me')).toMatchObject(refusal(429, 'too_fast'));
  expect((await other.send('GET', '/me')).status).toBe(200);
  first.clock.advance(60_000);
  expect((await admin.send('GET', '/me')).status).toBe(200);
});

test('a socket refuses a stranger, and answers a bad frame with an error', async () => {
  await expect(server.guest.connect('nobody')).rejects.toThrow('401');
  const socket = await (await server.company()).admin.connect();
  socket.send('{');
  socket.emitEvent('no.such', { clientId: 'c1' });
  expect(await socket.next('error')).toMatchObject({ code: 'bad_request' });
  expect(await socket.next('error')).toMatchObject({ code: 'unknown_event', clientId: 'c1' });
});

test('an address that is too long is refused in the API’s form', async () => {
  const reply = await server.guest.send('GET', `/health?${'x'.repeat(20_000)}`);
  expect(reply).toMatchObject(refusal(431, 'too_large'));
});

test('a search that folds into thousands of words is answered', async () => {
  const { admin } = await server.company();
  const q = encodeURIComponent('\ufdfa'.repeat(500));
  expect(await admin.list(`/todos?q=${q}`)).toEqual([]);
});
