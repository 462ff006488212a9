export const CODE_LENGTH = 6;
export const RECOVERY_CODE_LENGTH = 24;

/** Undoes what pasting and keyboards add to a code: spaces, dashes and full-width characters. */
export const normalizeCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015\u2212\u200b-\u200f]/g, '')
    .toUpperCase();

const LOOK_ALIKES: Record<string, string> = { 0: 'O', 1: 'I', 8: 'B' };

/** Base32 has no 0, 1 or 8, so one that is typed from paper can only be the letter. */
export const normalizeRecoveryCode = (typed: string) =>
  normalizeCode(typed).replace(/[018]/g, (digit) => LOOK_ALIKES[digit] ?? digit);

export const isCode = (code: string) => new RegExp(`^[0-9]{${CODE_LENGTH}}$`).test(code);

export const isRecoveryCode = (code: string) =>
  new RegExp(`^[A-Z2-7]{${RECOVERY_CODE_LENGTH}}$`).test(code);

/** Splits a long key into fours, for reading and typing. */
export const inGroupsOfFour = (key: string, separator: string) =>
  key.replace(/(.{4})(?=.)/g, `$1${separator}`);
