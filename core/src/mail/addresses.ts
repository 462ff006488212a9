import type { MailMessage } from './records';

/** The addresses in a line as people type or paste it, with any `Name <…>` wrappers taken off. */
export const splitAddresses = (line: string) =>
  line
    .replace(/(^|[,;\n])\s*(?:"[^"]*"\s*|[^,;\n<>@"]*)<([^<>]*)>/g, '$1$2')
    .split(/[\s,;]+/)
    .filter(Boolean);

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
