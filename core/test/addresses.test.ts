import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAddress, readAddresses } from '../src/addresses';

const [A, B, C] = ['a@x.test', 'b@x.test', 'c@x.test'];

test.each([
  `${A},${B}; ${C}, `,
  `${A} ${B}\t${C}`,
  `${A}\r\n${B}\r\n\r\n${C}\r\n`,
  `${A}，${B}；${C}`,
  `Ana Ruiz <${A}>; "Okafor, Ben" <${B}>, <${C}>`,
  `Smith, Alice <${A}>; Okafor, Ben J. <${B}>; ${C}`,
  `${A}, Okafor, Ben <${B}>, O'Neil, Cy <${C}>`,
  `Ana <${A}> Ben <${B}> 김한빛 <${C}>`,
  `Ana (HR, Berlin) <${A}>, ${B} (Ben), mailto:${C}`,
  `${A} <${A}>, "${B}" <${B}>, ${C}, ${A}`,
])('three addresses are read from %j', (text) => {
  expect(readAddresses(text)).toEqual([A, B, C]);
});

test.each([
  ['Ana Ruiz', ['Ana Ruiz']],
  [`Ana; Ben <${B}>`, ['Ana', B]],
  [`ana@, Ben <${B}>`, ['ana@', B]],
  [`${A} Ben <${B}>`, [A, 'Ben', B]],
  [`Dr. ${A}`, ['Dr.', A]],
  [`Ana <${A}`, ['Ana', `<${A}`]],
  [' ', []],
])('what is no address in %j stays as written', (text, pieces) => {
  expect(readAddresses(text)).toEqual(pieces);
});

test('one address is read only where there is exactly one', () => {
  expect(readAddress(`Ana <${A}>`)).toBe(A);
  expect([`${A}, ${B}`, 'Ana <ana@localhost>', ''].map(readAddress)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('no text loses an address that stands on a line of its own', () => {
  const noise = fc.string({ unit: fc.constantFrom(...'"()<>,;:@. \\a'), maxLength: 60 });
  fc.assert(
    fc.property(noise, noise, (before, after) =>
      readAddresses(`${before}\n${A}\n${after}`).includes(A),
    ),
    { seed: 1 },
  );
});
