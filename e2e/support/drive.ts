import { mkdirSync, writeFileSync } from 'node:fs';
import { button, test } from '.';
import { chooseFile } from './files';

export const MB = 1024 ** 2;

export function saved(name, bytes) {
  mkdirSync(test.info().outputDir, { recursive: true });
  writeFileSync(test.info().outputPath(name), bytes);
  return test.info().outputPath(name);
}

export async function uploadFromDevice(page, path) {
  await button(page, 'Add to Drive').click();
  await chooseFile(page, path);
}

export const pictureWidth = (page, name) =>
  page.getByRole('img', { name, exact: true }).evaluate((image) => image.naturalWidth);
