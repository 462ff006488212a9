import type { ServerEvents } from '@groupware/core/api';
import { RESTART_CLOSE_CODE } from '@groupware/core/api';
import type { ClientEvents } from '@groupware/core/contract';
import { SECOND } from '@groupware/core/time';
import { AppState } from 'react-native';
import { backoffMs } from './backoff';
import { call } from './client';
import { useConnection } from './connection';
import { releaseFetches } from './firstFetches';

/**
 * The server's events, and the socket's own comings and goings. `missed` comes with an `open`, unless
 * nothing has been fetched yet.
 */
export type LiveEvents = ServerEvents & { open: undefined; missed: undefined; close: undefined };
type Listener = (data: never) => void;

/** A socket that has been silent for this long is asked for a sign of life. */
const QUIET_MS = 7 * SECOND;
/** How long that answer, a ticket or a handshake may take. */
const PATIENCE_MS = 7 * SECOND;
/** How long a session's first fetches wait for it. */
const FIRST_WAIT_MS = 2 * SECOND;

/** The one connection to `/ws`, which keeps itself up while there is a session and a network. */
class LiveSocket {
  private readonly listeners = new Map<string, Set<Listener>>();
  private socket?: WebSocket;
  private retry?: ReturnType<typeof setTimeout>;
  private watchdog?: ReturnType<typeof setTimeout>;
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
      if (state !== 'active') return;
      if (this.isOpen) this.ping();
      else this.restart();
    });
    const firstWait = setTimeout(releaseFetches, FIRST_WAIT_MS);
    this.restart();
    return () => {
      clearTimeout(firstWait);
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
    const answer = await call('POST /auth/socket-ticket', { timeout: PATIENCE_MS }).catch(
      () => null,
    );
    if (attempt !== this.attempt) return;
    if (!answer) return this.reconnectLater();

    const base = useConnection.getState().serverUrl.replace(/^http/, 'ws');
    const socket = (this.socket = new WebSocket(`${base}/ws?token=${answer.ticket}`));
    this.awaitAnswer();
    socket.onopen = () => {
      this.heard();
      this.failures = 0;
      if (!releaseFetches()) this.emit('missed');
      this.emit('open');
    };
    socket.onmessage = (message) => {
      this.heard();
      const { event, data } = JSON.parse(message.data as string) as {
        event: string;
        data: unknown;
      };
      this.emit(event, data);
    };
    socket.onclose = ({ code, reason }) =>
      this.reconnectLater(code === RESTART_CLOSE_CODE ? Number(reason) || 0 : 0);
  }

  private heard() {
    this.watch(QUIET_MS, () => this.ping());
  }

  private ping() {
    this.send('ping', {});
    this.awaitAnswer();
  }

  /** A link that dies, as in a handover from Wi-Fi, closes nothing: only silence shows it. */
  private awaitAnswer() {
    this.watch(PATIENCE_MS, () => {
      useConnection.setState({ reachable: false });
      this.reconnectLater();
    });
  }

  private watch(waitMs: number, onSilence: () => void) {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(onSilence, waitMs);
  }

  private reconnectLater(spreadMs = 0) {
    this.disconnect();
    releaseFetches();
    const waitMs = backoffMs(this.failures++) + Math.random() * spreadMs;
    this.retry = setTimeout(() => void this.connect(), waitMs);
  }

  private disconnect() {
    this.attempt++;
    clearTimeout(this.retry);
    clearTimeout(this.watchdog);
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
