import { mkdirSync, mkdtempSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Workspace } from '@groupware/core/workspace';
import { PASSWORD } from './accounts';
import type { Account } from './accounts';
import { seedSampleCompany } from './company';
import { makePdf } from './kit/documents';
import { upload } from './kit/uploads';
import { seedLargeCompany } from './largeCompany';
import { startDemoServer } from './server';

export const SIGN_IN_NOTE = 'sign-in.txt';

const LARGE_PDF = 'Annual report.pdf';

/** Fills a scratch folder and then moves it, so that an interrupted run leaves no half company. */
export async function seedDemoData(dataDir: string) {
  mkdirSync('.cache', { recursive: true });
  const scratch = mkdtempSync(join('.cache', 'demo-'));
  const server = await startDemoServer(scratch, '0');
  try {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const sample = await seedSampleCompany(server.url, timeZone);
    const { omar, lena, hana, ada, tom, jonas } = sample.people;

    const report = await makePdf({ pages: 10, noisePixels: 1325 });
    await upload(omar, 'Last year’s report.pdf', report);
    writeFileSync(join(scratch, LARGE_PDF), report);

    const large = await seedLargeCompany(server, server.senders);
    const note = [
      describe(sample.workspace, [
        [omar, 'employee; start here'],
        [lena, 'Omar’s manager'],
        [hana, 'HR'],
        [ada, 'admin'],
        [tom, 'employee with half a day of leave left'],
        [jonas, 'employee with two unpaid days last month'],
      ]),
      describe(large.workspace, [
        [large.people.maya, 'admin of 1,200 people; signs in with an SMS code'],
        [large.people.sam, 'employee; signs in with an e-mail code'],
      ]),
      `Every password: ${PASSWORD}`,
    ];
    writeFileSync(join(scratch, SIGN_IN_NOTE), note.join('\n\n'));
  } finally {
    await server.stop();
  }
  renameSync(scratch, dataDir);
}

const describe = ({ name, code }: Workspace, people: [Account, string][]) =>
  [
    `${name}, workspace code ${code}`,
    ...people.map(([{ user }, about]) => `  ${user.email.padEnd(20)} ${about}`),
  ].join('\n');
