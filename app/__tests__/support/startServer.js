const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Screen tests talk to the real server, which runs in a process of its own. */
module.exports = async () => {
  const server = fork(require.resolve('../../../server/test/support/serveForScreens.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const [url] = await once(server, 'message', { signal: AbortSignal.timeout(90_000) });
  process.env.TEST_SERVER_URL = url;
  globalThis.testServer = server;
};
