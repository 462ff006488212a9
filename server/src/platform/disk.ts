import { statfs } from 'node:fs/promises';

/** Less than one commit or one chunk of an upload may need. */
const LEAST_FREE_BYTES = 1024 ** 2;

export async function isDiskFull(folder: string) {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize < LEAST_FREE_BYTES;
}
