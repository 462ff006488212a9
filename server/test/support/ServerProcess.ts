import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { Client } from '../../../demo/kit/Client';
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

  /** The most memory that it has held so far, in MB. Linux only. */
  peakMemory() {
    return (
      Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${this.child.pid}/status`, 'utf8'))[1]) /
      1024
    );
  }
}
