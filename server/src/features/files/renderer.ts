import { fork } from 'node:child_process';
import { once } from 'node:events';
import { SECOND } from '@groupware/core/time';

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

// Beside this module either way: as source, or as an entry of the bundle.
const isSource = import.meta.url.endsWith('.ts');
const ENTRY = new URL(`./renderPreview.${isSource ? 'ts' : 'js'}`, import.meta.url);

/** Draws in a child process, which a hostile file can only kill. Gives nothing past a cap. */
export async function render(job: Omit<RenderJob, keyof typeof CAPS>, caps = CAPS) {
  const child = fork(ENTRY, [JSON.stringify({ ...job, ...caps })], {
    execArgv: isSource ? ['--import', 'tsx'] : [],
    // None of the server's settings, which hold passwords.
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  let rendition: Rendition | undefined;
  child.once('message', (message: Rendition) => (rendition = message));
  const [exitCode] = (await once(child, 'close')) as [number | null];
  if (exitCode) throw new Error(`The preview process ended with code ${exitCode}`);
  return rendition;
}
