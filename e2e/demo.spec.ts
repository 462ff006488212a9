import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { PASSWORD } from '../demo/accounts';
import { Client } from '../demo/kit/Client';
import { expect, test } from './support';

/** Settings of a real server, which the demo must not take. */
const FOREIGN = {
  HOST: '0.0.0.0',
  DATABASE_URL: 'postgres://127.0.0.1:1/none',
  SMS_URL: 'http://127.0.0.1:1/',
};

async function runDemo(cwd, visit) {
  const args = ['--import', import.meta.resolve('tsx'), resolve('demo/main.ts')];
  const env = { ...process.env, ...FOREIGN, PORT: '0' };
  const demo = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(demo, 'exit');
  let output = '';
  demo.stdout.on('data', (chunk) => (output += chunk));
  async function printed(pattern) {
    await expect.poll(() => output, { timeout: 240_000 }).toMatch(pattern);
    return pattern.exec(output)[1];
  }
  try {
    return await visit(printed);
  } finally {
    demo.kill();
    await exited;
  }
}

test('the demo seeds once, keeps to loopback and prints its codes', async () => {
  test.setTimeout(300_000);
  const folder = mkdtempSync(join(tmpdir(), 'groupware-'));
  symlinkSync(resolve('dist'), join(folder, 'dist'));
  const codeOfAtlas = (printed) => printed(/Atlas Freight, workspace code (\S+)/);
  try {
    const workspaceCode = await runDemo(folder, async (printed) => {
      const client = new Client({ url: await printed(/Open (http:\/\/127\.0\.0\.1:\d+)/) });
      const workspaceCode = await codeOfAtlas(printed);
      const maya = { workspaceCode, email: 'maya@example.test', password: PASSWORD };
      const { challengeId } = await client.post('/auth/sign-in', maya);
      const code = await printed(/SMS to .*\s+(\d{6})/);
      const proof = { challengeId, method: 'sms', code };
      client.token = (await client.post('/auth/mfa/verify', proof)).token;
      expect(await client.list('/posts')).toMatchObject([{ likeCount: 1200 }]);
      return workspaceCode;
    });
    expect(statSync(join(folder, 'demo-data/Annual report.pdf')).size).toBeGreaterThan(50e6);
    expect(await runDemo(folder, codeOfAtlas)).toBe(workspaceCode);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
