import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { sharedServer } from '../support';
import { startSenders } from '../../../demo/kit/senders';

/** The file's server, with real senders whose inboxes are `server.mail` and `server.sms`. */
export async function serverWithSenders(env = {}) {
  const { mail, sms, ...senders } = await startSenders();
  afterAll(senders.stop);
  const server = await sharedServer({ ...senders.env, ...env });
  beforeEach(async () => {
    // Tests share addresses, so none may find the mail of an earlier one.
    await server.platform.db.deleteFrom('jobs').where('kind', 'like', '%mail').execute();
    await server.runJobs();
    for (const inbox of [mail, sms]) inbox.reset();
  });
  return Object.assign(server, { mail, sms });
}

/** Restarts the file's server with other settings, until the test ends. */
export async function restartWith(server, env) {
  const before = Object.keys(env).map((name) => [name, server.environment[name]]);
  onTestFinished(() => server.restart(Object.fromEntries(before)));
  await server.restart(env);
}
