// `npx tsx server/test/releases/record.ts` stores what this version writes, for later ones to open.
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { seedSampleCompany } from '../../../demo/company';
import { version } from '../../../package.json';
import { Member } from '../support/Company';
import { startCluster } from '../support/postgresCluster';
import { TestServer } from '../support/TestServer';
import { FIXTURES, storeOf } from './stores';

const folder = join(FIXTURES, version);
rmSync(folder, { recursive: true, force: true });
const cluster = startCluster();
try {
  for (const postgresUrl of [undefined, cluster.url]) await record(postgresUrl);
} finally {
  cluster.remove();
}

async function record(postgresUrl) {
  const server = await TestServer.start({ postgresUrl });
  const { people, ids } = await seedSampleCompany(server.url, 'Europe/Berlin');
  const { user, workspace, secret } = await new Member(server, people.grace).enrollAuthenticator();
  await people.omar.post('/todos/import', Buffer.from('Title,Labels\nRenew the lease,office'));
  await server.runJobs();
  const at = new Date(server.clock.now());
  const answers = await answersTo(people.omar, ids, at.toISOString().slice(0, 7));
  const { bytes: api } = await server.guest.send('GET', '/openapi.json');
  await server.stop();

  const store = storeOf(postgresUrl);
  const target = join(folder, store.name);
  mkdirSync(target, { recursive: true });
  writeFileSync(join(target, 'database.gz'), gzipSync(store.save(server.environment)));
  writeFileSync(join(folder, 'openapi.json.gz'), gzipSync(api));
  for (const name of ['files', 'secret.key']) {
    cpSync(join(server.environment.DATA_DIR, name), join(target, 'data', name), {
      recursive: true,
    });
  }
  const enrolled = { user, workspace, secret };
  writeFileSync(
    join(target, 'record.json'),
    JSON.stringify({ at, token: people.omar.token, answers, enrolled }),
  );
  await server.dispose();
}

async function answersTo(member, ids, month) {
  const paths = [
    ...'me workspace people departments notifications todos rooms communities posts'.split(' '),
    ...'mail?folder=inbox approvals leave/requests appointments payslips'.split(' '),
    ...'people?q=hadda todos?q=lease todos/labels'.split(' '),
    `attendance?month=${month}`,
    `events?from=${month}-01&to=${month}-28`,
    `todos/${ids.todo}/history`,
    `rooms/${ids.room}/messages`,
    `files/${ids.file}/content`,
  ];
  const answers = {};
  for (const path of paths) {
    const { status, body, bytes } = await member.send('GET', `/${path}`);
    if (status !== 200) throw new Error(`${path} gave ${status}`);
    answers[`/${path}`] = body ?? { bytes: bytes.length };
  }
  return answers;
}
