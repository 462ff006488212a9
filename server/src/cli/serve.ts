import { fileURLToPath } from 'node:url';
import { pendingSetupCode } from '../features/onboarding';
import { startGroupware } from '../groupware';
import type { Settings } from '../platform/settings';
import { scopeOf } from '../platform/work';

/** A path in `dist/`, found from the bundle, `dist/server/main.js`. */
const built = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export async function serve(settings: Settings) {
  const server = await startGroupware({
    settings,
    webRoot: built('web'),
    replySchemasFile: built('contract/replies.json'),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  const setupCode = await pendingSetupCode(scopeOf(server.platform));
  console.log(`Groupware is running. Open ${server.platform.publicUrl}/app/`);
  if (setupCode) console.log(`Setup code: ${setupCode}\nEnter it under Create workspace.`);
}
