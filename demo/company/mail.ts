import type { Account } from '../accounts';
import { makePdf } from '../kit/documents';
import { attachment } from './drive';
import type { Office } from './office';

const addresses = (...people: Account[]) => people.map(({ user }) => user.email);

export async function seedMail({ people }: Office) {
  const { ada, hana, lena, diego, omar, grace } = people;

  await grace.post('/mail', {
    to: addresses(ada, hana, lena, omar),
    subject: 'Receipts for last month',
    body: 'Hello all,\n\nPlease send me your receipts by Friday, so that I can close the books.\n\nGrace',
  });
  await omar.post('/mail', {
    to: addresses(diego),
    subject: 'Prices for the brochure',
    body: 'Diego,\n\nAre the prices final? The printer needs them this week.\n\nOmar',
  });
  await diego.post('/mail', {
    to: addresses(omar),
    cc: addresses(lena),
    subject: 'Re: Prices for the brochure',
    body: 'Omar,\n\nThey are now. The list is attached.\n\nDiego',
    attachmentIds: [await attachment(diego, 'Prices.pdf', await makePdf({ title: 'Prices' }))],
  });
  await omar.post('/mail/drafts', { to: addresses(lena), subject: 'Ideas for the stand' });
}
