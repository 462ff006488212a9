import {
  completeMention,
  findMentions,
  findNamesakes,
  mentionBeingTyped,
  peopleMatching,
} from '@groupware/core/mentions';
import { expect, test } from 'vitest';

const people = [
  'A',
  'Ann Lee',
  'Ann Marie Roy',
  'Bo',
  'Bo Diaz',
  'José O’Neil',
  'Олег Иванов',
  '김민수',
  '王伟',
].map((name) => ({ id: name, name }));

test.each([
  ['@A hi', ['A']],
  ['@ann lee, and @Ann  Marie Roy!', ['Ann Lee', 'Ann Marie Roy']],
  ['@Ann is two people', []],
  ['@Bo or @Bo Diaz', ['Bo', 'Bo Diaz']],
  ['@Bob and @Annabel', []],
  ["(@jose) @Jose O'Neil", ['José O’Neil']],
  ['@олег привет', ['Олег Иванов']],
  ['@김민수님 확인', ['김민수']],
  ['请＠王伟看一下', ['王伟']],
  ['write to sales@bo.example', []],
  ['@ @', []],
])('%s mentions %j', (text, ids) => {
  expect(findMentions(text, people)).toEqual(ids);
});

test.each([
  ['hi @', ''],
  ['hi @Jo', 'Jo'],
  ['hi @Jo ', 'Jo '],
  ['hi @Jo van D', 'Jo van D'],
  ['hi @Jo can you call', null],
  ['meet @ noon', null],
  ['hi @Jo\n', null],
  ['ann@exam', null],
])('in "%s" the word being typed is %j', (text, word) => {
  expect(mentionBeingTyped(text)).toBe(word);
});

test('a name is completed at the caret', () => {
  expect(completeMention('ask @an today', 'Ann Lee', 7)).toBe('ask @Ann Lee today');
  expect(completeMention('@', 'Bo')).toBe('@Bo ');
});

test('names that start with the word are offered first', () => {
  const offered = peopleMatching('d', [{ name: 'Bo Diaz' }, { name: 'Dee' }, { name: 'Al' }]);
  expect(offered).toEqual([{ name: 'Dee' }, { name: 'Bo Diaz' }]);
});

test('suggestions survive a space, and end with the name', () => {
  const sams = [{ name: 'Sam Lee' }, { name: 'Sam Ortiz' }, { name: 'Samira Lee' }];
  const offered = (word) => peopleMatching(word, sams).map(({ name }) => name);
  expect(offered('sam ')).toEqual(['Sam Lee', 'Sam Ortiz']);
  expect(offered('Sam O')).toEqual(['Sam Ortiz']);
  expect(offered('Sam Ortiz ')).toEqual([]);
  expect(completeMention('ask @Sam O', 'Sam Ortiz')).toBe('ask @Sam Ortiz ');
});

test('a name that fits several is told apart from one that was picked or is whole', () => {
  const sams = [
    { id: 'a', name: 'Sam Lee' },
    { id: 'b', name: 'Sam Ortiz' },
    { id: 'c', name: 'Sam Ortiz' },
  ];
  expect(findNamesakes('@sam, look', sams, [])).toEqual(sams);
  expect(findNamesakes('@Sam Ortiz look', sams, [])).toEqual(sams.slice(1));
  expect(findNamesakes('@Sam Ortiz look', sams, ['c'])).toEqual([]);
  expect(findNamesakes('@Sam Lee and @nobody', sams, [])).toEqual([]);
});
