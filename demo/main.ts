import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from '../server/src/platform/errors';
import { seedDemoData, SIGN_IN_NOTE } from './seed';
import { startDemoServer } from './server';

const DATA_DIR = 'demo-data';

const indented = (text = '') => text.trim().replace(/^/gm, '  ');

async function runDemo() {
  if (!existsSync(DATA_DIR)) {
    console.log('Making the sample companies.');
    await seedDemoData(DATA_DIR);
  }
  const notePath = join(DATA_DIR, SIGN_IN_NOTE);
  if (!existsSync(notePath)) {
    throw new StartupError(`The demo did not make the folder ${DATA_DIR}. Move it or delete it.`);
  }

  const { url, senders, stop } = await startDemoServer(DATA_DIR, process.env.PORT);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
  senders.sms.on('message', ({ recipients, text }) =>
    console.log(`\nSMS to ${recipients.join(', ')}\n${indented(text)}`),
  );
  senders.mail.on('message', ({ recipients, subject, text }) =>
    console.log(`\nE-mail to ${recipients.join(', ')}: ${subject}\n${indented(text)}`),
  );

  console.log(`The demo is running. Open ${url}/app/

${readFileSync(notePath, 'utf8')}

SMS and e-mail are printed here, and go nowhere. To start afresh, delete ${DATA_DIR}.`);
}

try {
  await runDemo();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
