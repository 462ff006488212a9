import { numberedName, sortNameOf, tidyName } from '@groupware/core/files';
import type { DriveEntry } from '@groupware/core/files';
import type { Scope } from '../../platform/work';
import type { Container } from './tables';
import { filesIn, foldersIn } from './tree';

type Kind = DriveEntry['kind'];

const NAMED = ['name', 'sortName'] as const;
const TRIED_AT_ONCE = 20;

/** The names in a place, or with `like`, those of them that could be twins of these. */
async function namesIn(scope: Scope, kind: Kind, place: Container, like?: string[]) {
  const listed =
    kind === 'file' ? filesIn(scope, place).select(NAMED) : foldersIn(scope, place).select(NAMED);
  const all = scope.db.selectFrom(listed.as('listed')).select('name');
  const rows = await (like ? all.where('sortName', 'in', like.map(sortNameOf)) : all).execute();
  return new Set(rows.map(({ name }) => tidyName(name)));
}

const spelling = (kind: Kind, name: string, number: number) =>
  number === 1 ? name : numberedName(name, number, kind);

/** The name itself, or if something in that place has it, the name with the first free number. */
export async function freeName(scope: Scope, kind: Kind, place: Container, typed: string) {
  for (let first = 1; ; first += TRIED_AT_ONCE) {
    const names = Array.from({ length: TRIED_AT_ONCE }, (_, step) =>
      spelling(kind, tidyName(typed), first + step),
    );
    const taken = await namesIn(scope, kind, place, names);
    const free = names.find((name) => !taken.has(name));
    if (free) return free;
  }
}

/** The same for many things that come to one place, with one query for them all. */
export async function freeNamer(scope: Scope, kind: Kind, place: Container) {
  const taken = await namesIn(scope, kind, place);
  return (typed: string) => {
    for (let number = 1; ; number++) {
      const name = spelling(kind, tidyName(typed), number);
      if (taken.has(name)) continue;
      taken.add(name);
      return name;
    }
  };
}
