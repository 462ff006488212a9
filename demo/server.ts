import { resolve } from 'node:path';
import { startGroupware } from '../server/src/groupware';
import { readSettings } from '../server/src/platform/settings';
import { startSenders } from './kit/senders';

/** Takes no setting from the environment, so that it cannot reach a real database or sender. */
export async function startDemoServer(dataDir: string, port?: string) {
  const senders = await startSenders();
  const settings = readSettings({
    ...senders.env,
    HOST: '127.0.0.1',
    PORT: port,
    DATA_DIR: dataDir,
    WORKSPACE_SIGNUP: 'open',
  });
  const server = await startGroupware({
    settings,
    webRoot: resolve('dist/web'),
    replySchemasFile: resolve('dist/contract/replies.json'),
  });
  return { ...server, senders, stop: () => server.stop().then(senders.stop) };
}
