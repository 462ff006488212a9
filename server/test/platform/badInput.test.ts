import { DAY } from '@groupware/core/time';
import { afterAll, expect, test } from 'vitest';
import { startSenders } from '../../../demo/kit/senders';
import { sharedServer } from '../support';
import { ID } from '../support/badValues';
import { spoil } from '../support/spoil';
import { attempt, Office, play, stories } from '../support/workingDay';

// For a longer search than CI has time for.
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const TRIES = Number(process.env.BAD_INPUT_TRIES ?? 3);

const senders = await startSenders();
const server = await sharedServer(senders.env);
afterAll(senders.stop);

const { paths } = await server.guest.get('/openapi.json');
const stranger = await Office.open(server, senders);
const cursors = ['e30.a', '~', '.'];
let office = await Office.open(server, senders);
let seed = SEED * 1e6;

function operationOf({ route = '' }) {
  const [method, pattern = ''] = route.split(' ');
  return paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
}

/** Takes a step, and checks that the server either did it or said why not. */
async function attemptChecked(step) {
  const reply = await attempt(step);
  const { status, body } = reply;
  expect.soft(status, step.name).toBeLessThan(500);
  expect.soft(server.logs.splice(0), step.name).toEqual([]);
  if (status >= 400 && !step.route?.startsWith('HEAD')) {
    expect.soft(body, step.name).toMatchObject({
      code: expect.stringMatching(/^[a-z_]+$/),
      message: expect.stringMatching(/\S/),
    });
  }
  if (body?.nextCursor) cursors.push(body.nextCursor);
  return reply;
}

async function attemptSpoiled(step, twin) {
  const ids = [office, stranger]
    .flatMap(Object.values)
    .map((record) => record.id ?? record)
    .filter((id) => typeof id === 'string' && ID.test(id));
  const setting = {
    operation: operationOf(step),
    twin,
    ids,
    cursors,
    seed: (seed += 1000),
    tries: TRIES,
  };
  const replies = [];
  for (const spoiled of spoil(step, setting)) replies.push(await attemptChecked(spoiled));
  const reply = await attemptChecked(step);
  // A spoiled copy may have been good enough to do what can be done only once.
  return [reply, ...replies].find(({ status }) => status < 300) ?? reply;
}

test.each(stories.map((story) => [story.name, story]))(
  'bad input never gives a 500 while %s',
  async (_, story) => {
    const twins = [];
    await play(story(stranger), (step) => twins.push(step) && attempt(step));

    // What a spoiled step gets away with can derail the story. A new office then takes it from there.
    let spoiledSteps = 0;
    for (let derailedAt = -1; ; derailedAt = spoiledSteps) {
      let position = 0;
      try {
        await play(story(office), (step) =>
          position++ < spoiledSteps
            ? attemptChecked(step)
            : attemptSpoiled(step, twins[spoiledSteps++]),
        );
        break;
      } catch (error) {
        if (spoiledSteps === derailedAt) throw error;

        office = await Office.open(server, senders);
      }
    }
    expect(spoiledSteps).toBe(twins.length);
  },
);

test('the timed work that all of this left behind runs without a fault', async () => {
  server.clock.advance(400 * DAY);
  await server.runJobs();
  // Mail that waited so long is rightly given up.
  expect(server.logs.filter((line) => !/could not be sent to .* in time/.test(line))).toEqual([]);
});
