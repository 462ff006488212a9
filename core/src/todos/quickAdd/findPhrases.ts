import { fold } from '../../text';
import { DAY_PHRASES } from './days';
import { MARK_PHRASES } from './marks';
import { REPEAT_PHRASES } from './repeats';
import { TIME_PHRASES } from './times';
import type { Chip, Doubt, QuickAddContext } from './types';
import { is } from './vocabulary';

const PHRASES = [...REPEAT_PHRASES, ...DAY_PHRASES, ...TIME_PHRASES, ...MARK_PHRASES];
const LONGEST_PHRASE = 14;

/** A day after one of these is what the to-do is about: "notes from Monday", "Black Friday". */
const NAMING_WORDS = 'last from since of about the a every black good cyber'.split(' ');

/** A chip, with the place of its words in the line. `end` is the first word after it. */
export interface Found {
  chip: Chip;
  start: number;
  end: number;
}

interface Candidate extends Found {
  doubt: Doubt | undefined;
  cued: boolean;
}

/** Every phrase in a line, in order, none overlapping another. */
export function findPhrases(words: string[], context: QuickAddContext): Found[] {
  const candidates: Candidate[] = [];
  for (let start = 0; start < words.length;) {
    const candidate = longestPhraseAt(words, start, context);
    const isNamed = candidate?.chip.kind === 'due' && is(words[start - 1], ...NAMING_WORDS);
    if (candidate && (candidate.cued || !isNamed)) candidates.push(candidate);
    start = candidate?.end ?? start + 1;
  }
  return candidates.filter((candidate, index) =>
    isMeant(candidate, candidates[index - 1], candidates[index + 1], words.length),
  );
}

function longestPhraseAt(words: string[], start: number, context: QuickAddContext) {
  for (let end = Math.min(words.length, start + LONGEST_PHRASE); end > start; end--) {
    const typed = words.slice(start, end).join(' ');
    const text = typed.replace(/[,.;]$/, '');
    for (const { kind, pattern, read, doubt } of PHRASES) {
      const match = pattern.exec(text);
      if (!match) continue;
      const parts = match.groups ?? {};
      const fields = read(parts, context);
      if (!fields) continue;
      const key = `${kind}:${fold(text.slice(parts.cue?.length))}`;
      const chip = { key, kind, words: typed, fields };
      return { chip, start, end, doubt: doubt?.(parts), cued: Boolean(parts.cue) };
    }
  }
  return undefined;
}

function isMeant(
  { doubt, cued, start, end }: Candidate,
  previous: Found | undefined,
  next: Found | undefined,
  wordCount: number,
) {
  if (!doubt) return true;
  if (end < wordCount && next?.start !== end) return false;
  const neighbours = [previous?.end === start && previous, next?.start === end && next];
  return (
    doubt === 'last' ||
    cued ||
    neighbours.some((found) => found && is(found.chip.kind, 'due', 'time', 'repeat'))
  );
}
