import { expect, onTestFinished, test } from 'vitest';
import { Reader } from '../../src/features/todoTransfer/reader';

const GENEROUS = { maxMs: 60_000, maxHeapMb: 512 };

function start(caps) {
  const reader = new Reader(caps);
  onTestFinished(() => reader.stop());
  return async (text) => {
    const batches = [];
    const job = { userId: 'ada', today: '2027-03-01', timeZone: 'UTC' };
    await reader.read(job, [Buffer.from(text)], async (rows) =>
      batches.push(rows.map(({ todo }) => todo.title)),
    );
    return batches;
  };
}

test.each([{ maxMs: 1 }, { maxHeapMb: 8 }])(
  'past %j a file is refused, and the next is read',
  async (low) => {
    const caps = { ...GENEROUS, ...low };
    const read = start(caps);
    await expect(read('Title\nFirst')).rejects.toMatchObject({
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
