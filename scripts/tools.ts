import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname } from 'node:path';
import which from 'which';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

const find = (names: string[], path = process.env.PATH) =>
  names.map((name) => which.sync(name, { nothrow: true, path })).find(Boolean) ?? undefined;

function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const folders = [
    ...versions.map((version) => `${DEBIAN_POSTGRES}/${version}/bin`),
    process.env.PATH,
  ];
  const initdb = find(['initdb'], folders.join(delimiter));
  return initdb && dirname(initdb);
}

/** The programs that some tests need; each is undefined where it is not installed. */
export const tools = {
  Chromium: process.env.CHROMIUM ?? find(['chromium', 'chromium-browser', 'google-chrome']),
  /** The folder of its programs. */
  PostgreSQL: findPostgres(),
  oathtool: find(['oathtool']),
  todoman: find(['todoman']),
  vdirsyncer: find(['vdirsyncer']),
  khal: find(['khal']),
};
