import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PREVIEW_PIXELS, previewKind } from '@groupware/core/files';
import type { PreviewSize } from '@groupware/core/files';
import { notFound, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Scope } from '../../platform/work';
import { render } from './renderer';
import { contentPath, previewFolder } from './storage';
import type { FileRow } from './tables';

/** Each lane draws one preview at a time, which bounds the memory that they take together. */
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];
const underWay = new Map<string, Promise<number>>();

const noPreview = () => refused('no_preview', 'This file has no preview. You can download it.');

/** Gives the path of one page's picture, which is drawn when it is first asked for. */
export async function ensurePreview(scope: Scope, file: FileRow, page: number, size: PreviewSize) {
  const kind = previewKind(file);
  if (!kind || file.pageCount === 0) throw noPreview();
  const path = join(previewFolder(scope.platform, file.id), `${page}-${size}.webp`);
  let pageCount = file.pageCount;
  if (pageCount === null || (page <= pageCount && !existsSync(path))) {
    const source = contentPath(scope.platform, file.id);
    pageCount = await inTurn(path, async () => {
      const rendition = await render({ path: source, kind, page, pixels: PREVIEW_PIXELS[size] });
      // Neither a cap, which load can trip, nor one bad page is held against the whole file.
      if (!rendition || (rendition.pageCount === 0 && page > 1)) return 0;
      if (rendition.image && page <= rendition.pageCount) await store(path, rendition.image);
      await scope.db
        .updateTable('files')
        .set({ pageCount: rendition.pageCount })
        .where('id', '=', file.id)
        .where('pageCount', 'is', null)
        .execute();
      return rendition.pageCount;
    });
  }
  if (pageCount === 0) throw noPreview();
  if (page > pageCount) throw notFound('page');
  return { path, pageCount };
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
