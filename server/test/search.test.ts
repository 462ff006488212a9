import { MINUTE } from '@groupware/core/time';
import { sql } from 'kysely';
import { describe, expect, inject, test } from 'vitest';
import { postText, roomForUpdate } from '../src/features/chat';
import { visibleMessages } from '../src/features/chat/access';
import { transact } from '../src/platform/work';
import { connectedTeam, groupOf, say } from './chat/talk';
import { admit } from './feed/steps';
import { refusal, sharedServer } from './support';
import { upload } from './support/files';
import { leaveCompany } from './todos/sharedLists/project';

const server = await sharedServer();

const search = (member, q, more = {}) =>
  member.list(`/search?${new URLSearchParams({ q, ...more })}`);
const idsFound = async (...asked) => (await search(...asked)).map(({ id }) => id);

/** Lena has one of each kind that says `text`, and Omar sees all but the file. Ada is the admin. */
async function oneOfEach(text) {
  const [ada, lena, omar] = await connectedTeam(server, 'Lena Fischer', 'Omar Haddad');
  const room = await groupOf(lena, omar);
  const community = await lena.post('/communities', { name: 'Buyers' });
  await admit(lena, community, omar);
  const makers = {
    todo: () => lena.post('/todos', { title: text, assigneeId: omar.id }),
    message: () => say(lena, room, text),
    mail: () => lena.post('/mail', { to: [omar.email], subject: 'Hello', body: text }),
    post: () => lena.post('/posts', { communityId: community.id, body: text }),
    file: async () => ({ id: await upload(lena, `${text}.txt`) }),
    event: () =>
      lena.post('/events', {
        title: text,
        start: '2027-03-02T09:00:00Z',
        end: '2027-03-02T10:00:00Z',
        attendeeIds: [omar.id],
      }),
  };
  const ids = {};
  for (const [kind, make] of Object.entries(makers)) {
    server.clock.advance(MINUTE);
    ids[kind] = (await make()).id;
  }
  return { ada, lena, omar, room, community, ids };
}

const fillRoom = (member, room, texts) =>
  transact(server.platform, async (work) => {
    const acting = { ...work, actor: member.user };
    for (const text of texts) await postText(acting, await roomForUpdate(acting, room.id), text);
  });

describe('matching', () => {
  test('every kind is found inside words, in any script, without case or accents', async () => {
    const { lena, ids } = await oneOfEach('Crème BRÛLÉE 분기보고서 100% Straße');
    const all = Object.values(ids).sort();
    for (const q of ['creme', 'rûl', '보고', '보고'.normalize('NFD'), 'strasse CREME', '100%'])
      expect((await idsFound(lena, q)).sort(), q).toEqual(all);
    for (const q of ['creme cake', 'c_eme', 'cr%me', '\u0301'])
      expect(await search(lena, q), q).toEqual([]);
  });

  test('a hit names its record, and links to it', async () => {
    const { lena, room, ids } = await oneOfEach('Zebra');
    const expected = {
      todo: { title: 'Zebra', link: `/todos/${ids.todo}` },
      message: {
        title: 'Lena Fischer in Launch',
        excerpt: 'Zebra',
        link: `/rooms/${room.id}?message=${ids.message}`,
      },
      mail: { title: 'Hello', excerpt: 'Zebra', link: `/mail/${ids.mail}` },
      post: { title: 'Lena Fischer in Buyers', excerpt: 'Zebra', link: `/posts/${ids.post}` },
      file: { title: 'Zebra.txt', link: `/files/${ids.file}` },
      event: { title: 'Zebra', link: `/events/${ids.event}`, when: '2027-03-02T09:00:00.000Z' },
    };
    for (const [kind, hit] of Object.entries(expected))
      expect(await search(lena, 'zebra', { kind })).toMatchObject([
        { kind, id: ids[kind], ...hit },
      ]);
    expect(await search(lena, 'ischer', { kind: 'person' })).toMatchObject([
      { title: 'Lena Fischer', link: `/people/${lena.id}` },
    ]);
  });

  test('a poll is found by its options, and a post by the words that it shows', async () => {
    const { lena, room, community } = await oneOfEach('Other');
    const poll = { question: 'Lunch?', options: ['Ramen', 'Tacos'] };
    const { id } = await say(lena, room, '', { poll });
    expect(await idsFound(lena, 'tacos')).toEqual([id]);
    await lena.post('/posts', { communityId: community.id, body: 'Hardly **believable**' });
    expect(await search(lena, 'believable')).toMatchObject([{ excerpt: 'Hardly believable' }]);
    expect(await search(lena, '**')).toEqual([]);
  });

  test.each([
    ['Latin', 'Große ﬁne café. '.repeat(200)],
    ['decomposed Korean', '회의록'.normalize('NFD').repeat(300)],
    ['emoji', '👍'.repeat(900)],
  ])('the excerpt shows a match that lies deep in %s', async (_, filler) => {
    const { admin } = await server.company();
    await admin.post('/mail', { to: [admin.email], body: `${filler} Żubrówka ${filler}` });
    const [{ excerpt }] = await search(admin, 'zubrow');
    expect(excerpt).toMatch(/^….{0,80}Żubrówka.+…$/u);
    expect(excerpt.isWellFormed()).toBe(true);
  });

  test('a folder is found by its name, by those who can open it', async () => {
    const [ada, lena, omar] = await connectedTeam(server, 'Lena Fischer', 'Omar Haddad');
    const above = await lena.post('/folders', { name: 'Handbook drafts' });
    const shared = await lena.post('/folders', { name: 'Staff', parentId: above.id });
    const inside = await lena.post('/folders', { name: 'Handbook 2027', parentId: shared.id });
    const shareWith = (...userIds) =>
      lena.patch(`/folders/${shared.id}`, { sharedWith: { everyone: false, userIds } });
    await shareWith(omar.id);
    expect(await search(omar, 'handbook')).toMatchObject([
      { kind: 'file', title: 'Handbook 2027', excerpt: 'Folder', link: `/drive/${inside.id}` },
    ]);
    expect(await idsFound(lena, 'handbook')).toEqual([inside.id, above.id]);
    expect(await search(ada, 'handbook')).toEqual([]);

    await lena.patch(`/folders/${inside.id}`, { name: 'Règles 2028' });
    expect(await idsFound(omar, 'regles 28')).toEqual([inside.id]);
    await shareWith();
    expect(await search(omar, 'regles')).toEqual([]);
    await lena.delete(`/folders/${above.id}`);
    expect(await search(lena, 'regles')).toEqual([]);
  });

  test('a blank search and an unknown kind are refused', async () => {
    const { admin } = await server.company();
    for (const query of ['', 'q=%20', 'q=a&kind=payslip', 'q=a&cursor=x'])
      expect(await admin.send('GET', `/search?${query}`)).toMatchObject(refusal(422));
  });
});

