import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tools } from '../../../scripts/tools';
import { SQLITE_FILE } from '../../src/platform/database/sqlite';

export const FIXTURES = join(import.meta.dirname, 'fixtures');

const run = (program, args, input) =>
  execFileSync(join(tools.PostgreSQL, program), ['--no-owner', ...args], {
    input,
    maxBuffer: 2 ** 26,
  });

// Each turns a stopped server's database into bytes and back; PostgreSQL as the manual's backup does.
const sqlite = {
  name: 'sqlite',
  save: ({ DATA_DIR }) => readFileSync(join(DATA_DIR, SQLITE_FILE)),
  load: ({ DATA_DIR }, bytes) => writeFileSync(join(DATA_DIR, SQLITE_FILE), bytes),
};

const postgres = {
  name: 'postgres',
  save: ({ DATABASE_URL }) => run('pg_dump', ['--format=custom', '--compress=0', DATABASE_URL]),
  load: ({ DATABASE_URL }, bytes) => run('pg_restore', [`--dbname=${DATABASE_URL}`], bytes),
};

export const storeOf = (postgresUrl) => (postgresUrl ? postgres : sqlite);
