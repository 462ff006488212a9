import { expect, inject, test, vi } from 'vitest';
import { refusal, sharedServer } from '../support';
import { upload } from '../support/files';
import { catchUp, connectedTeam, eventsOf, groupOf, heard, refusalOf, say, textsIn } from './talk';

const server = await sharedServer();

/** Ada and Ben share a room; Cy is outside it. */
async function scene() {
  const [ada, ben, cy] = await connectedTeam(server, 'Ben Okafor', 'Cy Tanaka');
  return { ada, ben, cy, room: await groupOf(ada, ben) };
}

const mentionsOf = async (member) =>
  (await member.list('/notifications')).filter(({ kind }) => kind === 'mention');

test('a message reaches every member as it was written', async () => {
  const { ada, ben, room } = await scene();
  const text = "<b>bold</b> %s '; -- 안녕 👋";
  const sent = await say(ada, room, text);
  expect(sent).toMatchObject({ text, senderId: ada.id, readBy: [ada.id], reactions: {} });
  expect(await ben.socket.next('message.new')).toEqual(sent);
  expect(await ben.list(`/rooms/${room.id}/messages`)).toEqual([sent]);
});

test('a resend stores nothing new, even from two sockets at once', async () => {
  const { ada, ben, room } = await scene();
  const twin = { socket: await ada.connect() };
  const copies = await Promise.all(
    [ada, twin].map((sender) => say(sender, room, '@Ben once', { clientId: 'same' })),
  );
  expect(copies[0].id).toBe(copies[1].id);
  await catchUp(ben);
  expect(eventsOf(ben, 'message.new')).toHaveLength(1);
  expect(await mentionsOf(ben)).toHaveLength(1);
  ben.socket.emitEvent('message.send', { clientId: 'same', roomId: room.id, text: 'His own' });
  await heard(ben.socket, 'message.new', ({ senderId }) => senderId === ben.id);
  expect(await textsIn(ada, room)).toEqual(['His own', '@Ben once']);
});

test('messages sent at once get one order, in events and in pages', async () => {
  const { ada, ben, room } = await scene();
  for (let index = 0; index < 15; index++) {
    for (const { socket } of [ada, ben]) {
      socket.emitEvent('message.send', { clientId: `${index}`, roomId: room.id, text: 'x' });
    }
  }
  await heard(ada.socket, 'message.new', ({ seq }) => seq === 30);
  const stored = (await ada.list(`/rooms/${room.id}/messages?limit=7`)).reverse();
  expect(eventsOf(ada, 'message.new').map(({ id }) => id)).toEqual(stored.map(({ id }) => id));
  expect(stored).toHaveLength(30);
});

test('bad messages are refused by their clientId, and the next still goes', async () => {
  const { ada, ben, room } = await scene();
  const elsewhere = await say(ada, await groupOf(ada, ben), 'Elsewhere');
  const poll = { question: 'When?', options: ['a', 'b'] };
  for (const bad of [
    { text: ' ' },
    { text: 'x'.repeat(4001) },
    { text: 'x', replyToId: elsewhere.id },
    { text: 'x', attachmentIds: [await upload(ben)] },
    { poll: { ...poll, options: ['only'] } },
    { poll: { ...poll, closesAt: '2027-03-01T08:00:00Z' } },
    { poll: { ...poll, closesAt: 'soon' } },
  ]) {
    const data = { clientId: 'bad', roomId: room.id, ...bad };
    expect(await refusalOf(ada, 'message.send', data)).toMatchObject({
      status: 422,
      clientId: 'bad',
    });
  }
  await say(ada, room, 'x'.repeat(4000));
  expect(await textsIn(ada, room)).toHaveLength(1);
});

test('mentions, typed or picked, notify members only', async () => {
  const { ada, ben, cy, room } = await scene();
  const typed = await say(ben, room, '@Ada hi, and @Cy');
  expect(typed.mentions).toEqual([ada.id]);
  expect(await mentionsOf(ada)).toMatchObject([
    {
      refId: typed.id,
      link: `/rooms/${room.id}?message=${typed.id}`,
      title: 'Ben Okafor mentioned you in Launch',
    },
  ]);
  const picked = await say(ada, room, 'Look', { mentions: [ben.id, cy.id] });
  expect(picked.mentions).toEqual([ben.id]);
  expect(await mentionsOf(ben)).toHaveLength(1);
  expect(await mentionsOf(cy)).toEqual([]);
});

