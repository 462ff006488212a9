import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { filesIn } from './files';
import { expo } from './run';

const SCRIPTS = '_expo/static/js/web';

const readText = (path: string) => readFileSync(path, 'utf8');

const hashOf = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 32);

function fileLike(folder: string, fits: (name: string) => boolean) {
  const file = filesIn(folder).find((path) => fits(basename(path)));
  if (!file) throw new Error(`The web export has no file that fits ${fits.toString()}`);
  return file;
}

export async function buildWebBundle(outDir: string) {
  expo(`export --platform web --output-dir ../${outDir}`);
  await trimIconFont(outDir);
  preloadWhenSignedIn(outDir);
  for (const file of filesIn(outDir).filter((path) => /\.(js|ttf)$/.test(path))) compress(file);
}

/** The icons that the source names in a string, each also with any ending that it appends. */
function iconsInUse() {
  const source = ['app/src', 'core/src'].flatMap(filesIn).map(readText).join();
  const words = source.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [];
  const endings = ['', ...(source.match(/(?<=\})-[a-z-]+(?=`)/g) ?? [])];
  const names = new Set(words.flatMap((word) => endings.map((ending) => word + ending)));
  return Object.entries(glyphs)
    .filter(([name]) => names.has(name))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

async function trimIconFont(outDir: string) {
  const font = fileLike(outDir, (name) => name.startsWith('Ionicons.'));
  const fontName = supersede(font, await subsetFont(readFileSync(font), iconsInUse()));
  const page = join(outDir, 'index.html');
  const entry = fileLike(outDir, (name) => name.endsWith('.js') && readText(page).includes(name));
  const entryName = supersede(entry, readText(entry).replace(basename(font), fontName));
  writeFileSync(page, readText(page).replace(basename(entry), entryName));
}

/** Browsers keep a file for a year, so new content needs a new name. Gives that name. */
function supersede(file: string, content: string | Buffer) {
  const name = basename(file).replace(/[\da-f]{32}/, hashOf(content));
  rmSync(file);
  writeFileSync(join(dirname(file), name), content);
  return name;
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
