import { expect, test } from 'vitest';
import { toggleStyle } from '../src/feed';

/** The brackets stand for the selection. */
function press(marked, style) {
  const selection = { start: marked.indexOf('['), end: marked.indexOf(']') - 1 };
  return toggleStyle(marked.replace(/[[\]]/g, ''), selection, style);
}

test.each([
  ['a [big day] ahead', 'bold', 'a **big day** ahead'],
  ['a[ big ]day', 'italic', 'a *big* day'],
  ['a bi[]g day', 'bold', 'a **big** day'],
  ['a big[]', 'bold', 'a **big**'],
  ['un[believ]able news', 'bold', '**unbelievable** news'],
  ['这是[重要]的', 'bold', '这是**重要**的'],
  ['[one\n- two]', 'bold', '**one**\n- **two**'],
  ['a **[big]** day', 'italic', 'a ***big*** day'],
  ['a *big*[] day', 'bold', 'a ***big*** day'],
  ['2*3*4[] m', 'italic', '*2*3*4* m'],
  ['Bring:\npe[ns\nink\npa]per', 'list', 'Bring:\n- pens\n- ink\n- paper'],
  ['[]', 'list', '- '],
])('%j in %s, and a second press undoes it', (marked, style, expected) => {
  const { text, selection } = press(marked, style);
  expect(text).toBe(expected);
  expect(toggleStyle(text, selection, style).text).toBe(marked.replace(/[[\]]/g, ''));
});

test.each([
  ['**a b[]ig day** and **more**', 'bold', 'a big day and **more**'],
  ['***[big]***', 'italic', '**big**'],
  ['[pens\n- ink]', 'list', '- pens\n- ink'],
])('%j in %s, where some of it has the style', (marked, style, expected) => {
  expect(press(marked, style).text).toBe(expected);
});
