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

export const heard = (socket, event, matches) => socket.next(event, matches);

export const say = ({ socket }, ...message) => socket.say(...message);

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
