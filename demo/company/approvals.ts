import type { Account } from '../accounts';
import { idsOf } from './office';
import type { Office } from './office';

export async function seedApprovals({ people }: Office) {
  const { ada, hana, lena, diego, omar, minji, sofia, grace } = people;

  async function submit(author: Account, line: Account[], title: string, body: string) {
    const { id } = await author.post('/approvals', { title, body, approverIds: idsOf(...line) });
    return author.post(`/approvals/${id}/submit`);
  }
  const decide = (approver: Account, { id }: { id: string }, decision: string, comment?: string) =>
    approver.post(`/approvals/${id}/decision`, { decision, comment });

  const taxi = await submit(omar, [lena], 'Expense claim: taxi', 'To the sea trial, ₩24,000.');
  await decide(lena, taxi, 'approved');
  const charger = await submit(minji, [lena], 'Purchase: second charger', 'A spare, ₩900,000.');
  await decide(lena, charger, 'rejected', 'Let us wait until after the launch.');
  const trip = await submit(sofia, [diego, ada], 'Business trip: Jeju', 'Two days, three marinas.');
  await decide(diego, trip, 'approved', 'These are our best leads.');
  await submit(grace, [hana], 'Overtime: closing the books', 'Up to six hours next week.');
  const waiting = await submit(
    omar,
    [lena, ada],
    'Purchase: colour monitor',
    'Item: a calibrated 27-inch monitor\nCost: ₩780,000\nReason: proofs do not match my screen.',
  );
  return { approval: waiting.id };
}
