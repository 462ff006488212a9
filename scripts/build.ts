import { chmodSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';
import { buildIfStale } from './buildIfStale';
import buildReplySchemas from './replySchemas';
import { buildWebBundle } from './webBundle';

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

await buildReplySchemas();

await buildIfStale('server', ['server/src', 'package.json'], (outdir) => {
  buildSync({
    entryPoints: {
      main: 'server/src/cli/main.ts',
      renderPreview: 'server/src/features/files/renderPreview.ts',
      staffReader: 'server/src/features/staffImport/staffReader.ts',
      todoReader: 'server/src/features/todoTransfer/todoReader.ts',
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
