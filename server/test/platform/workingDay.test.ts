import { afterAll, expect, test } from 'vitest';
import { groupware } from '../../src/groupware';
import { sharedServer } from '../support';
import { startSenders } from '../support/senders';
import { attempt, Office, play, stories } from '../support/workingDay';

const senders = await startSenders();
const server = await sharedServer(senders.env);
afterAll(senders.stop);

test('a working day uses every route and socket event, and can be repeated', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  const unreached = new Set([
    ...Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
    ),
    ...groupware.features.flatMap(({ socketEvents = [] }) => socketEvents.map(({ name }) => name)),
  ]);
  const office = await Office.open(server, senders);
  for (const story of [...stories, ...stories.toReversed()]) {
    await play(story(office), (step) => {
      unreached.delete(step.route ?? step.event);
      return attempt(step);
    });
  }
  expect([...unreached], 'add these to support/workingDay').toEqual([]);
  expect(server.logs).toEqual([]);
});
