import { fold } from '../text';

export const MAX_NAME_LENGTH = 255;

/** It has a letter, so that "Plan 1.2" has none. */
const EXTENSION = /(?!^)(\.tar)?\.(?=\d*[a-z])[a-z\d]{1,10}$/i;

/** With its dot, or empty. */
export const extensionOf = (name: string) => EXTENSION.exec(name)?.[0] ?? '';

const stemOf = (name: string) => name.replace(EXTENSION, '');

/** A Mac sends Korean and accented names decomposed, and a keyboard types them composed. */
export const tidyName = (typed: string) => typed.trim().normalize('NFC');

/** Whether a rename drops or replaces the extension, by which other apps open the file. */
export function changesExtension(name: string, typed: string) {
  const had = extensionOf(name).toLowerCase();
  return had !== '' && had !== extensionOf(tidyName(typed)).toLowerCase();
}

/** "Plan (2).pdf". A name that would grow too long gives up the end of its stem. */
export function numberedName(name: string, number: number, kind: 'file' | 'folder') {
  const extension = kind === 'file' ? extensionOf(name) : '';
  const ending = ` (${number})${extension}`;
  const stem = name.slice(0, name.length - extension.length);
  return stem.slice(0, MAX_NAME_LENGTH - ending.length).replace(/[\ud800-\udbff]$/, '') + ending;
}

/** Compared by bytes, these put "Folder 2" before "Folder 10", and "a.txt" before "a (2).txt". */
export const sortNameOf = (name: string) =>
  fold(`${stemOf(name)}\t${extensionOf(name)}`).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
  );
