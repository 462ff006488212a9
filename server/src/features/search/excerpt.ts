import { excerpt, fold } from '@groupware/core/text';
import { searchWords } from '../../platform/database';

const LENGTH = 160;
const LEAD = 30;

/** Some of a text, from shortly before the first place where it holds a word of the search. */
export function excerptAround(text: string, search: string) {
  const folded = fold(text);
  const places = searchWords(search).map((word) => folded.indexOf(word));
  const place = Math.min(...places.filter((index) => index >= 0));
  const start = place === Infinity ? 0 : unfoldedIndex(text, place) - LEAD;
  if (start <= 0) return excerpt(text.slice(0, 4 * LENGTH), LENGTH);
  const rest = text.slice(start, start + 4 * LENGTH);
  return `…${excerpt(rest.replace(CUT_WORD, ''), LENGTH)}`;
}

/** What is left of a word that the cut went through; in a script with no spaces, of a character. */
const CUT_WORD = new RegExp(`^\\S{0,${LEAD / 2}}\\s|^[\\udc00-\\udfff\\p{M}]+`, 'u');

/** Folding changes a text's length, so the place is found again a piece at a time. */
function unfoldedIndex(text: string, foldedIndex: number) {
  let passed = 0;
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    passed += fold(piece).length;
    if (passed > foldedIndex) return index;
  }
  return 0;
}

/** A few characters, with the marks and Korean letters that fold together with the last. */
const PIECE = /.{1,16}[\p{M}\u1160-\u11ff]*/gsu;
