import type { ServerEvents } from '@groupware/core/api';
import type { ClientEvents } from '@groupware/core/contract';
import { SECOND } from '@groupware/core/time';
import { AppState } from 'react-native';
import { call } from './client';
import { useConnection } from './connection';

/** The server's events, and the socket's own comings and goings. */
export type LiveEvents = ServerEvents & { open: undefined; close: undefined };
type Listener = (data: never) => void;

/** Doubles from half a second up to 30, with jitter so that a restart is not met by a stampede. */
export const backoffMs = (failures: number) =>
  Math.min(30 * SECOND, 500 * 2 ** failures) * (0.75 + Math.random() / 2);

/** The one connection to `/ws`, which keeps itself up while there is a session and a network. */
class LiveSocket {
  private readonly listeners = new Map<string, Set<Listener>>();
  private socket?: WebSocket;
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;
  /** Counts attempts, so that a slow one cannot come back to life after its successor. */
  private attempt = 0;

  get isOpen() {
    return this.socket?.readyState === WebSocket.OPEN;
  }

  /** Connects, and gives the function that disconnects. */
  start() {
    const unsubscribe = useConnection.subscribe((next, previous) => {
      if (next.online !== previous.online || next.token !== previous.token) this.restart();
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !this.isOpen) this.restart();
    });
    this.restart();
    return () => {
      unsubscribe();
      foreground.remove();
      this.disconnect();
    };
  }

  on<Name extends keyof LiveEvents>(event: Name, listener: (data: LiveEvents[Name]) => void) {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  /** False if the socket is down. */
  send<Name extends keyof ClientEvents>(event: Name, data: ClientEvents[Name]): boolean {
    if (this.isOpen) this.socket?.send(JSON.stringify({ event, data }));
    return this.isOpen;
  }

  private restart() {
    this.disconnect();
    this.failures = 0;
    const { online, token } = useConnection.getState();
    if (online && token) void this.connect();
  }

  private async connect() {
    const attempt = ++this.attempt;
    // An ended session shows here too: the ticket is refused, which signs the app out.
    const answer = await call('POST /auth/socket-ticket').catch(() => null);
    if (attempt !== this.attempt) return;
    if (!answer) return this.reconnectLater();

    const base = useConnection.getState().serverUrl.replace(/^http/, 'ws');
    const socket = (this.socket = new WebSocket(`${base}/ws?token=${answer.ticket}`));
    socket.onopen = () => {
      this.failures = 0;
      this.emit('open');
    };
    socket.onmessage = (message) => {
      const { event, data } = JSON.parse(message.data as string) as {
        event: string;
        data: unknown;
      };
      this.emit(event, data);
    };
    socket.onclose = () => this.reconnectLater();
  }

  private reconnectLater() {
    this.disconnect();
    this.retry = setTimeout(() => void this.connect(), backoffMs(this.failures++));
  }

  private disconnect() {
    this.attempt++;
    clearTimeout(this.retry);
    const { socket } = this;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    this.socket = undefined;
    this.emit('close');
  }

  private emit(event: string, data?: unknown) {
    for (const listener of this.listeners.get(event) ?? []) listener(data as never);
  }
}

export const socket = new LiveSocket();
