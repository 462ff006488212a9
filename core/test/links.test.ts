import { splitAtLinks, webLinksIn } from '@groupware/core/links';
import { expect, test } from 'vitest';

test.each([
  ['See https://a.test/x?y=1.', ['https://a.test/x?y=1']],
  ['(http://a.test/), HTTPS://b.test!', ['http://a.test/', 'HTTPS://b.test']],
  ['https://a.test/Go_(game) twice https://a.test/Go_(game)', ['https://a.test/Go_(game)']],
  ['看https://a.test/文档，好', ['https://a.test/文档']],
  ['At www.example.com, or WWW.b.dev/a.', ['https://www.example.com', 'https://WWW.b.dev/a']],
  ['[https://a.test/?x=[1]]', ['https://a.test/?x=[1]']],
  ['<http://wiki:8080/a?b[]=1>', ['http://wiki:8080/a?b[]=1']],
  ['https://guest:pass@a.test/x', ['https://guest:pass@a.test/x']],
  ['javascript:alert(1) file:///etc https:// ftp://a.test //a.test', []],
  ['notes.md, awww.so.cute, www.then and ben@www.example.com', []],
])('%s holds the web links %j', (text, links) => {
  expect(webLinksIn(text)).toEqual(links);
  expect(splitAtLinks(text).reduce((all, { part }) => all + part, '')).toBe(text);
});

test('an e-mail address opens a mail to it', () => {
  expect(splitAtLinks('Ask ben@example.com.')[1]).toEqual({
    part: 'ben@example.com',
    url: 'mailto:ben@example.com',
  });
});
