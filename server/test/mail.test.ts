import { randomBytes } from 'node:crypto';
import { replyRecipients } from '@groupware/core/mail';
import { DAY, HOUR, MINUTE } from '@groupware/core/time';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { atOnce, ownServer, refusal, sharedServer, tokenOf } from './support';
import { upload } from './support/files';
import { startSenders } from '../../demo/kit/senders';

const senders = await startSenders();
const USER_MAIL_FROM = 'people@example.test';
const server = await sharedServer({ ...senders.env, USER_MAIL_FROM });
beforeEach(() => senders.mail.reset());
afterAll(() => senders.stop());

const OUTSIDER = 'olga@outside.test';
const folder = (member, name) => member.list(`/mail?folder=${name}`);
const subjects = async (member, name) => (await folder(member, name)).map(({ subject }) => subject);

async function team(on = server) {
  const company = await on.company();
  const [ben, cy] = [await company.hire('Ben'), await company.hire('Cy')];
  await on.runJobs();
  senders.mail.reset();
  return { company, ada: company.admin, ben, cy };
}

describe('between colleagues', () => {
  test('mail lands once in each inbox, and never leaves the server', async () => {
    const { ada, ben, cy } = await team();
    const socket = await ben.connect();
    const attachmentIds = [await upload(ada)];
    const content = { subject: 'Launch', body: 'Friday at <b>9</b>', attachmentIds };
    const to = [' BEN@example.test', ben.email];
    const sent = await ada.post('/mail', { ...content, to, cc: [ben.email, cy.email] });

    const mail = { ...content, id: sent.id, from: ada.email, to: [ben.email], cc: [cy.email] };
    expect(await folder(ada, 'sent')).toMatchObject([{ ...mail, folder: 'sent', read: true }]);
    expect(await folder(ada, 'inbox')).toEqual([]);
    for (const reader of [ben, cy]) {
      expect(await reader.list('/mail')).toMatchObject([
        { ...mail, folder: 'inbox', read: false, sentAt: '2027-03-01T09:00:00.000Z' },
      ]);
    }
    expect(await socket.next('notification.new')).toMatchObject({ link: `/mail/${sent.id}` });
    await server.runJobs();
    expect(senders.mail.messages).toEqual([]);
  });

  test('only those who hold a mail see it, even at the same address in another workspace', async () => {
    const { ada, ben, cy } = await team();
    const namesake = (await team()).cy;
    const { id } = await ben.post('/mail', { to: [cy.email] });
    for (const stranger of [ada, namesake]) {
      expect(await folder(stranger, 'inbox')).toEqual([]);
      expect(await stranger.send('GET', `/mail/${id}`)).toMatchObject(refusal(404));
      expect(await stranger.send('DELETE', `/mail/${id}`)).toMatchObject(refusal(404));
    }
  });

  test('reading, trashing and erasing touch one copy', async () => {
    const { ada, ben } = await team();
    await ada.post('/mail', { to: [ben.email], subject: 'First' });
    const { id } = await ada.post('/mail', { to: [ben.email], subject: 'Second' });
    await ben.patch(`/mail/${id}`, { read: true });
    expect(await ben.get('/mail/unread')).toEqual({ count: 1 });
    expect(await ben.send('DELETE', `/mail/trash/${id}`)).toMatchObject(refusal(422));
    await ben.delete(`/mail/${id}`);
    expect(await subjects(ben, 'trash')).toEqual(['Second']);
    await ben.post(`/mail/${id}/restore`);
    expect(await subjects(ben, 'inbox&limit=1')).toEqual(['Second', 'First']);
    await ben.delete(`/mail/${id}`);
    await ben.delete(`/mail/trash/${id}`);
    expect(await subjects(ben, 'trash')).toEqual([]);
    expect(await subjects(ada, 'sent')).toEqual(['Second', 'First']);
  });

  test('a mail to myself is in both Inbox and Sent', async () => {
    const { admin } = await server.company();
    await admin.post('/mail', { to: [admin.email], subject: 'Note' });
    expect([await subjects(admin, 'inbox'), await subjects(admin, 'sent')]).toEqual([
      ['Note'],
      ['Note'],
    ]);
  });

  test('a draft may be unfinished, is private, and is sent once', async () => {
    const { ada, ben } = await team();
    const { id } = await ada.post('/mail/drafts', { to: ['be'] });
    await ada.put(`/mail/drafts/${id}`, { to: [ben.email], subject: 'Plan' });
    expect(await subjects(ada, 'draft')).toEqual(['Plan']);
    expect(await ben.send('GET', `/mail/${id}`)).toMatchObject(refusal(404));
    const bad = await ada.send('POST', '/mail', { draftId: id, to: ['be'] });
    expect(bad.body.fields).toHaveProperty(['to[0]']);

    const mail = { draftId: id, to: [ben.email], subject: 'Plan' };
    const answers = await atOnce(3, () => ada.send('POST', '/mail', mail));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    for (const holder of [ada, ben]) {
      expect(await holder.send('PUT', `/mail/drafts/${id}`, {})).toMatchObject(refusal(409));
    }
    expect([await subjects(ada, 'draft'), await subjects(ben, 'inbox')]).toEqual([[], ['Plan']]);
  });

  test('an edit of an older version replaces no draft, whether it is saved or sent', async () => {
    const { ada, ben } = await team();
    const first = { to: [ben.email], cc: [], subject: 'Plan', body: 'One', attachmentIds: [] };
    const { id } = await ada.post('/mail/drafts', first);
    const newer = { ...first, body: 'Two', attachmentIds: [await upload(ada)] };
    const save = (mail) => ada.send('PUT', `/mail/drafts/${id}`, { ...mail, expected: first });
    expect([(await save(newer)).status, (await save(newer)).status]).toEqual([200, 200]);

    const stale = { ...first, subject: 'Old plan' };
    const refused = refusal(409, 'conflict', {
      changed: ['body', 'attachmentIds'],
      current: newer,
    });
    expect(await save(stale)).toMatchObject(refused);
    const sending = { ...stale, draftId: id, expected: first };
    expect(await ada.send('POST', '/mail', sending)).toMatchObject(refused);
    expect(await folder(ada, 'draft')).toMatchObject([newer]);
    await ada.post('/mail', { ...sending, expected: newer });
    expect(await subjects(ben, 'inbox')).toEqual(['Old plan']);
  });

  test('a mail whose answer was lost is not delivered again after a long weekend', async () => {
    const { ada, ben } = await team();
    const send = () => ada.send('POST', '/mail', { to: [ben.email] }, { 'idempotency-key': 'k' });
    const { body } = await send();
    server.clock.advance(4 * DAY);
    await server.runJobs();
    expect((await send()).body.id).toBe(body.id);
  });

  test('codes, invites and resets never land in the app’s own Mail', async () => {
    const { company, ada, ben } = await team();
    const dee = await company.hire('Dee');
    await ben.post('/auth/mfa/enroll', { method: 'email' });
    const { workspaceCode, email } = ada.credentials;
    await server.guest.post('/auth/password/forgot', { workspaceCode, email });
    await ada.post('/invites', { emails: ['eve@example.test'] });
    await server.runJobs();
    expect(senders.mail.lastCode(ben.email)).toMatch(/^\d{6}$/);
    expect(senders.mail.lastLink(ada.email)).toContain('token=');
    expect(senders.mail.lastLink('eve@example.test')).toContain('token=');
    for (const member of [ada, ben, dee]) {
      for (const name of ['inbox', 'sent']) expect(await folder(member, name)).toEqual([]);
    }
  });
});

