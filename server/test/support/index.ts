import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';
import { checkReply } from './replyCheck';
import { testClock, TestServer } from './TestServer';

export { authenticatorCode, Member, PASSWORD, tokenOf } from './Company';

const start = (env) =>
  TestServer.start({ env, postgresUrl: inject('postgresUrl'), onReply: checkReply });

/** One server for a whole file, on the project's database. Each test starts at the same moment. */
export async function sharedServer(env = {}) {
  const server = await start(env);
  beforeEach(() => server.clock.set(new Date(testClock().now()).toISOString()));
  afterAll(() => server.dispose());
  return server;
}

/** A server for one test, for other settings or an empty database. */
export async function ownServer(env = {}) {
  const server = await start(env);
  onTestFinished(() => server.dispose());
  return server;
}

/** For `toMatchObject` on what `send` gives. */
export const refusal = (status, code, details = {}) => ({
  status,
  body: { ...(code && { code }), ...details },
});

/** Runs a call many times at once. */
export const atOnce = (times, call) =>
  Promise.all(Array.from({ length: times }, (_, index) => call(index)));
