import { MINUTE } from '@groupware/core/time';
import { parse } from 'content-disposition';
import { describe, expect, test } from 'vitest';
import { defineAttachments } from '../../src/features/files';
import { transact } from '../../src/platform/work';
import { refusal, sharedServer } from '../support';
import { download, startUpload, upload } from '../support/files';
import { isOnDisk, team } from './steps';

const server = await sharedServer();
const names = async (member, query = '') =>
  (await member.list(`/files${query}`)).map(({ name }) => name);

describe('folders', () => {
  test('a folder lists its folders, then its files, by name and across pages', async () => {
    const { admin } = await server.company();
    for (const name of ['zeta', 'Été']) await admin.post('/folders', { name });
    for (const name of ['b.txt', 'A.txt', 'c.txt']) await upload(admin, name);
    for (const limit of [1, 2, 3, 50]) {
      expect(await names(admin, `?limit=${limit}`)).toEqual([
        'Été',
        'zeta',
        'A.txt',
        'b.txt',
        'c.txt',
      ]);
    }
    expect(await names(admin, '?kind=folder')).toEqual(['Été', 'zeta']);
    expect(await admin.send('GET', '/files?cursor=~x')).toMatchObject(refusal(422));
  });

  test('files and folders are renamed and moved, but never into themselves', async () => {
    const { admin } = await server.company();
    const outer = await admin.post('/folders', { name: 'Outer' });
    const inner = await admin.post('/folders', { name: 'Inner', parentId: outer.id });
    const id = await upload(admin, 'a.txt', 'text', { folderId: inner.id });
    await admin.patch(`/files/${id}`, { name: ' b.txt ', folderId: outer.id });
    expect(await names(admin, `?folderId=${outer.id}`)).toEqual(['Inner', 'b.txt']);
    expect(await admin.send('PATCH', `/files/${id}`, { name: '../x' })).toMatchObject(refusal(422));
    const loop = await admin.send('PATCH', `/folders/${outer.id}`, { parentId: inner.id });
    expect(loop).toMatchObject(refusal(422));
    await admin.patch(`/folders/${inner.id}`, { name: 'Top', parentId: null });
    expect(await names(admin)).toEqual(['Outer', 'Top']);
  });

  test('two moves at once cannot close a loop', async () => {
    const { admin } = await server.company();
    const a = await admin.post('/folders', { name: 'A' });
    const b = await admin.post('/folders', { name: 'B' });
    const move = (folder, into) =>
      admin.send('PATCH', `/folders/${folder.id}`, { parentId: into.id });
    const answers = await Promise.all([move(a, b), move(b, a)]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(await names(admin)).toHaveLength(1);
  });

  test('deleting a folder deletes all that is in it, and nothing else', async () => {
    const { admin } = await server.company();
    const outer = await admin.post('/folders', { name: 'Outer' });
    const inner = await admin.post('/folders', { name: 'Inner', parentId: outer.id });
    const deep = await upload(admin, 'deep.txt', 'text', { folderId: inner.id });
    await upload(admin, 'kept.txt');
    await admin.delete(`/folders/${outer.id}`);
    expect(await names(admin)).toEqual(['kept.txt']);
    expect(await admin.send('GET', `/folders/${inner.id}`)).toMatchObject(refusal(404));
    expect(await download(admin, deep)).toMatchObject(refusal(404));
    await admin.delete(`/files/trash/${outer.id}`);
    expect(await isOnDisk(server, deep)).toBe(false);
  });
});

describe('access', () => {
  test('a Drive is its owner’s alone, even from an admin', async () => {
    const { ada, ben } = await team(server);
    const folder = await ben.post('/folders', { name: 'Private' });
    const id = await upload(ben);
    expect(await names(ada)).toEqual([]);
    for (const [method, path, body] of [
      ...['', '/content', '/preview', '/pages'].map((part) => ['GET', `/files/${id}${part}`]),
      ['POST', `/files/${id}/address`],
      ['PATCH', `/files/${id}`, { name: 'x' }],
      ['DELETE', `/files/${id}`],
      ['GET', `/files?folderId=${folder.id}`],
      ['PATCH', `/folders/${folder.id}`, { name: 'x' }],
      ['DELETE', `/folders/${folder.id}`],
    ]) {
      expect(await ada.send(method, path, body), `${method} ${path}`).toMatchObject(refusal(404));
    }
  });

  test('an attached file is read by those who see the record, and changed by none of them', async () => {
    const { ada, ben, cy } = await team(server);
    const id = await upload(ada, 'plan.txt', 'The plan');
    await ada.post('/mail', { to: [ben.email], attachmentIds: [id] });
    expect(String((await download(ben, id)).bytes)).toBe('The plan');
    expect(await download(cy, id)).toMatchObject(refusal(404));
    expect(await ben.send('DELETE', `/files/${id}`)).toMatchObject(refusal(403));
    const passedOn = await ben.send('POST', '/todos', {
      title: 'Read',
      assigneeId: cy.id,
      attachmentIds: [id],
    });
    expect(passedOn.body.fields).toHaveProperty('attachmentIds');
    expect(await cy.list('/todos')).toEqual([]);
  });

  test('an unfinished file cannot be attached', async () => {
    const { admin } = await server.company();
    const { id } = await startUpload(admin, 'half.txt', 9);
    const { body } = await admin.send('POST', '/mail/drafts', { attachmentIds: [id] });
    expect(body.fields.attachmentIds).toBe('“half.txt” has not finished uploading.');
  });

  test('a deleted file’s bytes stay for as long as anything is attached to them', async () => {
    const { ada, ben } = await team(server);
    const id = await upload(ada);
    const mail = await ada.post('/mail', { to: [ben.email], attachmentIds: [id] });
    await ada.delete(`/files/${id}`);
    await ada.delete(`/files/trash/${id}`);
    expect(await names(ada)).toEqual([]);
    for (const holder of [ada, ben]) {
      expect(await isOnDisk(server, id)).toBe(true);
      expect((await download(holder, id)).status).toBe(200);
      await holder.delete(`/mail/${mail.id}`);
      await holder.delete(`/mail/trash/${mail.id}`);
      expect(await download(holder, id)).toMatchObject(refusal(404));
    }
    expect(await isOnDisk(server, id)).toBe(false);
  });

  test('replacing a record’s files keeps those that others attached', async () => {
    const { ada, ben } = await team(server);
    const notes = defineAttachments('note', () => false);
    const attach = async ({ user: actor }, ids) => {
      const files = await transact(server.platform, (work) =>
        notes.attach({ ...work, actor }, 'n', ids),
      );
      return files.map(({ id }) => id);
    };
    const purpose = 'attachment';
    const first = await upload(ada, 'first', 'text', { purpose });
    const second = await upload(ada, 'second', 'text', { purpose });
    const his = await upload(ben, 'his', 'text', { purpose });
    await attach(ada, [first, first]);
    expect(await attach(ben, [his])).toEqual([first, his]);
    expect(await attach(ada, [his, second])).toEqual([his, second]);
    expect([await isOnDisk(server, first), await isOnDisk(server, his)]).toEqual([false, true]);
  });
});

describe('downloads', () => {
  test.each(['보고서 最终版 تقرير 🎉.html', 'Été "1"; 100%.html', 'two\r\nlines.html'])(
    '%j keeps its name, and is never a page',
    async (name) => {
      const { admin } = await server.company();
      const { headers } = await download(admin, await upload(admin, name, '<script></script>'));
      expect(parse(headers['content-disposition'])).toMatchObject({
        type: 'attachment',
        parameters: { filename: name },
      });
      expect(headers['x-content-type-options']).toBe('nosniff');
      expect(headers['content-security-policy']).toContain('sandbox');
    },
  );

  test('a range gives just those bytes', async () => {
    const { admin } = await server.company();
    const id = await upload(admin, 'digits', '0123456789');
    const { status, headers, bytes } = await download(admin, id, { range: 'bytes=2-4' });
    expect([status, headers['content-range'], String(bytes)]).toEqual([206, 'bytes 2-4/10', '234']);
    expect(await download(admin, id, { range: 'bytes=20-' })).toMatchObject(refusal(416));
  });

  test('an address serves one file, for five minutes and while its session lasts', async () => {
    const { admin } = await server.company();
    const [id, other] = [await upload(admin, 'a.txt', 'A'), await upload(admin)];
    const address = async () => (await admin.post(`/files/${id}/address`)).url;
    const follow = (url) => server.guest.send('GET', url);
    const expired = refusal(403, 'link_expired');
    const url = await address();
    expect(url).not.toContain(admin.token);
    expect(String((await follow(url)).bytes)).toBe('A');
    expect(await follow(url.replace(id, other))).toMatchObject(expired);
    server.clock.advance(5 * MINUTE);
    expect(await follow(url)).toMatchObject(expired);
    const fresh = await address();
    await admin.post('/auth/sign-out');
    expect(await follow(fresh)).toMatchObject(expired);
  });
});
