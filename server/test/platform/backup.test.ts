import { mkdtempSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { backup, restore } from '../../src/cli/backup';
import { readSettings } from '../../src/platform/settings';
import { upload } from '../support/files';
import { TestServer } from '../support/TestServer';

beforeEach(() => void vi.spyOn(console, 'log').mockReturnValue());

async function backedUp() {
  const server = await TestServer.start();
  const scratch = mkdtempSync(join(tmpdir(), 'groupware-backup-'));
  onTestFinished(() => server.dispose().then(() => rmSync(scratch, { recursive: true })));
  const { admin } = await server.company();
  await admin.enrollAuthenticator();
  await admin.post('/todos', { title: 'Before' });
  const fileId = await upload(admin, 'plan.txt', Buffer.from('The plan'));
  const folder = join(scratch, 'saved');
  await backup(server.platform.settings, [folder]);
  return {
    server,
    admin,
    fileId,
    folder,
    elsewhere: readSettings({ DATA_DIR: join(scratch, 'new') }),
  };
}

test('a backup taken while running restores the database, the files and the key', async () => {
  const { server, admin, fileId, folder } = await backedUp();
  await admin.post('/todos', { title: 'After' });
  await server.dispose();

  await restore(server.platform.settings, [folder]);
  await server.listen();
  // Signing in with the authenticator needs the key.
  await admin.renew();
  expect(await admin.list('/todos')).toMatchObject([{ title: 'Before' }]);
  expect((await admin.send('GET', `/files/${fileId}/content`)).bytes.toString()).toBe('The plan');
});

test('neither command overwrites anything, and a damaged backup is refused', async () => {
  const { server, folder, elsewhere } = await backedUp();
  const { settings } = server.platform;
  await expect(backup(settings, [folder])).rejects.toThrow('exists');
  await expect(backup(settings, [join(settings.dataDir, 'inside')])).rejects.toThrow(
    'outside DATA_DIR',
  );
  await expect(restore(settings, [folder])).rejects.toThrow('holds data');
  truncateSync(join(folder, 'groupware.db'), 10_000);
  await expect(restore(elsewhere, [folder])).rejects.toThrow('damaged');
});
