import { expect, test } from 'vitest';
import { replyRecipients } from '../src/mail';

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
