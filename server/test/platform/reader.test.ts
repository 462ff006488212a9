import { expect, onTestFinished, test } from 'vitest';
import { Reader } from '../../src/platform/imports/reader';

const ENTRY = {
  beside: new URL('../../src/features/todoTransfer/index.ts', import.meta.url).href,
  name: 'todoReader',
};
const JOB = { ownerId: 'ada', today: '2027-03-01', timeZone: 'UTC' };
const GENEROUS = { maxMs: 60_000, maxHeapMb: 512 };
const MILLIONS_OF_CELLS = `Title,Due\n${`Row${','.repeat(900_000)}\n`.repeat(11)}`;

function start(caps) {
  const reader = new Reader(ENTRY, caps);
  onTestFinished(() => reader.stop());
  return async (text) => {
    const batches = [];
    await reader.read(JOB, [Buffer.from(text)], async (rows) =>
      batches.push(rows.map(({ todo }) => todo.title)),
    );
    return batches;
  };
}

test.each([{ maxMs: 1 }, { maxHeapMb: 64 }])(
  'past %j a file is refused, and the next is read',
  async (low) => {
    const caps = { ...GENEROUS, ...low };
    const read = start(caps);
    await expect(read(MILLIONS_OF_CELLS)).rejects.toMatchObject({
      status: 422,
      body: { code: 'too_complex' },
    });
    Object.assign(caps, GENEROUS);
    expect(await read('Title\nSecond')).toEqual([['Second']]);
  },
);

test('files that come at once stay apart, and long rows come few at a time', async () => {
  const read = start(GENEROUS);
  const long = `Title,Notes\n${`Long,${'x'.repeat(19_000)}\n`.repeat(8)}`;
  const [first, second] = await Promise.all([read(long), read('Title\nShort')]);
  expect(first.map(({ length }) => length)).toEqual([6, 2]);
  expect(second).toEqual([['Short']]);
});

test('a signal to end does not cut a file short', async () => {
  const reader = new Reader(ENTRY);
  onTestFinished(() => reader.stop());
  let count = 0;
  await reader.read(JOB, [Buffer.from(`Title\n${'Row\n'.repeat(1000)}`)], async (rows) => {
    count += rows.length;
    reader.child.kill('SIGTERM');
  });
  expect(count).toBe(1000);
});
