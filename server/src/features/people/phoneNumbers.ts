import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** People space and punctuate one number in many ways, so only its digits count. */
export const digitsOf = (number: string) => number.replace(/\D/g, '');

export const looksDialled = (typed: string) => /^[\d\s+()./-]+$/.test(typed) && /\d/.test(typed);

const SHORTEST_PART = 3;

/** The digits by which a number may be stored: as typed, and without what is dialled before it. */
export function spellingsOfNumber(typed: string) {
  const digits = digitsOf(typed);
  const bare = digits.replace(/^0+/, '');
  const national =
    /^\(?(\+|00)/.test(typed) && parsePhoneNumberFromString(`+${bare}`)?.nationalNumber;
  return [digits, ...[bare, national || ''].filter(({ length }) => length >= SHORTEST_PART)];
}
