import { readAddress } from '@groupware/core/addresses';
import { canonical, fold } from '@groupware/core/text';

interface Named {
  name?: string | null;
  email: string;
}

const wordsOf = (name: string) => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Gives a look-up of the people whom a cell may mean: by address, by whole name in any order of its
 * words, or failing that by some of those words.
 */
export function personFinder<Person extends Named>(people: Person[]) {
  const byEmail = new Map(people.map((person) => [person.email, person]));
  const byWord = new Map<string, { person: Person; words: string[] }[]>();
  for (const person of people) {
    const words = wordsOf(person.name ?? '');
    for (const word of new Set(words)) {
      const sharing = byWord.get(word) ?? [];
      byWord.set(word, sharing);
      sharing.push({ person, words });
    }
  }

  return (cell: string): Person[] => {
    const address = readAddress(cell);
    const owner = address && byEmail.get(canonical(address));
    if (address) return owner ? [owner] : [];
    const wanted = wordsOf(cell);
    const fitting = (byWord.get(wanted[0] ?? '') ?? []).filter(({ words }) =>
      wanted.every((word) => words.includes(word)),
    );
    const whole = fitting.filter(({ words }) => words.length === wanted.length);
    return (whole.length > 0 ? whole : fitting).map(({ person }) => person);
  };
}
