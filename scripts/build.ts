import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';
import { expo } from './run';

const SHARED_INPUTS = ['package-lock.json', 'scripts/build.ts', 'core/src'];

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];

/** Builds into `dist/<name>`, unless that was already built from these very inputs. */
function buildIfStale(name: string, inputs: string[], build: (outDir: string) => void) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap(filesIn))
    hash.update(file).update(readFileSync(file));
  const wanted = hash.digest('hex');
  const outDir = join('dist', name);
  const stamp = join(outDir, '.built');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.log(`Building the ${name} bundle`);
  rmSync(outDir, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });
  build(outDir);
  writeFileSync(stamp, wanted);
}

buildIfStale('server', ['server/src'], (outdir) => {
  buildSync({
    entryPoints: {
      main: 'server/src/cli/main.ts',
      renderPreview: 'server/src/features/files/renderPreview.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The root package depends on just those that hold native code or load files of their own.
    external: [...Object.keys(dependencies), 'pg-native'],
    // The process keeps its source in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    minifySyntax: true,
    legalComments: 'external',
    // Bundled CommonJS packages call `require`, which an ES module lacks.
    banner: {
      js: "#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
});

buildIfStale(
  'web',
  ['app/src', 'app/assets', 'app/public', 'app/app.json', 'app/index.ts'],
  (outDir) => {
    expo(`export --platform web --output-dir ../${outDir}`);
    for (const file of filesIn(outDir).filter((path) => /\.(js|ttf)$/.test(path))) {
      const bytes = readFileSync(file);
      writeFileSync(`${file}.gz`, gzipSync(bytes));
      writeFileSync(
        `${file}.br`,
        brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }
  },
);
