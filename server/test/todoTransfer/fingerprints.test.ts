import { expect, test } from 'vitest';
import { readFile } from '../../src/features/todoTransfer/readFile';
import { layout } from '../../src/features/todoTransfer/table/columns';
import { openFile } from '../../src/platform/imports/openFile';
import { fixture } from './files';

/** By file and row, as release 0.1.0 gave them for this job. */
const STORED = JSON.parse(fixture('fingerprints-0.1.0.json'));
const JOB = { ownerId: 'ada', today: '2027-03-01', timeZone: 'Europe/Berlin' };

test.each(Object.keys(STORED))('every row of %s that 0.1.0 imported is known', async (name) => {
  const { rows } = await readFile(await openFile(Buffer.from(fixture(name)), layout, {}), JOB);
  const added = [...rows].filter(({ todo }) => todo);
  expect(added).not.toEqual([]);
  for (const { row, fingerprint, formerFingerprints } of added) {
    expect([fingerprint, ...formerFingerprints], `row ${row}`).toContain(STORED[name][row]);
  }
});
