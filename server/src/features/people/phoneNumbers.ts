/** People space and punctuate one number in many ways, so only its digits count. */
export const digitsOf = (number: string) => number.replace(/\D/g, '');

export const looksDialled = (word: string) => /^[\d+()./-]+$/.test(word) && /\d/.test(word);
