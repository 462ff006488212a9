import { open, unlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { refused } from '../errors';
import { newId } from '../ids';

/**
 * Keeps an upload on disk while a task needs it, so that a slow sender does not hold the reader.
 * The file has no name, so a crash leaves nothing.
 */
export async function spooled<Result>(
  request: { body?: unknown },
  folder: string,
  task: (bytes: AsyncIterable<Buffer>) => Promise<Result>,
) {
  const bytes = request.body ?? Readable.from([]);
  if (!(bytes instanceof Readable)) {
    throw refused('invalid', 'Send the file’s bytes as application/octet-stream.');
  }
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
