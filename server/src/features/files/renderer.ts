import { once } from 'node:events';
import { SECOND } from '@groupware/core/time';
import { forkBeside } from '../../platform/childProcess';

export interface RenderJob {
  path: string;
  kind: 'image' | 'pdf' | 'text';
  page: number;
  pixels: number;
  maxMs: number;
  maxBytes: number;
}

/** A page past the last has no image. */
export interface Rendition {
  pageCount: number;
  image?: Uint8Array;
  lacksText?: boolean;
}

export type RenderOutcome = Rendition | { failure: string };

const CAPS = { maxMs: 30 * SECOND, maxBytes: 768 * 1024 ** 2 };

/** Draws in a child process, which a hostile file can only kill. */
export async function render(
  job: Omit<RenderJob, keyof typeof CAPS>,
  caps = CAPS,
): Promise<RenderOutcome> {
  const args = [JSON.stringify({ ...job, ...caps })];
  const child = forkBeside(import.meta.url, 'renderPreview', { args });
  let outcome: RenderOutcome = { failure: 'It passed the cap on time or memory' };
  child.once('message', (message: RenderOutcome) => (outcome = message));
  const [exitCode] = (await once(child, 'close')) as [number | null];
  if (exitCode) throw new Error(`The preview process ended with code ${exitCode}`);
  return outcome;
}