test('a read position gives readBy and the unread count, and never moves back', async () => {
  const { ada, ben, room } = await scene();
  const first = await say(ada, room, 'One');
  const second = await say(ada, room, 'Two');
  await say(ben, room, 'Sent without reading');
  const unread = async (member) => (await member.get(`/rooms/${room.id}`)).unreadCount;
  expect([await unread(ada), await unread(ben)]).toEqual([1, 2]);

  ben.socket.emitEvent('read', { roomId: room.id, messageId: first.id });
  expect(await ada.socket.next('message.read')).toMatchObject({ userId: ben.id, seq: 1 });
  expect(await unread(ben)).toBe(1);
  const messages = await ada.list(`/rooms/${room.id}/messages`);
  expect(messages.map(({ readBy }) => readBy.sort())).toEqual([
    [ben.id],
    [ada.id],
    [ada.id, ben.id],
  ]);

  ben.socket.emitEvent('read', { roomId: room.id });
  ben.socket.emitEvent('read', { roomId: room.id, messageId: second.id });
  ben.socket.emitEvent('typing', { roomId: room.id });
  expect(await ada.socket.next('typing')).toEqual({ roomId: room.id, userId: ben.id });
  expect(eventsOf(ada, 'message.read').map(({ seq }) => seq)).toEqual([1, 3]);
  expect(await unread(ben)).toBe(0);
});

test('only its author edits or deletes a message, and a deleted one leaves no trace', async () => {
  const { ada, ben, room } = await scene();
  const fileId = await upload(ada);
  const { id } = await say(ada, room, 'Secret', { attachmentIds: [fileId] });
  await say(ben, room, 'Noted', { replyToId: id });
  await ben.put(`/messages/${id}/notice`);
  expect(await ben.send('PATCH', `/messages/${id}`, { text: 'x' })).toMatchObject(refusal(403));
  expect(await ben.send('DELETE', `/messages/${id}`)).toMatchObject(refusal(403));

  await ada.patch(`/messages/${id}`, { text: 'Plan https://example.test/plan' });
  expect(await ben.socket.next('message.updated')).toMatchObject({ editedAt: expect.any(String) });
  expect(await ben.list(`/rooms/${room.id}/notices`)).toMatchObject([{ id }]);

  await ada.delete(`/messages/${id}`);
  expect(await ben.list(`/rooms/${room.id}/messages`)).toMatchObject([
    { replyTo: { id, text: '', deleted: true } },
    { text: '', deleted: true, attachments: [] },
  ]);
  expect(await ben.get(`/rooms/${room.id}`)).toMatchObject({ noticeIds: [] });
  expect(await ben.list(`/rooms/${room.id}/shared`)).toEqual([]);
  expect(await ben.send('GET', `/files/${fileId}/content`)).toMatchObject(refusal(404));
  expect(await ada.send('PATCH', `/messages/${id}`, { text: 'x' })).toMatchObject(refusal(404));
});

test('files open for members only, and are listed with links', async () => {
  const { ada, ben, cy, room } = await scene();
  const fileId = await upload(ada);
  await say(ada, room, '', { attachmentIds: [fileId] });
  await say(ada, room, 'Plain');
  await say(ada, room, 'See https://example.test');
  expect(await ben.list(`/rooms/${room.id}/shared`)).toMatchObject([
    { text: 'See https://example.test' },
    { attachmentIds: [fileId] },
  ]);
  const statusFor = async (member) => (await member.send('GET', `/files/${fileId}/content`)).status;
  expect([await statusFor(ben), await statusFor(cy)]).toEqual([200, 404]);
});

test('reactions at once all count, each once', async () => {
  const { ada, ben, room } = await scene();
  const path = `/messages/${(await say(ada, room, 'Shipped')).id}/reactions`;
  await Promise.all([ada, ben, ben].map((member) => member.patch(path, { emoji: '🎉', on: true })));
  expect((await ada.patch(path, { emoji: '🎉', on: false })).reactions).toEqual({ '🎉': [ben.id] });
  expect((await ben.patch(path, { emoji: '🎉', on: false })).reactions).toEqual({});
});

test('a new vote replaces the last, and a closed poll refuses votes', async () => {
  const { ada, ben, cy, room } = await scene();
  const { poll } = await say(ada, room, '', { poll: { question: 'When?', options: ['Mo', 'Tu'] } });
  const [monday, tuesday] = poll.options.map(({ id }) => id);
  const vote = (...optionIds) => ({ pollId: poll.id, optionIds });
  const counts = async () =>
    (await ada.socket.next('poll.updated')).options.map(({ votes }) => votes.length);

  for (const { socket } of [ada, ben]) socket.emitEvent('poll.vote', vote(monday));
  // Each event shows the poll as it is by then, so the first may hold both votes already.
  await counts();
  expect(await counts()).toEqual([2, 0]);
  ben.socket.emitEvent('poll.vote', vote(tuesday));
  expect(await counts()).toEqual([1, 1]);

  expect(await refusalOf(ben, 'poll.vote', vote(monday, tuesday))).toMatchObject({ status: 422 });
  expect(await refusalOf(ben, 'poll.vote', vote('other'))).toMatchObject({ status: 422 });
  expect(await refusalOf(cy, 'poll.vote', vote(monday))).toMatchObject({ status: 404 });
  expect(await ben.send('POST', `/polls/${poll.id}/close`)).toMatchObject(refusal(403));
  await ada.post(`/polls/${poll.id}/close`);
  expect(await refusalOf(ben, 'poll.vote', vote(monday))).toMatchObject({ code: 'poll_closed' });
});

