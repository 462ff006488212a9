import type { Work } from '../work';

export interface BusMessage {
  name: string;
  payload: unknown;
}

export interface BusSubscriber {
  receive(messages: BusMessage[]): void;
  /** Messages may have been lost, so clients must catch up by themselves. */
  missed(): void;
}

export interface Bus {
  subscribe(subscriber: BusSubscriber): Promise<void>;
  /** Delivers to every process if, and only if, the transaction commits. */
  publish(work: Work, messages: BusMessage[]): Promise<void> | void;
  close(): Promise<void> | void;
}

/** SQLite has one server process, so its bus is a function call. */
export function localBus(): Bus {
  let subscriber: BusSubscriber | undefined;
  return {
    subscribe(next) {
      subscriber = next;
      return Promise.resolve();
    },
    publish: (work, messages) => work.afterCommit(() => subscriber?.receive(messages)),
    close() {
      subscriber = undefined;
    },
  };
}
