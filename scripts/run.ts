import { spawnSync } from 'node:child_process';

/** Runs a command with its output shown, and ends this process if it fails. */
export function run(command: string, options: { cwd?: string; env?: Record<string, string> } = {}) {
  const env = { ...process.env, ...options.env };
  const { status } = spawnSync(command, { ...options, env, stdio: 'inherit', shell: true });
  if (status !== 0) process.exit(status ?? 1);
}

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const expo = (args: string, env: Record<string, string> = {}) =>
  run(`expo ${args}`, { cwd: 'app', env: { ...EXPO_ENV, CI: '1', ...env } });
