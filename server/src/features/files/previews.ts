import { existsSync } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PREVIEW_PIXELS, previewKind } from '@groupware/core/files';
import type { PreviewSize } from '@groupware/core/files';
import { MINUTE } from '@groupware/core/time';
import { LRUCache } from 'lru-cache';
import { notFound, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Scope } from '../../platform/work';
import { render } from './renderer';
import type { RenderJob } from './renderer';
import { contentPath, previewFolder } from './storage';
import type { FileRow } from './tables';

/** Each lane draws one preview at a time, which bounds the memory that they take together. */
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];
const underWay = new Map<string, Promise<number>>();

/** Only for a while, and for the bytes as they were, since the cause may pass. */
const recentFailures = new LRUCache<string, true>({ max: 1000, ttl: 5 * MINUTE });

const noPreview = () => refused('no_preview', 'This file has no preview. You can download it.');

function failed({ platform }: Scope, { id }: FileRow, reason: unknown): never {
  platform.log.warn({ fileId: id, reason: String(reason) }, 'A preview could not be made');
  throw noPreview();
}

/** Gives the path of one page's picture, which is drawn when it is first asked for. */
export async function ensurePreview(scope: Scope, file: FileRow, page: number, size: PreviewSize) {
  const kind = previewKind(file);
  if (!kind) throw noPreview();
  const stem = join(previewFolder(scope.platform, file.id), `${size}-${page}`);
  const paths = { whole: `${stem}.webp`, lacking: `${stem}-lacking-text.webp` };
  let count = file.pageCount;
  if (count === null || (page <= count && !Object.values(paths).some(existsSync))) {
    const job = { kind, page, pixels: PREVIEW_PIXELS[size] } as const;
    count = await inTurn(stem, async () => {
      const { pageCount, image, lacksText } = await draw(scope, file, job);
      if (image && page <= pageCount) await store(lacksText ? paths.lacking : paths.whole, image);
      await scope.db
        .updateTable('files')
        .set({ pageCount })
        .where('id', '=', file.id)
        .where('pageCount', 'is', null)
        .execute();
      return pageCount;
    });
  }
  if (count === 0) throw noPreview();
  if (page > count) throw notFound('page');
  const lacksText = existsSync(paths.lacking);
  return { path: lacksText ? paths.lacking : paths.whole, count, lacksText };
}

async function draw(scope: Scope, file: FileRow, job: Pick<RenderJob, 'kind' | 'page' | 'pixels'>) {
  const path = contentPath(scope.platform, file.id);
  const { ctimeMs } = await stat(path).catch((error) => failed(scope, file, error));
  const attempt = [file.id, ctimeMs, job.page, job.pixels].join();
  if (recentFailures.has(attempt)) throw noPreview();
  const outcome = await render({ ...job, path });
  if (!('failure' in outcome)) return outcome;
  recentFailures.set(attempt, true);
  return failed(scope, file, outcome.failure);
}

export async function previewText(scope: Scope, file: FileRow) {
  if (previewKind(file) !== 'text') throw noPreview();
  const { readTextStart } = await import('./plainText');
  return readTextStart(contentPath(scope.platform, file.id)).catch((error) =>
    failed(scope, file, error),
  );
}

/** Queues a drawing, unless the same one is already waiting or under way. */
function inTurn(key: string, draw: () => Promise<number>) {
  let result = underWay.get(key);
  if (!result) {
    result = Promise.resolve(lanes.shift())
      .then(draw)
      .finally(() => underWay.delete(key));
    lanes.push(result.catch(() => undefined));
    underWay.set(key, result);
  }
  return result;
}

async function store(path: string, image: Uint8Array) {
  const draft = `${path}.${newId()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, image, { flush: true });
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}
