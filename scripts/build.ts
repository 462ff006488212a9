import { createHash } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';
import { filesIn } from './files';
import { buildWebBundle } from './webBundle';

const SHARED_INPUTS = ['package-lock.json', 'scripts/build.ts', 'core/src'];
const WEB_INPUTS = [
  'app/src',
  'app/assets',
  'app/public',
  'app/app.json',
  'app/index.ts',
  'app/metro.config.js',
  'scripts/webBundle.ts',
];

/** Bundled CommonJS packages call `require`, which an ES module lacks. */
const DEFINE_REQUIRE =
  "const require = process.getBuiltinModule('module').createRequire(import.meta.url);";

/** Builds into `dist/<name>`, unless that was already built from these very inputs. */
async function buildIfStale(name: string, inputs: string[], build: (outDir: string) => unknown) {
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
  await build(outDir);
  writeFileSync(stamp, wanted);
}

await buildIfStale('server', ['server/src'], (outdir) => {
  buildSync({
    entryPoints: {
      main: 'server/src/cli/main.ts',
      renderPreview: 'server/src/features/files/renderPreview.ts',
      readerProcess: 'server/src/features/todoTransfer/readerProcess.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The root package depends on just those that hold native code or load files of their own.
    external: [...Object.keys(dependencies), 'pg-native'],
    legalComments: 'external',
    banner: { js: DEFINE_REQUIRE },
  });
  chmodSync(join(outdir, 'main.js'), 0o755);
});

await buildIfStale('web', WEB_INPUTS, buildWebBundle);
