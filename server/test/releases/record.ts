// `npx tsx server/test/releases/record.ts` stores what this version writes, for later ones to open.
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { seedSampleCompany } from '../../../demo/company';
import { version } from '../../../package.json';
import { backup } from '../../src/cli/backup';
import { Member } from '../support/Company';
import { TestServer } from '../support/TestServer';

const folder = join(import.meta.dirname, 'fixtures', version);
const server = await TestServer.start();
const { people, ids } = await seedSampleCompany(server.url, 'Europe/Berlin');
const enrolled = await new Member(server, people.grace).enrollAuthenticator();
await server.runJobs();

const month = new Date(server.clock.now()).toISOString().slice(0, 7);
const PATHS = [
  ...'me workspace people departments notifications todos rooms communities posts'.split(' '),
  ...'mail?folder=inbox approvals leave/requests appointments payslips'.split(' '),
  `attendance?month=${month}`,
  `events?from=${month}-01&to=${month}-28`,
  `todos/${ids.todo}/history`,
  `rooms/${ids.room}/messages`,
  `files/${ids.file}/content`,
];
const answers = {};
for (const path of PATHS) {
  const { status, body, bytes } = await people.omar.send('GET', `/${path}`);
  if (status !== 200) throw new Error(`${path} gave ${status}`);
  answers[`/${path}`] = body ?? { bytes: bytes.length };
}

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
await backup(server.platform.settings, [join(folder, 'data')]);
const database = join(folder, 'data', 'groupware.db');
writeFileSync(database, gzipSync(readFileSync(database)));
renameSync(database, `${database}.gz`);
const { user, workspace, secret } = enrolled;
const record = {
  at: new Date(server.clock.now()),
  token: people.omar.token,
  answers,
  enrolled: { user, workspace, secret },
};
writeFileSync(join(folder, 'record.json'), JSON.stringify(record));
await server.dispose();
