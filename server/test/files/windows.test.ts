import { open } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { sharedServer } from '../support';
import { download, upload } from '../support/files';

const server = await sharedServer();

test('a file is uploaded on Windows, which refuses to sync a folder', async () => {
  const { admin } = await server.company();
  const probe = await open(import.meta.filename);
  const handles = Object.getPrototypeOf(probe);
  await probe.close();
  const { sync } = handles;
  vi.spyOn(process, 'platform', 'get').mockReturnValue('win32');
  vi.spyOn(handles, 'sync').mockImplementation(async function () {
    if ((await this.stat()).isDirectory())
      throw Object.assign(new Error('fsync'), { code: 'EPERM' });
    return sync.call(this);
  });

  const id = await upload(admin, 'notes.txt', Buffer.from('Some notes'));
  expect(String((await download(admin, id)).bytes)).toBe('Some notes');
});
