/** Pieces of the phrases' patterns, and what their words stand for. */

export const whole = (source: string) => new RegExp(`^(?:${source})$`, 'i');

export const WEEKDAY =
  '(?:sun(?:day)?|mon(?:day)?|tue(?:s|sday)?|wed(?:nesday)?|thu(?:rs?|rsday)?|fri(?:day)?|sat(?:urday)?)';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const ORDINAL = '(?:st|nd|rd|th)';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const COUNT = `(?:[1-9]\\d{0,2}|an?|${NUMBER_WORDS.join('|')})`;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export const weekdayCode = (word = '') => word.slice(0, 2).toUpperCase();

/** 1 is January. */
export const monthNumber = (word = '') => MONTHS.indexOf(word.slice(0, 3).toLowerCase()) + 1;

export function countOf(word = '1'): number {
  if (word.toLowerCase() === 'other') return 2;
  return Number(word) || NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || 1;
}

export const is = (word: string | undefined, ...choices: string[]) =>
  choices.includes(word?.toLowerCase() ?? '');
