import { once } from 'node:events';
import { SECOND } from '@groupware/core/time';
import { forkBeside } from '../../platform/childProcess';

export interface RenderJob {
  path: string;
  kind: 'image' | 'pdf';
  page: number;
  pixels: number;
  maxMs: number;
  maxBytes: number;
}

/** A file that cannot be read has no pages. */
export interface Rendition {
  pageCount: number;
  image?: Uint8Array;
}

const CAPS = { maxMs: 30 * SECOND, maxBytes: 768 * 1024 ** 2 };

/** Draws in a child process, which a hostile file can only kill. Gives nothing past a cap. */
export async function render(job: Omit<RenderJob, keyof typeof CAPS>, caps = CAPS) {
  const args = [JSON.stringify({ ...job, ...caps })];
  const child = forkBeside(import.meta.url, 'renderPreview', { args });
  let rendition: Rendition | undefined;
  child.once('message', (message: Rendition) => (rendition = message));
  const [exitCode] = (await once(child, 'close')) as [number | null];
  if (exitCode) throw new Error(`The preview process ended with code ${exitCode}`);
  return rendition;
}
