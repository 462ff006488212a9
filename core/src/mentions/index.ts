import type { PersonRef } from '../people';
import { fold, UNSPACED } from '../text';

const LETTER_OR_DIGIT = /[\p{L}\p{M}\p{N}_]/u;

const continuesWord = (character = '') =>
  LETTER_OR_DIGIT.test(character) && !UNSPACED.test(character);

const comparable = (text: string) => fold(text).replace(/\s+/g, ' ').replace(/’/g, "'").trim();

/** Each way to name someone, with the ids that it may mean. A full name outranks a first name. */
function idsByName(people: readonly PersonRef[]) {
  const full = new Map<string, Set<string>>();
  const first = new Map<string, Set<string>>();
  for (const { id, name } of people) {
    const fullName = comparable(name);
    const [firstName = ''] = fullName.split(' ');
    full.set(fullName, (full.get(fullName) ?? new Set<string>()).add(id));
    first.set(firstName, (first.get(firstName) ?? new Set<string>()).add(id));
  }
  return new Map([...first, ...full]);
}

/** Each `@Name` in a text, with the ids that it may mean. The longest name that fits counts. */
function* namesIn(text: string, people: readonly PersonRef[]) {
  const typed = comparable(text);
  const ids = idsByName(people);
  const lengths = [...new Set([...ids.keys()].map((name) => name.length))].sort((a, b) => b - a);
  for (const { index } of typed.matchAll(/@/g)) {
    // Inside a word it is an e-mail address.
    if (continuesWord(typed[index - 1])) continue;
    const start = index + 1;
    const name = lengths
      .filter((length) => length > 0 && !continuesWord(typed[start + length]))
      .map((length) => typed.slice(start, start + length))
      .find((candidate) => ids.has(candidate));
    if (name) yield [...(ids.get(name) ?? [])];
  }
}

/** Those of `people` whom a typed `@Name` means beyond doubt. */
export const findMentions = (text: string, people: readonly PersonRef[]): string[] => [
  ...new Set([...namesIn(text, people)].filter((ids) => ids.length === 1).flat()),
];

/** The people behind the first `@Name` that fits several, of whom none was picked from a list. */
export function findNamesakes(text: string, people: readonly PersonRef[], pickedIds: string[]) {
  const rivals = [...namesIn(text, people)].find(
    (ids) => ids.length > 1 && !ids.some((id) => pickedIds.includes(id)),
  );
  return people.filter(({ id }) => rivals?.includes(id));
}

/** What follows the `@` that is being typed before the caret: up to three words, or null. */
export function mentionBeingTyped(text: string, caret = text.length): string | null {
  const match = /[@＠]((?:[^\s@＠]{1,50} ){0,2}(?:[^\s@＠]{1,50} ?)?)$/.exec(text.slice(0, caret));
  return match && !continuesWord(text[match.index - 1]) ? (match[1] ?? '') : null;
}

/** The text with the `@word` before the caret replaced by a whole name. */
export function completeMention(text: string, name: string, caret = text.length): string {
  const word = mentionBeingTyped(text, caret);
  if (word === null) return text;
  return `${text.slice(0, caret - word.length)}${name} ${text.slice(caret).replace(/^ /, '')}`;
}

/** The people whose name holds what was typed; those whose name starts with it come first. */
export function peopleMatching<Person extends PersonRef>(word: string, people: readonly Person[]) {
  // After a space the name must go on, so one that was just completed is not offered again.
  const typed = comparable(word) + (word.endsWith(' ') ? ' ' : '');
  return people
    .map((person) => ({ person, position: comparable(person.name).indexOf(typed) }))
    .filter(({ position }) => position >= 0)
    .sort((a, b) => Math.sign(a.position) - Math.sign(b.position))
    .map(({ person }) => person);
}
