import { expect, test } from 'vitest';
import { restoreRelease, withDatabase } from './restore';

test.each([
  ['sent', (mail) => mail.from],
  ['only received', (mail) => JSON.parse(mail.to)[0]],
])(
  'an address that %s mail and was changed under 0.1.0 still leads to its person',
  async (_, of) => {
    const { server, token } = await restoreRelease('0.1.0');
    const address = await withDatabase(server, async (db) => {
      const mails = await db.selectFrom('mails').selectAll().where('sentAt', '>', 0).execute();
      const old = of(mails[0]);
      if (old !== mails[0].from) {
        await db
          .updateTable('mails')
          .set({ from: 'new@example.test' })
          .where('from', '=', old)
          .execute();
      }
      await db
        .updateTable('users')
        .set({ email: 'new@example.test' })
        .where('email', '=', old)
        .execute();
      return old;
    });
    await server.listen();
    expect(await server.as(token).post('/mail/addresses', { addresses: [address] })).toMatchObject({
      colleagues: [{ address, current: 'new@example.test' }],
    });
  },
);
