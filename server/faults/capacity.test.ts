import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { expect, onTestFinished, test } from 'vitest';
import { atOnce } from '../test/support';
import { ServerProcess } from '../test/support/ServerProcess';

async function start() {
  const server = await ServerProcess.start();
  onTestFinished(() => server.dispose());
  return { server, company: await server.company() };
}

/**
 * The peak memory, with child processes, of a new server for each of two sizes of a task. Both
 * sizes must be large enough for the garbage collector to have settled.
 */
async function peaksOf(task, sizes) {
  const peaks = [];
  for (const size of sizes) {
    const { server, company } = await start();
    const peakMemory = server.watchMemory();
    await task(company, size, server);
    peaks.push(peakMemory());
    await server.stop('SIGKILL');
  }
  console.log(task.name, sizes.map((size, n) => `${size}: ${Math.round(peaks[n])} MB`).join(', '));
  return peaks;
}

test('5,000 sockets each hear a message, and take under 40 kB each', async () => {
  const [few, many] = await peaksOf(holdSockets, [500, 5000]);
  expect(((many - few) * 1024) / 4500).toBeLessThan(40);
});

async function holdSockets(company, count) {
  const members = await atOnce(50, (n) => company.hire(`Member${n}`));
  const room = await company.admin.post('/rooms', {
    name: 'All',
    memberIds: members.map(({ id }) => id),
  });
  const sockets = [];
  for (const member of members)
    sockets.push(...(await atOnce(count / members.length, () => member.connect())));

  sockets[0].emitEvent('message.send', { clientId: 'one', roomId: room.id, text: 'Hello, all' });
  const heard = await Promise.all(sockets.map((socket) => socket.next('message.new')));
  expect(heard.filter(({ text }) => text === 'Hello, all')).toHaveLength(count);
}

test('a client that stops reading is dropped, and the others go on', async () => {
  const { company } = await start();
  const omar = await company.hire('Omar Haddad');
  const room = await company.admin.post('/rooms', { memberIds: [omar.id] });
  const [talker, stalled] = [await company.admin.connect(), await omar.connect()];
  stalled.pause();
  // 24 MB, which is more than the kernel's buffers on both sides hold.
  const MESSAGES = 2000;
  for (let n = 0; n < MESSAGES; n++) {
    talker.emitEvent('message.send', {
      clientId: `m${n}`,
      roomId: room.id,
      text: '한'.repeat(4000),
    });
    await talker.next('message.new');
    talker.frames.length = 0;
  }
  stalled.resume();
  expect(await stalled.closed).toBe(1006);
  expect(stalled.frames.length).toBeLessThan(MESSAGES);
});

const vtodo = (n) =>
  `BEGIN:VTODO\nUID:${n}\nSUMMARY:Row ${n}\nDESCRIPTION:${'word '.repeat(75)}\nDUE:20300101T090000Z\nEND:VTODO\n`;
const rows = (count, row) => Array.from({ length: count }, (_, n) => row(n)).join('');

test('importing and exporting ten times as much takes under twice the memory', async () => {
  const [small, large] = await peaksOf(importAndExport, [2000, 20_000]);
  expect(large / small).toBeLessThan(2);
});

async function importAndExport(company, count) {
  const longNotes = count / 40;
  const files = [
    [
      count,
      `Title,Notes,Due\n${rows(count, (n) => `Row ${n},${'word '.repeat(99)},2030-01-01\n`)}`,
    ],
    [longNotes, `Title,Notes\n${rows(longNotes, (n) => `Row ${n},${'word '.repeat(3999)}\n`)}`],
    [count, `BEGIN:VCALENDAR\n${rows(count, vtodo)}END:VCALENDAR\n`],
  ];
  for (const [index, [added, text]] of files.entries()) {
    const member = await company.hire(`Member${index}`);
    for (const query of ['?preview=true', '']) {
      const result = await member.post(`/todos/import${query}`, Buffer.from(text));
      expect(result).toMatchObject({ added, skipped: [] });
    }
    for (const format of ['csv', 'ics']) {
      const { bytes } = await member.send('GET', `/todos/export?format=${format}`);
      expect(bytes.toString().match(/Row \d+/g).length).toBeGreaterThanOrEqual(added);
    }
  }
}

test('a 2 GB file goes up and comes back the same, in the memory that a tenth of it takes', async () => {
  const [small, large] = await peaksOf(uploadAndDownload, [200, 2048]);
  expect(large / small).toBeLessThan(1.25);
});

async function uploadAndDownload(company, megabytes, server) {
  const headers = { authorization: `Bearer ${company.admin.token}`, 'tus-resumable': '1.0.0' };
  const created = await company.admin.send('POST', '/files', undefined, {
    ...headers,
    'upload-length': megabytes * 2 ** 20,
    'upload-metadata': `filename ${btoa('large.bin')}`,
  });
  const address = new URL(created.headers.location, server.url);

  const sent = createHash('sha256');
  const upload = request(address, {
    method: 'PATCH',
    headers: { ...headers, 'upload-offset': 0, 'content-type': 'application/offset+octet-stream' },
  });
  const answered = once(upload, 'response');
  await pipeline(function* () {
    for (let n = 0; n < megabytes; n++) {
      const chunk = Buffer.alloc(2 ** 20, `${n} `);
      sent.update(chunk);
      yield chunk;
    }
  }, upload);
  expect((await answered)[0].resume().statusCode).toBe(204);

  const content = `${server.url}/files/${address.pathname.split('/').at(-1)}/content`;
  const [download] = await once(request(content, { headers }).end(), 'response');
  const received = createHash('sha256');
  for await (const chunk of download) received.update(chunk);
  expect(received.digest('hex')).toBe(sent.digest('hex'));
}
