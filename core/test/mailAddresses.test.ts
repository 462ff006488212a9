import { expect, test } from 'vitest';
import { replyRecipients } from '../src/mail';

test.each([
  ['ben', false, { to: ['ana'], cc: [] }],
  ['ben', true, { to: ['ana', 'cy'], cc: ['di'] }],
  ['di', true, { to: ['ana', 'ben', 'cy'], cc: [] }],
  ['ana', false, { to: ['ben', 'cy'], cc: [] }],
  ['ana', true, { to: ['ben', 'cy'], cc: ['di'] }],
])('a reply by %s, to all: %s', (me, toAll, recipients) => {
  const mail = { from: 'ana', to: ['ben', 'cy'], cc: ['di', 'ana'], colleagues: [] };
  expect(replyRecipients(mail, { me, toAll })).toEqual({ ...recipients, left: [] });
});

test('a reply to a note to myself goes to me', () => {
  const note = { from: 'ana', to: ['ana'], cc: [], colleagues: [] };
  expect(replyRecipients(note, { me: 'ana', toAll: true })).toMatchObject({ to: ['ana'], cc: [] });
});

test.each([
  ['ben2', false, { to: [], cc: [], left: ['Ana'] }],
  ['ben2', true, { to: ['cy2'], cc: ['out'], left: ['Ana', 'Di'] }],
  ['cy2', true, { to: ['ben2'], cc: ['out'], left: ['Ana', 'Di'] }],
])('a reply by %s, to all: %s, follows moves and drops leavers', (me, toAll, recipients) => {
  const colleagues = [
    { address: 'ana', name: 'Ana', current: null },
    { address: 'ben', name: 'Ben', current: 'ben2' },
    { address: 'cy', name: 'Cy', current: 'cy2' },
    { address: 'di', name: 'Di', current: null },
  ];
  const mail = { from: 'ana', to: ['ben', 'cy'], cc: ['di', 'out'], colleagues };
  expect(replyRecipients(mail, { me, toAll })).toEqual(recipients);
});
