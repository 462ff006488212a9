import { createServer } from 'node:http';
import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import concurrently from 'concurrently';
import { createProxyServer } from 'httpxy';
import buildReplySchemas from './replySchemas';
import { EXPO_ENV } from './run';

await buildReplySchemas();

// The web app calls the address that served it, so one port stands in front of both.
const port = Number(process.env.PORT ?? 4000);
const [serverPort, metroPort] = [port + 1, port + 2];
const address = (on: number) => `http://127.0.0.1:${on}`;

const METRO_PATHS = /^\/(app|assets|_expo|hot|message|symbolicate)?($|[/?])|\.(bundle|map)\?/;
const routeOf = ({ url = '' }: IncomingMessage) => ({
  target: address(METRO_PATHS.test(url) ? metroPort : serverPort),
});

const proxy = createProxyServer();
createServer((request, response) => {
  // It fails while the server restarts, which the app treats as being offline.
  proxy.web(request, response, routeOf(request)).catch(() => response.destroy());
})
  .on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, routeOf(request), head).catch(() => socket.destroy());
  })
  .listen(port, '127.0.0.1');

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false server/src/cli/main.ts',
      env: {
        DATA_DIR: 'dev-data',
        WORKSPACE_SIGNUP: 'open',
        ...process.env,
        HOST: '127.0.0.1',
        PORT: serverPort,
        PUBLIC_URL: address(port),
      },
    },
    { name: 'app', command: `expo start --port ${metroPort}`, cwd: 'app', env: EXPO_ENV },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.then(
  () => process.exit(0),
  () => process.exit(1),
);
