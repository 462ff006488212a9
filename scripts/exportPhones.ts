import { expo } from './run';

// The bytecode compiler has no build for Arm Linux, and bundling alone proves the imports.
expo(
  'export --platform ios --platform android --no-bytecode --no-minify --output-dir ../.cache/phones',
);
