// The entry of the child process that draws one preview. `renderer.ts` starts it.
import { readFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import type { RenderJob, Rendition } from './renderer';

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

async function drawImage({ path, pixels }: RenderJob): Promise<Rendition> {
  const image = sharp(path, { autoOrient: true, failOn: 'error' });
  const fitted = image.resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
  return { pageCount: 1, image: await fitted.webp().toBuffer() };
}

async function drawPdfPage({ path, pixels, page: number }: RenderJob): Promise<Rendition> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const document = await (await PDFiumLibrary.init()).loadDocument(await readFile(path));
  const pageCount = document.getPageCount();
  if (number > pageCount) return { pageCount };
  const page = document.getPage(number - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = pixels / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  const bitmap = sharp(data, { raw: { width, height, channels: 4 } });
  return { pageCount, image: await bitmap.webp({ effort: 2 }).toBuffer() };
}

const draw = job.kind === 'pdf' ? drawPdfPage : drawImage;
const rendition = await draw(job).catch((): Rendition => ({ pageCount: 0 }));
process.send?.(rendition, () => process.exit());