describe('order', () => {
  test('hits come newest first across kinds, on pages of any size', async () => {
    const { lena, ids } = await oneOfEach('Zebra');
    const { event, ...dated } = ids;
    for (const limit of [1, 2, 50]) {
      const found = await idsFound(lena, 'zebra', { limit });
      expect(found).toContain(event);
      expect(found.filter((id) => id !== event)).toEqual(Object.values(dated).reverse());
    }
  });

  test('no match is lost or repeated where slices and rooms meet', async () => {
    const [ada, lena] = await connectedTeam(server, 'Lena Fischer');
    const rooms = [await groupOf(ada, lena), await groupOf(ada, lena)];
    const texts = Array.from({ length: 700 }, (_, n) => `word ${n}`);
    for (let start = 0; start < texts.length; start += 100) {
      server.clock.advance(MINUTE);
      await fillRoom(ada, rooms[(start / 100) % 2], texts.slice(start, start + 100));
    }
    const found = await search(lena, 'word', { kind: 'message', limit: 90 });
    expect(found.map(({ excerpt }) => excerpt)).toEqual(texts.reverse());
  });
});

test.skipIf(inject('postgresUrl'))('a page of hits is read by id, and not by room', async () => {
  const ids = Array.from({ length: 200 }, (_, n) => String(n));
  const plan = await visibleMessages({ db: server.platform.db, actor: { id: 'me' } })
    .innerJoin('rooms', 'rooms.id', 'messages.roomId')
    .where('messages.id', 'in', ids)
    .explain(undefined, sql`query plan`);
  expect(plan[0].detail).toMatch(/^SEARCH messages .*\(id=\?\)/);
});

describe('what is never found', () => {
  test('an admin, and another workspace, find nothing of other people’s', async () => {
    const { ada, omar, ids } = await oneOfEach('Zebra');
    const { file, ...shared } = ids;
    expect((await idsFound(omar, 'zebra')).sort()).toEqual(Object.values(shared).sort());
    expect(await search(ada, 'zebra')).toEqual([]);
    const { admin: stranger } = await server.company();
    for (const q of ['zebra', 'fischer']) expect(await search(stranger, q)).toEqual([]);
  });

  test('an edit is found by its new words alone', async () => {
    const { lena, ids } = await oneOfEach('Zebra');
    await lena.patch(`/todos/${ids.todo}`, { title: 'Okapi' });
    await lena.patch(`/messages/${ids.message}`, { text: 'Okapi' });
    await lena.patch(`/posts/${ids.post}`, { body: 'Okapi' });
    await lena.patch(`/files/${ids.file}`, { name: 'Okapi.txt' });
    await lena.patch(`/events/${ids.event}`, { title: 'Meeting', place: 'Okapi room' });
    expect(await idsFound(lena, 'zebra')).toEqual([ids.mail]);
    expect(await search(lena, 'okapi')).toHaveLength(5);
  });

  test('what is deleted or in a trash', async () => {
    const { lena, omar, ids } = await oneOfEach('Zebra');
    for (const [kind, id] of Object.entries(ids))
      await lena.delete(`/${kind === 'mail' ? kind : `${kind}s`}/${id}`);
    expect(await search(lena, 'zebra')).toEqual([]);
    expect(await idsFound(omar, 'zebra')).toEqual([ids.mail]);
  });

  test('what is no longer mine, and someone who has left', async () => {
    const { ada, lena, omar, room, community, ids } = await oneOfEach('Zebra');
    await lena.patch(`/todos/${ids.todo}`, { assigneeId: lena.id });
    await lena.patch(`/events/${ids.event}`, { attendeeIds: [] });
    await omar.post(`/rooms/${room.id}/leave`, {});
    await omar.delete(`/communities/${community.id}/members/${omar.id}`);
    expect(await idsFound(omar, 'zebra')).toEqual([ids.mail]);
    await leaveCompany(ada, omar);
    expect(await search(lena, 'haddad')).toEqual([]);
  });
});
