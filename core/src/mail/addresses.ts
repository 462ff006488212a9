import type { MailMessage } from './records';

/**
 * Who a reply goes to, each at the address that they have now. One to my own mail goes to the
 * people that it went to. `left` names those whom it would have reached, had they not left.
 */
export function replyRecipients(
  mail: Pick<MailMessage, 'from' | 'to' | 'cc' | 'colleagues'>,
  { me, toAll }: { me: string; toAll: boolean },
) {
  const holders = new Map(mail.colleagues.map((holder) => [holder.address, holder]));
  const follow = (address: string) => holders.get(address)?.current ?? address;
  const followAll = (addresses: string[]) =>
    [...new Set(addresses.map(follow))].filter((address) => address !== me);

  const from = follow(mail.from);
  const others = toAll || from === me ? followAll([mail.from, ...mail.to]) : [from];
  const to = others.length > 0 ? others : [me];
  const cc = toAll ? followAll(mail.cc).filter((address) => !to.includes(address)) : [];

  const leavers = mail.colleagues.filter(
    ({ address, current }) => current === null && [...to, ...cc].includes(address),
  );
  const isHere = (address: string) => !leavers.some((leaver) => leaver.address === address);
  return { to: to.filter(isHere), cc: cc.filter(isHere), left: leavers.map(({ name }) => name) };
}
