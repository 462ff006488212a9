import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tools } from '../../../scripts/tools';

/** A throwaway PostgreSQL that listens only on a socket in its own folder. */
export function startCluster() {
  const folder = mkdtempSync(join(tmpdir(), 'groupware-pg-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = (program, ...args) => {
    const [command, ...rest] = [...asUser, join(tools.PostgreSQL, program), '-D', data, ...args];
    execFileSync(command, rest, { cwd: folder, stdio: 'ignore' });
  };
  const options = `-k ${folder} -c listen_addresses= -c fsync=off -c max_connections=300`;
  const control = (action) =>
    run('pg_ctl', '-o', options, '-l', join(folder, 'log'), '-m', 'fast', action);

  run(
    'initdb',
    '--username=groupware',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  control('start');
  return {
    url: `postgres://groupware@localhost/postgres?host=${folder}`,
    control,
    remove() {
      control('stop');
      rmSync(folder, { recursive: true });
    },
  };
}

export default function setup(project) {
  const cluster = startCluster();
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
