import type { CacheKey, ServerEvents } from '@groupware/core/api';
import { RESTART_CLOSE_CODE, SESSION_ENDED_CLOSE_CODE, subjectOf } from '@groupware/core/api';
import type { WebSocket } from 'ws';

/** A client with this much unread has stopped reading, and is dropped. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
/** Asks of a crowd that it comes at a hundred apps a second. */
const SPREAD_MS_EACH = 10;
const MAX_SPREAD_MS = 30_000;

/** Up to this many people are each told of everything, at once. */
export const isCrowd = (people: number) => people > 30;

const spreadFor = (people: number) => Math.min(people * SPREAD_MS_EACH, MAX_SPREAD_MS);

export interface Connection {
  id: string;
  userId: string;
  workspaceId: string;
  sessionId: string;
  socket: WebSocket;
  /** The subjects of its open screens. A client that has never said is taken to show them all. */
  looking?: { shown: Set<string>; hidden: Set<string> };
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

function sendTo<Name extends keyof ServerEvents>(
  connections: Connection[],
  event: Name,
  data: ServerEvents[Name],
) {
  let frame: Buffer | undefined;
  for (const { socket } of connections) sendFrame(socket, (frame ??= encodeFrame(event, data)));
}

/** The sockets that this process holds. */
export class SocketHub {
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly usersByWorkspace = new Map<string, Set<string>>();

  add(connection: Connection) {
    const { userId, workspaceId, socket } = connection;
    const connections = this.byUser.get(userId) ?? new Set();
    const colleagues = this.usersByWorkspace.get(workspaceId) ?? new Set();
    this.byUser.set(userId, connections.add(connection));
    this.usersByWorkspace.set(workspaceId, colleagues.add(userId));
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size > 0) return;
      this.byUser.delete(userId);
      colleagues.delete(userId);
      if (colleagues.size === 0) this.usersByWorkspace.delete(workspaceId);
    });
  }

  isConnected(userId: string) {
    return this.byUser.has(userId);
  }

  /** Those of a workspace who are connected here. */
  usersOf(workspaceId: string) {
    return [...(this.usersByWorkspace.get(workspaceId) ?? [])];
  }

  isCrowded(workspaceId: string) {
    return isCrowd(this.usersByWorkspace.get(workspaceId)?.size ?? 0);
  }

  send<Name extends keyof ServerEvents>(userIds: string[], event: Name, data: ServerEvents[Name]) {
    sendTo(this.connectionsOf(userIds), event, data);
  }

  /** In a crowded workspace only the change's author is asked to fetch at once. */
  sendStale(userIds: string[], key: CacheKey, authorId?: string) {
    const connections = this.connectionsOf(userIds);
    const canWait = ({ userId, workspaceId }: Connection) =>
      userId !== authorId && this.isCrowded(workspaceId);
    const prompt = connections.filter((connection) => !canWait(connection));
    sendTo(prompt, 'stale', { key });
    sendTo(connections.filter(canWait), 'stale', { key, spreadMs: spreadFor(connections.length) });
  }

  /** Sends to the screens that show what is under a key. A hidden one is told, once, that it is stale. */
  sendToLooking<Name extends keyof ServerEvents>(
    userIds: string[],
    key: CacheKey,
    event: Name,
    data: ServerEvents[Name],
  ) {
    const subject = subjectOf(key);
    const showing: Connection[] = [];
    const fallingBehind: Connection[] = [];
    for (const connection of this.connectionsOf(userIds)) {
      const { looking } = connection;
      if (!looking || looking.shown.has(subject)) showing.push(connection);
      else if (looking.hidden.delete(subject)) fallingBehind.push(connection);
    }
    sendTo(showing, event, data);
    sendTo(fallingBehind, 'stale', { key });
  }

  endSessions(sessionIds: string[]) {
    const ended = new Set(sessionIds);
    for (const { sessionId, socket } of this.all()) {
      if (ended.has(sessionId)) socket.close(SESSION_ENDED_CLOSE_CODE);
    }
  }

  /** Makes every client reconnect, and so catch up. */
  restartAll() {
    const { size } = this.byUser;
    const reason = isCrowd(size) ? String(spreadFor(size)) : undefined;
    for (const { socket } of this.all()) socket.close(RESTART_CLOSE_CODE, reason);
  }

  *all() {
    for (const connections of this.byUser.values()) yield* connections;
  }

  private connectionsOf(userIds: string[]) {
    return userIds.flatMap((userId) => [...(this.byUser.get(userId) ?? [])]);
  }
}
