import type { Community } from '@groupware/core/feed';
import type { Account } from '../accounts';
import { attachment } from './drive';
import type { Office } from './office';
import { boatAtDusk, boatByDay } from './pictures';

const LAUNCH_NEWS = `**The Tern 6 has passed her sea trial.** What is left before the boat show:

- the brochure
- prices for dealers
- the certificate`;

export async function postInGeneral(author: Account, body: string, attachmentIds?: string[]) {
  const general = (await author.list<Community>('/communities')).find(({ isGeneral }) => isGeneral);
  return author.post('/posts', { communityId: general?.id, body, attachmentIds });
}

export async function seedFeed({ people }: Office) {
  const { ada, hana, lena, diego, omar, priya, tom, jonas, sofia, chen } = people;

  const coverFileId = await attachment(omar, 'Evening sail.png', await boatAtDusk());
  const club = await omar.post('/communities', { name: 'Sailing club', coverFileId });
  const members = [lena, priya, tom];
  for (const { post } of [...members, jonas]) await post(`/communities/${club.id}/join`);
  for (const { id } of members) {
    await omar.post(`/communities/${club.id}/members/${id}/decision`, { decision: 'approved' });
  }
  await priya.post('/posts', {
    communityId: club.id,
    body: 'Two places are free for the evening sail on Thursday. *Beginners are welcome.*',
  });
  await diego.post('/communities', { name: 'Customer stories' });

  await postInGeneral(hana, 'Payslips are now in the app, under **Services → Payroll**.');
  const picture = await attachment(lena, 'Tern 6.png', await boatByDay());
  const post = await postInGeneral(lena, LAUNCH_NEWS, [picture]);
  for (const fan of [ada, hana, diego, tom, sofia, chen]) await fan.post(`/posts/${post.id}/like`);
  await ada.post(`/posts/${post.id}/comments`, { text: 'Well done, all of you.' });
  await sofia.post(`/posts/${post.id}/comments`, { text: '@Lena two marinas want a test ride.' });
  return { community: club.id, post: post.id };
}
