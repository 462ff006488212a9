import type { MailMessage } from './records';

/** Who a reply goes to. One to my own mail goes to the people that it went to. */
export function replyRecipients(
  { from, to, cc }: Pick<MailMessage, 'from' | 'to' | 'cc'>,
  { me, toAll }: { me: string; toAll: boolean },
) {
  const everyone = [...new Set([from, ...to])].filter((address) => address !== me);
  const others = toAll || from === me ? everyone : [from];
  const addressed = others.length > 0 ? others : [me];
  const copied = cc.filter((address) => address !== me && !addressed.includes(address));
  return { to: addressed, cc: toAll ? copied : [] };
}
