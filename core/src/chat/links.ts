/** Punctuation after an address belongs to the sentence, unless it closes the address's own "(". */
const LINK =
  /(https?:\/\/(?:\([^\s<>()]*\)|[^\s<>"()（），。、])*(?:\([^\s<>()]*\)|[\p{L}\p{N}/=_#-]))/iu;

/** Text cut into its web addresses and the words between them. Only `http` and `https` count. */
export const splitAtLinks = (text: string) =>
  text
    .split(LINK)
    .map((part, index) => ({ part, isLink: index % 2 === 1 }))
    .filter(({ part }) => part !== '');

export const linksIn = (text: string) => [
  ...new Set(splitAtLinks(text).flatMap(({ part, isLink }) => (isLink ? [part] : []))),
];
