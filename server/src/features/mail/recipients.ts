import type { AddressHolder } from '@groupware/core/mail';
import { canonical } from '@groupware/core/text';
import { inBatches } from '../../platform/database';
import { asInserted } from '../../platform/database/updates';
import { invalidField } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { everyUser, userChanged } from '../people';
import { addressesIn, holderIdsOf } from './tables';
import type { MailRow } from './tables';

export interface Recipient {
  address: string;
  /** Absent for an outside address. */
  userId?: string;
}

export const addressOf = ({ address }: { address: string }) => address;

export const rememberAddress = userChanged.on(async ({ db }, { before, after }) => {
  if (before.email === after.email) return;
  await db
    .insertInto('formerAddresses')
    .values({ workspaceId: before.workspaceId, address: before.email, userId: before.id })
    .onConflict((known) =>
      known.columns(['workspaceId', 'address']).doUpdateSet(asInserted(['userId'])),
    )
    .execute();
});

const people = ({ db, actor }: Acting<Scope>) =>
  everyUser(db)
    .clearSelect()
    .select(['users.id', 'users.name', 'users.email', 'users.exitedAt'])
    .where('users.workspaceId', '=', actor.workspaceId);

type Person = Awaited<ReturnType<ReturnType<typeof people>['executeTakeFirstOrThrow']>>;

/** An address is its present holder's, and failing that the last one's. Leavers count too. */
async function findHolders(scope: Acting<Scope>, addresses: string[]) {
  const holders = new Map<string, Person>();
  for (const batch of inBatches([...new Set(addresses)])) {
    const former = people(scope)
      .innerJoin('formerAddresses', 'formerAddresses.userId', 'users.id')
      .select('address')
      .where('formerAddresses.workspaceId', '=', scope.actor.workspaceId)
      .where('address', 'in', batch);
    for (const { address, ...person } of await former.execute()) holders.set(address, person);
    const present = people(scope).where('email', 'in', batch);
    for (const person of await present.execute()) holders.set(person.email, person);
  }
  return holders;
}

const asHolder = (address: string, person: Person | undefined): AddressHolder[] =>
  person
    ? [{ address, name: person.name, current: person.exitedAt === null ? person.email : null }]
    : [];

export async function lookUpAddresses(scope: Acting<Scope>, typed: string[]) {
  const holders = await findHolders(scope, typed.map(canonical));
  return typed.flatMap((address) => asHolder(address, holders.get(canonical(address))));
}

/** Whom a mail reaches, each once and at their present address. A leaver refuses the whole mail. */
export async function resolveRecipients(
  scope: Acting<Scope>,
  typed: Record<'to' | 'cc', string[]>,
) {
  const holders = await findHolders(scope, [...typed.to, ...typed.cc].map(canonical));
  const reached = new Set<string>();
  const resolve = (field: 'to' | 'cc') =>
    typed[field].map(canonical).flatMap((written): Recipient | [] => {
      const person = holders.get(written);
      if (person && person.exitedAt !== null) {
        const message = `${person.name} has left the company, so mail cannot go to ${written}.`;
        throw invalidField(field, message, 'recipient_left');
      }
      const address = person?.email ?? written;
      if (reached.has(address)) return [];
      reached.add(address);
      return { address, userId: person?.id };
    });
  return { to: resolve('to'), cc: resolve('cc') };
}

/** For a page of mails, a look-up of the colleagues on each. An address may have passed on since. */
export async function loadColleagues(scope: Acting<Scope>, mails: MailRow[]) {
  const addressesOn = ({ from, to, cc }: MailRow) => [
    ...new Set([from, ...addressesIn(to), ...addressesIn(cc)]),
  ];
  const byId = new Map<string, Person>();
  const ids = new Set(mails.flatMap((mail) => [...holderIdsOf(mail).values()]));
  for (const batch of inBatches([...ids])) {
    for (const person of await people(scope).where('id', 'in', batch).execute()) {
      byId.set(person.id, person);
    }
  }
  const unclaimed = mails.flatMap((mail) => {
    const holderIds = holderIdsOf(mail);
    return addressesOn(mail).filter((address) => !holderIds.has(address));
  });
  const byAddress = await findHolders(scope, unclaimed);
  return (mail: MailRow) => {
    const holderIds = holderIdsOf(mail);
    return addressesOn(mail).flatMap((address) => {
      const id = holderIds.get(address);
      return asHolder(address, id ? byId.get(id) : byAddress.get(address));
    });
  };
}
