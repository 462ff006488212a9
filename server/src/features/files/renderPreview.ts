// The entry of the child process that draws one preview. `renderer.ts` starts it.
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { hasTextWithoutFont } from './pdfFonts';
import type { RenderJob, RenderOutcome, Rendition } from './renderer';

const job = JSON.parse(process.argv[2] ?? '') as RenderJob;

// On its own thread, since a decoder keeps this one busy, and V8's limits miss native memory.
const WATCHDOG = `
  const { maxBytes, maxMs } = process.getBuiltinModule('worker_threads').workerData;
  setTimeout(() => process.kill(process.pid, 'SIGALRM'), maxMs);
  setInterval(() => process.memoryUsage.rss() > maxBytes && process.kill(process.pid, 'SIGKILL'), 20);`;
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: job }).unref();

// Other formats, SVG above all, can pull in the files that lie beside them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif'].map(
    (type) => `VipsForeignLoad${type}`,
  ),
});

async function asOnePage(image: Sharp, pixels: number): Promise<Rendition> {
  const fitted = image.resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
  return { pageCount: 1, image: await fitted.webp().toBuffer() };
}

async function drawImage({ path, pixels }: RenderJob): Promise<Rendition> {
  return asOnePage(await openImage(path), pixels);
}

/** sharp's own build has no decoder for HEIC. A name proves nothing, since phones convert. */
async function openImage(path: string) {
  const start = await buffer(createReadStream(path, { end: 63 }));
  if (!/^.{4}ftyp.*hei[cx]/s.test(start.toString('latin1'))) {
    return sharp(path, { autoOrient: true, failOn: 'error' });
  }
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** In the server's fonts, for clients that show pictures alone. The app shows the text itself. */
async function drawText({ path, pixels }: RenderJob): Promise<Rendition> {
  const { readTextStart } = await import('./plainText');
  const lines = (await readTextStart(path)).text.slice(0, 3000).split('\n', 50);
  // With no ink at all, there would be no picture.
  const text = escapeHtml(
    lines
      .join('\n')
      .replace(/(?![\n\t])\p{Cc}/gu, '')
      .trim() || '…',
  );
  const ink = sharp({
    text: {
      text,
      font: 'monospace',
      width: pixels,
      dpi: Math.round(pixels / 12),
      wrap: 'word-char',
      rgba: true,
    },
  });
  return asOnePage(ink.flatten({ background: 'white' }), pixels);
}

async function drawPdfPage({ path, pixels, page: number }: RenderJob): Promise<Rendition> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const document = await (await PDFiumLibrary.init()).loadDocument(await readFile(path));
  const pageCount = document.getPageCount();
  if (number > pageCount) return { pageCount };
  const page = document.getPage(number - 1);
  const lacksText = hasTextWithoutFont(page);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = pixels / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  const bitmap = sharp(data, { raw: { width, height, channels: 4 } });
  return { pageCount, lacksText, image: await bitmap.webp({ effort: 2 }).toBuffer() };
}

const draw = { pdf: drawPdfPage, image: drawImage, text: drawText }[job.kind];
const outcome: RenderOutcome = await draw(job).catch((error) => ({ failure: String(error) }));
process.send?.(outcome, () => process.exit());
