import { randomUUID } from 'node:crypto';

/** A request, such as `ask(hr, 'GET /people/:id', { id })`. A `#note` tells two uses apart. */
export function ask(caller, name, { query, body, headers, ...params } = {}) {
  return { name, route: name.replace(/#.*/, ''), caller, params, query, body, headers };
}

/** A frame. With `answer`, the step lasts until that event has come back, and gives its data. */
export const emit = (socket, name, body, answer) => ({
  name,
  event: name.replace(/#.*/, ''),
  socket,
  body,
  answer,
});

/** Takes a step, and gives `{status, body}` whether or not it is refused. */
export const attempt = (step) => (step.event ? sendFrame(step) : sendRequest(step));

/** What a story goes on with: the answer's JSON or, where it has none, the whole response. */
export function outcomeOf(step, reply) {
  if (reply.status < 300) return reply.body ?? reply;
  throw new Error(`${step.name} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
}

/** Runs a story to its end. `take` is given each step, and gives the reply. */
export async function play(story, take = attempt) {
  for (let turn = await story.next(); !turn.done;) {
    turn = await story.next(outcomeOf(turn.value, await take(turn.value)));
  }
}

const encode = (value) => encodeURIComponent(String(value).toWellFormed());

function sendRequest({ caller, route, params, query = {}, body, headers }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encode(params[name]));
  const search = Object.entries(query)
    .flatMap(([name, value]) => [value ?? []].flat().map((one) => `${encode(name)}=${encode(one)}`))
    .join('&');
  return caller.send(method, search ? `${path}?${search}` : path, body, headers);
}

async function sendFrame({ socket, event, body, answer }) {
  socket.frames.length = 0;
  socket.emitEvent(event, body);
  // Frames are handled in order, so the refusal of this one says that the first is done with.
  const marker = randomUUID();
  socket.emitEvent('marker', { clientId: marker });
  const first = await socket.next('error');
  if (first.clientId === marker)
    return { status: 200, body: answer && (await socket.next(answer)) };
  await socket.next('error');
  return { status: first.status, body: first };
}

/** For what cannot share a name, since a story may be told many times, or break off half-way. */
export const unique = (name) => `${name} ${randomUUID().slice(0, 8)}`;
