import type { NewMessage } from '@groupware/core/chat';
import { SECOND } from '@groupware/core/time';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { backoffMs, socket } from '../../api/socket';
import type { LiveEvents } from '../../api/socket';
import { showToast } from '../../stores/toast';
import { unsentWork } from '../../helpers/storage';
import { t } from '../../i18n';

export interface Unsent extends NewMessage {
  /** Why the server turned it down. It then waits for its author, and holds up no other. */
  refusal?: string;
}

type Change = (unsent: Unsent[]) => Unsent[];

const ANSWER_TIMEOUT_MS = 10 * SECOND;

const isTemporary = (status: number) => status === 409 || status === 429 || status >= 500;

/** Messages that the server has not confirmed, oldest first. */
export const useUnsent = create<Unsent[]>(() => []);

/** Sends one message at a time, so that a retry can never overtake or be overtaken. */
class Outbox {
  private saved?: ReturnType<typeof unsentWork<Unsent[]>>;
  private saving: Promise<unknown> = Promise.resolve();
  /** The message that awaits an answer or its next try. */
  private currentId?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  /** Loads a user's outbox and keeps sending it. Gives the function that stops. */
  start(userId: string) {
    const saved = (this.saved = unsentWork<Unsent[]>(userId, 'outbox'));
    this.saving = this.saving.then(async () => {
      const earlier = (await saved.read()) ?? [];
      if (this.saved === saved) useUnsent.setState((since) => [...earlier, ...since], true);
      this.restart();
    });
    const subscriptions = [
      socket.on('open', () => this.restart()),
      socket.on('message.new', ({ senderId, clientId }) => {
        if (senderId === userId && clientId) this.remove(clientId);
      }),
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
    this.change((unsent) => [...unsent, queued]);
  }

  remove(clientId: string) {
    if (!useUnsent.getState().some((message) => message.clientId === clientId)) return;
    this.change((unsent) => unsent.filter((message) => message.clientId !== clientId));
  }

  /** With no reason, a refused message is tried again. */
  setRefusal(clientId: string, refusal?: string) {
    this.change((unsent) =>
      unsent.map((message) => (message.clientId === clientId ? { ...message, refusal } : message)),
    );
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
    if (message && socket.send('message.send', message)) this.retryAfter(ANSWER_TIMEOUT_MS);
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
    else this.setRefusal(clientId, message);
  }
}

export const outbox = new Outbox();
