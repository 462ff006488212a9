import type { Challenge, SentMethod, SignedIn } from '@groupware/core/auth';
import type { Platform } from '../server/src/platform/work';
import { foundCompany, hire } from './accounts';
import type { Account } from './accounts';
import { postInGeneral } from './company/feed';
import { likeByCrowd } from './kit/crowd';
import type { Senders } from './kit/senders';

const MOBILE = '+12025550142';

/** A company that requires a second factor, and has a post that 1,200 people like. */
export async function seedLargeCompany(
  server: { url: string; platform: Platform },
  { mail, sms }: Senders,
) {
  async function enroll(person: Account, method: SentMethod) {
    const mobile = method === 'sms' ? MOBILE : undefined;
    const { challengeId } = await person.post<Challenge>('/auth/mfa/enroll', { method, mobile });
    const code = mobile ? sms.lastCode(mobile) : mail.lastCode(person.user.email);
    const proof = { challengeId, method, code };
    person.token = (await person.post<SignedIn>('/auth/mfa/verify', proof)).token;
  }

  const maya = await foundCompany(server.url, { companyName: 'Atlas Freight', name: 'Maya Cohen' });
  const sam = await hire(maya, 'Sam Turner');
  const post = await postInGeneral(maya, '**One million parcels this year.** Thank you, everyone!');
  await likeByCrowd(server, maya.workspace, post.id, 1200);

  await enroll(maya, 'sms');
  await enroll(sam, 'email');
  await maya.patch('/workspace', { mfaRequired: true });
  return { workspace: maya.workspace, people: { maya, sam } };
}
