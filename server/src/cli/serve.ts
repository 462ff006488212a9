import { fileURLToPath } from 'node:url';
import { pendingSetupCode } from '../features/onboarding';
import { startGroupware } from '../groupware';
import type { Settings } from '../platform/settings';
import { scopeOf } from '../platform/work';
import { lockForServing } from './serveLock';

/** This runs as `dist/server/main.js`, or under `npm run dev` as source. */
const DIST = import.meta.url.endsWith('.ts') ? '../../../dist' : '..';

const built = (path: string) => fileURLToPath(new URL(`${DIST}/${path}`, import.meta.url));

export async function serve(settings: Settings) {
  const lock = settings.databaseUrl ? undefined : lockForServing(settings.dataDir);
  const server = await startGroupware({
    settings,
    webRoot: built('web'),
    replySchemasFile: built('contract/replies.json'),
  });
  const stop = () => void server.stop().finally(() => lock?.close());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  const setupCode = await pendingSetupCode(scopeOf(server.platform));
  console.log(`Groupware is running. Open ${server.platform.publicUrl}/app/`);
  if (setupCode) console.log(`Setup code: ${setupCode}\nEnter it under Create workspace.`);
}
