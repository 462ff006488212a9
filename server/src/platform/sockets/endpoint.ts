import websocket from '@fastify/websocket';
import { SESSION_ENDED_CLOSE_CODE } from '@groupware/core/api';
import { SECOND } from '@groupware/core/time';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { ApiError, refused, sessionInvalid } from '../errors';
import { errorAnswer } from '../http/errorAnswer';
import { newId } from '../ids';
import { validate } from '../validate';
import { scopeOf, transact } from '../work';
import type { Actor, Platform } from '../work';
import { encodeFrame, sendFrame } from './hub';
import type { Connection } from './hub';
import { lookingEvent, socketClosed } from './socketEvent';
import type { SocketEvent } from './socketEvent';

const MAX_FRAME_BYTES = 64 * 1024;
const HEARTBEAT_MS = 30 * SECOND;
const CLOSE_WAIT_MS = 2 * SECOND;
const PONG = encodeFrame('pong', {});

interface Frame {
  event?: unknown;
  data?: { clientId?: unknown } | null;
}

/** `/ws?token=`: each frame is `{event, data}`, and one socket's frames are handled in order. */
export async function mountSockets(
  http: FastifyInstance,
  platform: Platform,
  events: SocketEvent[],
) {
  const byName = new Map<unknown, SocketEvent>(
    [lookingEvent, ...events].map((event) => [event.name, event]),
  );
  const logFailure = (err: unknown) => platform.log.error({ err }, 'A socket task failed');
  const watchesCloses = platform.listeners.some(({ name }) => name === socketClosed.name);

  /** A session can end at any time, so it is looked up again for each frame and heartbeat. */
  async function currentActor({ sessionId, socket }: Connection) {
    const actor = await platform.authenticator.bySession(scopeOf(platform), sessionId);
    if (!actor) socket.close(SESSION_ENDED_CLOSE_CODE);
    return actor;
  }

  async function handleFrame(connection: Connection, text: string) {
    let frame: Frame = {};
    try {
      frame = parseFrame(text);
      // Every open app asks this all day, so it touches neither the database nor the request limit.
      if (frame.event === 'ping') return sendFrame(connection.socket, PONG);
      const actor = await currentActor(connection);
      if (!actor) return;
      const scope = { ...scopeOf(platform), actor };
      await platform.rateLimiter.admit(scope, actor.id);
      const event = byName.get(frame.event);
      if (!event) throw refused('unknown_event', 'This server does not know that event.');
      await event.run(scope, validate(event.schema, frame.data), connection);
    } catch (error) {
      const cause = { event: asText(frame.event), clientId: asText(frame.data?.clientId) };
      const { status, body } = errorAnswer(error, platform.log);
      sendFrame(connection.socket, encodeFrame('error', { ...body, status, ...cause }));
    }
  }

  /** Resolves once the socket has closed and all that it asked for is done. */
  async function serve(socket: WebSocket, { id: userId, workspaceId, sessionId }: Actor) {
    const connection = { id: newId(), userId, workspaceId, sessionId, socket };
    platform.sockets.add(connection);

    // The session may have ended between the handshake and joining the hub.
    let queue: Promise<unknown> = currentActor(connection).catch(logFailure);
    let waiting = 0;
    socket.on('message', (bytes: Buffer) => {
      // Reading stops while frames wait, so a flood backs up in the sender.
      if (++waiting > 1) socket.pause();
      queue = queue
        .then(() => handleFrame(connection, bytes.toString()))
        .then(() => --waiting === 0 && socket.resume());
    });

    let answered = true;
    socket.on('pong', () => (answered = true));
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      currentActor(connection).catch(logFailure);
    }, HEARTBEAT_MS);

    await new Promise((resolve) => socket.once('close', resolve));
    clearInterval(heartbeat);
    await queue;
    const closed = { connectionId: connection.id, userId };
    const author = { id: userId, workspaceId };
    if (watchesCloses) await transact(platform, (work) => work.emit(socketClosed, closed), author);
  }

  const serving = new Set<Promise<unknown>>();
  function accept(socket: WebSocket, actor: Actor) {
    const served: Promise<unknown> = serve(socket, actor)
      .catch(logFailure)
      .then(() => serving.delete(served));
    serving.add(served);
  }

  await http.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    async preClose() {
      platform.sockets.restartAll();
      const patience = setTimeout(() => {
        for (const { socket } of platform.sockets.all()) socket.terminate();
      }, CLOSE_WAIT_MS);
      await Promise.all(serving);
      clearTimeout(patience);
    },
  });
  http.get<{ Querystring: { token?: unknown } }>(
    '/ws',
    {
      websocket: true,
      async preValidation(request) {
        const token = asText(request.query.token) ?? '';
        request.actor = await platform.authenticator.bySocketToken(scopeOf(platform), token);
        if (!request.actor) throw sessionInvalid();
      },
    },
    (socket, { actor }) => actor && accept(socket, actor),
  );
}

const asText = (value: unknown) => (typeof value === 'string' ? value : undefined);

function parseFrame(text: string): Frame {
  try {
    return (JSON.parse(text) as Frame | null) ?? {};
  } catch {
    throw new ApiError(400, 'bad_request', 'The frame is not JSON.');
  }
}