describe('to people, not addresses', () => {
  const replyAll = async (member, id) => {
    const { email: me } = await member.get('/me');
    return replyRecipients(await member.get(`/mail/${id}`), { me, toAll: true });
  };
  const dismiss = (admin, { id }) =>
    admin.post('/appointments', { userId: id, kind: 'exit', effective: '2027-03-01' });

  async function move(member, email) {
    await member.post('/auth/email/change', { email });
    await server.runJobs();
    await server.guest.post('/auth/email/confirm', {
      token: tokenOf(senders.mail.lastLink(email)),
    });
    await server.runJobs();
    senders.mail.reset();
  }

  test('a reply drops a leaver, and their addresses are refused, old ones too', async () => {
    const { ada, ben, cy } = await team();
    const { id } = await cy.post('/mail', { to: [ada.email], cc: [ben.email] });
    await move(ben, 'b.ode@example.test');
    await dismiss(ada, ben);

    expect(await replyAll(ada, id)).toEqual({ to: [cy.email], cc: [], left: ['Ben'] });
    for (const address of [ben.email, 'B.Ode@example.test']) {
      const answer = await ada.send('POST', '/mail', { to: [cy.email], cc: [address] });
      const fields = { cc: expect.stringContaining('Ben has left') };
      expect(answer).toMatchObject(refusal(422, 'recipient_left', { fields }));
    }
    await server.runJobs();
    expect([senders.mail.messages, await folder(cy, 'inbox')]).toEqual([[], []]);
  });

  test('mail to a colleague’s old address reaches them once, inside', async () => {
    const { ada, ben } = await team();
    await move(ben, 'second@example.test');
    await move(ben, 'third@example.test');
    const sent = await ada.post('/mail', { to: [ben.email], cc: ['second@example.test'] });
    await server.runJobs();
    expect(sent).toMatchObject({ to: ['third@example.test'], cc: [], pending: [] });
    expect([await folder(ben, 'inbox'), senders.mail.messages]).toMatchObject([
      [{ id: sent.id }],
      [],
    ]);
  });

  test('a reply follows the person, even when someone else has their address now', async () => {
    const { ada, ben, cy } = await team();
    const from = await ben.post('/mail', { to: [ada.email] });
    const to = await ada.post('/mail', { to: [ben.email] });
    await move(ben, 'b.ode@example.test');
    await move(cy, ben.email);
    for (const { id } of [from, to]) {
      expect((await replyAll(ada, id)).to).toEqual(['b.ode@example.test']);
    }
    await ada.post('/mail', { to: [ben.email], subject: 'Typed' });
    expect(await subjects(cy, 'inbox')).toEqual(['Typed']);
  });

  test('addresses are looked up in my own workspace alone', async () => {
    const { ada, ben, cy } = await team();
    await dismiss(ada, cy);
    const addresses = [ben.email.toUpperCase(), cy.email, OUTSIDER];
    expect((await ada.post('/mail/addresses', { addresses })).colleagues).toEqual([
      { address: addresses[0], name: 'Ben', current: ben.email },
      { address: cy.email, name: 'Cy', current: null },
    ]);
    const { admin: stranger } = await server.company();
    expect(await stranger.post('/mail/addresses', { addresses })).toEqual({ colleagues: [] });
  });

  test('a forward passes on the files of a mail that I hold, and no others', async () => {
    const { ada, ben, cy } = await team();
    const attachmentIds = [await upload(ada), await upload(ada)];
    await ada.post('/mail', { to: [ben.email], attachmentIds });
    const forward = { to: [cy.email], attachmentIds };
    expect(await cy.send('POST', '/mail', forward)).toMatchObject(refusal(422));

    const { id: draftId } = await ben.post('/mail/drafts', forward);
    await ben.post('/mail', { ...forward, draftId, attachmentIds: attachmentIds.slice(1) });
    const reads = attachmentIds.map((id) => cy.send('GET', `/files/${id}/content`));
    expect((await Promise.all(reads)).map(({ status }) => status)).toEqual([404, 200]);
  });
});

