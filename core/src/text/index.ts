/** Folds case, accents and width in any script, so that a search is a plain substring match. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
    .toUpperCase()
    .toLowerCase()
    .replace(/[ßςøłđ]/g, (letter) => UNDECOMPOSED[letter] ?? letter)
    .normalize('NFC');

const UNDECOMPOSED: Record<string, string> = { ß: 'ss', ς: 'σ', ø: 'o', ł: 'l', đ: 'd' };

/** Scripts in which a word runs straight into the words, or the particle, around it. */
export const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー]/u;

/** E-mail addresses and workspace codes ignore letter case and outer spaces. */
export const canonical = (typed: string) => typed.trim().toLowerCase();

/** Drops the spacing, soft hyphens and direction marks that would let two names look the same. */
export const tidyName = (typed: string) =>
  typed
    .replace(/[\u00ad\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\u200b\u2060]+/g, ' ')
    .trim();

export const plural = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Shortens text without cutting a character in half. */
export function excerpt(text: string, length: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}
