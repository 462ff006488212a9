import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { Client } from '../../../demo/kit/Client';
import { watchPeakMemory } from './peakMemory';
import { TestServer } from './TestServer';

/** The built server as an operator runs it: a process of its own, on the real clock. */
export class ServerProcess extends TestServer {
  static start(options) {
    return super.start({ ...options, clock: { now: Date.now, advance: () => undefined } });
  }

  async listen() {
    this.child = spawn(this.options.program ?? 'dist/server/main.js', {
      env: { ...process.env, ...this.environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.exited = once(this.child, 'exit');
    const lines = createInterface(this.child.stdout).on('line', (line) => this.logs.push(line));
    const [greeting] = await once(lines, 'line', { signal: AbortSignal.timeout(60_000) });
    this.url = new URL(/http\S+/.exec(greeting)[0]).origin;
    this.environment.PORT = new URL(this.url).port;
    this.guest = new Client(this);
    return this;
  }

  /** Resolves to the exit code. */
  async stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    return (await this.exited)[0];
  }

  /** Starts to follow its memory, child processes included. Gives a function for the peak in MB. */
  watchMemory() {
    return watchPeakMemory(this.child);
  }
}
