import { connectedTeam, groupOf } from '../../server/test/chat/talk';
import { button, field, sheet } from '.';

export async function send(page, message) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

export async function fromMenu(page, opener, ...entries) {
  await opener.click();
  for (const entry of entries) await button(sheet(page), entry).click();
}

export const bubble = (page, content) =>
  page.getByTestId('messages').getByText(content, { exact: true });

export async function launchRoom(server) {
  const [ada, ben] = await connectedTeam(server, 'Ben Okafor');
  const room = await groupOf(ada, ben);
  return { ada, ben, room, path: `/rooms/${room.id}` };
}
