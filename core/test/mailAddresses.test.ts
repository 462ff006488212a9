import { expect, test } from 'vitest';
import { replyRecipients, splitAddresses } from '../src/mail';

test.each([
  ['a@x.test,b@x.test; c@x.test d@x.test, ', ['a@x.test', 'b@x.test', 'c@x.test', 'd@x.test']],
  ['Ana Ruiz <a@x.test>; "Okafor, Ben" <b@x.test>', ['a@x.test', 'b@x.test']],
  ['<a@x.test>', ['a@x.test']],
  ['Ana', ['Ana']],
  [' ', []],
])('the addresses in %j', (line, addresses) => {
  expect(splitAddresses(line)).toEqual(addresses);
});

test.each([
  ['ben', false, { to: ['ana'], cc: [] }],
  ['ben', true, { to: ['ana', 'cy'], cc: ['di'] }],
  ['di', true, { to: ['ana', 'ben', 'cy'], cc: [] }],
  ['ana', false, { to: ['ben', 'cy'], cc: [] }],
  ['ana', true, { to: ['ben', 'cy'], cc: ['di'] }],
])('a reply by %s, to all: %s', (me, toAll, recipients) => {
  const mail = { from: 'ana', to: ['ben', 'cy'], cc: ['di', 'ana'] };
  expect(replyRecipients(mail, { me, toAll })).toEqual(recipients);
});

test('a reply to a note to myself goes to me', () => {
  const note = { from: 'ana', to: ['ana'], cc: [] };
  expect(replyRecipients(note, { me: 'ana', toAll: true })).toEqual({ to: ['ana'], cc: [] });
});
