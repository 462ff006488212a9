import { expo } from './run';

// Hermes's compiler refuses what a phone could not start. It has no build for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

expo(
  `export --platform ios --platform android ${bytecode} --no-minify --output-dir ../.cache/phones`,
);
