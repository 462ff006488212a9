import { randomBytes } from 'node:crypto';
import { degrees, drawImage, PDFDocument, rgb } from 'pdf-lib';
import sharp from 'sharp';

const UPRIGHT = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

export const redPhoto = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } }).jpeg();

/** Pages with a blue band, a title and, with `noisePixels`, a square scan that cannot shrink. */
export async function makePdf({ title = 'Annual report', pages = 1, noisePixels = 0 } = {}) {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage([600, 800]);
    page.drawRectangle({ x: 0, y: 700, width: 600, height: 100, color: rgb(0, 0, 1) });
    page.drawText(`${title}, page ${number}`, { x: 50, y: 640, size: 28 });
    if (noisePixels === 0) continue;
    const scan = pdf.context.stream(randomBytes(noisePixels ** 2 * 3), {
      Type: 'XObject',
      Subtype: 'Image',
      Width: noisePixels,
      Height: noisePixels,
      ColorSpace: 'DeviceRGB',
      BitsPerComponent: 8,
    });
    const name = page.node.newXObject('Scan', pdf.context.register(scan));
    page.pushOperators(...drawImage(name, { x: 50, y: 80, width: 500, height: 500, ...UPRIGHT }));
  }
  return Buffer.from(await pdf.save());
}
