import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../app/src/components/icons';
import { filesIn } from './files';
import { expo } from './run';

const SCRIPTS = '_expo/static/js/web';
const WHOLE_ICON_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
/** app/metro.config.js bundles this in place of the whole font. */
const ICON_FONT = resolve('app/generated/Ionicons.ttf');

const readText = (path: string) => readFileSync(path, 'utf8');

const hashOf = (content: string) => createHash('sha256').update(content).digest('hex').slice(0, 32);

function fileLike(folder: string, fits: (name: string) => boolean) {
  const file = filesIn(folder).find((path) => fits(basename(path)));
  if (!file) throw new Error(`The web export has no file that fits ${fits.toString()}`);
  return file;
}

export async function buildWebBundle(outDir: string) {
  await writeIconFont();
  expo(`export --platform web --output-dir ../${outDir}`, { ICON_FONT });
  preloadWhenSignedIn(outDir);
  for (const file of filesIn(outDir).filter((path) => /\.(js|ttf)$/.test(path))) compress(file);
}

/** Of the font's 1,300 icons, keeps those that the app draws. */
async function writeIconFont() {
  const whole = readFileSync(fileURLToPath(import.meta.resolve(WHOLE_ICON_FONT)));
  const drawn = String.fromCodePoint(...ICON_NAMES.map((name) => glyphs[name]));
  mkdirSync(dirname(ICON_FONT), { recursive: true });
  writeFileSync(ICON_FONT, await subsetFont(whole, drawn));
}

/** Someone who is signed in needs both parts of the app at once, so they are fetched side by side. */
function preloadWhenSignedIn(outDir: string) {
  const href = `/app/${SCRIPTS}/${basename(fileLike(outDir, (name) => name.startsWith('SignedInStack-')))}`;
  const link = JSON.stringify({ rel: 'preload', as: 'script', href });
  const code = `if (localStorage.getItem('identity')) document.head.append(Object.assign(document.createElement('link'), ${link}));\n`;
  // A file, since the page's security policy allows no inline script.
  const script = `${SCRIPTS}/preload-${hashOf(code)}.js`;
  writeFileSync(join(outDir, script), code);
  const page = join(outDir, 'index.html');
  writeFileSync(
    page,
    readText(page).replace('</head>', `<script src="/app/${script}" async></script></head>`),
  );
}

function compress(file: string) {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.gz`, gzipSync(bytes));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
}
