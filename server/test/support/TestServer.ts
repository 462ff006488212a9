import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { startGroupware } from '../../src/groupware';
import { readSettings } from '../../src/platform/settings';
import { Client } from '../../../demo/kit/Client';
import { Company } from './Company';

export const REPLY_SCHEMAS_FILE = 'dist/contract/replies.json';

/** A clock that stands still, or with `running` keeps pace with the real one, until it is moved. */
export function testClock({ running = false } = {}) {
  const base = running ? () => Date.now() : () => 0;
  let offset = running ? 0 : Date.parse('2027-03-01T09:00:00Z');
  return {
    running,
    now: () => base() + offset,
    advance: (ms) => void (offset += ms),
    set: (instant) => void (offset = Date.parse(instant) - base()),
  };
}

/** The real server on a loopback port, with its own folder and database. */
export class TestServer {
  logs = [];
  peers = [];

  constructor(environment, options) {
    this.environment = environment;
    this.options = options;
    this.clock = options.clock;
    this.onReply = options.onReply;
  }

  static async start(options) {
    return (await this.create(options)).listen();
  }

  /** With its folder and an empty database, but not yet running. */
  static async create({ env = {}, clock = testClock(), postgresUrl, ...options } = {}) {
    const environment = {
      PORT: '0',
      DATA_DIR: mkdtempSync(join(tmpdir(), 'groupware-')),
      DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl)),
      WORKSPACE_SIGNUP: 'open',
      RATE_LIMIT: '0',
      ...env,
    };
    return new this(environment, { clock, ...options });
  }

  async listen() {
    const logTo = { write: (line) => this.logs.push(line) };
    this.running = await startGroupware({
      ...this.options,
      settings: readSettings(this.environment),
      logTo,
      replySchemasFile: REPLY_SCHEMAS_FILE,
      // Looking by the real clock would run jobs at a different point of a test each time.
      looksForJobs: this.clock.running,
    });
    this.url = this.running.url;
    this.platform = this.running.platform;
    this.environment.PORT = new URL(this.url).port;
    /** A caller with no token. */
    this.guest = new Client(this);
    return this;
  }

  as(token) {
    return new Client(this, token);
  }

  /** A new workspace with its admin signed in. */
  company(details) {
    return Company.create(this, details);
  }

  /** Runs the timed work that is due by the test clock. */
  runJobs() {
    return this.running.jobs.runDue();
  }

  /** A second server on the same database and folder. */
  async peer() {
    const peer = await new this.constructor(
      { ...this.environment, PORT: '0' },
      this.options,
    ).listen();
    this.peers.push(peer);
    return peer;
  }

  async stop() {
    await this.running?.stop();
    this.running = undefined;
  }

  async restart(env = {}) {
    await this.stop();
    Object.assign(this.environment, env);
    await this.listen();
  }

  async dispose() {
    await Promise.all([this, ...this.peers].map((server) => server.stop()));
    rmSync(this.environment.DATA_DIR, { recursive: true, force: true });
  }
}

async function createDatabase(clusterUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return clusterUrl.replace('/postgres?', `/${name}?`);
}
