import type { ChildProcess } from 'node:child_process';
import { SECOND } from '@groupware/core/time';
import pLimit from 'p-limit';
import { forkBeside } from '../childProcess';
import { refused } from '../errors';
import type { Answer, FileSummary, Question } from './serveReads';

const CAPS = { maxMs: 60 * SECOND, maxHeapMb: 512 };
/** Long enough that an import finds the process that its preview started. */
const IDLE_MS = 30 * SECOND;

const tooComplex = () =>
  refused('too_complex', 'This file takes too much work to read. Split it, and import each part.');

/**
 * Reads files one at a time, in a child process. The readers' tables alone take 50 MB, which the
 * server would never get back, and a file can keep them busy for seconds.
 */
export class Reader<Job extends object, Row> {
  private readonly inTurn = pLimit(1);
  private child?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;

  /** The entry is a module that calls `serveReads`, named as `forkBeside` takes it. */
  constructor(
    private readonly entry: { beside: string; name: string },
    private readonly caps = CAPS,
  ) {}

  /** Hands the file's rows to `take`, in order, a batch at a time. */
  read(
    job: Job,
    file: AsyncIterable<Buffer>,
    take: (rows: Row[]) => unknown,
  ): Promise<FileSummary> {
    return this.inTurn(async () => {
      clearTimeout(this.idleTimer);
      const child = this.child?.connected ? this.child : this.start();
      try {
        await this.ask(child, job);
        for await (const piece of file) await this.ask(child, piece);
        for (let answer = await this.ask(child, 'more'); ;) {
          const { rows = [], summary, refusal } = answer;
          if (refusal) throw refused(refusal.code, refusal.message, refusal);
          if (summary) return summary;
          // The two processes work side by side, and both finish before a failure ends the turn.
          const both = [this.ask(child, 'more'), take(rows)] as const;
          await Promise.allSettled(both);
          [answer] = await Promise.all(both);
        }
      } finally {
        this.idleTimer = setTimeout(() => this.stop(), IDLE_MS).unref();
      }
    });
  }

  stop() {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private start() {
    const nodeFlags = [`--max-old-space-size=${this.caps.maxHeapMb}`, '--max-semi-space-size=4'];
    this.child = forkBeside(this.entry.beside, this.entry.name, { nodeFlags });
    // An idle reader must not keep the server from ending. It ends with its channel.
    this.child.unref();
    this.child.channel?.unref();
    return this.child;
  }

  private ask(child: ChildProcess, question: Question<Job>) {
    const deadline = setTimeout(() => this.stop(), this.caps.maxMs);
    return new Promise<Answer<Row>>((resolve, reject) => {
      child.once('message', resolve).once('error', reject);
      // Both caps end it by a signal.
      child.once('exit', (code) =>
        reject(code === null ? tooComplex() : new Error(`The reader ended with code ${code}`)),
      );
      child.send(question);
    }).finally(() => {
      clearTimeout(deadline);
      for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
    });
  }
}
