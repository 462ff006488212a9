import type { Database } from 'better-sqlite3';

/** The physical transaction that several logical ones share. */
interface Batch {
  /** Settles once it is on disk, or lost. */
  durable: Promise<void>;
  fail(error: unknown): void;
}

/**
 * Runs transactions one at a time, as savepoints, and commits those of one event-loop turn
 * together: each is still on disk before it resolves, but they share one sync.
 */
export class GroupCommit {
  private queue = Promise.resolve();
  private batch?: Batch;

  constructor(
    private readonly database: Database,
    private readonly run: (sql: string) => unknown,
  ) {}

  /** Waits for its turn. Exactly one of the two results must then be called, before anything else. */
  async begin() {
    const release = await this.takeTurn();
    let batch: Batch;
    try {
      batch = this.batch ??= this.openBatch();
      this.run('savepoint work');
    } catch (error) {
      release();
      throw error;
    }
    const finish = (...statements: string[]) => {
      try {
        statements.forEach(this.run);
      } catch (error) {
        // A full disk makes SQLite roll back the whole batch, savepoints and all.
        batch.fail(error);
      }
      release();
    };
    return {
      commit() {
        finish('release work');
        return batch.durable;
      },
      rollback: () => finish('rollback to work', 'release work'),
    };
  }

  /** Resolves once nothing is waiting to be written. */
  async idle() {
    (await this.takeTurn())();
    await this.batch?.durable.catch(() => undefined);
  }

  private takeTurn() {
    const earlier = this.queue;
    return new Promise<() => void>((granted) => {
      this.queue = new Promise((release) => void earlier.then(() => granted(release)));
    });
  }

  private openBatch(): Batch {
    // A deferred transaction fails with BUSY, instead of waiting, when another process writes first.
    this.run('begin immediate');
    let succeed: () => void;
    let reject: (error: unknown) => void;
    const batch: Batch = {
      durable: new Promise((...settle) => ([succeed, reject] = settle)),
      fail: (error) => {
        this.batch = undefined;
        reject(error);
        if (this.database.inTransaction) this.run('rollback');
      },
    };
    // Nobody waits on a batch whose transactions all rolled back.
    batch.durable.catch(() => undefined);

    const commit = async () => {
      const release = await this.takeTurn();
      try {
        if (this.batch !== batch) return;
        this.run('commit');
        this.batch = undefined;
        succeed();
      } catch (error) {
        batch.fail(error);
      } finally {
        release();
      }
    };
    setImmediate(() => void commit());
    return batch;
  }
}
