import { mkdir, open, rm, statfs } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Platform } from '../../platform/work';

/** Uploads leave this much free, so that the database can still write. */
const RESERVED_BYTES = 64 * 1024 ** 2;

// An id ends in random digits, which spread the files evenly over 256 folders.
const pathIn = (area: string) => (platform: Platform, fileId: string) =>
  join(platform.settings.dataDir, area, fileId.slice(-2), fileId);

export const contentPath = pathIn('files');

/** Renditions are made again when they are missing, so they need no backup. */
export const previewFolder = pathIn('previews');

export async function requireRoom({ settings }: Platform, bytes: number) {
  const { bavail, bsize } = await statfs(settings.dataDir);
  if (bavail * bsize >= bytes + RESERVED_BYTES) return;
  throw Object.assign(new Error('DATA_DIR has no room for an upload'), { code: 'ENOSPC' });
}

/** Makes an empty file, unless there is one, whose name survives a power cut. */
export async function createContent(platform: Platform, fileId: string) {
  const path = contentPath(platform, fileId);
  const shard = dirname(path);
  const isNewShard = await mkdir(shard, { recursive: true });
  await flush(path, 'a');
  // Windows refuses to sync a folder, and its file system journals names by itself.
  if (process.platform === 'win32') return;
  await flush(shard, 'r');
  if (!isNewShard) return;
  await flush(dirname(shard), 'r');
  await flush(platform.settings.dataDir, 'r');
}

async function flush(path: string, flags: string) {
  const handle = await open(path, flags, 0o600);
  await handle.sync().finally(() => handle.close());
}

export async function writeAt(content: FileHandle, block: Buffer, position: number) {
  for (let done = 0; done < block.length;) {
    done += (await content.write(block, done, block.length - done, position + done)).bytesWritten;
  }
}

export async function removeContent(platform: Platform, fileId: string) {
  await rm(contentPath(platform, fileId), { force: true });
  await rm(previewFolder(platform, fileId), { force: true, recursive: true });
}
