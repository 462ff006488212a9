import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { filesIn } from './files';

const SHARED_INPUTS = ['package-lock.json', 'scripts/build.ts', 'core/src'];

/** Builds into `dist/<name>`, unless that was already built from these very inputs. */
export async function buildIfStale(
  name: string,
  inputs: string[],
  build: (outDir: string) => unknown,
) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap(filesIn))
    hash.update(file).update(readFileSync(file));
  const wanted = hash.digest('hex');
  const outDir = join('dist', name);
  const stamp = join(outDir, '.built');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.log(`Building dist/${name}`);
  rmSync(outDir, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });
  await build(outDir);
  writeFileSync(stamp, wanted);
}