describe('to outside addresses', () => {
  test('it leaves under the user’s name, from the users’ address, with replies to the user', async () => {
    const { ada, ben } = await team();
    const bytes = randomBytes(5000);
    const attachmentIds = [await upload(ada, '계약서.pdf', bytes)];
    const subject = 'Offer\r\nBcc: spy@outside.test';
    const mail = { to: [OUTSIDER], cc: [ben.email], subject, body: 'Grüße', attachmentIds };
    const { id, pending } = await ada.post('/mail', mail);
    expect(pending).toEqual([OUTSIDER]);
    await server.runJobs();

    expect(senders.mail.messages).toMatchObject([
      {
        sender: USER_MAIL_FROM,
        recipients: [OUTSIDER],
        from: { value: [{ name: ada.name, address: USER_MAIL_FROM }] },
        replyTo: { value: [{ address: ada.email }] },
        cc: { text: ben.email },
        subject: 'Offer Bcc: spy@outside.test',
        text: 'Grüße',
        attachments: [{ filename: '계약서.pdf', content: bytes }],
      },
    ]);
    expect(await ada.get(`/mail/${id}`)).toMatchObject({ pending: [], undelivered: [] });
    expect(await folder(ben, 'inbox')).toHaveLength(1);
  });

  test.each([
    ['no SMTP_URL', { USER_MAIL_FROM }],
    ['no USER_MAIL_FROM', senders.env],
    ['the address that sends codes', { ...senders.env, USER_MAIL_FROM: 'No-Reply@example.test' }],
  ])('with %s it is refused before anything is sent', async (_, env) => {
    const { ada, ben } = await team(await ownServer(env));
    const answer = await ada.send('POST', '/mail', { to: [ben.email, OUTSIDER] });
    expect(answer).toMatchObject(refusal(422, 'outside_mail_off'));
    expect([await folder(ben, 'inbox'), await folder(ada, 'sent')]).toEqual([[], []]);
  });

  test('a busy mail server is tried again, even if the sender has erased their copy', async () => {
    const { ada } = await team();
    senders.mail.mode = 'refuse';
    const { id } = await ada.post('/mail', { to: [OUTSIDER], attachmentIds: [await upload(ada)] });
    await server.runJobs();
    await ada.delete(`/mail/${id}`);
    await ada.delete(`/mail/trash/${id}`);
    senders.mail.mode = 'accept';
    server.clock.advance(MINUTE);
    await server.runJobs();
    expect(senders.mail.to(OUTSIDER)).toMatchObject([{ attachments: [{ filename: 'notes.txt' }] }]);
    expect(await ada.list('/notifications')).toEqual([]);
  });

  test('the sender is told after six failed tries', async () => {
    const { ada } = await team();
    senders.mail.mode = 'refuse';
    const { id } = await ada.post('/mail', { to: [OUTSIDER] });
    for (let tries = 0; tries < 6; tries++) {
      expect(await ada.list('/notifications')).toEqual([]);
      await server.runJobs();
      server.clock.advance(HOUR);
    }
    expect(await ada.list('/notifications')).toMatchObject([{ kind: 'mail_failed', refId: id }]);
    expect(await ada.get(`/mail/${id}`)).toMatchObject({ pending: [], undelivered: [OUTSIDER] });
  });

  test.each([[[]], [[OUTSIDER]]])('an unknown mailbox fails at once, beside %j', async (others) => {
    const { ada } = await team();
    const { id } = await ada.post('/mail', { to: ['nobody@bounce.test', ...others] });
    await server.runJobs();
    expect(await ada.get(`/mail/${id}`)).toMatchObject({
      undelivered: ['nobody@bounce.test'],
      problems: [{ reason: 'The mail server answered: 550 No such mailbox' }],
    });
    expect(await ada.list('/notifications')).toMatchObject([{ kind: 'mail_failed' }]);
    expect(senders.mail.to(OUTSIDER)).toHaveLength(others.length);
  });

  test('a wrong SMTP password is tried again, is named, and Send again mends it', async () => {
    let password = 'changed';
    const relay = await startSenders({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth: (given, _, done) => done(null, given.password === password ? { user: 1 } : {}),
    });
    onTestFinished(relay.stop);
    const SMTP_URL = relay.env.SMTP_URL.replace('//', '//groupware:secret@');
    const own = await ownServer({ ...relay.env, SMTP_URL, USER_MAIL_FROM });
    const { ada, ben } = await team(own);
    const { id } = await ada.post('/mail', { to: [OUTSIDER, ben.email] });
    for (let tries = 0; tries < 6; tries++) {
      expect((await ada.get(`/mail/${id}`)).pending).toEqual([OUTSIDER]);
      await own.runJobs();
      own.clock.advance(HOUR);
    }
    expect((await ada.get(`/mail/${id}`)).problems).toEqual([
      { address: OUTSIDER, reason: expect.stringContaining('sign-in') },
    ]);

    password = 'secret';
    expect(await ben.post(`/mail/${id}/resend`)).toMatchObject({ pending: [], problems: [] });
    await atOnce(3, () => ada.post(`/mail/${id}/resend`));
    await own.runJobs();
    expect(relay.mail.to(OUTSIDER)).toHaveLength(1);
    expect(await ada.get(`/mail/${id}`)).toMatchObject({ pending: [], undelivered: [] });
    expect(await folder(ben, 'inbox')).toHaveLength(1);
  });

  test('a mail that was taken without an answer goes once, and is not called lost', async () => {
    const { ada } = await team();
    const taken = await ada.post('/mail', { to: ['olga@mute.test'] });
    const cutEarly = await ada.post('/mail', { to: ['olga@drop.test'] });
    for (let tries = 0; tries < 3; tries++) {
      await server.runJobs();
      server.clock.advance(HOUR);
    }
    expect(senders.mail.messages).toHaveLength(1);
    expect(await ada.get(`/mail/${taken.id}`)).toMatchObject({
      pending: [],
      undelivered: [],
      unconfirmed: ['olga@mute.test'],
    });
    expect(await ada.list('/notifications')).toMatchObject([{ kind: 'mail_unconfirmed' }]);
    expect((await ada.get(`/mail/${cutEarly.id}`)).pending).toEqual(['olga@drop.test']);
  });

  test('files too large for a mail server are refused', async () => {
    const { ada, ben } = await team();
    const attachmentIds = [await upload(ada, 'big.bin', Buffer.alloc(19 * 1024 ** 2))];
    const { body } = await ada.send('POST', '/mail', { to: [OUTSIDER], attachmentIds });
    expect(body.fields.attachmentIds).toContain('18 MB');
    expect((await ada.post('/mail', { to: [ben.email], attachmentIds })).folder).toBe('sent');
  });

  test('the daily cap holds under parallel sends, spares colleagues, and lifts', async () => {
    const { ada, ben } = await team();
    const to = Array.from({ length: 100 }, (_, index) => `person${index}@outside.test`);
    const answers = await atOnce(4, () => ada.send('POST', '/mail', { to }));
    expect(answers.map(({ body }) => body.code).filter(Boolean)).toEqual([
      'daily_cap',
      'daily_cap',
    ]);
    await ada.post('/mail', { to: [ben.email] });
    server.clock.advance(DAY);
    expect((await ada.send('POST', '/mail', { to })).status).toBe(201);
    await server.runJobs();
  });
});
