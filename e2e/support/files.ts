import { button, sheet } from '.';

/** Presses "Choose a file" in the open sheet, and answers the browser's dialog. */
export async function chooseFile(page, file) {
  const dialog = page.waitForEvent('filechooser');
  await button(sheet(page), 'Choose a file').click();
  await (await dialog).setFiles(file);
}

/** The same on an import's screen. */
export async function importFile(page, name, content) {
  const dialog = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file/).click();
  await (await dialog).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
