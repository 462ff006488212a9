import { expect, test } from 'vitest';
import { hashToken } from '../../src/platform/ids';
import { tokenOf } from '../support';
import { Member } from '../support/Company';
import { restoreRelease, withDatabase } from './restore';

test('invites and reset links that 0.1.0 stored work, until their admin is demoted', async () => {
  const { server, enrolled } = await restoreRelease('0.1.0');
  const { workspaceId } = enrolled.user;
  const { issuer, invite } = await withDatabase(server, async (db) => {
    const users = db.selectFrom('users').selectAll().where('workspaceId', '=', workspaceId);
    const issuer = await users.where('id', '!=', enrolled.user.id).executeTakeFirstOrThrow();
    const pair = [issuer.id, enrolled.user.id];
    await db.updateTable('users').set({ role: 'admin' }).where('id', 'in', pair).execute();
    const [userId, at] = [enrolled.user.id, server.clock.now()];
    const expiresAt = at + 60_000;
    const link = { tokenHash: hashToken('reset'), userId, purpose: 'password', expiresAt };
    await db.insertInto('accountLinks').values(link).execute();
    const entry = { id: 'z', category: 'change', kind: 'password_link_issued', byId: issuer.id };
    await db
      .insertInto('securityEvents')
      .values({ ...entry, workspaceId, userId, at })
      .execute();
    const invite = await db
      .selectFrom('invites')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .executeTakeFirstOrThrow();
    await db
      .updateTable('invites')
      .set({ acceptedAt: null, role: 'employee', expiresAt })
      .where('id', '=', invite.id)
      .execute();
    return { issuer, invite };
  });

  await server.listen();
  const admin = await Object.assign(new Member(server, enrolled), {
    secret: enrolled.secret,
  }).renew();
  const { link } = await admin.get(`/invites/${invite.id}/link`);
  const statuses = async () => [
    (await admin.send('POST', '/auth/links/preview', { token: 'reset' })).status,
    (await admin.send('POST', '/invites/preview', { token: tokenOf(link) })).status,
  ];
  expect(await statuses()).toEqual([200, 200]);
  await admin.patch(`/people/${issuer.id}`, { role: 'employee' });
  expect(await statuses()).toEqual([422, 422]);
});
