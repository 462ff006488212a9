import { open, unlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from '../../platform/ids';

/** Keeps bytes on disk while a task needs them. The file has no name, so a crash leaves nothing. */
export async function spooled<Result>(
  bytes: AsyncIterable<Buffer>,
  folder: string,
  task: (bytes: AsyncIterable<Buffer>) => Promise<Result>,
) {
  const path = join(folder, `spool-${newId()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, bytes);
    return await task(file.createReadStream({ start: 0 }));
  } finally {
    await file.close();
  }
}
