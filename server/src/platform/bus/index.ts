import type { Db } from '../database';

interface Transaction {
  db: Db;
  afterCommit(callback: () => void): void;
}

/** The signed-in user whose write caused a message. */
export interface Author {
  id: string;
  workspaceId: string;
}

export interface BusMessage {
  name: string;
  payload: unknown;
  author?: Author;
}

export interface BusSubscriber {
  receive(messages: BusMessage[]): void;
  /** Messages may have been lost, so clients must catch up by themselves. */
  missed(): void;
}

export interface Bus {
  subscribe(subscriber: BusSubscriber): Promise<void>;
  /** Delivers to every process if, and only if, the transaction commits. */
  publish(transaction: Transaction, messages: BusMessage[]): Promise<void> | void;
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
    publish: (transaction, messages) =>
      transaction.afterCommit(() => subscriber?.receive(messages)),
    close() {
      subscriber = undefined;
    },
  };
}
