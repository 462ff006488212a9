import { ask, emit } from './steps';

export async function* readingChat({ worker, room: { id } }) {
  yield ask(worker, 'GET /rooms');
  yield ask(worker, 'GET /rooms/unread');
  yield ask(worker, 'GET /rooms/rings', { query: { since: '2027-01-01T00:00:00Z' } });
  yield ask(worker, 'GET /rooms/:id', { id });
  yield ask(worker, 'GET /rooms/:id/messages', { id });
  yield ask(worker, 'GET /rooms/:id/messages#earlier', { id, query: { upTo: '1' } });
  yield ask(worker, 'GET /rooms/:id/shared', { id });
  yield ask(worker, 'GET /rooms/:id/notices', { id });
}

export async function* formingAGroup({ admin, manager, worker, colleague }) {
  const { id } = yield ask(worker, 'POST /rooms', {
    body: { name: 'Fair', memberIds: [manager.id, colleague.id] },
  });
  yield ask(worker, 'POST /rooms/:id/members', { id, body: { memberIds: [admin.id] } });
  yield ask(worker, 'DELETE /rooms/:id/members/:userId', { id, userId: admin.id });
  yield ask(worker, 'PATCH /rooms/:id/me', { id, body: { alerts: 'mentions' } });
  yield ask(worker, 'PATCH /rooms/:id', { id, body: { name: 'Spring fair', ownerId: manager.id } });
  yield ask(worker, 'POST /rooms/:id/leave', { id, body: { quiet: false } });
}

export async function* talking({ worker, colleague, room, photoId, day, serial }) {
  const roomId = room.id;
  const socket = await worker.connect();
  const send = (name, content) =>
    emit(socket, name, { clientId: `m${serial('message')}`, roomId, ...content }, 'message.new');
  try {
    yield emit(socket, 'typing', { roomId });
    const { id } = yield send('message.send', { text: 'The plan: https://example.test/plan' });
    yield send('message.send#reply', {
      text: 'Our stand, @Tom',
      mentions: [colleague.id],
      replyToId: id,
      attachmentIds: [photoId],
    });
    const closesAt = `${day(2)}T12:00:00Z`;
    const { poll } = yield send('message.send#poll', {
      poll: { question: 'Lunch?', options: ['Soup', 'Noodles'], multi: true, closesAt },
    });
    yield emit(socket, 'poll.vote', { pollId: poll.id, optionIds: [poll.options[0].id] });
    const { clientId } = yield send('message.send#regretted', { text: 'Never mind' });
    yield emit(socket, 'message.withdraw', { roomId, clientId }, 'message.withdrawn');
    yield emit(socket, 'read', { roomId, messageId: id });
    yield ask(worker, 'GET /rooms/:id/messages#around', { id: roomId, query: { around: id } });
    yield ask(worker, 'POST /polls/:id/close', { id: poll.id });
    yield ask(worker, 'PATCH /messages/:id', { id, body: { text: 'The new plan' } });
    yield ask(colleague, 'PATCH /messages/:id/reactions', { id, body: { emoji: '👍', on: true } });
    yield ask(colleague, 'PUT /messages/:id/notice', { id });
    yield ask(colleague, 'DELETE /messages/:id/notice', { id });
    yield ask(worker, 'DELETE /messages/:id', { id });
  } finally {
    socket.close();
  }
}

export async function* meeting({ worker, colleague, room }) {
  const [host, visitor] = [await worker.connect(), await colleague.connect()];
  const seat = { clientId: 'seat', roomId: room.id, camera: true, mic: true };
  try {
    const { seatId: to } = yield emit(host, 'meeting.join#start', seat, 'meeting.joined');
    yield emit(visitor, 'meeting.join', { ...seat, resume: false }, 'meeting.joined');
    yield ask(colleague, 'GET /rooms/:id/meeting', { id: room.id });
    yield emit(visitor, 'meeting.signal', {
      to,
      description: { type: 'offer', sdp: 'v=0' },
      candidate: { candidate: '', sdpMid: '0', sdpMLineIndex: 0 },
    });
    yield emit(visitor, 'meeting.update', { camera: false, mic: true });
    yield emit(visitor, 'meeting.leave', {});
  } finally {
    for (const socket of [host, visitor]) socket.close();
  }
}
