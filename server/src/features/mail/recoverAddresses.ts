import { sql } from 'kysely';
import type { Db } from '../../platform/database';

/**
 * For one migration. Release 0.1.0 kept no list of former addresses, but its mail shows them: as a
 * sender's, or as the only unknown address on a mail that reached someone under none of theirs.
 */
export async function recoverFormerAddresses(db: Db) {
  const remember = (workspaceId: string, address: string, userId: string) =>
    db
      .insertInto('formerAddresses')
      .values({ workspaceId, address, userId })
      .onConflict((known) => known.doNothing())
      .execute();

  const senders = db
    .selectFrom('mails')
    .innerJoin('users', 'users.id', 'mails.senderId')
    .select(['workspaceId', 'from', 'senderId'])
    .whereRef('from', '!=', 'email')
    .distinct();
  for (const { workspaceId, from, senderId } of await senders.execute()) {
    await remember(workspaceId, from, senderId);
  }

  const written = sql`${sql.ref('mails.to')} || ${sql.ref('mails.cc')}`;
  const readers = db
    .selectFrom('mailCopies')
    .innerJoin('mails', 'mails.id', 'mailCopies.mailId')
    .innerJoin('users', 'users.id', 'mailCopies.userId')
    .select(['workspaceId', 'userId', 'to', 'cc'])
    .whereRef('userId', '!=', 'senderId')
    .where(written, '=', sql`replace(${written}, '"' || email || '"', '')`)
    .distinct();
  for (const { workspaceId, userId, to, cc } of await readers.execute()) {
    const addresses = [to, cc].flatMap((list) => JSON.parse(list) as string[]);
    const known = await db
      .selectFrom('users')
      .select(['email as address', 'id as userId'])
      .where('workspaceId', '=', workspaceId)
      .where('email', 'in', addresses)
      .union(
        db
          .selectFrom('formerAddresses')
          .select(['address', 'userId'])
          .where('workspaceId', '=', workspaceId)
          .where('address', 'in', addresses),
      )
      .execute();
    if (known.some((holder) => holder.userId === userId)) continue;
    const [only, another] = addresses.filter(
      (each) => !known.some(({ address }) => address === each),
    );
    if (only && !another) await remember(workspaceId, only, userId);
  }
}
