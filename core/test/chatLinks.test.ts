import { linksIn, splitAtLinks } from '@groupware/core/chat';
import { expect, test } from 'vitest';

test.each([
  ['See https://a.test/x?y=1.', ['https://a.test/x?y=1']],
  ['(http://a.test/), HTTPS://b.test!', ['http://a.test/', 'HTTPS://b.test']],
  ['https://a.test/Go_(game) twice https://a.test/Go_(game)', ['https://a.test/Go_(game)']],
  ['看https://a.test/文档，好', ['https://a.test/文档']],
  ['javascript:alert(1) file:///etc https://', []],
])('%s holds the links %j', (text, links) => {
  expect(linksIn(text)).toEqual(links);
  expect(splitAtLinks(text).reduce((all, { part }) => all + part, '')).toBe(text);
});
