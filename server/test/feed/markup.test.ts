import { expect, test } from 'vitest';
import { readMarkup } from '../../src/features/feed/markup';

test.each([
  '2*3*4 m, 2**3**4 and 长*宽*高',
  '(2)*(3)*(4) and 5%*2*',
  'rm *.* src/*/lib/*',
  '__init__.py, _private_ and snake_case_name',
  'a~~b~~c',
  'don`t and can`t',
  '+ 5 degrees\n+ 7 tomorrow',
  '* terms apply',
  '1) first\n2) second',
  '007. Bond',
  '>5 people came',
  '-5 degrees\n-\n42.',
  '~~~\nwaves',
  'C:\\temp\\*new &amp; # 1',
])('%j shows as it was typed', (body) => {
  const { html, plain } = readMarkup(body);
  expect(plain).toBe(body);
  expect(html.replace(/<\/?p>|<br>/g, '')).not.toContain('<');
});

test.each([
  [
    '(**a**), "*b*". ~~c~~ `d`',
    '<p>(<strong>a</strong>), &quot;<em>b</em>&quot;. <s>c</s> <code>d</code></p>',
  ],
  ['***a*** ****b****', '<p><em><strong>a</strong></em> <strong><strong>b</strong></strong></p>'],
  ['**중요**합니다', '<p><strong>중요</strong>합니다</p>'],
  ['> a\n>\n> b', '<blockquote><p>a</p><p>b</p></blockquote>'],
  ['Bring:\n- a\n  - b', '<p>Bring:</p><ul><li>a<ul><li>b</li></ul></li></ul>'],
  ['3. a\n7. b\n8. c', '<ol start="3"><li>a</li></ol><ol start="7"><li>b</li><li>c</li></ol>'],
  ['```ls\ncd\n```', '<pre><code>lscd</code></pre>'],
  [
    'www.a.test/%41?x=[1]',
    '<p><a href="https://www.a.test/%41?x=%5B1%5D">www.a.test/%41?x=[1]</a></p>',
  ],
])('%j is markup', (body, html) => {
  expect(readMarkup(body).html.replaceAll('\n', '')).toBe(html);
});
