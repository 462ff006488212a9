import type { PersonRef } from '../people';
import { fold } from '../text';

/** Scripts in which a name runs straight into the words or the honorific around it. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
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

/** Those of `people` whom a typed `@Name` means beyond doubt. The longest name that fits counts. */
export function findMentions(text: string, people: readonly PersonRef[]): string[] {
  const typed = comparable(text);
  const ids = idsByName(people);
  const lengths = [...new Set([...ids.keys()].map((name) => name.length))].sort((a, b) => b - a);
  const mentioned = new Set<string>();
  for (const { index } of typed.matchAll(/@/g)) {
    // Inside a word it is an e-mail address.
    if (continuesWord(typed[index - 1])) continue;
    const start = index + 1;
    const name = lengths
      .filter((length) => length > 0 && !continuesWord(typed[start + length]))
      .map((length) => typed.slice(start, start + length))
      .find((candidate) => ids.has(candidate));
    const [id, rival] = (name && ids.get(name)) || [];
    if (id && !rival) mentioned.add(id);
  }
  return [...mentioned];
}

/** What follows the `@` that is being typed before the caret, or null. It may be empty. */
export function mentionBeingTyped(text: string, caret = text.length): string | null {
  const match = /[@＠]([^\s@＠]{0,50})$/.exec(text.slice(0, caret));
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
  const typed = comparable(word);
  return people
    .map((person) => ({ person, position: comparable(person.name).indexOf(typed) }))
    .filter(({ position }) => position >= 0)
    .sort((a, b) => Math.sign(a.position) - Math.sign(b.position))
    .map(({ person }) => person);
}