test('a poll may take several answers, until its closing time', async () => {
  const { ada, room } = await scene();
  const closesAt = '2027-03-01T09:05:00Z';
  const { poll } = await say(ada, room, '', {
    poll: { question: 'Which?', options: ['a', 'b'], multi: true, closesAt },
  });
  const vote = { pollId: poll.id, optionIds: poll.options.map(({ id }) => id) };
  ada.socket.emitEvent('poll.vote', vote);
  expect((await ada.socket.next('poll.updated')).options).toMatchObject([
    { votes: [ada.id] },
    { votes: [ada.id] },
  ]);
  server.clock.set(closesAt);
  expect(await refusalOf(ada, 'poll.vote', vote)).toMatchObject({ code: 'poll_closed' });
});

test('the bus carries neither a message’s text nor its room’s members', async () => {
  const { ada, ben, room } = await scene();
  const publish = vi.spyOn(server.platform.bus, 'publish');
  const { id } = await say(ada, room, 'Secret');
  const carried = JSON.stringify(publish.mock.calls.map(([, messages]) => messages));
  expect([id, 'Secret', ben.id].filter((part) => carried.includes(part))).toEqual([id]);
});

test.runIf(inject('postgresUrl'))('a message crosses to a socket on another process', async () => {
  const { ada, ben, room } = await scene();
  const far = await (await server.peer()).as(ben.token).connect();
  const sent = await say(ada, room, '긴'.repeat(4000));
  expect(await far.next('message.new')).toEqual(sent);
});

test('a withdrawn message is deleted if it had arrived, and only by its sender', async () => {
  const { ada, ben, cy, room } = await scene();
  const withdraw = ({ socket }, clientId) => {
    socket.emitEvent('message.withdraw', { roomId: room.id, clientId });
    return socket.next('message.withdrawn');
  };
  const { id, clientId } = await say(ada, room, 'Wrong room');
  await withdraw(ben, clientId);
  expect(await withdraw(ada, 'never-arrived')).toMatchObject({ clientId: 'never-arrived' });
  const outsider = await refusalOf(cy, 'message.withdraw', { roomId: room.id, clientId });
  expect(outsider.status).toBe(404);
  expect(await textsIn(ben, room)).toEqual(['Wrong room']);

  await withdraw(ada, clientId);
  await withdraw(ada, clientId);
  expect(await ben.socket.next('message.updated')).toMatchObject({ id, deleted: true });
  expect(await textsIn(ben, room)).toEqual(['']);
});

test('a page can start anywhere in a room, or hold one message', async () => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const [room, other] = [await groupOf(ada, ben), await groupOf(ada, ben)];
  const sent = [];
  for (let seq = 1; seq <= 12; seq++) sent.push(await say(ada, room, `Number ${seq}`));
  const page = (query, { id } = room) => ben.send('GET', `/rooms/${id}/messages?${query}`);
  const seqs = async (query) => (await page(query)).body.items.map(({ seq }) => seq);

  expect(await seqs(`around=${sent[5].id}&limit=5`)).toEqual([8, 7, 6, 5, 4]);
  expect(await seqs(`around=${sent[5].id}&limit=2`)).toEqual([7, 6]);
  expect(await seqs(`around=${sent[5].id}&limit=1`)).toEqual([6]);
  expect(await seqs(`around=${sent[11].id}&limit=3`)).toEqual([12, 11, 10]);
  expect(await seqs('upTo=3')).toEqual([3, 2, 1]);
  expect(await ben.list(`/rooms/${room.id}/messages?around=${sent[5].id}&limit=3`)).toHaveLength(7);
  expect(await page(`around=${sent[5].id}`, other)).toMatchObject(refusal(404));
});

test('a poll refuses two options that read the same', async () => {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const { id: roomId } = await groupOf(ada, ben);
  const poll = { question: 'Lunch?', options: ['Miso soup', 'Rice', ' miso  SOUP'] };
  expect(await refusalOf(ada, 'message.send', { clientId: 'a', roomId, poll })).toMatchObject({
    fields: { 'poll.options[2]': 'Two options are the same.' },
  });
});
