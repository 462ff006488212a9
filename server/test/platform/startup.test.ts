import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/platform/settings';
import { ownServer } from '../support';

test.each([
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://db'],
  ['PUBLIC_URL', 'example.test'],
  ['WORKSPACE_SIGNUP', 'yes'],
  ['RATE_LIMIT', '-1'],
  ['TRUST_PROXY', 'anyone'],
])('a bad %s (%s) stops the start and is named', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`The setting ${name} `);
});

test('a port that is taken is blamed on its setting', async () => {
  const { url } = await ownServer();
  await expect(ownServer({ PORT: new URL(url).port })).rejects.toThrow('PORT');
});

test('the server refuses to start without the key that its secrets were stored under', async () => {
  const server = await ownServer();
  await (await server.company()).admin.enrollAuthenticator();
  const key = join(server.environment.DATA_DIR, 'secret.key');
  writeFileSync(key, 'ab'.repeat(32));
  await expect(server.restart()).rejects.toThrow('secret.key');
  rmSync(key);
  await expect(server.restart()).rejects.toThrow('secret.key');
});
