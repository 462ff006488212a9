import { fold } from '@groupware/core/text';
import { looksDialled, spellingsOfNumber } from './phoneNumbers';

/** Keyboards and word processors each have their own. */
const APOSTROPHES = ["'", '’', '‘', 'ʼ', '`'];
const ANY_APOSTROPHE = new RegExp(`[${APOSTROPHES.join('')}]`, 'g');

/** A part of a search: one word, or a run of them that makes a phone number. */
export interface Phrase {
  spellings: string[];
  /** Empty unless it could be a phone number. */
  numbers: string[];
}

export function phrasesOf(search: string): Phrase[] {
  const phrases: string[] = [];
  for (const word of fold(search).split(/\s+/).filter(Boolean)) {
    const continuesNumber = looksDialled(word) && looksDialled(phrases.at(-1) ?? '');
    phrases.push(continuesNumber ? `${phrases.pop()} ${word}` : word);
  }
  return [...new Set(phrases)].map((phrase) => ({
    spellings: [...new Set(APOSTROPHES.map((mark) => phrase.replace(ANY_APOSTROPHE, mark)))],
    numbers: looksDialled(phrase) ? spellingsOfNumber(phrase) : [],
  }));
}
