import { LinkifyIt, REBuilder } from 'linkify-it';

/** Chinese and Japanese put no space before an address, so one may follow any letter but a Latin one. */
class UnspacedPatterns extends REBuilder {
  override get_schema_search() {
    const schemas = this.get_schema_names().source;
    return (this.cache.schema_search ??= new RegExp(`(^|[^a-z\\d])(${schemas})`, 'gi'));
  }
}

/** Finds web and e-mail addresses. A bare name is none, since "notes.md" is a file. */
export const linkifier = new LinkifyIt({ rebuilder: new UnspacedPatterns(), urlAuth: true })
  .add('ftp:', null)
  .add('//', null)
  .add('www.', {
    validate(text, position, { re }) {
      const restOfAddress = re.get_relative_proto_validator();
      restOfAddress.lastIndex = position;
      return restOfAddress.exec(text)?.[0].length ?? 0;
    },
    normalize: (match) => void (match.url = `https://${match.raw}`),
  });

/** Text cut into its addresses, each with the `url` that it opens, and the words between them. */
export function splitAtLinks(text: string) {
  const parts: { part: string; url?: string }[] = [];
  let position = 0;
  for (const { index, lastIndex, raw, url } of linkifier.match(text) ?? []) {
    parts.push({ part: text.slice(position, index) }, { part: raw, url });
    position = lastIndex;
  }
  return [...parts, { part: text.slice(position) }].filter(({ part }) => part !== '');
}

export const webLinksIn = (text: string) => [
  ...new Set(
    linkifier.match(text)?.flatMap(({ schema, url }) => (schema === 'mailto:' ? [] : url)),
  ),
];
