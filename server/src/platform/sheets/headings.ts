import { fold } from '@groupware/core/text';

/** Letters and digits alone, so that case, accents, spaces and punctuation make no difference. */
export const keyword = (text: string) => fold(text.slice(0, 100)).replace(/[^\p{L}\p{N}]/gu, '');

/** The keywords of a list such as "Due, Due date". */
export const keywords = (list: string) => list.split(',').map(keyword);

/** The one by which a column is written and spoken of. */
export const firstHeading = (list: string) => list.replace(/,.*/, '');

/** Where in a header each column that it has stands. */
export type Columns<Name extends string> = Partial<Record<Name, number>>;

/**
 * Takes the headings that each column may stand under, best first. A heading that would suit two
 * columns goes to the earlier, and a hint such as "(dd/mm/yyyy)" is passed over.
 */
export function columnFinder<Name extends string>(headings: Record<Name, string>) {
  const known = Object.entries<string>(headings).map(
    ([name, list]) => [name as Name, keywords(list)] as const,
  );
  return (header: string[]) => {
    const free = header.map((heading) => keyword(heading.slice(0, 100).replace(/\(.*\)/, '')));
    const columns: Columns<Name> = {};
    for (const [name, choices] of known) {
      const heading = choices.find((choice) => free.includes(choice));
      if (!heading) continue;
      const place = free.indexOf(heading);
      [columns[name], free[place]] = [place, ''];
    }
    return columns;
  };
}
