import { afterAll, expect, test } from 'vitest';
import { startSenders } from '../../../demo/kit/senders';
import { groupware } from '../../src/groupware';
import { sharedServer } from '../support';
import { attempt, Office, play, stories } from '../support/workingDay';

const senders = await startSenders();
const server = await sharedServer(senders.env);
afterAll(senders.stop);

const office = await Office.open(server, senders);
const reached = new Set();

test.each(stories.map((story) => [story.name, story]))(
  '%s works, and can be repeated',
  async (_, story) => {
    const take = (step) => reached.add(step.route ?? step.event) && attempt(step);
    await play(story(office), take);
    await play(story(office), take);
    expect(server.logs).toEqual([]);
  },
);

test('between them, the stories use every route and socket event', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  const events = groupware.features.flatMap(({ socketEvents = [] }) => socketEvents);
  const all = [...routes, ...events.map(({ name }) => name)];
  expect(
    all.filter((name) => !reached.has(name)),
    'add these to support/workingDay',
  ).toEqual([]);
});
