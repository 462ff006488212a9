import { expect, test } from 'vitest';
import { atOnce, refusal, sharedServer } from '../support';
import { upload } from '../support/files';
import { likeByCrowd } from '../../../demo/kit/crowd';
import { admit, generalOf, newsOf } from './steps';

const server = await sharedServer();

/** Ben owns Cycling; Cho and Dee are members, and Ada, the admin, is not. */
async function club() {
  const company = await server.company();
  const [ben, cho, dee] = await Promise.all(
    ['Ben Ode', 'Cho Min', 'Dee Éclair'].map((name) => company.hire(name)),
  );
  const cycling = await ben.post('/communities', { name: 'Cycling' });
  await admit(ben, cycling, cho, dee);
  const write = (author, body, more) =>
    author.post('/posts', { communityId: cycling.id, body, ...more });
  return { company, ada: company.admin, ben, cho, dee, cycling, write };
}

test('check 1: the feed starts empty, and lists newest first, by community if asked', async () => {
  const { ben, cho, cycling, write } = await club();
  expect(await cho.get('/posts')).toEqual({ items: [], nextCursor: null });
  await write(ben, 'one');
  await ben.post('/posts', { communityId: (await generalOf(ben)).id, body: 'two' });
  await write(cho, 'three');
  const bodies = async (query) => (await cho.list(`/posts?${query}`)).map(({ body }) => body);
  expect(await bodies('limit=2')).toEqual(['three', 'two', 'one']);
  expect(await bodies(`communityId=${cycling.id}`)).toEqual(['three', 'one']);
  await expect(write(ben, ' \n')).rejects.toThrow('Write something');
});

test('check 10: 1,200 likes are counted exactly, and a list names none of them', async () => {
  const { admin, workspace } = await server.company();
  const { id } = await admin.post('/posts', {
    communityId: (await generalOf(admin)).id,
    body: 'Hi',
  });
  await likeByCrowd(server, workspace, id, 1200);
  const [listed] = await admin.list('/posts');
  expect(listed).toMatchObject({ likeCount: 1200, likedByMe: false });
  expect(listed).not.toHaveProperty('likeUserIds');
  expect(new Set((await admin.get(`/posts/${id}`)).likeUserIds).size).toBe(1200);
  const general = await admin.get(`/communities/${listed.communityId}`);
  expect([general.memberCount, general.members.length]).toEqual([1201, 200]);
}, 120_000);

test('each person counts once, however fast they tap', async () => {
  const { ben, cho, dee, write } = await club();
  const path = `/posts/${(await write(ben, 'Ride')).id}`;
  await atOnce(12, (index) => [ben, cho, dee][index % 3].post(`${path}/like`));
  expect(await cho.get(path)).toMatchObject({ likeCount: 3, likedByMe: true });
  await atOnce(8, (index) => [ben, cho][index % 2].delete(`${path}/like`));
  expect(await cho.get(path)).toMatchObject({
    likeCount: 1,
    likedByMe: false,
    likeUserIds: [dee.id],
  });
});

test('open apps of members hear of posts and counts, and those of others do not', async () => {
  const { ada, ben, cho, write } = await club();
  const [member, outsider] = [await cho.connect(), await ada.connect()];
  const { id } = await write(ben, 'Ride');
  await expect
    .poll(() => member.frames)
    .toContainEqual({ event: 'stale', data: { key: ['posts'] } });
  await ben.post(`/posts/${id}/like`);
  expect(await member.next('post.counted')).toMatchObject({ id, likeCount: 1, commentCount: 0 });
  const open = await ben.post('/posts', { communityId: (await generalOf(ben)).id, body: 'All' });
  await ben.post(`/posts/${open.id}/like`);
  expect(await outsider.next('post.counted')).toMatchObject({ id: open.id });
});

