import { addMonths } from '@groupware/core/months';
import { expect, test } from 'vitest';
import { restoreRelease, withDatabase } from './restore';

test('pay items of 0.1.0 stand, and a raise stays out of the months that it published', async () => {
  const { server, token, answers } = await restoreRelease('0.1.0');
  const { profiles, paid } = await withDatabase(server, async (db) => {
    await db.updateTable('users').set({ role: 'hr' }).where('id', '=', answers['/me'].id).execute();
    const raise = db
      .updateTable('payProfiles')
      .set((eb) => ({ baseMonthly: eb('baseMonthly', '+', 500) }));
    const published = db.selectFrom('payslips').selectAll().where('state', '=', 'published');
    return {
      profiles: await raise.returningAll().execute(),
      paid: await published.orderBy('month', 'desc').executeTakeFirstOrThrow(),
    };
  });
  await server.listen();
  const hr = server.as(token);
  expect(profiles.length).toBeGreaterThan(0);
  for (const { workspaceId, ...profile } of profiles) {
    expect(await hr.get(`/pay-profiles/${profile.userId}`)).toEqual(profile);
  }

  const { id } = await hr.post(`/payslips/${paid.id}/reopen`);
  await hr.post('/payroll/runs', { month: paid.month });
  expect(await hr.get(`/payslips/${id}`)).toMatchObject({ base: paid.base, net: paid.net });
  const month = addMonths(paid.month, 1);
  expect((await hr.post('/payroll/runs', { month })).flagged).toEqual([]);
  expect(await hr.list(`/payslips?month=${month}&userId=${paid.userId}`)).toMatchObject([
    { base: paid.base + 500 },
  ]);
});
