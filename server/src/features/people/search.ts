import type { PeopleQuery, Profile, SearchField, User } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { fold } from '@groupware/core/text';
import { expressionBuilder } from 'kysely';
import type { ExpressionBuilder } from 'kysely';
import { containsWords } from '../../platform/database';
import type { Tables } from '../../platform/database';
import { mapPage, paginate } from '../../platform/database/paging';
import { forbidden } from '../../platform/errors';
import { rangeOf } from '../../platform/searchable';
import type { Searchable } from '../../platform/searchable';
import type { Acting, Scope } from '../../platform/work';
import { activeUsers, getUsers, PERSON_COLUMNS } from './directory';
import { digitsOf } from './phoneNumbers';
import { colleaguesAmong, fewWhoMayMatch, withSubdepartments } from './searchIndex';
import { phrasesOf } from './searchPhrases';
import type { Phrase } from './searchPhrases';

export const searchColumns = ({ name, email, position, duties, mobile, extension }: User) => ({
  sortName: fold(name),
  searchText: fold([name, email, position, duties, extension].join('\n')),
  searchDuties: fold([position, duties].join('\n')),
  searchMobile: digitsOf(mobile ?? ''),
  searchExtension: fold(extension ?? ''),
});

const containsAny = (column: string, spellings: string[]) =>
  expressionBuilder<Tables, 'users'>().or(
    spellings.map((spelling) => containsWords(column, spelling)),
  );

function matchesPhrase(
  { db, actor }: Acting<Scope>,
  { spellings, numbers }: Phrase,
  field?: SearchField,
) {
  const named = db
    .selectFrom('departments')
    .select('id')
    .where('workspaceId', '=', actor.workspaceId)
    .where(containsAny('departments.sortName', spellings));
  return (user: ExpressionBuilder<Tables, 'users'>) => {
    const byField = {
      name: containsAny('sortName', spellings),
      department: user('departmentId', 'in', withSubdepartments(db, named)),
      duties: containsAny('searchDuties', spellings),
      mobile: containsAny('searchMobile', numbers),
      extension: containsAny('searchExtension', spellings),
    };
    if (field) return byField[field];
    return user.or([containsAny('searchText', spellings), byField.department, byField.mobile]);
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
  for (const phrase of phrasesOf(q)) people = people.where(matchesPhrase(scope, phrase, field));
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
    const matches = user.and(phrasesOf(search).map((phrase) => matchesPhrase(scope, phrase)(user)));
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
