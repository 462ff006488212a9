import type { ServerEvents } from '@groupware/core/api';
import { SESSION_ENDED_CLOSE_CODE } from '@groupware/core/api';
import type { WebSocket } from 'ws';

/** A client with this much unread has stopped reading, and is dropped. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
const SERVICE_RESTART = 1012;

export interface Connection {
  id: string;
  userId: string;
  workspaceId: string;
  sessionId: string;
  socket: WebSocket;
}

export function encodeFrame<Name extends keyof ServerEvents>(
  event: Name,
  data: ServerEvents[Name],
) {
  return Buffer.from(JSON.stringify({ event, data }));
}

export function sendFrame(socket: WebSocket, frame: Buffer) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** The sockets that this process holds. */
export class SocketHub {
  private readonly byUser = new Map<string, Set<Connection>>();

  add(connection: Connection) {
    const { userId, socket } = connection;
    const connections = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, connections.add(connection));
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.byUser.delete(userId);
    });
  }

  isConnected(userId: string) {
    return this.byUser.has(userId);
  }

  /** Those of a workspace who are connected here. */
  usersOf(workspaceId: string) {
    const connections = [...this.all()].filter((held) => held.workspaceId === workspaceId);
    return [...new Set(connections.map(({ userId }) => userId))];
  }

  send<Name extends keyof ServerEvents>(userIds: string[], event: Name, data: ServerEvents[Name]) {
    let frame: Buffer | undefined;
    for (const userId of userIds) {
      for (const { socket } of this.byUser.get(userId) ?? []) {
        sendFrame(socket, (frame ??= encodeFrame(event, data)));
      }
    }
  }

  endSessions(sessionIds: string[]) {
    const ended = new Set(sessionIds);
    for (const { sessionId, socket } of this.all()) {
      if (ended.has(sessionId)) socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  }

  /** Makes every client reconnect, and so catch up. */
  restartAll() {
    for (const { socket } of this.all()) socket.close(SERVICE_RESTART);
  }

  *all() {
    for (const connections of this.byUser.values()) yield* connections;
  }
}