test('markup gives a few tags, and never live HTML or a remote image', async () => {
  const { ben, write } = await club();
  expect(await write(ben, '**Big** *day*\n- [map](https://example.test/?a=1&b=2)')).toMatchObject({
    html:
      '<p><strong>Big</strong> <em>day</em></p>\n<ul>\n' +
      '<li><a href="https://example.test/?a=1&amp;b=2">map</a></li>\n</ul>\n',
    excerpt: 'Big day map',
  });
  for (const body of [
    '<script>alert(1)</script> <img src="https://example.test/a.png" onerror="x">',
    '![pixel](https://example.test/a.png)',
    '[tap](javascript:alert(1)) [tap](data:text/html,x) [tap](groupware://x) [tap](//example.test)',
    '[tap](https://example.test/"onmouseover="x)',
    '&lt;b&gt; notes.md',
  ]) {
    const post = await write(ben, body);
    expect(post.body).toBe(body);
    for (const tag of post.html.match(/<[^>]*>/g)) {
      expect(tag).toMatch(/^<(\/?p|\/a|a href="https:\/\/[^"]*")>$/);
    }
  }
});

test('a mention tells members only, once, even if the post is edited', async () => {
  const { ada, ben, cho, dee, write } = await club();
  const post = await write(ben, '*@Cho Min* and @Ada, see ben@dee.test', { mentions: [ada.id] });
  expect(post.mentions).toEqual([cho.id]);
  const edited = await ben.patch(`/posts/${post.id}`, { body: '@cho and @Dee Eclair' });
  expect(edited).toMatchObject({ mentions: [cho.id, dee.id], editedAt: expect.any(String) });
  for (const member of [cho, dee]) {
    expect(await newsOf(member, 'mention')).toMatchObject([
      { refId: post.id, link: `/posts/${post.id}` },
    ]);
  }
  expect(await newsOf(ada, 'mention')).toEqual([]);
});

test('a name that two members share needs a pick, and any script works', async () => {
  const { company, ben, cho, cycling, write } = await club();
  const twin = await company.hire('Cho Min', { email: 'twin@example.test' });
  const kim = await company.hire('김민수', { email: 'kim@example.test' });
  await admit(ben, cycling, twin, kim);
  expect((await write(ben, '@Cho Min')).mentions).toEqual([]);
  expect((await write(ben, '@Cho Min', { mentions: [cho.id] })).mentions).toEqual([cho.id]);
  expect((await write(ben, '@김민수님 안녕')).mentions).toEqual([kim.id]);
  const everyStart = Array.from(
    { length: 900 },
    (_, index) => `@${String.fromCodePoint(0x4e00 + index)}`,
  );
  expect((await write(ben, everyStart.join(' '))).mentions).toEqual([]);
});

test('comments are counted, announced, and changed by the right people', async () => {
  const { ben, cho, dee, write } = await club();
  const post = `/posts/${(await write(cho, 'Ride')).id}`;
  const comment = await dee.post(`${post}/comments`, { text: '@Ben are you in?' });
  expect(comment).toMatchObject({ authorId: dee.id, mentions: [ben.id] });
  await atOnce(5, (index) => cho.post(`${post}/comments`, { text: `Reply ${index}` }));
  expect(await newsOf(cho, 'post_comment')).toMatchObject([
    { body: comment.text, link: `${post}?comment=${comment.id}` },
  ]);
  expect(await ben.get(post)).toMatchObject({ commentCount: 6 });

  const path = `${post}/comments/${comment.id}`;
  expect(await ben.send('PATCH', path, { text: 'No' })).toMatchObject(refusal(403));
  expect(await cho.send('DELETE', path)).toMatchObject(refusal(403));
  await dee.patch(path, { text: '@Ben, coming?' });
  expect((await ben.list(`${post}/comments?limit=4`)).at(-1).text).toBe('@Ben, coming?');
  expect(await newsOf(ben, 'mention')).toHaveLength(1);
  await atOnce(4, (index) => [ben, dee][index % 2].send('DELETE', path));
  expect(await ben.get(post)).toMatchObject({ commentCount: 5 });
});

test('its author, the community’s owner or an admin removes a post, and nobody else', async () => {
  const { ada, ben, cho, dee, write } = await club();
  const { admin: stranger } = await server.company();
  for (const remover of [cho, ben, ada]) {
    const { id } = await write(cho, 'Ride');
    const path = `/posts/${id}`;
    expect(await ben.send('PATCH', path, { body: 'Walk' })).toMatchObject(refusal(403));
    expect(await dee.send('DELETE', path)).toMatchObject(refusal(403));
    expect(await stranger.send('DELETE', path)).toMatchObject(refusal(404));
    expect(await remover.delete(path)).toEqual({ id });
  }
  expect(await cho.list('/posts')).toEqual([]);
});

test('a post’s files are read by its community while it stands', async () => {
  const { ada, ben, cho, write } = await club();
  const fileId = await upload(ben, 'route.txt');
  await expect(write(cho, 'Mine', { attachmentIds: [fileId] })).rejects.toThrow('422');
  const post = await write(ben, '', { attachmentIds: [fileId] });
  await ben.patch(`/posts/${post.id}`, { body: 'The route' });
  expect(await cho.list('/posts')).toMatchObject([
    { attachmentIds: [fileId], attachments: [{ name: 'route.txt' }] },
  ]);
  const download = async (member) => (await member.send('GET', `/files/${fileId}/content`)).status;
  expect([await download(cho), await download(ada)]).toEqual([200, 404]);
  await ben.delete(`/posts/${post.id}`);
  expect(await download(cho)).toBe(404);
});

test('pages of the feed miss nothing, however its communities take turns', async () => {
  const { ben, cho, cycling } = await club();
  const general = await generalOf(ben);
  const written = [];
  for (const turn of 'ggggcgccccccgcggg') {
    const communityId = (turn === 'g' ? general : cycling).id;
    written.unshift((await ben.post('/posts', { communityId, body: turn })).id);
  }
  for (const limit of [1, 2, 3, 8, 9, 17]) {
    expect((await cho.list(`/posts?limit=${limit}`)).map(({ id }) => id)).toEqual(written);
  }
});
