import { expect, test } from 'vitest';
import { Member } from '../support/Company';
import { restoreRelease } from './restore';

test('recovery codes that 0.1.0 stored count as saved', async () => {
  const { server, enrolled } = await restoreRelease('0.1.0');
  await server.listen();
  const member = Object.assign(new Member(server, enrolled), { secret: enrolled.secret });
  const { recoveryCodesLeft, recoveryCodesSaved } = await (
    await member.renew()
  ).get('/auth/factors');
  expect(recoveryCodesLeft).toBeGreaterThan(0);
  expect(recoveryCodesSaved).toBe(true);
});
