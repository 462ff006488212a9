import { expect, test } from 'vitest';
import { splitLines } from '../../src/todos/quickAdd';

test.each(['- ', '* ', '+ ', '•\t', '  ◦ ', '– ', '12. ', '3) ', '- [ ] ', '[ ] ', '[] ', '☐ '])(
  'a pasted list loses the “%s” before each line',
  (mark) => {
    expect(splitLines(`${mark}Book the hall\r\n\r\n${mark}Order posters`)).toEqual([
      'Book the hall',
      'Order posters',
    ]);
  },
);

test('a pasted line keeps a start that means something', () => {
  const lines = ['+Spring launch Book the hall', '1.5 kg of flour', '-5% on posters', '[x] Done'];
  expect(splitLines(lines.join('\n'))).toEqual(lines);
});
