import { fileURLToPath } from 'node:url';
import { startGroupware } from '../groupware';
import type { Settings } from '../platform/settings';

export async function serve(settings: Settings) {
  // Relative to the bundle, `dist/server/main.js`.
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const server = await startGroupware({ settings, webRoot });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  console.log(`Groupware is running. Open ${server.platform.publicUrl}/app/`);
}
