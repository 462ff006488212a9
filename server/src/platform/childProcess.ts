import { fork } from 'node:child_process';

/**
 * Starts a module as a process of its own, whose memory and faults stay outside the server. It lies
 * beside `neighbourUrl` either way: as source, or as an entry of the bundle.
 */
export function forkBeside(
  neighbourUrl: string,
  name: string,
  { args = [], nodeFlags = [] }: { args?: string[]; nodeFlags?: string[] },
) {
  const isSource = neighbourUrl.endsWith('.ts');
  return fork(new URL(`./${name}.${isSource ? 'ts' : 'js'}`, neighbourUrl), args, {
    execArgv: isSource ? [...nodeFlags, '--import', 'tsx'] : nodeFlags,
    // None of the server's settings, which hold passwords.
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
}
