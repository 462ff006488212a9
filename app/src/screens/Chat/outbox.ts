import type { NewMessage } from '@groupware/core/chat';
import { SECOND } from '@groupware/core/time';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { backoffMs } from '../../api/backoff';
import { socket } from '../../api/socket';
import type { LiveEvents } from '../../api/socket';
import { showToast } from '../../stores/toast';
import { savedOutbox } from '../../stores/unsentWork';
import { t } from '../../i18n';

export interface Unsent extends NewMessage {
  /** Why the server turned it down. It then waits for its author, and holds up no other. */
  refusal?: string;
  /** Its author has given it up, and the server has yet to confirm that the room is rid of it. */
  isDiscarded?: boolean;
}

type Change = (unsent: Unsent[]) => Unsent[];

const ANSWER_TIMEOUT_MS = 10 * SECOND;

const isTemporary = (status: number) => status === 409 || status === 429 || status >= 500;

/** Messages that the server has not confirmed, oldest first. */
export const useUnsent = create<Unsent[]>(() => []);

const find = (clientId: string) =>
  useUnsent.getState().find((message) => message.clientId === clientId);

const transmit = (message: Unsent) =>
  message.isDiscarded
    ? socket.send('message.withdraw', { roomId: message.roomId, clientId: message.clientId })
    : socket.send('message.send', message);

/** Sends one message at a time, so that a retry can never overtake or be overtaken. */
class Outbox {
  private saved?: ReturnType<typeof savedOutbox<Unsent>>;
  private saving: Promise<unknown> = Promise.resolve();
  /** The message that awaits an answer or its next try. */
  private currentId?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  /** Messages that have certainly not left this device. */
  private readonly neverSent = new Set<string>();

  /** Loads a user's outbox and keeps sending it. Gives the function that stops. */
  start(userId: string) {
    const saved = (this.saved = savedOutbox<Unsent>(userId));
    this.saving = this.saving.then(async () => {
      const earlier = (await saved.read()) ?? [];
      if (this.saved === saved) useUnsent.setState((since) => [...earlier, ...since], true);
      this.restart();
    });
    const subscriptions = [
      socket.on('open', () => this.restart()),
      socket.on('message.new', ({ senderId, clientId }) => {
        if (senderId === userId && clientId && !find(clientId)?.isDiscarded) this.remove(clientId);
      }),
      socket.on('message.withdrawn', ({ clientId }) => this.remove(clientId)),
      socket.on('error', (error) => this.handleRefusal(error)),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.saved = undefined;
      useUnsent.setState([], true);
      this.restart();
    };
  }

  add(message: Omit<NewMessage, 'clientId'>) {
    const queued = { ...message, clientId: randomUUID() };
    this.neverSent.add(queued.clientId);
    this.change((unsent) => [...unsent, queued]);
  }

  /** The room may have a message whose acknowledgement was lost, so it is withdrawn there too. */
  discard(message: Unsent) {
    const { clientId, refusal } = message;
    if (refusal !== undefined || this.neverSent.has(clientId)) return this.remove(clientId);
    // It may have been confirmed, and so have left the outbox, while its menu was open.
    this.change((unsent) => [
      { ...message, isDiscarded: true },
      ...unsent.filter((other) => other.clientId !== clientId),
    ]);
    this.restart();
  }

  /** With no reason, a refused message is tried again. */
  setRefusal(clientId: string, refusal?: string) {
    this.change((unsent) =>
      unsent.map((message) => (message.clientId === clientId ? { ...message, refusal } : message)),
    );
  }

  private remove(clientId: string) {
    this.neverSent.delete(clientId);
    if (!find(clientId)) return;
    this.change((unsent) => unsent.filter((message) => message.clientId !== clientId));
  }

  /** The change is applied to what is saved too, which another browser tab may have added to. */
  private change(change: Change) {
    const { saved } = this;
    useUnsent.setState(change, true);
    this.saving = this.saving
      .then(async () => saved?.write(change((await saved.read()) ?? [])))
      .catch(() => showToast(t('chat.outboxNotSaved'), { isError: true }));
    if (this.next()?.clientId !== this.currentId) this.restart();
  }

  private next() {
    return useUnsent.getState().find(({ refusal }) => refusal === undefined);
  }

  private restart() {
    this.failures = 0;
    this.sendNext();
  }

  private sendNext() {
    clearTimeout(this.timer);
    const message = this.next();
    this.currentId = message?.clientId;
    if (!message || !transmit(message)) return;
    this.neverSent.delete(message.clientId);
    this.retryAfter(ANSWER_TIMEOUT_MS);
  }

  private retryAfter(waitMs: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => {
        this.failures++;
        this.sendNext();
      },
      waitMs + backoffMs(this.failures),
    );
  }

  private handleRefusal({ clientId, status, message, retryAfterSeconds }: LiveEvents['error']) {
    if (clientId === undefined || clientId !== this.currentId) return;
    if (isTemporary(status)) this.retryAfter(Number(retryAfterSeconds ?? 0) * SECOND);
    else if (find(clientId)?.isDiscarded) this.remove(clientId);
    else this.setRefusal(clientId, message);
  }
}

export const outbox = new Outbox();
