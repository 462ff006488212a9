import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ServerEvents } from '@groupware/core/api';
import type { NewMessage } from '@groupware/core/chat';
import { WebSocket } from 'ws';

interface Frame {
  event: string;
  data: unknown;
}

/** A socket that keeps what it hears, so that a caller can wait for an event that already came. */
export class RecordingSocket extends WebSocket {
  readonly frames: Frame[] = [];
  /** Resolves to the close code. */
  readonly closed = new Promise<number>((resolve) => this.once('close', resolve));
  #taken = new Set<Frame>();

  constructor(url: string) {
    super(url);
    this.on('message', (bytes: Buffer) => this.frames.push(JSON.parse(bytes.toString()) as Frame));
  }

  emitEvent(event: string, data: unknown) {
    this.send(JSON.stringify({ event, data }));
  }

  /** The data of the next frame with this name that passes `matches`, skipping those before it. */
  async next<Name extends keyof ServerEvents>(
    event: Name,
    matches: (data: ServerEvents[Name]) => boolean = () => true,
  ) {
    for (;;) {
      const frame = this.frames.find((seen) => seen.event === event && !this.#taken.has(seen));
      if (!frame) {
        await once(this, 'message', { signal: AbortSignal.timeout(10_000) });
        continue;
      }
      this.#taken.add(frame);
      const data = frame.data as ServerEvents[Name];
      if (matches(data)) return data;
    }
  }

  /** Sends a chat message, and gives it as the server stored it. */
  say(room: { id: string }, text: string, details: Partial<NewMessage> = {}) {
    const clientId = details.clientId ?? randomUUID();
    this.emitEvent('message.send', { clientId, roomId: room.id, text, ...details });
    return this.next('message.new', (message) => message.clientId === clientId);
  }
}
