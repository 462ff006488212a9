import { randomUUID } from 'node:crypto';

/** Hires people and gives each an open `socket`. */
export async function connectedTeam(server, ...names) {
  const company = await server.company();
  const team = [company.admin];
  for (const name of names) team.push(await company.hire(name));
  for (const member of team) member.socket = await member.connect();
  return team;
}

export const groupOf = (owner, ...others) =>
  owner.post('/rooms', { name: 'Launch', memberIds: others.map(({ id }) => id) });

/** The first frame of this name that passes `matches`, skipping those before it. */
export async function heard(socket, event, matches) {
  for (;;) {
    const data = await socket.next(event);
    if (matches(data)) return data;
  }
}

/** Sends a message, and gives it as the server stored it. */
export function say({ socket }, room, text, details = {}) {
  const clientId = details.clientId ?? randomUUID();
  socket.emitEvent('message.send', { clientId, roomId: room.id, text, ...details });
  return heard(socket, 'message.new', (message) => message.clientId === clientId);
}

export function refusalOf({ socket }, event, data) {
  socket.emitEvent(event, data);
  return socket.next('error');
}

export const eventsOf = ({ socket }, event) =>
  socket.frames.filter((frame) => frame.event === event).map(({ data }) => data);

/** Events arrive in order, so after this a member has heard all that came before. */
export async function catchUp(member) {
  const seen = eventsOf(member, 'stale').length;
  await member.post('/notifications/read');
  while (
    !eventsOf(member, 'stale')
      .slice(seen)
      .some(({ key }) => key[0] === 'notifications')
  ) {
    await member.socket.next('stale');
  }
}

export const textsIn = async (member, room) =>
  (await member.list(`/rooms/${room.id}/messages`)).map(({ text }) => text);
