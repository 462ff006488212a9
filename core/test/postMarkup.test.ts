import { expect, test } from 'vitest';
import { applyStyle } from '../src/feed';

// The brackets stand for the selection.
test.each([
  ['a [big day] ahead', 'bold', 'a **big day** ahead'],
  ['a[ big ]day', 'italic', 'a *big* day'],
  ['a bi[]g day', 'bold', 'a **big** day'],
  ['a big[]', 'bold', 'a **big**'],
  ['[one\ntwo]', 'bold', '**one**\n**two**'],
  ['Bring:\npe[ns\n- ink\npa]per', 'list', 'Bring:\n- pens\n- ink\n- paper'],
  ['[]', 'list', '- '],
])('%j in %s', (marked, style, expected) => {
  const selection = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 };
  expect(applyStyle(marked.replace(/[[\]]/g, ''), selection, style)).toBe(expected);
});
