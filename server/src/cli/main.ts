#!/usr/bin/env node
import { StartupError } from '../platform/errors';
import { readSettings } from '../platform/settings';
import type { Settings } from '../platform/settings';
import { backup, restore } from './backup';
import { copyTo } from './copyTo';
import { recoverAdmin } from './recoverAdmin';
import { serve } from './serve';

const commands = new Map<string, (settings: Settings, args: string[]) => Promise<void>>([
  ['serve', serve],
  ['backup', backup],
  ['restore', restore],
  ['copy-to', copyTo],
  ['recover-admin', recoverAdmin],
]);

const [name = 'serve', ...args] = process.argv.slice(2);
try {
  const command = commands.get(name);
  if (!command) throw new StartupError(`Usage: groupware [${[...commands.keys()].join(' | ')}]`);
  await command(readSettings(process.env), args);
} catch (error) {
  // Left uncaught, it would be printed under a line of the bundle.
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
