import type { PeopleQuery, Profile, SearchField, User } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { fold } from '@groupware/core/text';
import { expressionBuilder } from 'kysely';
import type { ExpressionBuilder } from 'kysely';
import { containsWords, searchWords } from '../../platform/database';
import type { Tables } from '../../platform/database';
import { mapPage, paginate } from '../../platform/database/paging';
import { forbidden } from '../../platform/errors';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import type { Acting, Scope } from '../../platform/work';
import { activeUsers, getUsers, PERSON_COLUMNS } from './directory';
import { digitsOf, looksDialled } from './phoneNumbers';
import { colleaguesAmong, fewWhoMayMatch } from './searchIndex';

export const searchColumns = ({ name, email, position, duties, mobile, extension }: User) => ({
  sortName: fold(name),
  searchText: fold([name, email, position, duties, extension].join('\n')),
  searchDuties: fold([position, duties].join('\n')),
  searchMobile: digitsOf(mobile ?? ''),
  searchExtension: fold(extension ?? ''),
});

function matchesWord(word: string, field: SearchField | undefined) {
  return (user: ExpressionBuilder<Tables, 'users'>) => {
    const matchingDepartment = user
      .selectFrom('departments')
      .select('departments.id')
      .whereRef('departments.id', '=', 'users.departmentId')
      .where(containsWords('departments.sortName', word));
    const byField = {
      name: containsWords('sortName', word),
      department: user.exists(matchingDepartment),
      duties: containsWords('searchDuties', word),
      mobile: looksDialled(word) ? containsWords('searchMobile', digitsOf(word)) : user.or([]),
      extension: containsWords('searchExtension', word),
    };
    if (field) return byField[field];
    return user.or([containsWords('searchText', word), byField.department, byField.mobile]);
  };
}

export async function listPeople(scope: Acting<Scope>, query: PeopleQuery) {
  const { q = '', field, departmentId, managerId, view } = query;
  const hasLeft = view === 'former';
  if (hasLeft && !isStaff(scope.actor.role)) throw forbidden();
  let people = scope.db
    .selectFrom('users')
    .select([...PERSON_COLUMNS, 'sortName'])
    .where(colleaguesAmong(scope, await fewWhoMayMatch(scope, q)))
    .where('exitedAt', hasLeft ? 'is not' : 'is', null);
  if (departmentId) people = people.where('departmentId', '=', departmentId);
  if (managerId) people = people.where('managerId', '=', managerId);
  for (const word of searchWords(q).filter(Boolean)) {
    people = people.where(matchesWord(word, field));
  }
  const page = await paginate(scope, people, { by: ['sortName', 'id'] }, query);
  return mapPage(page, ({ sortName: _, ...person }): Profile => ({ ...person, hasLeft }));
}

export const searchablePeople: Searchable = {
  async ranges(scope, search) {
    const user = expressionBuilder<Tables, 'users'>();
    const people = activeUsers(scope.db)
      .clearSelect()
      .select('id')
      .where(colleaguesAmong(scope, await fewWhoMayMatch(scope, search)));
    const matches = user.and(searchWords(search).map((word) => matchesWord(word, undefined)(user)));
    return [rangeOf(people, { by: ['sortName', 'id'], matches, longestText: 2000 })];
  },

  async describe(scope, ids) {
    return (await getUsers(scope, ids, activeUsers)).map(
      ({ id, name, position, email, duties }) => ({
        id,
        title: name,
        text: [position, email, duties].filter(Boolean).join(' · '),
        link: `/people/${id}`,
        when: null,
      }),
    );
  },
};
