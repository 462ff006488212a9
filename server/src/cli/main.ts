#!/usr/bin/env node
import { StartupError } from '../platform/errors';
import { readSettings } from '../platform/settings';
import type { Settings } from '../platform/settings';
import { backup, restore } from './backup';
import { recoverAdmin } from './recoverAdmin';
import { serve } from './serve';

const commands = new Map<string, (settings: Settings, args: string[]) => Promise<void>>([
  ['serve', serve],
  ['backup', backup],
  ['restore', restore],
  ['recover-admin', recoverAdmin],
]);

const [name = 'serve', ...args] = process.argv.slice(2);
try {
  const command = commands.get(name);
  if (!command) throw new StartupError(`Usage: groupware [${[...commands.keys()].join(' | ')}]`);
  await command(readSettings(process.env), args);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
