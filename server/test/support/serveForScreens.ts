import { testClock, TestServer } from './TestServer';

const server = await TestServer.start({ clock: testClock({ running: true }) });
process.once('disconnect', () => server.dispose());
process.send(server.url);
