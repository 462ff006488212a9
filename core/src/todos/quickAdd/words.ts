/** What stands between two spaces. */
export interface Word {
  typed: string;
  /** In lower case and without the punctuation around it. Empty for a word that is not to be read. */
  plain: string;
  /** Whether punctuation sets it off from the next word. */
  pauses: boolean;
}

const OPENS_QUOTE = /^[("]*["“„«]/;
const CLOSES_QUOTE = /["”“»][),.;:!?]*$/;
const SETS_OFF = /[),.;:!?]$/;

export const withoutPunctuation = (text: string) => text.replace(/^\(|[),.;:!?]{1,4}$/g, '');

/** Words in quotation marks are never read. */
export function wordsOf(line: string): Word[] {
  const typedWords = line.split(/\s+/).filter(Boolean);
  let isQuoted = false;
  return typedWords.map((typed, place) => {
    isQuoted ||= OPENS_QUOTE.test(typed);
    const plain = isQuoted ? '' : plainOf(typed);
    if (CLOSES_QUOTE.test(typed)) isQuoted = false;
    const pauses = SETS_OFF.test(typed) || /^[(\-–—]/.test(typedWords[place + 1] ?? '');
    return { typed, plain, pauses };
  });
}

const plainOf = (typed: string) =>
  (/^every!$/i.test(typed) ? typed : withoutPunctuation(typed))
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/([ap])\.m$/, '$1m');

/** A date in figures, a number with its colon or ending, a run of letters, or one sign. */
const TOKEN = /\d+-\d+-\d+|\d+(?:[:./h]\d+)*(?:st|nd|rd|th)?|[a-z']+!?|[^,]/g;

/** The parts that phrases are made of: `2-4pm` is `2`, `-`, `4` and `pm`. Never none. */
export const tokensOf = ({ plain }: Word): string[] => plain.match(TOKEN) ?? [''];

/** Whether a word is an `@name`, `#label`, `!priority` or `+list`. */
export const isMarked = ({ plain }: Word) => /^[@+][^\d]|^[#!]./.test(plain);

export const placesBetween = (start: number, end: number) =>
  Array.from({ length: end - start }, (_, step) => start + step);

/** A test for any of these words, which are given with spaces between them. */
export function anyOf(choices: string) {
  const known = new Set(choices.trim().split(/\s+/));
  return (word: Word | undefined) => word !== undefined && known.has(word.plain);
}

/** A test for a line with any of these words. */
export function mentioning(choices: string) {
  const isOne = anyOf(choices);
  return (line: Word[]) => line.some(isOne);
}
