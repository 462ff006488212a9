import { run } from './run';
import { tools } from './tools';

const missing = Object.entries(tools).flatMap(([name, path]) => (path ? [] : [name]));
if (missing.length > 0 && process.env.REQUIRE_ALL_TESTS) {
  console.error(`REQUIRE_ALL_TESTS is set, but ${missing.join(' and ')} cannot be found.`);
  process.exit(1);
}

run('npm run --silent test:api');
run('npm run --silent test:crashes');
run('npm run --silent test:screens');
if (tools.Chromium) run('npm run --silent test:browser');

if (missing.length > 0)
  console.log(`Skipped the checks that need ${missing.join(' and ')}: not installed.`);
